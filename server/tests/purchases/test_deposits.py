from decimal import Decimal

import pytest

from tests.back_office.helpers import get_form_errors, run_operation
from tests.sms import list_sms
from zadza.activity.models import ActivityEntry
from zadza.back_office.presentation import build_list_url
from zadza.purchases.models import BankDeposit

ADD_URL = "/admin/purchases/bankdeposit/add/"


def fetch_details(buyer):
    return buyer.client.get("/bank-transfer").json()


def post_deposit(operator, buyer, **values):
    form = {
        "customer_reference": fetch_details(buyer)["reference"].lower().replace("-", " "),
        "amount": "$4800",
        "bank_reference": "FT 2601-77",
        "received_on": "04/02/2026",
    }
    return operator.post(ADD_URL, form | values, follow=True)


def test_no_account_is_shown_unless_one_is_configured(buyer, settings):
    settings.DEPOSIT_ACCOUNT = None

    assert fetch_details(buyer)["account"] is None


def test_reference_never_changes(buyer):
    assert fetch_details(buyer)["reference"] == fetch_details(buyer)["reference"]


def test_confirmed_deposit_becomes_credit(finance, buyer):
    response = post_deposit(finance, buyer)

    assert "$4,800.00, received on 4 February 2026" in response.text
    assert buyer.get_holdings() == (0, "4800.00")


def test_customer_is_told_of_a_deposit(finance, buyer):
    post_deposit(finance, buyer)

    assert ActivityEntry.objects.get(type="deposit").amount == Decimal(4800)
    assert fetch_details(buyer)["recentDeposits"][0]["amount"] == "4800.00"
    assert "added $4,800.00" in list_sms(buyer.user.phone)[0]


def test_deposit_is_confirmed_once_however_its_number_is_typed(finance, buyer):
    post_deposit(finance, buyer)

    response = post_deposit(finance, buyer, bank_reference="ft260177")

    assert "already confirmed" in get_form_errors(response)["__all__"]
    assert buyer.get_holdings() == (0, "4800.00")


def test_deposit_is_found_by_its_number_as_the_bank_prints_it(finance, buyer):
    post_deposit(finance, buyer)

    response = finance.get(build_list_url(BankDeposit, q="FT 2601-77"))

    assert list(response.context["cl"].result_list) == [BankDeposit.objects.get()]


@pytest.mark.parametrize(
    ("name", "value"),
    [("customer_reference", "AAAA-AAAA"), ("amount", "0"), ("received_on", "01/01/2999")],
)
def test_invalid_field_is_named(finance, buyer, name, value):
    assert list(get_form_errors(post_deposit(finance, buyer, **{name: value}))) == [name]


def test_reversed_deposit_can_be_confirmed_with_the_right_amount(finance, buyer):
    post_deposit(finance, buyer)

    run_operation(finance, BankDeposit.objects.get(), "reverse")
    post_deposit(finance, buyer, amount="480")

    assert buyer.get_holdings() == (0, "480.00")


def test_spent_deposit_cannot_be_reversed(finance, buyer):
    post_deposit(finance, buyer)
    buyer.place_order(useCredit=True)

    response = run_operation(finance, BankDeposit.objects.get(), "reverse")

    assert "only $4,768.00" in get_form_errors(response)["__all__"]


def test_support_cannot_confirm_a_deposit(support, buyer):
    assert post_deposit(support, buyer).status_code == 403

from decimal import Decimal
from uuid import uuid4

import pytest
from django.contrib.admin.models import LogEntry

from tests.back_office.helpers import build_operation_url, get_form_errors, read_page, run_operation
from tests.fleets.helpers import RecipientFactory, send_batch
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    sync_redemptions,
)
from tests.purchases.drivers import Buyer, run_commit_hooks
from zadza.credits.services import get_credit_balance
from zadza.passes.codes import request_new_code
from zadza.passes.debts import create_debt
from zadza.passes.models import Debt, FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Redemption, Resolution
from zadza.settlements.models import StationStatement


@pytest.fixture(autouse=True)
def _audit_ledger(db):
    yield
    assert_ledger_balances()


def test_a_refund_credits_the_cost_of_the_unused_litres(support, fuel_pass, redemption):
    run_operation(support, fuel_pass, "refund")

    assert get_credit_balance(fuel_pass.owner_id) == Decimal("19.20")


def test_a_refund_refusal_attributes_the_debt_to_the_owner(support, user, fuel_pass):
    create_debt(owner_id=user.id, reference_id=uuid4(), grade="diesel", litres=Decimal(5))

    response = run_operation(support, fuel_pass, "refund")

    assert get_form_errors(response)["__all__"].startswith("The owner owes litres.")


def test_a_refund_refusal_says_that_the_owner_recalls_a_driver_pass(
    support, client, user, fuel_pass
):
    driver = RecipientFactory(owner=user, is_driver=True)
    send_batch(client, {driver: 20})

    response = run_operation(support, FuelPass.objects.get(driver_phone=driver.phone), "refund")

    assert "The owner must take it back" in get_form_errors(response)["__all__"]


def test_an_operation_needs_a_reason(support, fuel_pass):
    response = run_operation(support, fuel_pass, "refund", reason="  ")

    assert (list(get_form_errors(response)), reload_instance(fuel_pass).status) == (
        ["reason"],
        "active",
    )


def test_an_operation_is_logged_with_its_operator_and_values(finance, conflict):
    run_operation(finance, conflict, "resolve", resolution="declined")

    entry = LogEntry.objects.get(user=finance.operator, object_id=conflict.id)
    assert entry.get_change_message() == (
        "Resolve conflict. Decision: Decline to pay the station. Reason: Case 114. "
        "Status: Open conflict → Not paid."
    )


def test_the_log_does_not_name_a_customer(support, user):
    run_operation(support, user, "suspend")

    assert LogEntry.objects.get().object_repr == f"Customer {user.id}"


def test_a_refusal_is_a_form_error_and_is_not_logged(support, fuel_pass):
    run_operation(support, fuel_pass, "refund")

    response = run_operation(support, fuel_pass, "refund")

    assert get_form_errors(response) == {
        "__all__": "Nothing was done: “Refund pass” no longer applies to this record."
    }
    assert LogEntry.objects.count() == 1


def test_a_reversal_returns_the_litres(support, fuel_pass, redemption):
    run_operation(support, redemption, "reverse")

    assert reload_instance(fuel_pass).remaining_litres == 20


def test_a_repeated_reversal_says_that_nothing_was_done(support, redemption):
    run_operation(support, redemption, "reverse")

    response = run_operation(support, redemption, "reverse")

    assert "Nothing was done" in get_form_errors(response)["__all__"]


def test_support_cannot_end_a_conflict_by_reversing_it(support, conflict):
    run_operation(support, conflict, "reverse")

    assert reload_instance(conflict).is_open_conflict


def test_support_cannot_overturn_a_decision_by_reversing_it(support, conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    run_operation(support, conflict, "reverse")

    assert reload_instance(conflict).status == "rejected_conflict"


def test_finance_can_reverse_a_conflict_that_it_charged(finance, conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    run_operation(finance, conflict, "reverse")

    assert reload_instance(conflict).status == "reversed"


@pytest.mark.parametrize(
    ("resolution", "remaining_litres"), [("charged", 0), ("written_off", 20), ("declined", 20)]
)
def test_only_a_charge_takes_a_conflicts_litres_from_the_owner(
    finance, conflict, fuel_pass, resolution, remaining_litres
):
    run_operation(finance, conflict, "resolve", resolution=resolution)

    assert reload_instance(conflict).resolution == resolution
    assert reload_instance(fuel_pass).remaining_litres == remaining_litres


def test_resolving_a_refused_fill_shows_why_its_code_changed(finance, attendant, user, fuel_pass):
    saved_code = issue_pass_code(fuel_pass)
    request_new_code(owner_id=user.id, pass_id=fuel_pass.id)
    sync_redemptions(attendant, build_sync_item(saved_code, "5", mode="online"))

    page = read_page(finance, build_operation_url(Redemption.objects.get(), "resolve"))

    assert "The owner asked for a new code" in page


def test_paying_for_an_unreadable_code_needs_a_grade(finance, attendant):
    sync_redemptions(attendant, build_sync_item("unreadable", "5"))

    response = run_operation(finance, Redemption.objects.get(), "resolve", resolution="written_off")

    assert "Choose the grade" in get_form_errors(response)["__all__"]


def test_the_chosen_grade_prices_an_unreadable_code(finance, attendant):
    sync_redemptions(attendant, build_sync_item("unreadable", "5"))
    conflict = Redemption.objects.get()

    run_operation(finance, conflict, "resolve", resolution="written_off", grade="diesel")

    assert reload_instance(conflict).price_per_litre == Decimal("1.52")


def test_a_debt_can_be_written_off(finance, conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    run_operation(finance, Debt.objects.get(), "write_off")

    assert Debt.objects.get().outstanding_litres == 0


def test_a_debt_that_was_written_off_is_not_logged_as_settled(finance, conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    run_operation(finance, Debt.objects.get(), "write_off")

    assert "Status: Owed → Closed." in LogEntry.objects.get().get_change_message()


def test_a_suspension_signs_the_customer_out(support, user, client):
    run_operation(support, user, "suspend")

    assert client.get("/passes").status_code == 401


def test_a_suspension_stops_saved_codes(support, fuel_pass, attendant):
    saved_code = issue_pass_code(fuel_pass)
    run_operation(support, fuel_pass.owner, "suspend")
    run_operation(support, fuel_pass.owner, "reinstate")

    assert post_redemption(attendant, saved_code, "5").status_code == 409


def test_a_reinstated_customer_is_no_longer_suspended(support, user):
    run_operation(support, user, "suspend")

    run_operation(support, user, "reinstate")

    assert not reload_instance(user).is_suspended


def test_a_removed_attendant_cannot_redeem(support, attendant, fuel_pass):
    run_operation(support, attendant, "remove_from_station")

    assert get_error(post_redemption(attendant, issue_pass_code(fuel_pass), "5")) == (
        403,
        "not_attendant",
    )


def test_closing_a_review_credits_the_buyer(finance, user):
    purchase = Purchase.objects.create(
        user=user, grade="diesel", litres=5, price_per_litre=2, amount=10, needs_review=True
    )

    run_operation(finance, purchase, "close_review", credit_amount="$9,50")

    assert (get_credit_balance(user.id), reload_instance(purchase).needs_review) == (
        Decimal("9.50"),
        False,
    )


def test_support_asks_the_provider_about_a_payment(support, user, provider_server, clock):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order()
    buyer.approve_charge(purchase)
    buyer.advance_time(minutes=1)

    with run_commit_hooks():
        run_operation(support, purchase, "check_payment")

    assert reload_instance(purchase).status == "paid"


def test_finance_marks_a_statement_paid_with_a_reference(finance, statement):
    run_operation(finance, statement, "mark_paid", reference=" RTGS-20481 ")

    statement = reload_instance(statement)
    assert (statement.payment_reference, statement.paid_by) == ("RTGS-20481", finance.operator)


def test_a_statement_cannot_be_paid_twice(finance, statement):
    run_operation(finance, statement, "mark_paid", reference="RTGS-1")

    run_operation(finance, statement, "mark_paid", reference="RTGS-2")

    assert reload_instance(statement).payment_reference == "RTGS-1"


def test_a_statement_that_differs_from_the_ledger_cannot_be_paid(finance, statement):
    StationStatement.objects.update(litres=80)

    response = run_operation(finance, statement, "mark_paid", reference="RTGS-1")

    assert "differs from the ledger" in get_form_errors(response)["__all__"]


def test_finance_downloads_a_statement(finance, statement):
    response = run_operation(finance, statement, "download")

    assert response.text.splitlines()[-1] == ",,Total,,8.0,,12.80,0.00,"


def test_finance_mails_a_statement_again(
    finance, statement, mailoutbox, django_capture_on_commit_callbacks
):
    for _ in range(2):
        with django_capture_on_commit_callbacks(execute=True):
            run_operation(finance, statement, "mail_statement")

    assert len(mailoutbox) == 2

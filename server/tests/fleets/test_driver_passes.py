import re
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.factories import UserFactory, buy_pass
from tests.fleets.helpers import list_own_balances, resend_code, revoke_pass, send_batch
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    issue_voucher,
    post_redemption,
    reload_instance,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from tests.passes.debts import prepare_double_spend
from tests.sms import list_sms
from zadza.accounts.models import Language, User
from zadza.common.crockford import format_code
from zadza.fleets.driver_sms import CODE_SMS, MAX_CODES_PER_NUMBER
from zadza.fleets.models import CodeMessage, Recipient
from zadza.passes.codes import replace_all_codes
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.debts import create_debt
from zadza.passes.models import FuelPass
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.reversals import reverse_redemption


def read_newest_code(phone):
    return re.search(r"Code (\w{5} \w{5})", list_sms(phone)[-1]).group(1)


def test_pass_stays_the_owners_but_leaves_their_list(client, user, driver_pass):
    assert driver_pass.owner == user
    assert list_own_balances(client) == ["30.0"]


def test_assigning_a_whole_pass_stops_its_earlier_code(client, recipient, fuel_pass, attendant):
    token = issue_pass_code(fuel_pass)

    send_batch(client, {recipient: 20})

    assert post_redemption(attendant, token, 5).status_code == 409


def test_reversal_of_the_owners_redemption_never_reaches_the_driver(
    client, recipient, fuel_pass, attendant
):
    redemption = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()
    send_batch(client, {recipient: 12})

    reverse_redemption(redemption["id"])

    assert list_own_balances(client) == ["8.0"]


def test_offline_cap_is_zero(client, driver_pass):
    assert client.get(f"/passes/{driver_pass.id}").json()["offlineCapLitres"] == "0.0"


def test_pass_cannot_be_split_merged_sent_or_refunded(client, user, driver_pass):
    responses = [
        client.post(f"/passes/{driver_pass.id}/split", {"portions": ["10", "10"]}),
        client.post("/passes/merge", {"passIds": [driver_pass.id, buy_pass(user).id]}),
        client.post("/transfers", {"passId": driver_pass.id, "litres": "20"}),
        client.post(f"/passes/{driver_pass.id}/refund"),
    ]

    assert set(map(get_error, responses)) == {(409, "pass_assigned")}


@pytest.mark.usefixtures("driver_pass")
def test_sms_alone_is_enough_to_redeem(recipient, attendant):
    response = post_redemption(attendant, read_newest_code(recipient.phone), 8)

    assert response.json()["remainingLitres"] == "12.0"


@pytest.mark.usefixtures("driver_pass")
def test_sms_says_where_the_code_works(recipient):
    assert "Works only at connected Zadza stations" in list_sms(recipient.phone)[0]


@pytest.mark.parametrize("language", Language.values)
def test_code_fits_one_sms(language):
    values = {"litres": "999.9 L", "grade": "Unleaded", "code": "7K4M9 Q2XHT", "date": "10/01/2028"}

    text = CODE_SMS.render(language, name="N" * 30, **values)

    assert text.isascii()
    assert len(text) <= 160


@transactional
def test_driver_gets_the_balance_even_if_the_owner_gets_no_receipts(
    recipient, driver_pass, attendant
):
    User.objects.update(sms_receipts=False)

    post_redemption(attendant, driver_pass.short_code, 8)

    assert list_sms(recipient.phone)[-1].startswith(
        "Zadza: 8 L Unleaded filled at Avondale Service Station. 12 L left on this pass."
    )


def test_revocation_stops_the_code_and_the_voucher(client, driver_pass, attendant):
    token = issue_voucher(driver_pass)

    revoke_pass(client, driver_pass)

    assert get_error(post_redemption(attendant, driver_pass.short_code, 5)) == (
        409,
        "pass_code_replaced",
    )
    assert get_error(post_redemption(attendant, token, 5)) == (409, "pass_code_replaced")


def test_revocation_returns_the_remaining_litres(client, driver_pass, attendant):
    post_redemption(attendant, driver_pass.short_code, 8)

    revoke_pass(client, driver_pass)

    assert list_own_balances(client) == ["12.0", "30.0"]


def test_driver_hears_of_the_revocation_once_and_of_no_later_redemption(
    client, recipient, driver_pass, attendant
):
    revoke_pass(client, driver_pass)
    revoke_pass(client, driver_pass)
    post_redemption(attendant, issue_pass_code(driver_pass), 5)

    _, notice = list_sms(recipient.phone)
    assert notice.endswith(f"{driver_pass.short_code[5:]} no longer works.")


@transactional
def test_revocation_and_a_redemption_agree_on_who_used_the_litres(
    client, user, driver_pass, attendant
):
    run_concurrently(
        lambda: post_redemption(attendant, driver_pass.short_code, 8),
        lambda: revoke_pass(create_client(user), driver_pass),
    )

    [driver] = client.get("/drivers").json()["results"]
    assert Decimal(driver["usedLitres"]) + reload_instance(driver_pass).remaining_litres == 20
    assert_ledger_balances()


def test_another_user_cannot_revoke_or_resend(driver_pass):
    stranger = create_client(UserFactory())

    assert revoke_pass(stranger, driver_pass).status_code == 404
    assert resend_code(stranger, driver_pass).status_code == 404


def test_resend_gives_the_code_that_a_suspension_replaced(
    client, user, recipient, driver_pass, attendant
):
    replace_all_codes(user.id)

    resend_code(client, driver_pass)

    assert post_redemption(attendant, read_newest_code(recipient.phone), 8).status_code == 201


def test_revoked_code_is_not_resent(client, driver_pass):
    revoke_pass(client, driver_pass)

    assert get_error(resend_code(client, driver_pass)) == (409, "assignment_revoked")


def test_one_number_gets_ten_codes_in_24_hours(client, driver_pass, clock):
    for _ in range(MAX_CODES_PER_NUMBER - 1):
        resend_code(client, driver_pass)
    assert get_error(resend_code(client, driver_pass)) == (429, "driver_number_sms_limit")

    clock.shift(timedelta(hours=24))

    assert resend_code(client, driver_pass).status_code == 204


def test_account_deletion_erases_recipients_and_driver_fields(client, user, driver_pass, attendant):
    for fuel_pass in FuelPass.objects.filter_usable():
        post_redemption(attendant, issue_pass_code(fuel_pass), fuel_pass.remaining_litres)

    assert client.delete("/me").status_code == 204

    assert (Recipient.objects.count(), CodeMessage.objects.count()) == (0, 0)
    assert set(user.passes.values_list("driver_phone", "driver_plate")) == {("", "")}


def test_debt_takes_the_owners_portion_before_the_drivers(user, client, attendant, recipient):
    item = build_sync_item(issue_pass_code(buy_pass(user, 50)), 15)
    send_batch(client, {recipient: 20})

    sync_redemptions(attendant, item)

    assert list_own_balances(client) == ["15.0"]


def test_voucher_used_offline_charges_nobody(attendant, driver_pass):
    [result] = sync_redemptions(attendant, build_sync_item(issue_voucher(driver_pass), 5))

    assert (result["conflictReason"], result["resolution"]) == ("over_offline_cap", "")


def test_holder_is_told_what_the_owners_debt_took(user, recipient, driver_pass):
    create_debt(owner_id=user.id, reference_id=uuid4(), grade="unleaded", litres=Decimal(38))

    recover_debts(user.id)

    assert list_sms(recipient.phone)[-1] == (
        "Zadza: 8 L Unleaded was taken off your code from Tariro Moyo, for a charge on their "
        "account. 12 L left."
    )


@pytest.mark.parametrize(("debt_grade", "debt_litres"), [("unleaded", "38"), ("blend", "38.9")])
def test_holder_is_told_what_a_reversal_put_back(
    user, recipient, driver_pass, debt_grade, debt_litres
):
    debt = prepare_double_spend(user, Decimal(debt_litres), debt_grade)()

    reverse_redemption(debt.reference_id)

    assert (
        "Zadza: 8 L Unleaded was put back on your code from Tariro Moyo. 20 L left. "
        f"Code {format_code(driver_pass.short_code)}."
    ) in list_sms(recipient.phone)


def test_delayed_sms_end_with_the_current_balance(user, recipient, driver_pass):
    debt = prepare_double_spend(user, 38, "unleaded")()

    reverse_redemption(debt.reference_id)

    assert "20 L left" in list_sms(recipient.phone)[-1]


def test_former_holder_is_not_told_what_a_reversal_put_back(user, client, recipient, driver_pass):
    debt = prepare_double_spend(user, 38, "unleaded")()
    revoke_pass(client, driver_pass)

    reverse_redemption(debt.reference_id)

    assert not any("put back" in text for text in list_sms(recipient.phone))


def test_holder_is_told_the_balance_once_their_corrected_fill_is_no_debt(
    attendant, recipient, driver_pass
):
    fill_id = post_redemption(attendant, driver_pass.short_code, 5).json()["id"]
    correct_redemption(fill_id, Decimal(25))

    correct_redemption(fill_id, Decimal(15))

    assert any("from 25 L to 15 L. 5 L left" in text for text in list_sms(recipient.phone))

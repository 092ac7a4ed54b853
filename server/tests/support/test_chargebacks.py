from contextlib import suppress
from decimal import Decimal

import pytest

from dev.fixtures import grant_credit, record_fill
from tests.factories import buy_pass
from tests.helpers import reload_instance, run_concurrently, sum_usable_litres, transactional
from tests.sms import list_sms
from tests.support.helpers import merge_all_passes, start_transfer, transfer_to_new_user
from zadza.common.errors import ConflictError
from zadza.credits.services import change_credit, get_credit_balance
from zadza.fleets.batches import BatchRow, send_batch
from zadza.fleets.models import Assignment
from zadza.ledger.models import EntryKind
from zadza.passes.debts import has_debt
from zadza.passes.expiry import expire_pass, sum_expired_balance
from zadza.passes.models import Debt
from zadza.passes.sales import refund_pass
from zadza.purchases.models import Purchase
from zadza.purchases.reconciliation.unmatched_payments import record_unmatched_payment
from zadza.stations.models import Price
from zadza.support.chargebacks import record_chargeback
from zadza.support.models import Chargeback
from zadza.support.payouts import request_payout
from zadza.support.transfer_returns import return_stolen_transfer


@pytest.fixture
def credited_purchase(user):
    """An expired order whose $32.00 arrived late."""
    purchase = Purchase.objects.create(
        user=user,
        grade="unleaded",
        litres=20,
        price_per_litre=Decimal("1.60"),
        amount=Decimal(32),
        method="card",
        status="expired",
        received_amount=Decimal(32),
        received_currency="USD",
    )
    record_unmatched_payment(purchase)
    return purchase


def charge_back(fuel_pass):
    """Return the voided and the owed litres."""
    chargeback = record_chargeback(fuel_pass.purchase.id)
    return chargeback.voided_litres, chargeback.owed_litres


def test_an_unused_pass_is_voided(fuel_pass):
    assert charge_back(fuel_pass) == (20, 0)
    assert reload_instance(fuel_pass).status == "void"


def test_used_litres_become_the_buyers_debt(user, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 8)

    charge_back(fuel_pass)

    assert Debt.objects.values_list("owner", "outstanding_litres").get() == (user.id, 8)


def test_litres_that_expired_unused_are_not_owed(attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 8)
    expire_pass(reload_instance(fuel_pass))

    assert charge_back(fuel_pass) == (12, 8)


def test_the_other_litres_of_an_expired_pass_stay_expired(user, fuel_pass):
    buy_pass(user, 30)
    merged_pass = merge_all_passes(user)
    expire_pass(merged_pass)

    charge_back(fuel_pass)

    assert (reload_instance(merged_pass).status, sum_expired_balance(merged_pass)[0]) == (
        "expired",
        30,
    )


def test_only_the_purchases_part_of_a_merged_pass_is_voided(user, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 15)
    buy_pass(user, 50)
    merge_all_passes(user)

    assert charge_back(fuel_pass) == (5, 15)


def test_litres_that_were_sent_on_are_voided(fuel_pass):
    recipient = transfer_to_new_user(fuel_pass, 12).recipient

    assert charge_back(fuel_pass) == (20, 0)
    assert "we took back 12 L of Unleaded" in list_sms(recipient.phone)[-1]


def test_the_buyers_own_portion_is_voided_before_a_recipients(user, fuel_pass):
    buy_pass(user, 30)
    recipient = transfer_to_new_user(merge_all_passes(user), 30).recipient

    charge_back(fuel_pass)

    assert (sum_usable_litres(user), sum_usable_litres(recipient)) == (0, 30)


def test_a_pending_transfer_of_the_litres_is_cancelled(fuel_pass):
    transfer = start_transfer(fuel_pass, 12)

    assert charge_back(fuel_pass) == (20, 0)
    assert reload_instance(transfer).status == "cancelled"


def test_a_cancelled_transfer_is_not_attributed_to_its_sender(fuel_pass):
    transfer = start_transfer(fuel_pass, 12)

    charge_back(fuel_pass)

    assert reload_instance(transfer).end_reason == "support"


def test_a_driver_pass_is_taken_back_from_its_driver(user, fuel_pass):
    rows = [BatchRow(user.recipients.create(name="Farai", phone="+263778888888").id, Decimal(20))]
    send_batch(owner_id=user.id, kind="driver_pass", grade="unleaded", rows=rows)

    assert charge_back(fuel_pass) == (20, 0)
    assert Assignment.objects.get().status == "revoked"


def test_litres_are_followed_through_the_return_of_a_stolen_transfer(fuel_pass):
    return_stolen_transfer(transfer_to_new_user(fuel_pass, 20).id)

    assert charge_back(fuel_pass) == (20, 0)


@pytest.mark.parametrize("new_price", ["1.20", "2.00"])
def test_a_refunded_pass_is_recovered_for_what_was_paid(user, fuel_pass, new_price):
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)
    grant_credit(user, Decimal(10))
    Price.objects.create(grade="unleaded", price_per_litre=Decimal(new_price))

    charge_back(fuel_pass)

    assert (get_credit_balance(user.id), has_debt(user.id)) == (10, False)


def test_the_refund_of_a_merged_pass_is_debited_only_for_the_purchases_part(user, fuel_pass):
    Price.objects.create(grade="unleaded", price_per_litre=Decimal(2))
    buy_pass(user, 30)
    refund_pass(owner_id=user.id, pass_id=merge_all_passes(user).id, by_operator=True)

    charge_back(fuel_pass)

    assert get_credit_balance(user.id) == 60


@pytest.mark.parametrize(("chargeback_count", "expected_amount"), [(1, "32.00"), (2, "48.00")])
def test_a_refund_records_its_charged_back_part(user, fuel_pass, chargeback_count, expected_amount):
    passes = [fuel_pass, buy_pass(user, 10)]
    refund_pass(owner_id=user.id, pass_id=merge_all_passes(user).id, by_operator=True)

    for bought_pass in passes[:chargeback_count]:
        charge_back(bought_pass)

    assert user.activity.get(type="refund").details["chargedBackAmount"] == expected_amount


def test_a_returned_fraction_is_debited_and_not_owed(attendant, fuel_pass):
    record_fill(attendant, fuel_pass, "19.5")

    chargeback = record_chargeback(fuel_pass.purchase.id)

    assert (chargeback.owed_litres, chargeback.debited_amount) == (Decimal("19.5"), Decimal("0.80"))


def test_a_refund_that_waits_for_its_payout_is_debited_in_full(user, fuel_pass):
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)
    request_payout(user_id=user.id, amount=Decimal(32), method="ecocash")

    assert record_chargeback(fuel_pass.purchase.id).debited_amount == 32


def test_a_payment_that_went_to_credit_is_debited(user, credited_purchase):
    record_chargeback(credited_purchase.id)

    assert get_credit_balance(user.id) == 0


def test_the_sms_names_the_credit_that_is_taken_back(user, credited_purchase):
    record_chargeback(credited_purchase.id)

    assert "taking $32.00 back from your Credit" in list_sms(user.phone)[-1]


def test_credit_that_was_spent_is_owed_as_litres_of_the_same_value(user, credited_purchase):
    grant_credit(user, Decimal(-20))
    Price.objects.create(grade="unleaded", price_per_litre=Decimal(2))

    chargeback = record_chargeback(credited_purchase.id)

    assert (chargeback.debited_amount, chargeback.owed_litres) == (12, 10)


def test_the_sms_names_the_litres_charged_for_credit_that_was_spent(user, credited_purchase):
    grant_credit(user, Decimal(-32))

    record_chargeback(credited_purchase.id)

    assert "did not cover it, so we charged you 20 L of Unleaded" in list_sms(user.phone)[-1]


def test_the_sms_omits_a_shortfall_that_is_too_small_to_be_owed(user, credited_purchase):
    grant_credit(user, Decimal("-0.10"))

    record_chargeback(credited_purchase.id)

    assert "taking $31.90 back from your Credit" in list_sms(user.phone)[-1]


def test_a_credited_payment_is_charged_back_once(credited_purchase):
    record_chargeback(credited_purchase.id)

    with pytest.raises(ConflictError):
        record_chargeback(credited_purchase.id)


def test_the_part_paid_from_credit_is_returned(user, fuel_pass):
    Purchase.objects.update(credit_amount=10)
    for amount, kind, reference_id in [
        (Decimal(10), EntryKind.LATE_PAYMENT, user.id),
        (Decimal(-10), EntryKind.CREDIT_RESERVATION, fuel_pass.purchase.id),
    ]:
        change_credit(user_id=user.id, amount=amount, kind=kind, reference_id=reference_id)

    charge_back(fuel_pass)

    assert get_credit_balance(user.id) == 10


@transactional
def test_concurrent_chargebacks_are_recorded_once(fuel_pass):
    def try_chargeback():
        with suppress(ConflictError):
            charge_back(fuel_pass)

    run_concurrently(try_chargeback, try_chargeback)

    assert (Chargeback.objects.count(), Debt.objects.count()) == (1, 0)

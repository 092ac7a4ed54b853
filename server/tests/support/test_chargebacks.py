from contextlib import suppress
from decimal import Decimal

from dev.fixtures import record_fill
from tests.factories import buy_pass
from tests.helpers import reload_instance, run_concurrently, sum_usable_litres, transactional
from tests.sms import list_sms
from tests.support.helpers import merge_all_passes, start_transfer, transfer_to_new_user
from zadza.common.errors import ConflictError
from zadza.credits.services import change_credit, get_credit_balance
from zadza.fleets.batches import BatchRow, send_batch
from zadza.fleets.models import Assignment
from zadza.ledger.models import EntryKind
from zadza.passes.expiry import expire_pass, sum_expired_balance
from zadza.passes.models import Debt
from zadza.passes.sales import refund_pass
from zadza.purchases.models import Purchase
from zadza.support.chargebacks import record_chargeback
from zadza.support.models import Chargeback
from zadza.support.transfer_returns import return_stolen_transfer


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


def test_the_credit_from_a_refund_repays_the_chargeback(user, fuel_pass):
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)

    charge_back(fuel_pass)

    assert (get_credit_balance(user.id), Debt.objects.get().outstanding_litres) == (0, 0)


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

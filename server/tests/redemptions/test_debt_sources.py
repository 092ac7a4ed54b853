"""A fill's debt comes from the fill's own pass first, and waits while that pass is reserved."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    issue_pass_code,
    issue_voucher,
    post_lookup,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.redemptions.helpers import build_offline_item, set_terms
from tests.transfers.helpers import create_transfer, post_action
from zadza.credits.services import change_credit, lock_credit
from zadza.ledger.models import EntryKind
from zadza.passes.debts import has_debt
from zadza.passes.expiry import expire_due_passes, sum_expired_balance
from zadza.passes.models import Debt
from zadza.passes.reservations import RESERVATION_LIFETIME, release_lapsed_reservations
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.models import RedemptionStatus, Resolution
from zadza.transfers.closing import expire_due_transfers
from zadza.transfers.debt_collection import collect_all_debts


@pytest.fixture
def sync_deferred_fill(attendant, fuel_pass):
    """Reserves `fuel_pass`, and returns a function that syncs another station's 10 L fill."""
    post_lookup(attendant, issue_pass_code(fuel_pass))
    return lambda: sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 10))


def test_drivers_pass_pays_both_overlapping_fills(user, attendant, colleague, driver_pass):
    buy_pass(user, 30)
    post_lookup(attendant, driver_pass.short_code)
    voucher = issue_voucher(driver_pass)
    post_lookup(colleague, voucher)
    sync_redemptions(attendant, build_sync_item(driver_pass.short_code, 8, mode="online"))

    post_redemption(colleague, voucher, 2)

    assert reload_instance(driver_pass).remaining_litres == 10
    assert_ledger_balances()


def test_cancelled_reservation_releases_the_own_pass_first(user, attendant, device, fuel_pass):
    newer_pass, redemption_id = buy_pass(user), str(uuid4())
    post_lookup(attendant, issue_pass_code(newer_pass), id=redemption_id)
    sync_redemptions(create_attendant(), build_offline_item(newer_pass, 10))

    device.delete(f"/reservations/{redemption_id}")

    assert reload_instance(newer_pass).remaining_litres == 10


def test_other_passes_pay_what_the_own_pass_lacks(user, attendant, fuel_pass):
    other_pass, pass_code = buy_pass(user), issue_pass_code(fuel_pass)
    post_lookup(attendant, pass_code)
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 10))

    post_redemption(attendant, pass_code, 14)

    assert reload_instance(other_pass).remaining_litres == 16


def test_reviewed_fill_comes_from_the_drivers_pass(user, attendant, recipient, driver_pass):
    buy_pass(user, 30)
    set_terms(recipient, fill_limit_litres=5)
    item = build_sync_item(driver_pass.short_code, 8, mode="online")
    sync_redemptions(attendant, item)

    resolve_conflict(item["id"], Resolution.CHARGED)

    assert reload_instance(driver_pass).remaining_litres == 12


@pytest.mark.parametrize("grade", ["unleaded", "diesel"])
def test_deferred_debt_leaves_other_passes(user, sync_deferred_fill, grade):
    other_pass = buy_pass(user, 20, grade)

    sync_deferred_fill()
    collect_all_debts()

    assert reload_instance(other_pass).remaining_litres == 20


@pytest.mark.parametrize("grade", ["unleaded", "diesel"])
def test_deferred_debt_leaves_pending_sends(user, sync_deferred_fill, grade):
    transfer = create_transfer(buy_pass(user, 20, grade))

    sync_deferred_fill()

    assert reload_instance(transfer).status == "pending"


def test_deferred_debt_leaves_credit(user, sync_deferred_fill):
    change_credit(user_id=user.id, amount=Decimal(50), kind=EntryKind.REFUND, reference_id=uuid4())

    sync_deferred_fill()

    assert lock_credit(user.id).balance == 50


def test_purchase_pays_a_deferred_debt(user, sync_deferred_fill):
    buy_pass(user)
    sync_deferred_fill()

    assert buy_pass(user, 15).remaining_litres == 5


def test_claim_pays_a_deferred_debt(user, sync_deferred_fill):
    transfer = create_transfer(buy_pass(UserFactory()))
    sync_deferred_fill()

    post_action(user, transfer, "claim")

    assert Debt.objects.get().outstanding_litres == 0


def test_renewed_reservation_keeps_the_debt_deferred(
    attendant, fuel_pass, clock, sync_deferred_fill
):
    sync_deferred_fill()
    clock.shift(timedelta(minutes=10))
    post_lookup(attendant, issue_pass_code(fuel_pass))
    clock.shift(timedelta(minutes=10))

    release_lapsed_reservations()

    assert reload_instance(fuel_pass).remaining_litres == 20


def test_released_debt_takes_a_pending_send_before_another_grade(user, attendant, fuel_pass, clock):
    item = build_offline_item(fuel_pass, 15)
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    diesel_pass = buy_pass(user, 20, "diesel")
    create_transfer(buy_pass(user))
    post_lookup(attendant, issue_pass_code(fuel_pass))
    sync_redemptions(create_attendant(), item)
    clock.shift(RESERVATION_LIFETIME)

    release_lapsed_reservations()

    assert (has_debt(user.id), reload_instance(diesel_pass).remaining_litres) == (False, 20)


def test_pass_that_expires_while_reserved_pays_its_debt(user, attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=5))
    post_lookup(attendant, issue_pass_code(fuel_pass))
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 10))
    clock.shift(RESERVATION_LIFETIME)

    release_lapsed_reservations()
    expire_due_passes()

    assert (has_debt(user.id), sum_expired_balance(fuel_pass)[0]) == (False, 10)
    assert_ledger_balances()


def test_expired_pass_pays_what_it_had_of_a_late_fill(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=5))
    item = build_offline_item(fuel_pass, 15)
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    clock.shift(timedelta(hours=1))
    expire_due_passes()

    sync_redemptions(create_attendant(), item)

    assert Debt.objects.get().outstanding_litres == 5
    assert_ledger_balances()


@pytest.mark.parametrize(("fill_minute", "expected_litres"), [(-1, 0), (1, 8)])
def test_expired_pass_pays_only_for_a_reviewed_fill_from_before_its_expiry(
    attendant, fuel_pass, clock, fill_minute, expected_litres
):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))
    stale_code = issue_pass_code(fuel_pass)
    clock.move_to(fuel_pass.expires_at + timedelta(minutes=fill_minute))
    item = build_sync_item(stale_code, 8, mode="online")
    sync_redemptions(attendant, item)
    clock.shift(timedelta(hours=1))
    expire_due_passes()

    resolve_conflict(item["id"], Resolution.CHARGED)

    assert Debt.objects.get().outstanding_litres == expected_litres
    assert_ledger_balances()


@pytest.mark.parametrize(("litres", "owed_litres", "expired_litres"), [(10, 0, 10), (25, 5, 0)])
def test_expired_pass_pays_for_an_increased_fill(
    user, attendant, fuel_pass, clock, litres, owed_litres, expired_litres
):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"]
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()

    correct_redemption(redemption_id, Decimal(litres))
    expire_due_passes()

    assert sum(debt.outstanding_litres for debt in Debt.objects.all()) == owed_litres
    assert (sum_expired_balance(fuel_pass)[0], sum_usable_litres(user)) == (expired_litres, 0)
    assert_ledger_balances()


def test_expired_pass_pays_for_an_increase_that_follows_a_decrease(
    user, attendant, fuel_pass, clock
):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"]
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()
    correct_redemption(redemption_id, Decimal(5))

    redemption = correct_redemption(redemption_id, Decimal(15))

    assert (redemption.status, has_debt(user.id)) == (RedemptionStatus.ACCEPTED, False)
    assert_ledger_balances()


def test_debt_is_accepted_once_decreased_to_what_its_expired_pass_had(
    user, attendant, fuel_pass, clock
):
    item = build_offline_item(fuel_pass, 15)
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    sync_redemptions(create_attendant(), item)
    clock.move_to(fuel_pass.expires_at)

    redemption = correct_redemption(item["id"], Decimal(8))

    assert (redemption.status, sum_usable_litres(user)) == (RedemptionStatus.ACCEPTED, 2)
    assert_ledger_balances()


def test_expired_pass_pays_what_it_had_of_a_fill_scanned_before_its_expiry(
    attendant, fuel_pass, clock
):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=2))
    confirmed_at = fuel_pass.expires_at + timedelta(minutes=1)
    item = build_offline_item(
        fuel_pass, 15, scannedAt=timezone.now().isoformat(), redeemedAt=confirmed_at.isoformat()
    )
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    clock.shift(timedelta(hours=1))
    expire_due_passes()

    sync_redemptions(create_attendant(), item)

    assert Debt.objects.get().outstanding_litres == 5
    assert_ledger_balances()


def test_expired_pass_pays_for_a_corrected_debt_that_a_purchase_had_paid(
    user, fuel_pass, clock, sync_deferred_fill
):
    [result] = sync_deferred_fill()
    buy_pass(user, 10)
    clock.move_to(fuel_pass.expires_at)
    release_lapsed_reservations()
    expire_due_passes()

    correct_redemption(result["id"], Decimal(15))

    assert not has_debt(user.id)
    assert_ledger_balances()


def test_reserved_pass_pays_for_a_decreased_debt_that_it_had_paid(
    user, attendant, fuel_pass, clock, sync_deferred_fill
):
    [result] = sync_deferred_fill()
    clock.shift(RESERVATION_LIFETIME)
    release_lapsed_reservations()
    buy_pass(user)
    post_lookup(attendant, issue_pass_code(fuel_pass))

    correct_redemption(result["id"], Decimal(8))

    assert reload_instance(fuel_pass).remaining_litres == 12
    assert_ledger_balances()


def test_expired_pass_pays_for_an_increase_after_a_decrease_during_its_send(
    user, attendant, fuel_pass, clock
):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"]
    create_transfer(reload_instance(fuel_pass))
    correct_redemption(redemption_id, Decimal(5))
    clock.move_to(fuel_pass.expires_at)
    expire_due_transfers()
    expire_due_passes()

    correct_redemption(redemption_id, Decimal(8))

    assert not has_debt(user.id)
    assert_ledger_balances()

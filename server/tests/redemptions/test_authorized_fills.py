"""A fill that a look-up authorized, and that syncs after something has changed."""

from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories import create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    issue_pass_code,
    issue_voucher,
    post_lookup,
    post_redemption,
    reload_instance,
    sync_redemptions,
)
from tests.redemptions.helpers import (
    build_correction,
    build_reversal,
    send_pass,
    set_terms,
    sync_outcomes,
)
from tests.sms import list_sms
from zadza.common.crockford import format_code
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Debt
from zadza.passes.reservations import RESERVATION_LIFETIME, release_lapsed_reservations


def queue_fill(attendant, pass_code, litres):
    assert post_lookup(attendant, pass_code).status_code == 200
    return build_sync_item(pass_code, litres, mode="online")


@pytest.fixture
def overlapping_items(attendant, colleague, fuel_pass, clock):
    """Fills of 8 L and then 15 L, whose look-ups both saw the pass's 20 L."""
    item = queue_fill(attendant, issue_pass_code(fuel_pass), 8)
    clock.shift(timedelta(seconds=10))
    return item, queue_fill(colleague, issue_pass_code(fuel_pass), 15)


def test_is_a_debt_while_a_colleague_holds_the_pass(attendant, overlapping_items):
    [result] = sync_redemptions(attendant, overlapping_items[0])

    assert (result["conflictReason"], result["resolution"]) == ("pass_in_use", "charged")


def test_leaves_the_litres_that_a_later_lookup_reserved(attendant, colleague, overlapping_items):
    item, later_item = overlapping_items
    sync_outcomes(attendant, item)

    assert sync_outcomes(colleague, later_item) == ["accepted"]
    assert Debt.objects.get().outstanding_litres == 3
    assert_ledger_balances()


@pytest.mark.parametrize(("litres", "expected_litres"), [(5, "5.0"), (9, "8.0")])
def test_debt_can_only_be_lowered_while_the_pass_is_held(
    attendant, overlapping_items, litres, expected_litres
):
    item, _ = overlapping_items
    sync_outcomes(attendant, item)

    [result] = sync_redemptions(attendant, build_correction(item, litres))

    assert result["litres"] == expected_litres


def test_debt_texts_a_driver_the_next_code(attendant, colleague, recipient, driver_pass):
    item = queue_fill(attendant, driver_pass.short_code, 8)
    post_lookup(colleague, issue_voucher(driver_pass))

    sync_outcomes(attendant, item)

    next_code = reload_instance(driver_pass).short_code
    assert next_code != driver_pass.short_code
    assert list_sms(recipient.phone)[-1].endswith(f"Next code {format_code(next_code)}.")


def test_reversed_debt_is_texted_to_the_driver(attendant, colleague, recipient, driver_pass):
    item = queue_fill(attendant, issue_voucher(driver_pass), 8)
    post_lookup(colleague, issue_voucher(driver_pass))
    sync_outcomes(attendant, item)

    sync_outcomes(attendant, build_reversal(item))

    assert "was reversed" in list_sms(recipient.phone)[-1]


def test_keeps_the_reservation_of_another_station(attendant, fuel_pass, clock):
    item = queue_fill(attendant, issue_pass_code(fuel_pass), 8)
    clock.shift(RESERVATION_LIFETIME)
    other_attendant = create_attendant()
    post_lookup(other_attendant, issue_pass_code(fuel_pass))

    assert sync_outcomes(attendant, item) == ["pass_in_use"]
    assert reload_instance(fuel_pass).current_reservation.attendant == other_attendant


def test_is_accepted_after_the_pass_expired(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=1))
    item = queue_fill(attendant, issue_pass_code(fuel_pass), 8)
    clock.shift(timedelta(hours=2))
    release_lapsed_reservations()
    expire_due_passes()

    assert sync_outcomes(attendant, item) == ["accepted"]
    assert_ledger_balances()


def test_is_a_conflict_if_the_litres_were_spent(attendant, fuel_pass, clock):
    item = queue_fill(attendant, issue_pass_code(fuel_pass), 8)
    clock.shift(RESERVATION_LIFETIME)
    post_redemption(create_attendant(), issue_pass_code(fuel_pass), 15)

    assert sync_outcomes(attendant, item) == ["refused_online"]


def test_does_not_charge_a_later_owner(attendant, fuel_pass, clock):
    item = queue_fill(attendant, issue_pass_code(fuel_pass), 8)
    clock.shift(RESERVATION_LIFETIME)
    send_pass(fuel_pass)

    assert sync_outcomes(attendant, item) == ["refused_online"]


def test_cannot_exceed_the_owners_cap(attendant, fuel_pass):
    item = queue_fill(attendant, issue_pass_code(fuel_pass, limit=Decimal(5)), 8)

    assert sync_outcomes(attendant, item) == ["over_limit"]


@pytest.mark.parametrize("limit_name", ["fill_limit_litres", "daily_limit_litres"])
@pytest.mark.parametrize(("litres", "expected_outcome"), [(15, "accepted"), (16, "over_limit")])
def test_has_the_drivers_limit_of_its_lookup(
    attendant, recipient, driver_pass, limit_name, litres, expected_outcome
):
    set_terms(recipient, **{limit_name: 15})
    item = queue_fill(attendant, driver_pass.short_code, litres)
    set_terms(recipient, **{limit_name: 5})

    assert sync_outcomes(attendant, item) == [expected_outcome]


def test_two_lookups_share_one_daily_limit(attendant, colleague, recipient, driver_pass):
    set_terms(recipient, daily_limit_litres=10)
    item = queue_fill(attendant, issue_voucher(driver_pass), 8)
    later_item = queue_fill(colleague, issue_voucher(driver_pass), 8)
    sync_outcomes(attendant, item)

    assert sync_outcomes(colleague, later_item) == ["over_limit"]


def test_repeated_lookup_has_the_drivers_current_limit(attendant, recipient, driver_pass):
    post_lookup(attendant, driver_pass.short_code)
    set_terms(recipient, fill_limit_litres=5)

    assert post_lookup(attendant, driver_pass.short_code).json()["availableLitres"] == "5.0"

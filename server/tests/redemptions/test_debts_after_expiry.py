"""A fill's debt is paid by the owner's litres of its grade that expired after the fill."""

from datetime import timedelta
from decimal import Decimal

import pytest
from django.db.models import Sum

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    issue_pass_code,
    post_lookup,
    post_redemption,
    sum_usable_litres,
    sync_redemptions,
)
from tests.redemptions.helpers import build_offline_item, send_pass
from zadza.activity.models import ActivityType
from zadza.passes.debts import has_debt
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Debt
from zadza.passes.reservations import RESERVATION_LIFETIME, release_lapsed_reservations
from zadza.passes.split_merge import merge_passes, split_pass
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.models import Resolution
from zadza.redemptions.reversals import reverse_redemption


def sum_expired_litres(user):
    expire_due_passes()
    entries = user.activity.filter(type=ActivityType.EXPIRY)
    return entries.aggregate(litres=Sum("litres", default=0))["litres"]


def build_uncovered_item(attendant, fuel_pass):
    """Return a 10 L offline fill of a 20 L pass that an online fill then empties."""
    item = build_offline_item(fuel_pass, 10)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    return item


@pytest.fixture
def redemption_id(attendant, fuel_pass):
    return post_redemption(attendant, issue_pass_code(fuel_pass), 5).json()["id"]


@pytest.fixture
def expired_portions(user, fuel_pass, redemption_id, clock):
    split_pass(owner_id=user.id, pass_id=fuel_pass.id, portions=[Decimal(5), Decimal(10)])
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()


@pytest.mark.usefixtures("expired_portions")
def test_expired_portions_pay_for_an_increase(user, redemption_id):
    correct_redemption(redemption_id, Decimal(8))

    assert (has_debt(user.id), sum_expired_litres(user), sum_usable_litres(user)) == (False, 12, 0)
    assert_ledger_balances()


@pytest.mark.usefixtures("expired_portions")
def test_expired_portions_pay_before_a_usable_pass(user, redemption_id):
    buy_pass(user, 30)

    correct_redemption(redemption_id, Decimal(8))

    assert sum_usable_litres(user) == 30


@pytest.mark.usefixtures("expired_portions")
def test_decrease_after_the_portions_expired_returns_the_difference(user, redemption_id):
    correct_redemption(redemption_id, Decimal(3))

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (15, 2)
    assert_ledger_balances()


@pytest.mark.usefixtures("expired_portions")
def test_litres_taken_from_expired_portions_return_expired(user, redemption_id):
    correct_redemption(redemption_id, Decimal(14))

    correct_redemption(redemption_id, Decimal(8))

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (12, 0)
    assert_ledger_balances()


@pytest.mark.usefixtures("expired_portions")
def test_reversal_after_an_increase_renews_the_original_litres(user, redemption_id):
    correct_redemption(redemption_id, Decimal(8))

    reverse_redemption(redemption_id)

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (15, 5)


def test_reversal_renews_only_the_litres_taken_before_the_expiry(
    user, fuel_pass, redemption_id, clock
):
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()
    correct_redemption(redemption_id, Decimal(18))

    reverse_redemption(redemption_id)

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (15, 5)
    assert_ledger_balances()


def test_expired_merged_pass_pays_for_an_increase(user, fuel_pass, redemption_id, clock):
    merge_passes(owner_id=user.id, pass_ids=[fuel_pass.id, buy_pass(user).id])
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()

    correct_redemption(redemption_id, Decimal(8))

    assert (has_debt(user.id), sum_expired_litres(user)) == (False, 32)
    assert_ledger_balances()


@pytest.mark.parametrize("has_job_run", [True, False])
@pytest.mark.parametrize(("fill_minute", "expected_litres"), [(-1, 0), (1, 10)])
def test_other_pass_pays_only_for_a_fill_from_before_its_expiry(
    user, attendant, fuel_pass, clock, fill_minute, expected_litres, has_job_run
):
    clock.move_to(fuel_pass.expires_at + timedelta(minutes=fill_minute))
    item = build_uncovered_item(attendant, buy_pass(user))
    clock.shift(timedelta(minutes=2))
    if has_job_run:
        expire_due_passes()

    sync_redemptions(create_attendant(), item)

    assert Debt.objects.get().outstanding_litres == expected_litres
    assert_ledger_balances()


def test_expired_pass_of_another_grade_pays_nothing(user, attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=1))
    item = build_uncovered_item(attendant, buy_pass(user, 20, "diesel"))
    clock.shift(timedelta(minutes=2))

    sync_redemptions(create_attendant(), item)

    assert Debt.objects.get().outstanding_litres == 10


def test_other_pass_that_expires_during_a_deferral_pays(user, attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=5))
    newer_pass = buy_pass(user)
    item = build_offline_item(newer_pass, 10)
    post_redemption(attendant, issue_pass_code(newer_pass), 15)
    post_lookup(attendant, issue_pass_code(newer_pass))
    sync_redemptions(create_attendant(), item)
    clock.shift(RESERVATION_LIFETIME)
    expire_due_passes()

    release_lapsed_reservations()

    assert (has_debt(user.id), sum_expired_litres(user)) == (False, 15)


def test_backdated_fill_takes_no_pass_that_expired_before_its_own_existed(
    user, attendant, fuel_pass, clock
):
    clock.move_to(fuel_pass.expires_at + timedelta(days=1))
    expire_due_passes()
    newer_pass = buy_pass(user)
    item = build_offline_item(newer_pass, 10, redeemedAt=fuel_pass.created_at.isoformat())
    post_redemption(attendant, issue_pass_code(newer_pass), 20)
    sync_redemptions(create_attendant(), item)

    resolve_conflict(item["id"], Resolution.CHARGED)

    assert Debt.objects.get().outstanding_litres == 10


@pytest.mark.parametrize("corrected_litres", [[8], [9, 8]])
def test_increase_on_a_sent_pass_takes_only_the_difference_from_an_expired_pass(
    user, attendant, fuel_pass, clock, corrected_litres
):
    clock.move_to(fuel_pass.expires_at - timedelta(days=1))
    newer_pass = buy_pass(user)
    redemption_id = post_redemption(attendant, issue_pass_code(newer_pass), 5).json()["id"]
    send_pass(newer_pass)
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()

    for litres in corrected_litres:
        correct_redemption(redemption_id, Decimal(litres))

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (17, 0)
    assert_ledger_balances()


def test_litres_of_an_expired_pass_are_renewed_when_the_own_pass_pays_instead(
    user, attendant, fuel_pass, clock
):
    clock.move_to(fuel_pass.expires_at - timedelta(days=1))
    newer_pass = buy_pass(user)
    item = build_offline_item(newer_pass, 10)
    online_fill = post_redemption(attendant, issue_pass_code(newer_pass), 20).json()
    sync_redemptions(create_attendant(), item)
    reverse_redemption(online_fill["id"])
    clock.move_to(fuel_pass.expires_at)
    expire_due_passes()

    correct_redemption(item["id"], Decimal(8))

    assert (sum_expired_litres(user), sum_usable_litres(user)) == (10, 22)
    assert_ledger_balances()

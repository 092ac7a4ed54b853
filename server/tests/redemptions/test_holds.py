"""A station is paid for recovered litres, and for unrecovered ones within its allowance."""

from datetime import timedelta
from decimal import Decimal

import pytest

from dev.fixtures import record_fill
from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    issue_pass_code,
    post_redemption,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from tests.redemptions.helpers import build_offline_item, load_redemption, send_pass
from zadza.common.errors import ConflictError
from zadza.notifications.delivery import deliver_due_messages
from zadza.passes.debts import write_off_debt
from zadza.passes.models import Debt
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.holds import decide_hold
from zadza.redemptions.models import HoldDecision
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.models import StationStatement
from zadza.stations.models import Station


def queue_unbacked_fill(litres=60, remaining_litres=0):
    """Return an offline fill of an owner who has since used all but `remaining_litres`."""
    fuel_pass = buy_pass(UserFactory(), 60)
    item = build_offline_item(fuel_pass, litres)
    record_fill(create_attendant(), fuel_pass, 60 - remaining_litres)
    return item


def get_payable_and_held_litres(item):
    redemption = load_redemption(item)
    return redemption.payable_litres, redemption.held_litres


def exhaust_allowance(attendant):
    items = [queue_unbacked_fill(), queue_unbacked_fill()]
    sync_redemptions(attendant, *items)
    return items


@pytest.fixture
def held_fill(attendant):
    """50 L dispensed beyond the allowance, of which 20 L were recovered."""
    exhaust_allowance(attendant)
    item = queue_unbacked_fill(50, remaining_litres=20)
    sync_redemptions(attendant, item)
    return item


def test_one_pass_sent_through_20_accounts_costs_only_the_allowance(user, attendant, clock):
    fuel_pass, items = buy_pass(user, 60), []
    for _ in range(20):
        items.append(build_offline_item(fuel_pass, 60))
        send_pass(fuel_pass)

    sync_redemptions(attendant, *items)
    clock.shift(timedelta(weeks=1))
    close_finished_weeks()

    assert StationStatement.objects.get().litres == 120
    assert sum(get_payable_and_held_litres(item)[1] for item in items) == 1080
    assert_ledger_balances()


def test_recovered_litres_are_paid_beyond_the_allowance(held_fill):
    assert get_payable_and_held_litres(held_fill) == (20, 30)


def test_held_litres_are_paid_as_the_debt_is_recovered(held_fill):
    buy_pass(load_redemption(held_fill).owner, 10)

    assert get_payable_and_held_litres(held_fill) == (30, 20)


@pytest.mark.parametrize(
    ("decision", "expected_litres"),
    [(HoldDecision.PAID, (50, 0)), (HoldDecision.DECLINED, (20, 0))],
)
def test_finance_decides_the_held_litres(held_fill, decision, expected_litres):
    decide_hold(held_fill["id"], decision)

    assert get_payable_and_held_litres(held_fill) == expected_litres


def test_hold_is_decided_only_once(held_fill):
    decide_hold(held_fill["id"], HoldDecision.DECLINED)

    with pytest.raises(ConflictError, match="waiting for a decision"):
        decide_hold(held_fill["id"], HoldDecision.PAID)


def test_declined_litres_are_paid_if_they_are_recovered(held_fill):
    decide_hold(held_fill["id"], HoldDecision.DECLINED)

    buy_pass(load_redemption(held_fill).owner, 40)

    assert get_payable_and_held_litres(held_fill) == (50, 0)


def test_writing_the_debt_off_pays_nothing_more(held_fill):
    write_off_debt(Debt.objects.get(reference_id=held_fill["id"]).id)

    assert get_payable_and_held_litres(held_fill) == (20, 30)


def test_reversal_ends_the_hold(held_fill):
    reverse_redemption(held_fill["id"])

    assert get_payable_and_held_litres(held_fill) == (0, 0)


def test_a_hold_decision_ends_when_a_correction_ends_its_conflict(attendant, fuel_pass):
    Station.objects.update(weekly_allowance_litres=0)
    item = build_offline_item(fuel_pass, 20)
    post_redemption(attendant, issue_pass_code(fuel_pass), "10")
    sync_redemptions(attendant, item)
    redemption = decide_hold(load_redemption(item).id, HoldDecision.PAID)
    correct_redemption(redemption.id, Decimal(5))

    redemption = correct_redemption(redemption.id, Decimal(500))

    assert (redemption.payable_litres, redemption.held_litres) == (10, 490)


def test_recovery_frees_the_allowance(attendant):
    first_item, _ = exhaust_allowance(attendant)
    buy_pass(load_redemption(first_item).owner, 25)
    item = queue_unbacked_fill()

    sync_redemptions(attendant, item)

    assert get_payable_and_held_litres(item) == (25, 35)


def test_allowance_is_shared_by_a_stations_attendants(attendant, colleague):
    exhaust_allowance(attendant)
    item = queue_unbacked_fill()

    sync_redemptions(colleague, item)

    assert get_payable_and_held_litres(item) == (0, 60)


@transactional
def test_simultaneous_syncs_share_the_allowance(attendant, colleague):
    first_items, second_items = ([queue_unbacked_fill() for _ in range(2)] for _ in range(2))

    run_concurrently(
        lambda: sync_redemptions(attendant, *first_items),
        lambda: sync_redemptions(colleague, *second_items),
    )

    assert sum(get_payable_and_held_litres(item)[0] for item in first_items + second_items) == 120


def test_allowance_renews_each_week(attendant, clock):
    exhaust_allowance(attendant)
    clock.shift(timedelta(weeks=1))
    item = queue_unbacked_fill()

    sync_redemptions(attendant, item)

    assert get_payable_and_held_litres(item) == (60, 0)


def test_allowance_is_at_most_the_stations_offline_limit(attendant):
    attendant.station.max_unsynced_litres = 40
    attendant.station.save()
    item = queue_unbacked_fill()

    sync_redemptions(attendant, item)

    assert get_payable_and_held_litres(item) == (40, 20)


def test_station_is_told_what_is_held(held_fill, mailoutbox):
    deliver_due_messages("mail")

    assert any("paid for 20.0 L now, and for 30.0 L when" in mail.body for mail in mailoutbox)

import random
from datetime import date, timedelta
from decimal import Decimal

import pytest
from django.db.models import Sum

from tests.factories import create_attendant
from tests.helpers import (
    build_sync_item,
    issue_pass_code,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from tests.settlements.conftest import WEDNESDAY
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import IS_PAYABLE, Redemption, Resolution
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements import closing
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.models import StationStatement
from zadza.settlements.selectors import matches_ledger
from zadza.stations.models import Price

FIRST_WEEK = date(2027, 3, 1)


def list_weekly_litres():
    return list(StationStatement.objects.order_by("week_start").values_list("week_start", "litres"))


def test_a_statement_totals_litres_at_the_price_of_each_redemption(record_redemption, close_week):
    record_redemption("10")
    Price.objects.create(grade="unleaded", price_per_litre=Decimal("1.7050"))
    record_redemption("5")

    close_week()

    statement = StationStatement.objects.get()
    assert (statement.litres, statement.amount) == (15, Decimal("24.53"))


def test_each_station_gets_its_own_statement(record_redemption, close_week):
    first_redemption, second_redemption = (
        record_redemption("10"),
        record_redemption("5", by=create_attendant()),
    )

    close_week()

    assert dict(StationStatement.objects.values_list("station", "litres")) == {
        first_redemption.station_id: 10,
        second_redemption.station_id: 5,
    }


def test_the_current_week_stays_open(record_redemption):
    record_redemption("10")

    close_finished_weeks()

    assert list_weekly_litres() == []


def test_a_week_ends_at_midnight_in_harare(record_redemption, time_machine, close_week):
    time_machine.move_to(WEDNESDAY.replace(day=7, hour=23, minute=59).timestamp())
    record_redemption("10")
    time_machine.shift(timedelta(minutes=2))
    record_redemption("5")

    close_week()

    assert list_weekly_litres() == [(FIRST_WEEK, 10), (FIRST_WEEK + WEEK, 5)]


def test_one_run_catches_up_missed_weeks_and_skips_empty_ones(
    record_redemption, time_machine, close_week
):
    record_redemption("10")
    time_machine.shift(2 * WEEK)
    record_redemption("5")

    close_week()

    assert list_weekly_litres() == [(FIRST_WEEK, 10), (FIRST_WEEK + 2 * WEEK, 5)]


def test_a_second_run_changes_nothing(record_redemption, close_week):
    record_redemption("10")
    close_week()

    close_finished_weeks()

    assert list_weekly_litres() == [(FIRST_WEEK, 10)]


@transactional
def test_concurrent_runs_create_one_statement(record_redemption, time_machine):
    record_redemption("10")
    time_machine.shift(WEEK)

    run_concurrently(*[close_finished_weeks] * 4)

    assert list_weekly_litres() == [(FIRST_WEEK, 10)]


def test_a_late_sync_goes_into_the_next_statement(record_redemption, attendant, close_week):
    item = build_sync_item(issue_pass_code(record_redemption("10").fuel_pass), "5")
    close_week()

    sync_redemptions(attendant, item)
    close_week()

    assert list_weekly_litres() == [(FIRST_WEEK, 10), (FIRST_WEEK + WEEK, 5)]


def test_a_redemption_that_commits_after_its_week_closed_goes_into_the_next(
    record_redemption, close_week
):
    record_redemption("10")
    close_week()
    Redemption.objects.filter(id=record_redemption("5").id).update(changed_at=WEDNESDAY)

    close_week()

    assert list_weekly_litres() == [(FIRST_WEEK, 10), (FIRST_WEEK + WEEK, 5)]


def test_a_redemption_reversed_before_its_statement_has_no_line(record_redemption, close_week):
    reverse_redemption(record_redemption("10").id)

    close_week()

    assert list_weekly_litres() == []


def test_a_reversal_after_the_statement_is_one_negative_line_in_the_next(
    record_redemption, close_week
):
    redemption = record_redemption("10")
    close_week()

    reverse_redemption(redemption.id)
    close_week()
    close_week()

    lines = redemption.statement_lines.order_by("id").values_list("statement__week_start", "amount")
    assert list(lines) == [(FIRST_WEEK, 16), (FIRST_WEEK + WEEK, -16)]


@pytest.mark.parametrize(
    ("resolution", "expected"),
    [(Resolution.WRITTEN_OFF, [(FIRST_WEEK + WEEK, 5)]), (Resolution.DECLINED, [])],
)
def test_a_conflict_is_settled_only_once_it_is_payable(
    record_redemption, attendant, close_week, resolution, expected
):
    [result] = sync_redemptions(attendant, build_sync_item("unreadable", "5"))
    close_week()

    resolve_conflict(result["id"], resolution, grade="diesel")
    close_week()

    assert list_weekly_litres() == expected


def test_redemptions_are_written_in_batches(record_redemption, close_week, monkeypatch):
    monkeypatch.setattr(closing, "BATCH_SIZE", 2)
    for _ in range(5):
        record_redemption("1")

    close_week()

    statement = StationStatement.objects.get()
    assert (statement.lines.count(), statement.litres) == (5, 5)


def test_statements_match_the_payable_redemptions_and_the_ledger_after_random_events(
    record_redemption, time_machine, close_week
):
    generator = random.Random(8)
    redemptions = [record_redemption("1")]
    for _ in range(60):
        time_machine.shift(timedelta(hours=generator.randrange(48)))
        match generator.choice(["redeem", "redeem", "reverse", "close"]):
            case "redeem":
                redemptions.append(record_redemption(Decimal(generator.randrange(10, 200)) / 10))
            case "reverse":
                reverse_redemption(generator.choice(redemptions).id)
            case "close":
                close_finished_weeks()

    close_week()

    statements = StationStatement.objects.all()
    payable_litres = Redemption.objects.filter(IS_PAYABLE).aggregate(total=Sum("litres"))["total"]
    assert sum(statement.litres for statement in statements) == payable_litres
    assert all(matches_ledger(statement) for statement in statements)

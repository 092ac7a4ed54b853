"""Closes finished weeks into statements.

A redemption is due because it has no line yet, not because of when it changed. One that commits
after its week has closed is therefore still found, and goes into the next statement.
"""

from collections.abc import Generator
from contextlib import closing
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import islice
from typing import cast
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, F, Max, Min, OuterRef, QuerySet
from django.utils import timezone

from zadza.common.quantities import round_money
from zadza.redemptions.models import IS_PAYABLE, Redemption, RedemptionStatus
from zadza.settlements.models import IS_AWAITING_PAYMENT, StatementLine, StationStatement
from zadza.stations.models import Station

WEEK = timedelta(weeks=1)
BATCH_SIZE = 2000


def close_finished_weeks() -> None:
    current_week = get_week_start(timezone.now())
    for station_id in Station.objects.values_list("id", flat=True):
        _close_station_weeks(station_id, current_week)


def get_week_start(moment: datetime) -> date:
    day = timezone.localdate(moment)
    return day - timedelta(days=day.weekday())


@transaction.atomic
def _close_station_weeks(station_id: UUID, current_week: date) -> None:
    # The lock excludes another run of this job, and does not block the insert of a fill.
    station = Station.objects.select_for_update(no_key=True).get(id=station_id)
    last_closed_week = station.statements.aggregate(week=Max("week_start"))["week"]
    first_open_week = last_closed_week + WEEK if last_closed_week else date.min
    if first_open_week >= current_week:
        return
    start_time = _find_earliest_change(station)
    if start_time is None:
        return
    week_start = max(first_open_week, get_week_start(start_time))
    while week_start < current_week:
        end_time = timezone.make_aware(datetime.combine(week_start + WEEK, time.min))
        _close_week(station, week_start, start_time, end_time)
        week_start, start_time = week_start + WEEK, end_time


def _list_due_redemptions(station: Station, *, is_reversal: bool) -> QuerySet[Redemption]:
    lines = StatementLine.objects.filter(redemption=OuterRef("pk"))
    has_redemption_line = Exists(lines.filter(is_reversal=False))
    if is_reversal:
        has_reversal_line = Exists(lines.filter(is_reversal=True))
        return station.redemptions.filter(
            has_redemption_line, ~has_reversal_line, status=RedemptionStatus.REVERSED
        )
    return station.redemptions.filter(IS_PAYABLE, ~has_redemption_line)


def _find_earliest_change(station: Station) -> datetime | None:
    querysets = (_list_due_redemptions(station, is_reversal=value) for value in (False, True))
    times = (queryset.aggregate(time=Min("changed_at"))["time"] for queryset in querysets)
    return min(filter(None, times), default=None)


def _close_week(
    station: Station, week_start: date, start_time: datetime, end_time: datetime
) -> None:
    """Write the due redemptions that changed in the period. A week without any has no statement."""
    statement = StationStatement(station=station, week_start=week_start)
    line_count = 0
    for is_reversal in (False, True):
        redemptions = _list_due_redemptions(station, is_reversal=is_reversal).filter(
            changed_at__gte=start_time, changed_at__lt=end_time
        )
        line_count += _add_lines(statement, redemptions, is_reversal=is_reversal)
    # Foreign keys are checked at commit, so the statement can follow the rows that refer to it.
    if line_count:
        _bring_forward_negative_totals(statement)
        statement.save()


def _bring_forward_negative_totals(statement: StationStatement) -> None:
    """Deduct from `statement` what its station still owes on earlier ones."""
    negative_statements = statement.station.statements.filter(
        IS_AWAITING_PAYMENT, amount__lt=-F("brought_forward_amount")
    )
    # The lock excludes an operator who records the station's repayment of the same total.
    for earlier_statement in negative_statements.select_for_update(no_key=True):
        statement.brought_forward_amount += earlier_statement.amount_due
        earlier_statement.carried_to_id = statement.id
        earlier_statement.save(update_fields=["carried_to"])


def _add_lines(
    statement: StationStatement, redemptions: QuerySet[Redemption], *, is_reversal: bool
) -> int:
    """Insert a line for each redemption, add it to the statement's totals, and return the count."""
    values = redemptions.values_list("id", "litres", "price_per_litre")
    rows = cast(Generator, values.iterator(BATCH_SIZE))
    lines = (_build_line(statement, *row, is_reversal=is_reversal) for row in rows)
    line_count = 0
    # After an error, an open cursor that is garbage-collected during a query deadlocks psycopg.
    with closing(rows):
        while batch := list(islice(lines, BATCH_SIZE)):
            StatementLine.objects.bulk_create(batch)
            statement.litres += sum(line.litres for line in batch)
            statement.amount += sum(line.amount for line in batch)
            line_count += len(batch)
    return line_count


def _build_line(
    statement: StationStatement,
    redemption_id: UUID,
    litres: Decimal,
    price: Decimal,
    *,
    is_reversal: bool,
) -> StatementLine:
    signed_litres = -litres if is_reversal else litres
    return StatementLine(
        statement_id=statement.id,
        redemption_id=redemption_id,
        is_reversal=is_reversal,
        litres=signed_litres,
        amount=round_money(signed_litres * price),
    )

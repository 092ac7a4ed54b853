"""Closes finished weeks into statements.

A redemption is due because its lines do not add up to its payable litres, not because of when it
changed. One that commits after its week has closed is therefore still found, and goes into the
next statement.
"""

from collections.abc import Generator
from contextlib import closing
from datetime import date, datetime, timedelta
from itertools import islice
from typing import Any, cast
from uuid import UUID

from django.db import transaction
from django.db.models import F, Max, Min, QuerySet
from django.utils import timezone

from zadza.common.quantities import round_money
from zadza.common.times import get_day_start, get_week_start
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.settlements.models import (
    AMOUNT_DUE,
    IS_AWAITING_PAYMENT,
    LineKind,
    StatementLine,
    StationStatement,
)
from zadza.settlements.selectors import COMMISSION_RATE, LISTED_COMMISSION_RATE, sum_fill_lines
from zadza.stations.models import Station

WEEK = timedelta(weeks=1)
BATCH_SIZE = 2000


def close_finished_weeks() -> None:
    current_week = get_week_start(timezone.now())
    for station_id in Station.objects.values_list("id", flat=True):
        _close_station_weeks(station_id, current_week)


@transaction.atomic
def _close_station_weeks(station_id: UUID, current_week: date) -> None:
    # The lock excludes another run of this job, and does not block the insert of a fill.
    station = Station.objects.select_for_update(no_key=True).get(id=station_id)
    last_closed_week = station.statements.aggregate(week=Max("week_start"))["week"]
    first_open_week = last_closed_week + WEEK if last_closed_week else date.min
    if first_open_week >= current_week:
        return
    start_time = _list_due_redemptions(station).aggregate(time=Min("changed_at"))["time"]
    if start_time is None:
        return
    week_start = max(first_open_week, get_week_start(start_time))
    while week_start < current_week:
        end_time = get_day_start(week_start + WEEK)
        _close_week(station, week_start, start_time, end_time)
        week_start, start_time = week_start + WEEK, end_time


def _list_due_redemptions(station: Station) -> QuerySet[Redemption]:
    redemptions = station.redemptions.annotate(listed_litres=sum_fill_lines("litres"))
    return redemptions.exclude(payable_litres=F("listed_litres"))


def _close_week(
    station: Station, week_start: date, start_time: datetime, end_time: datetime
) -> None:
    """Write the due redemptions that changed in the period. A week without any has no statement."""
    statement = StationStatement(station=station, week_start=week_start)
    statement.due_on = statement.last_day + timedelta(days=station.payment_days)
    redemptions = _list_due_redemptions(station).filter(
        changed_at__gte=start_time, changed_at__lt=end_time
    )
    line_count = _add_lines(statement, redemptions)
    # Foreign keys are checked at commit, so the statement can follow the rows that refer to it.
    if line_count:
        _bring_forward_negative_totals(statement)
        statement.save()


def _bring_forward_negative_totals(statement: StationStatement) -> None:
    """Deduct from `statement` what its station still owes on earlier ones."""
    negative_statements = statement.station.statements.alias(balance=AMOUNT_DUE).filter(
        IS_AWAITING_PAYMENT, balance__lt=0
    )
    # The lock excludes an operator who records the station's repayment of the same total.
    for earlier_statement in negative_statements.select_for_update(no_key=True):
        statement.brought_forward_amount += earlier_statement.amount_due
        earlier_statement.carried_to_id = statement.id
        earlier_statement.save(update_fields=["carried_to"])


def _add_lines(statement: StationStatement, redemptions: QuerySet[Redemption]) -> int:
    """Insert a line for each redemption, add it to the statement's totals, and return the count."""
    redemptions = redemptions.only(
        "station", "status", "payable_litres", "price_per_litre", "redeemed_at"
    ).annotate(
        listed_amount=sum_fill_lines("amount"),
        listed_commission=sum_fill_lines("commission"),
        listed_commission_rate=LISTED_COMMISSION_RATE,
        commission_rate=COMMISSION_RATE,
    )
    rows = cast(Generator, redemptions.iterator(BATCH_SIZE))
    lines = (_build_line(statement, redemption) for redemption in rows)
    line_count = 0
    # After an error, an open cursor that is garbage-collected during a query deadlocks psycopg.
    with closing(rows):
        while batch := list(islice(lines, BATCH_SIZE)):
            StatementLine.objects.bulk_create(batch)
            statement.litres += sum(line.litres for line in batch)
            statement.amount += sum(line.amount for line in batch)
            statement.commission += sum(line.commission for line in batch)
            line_count += len(batch)
    return line_count


def _build_line(statement: StationStatement, redemption: Any) -> StatementLine:
    """Subtract the earlier lines from the rounded totals, so that a fill's lines add up exactly."""
    if redemption.listed_commission_rate is None:
        kind = LineKind.FILL
    elif redemption.status == RedemptionStatus.REVERSED:
        kind = LineKind.REVERSAL
    else:
        kind = LineKind.ADJUSTMENT
    litres, rate = redemption.payable_litres, redemption.commission_rate
    return StatementLine(
        statement_id=statement.id,
        redemption_id=redemption.id,
        redeemed_at=redemption.redeemed_at,
        kind=kind,
        litres=litres - redemption.listed_litres,
        amount=round_money(litres * redemption.price_per_litre) - redemption.listed_amount,
        commission_per_litre=rate,
        commission=round_money(litres * rate) - redemption.listed_commission,
    )

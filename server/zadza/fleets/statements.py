"""The CSV file of one month's fills by an owner's drivers."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from zadza.accounts.models import User
from zadza.activity.months import add_months, get_month_start
from zadza.activity.statement_footer import build_footer
from zadza.common.spreadsheets import build_csv
from zadza.fleets.consumption import Consumption
from zadza.fleets.drivers import list_fills, load_consumption

PRICE_STEP = Decimal("0.0001")
COLUMNS = [
    "Time (Harare)",
    "Driver",
    "Plate",
    "Station",
    "Grade",
    "Litres",
    "Litres left on pass",
    "Price per litre (USD)",
    "Cost paid (USD)",
    "Odometer (km)",
    "Litres per 100 km",
    "Unusual",
]


def build_statement(owner: User, month: date) -> bytes:
    """List each fill, then a total for each driver and grade, then one for each grade."""
    fills = list(
        list_fills(owner.id)
        .filter(
            redemption__redeemed_at__gte=get_month_start(month),
            redemption__redeemed_at__lt=get_month_start(add_months(month, 1)),
        )
        .order_by("redemption__redeemed_at")
    )
    consumption: dict[UUID, Consumption] = {}
    for driver_id in {fill.recipient_id for fill in fills if fill.odometer_km is not None}:
        consumption |= load_consumption(driver_id)
    rows = [_build_fill_row(fill, consumption.get(fill.pk, Consumption())) for fill in fills]
    rows += _build_total_rows(fills)
    table = [[row.get(column) for column in COLUMNS] for row in rows]
    return build_csv(COLUMNS, [*table, *build_footer(owner, month, series="D")])


def _build_fill_row(fill: Any, consumption: Consumption) -> dict[str, object]:
    redemption = fill.redemption
    return {
        "Time (Harare)": redemption.redeemed_at,
        "Driver": fill.driver_name,
        "Plate": fill.plate,
        "Station": fill.station_name,
        "Grade": redemption.grade,
        "Litres": redemption.litres,
        "Litres left on pass": redemption.remaining_litres,
        "Price per litre (USD)": (fill.cost / redemption.litres).quantize(PRICE_STEP),
        "Cost paid (USD)": fill.cost,
        "Odometer (km)": fill.odometer_km,
        "Litres per 100 km": consumption.litres_per_100_km,
        "Unusual": consumption.anomaly and consumption.anomaly.label,
    }


def _build_total_rows(fills: Sequence[Any]) -> Iterator[dict[str, object]]:
    fills_by_driver, fills_by_grade = defaultdict(list), defaultdict(list)
    for fill in fills:
        fills_by_driver[fill.recipient_id, fill.redemption.grade].append(fill)
        fills_by_grade[fill.redemption.grade].append(fill)
    for group in sorted(fills_by_driver.values(), key=lambda group: group[-1].driver_name):
        yield _build_total_row("Driver total", group) | {"Driver": group[-1].driver_name}
    for group in fills_by_grade.values():
        yield _build_total_row("Grade total", group)


def _build_total_row(label: str, fills: Sequence[Any]) -> dict[str, object]:
    return {
        "Time (Harare)": label,
        "Grade": fills[0].redemption.grade,
        "Litres": sum(fill.redemption.litres for fill in fills),
        "Cost paid (USD)": sum(fill.cost for fill in fills),
    }

"""A station's sales: the fills that left its pumps, at the pump price, unless reversed."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any

from django.db.models import Count, F, QuerySet, Sum
from django.db.models.functions import Round

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.common.times import get_day_start
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.shifts.models import MAX_SHIFT_DURATION, Shift
from zadza.stations.models import Station


@dataclass(frozen=True)
class SalesTotal:
    fill_count: int
    total_litres: Decimal
    amount: Decimal


@dataclass(frozen=True)
class GradeSales:
    grade: str
    total: SalesTotal


@dataclass(frozen=True)
class AttendantSales:
    attendant: User
    total: SalesTotal


@dataclass(frozen=True)
class ShiftSales:
    shift: Shift
    total: SalesTotal


@dataclass(frozen=True)
class DaySales:
    day: date
    total: SalesTotal
    grades: list[GradeSales]
    attendants: list[AttendantSales]
    shifts: list[ShiftSales]


def calculate_day_sales(station: Station, day: date) -> DaySales:
    """Return the sales of a Harare day. A shift that crosses midnight is totalled whole."""
    start = get_day_start(day)
    end = start + timedelta(days=1)
    redemptions = _list_sales(station, start, end)
    grade_totals = _sum_sales_by(redemptions, "grade")
    attendant_totals = _sum_sales_by(redemptions, "attendant_id")
    attendants = User.objects.filter(id__in=attendant_totals).order_by("display_name", "id")
    return DaySales(
        day=day,
        total=_sum_sales(redemptions),
        grades=[GradeSales(grade, grade_totals[grade]) for grade in Grade if grade in grade_totals],
        attendants=[AttendantSales(user, attendant_totals[user.id]) for user in attendants],
        shifts=[_sum_shift(station, shift) for shift in _list_shifts(station, start, end)],
    )


def _list_sales(station: Station, start: datetime, end: datetime) -> QuerySet[Redemption]:
    redemptions = station.redemptions.filter(redeemed_at__gte=start, redeemed_at__lt=end)
    return redemptions.exclude(status=RedemptionStatus.REVERSED)


def _list_shifts(station: Station, start: datetime, end: datetime) -> list[Shift]:
    shifts = station.shifts.filter(opened_at__gt=start - MAX_SHIFT_DURATION, opened_at__lt=end)
    newest_first = shifts.select_related("attendant").order_by("-opened_at")
    return [shift for shift in newest_first if shift.ends_at > start]


def _sum_shift(station: Station, shift: Shift) -> ShiftSales:
    redemptions = _list_sales(station, shift.opened_at, shift.ends_at)
    return ShiftSales(shift, _sum_sales(redemptions.filter(attendant_id=shift.attendant_id)))


def _build_aggregates() -> dict[str, Any]:
    return {
        "fill_count": Count("id"),
        "total_litres": Sum("litres", default=ZERO),
        # Each fill is rounded, as on its statement line.
        "amount": Sum(Round(F("litres") * F("price_per_litre"), 2), default=ZERO),
    }


def _sum_sales(redemptions: QuerySet[Redemption]) -> SalesTotal:
    return SalesTotal(**redemptions.aggregate(**_build_aggregates()))


def _sum_sales_by(redemptions: QuerySet[Redemption], field_name: str) -> dict[Any, SalesTotal]:
    rows = redemptions.values_list(field_name).annotate(**_build_aggregates())
    return {key: SalesTotal(*totals) for key, *totals in rows}

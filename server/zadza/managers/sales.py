"""A station's sales: the fills that left its pumps, at the pump price, unless reversed."""

from collections import defaultdict
from dataclasses import astuple, dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from operator import add, attrgetter
from typing import Any
from uuid import UUID

from django.db.models import Count, F, FilteredRelation, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce, Round
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.common.times import get_day_start
from zadza.redemptions.models import RedemptionStatus
from zadza.shifts.models import MAX_SHIFT_DURATION, Shift
from zadza.stations.models import Station


@dataclass(frozen=True)
class SalesTotal:
    fill_count: int = 0
    # Fills with an unreadable code have no grade or price, so `amount` leaves them out.
    unpriced_fill_count: int = 0
    total_litres: Decimal = ZERO
    amount: Decimal = ZERO

    def __add__(self, other: "SalesTotal") -> "SalesTotal":
        return SalesTotal(*map(add, astuple(self), astuple(other)))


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
    ends_at: datetime
    total: SalesTotal

    @property
    def is_open(self) -> bool:
        return self.shift.closed_at is None and timezone.now() < self.ends_at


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
    total = SalesTotal()
    grade_totals: dict[str, SalesTotal] = defaultdict(SalesTotal)
    attendant_totals: dict[UUID, SalesTotal] = defaultdict(SalesTotal)
    for grade, attendant_id, *values in _sum_by_grade_and_attendant(station, start, end):
        subtotal = SalesTotal(*values)
        total += subtotal
        grade_totals[grade] += subtotal
        attendant_totals[attendant_id] += subtotal
    attendants = User.objects.filter(id__in=attendant_totals).order_by("display_name", "id")
    return DaySales(
        day=day,
        total=total,
        grades=[GradeSales(grade, grade_totals[grade]) for grade in Grade if grade in grade_totals],
        attendants=[AttendantSales(user, attendant_totals[user.id]) for user in attendants],
        shifts=_sum_shifts(station, start, end),
    )


def _sum_by_grade_and_attendant(station: Station, start: datetime, end: datetime) -> QuerySet[Any]:
    redemptions = station.redemptions.filter(redeemed_at__gte=start, redeemed_at__lt=end)
    sales = redemptions.exclude(status=RedemptionStatus.REVERSED)
    return sales.values_list("grade", "attendant_id").annotate(**_build_aggregates())


def _sum_shifts(station: Station, start: datetime, end: datetime) -> list[ShiftSales]:
    """Return the shifts that overlap the period, newest first."""
    earliest_opening = start - MAX_SHIFT_DURATION
    end_time = Coalesce("closed_at", F("opened_at") + MAX_SHIFT_DURATION)
    is_shift_sale = Q(
        # The constant range gives PostgreSQL a row estimate, which the shift's times do not.
        station__redemptions__redeemed_at__range=(earliest_opening, end + MAX_SHIFT_DURATION),
        station__redemptions__attendant=F("attendant"),
        station__redemptions__redeemed_at__gte=F("opened_at"),
        station__redemptions__redeemed_at__lt=end_time,
    ) & ~Q(station__redemptions__status=RedemptionStatus.REVERSED)
    aggregates = _build_aggregates(prefix="sale__")
    assignments = station.assignments.filter(
        user=OuterRef("attendant"), created_at__lt=OuterRef("end_time")
    ).order_by("-created_at")
    shifts = (
        station.shifts.filter(opened_at__gt=earliest_opening, opened_at__lt=end)
        .annotate(sale=FilteredRelation("station__redemptions", condition=is_shift_sale))
        .annotate(**aggregates)
        .alias(end_time=end_time)
        .annotate(removed_at=Subquery(assignments.values("ended_at")[:1]))
        .select_related("attendant")
        .order_by("-opened_at")
    )
    get_values = attrgetter(*aggregates)
    rows = (
        ShiftSales(shift, _get_end_time(shift, shift.removed_at), SalesTotal(*get_values(shift)))
        for shift in shifts
    )
    return [row for row in rows if row.ends_at > start]


def _get_end_time(shift: Shift, removed_at: datetime | None) -> datetime:
    """A removed attendant cannot close their shift, so it ends at `removed_at`."""
    if removed_at is None:
        return shift.ends_at
    return min(shift.ends_at, max(removed_at, shift.opened_at))


def _build_aggregates(prefix: str = "") -> dict[str, Any]:
    """Return the fields of `SalesTotal`, in order, over the redemptions at the path `prefix`."""
    fills, litres, price = (F(prefix + name) for name in ("id", "litres", "price_per_litre"))
    return {
        "fill_count": Count(fills),
        "unpriced_fill_count": Count(fills) - Count(price),
        "total_litres": Sum(litres, default=ZERO),
        # Each fill is rounded, as on its statement line.
        "amount": Sum(Round(litres * price, 2), default=ZERO),
    }

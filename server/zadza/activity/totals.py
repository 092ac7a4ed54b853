"""Month totals and savings. Each entry counts in its own month, and a reversed one in none."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Aggregate, Count, DateField, DecimalField, Q, Sum
from django.db.models.fields.json import KT
from django.db.models.functions import Cast, TruncMonth

from zadza.activity.models import ActivityType, RefundReason
from zadza.activity.months import add_months, get_month_start
from zadza.activity.selectors import REDEMPTION_TYPES, list_entries
from zadza.common.quantities import ZERO

MONTH_COUNT = 6

_IS_STANDING_PURCHASE = Q(type=ActivityType.PURCHASE, is_reversed=False)
# A late payment bought no fuel, so it is neither spending nor a refund.
_IS_REFUND = Q(type=ActivityType.REFUND) & ~Q(details__reason=RefundReason.LATE_PAYMENT)
_IS_STANDING_REDEMPTION = Q(type__in=REDEMPTION_TYPES, is_reversed=False)
_HAS_KNOWN_COST = Q(type=ActivityType.REDEEM, is_reversed=False, details__has_key="cost")


@dataclass(frozen=True, kw_only=True)
class Savings:
    """The fills whose receipt states a cost: their number, pump value and cost."""

    fill_count: int = 0
    pump_value: Decimal = ZERO
    cost: Decimal = ZERO

    @property
    def saved(self) -> Decimal:
        """Negative when prices fell after the purchases."""
        return self.pump_value - self.cost


@dataclass(frozen=True, kw_only=True)
class MonthTotals(Savings):
    month: date
    spent: Decimal = ZERO
    refunded: Decimal = ZERO
    litres_bought: Decimal = ZERO
    litres_used: Decimal = ZERO


def calculate_savings(user_id: UUID) -> Savings:
    entries = list_entries(user_id, types=[ActivityType.REDEEM])
    return Savings(**entries.aggregate(**_build_savings_aggregates()))


def calculate_totals(user_id: UUID, *, last_month: date, grade: str = "") -> list[MonthTotals]:
    """Return the `MONTH_COUNT` months that end with `last_month`, oldest first."""
    months = [add_months(last_month, offset) for offset in range(1 - MONTH_COUNT, 1)]
    end = get_month_start(add_months(last_month, 1))
    rows = (
        list_entries(user_id, grade=grade)
        .filter(at__gte=get_month_start(months[0]), at__lt=end)
        .values(month=TruncMonth("at", output_field=DateField()))
        .annotate(
            spent=Sum("amount", filter=_IS_STANDING_PURCHASE, default=ZERO),
            refunded=Sum("amount", filter=_IS_REFUND, default=ZERO)
            - _sum_detail("chargedBackAmount", _IS_REFUND),
            litres_bought=Sum("litres", filter=_IS_STANDING_PURCHASE, default=ZERO),
            litres_used=Sum("litres", filter=_IS_STANDING_REDEMPTION, default=ZERO),
            **_build_savings_aggregates(),
        )
    )
    totals_by_month = {row["month"]: MonthTotals(**row) for row in rows}
    return [totals_by_month.get(month, MonthTotals(month=month)) for month in months]


def _build_savings_aggregates() -> dict[str, Aggregate]:
    return {
        "fill_count": Count("id", filter=_HAS_KNOWN_COST),
        "pump_value": _sum_detail("pumpValue", _HAS_KNOWN_COST),
        "cost": _sum_detail("cost", _HAS_KNOWN_COST),
    }


def _sum_detail(key: str, condition: Q) -> Sum:
    amount = Cast(KT(f"details__{key}"), DecimalField(max_digits=12, decimal_places=2))
    return Sum(amount, filter=condition, default=ZERO)

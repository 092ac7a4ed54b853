"""Month totals, net of reversals and refunds."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import Case, DateField, F, OuterRef, Q, Subquery, Sum, TextField, When
from django.db.models.fields.json import KT
from django.db.models.functions import Cast, Coalesce, TruncMonth

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.activity.months import add_months, get_month_start
from zadza.activity.selectors import REDEMPTION_TYPES, list_entries
from zadza.common.quantities import ZERO

MONTH_COUNT = 6
# Covers the period in which a buyer can refund, and bounds the search for the refund's purchase.
REFUND_LOOKBACK = timedelta(days=2)

_IS_PURCHASE = Q(type=ActivityType.PURCHASE)
# A late payment never counted as spending, so crediting it must not reduce the total.
_IS_REFUND = Q(type=ActivityType.REFUND) & ~Q(details__reason=RefundReason.LATE_PAYMENT)
_IS_STANDING_REDEMPTION = Q(type__in=REDEMPTION_TYPES, is_reversed=False)


@dataclass(frozen=True)
class MonthTotals:
    month: date
    spent: Decimal
    litres_bought: Decimal
    litres_used: Decimal


def calculate_totals(user_id: UUID, *, last_month: date, grade: str = "") -> list[MonthTotals]:
    """Return the `MONTH_COUNT` months that end with `last_month`, oldest first."""
    months = [add_months(last_month, offset) for offset in range(1 - MONTH_COUNT, 1)]
    end = get_month_start(add_months(last_month, 1))
    rows = (
        list_entries(user_id, grade=grade)
        .filter(at__gte=get_month_start(months[0]), at__lt=end + REFUND_LOOKBACK)
        .annotate(month=TruncMonth(_build_accounting_time(user_id), output_field=DateField()))
        .values_list("month")
        .annotate(
            spent=_sum_where("amount", _IS_PURCHASE) - _sum_where("amount", _IS_REFUND),
            bought=_sum_where("litres", _IS_PURCHASE) - _sum_where("litres", _IS_REFUND),
            used=_sum_where("litres", _IS_STANDING_REDEMPTION),
        )
    )
    # A refund of fuel that was received, or bought long before, can exceed a month's purchases.
    totals = {month: [max(value, ZERO) for value in values] for month, *values in rows}
    return [MonthTotals(month, *totals.get(month, [ZERO, ZERO, ZERO])) for month in months]


def _sum_where(field_name: str, condition: Q) -> Sum:
    return Sum(field_name, filter=condition, default=ZERO)


def _build_accounting_time(user_id: UUID) -> Case:
    """A refund soon after its purchase counts with that purchase, even across a month's end."""
    purchases = ActivityEntry.objects.annotate(pass_id=KT("details__passId")).filter(
        _IS_PURCHASE,
        user_id=user_id,
        at__range=(OuterRef("at") - REFUND_LOOKBACK, OuterRef("at")),
        pass_id=Cast(OuterRef("ref_id"), TextField()),
    )
    purchase_time = Coalesce(Subquery(purchases.values("at")[:1]), F("at"))
    return Case(When(type=ActivityType.REFUND, then=purchase_time), default=F("at"))

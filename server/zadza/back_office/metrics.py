"""The dashboard's figures. Each is one aggregate query."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal

from django.db.models import F, Q, Sum
from django.db.models.functions import TruncDate
from django.utils import timezone

from zadza.common.choices import Grade
from zadza.common.quantities import ZERO, round_money
from zadza.common.times import get_day_start
from zadza.passes.models import OPEN_STATUSES, Debt, FuelPass
from zadza.purchases.models import PAYMENT_WINDOW, Purchase, PurchaseStatus
from zadza.settlements.models import IS_AWAITING_PAYMENT
from zadza.stations.prices import list_current_prices
from zadza.support.models import OPEN_PAYOUT_STATUSES

SALES_DAY_COUNT = 30
# A statement whose deductions equal its fills needs no payment.
IS_UNPAID = IS_AWAITING_PAYMENT & ~Q(amount=F("commission") - F("brought_forward_amount"))

DailySales = dict[date, dict[str, Decimal]]


@dataclass(frozen=True)
class Liability:
    """The litres of one grade that customers hold. `value` is None while it has no price."""

    grade: Grade
    litres: Decimal
    cost: Decimal
    value: Decimal | None


def get_period_start() -> datetime:
    """Return the midnight at which the last `SALES_DAY_COUNT` days began."""
    first_day = timezone.localdate() - timedelta(days=SALES_DAY_COUNT - 1)
    return get_day_start(first_day)


def sum_daily_sales() -> DailySales:
    """Return the amount sold of each grade on each of the last `SALES_DAY_COUNT` days."""
    start_time = get_period_start()
    days = [start_time.date() + timedelta(days=index) for index in range(SALES_DAY_COUNT)]
    rows = (
        Purchase.objects.filter(status=PurchaseStatus.PAID, paid_at__gte=start_time)
        .values_list(TruncDate("paid_at"), "grade")
        .annotate(total=Sum("amount"))
    )
    totals = {(day, grade): total for day, grade, total in rows}
    return {day: {grade: totals.get((day, grade), ZERO) for grade in Grade} for day in days}


def list_liabilities() -> list[Liability]:
    prices = {price.grade: price.price_per_litre for price in list_current_prices()}
    rows = (
        FuelPass.objects.filter(status__in=OPEN_STATUSES)
        .values_list("grade")
        .annotate(litres=Sum("remaining_litres"), cost=Sum("remaining_cost"))
    )
    totals = {grade: (litres, cost) for grade, litres, cost in rows}
    liabilities = []
    for grade in Grade:
        litres, cost = totals.get(grade, (ZERO, ZERO))
        value = round_money(litres * prices[grade]) if grade in prices else None
        liabilities.append(Liability(grade, litres, cost, value))
    return liabilities


def build_stuck_purchase_filter() -> Q:
    """Match a purchase that needs an operator, or that the expiry job should have closed."""
    is_overdue = Q(status=PurchaseStatus.PENDING, created_at__lt=timezone.now() - PAYMENT_WINDOW)
    return is_overdue | Q(needs_review=True)


def build_unrecovered_fill_filter() -> Q:
    """Match a fill whose debt is outstanding."""
    return Q(id__in=Debt.objects.filter(outstanding_litres__gt=0).values("reference_id"))


def build_due_payout_filter() -> Q:
    """Match a payout that waits for Finance to approve or send it."""
    return Q(status__in=OPEN_PAYOUT_STATUSES, payable_from__lte=timezone.now())

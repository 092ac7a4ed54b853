"""How much one customer can buy. The limits bound what a price rise can cost the network."""

from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from zadza.common.errors import ConflictError
from zadza.common.quantities import ZERO
from zadza.common.rate_limits import require_window_capacity
from zadza.common.times import get_day_start
from zadza.passes.debts import list_outstanding_debts
from zadza.passes.models import FuelPass, PassStatus
from zadza.purchases.models import Purchase, PurchaseLimit, PurchaseStatus
from zadza.stations.prices import find_next_rise

MIN_ORDER_LITRES = 5
PRE_RISE_PERIOD = timedelta(hours=48)
# A payment can put a prompt or an SMS on any phone that the buyer names.
MAX_PAYMENT_COUNT = 30
PAYMENT_COUNT_WINDOW = timedelta(hours=1)
LIMIT_FIELDS = ["max_held_litres", "max_daily_litres", "max_pre_rise_litres"]


def get_default_limit() -> PurchaseLimit:
    return PurchaseLimit.objects.filter(user=None).first() or PurchaseLimit()


def get_effective_limit(user_id: UUID) -> PurchaseLimit:
    """Return an unsaved row with the higher of each default and the user's own value."""
    rows = [get_default_limit(), *PurchaseLimit.objects.filter(user_id=user_id)]
    return PurchaseLimit(**{name: max(getattr(row, name) for row in rows) for name in LIMIT_FIELDS})


def calculate_available_litres(user_id: UUID, grade: str) -> int:
    """Return the whole litres of `grade` that the user can order now."""
    limit = get_effective_limit(user_id)
    now = timezone.localtime()
    orders = Purchase.objects.filter(
        user_id=user_id, status__in=[PurchaseStatus.PENDING, PurchaseStatus.PAID]
    )
    grade_orders = orders.filter(grade=grade)
    pending_litres = _sum_litres(grade_orders.filter(status=PurchaseStatus.PENDING))
    midnight = get_day_start(now.date())
    remainders = [
        limit.max_held_litres - _sum_held_litres(user_id, grade, now) - pending_litres,
        limit.max_daily_litres - _sum_litres(orders.filter(created_at__gte=midnight)),
    ]
    if rise_at := find_next_rise(grade, before=now + PRE_RISE_PERIOD):
        pre_rise_orders = grade_orders.filter(created_at__gte=rise_at - PRE_RISE_PERIOD)
        remainders.append(limit.max_pre_rise_litres - _sum_litres(pre_rise_orders))
    # A debt can always be paid, by one order at a time.
    debt_order_litres = 0 if pending_litres else _calculate_debt_order_litres(user_id, grade)
    available_litres = max(min(remainders), debt_order_litres)
    return available_litres if available_litres >= MIN_ORDER_LITRES else 0


def require_within_limits(user_id: UUID, *, grade: str, litres: int) -> None:
    """The caller holds the user's lock. The refusal names no limit: one would reveal a rise."""
    available_litres = calculate_available_litres(user_id, grade)
    if litres > available_litres:
        raise ConflictError(
            "purchase_limit",
            f"You can buy up to {available_litres} L more for now. Contact us if you need more.",
            details={"availableLitres": available_litres},
        )


def require_payment_capacity(user_id: UUID) -> None:
    """Refuse another request to a provider after MAX_PAYMENT_COUNT. The caller holds the lock."""
    payments = Purchase.objects.filter(
        user_id=user_id, created_at__gt=timezone.now() - PAYMENT_COUNT_WINDOW
    ).exclude(method="")
    require_window_capacity(
        payments.values_list("created_at", flat=True),
        max_count=MAX_PAYMENT_COUNT,
        window=PAYMENT_COUNT_WINDOW,
        code="payment_limit",
        message="You’ve started many payments in the last hour. Try again later.",
    )


def _sum_litres(purchases: QuerySet[Purchase]) -> int:
    return purchases.aggregate(total=Sum("litres", default=0))["total"]


def _sum_held_litres(user_id: UUID, grade: str, now: datetime) -> int:
    passes = FuelPass.objects.filter(
        Q(status=PassStatus.ACTIVE, expires_at__gt=now) | Q(status=PassStatus.PENDING_TRANSFER),
        owner_id=user_id,
        grade=grade,
    )
    return ceil(passes.aggregate(total=Sum("remaining_litres", default=ZERO))["total"])


def _calculate_debt_order_litres(user_id: UUID, grade: str) -> int:
    debts = list_outstanding_debts(user_id).filter(grade=grade)
    owed_litres = debts.aggregate(total=Sum("outstanding_litres"))["total"]
    return max(ceil(owed_litres), MIN_ORDER_LITRES) if owed_litres else 0

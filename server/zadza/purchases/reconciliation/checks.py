"""Starts each payment and queries it until it is settled.

`Purchase.next_check_at` is the only schedule. A check first moves it forward with a conditional
update, so however many tasks, callbacks and requests ask, the provider gets one request.
"""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from zadza.common.errors import RateLimitError
from zadza.common.rate_limits import RateLimit
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import PaymentProvider, PaymentResult
from zadza.purchases.providers.registry import get_provider, list_configured_methods
from zadza.purchases.reconciliation.closing import expire_if_overdue
from zadza.purchases.reconciliation.provider_calls import (
    NOT_SENT_RESULT,
    UNKNOWN_RESULT,
    call_provider,
)
from zadza.purchases.reconciliation.results import apply_result

LATE_PAYMENT_PERIOD = timedelta(hours=48)
# The delay between checks is this share of the purchase's age, within the bounds below.
BACKOFF_RATIO = 0.1
MAX_PENDING_DELAY = timedelta(seconds=30)
MIN_CLOSED_DELAY = timedelta(seconds=30)
MAX_CLOSED_DELAY = timedelta(hours=1)
# A check this late has lost its task.
LOST_TASK_DELAY = timedelta(seconds=5)
MAX_CHECKS_PER_RUN = 1000


def run_due_check(purchase: Purchase) -> Purchase | None:
    """Start or query the payment. Return None if no check is due or another process has it."""
    purchase = expire_if_overdue(purchase)
    if purchase.method not in list_configured_methods():
        return None
    provider = get_provider(purchase.method)
    is_start = _needs_start(purchase, provider)
    if not _claim_check(purchase, provider, is_start=is_start):
        return None
    if is_start:
        result = call_provider(purchase, provider.start_payment, if_unreachable=NOT_SENT_RESULT)
    else:
        result = _query_within_limit(purchase, provider)
    return apply_result(purchase, result)


def advance_next_check(purchase: Purchase) -> datetime | None:
    """Move the next query to the earliest time that the provider allows, and return it."""
    if purchase.method not in list_configured_methods():
        return None
    check_at = timezone.now()
    if purchase.queried_at:
        interval = timedelta(seconds=get_provider(purchase.method).query_interval_seconds)
        check_at = max(check_at, purchase.queried_at + interval)
    row_count = Purchase.objects.filter(
        id=purchase.id,
        queried_at=purchase.queried_at,
        started_at__isnull=False,
        received_amount=None,
    ).update(next_check_at=check_at)
    return check_at if row_count else None


def query_payment_status(purchase: Purchase) -> Purchase:
    """Return the purchase after a query, unless the last one is too recent for another."""
    if advance_next_check(purchase):
        run_due_check(Purchase.objects.get(id=purchase.id))
    return expire_if_overdue(Purchase.objects.get(id=purchase.id))


def run_overdue_check(purchase: Purchase) -> Purchase:
    """Do the expiry or check that the jobs are late with, so buying works without the broker."""
    purchase = expire_if_overdue(purchase)
    lost_before = timezone.now() - LOST_TASK_DELAY
    if purchase.is_pending and purchase.next_check_at and purchase.next_check_at < lost_before:
        return run_due_check(purchase) or purchase
    return purchase


def list_due_purchase_ids() -> list[UUID]:
    """Return the purchases to check, newest first: their buyers are waiting."""
    due_purchases = Purchase.objects.filter(
        next_check_at__lte=timezone.now(), method__in=list_configured_methods()
    )
    ids = due_purchases.order_by("-created_at").values_list("id", flat=True)
    return list(ids[:MAX_CHECKS_PER_RUN])


def _needs_start(purchase: Purchase, provider: PaymentProvider) -> bool:
    can_repeat = provider.is_start_repeatable and not purchase.provider_session
    return purchase.is_pending and (purchase.started_at is None or can_repeat)


def _claim_check(purchase: Purchase, provider: PaymentProvider, *, is_start: bool) -> bool:
    now = timezone.now()
    row_count = Purchase.objects.filter(
        id=purchase.id,
        status=purchase.status,
        started_at=purchase.started_at,
        next_check_at__lte=now,
    ).update(
        next_check_at=_calculate_next_check(purchase, provider, now),
        **{"started_at" if is_start else "queried_at": now},
    )
    return row_count == 1


def _calculate_next_check(
    purchase: Purchase, provider: PaymentProvider, now: datetime
) -> datetime | None:
    if now >= purchase.expires_at + LATE_PAYMENT_PERIOD:
        return None
    backoff = (now - purchase.created_at) * BACKOFF_RATIO
    if purchase.is_pending:
        delay = min(backoff, MAX_PENDING_DELAY)
    else:
        delay = min(max(backoff, MIN_CLOSED_DELAY), MAX_CLOSED_DELAY)
    return now + max(delay, timedelta(seconds=provider.query_interval_seconds))


def _query_within_limit(purchase: Purchase, provider: PaymentProvider) -> PaymentResult:
    limit = RateLimit("provider_queries", provider.max_queries_per_minute, window_seconds=60)
    try:
        limit.consume(purchase.method)
    except RateLimitError:
        return UNKNOWN_RESULT
    return call_provider(purchase, provider.query_payment)

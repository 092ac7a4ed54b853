"""Shares each provider's queries per minute among its purchases, the most urgent first."""

from datetime import timedelta
from enum import IntEnum

from django.db.models import Case, QuerySet, When
from django.utils import timezone

from zadza.purchases.models import PAYMENT_WINDOW, Purchase, PurchaseStatus
from zadza.purchases.providers.registry import get_provider
from zadza.purchases.reconciliation.circuit_breaker import PROBE_INTERVAL, lock_provider_status

BUDGET_WINDOW = timedelta(minutes=1)
# Polling leaves the rest of the budget for the urgent queries that arrive later in the window.
POLLING_SHARE = 0.75


class Priority(IntEnum):
    """A lower value goes first."""

    START = 0
    REQUESTED = 1
    DEADLINE = 2
    PENDING = 3
    CLOSED = 4


def list_due_purchases(method: str) -> QuerySet[Purchase]:
    """Return the purchases to check, in order, each annotated with its `priority`."""
    now = timezone.now()
    pending = PurchaseStatus.PENDING
    priority = Case(
        When(started_at=None, then=Priority.START.value),
        When(is_query_requested=True, then=Priority.REQUESTED.value),
        When(status=pending, created_at__lte=now - PAYMENT_WINDOW, then=Priority.DEADLINE.value),
        When(status=pending, then=Priority.PENDING.value),
        default=Priority.CLOSED.value,
    )
    due_purchases = Purchase.objects.filter(method=method, next_check_at__lte=now)
    return due_purchases.annotate(priority=priority).order_by("priority", "next_check_at")


def reserve_query(purchase: Purchase) -> bool:
    """Count a query for the due `purchase` in the caller's transaction. False means it must wait.

    The budget left after it must cover every due query of a higher priority. A paused method
    gets one query per PROBE_INTERVAL.
    """
    now = timezone.now()
    status = lock_provider_status(purchase.method)
    if now >= status.window_started_at + BUDGET_WINDOW:
        status.window_started_at, status.query_count = now, 0
    if status.next_probe_at and now < status.next_probe_at:
        return False
    if status.query_count >= _calculate_allowance(purchase):
        return False
    status.query_count += 1
    if status.next_probe_at:
        status.next_probe_at = now + PROBE_INTERVAL
    status.save()
    return True


def _calculate_allowance(purchase: Purchase) -> float:
    """Return the window's query count at which `purchase` must wait."""
    queries: QuerySet = list_due_purchases(purchase.method).exclude(started_at=None)
    priority = queries.filter(id=purchase.id).values_list("priority", flat=True).first()
    if priority is None:
        return 0
    budget = get_provider(purchase.method).max_queries_per_minute
    share = POLLING_SHARE if priority >= Priority.PENDING else 1
    return budget * share - queries.filter(priority__lt=priority).count()

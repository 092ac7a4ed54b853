"""Starts each payment and queries it until it is settled.

`Purchase.next_check_at` is the only schedule. A check first moves it forward with a conditional
update, so however many tasks, callbacks and requests ask, the provider gets one request.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from zadza.common.service_calls import ServiceBusyError, limit_concurrent_calls
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import PaymentProvider, PaymentResult, PaymentState
from zadza.purchases.providers.registry import get_provider, list_configured_methods
from zadza.purchases.reconciliation.closing import expire_overdue_purchase
from zadza.purchases.reconciliation.provider_calls import NOT_SENT_RESULT, call_provider
from zadza.purchases.reconciliation.query_budget import list_due_purchases, reserve_query
from zadza.purchases.reconciliation.results import apply_result
from zadza.purchases.reconciliation.schedule import calculate_next_check

# A check this late has lost its task.
LOST_TASK_DELAY = timedelta(seconds=5)
MAX_CHECKS_PER_RUN = 100


class QueryDeferredError(Exception):
    """The provider's budget is spent or its method is paused. The check stays due."""


def run_due_check(purchase: Purchase) -> Purchase | None:
    """Start or query the payment. Return None if no check is due or it has to wait."""
    with suppress(QueryDeferredError, ServiceBusyError):
        return _check_purchase(purchase)
    return None


def run_due_checks(method: str) -> None:
    """Check the method's due purchases in order of priority, until one has to wait."""
    with suppress(QueryDeferredError, ServiceBusyError):
        for _ in range(MAX_CHECKS_PER_RUN):
            purchase = list_due_purchases(method).first()
            if purchase is None:
                return
            _check_purchase(purchase)


def request_query(purchase: Purchase) -> datetime | None:
    """Give the next query top priority and the earliest time that the provider allows.

    Return that time, or None if there is nothing to query.
    """
    if purchase.method not in list_configured_methods():
        return None
    check_at = timezone.now()
    if purchase.queried_at:
        interval = timedelta(seconds=get_provider(purchase.method).query_interval_seconds)
        check_at = max(check_at, purchase.queried_at + interval)
    row_count = (
        Purchase.objects.filter(
            id=purchase.id, queried_at=purchase.queried_at, started_at__isnull=False
        )
        .exclude(provider_state=PaymentState.PAID)
        .update(next_check_at=check_at, is_query_requested=True)
    )
    return check_at if row_count else None


def query_payment_status(purchase: Purchase) -> Purchase:
    """Return the purchase after a query. A query that has to wait is left to the jobs."""
    if request_query(purchase):
        run_due_check(Purchase.objects.get(id=purchase.id))
    return expire_overdue_purchase(Purchase.objects.get(id=purchase.id))


def run_overdue_check(purchase: Purchase) -> Purchase:
    """Do the expiry or check that the jobs are late with, so buying works without the broker."""
    purchase = expire_overdue_purchase(purchase)
    lost_before = timezone.now() - LOST_TASK_DELAY
    if purchase.is_pending and purchase.next_check_at and purchase.next_check_at < lost_before:
        return run_due_check(purchase) or purchase
    return purchase


def _check_purchase(purchase: Purchase) -> Purchase | None:
    purchase = expire_overdue_purchase(purchase)
    is_due = purchase.next_check_at and purchase.next_check_at <= timezone.now()
    if not is_due or purchase.method not in list_configured_methods():
        return None
    provider = get_provider(purchase.method)
    # The slot is taken before the claim, so that a claimed request is always sent.
    with limit_concurrent_calls(purchase.method):
        if _needs_start(purchase, provider):
            return _start_payment(purchase, provider)
        return _query_payment(purchase, provider)


def _needs_start(purchase: Purchase, provider: PaymentProvider) -> bool:
    can_repeat = provider.is_start_repeatable and not purchase.provider_session
    return purchase.is_pending and (purchase.started_at is None or can_repeat)


def _start_payment(purchase: Purchase, provider: PaymentProvider) -> Purchase | None:
    if not _claim_check(purchase, provider, started_at=timezone.now()):
        return None
    result = call_provider(purchase, provider.start_payment, if_not_processed=NOT_SENT_RESULT)
    return apply_result(purchase, result)


def _query_payment(purchase: Purchase, provider: PaymentProvider) -> Purchase | None:
    if not purchase.is_chargeable:
        is_claimed = _claim_check(purchase, provider, is_query_requested=False)
        return apply_result(purchase, PaymentResult(PaymentState.NOT_FOUND)) if is_claimed else None
    is_after_deadline = purchase.is_past_deadline
    with transaction.atomic():
        if not reserve_query(purchase):
            raise QueryDeferredError
        if not _claim_check(
            purchase, provider, queried_at=timezone.now(), is_query_requested=False
        ):
            transaction.set_rollback(True)
            return None
    result = call_provider(purchase, provider.query_payment)
    return apply_result(purchase, result, is_after_deadline=is_after_deadline)


def _claim_check(purchase: Purchase, provider: PaymentProvider, **fields: Any) -> bool:
    row_count = Purchase.objects.filter(
        id=purchase.id,
        status=purchase.status,
        started_at=purchase.started_at,
        next_check_at__lte=timezone.now(),
    ).update(next_check_at=calculate_next_check(purchase, provider), **fields)
    return row_count == 1

"""Ends a pending purchase without a pass."""

from datetime import timedelta
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from zadza.accounts.restrictions import adjust_allowance_usage
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debt_recovery import recover_debts
from zadza.purchases.locks import lock_purchase
from zadza.purchases.models import DECISION_TIMEOUT, PAYMENT_WINDOW, Purchase, PurchaseStatus
from zadza.purchases.providers.base import FailureCode


def fail_purchase(purchase: Purchase, failure_code: FailureCode) -> None:
    """The caller holds `lock_purchase` and has checked that the purchase is pending."""
    purchase.failure_code = failure_code
    _close_purchase(purchase, PurchaseStatus.FAILED)


def expire_purchase(purchase: Purchase) -> None:
    """The caller holds `lock_purchase` and has checked that the purchase is pending."""
    _close_purchase(purchase, PurchaseStatus.EXPIRED)


def lock_current_purchase(purchase: Purchase) -> Purchase:
    """Lock the purchase, and first expire it if it is overdue, so that its status is current."""
    purchase = lock_purchase(purchase)
    if _is_overdue(purchase):
        expire_purchase(purchase)
    return purchase


def expire_overdue_purchase(purchase: Purchase) -> Purchase:
    if not _is_overdue(purchase):
        return purchase
    with transaction.atomic():
        return lock_current_purchase(purchase)


def expire_due_purchases() -> None:
    due_purchases = Purchase.objects.filter(
        status=PurchaseStatus.PENDING, created_at__lte=timezone.now() - PAYMENT_WINDOW
    ).order_by("created_at")
    for purchase in due_purchases:
        expire_overdue_purchase(purchase)


def release_allowance(purchase: Purchase) -> None:
    """Undo what `reserve_delivery` took from a restricted session's allowance."""
    adjust_allowance_usage(
        purchase.sender_session_id, -Decimal(purchase.litres), used_at=purchase.created_at
    )


def _is_overdue(purchase: Purchase) -> bool:
    """A purchase that may have been paid waits for the first query after its deadline."""
    if not purchase.is_pending or purchase.needs_review:
        return False
    timeout = DECISION_TIMEOUT if purchase.is_chargeable else timedelta()
    return purchase.expires_at + timeout <= timezone.now()


def _close_purchase(purchase: Purchase, status: PurchaseStatus) -> None:
    purchase.status = status
    if purchase.started_at is None:
        purchase.next_check_at = None
    purchase.save()
    change_credit(
        user_id=purchase.user_id,
        amount=purchase.credit_amount,
        kind=EntryKind.CREDIT_RELEASE,
        reference_id=purchase.id,
    )
    if purchase.credit_amount:
        recover_debts(purchase.user_id)
    release_allowance(purchase)
    publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)

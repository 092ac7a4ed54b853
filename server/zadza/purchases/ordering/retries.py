"""Cancelling and retrying. Both first ask the provider what became of the payment."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.common.errors import ConflictError
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.ordering.orders import Order, create_purchase
from zadza.purchases.providers.base import FailureCode
from zadza.purchases.reconciliation.checks import query_payment_status
from zadza.purchases.reconciliation.closing import fail_purchase, lock_current_purchase


def cancel_purchase(purchase: Purchase) -> Purchase:
    """Fail the purchase and release its credit, unless it turns out to be paid."""
    query_payment_status(purchase)
    with transaction.atomic():
        purchase = lock_current_purchase(purchase)
        if purchase.is_pending and not purchase.is_payment_received:
            fail_purchase(purchase, FailureCode.CANCELLED)
    return purchase


def find_retry(purchase: Purchase) -> Purchase | None:
    return Purchase.objects.filter(retry_of=purchase).first()


def retry_purchase(
    purchase: Purchase,
    *,
    session_id: UUID,
    accept_unconfirmed: bool,
    expected_amount: Decimal | None = None,
    expected_credit_amount: Decimal | None = None,
) -> Purchase:
    """Order the same again. A purchase has one retry, which a repeated request returns.

    The expected amounts default to those of `purchase`, so a new total needs a confirmation.
    """
    query_payment_status(purchase)
    with transaction.atomic():
        purchase = lock_current_purchase(purchase)
        if existing_retry := find_retry(purchase):
            return existing_retry
        _require_unpaid(purchase)
        order = Order(
            grade=purchase.grade,
            litres=purchase.litres,
            method=purchase.method,
            wallet_phone=purchase.wallet_phone,
            saved_card_id=purchase.saved_card_id,
            save_method=purchase.save_method,
            use_credit=purchase.credit_amount > 0,
            recipient_id=purchase.recipient_id,
            session_id=session_id,
            expected_amount=purchase.amount if expected_amount is None else expected_amount,
            expected_credit_amount=(
                purchase.credit_amount if expected_credit_amount is None else expected_credit_amount
            ),
            accept_unconfirmed=accept_unconfirmed,
        )
        return create_purchase(user_id=purchase.user_id, order=order, retry_of=purchase)


def _require_unpaid(purchase: Purchase) -> None:
    if purchase.status not in {PurchaseStatus.FAILED, PurchaseStatus.EXPIRED}:
        raise ConflictError("purchase_not_retryable", "This payment hasn’t failed.")
    if purchase.is_payment_received and not purchase.is_rejected:
        raise ConflictError(
            "earlier_payment_received", "Your earlier payment arrived, so don’t pay again."
        )

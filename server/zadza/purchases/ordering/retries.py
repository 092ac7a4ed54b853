"""Cancelling and retrying. Both first ask the provider what became of the payment."""

from django.db import transaction

from zadza.common.errors import ConflictError
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.ordering.orders import Order, create_purchase
from zadza.purchases.providers.base import UNPAID_STATES, FailureCode
from zadza.purchases.reconciliation.checks import query_payment_status
from zadza.purchases.reconciliation.closing import fail_purchase, lock_and_expire


def cancel_purchase(purchase: Purchase) -> Purchase:
    """Fail the purchase and release its credit, unless it turns out to be paid."""
    query_payment_status(purchase)
    with transaction.atomic():
        purchase = lock_and_expire(purchase)
        if purchase.is_pending:
            fail_purchase(purchase, FailureCode.CANCELLED)
    return purchase


def retry_purchase(purchase: Purchase, *, accept_unconfirmed: bool) -> Purchase:
    """Order the same again. A purchase has one retry, which a repeated request returns."""
    query_payment_status(purchase)
    with transaction.atomic():
        purchase = lock_and_expire(purchase)
        if existing_retry := Purchase.objects.filter(retry_of=purchase).first():
            return existing_retry
        _require_unpaid(purchase, accept_unconfirmed=accept_unconfirmed)
        return create_purchase(
            user_id=purchase.user_id, order=_copy_order(purchase), retry_of=purchase
        )


def _require_unpaid(purchase: Purchase, *, accept_unconfirmed: bool) -> None:
    if purchase.status not in {PurchaseStatus.FAILED, PurchaseStatus.EXPIRED}:
        raise ConflictError("purchase_not_retryable", "This payment hasn’t failed.")
    if purchase.received_amount is not None:
        raise ConflictError(
            "earlier_payment_received", "Your earlier payment arrived, so don’t pay again."
        )
    is_unpaid = purchase.started_at is None or purchase.provider_state in UNPAID_STATES
    if not is_unpaid and not accept_unconfirmed:
        raise ConflictError(
            "earlier_payment_unconfirmed",
            "Your earlier payment could still go through. If it does, it goes to your credit.",
        )


def _copy_order(purchase: Purchase) -> Order:
    return Order(
        grade=purchase.grade,
        litres=purchase.litres,
        method=purchase.method,
        wallet_phone=purchase.wallet_phone,
        saved_card_id=purchase.saved_card_id,
        save_method=purchase.save_method,
        use_credit=purchase.credit_amount > 0,
        expected_amount=purchase.amount,
        expected_credit_amount=purchase.credit_amount,
    )

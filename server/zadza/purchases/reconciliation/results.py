"""Applies a provider's answer to a purchase. Answers can repeat and arrive in any order."""

from django.db import transaction

from zadza.notifications.events import EventType, publish_event
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import FailureCode, PaymentResult, PaymentState
from zadza.purchases.reconciliation.closing import fail_purchase, lock_and_expire
from zadza.purchases.reconciliation.completion import complete_purchase
from zadza.purchases.reconciliation.unmatched_payments import record_unmatched_payment
from zadza.purchases.saved_methods.services import save_purchase_method


@transaction.atomic
def apply_result(purchase: Purchase, result: PaymentResult) -> Purchase:
    purchase = lock_and_expire(purchase)
    if purchase.received_amount is not None:
        return purchase
    _record_state(purchase, result)
    if result.state == PaymentState.PAID:
        _record_payment(purchase, result)
    elif result.failure_code and purchase.is_pending:
        fail_purchase(purchase, result.failure_code)
    else:
        purchase.save()
    return purchase


def _record_state(purchase: Purchase, result: PaymentResult) -> None:
    # An UNKNOWN result does not overwrite a FAILED state.
    if (purchase.provider_state, result.state) != (PaymentState.FAILED, PaymentState.UNKNOWN):
        purchase.provider_state = result.state
    # The first session stays: the buyer may already be paying its code.
    if result.session and not purchase.provider_session:
        purchase.provider_session = dict(result.session)
        publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)


def _record_payment(purchase: Purchase, result: PaymentResult) -> None:
    purchase.received_amount = result.amount
    purchase.received_currency = result.currency
    purchase.provider_ref = result.provider_ref[:64]
    purchase.next_check_at = None
    if purchase.save_method:
        save_purchase_method(purchase, result.card)

    if not purchase.is_pending:
        record_unmatched_payment(purchase)
    elif result.currency != purchase.currency:
        fail_purchase(purchase, FailureCode.CURRENCY_MISMATCH)
        record_unmatched_payment(purchase)
    elif result.amount != purchase.charge_amount:
        fail_purchase(purchase, FailureCode.AMOUNT_MISMATCH)
        record_unmatched_payment(purchase)
    else:
        complete_purchase(purchase)

"""Applies a provider's answer to a purchase. Answers can repeat and arrive in any order."""

import logging

from django.db import transaction
from django.utils import timezone

from zadza.common.quantities import ZERO, round_money
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.mail import alert_operators
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.providers.base import FailureCode, PaymentResult, PaymentState
from zadza.purchases.reconciliation.closing import (
    expire_purchase,
    fail_purchase,
    lock_current_purchase,
)
from zadza.purchases.reconciliation.completion import complete_purchase
from zadza.purchases.reconciliation.schedule import is_finally_unpaid
from zadza.purchases.reconciliation.unmatched_payments import (
    hold_for_review,
    record_unmatched_payment,
)
from zadza.purchases.saved_methods.services import save_purchase_method

logger = logging.getLogger(__name__)

MAX_REASON_LENGTH = 160


@transaction.atomic
def apply_result(
    purchase: Purchase, result: PaymentResult, *, is_after_deadline: bool = False
) -> Purchase:
    """`is_after_deadline` marks the answer to a query that was sent after `expires_at`."""
    purchase = lock_current_purchase(purchase)
    if purchase.is_payment_received:
        return purchase
    _record_state(purchase, result)
    if result.state == PaymentState.PAID:
        _record_payment(purchase, result)
        return purchase
    if purchase.is_pending and result.failure_code:
        purchase.provider_reason = _clean_reason(result.provider_reason)
        fail_purchase(purchase, result.failure_code)
    elif purchase.is_pending and is_after_deadline and result.state != PaymentState.UNKNOWN:
        expire_purchase(purchase)
    else:
        _record_later_decline(purchase, result)
    if not purchase.is_pending and is_finally_unpaid(purchase, result.state):
        purchase.next_check_at = None
    if result.state == PaymentState.UNKNOWN and purchase.next_check_at is None:
        _alert_if_unsettled(purchase)
    purchase.save()
    return purchase


def _record_later_decline(purchase: Purchase, result: PaymentResult) -> None:
    """A declined card form can be submitted again. The purchase keeps the latest reason."""
    is_declined_card = purchase.method == PaymentMethod.CARD and purchase.provider_reason
    reason = _clean_reason(result.provider_reason)
    if is_declined_card and result.failure_code and reason != purchase.provider_reason:
        purchase.failure_code = result.failure_code
        purchase.provider_reason = reason
        publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)


def _alert_if_unsettled(purchase: Purchase) -> None:
    """The last scheduled query was inconclusive, so only the provider's own records can tell."""
    if purchase.can_still_be_paid:
        alert_operators(
            subject=f"Payment {purchase} has no confirmed outcome",
            body=f"{purchase.get_method_display()} did not say whether {purchase} was paid, and it "
            "is no longer queried. Look it up in the provider's records.",
        )


def _record_state(purchase: Purchase, result: PaymentResult) -> None:
    # An UNKNOWN result does not overwrite an acknowledgement or a decline.
    is_known = purchase.provider_state in {PaymentState.PENDING, PaymentState.FAILED}
    if not (is_known and result.state == PaymentState.UNKNOWN):
        purchase.provider_state = result.state
    # The first session stays: the buyer may already be paying its code.
    if result.session and not purchase.provider_session:
        purchase.provider_session = dict(result.session)
        publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)


def _record_payment(purchase: Purchase, result: PaymentResult) -> None:
    purchase.received_at = timezone.now()
    purchase.received_amount = result.amount
    purchase.received_currency = result.currency
    purchase.provider_ref = result.provider_ref[:64]
    purchase.next_check_at = None
    if result.currency == purchase.currency:
        purchase.fee_amount = round_money((result.amount or ZERO) * purchase.fee_rate)
    if purchase.save_method and not result.is_flagged:
        save_purchase_method(purchase, result.card)

    if purchase.is_pending and (failure_code := _find_mismatch(purchase)):
        fail_purchase(purchase, failure_code)
    if result.amount is None or not result.currency:
        logger.error("Payment %s is paid, but its amount or currency is unreadable", purchase)
        hold_for_review(purchase)
        return
    if result.is_flagged:
        hold_for_review(purchase)
    elif purchase.is_pending:
        complete_purchase(purchase)
    else:
        record_unmatched_payment(purchase)


def _find_mismatch(purchase: Purchase) -> FailureCode | None:
    """An unreadable currency or amount is no mismatch: an operator verifies it."""
    if purchase.received_currency not in ("", purchase.currency):
        return FailureCode.CURRENCY_MISMATCH
    if purchase.received_amount not in (None, purchase.charge_amount):
        return FailureCode.AMOUNT_MISMATCH
    return None


def _clean_reason(reason: str) -> str:
    return "".join(filter(str.isprintable, " ".join(reason.split())))[:MAX_REASON_LENGTH]

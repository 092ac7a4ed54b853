"""Requests to a purchase's provider.

Callers hold a slot of `limit_concurrent_calls`, and no transaction.
"""

import logging
from collections.abc import Callable

from django.conf import settings
from django.utils import timezone

from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import (
    CredentialsRejectedError,
    FailureCode,
    Payment,
    PaymentResult,
    PaymentState,
    ProviderError,
    ProviderOutageError,
    RequestNotProcessedError,
    build_failure,
)
from zadza.purchases.reconciliation.circuit_breaker import record_failure, record_success

logger = logging.getLogger(__name__)

UNKNOWN_RESULT = PaymentResult(PaymentState.UNKNOWN)
NOT_SENT_RESULT = build_failure(FailureCode.PROVIDER_UNAVAILABLE)


def call_provider(
    purchase: Purchase,
    operation: Callable[[Payment], PaymentResult],
    *,
    if_not_processed: PaymentResult = UNKNOWN_RESULT,
) -> PaymentResult:
    """Return the operation's result. Without a usable response, the outcome is unknown."""
    try:
        result = operation(_build_payment(purchase))
    except ProviderError as error:
        level = logging.ERROR if isinstance(error, CredentialsRejectedError) else logging.WARNING
        logger.log(level, "%s request for %s failed: %s", purchase.method, purchase, error)
        if isinstance(error, ProviderOutageError):
            record_failure(purchase)
        return if_not_processed if isinstance(error, RequestNotProcessedError) else UNKNOWN_RESULT
    record_success(purchase.method)
    return result


def _build_payment(purchase: Purchase) -> Payment:
    return Payment(
        id=purchase.id,
        reference=purchase.reference,
        amount=purchase.charge_amount,
        currency=purchase.currency,
        description=f"{purchase.litres} L {purchase.get_grade_display()}",
        callback_url=f"{settings.PUBLIC_URL}/callbacks/{purchase.method}",
        wallet_phone=purchase.wallet_phone,
        card_token=purchase.saved_card.card_token if purchase.saved_card else "",
        save_card=purchase.save_method,
        is_submitted=purchase.submitted_at is not None,
        is_window_closed=purchase.is_past_deadline or not purchase.is_pending,
        age=timezone.now() - purchase.created_at,
        session=purchase.provider_session,
    )

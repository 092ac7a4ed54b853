"""Requests to a purchase's provider. Never call these inside a transaction."""

import logging
from collections.abc import Callable

from django.conf import settings

from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import (
    FailureCode,
    Payment,
    PaymentResult,
    PaymentState,
    ProviderError,
    ProviderUnreachableError,
    build_failure,
)

logger = logging.getLogger(__name__)

UNKNOWN_RESULT = PaymentResult(PaymentState.UNKNOWN)
NOT_SENT_RESULT = build_failure(FailureCode.PROVIDER_UNAVAILABLE)


def call_provider(
    purchase: Purchase,
    operation: Callable[[Payment], PaymentResult],
    *,
    if_unreachable: PaymentResult = UNKNOWN_RESULT,
) -> PaymentResult:
    """Return the operation's result. Without a usable response, the outcome is unknown."""
    try:
        return operation(_build_payment(purchase))
    except ProviderError as error:
        logger.warning("%s request for %s failed: %s", purchase.method, purchase.reference, error)
        return if_unreachable if isinstance(error, ProviderUnreachableError) else UNKNOWN_RESULT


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
        session=purchase.provider_session,
    )

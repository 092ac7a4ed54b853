"""When a purchase is next queried."""

from datetime import datetime, timedelta

from django.utils import timezone

from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import UNPAID_STATES, PaymentProvider, PaymentState
from zadza.purchases.providers.registry import PROVIDER_CLASSES

LATE_PAYMENT_PERIOD = timedelta(hours=48)
# No prompt, code or checkout can be paid this long after the order.
MAX_REQUEST_LIFETIME = timedelta(hours=1)
# The delay between checks is this share of the purchase's age, within the bounds below.
BACKOFF_RATIO = 0.1
MAX_PENDING_DELAY = timedelta(seconds=30)
MIN_CLOSED_DELAY = timedelta(seconds=30)
MAX_CLOSED_DELAY = timedelta(hours=1)


def calculate_next_check(purchase: Purchase, provider: PaymentProvider) -> datetime | None:
    now = timezone.now()
    if now >= purchase.expires_at + LATE_PAYMENT_PERIOD:
        return None
    backoff = (now - purchase.created_at) * BACKOFF_RATIO
    if not purchase.is_pending:
        delay = min(max(backoff, MIN_CLOSED_DELAY), MAX_CLOSED_DELAY)
    elif purchase.is_past_deadline:
        delay = MAX_PENDING_DELAY
    else:
        delay = min(backoff, MAX_PENDING_DELAY, purchase.expires_at - now)
    return now + max(delay, timedelta(seconds=provider.query_interval_seconds))


def is_finally_unpaid(purchase: Purchase, state: PaymentState) -> bool:
    """Return True if a result in `state` leaves no way for a closed purchase to be paid."""
    if state not in UNPAID_STATES:
        return False
    is_declined = state == PaymentState.FAILED
    return (
        not purchase.is_chargeable
        or (is_declined and PROVIDER_CLASSES[purchase.method].is_decline_final)
        or timezone.now() >= purchase.created_at + MAX_REQUEST_LIFETIME
    )

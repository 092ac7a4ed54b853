"""The card form. The in-app browser has no session, so a signed token names the purchase."""

from contextlib import suppress
from functools import partial

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.urls import reverse
from django.utils import timezone

from zadza.common.service_calls import ServiceBusyError, limit_concurrent_calls
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.providers.base import UNPAID_STATES, PaymentState
from zadza.purchases.providers.registry import get_card_provider, list_configured_methods
from zadza.purchases.reconciliation.checks import request_query
from zadza.purchases.reconciliation.closing import expire_overdue_purchase
from zadza.purchases.reconciliation.provider_calls import call_provider
from zadza.purchases.reconciliation.results import apply_result

TOKEN_SALT = "card-checkout"


def build_page_url(page_name: str, purchase: Purchase) -> str:
    token = Signer(salt=TOKEN_SALT).sign(str(purchase.id))
    return settings.PUBLIC_URL + reverse(page_name, args=[token])


def build_app_url(purchase: Purchase) -> str:
    return f"{settings.APP_SCHEME}://payments/{purchase.id}"


def find_card_purchase(token: str) -> Purchase | None:
    """Return the purchase that `token` names, if it has a checkout."""
    if PaymentMethod.CARD not in list_configured_methods():
        return None
    try:
        purchase_id = Signer(salt=TOKEN_SALT).unsign(token)
    except BadSignature:
        return None
    purchases = Purchase.objects.filter(id=purchase_id, provider_session__has_key="checkout_id")
    purchase = purchases.first()
    return expire_overdue_purchase(purchase) if purchase else None


def finish_checkout(purchase: Purchase) -> Purchase:
    """Read the result when the browser returns.

    The gateway gives a success only once, so a later return reads only if the purchase was last
    reported unpaid, when the same form can have been submitted again.
    """
    provider = get_card_provider()
    unpaid_state = _clear_unpaid_state(purchase)
    with suppress(ServiceBusyError), limit_concurrent_calls(purchase.method):
        unreturned = Purchase.objects.filter(id=purchase.id, submitted_at=None)
        if unreturned.update(submitted_at=timezone.now()):
            apply_result(purchase, call_provider(purchase, provider.read_checkout))
        elif unpaid_state:
            reread_checkout = partial(provider.reread_checkout, last_state=unpaid_state)
            apply_result(purchase, call_provider(purchase, reread_checkout))
    purchase.refresh_from_db()
    if purchase.can_still_be_paid:
        request_query(purchase)
    return purchase


def _clear_unpaid_state(purchase: Purchase) -> PaymentState | None:
    """Replace an unpaid state, which predates this return, with UNKNOWN. Return the old state."""
    state = purchase.provider_state
    unchanged = Purchase.objects.filter(id=purchase.id, provider_state=state)
    if state in UNPAID_STATES and unchanged.update(provider_state=PaymentState.UNKNOWN):
        return PaymentState(state)
    return None

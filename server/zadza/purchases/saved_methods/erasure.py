"""Removes payment details, here and at the card gateway."""

from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_users
from zadza.common.durable_tasks import enqueue_durable_task
from zadza.purchases.models import PaymentMethod, Purchase, SavedPaymentMethod
from zadza.purchases.providers.base import UNPAID_STATES
from zadza.purchases.saved_methods.tasks import delete_card_token
from zadza.purchases.selectors import get_saved_method, list_saved_methods


@transaction.atomic
def remove_saved_method(*, user_id: UUID, saved_method_id: UUID) -> None:
    """Remove a method. If it was the default, the oldest remaining one becomes the default."""
    lock_users(user_id)
    saved_method = get_saved_method(user_id, saved_method_id)
    _delete_saved_method(saved_method)
    if saved_method.wallet_phone:
        Purchase.objects.filter(
            user_id=user_id, method=saved_method.method, wallet_phone=saved_method.wallet_phone
        ).update(is_wallet_removed=True)
    if saved_method.is_default and (oldest := list_saved_methods(user_id).first()):
        oldest.is_default = True
        oldest.save(update_fields=["is_default"])


def erase_payment_details(user_id: UUID) -> None:
    """Erase the wallet numbers and cards of a deleted account. The caller holds the user's lock."""
    for saved_method in list_saved_methods(user_id):
        _delete_saved_method(saved_method)
    purchases = Purchase.objects.filter(user_id=user_id)
    purchases.update(wallet_phone="", provider_reason="", recipient_name="", save_method=False)
    # An EcoCash query needs the wallet number, so an operator checks what could still be paid.
    unsettled_purchases = purchases.filter(
        method=PaymentMethod.ECOCASH, next_check_at__isnull=False
    )
    unsettled_purchases.exclude(provider_state__in=UNPAID_STATES).update(needs_review=True)
    unsettled_purchases.update(next_check_at=None)


def _delete_saved_method(saved_method: SavedPaymentMethod) -> None:
    if saved_method.card_token:
        enqueue_durable_task(delete_card_token, saved_method.card_token)
    saved_method.delete()

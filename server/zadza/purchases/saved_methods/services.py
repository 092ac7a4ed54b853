from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user, lock_users
from zadza.common.durable_tasks import enqueue_durable_task
from zadza.common.errors import ConflictError
from zadza.purchases.models import PaymentMethod, Purchase, SavedPaymentMethod
from zadza.purchases.providers.base import RegisteredCard
from zadza.purchases.saved_methods.tasks import delete_card_token
from zadza.purchases.selectors import get_saved_method, list_saved_methods

MAX_SAVED_METHODS = 10


@transaction.atomic
def add_wallet(*, user_id: UUID, method: str, wallet_phone: str) -> SavedPaymentMethod:
    lock_existing_user(user_id)
    other_methods = list_saved_methods(user_id).exclude(method=method, wallet_phone=wallet_phone)
    if other_methods.count() >= MAX_SAVED_METHODS:
        raise ConflictError(
            "saved_method_limit",
            f"You can save {MAX_SAVED_METHODS} payment methods. Remove one first.",
        )
    return _save_method(user_id, method=method, wallet_phone=wallet_phone)


def save_purchase_method(purchase: Purchase, card: RegisteredCard | None) -> None:
    """Save the wallet or new card that paid. The caller holds the buyer's lock."""
    if purchase.method != PaymentMethod.CARD:
        _save_method(purchase.user_id, method=purchase.method, wallet_phone=purchase.wallet_phone)
    elif card:
        purchase.saved_card = _save_card(purchase.user_id, card)


@transaction.atomic
def set_default_method(*, user_id: UUID, saved_method_id: UUID) -> SavedPaymentMethod:
    lock_users(user_id)
    saved_method = get_saved_method(user_id, saved_method_id)
    list_saved_methods(user_id).update(is_default=False)
    saved_method.is_default = True
    saved_method.made_default_at = timezone.now()
    saved_method.save(update_fields=["is_default", "made_default_at"])
    return saved_method


def _save_card(user_id: UUID, card: RegisteredCard) -> SavedPaymentMethod:
    """The gateway issues a new token for a card that is entered again: it replaces the old one."""
    fields = {"card_brand": card.brand[:32], "card_last_digits": card.last_digits}
    same_card = list_saved_methods(user_id).filter(**fields).exclude(card_last_digits="").first()
    if same_card is None:
        return _save_method(user_id, method=PaymentMethod.CARD, card_token=card.token, **fields)
    if same_card.card_token != card.token:
        enqueue_durable_task(delete_card_token, same_card.card_token)
        same_card.card_token = card.token
        same_card.save(update_fields=["card_token"])
    return same_card


def _save_method(user_id: UUID, **fields: str) -> SavedPaymentMethod:
    is_first = not list_saved_methods(user_id).exists()
    saved_method, _ = SavedPaymentMethod.objects.get_or_create(
        user_id=user_id,
        **fields,
        defaults={"is_default": is_first, "made_default_at": timezone.now() if is_first else None},
    )
    return saved_method

"""What Buy starts from: the buyer's limits and their last order."""

from dataclasses import dataclass
from uuid import UUID

from django.conf import settings

from zadza.common.choices import Grade
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.ordering.limits import calculate_available_litres
from zadza.purchases.selectors import list_saved_methods


@dataclass(frozen=True)
class GradeLimit:
    grade: str
    available_litres: int


@dataclass(frozen=True)
class PreferredMethod:
    method: str
    wallet_phone: str
    saved_card_id: UUID | None


@dataclass(frozen=True)
class BuyerDefaults:
    limits: list[GradeLimit]
    last_purchase: Purchase | None
    preferred_method: PreferredMethod | None
    takes_bank_transfers: bool


def get_buyer_defaults(user_id: UUID) -> BuyerDefaults:
    paid_purchases = Purchase.objects.filter(user_id=user_id, status=PurchaseStatus.PAID)
    paid_purchases = paid_purchases.order_by("-created_at")
    return BuyerDefaults(
        limits=[GradeLimit(grade, calculate_available_litres(user_id, grade)) for grade in Grade],
        last_purchase=paid_purchases.filter(recipient_id=None).first(),
        preferred_method=_find_preferred_method(user_id, paid_purchases.exclude(method="").first()),
        takes_bank_transfers=settings.DEPOSIT_ACCOUNT is not None,
    )


def _find_preferred_method(user_id: UUID, last_payment: Purchase | None) -> PreferredMethod | None:
    """Return the method of `last_payment`, unless it was removed or a default chosen since."""
    if last_payment and last_payment.is_wallet_removed:
        last_payment = None
    defaults = list_saved_methods(user_id).filter(is_default=True)
    if last_payment:
        defaults = defaults.filter(made_default_at__gt=last_payment.paid_at)
    if saved := defaults.first():
        return PreferredMethod(
            saved.method, saved.wallet_phone, saved.id if saved.card_token else None
        )
    if last_payment:
        return PreferredMethod(
            last_payment.method, last_payment.wallet_phone, last_payment.saved_card_id
        )
    return None

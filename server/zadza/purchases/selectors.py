from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Sum
from django.utils import timezone

from zadza.common.errors import NotFoundError
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.purchases.models import (
    DECISION_TIMEOUT,
    PAYMENT_WINDOW,
    PaymentMethod,
    PaymentMethodPause,
    Purchase,
    PurchaseStatus,
    SavedPaymentMethod,
)
from zadza.purchases.providers.registry import get_card_provider, list_configured_methods
from zadza.purchases.reconciliation.circuit_breaker import list_failing_methods


@dataclass(frozen=True)
class OfferedMethod:
    method: str
    is_paused: bool
    is_failing: bool
    can_be_saved: bool


def list_offered_methods() -> list[OfferedMethod]:
    paused_methods = set(PaymentMethodPause.objects.values_list("method", flat=True))
    failing_methods = list_failing_methods()
    return [
        OfferedMethod(
            method=method,
            is_paused=method in paused_methods or method in failing_methods,
            is_failing=method in failing_methods,
            can_be_saved=method != PaymentMethod.CARD or get_card_provider().can_save_cards,
        )
        for method in list_configured_methods()
    ]


def get_owned_purchase(user_id: UUID, purchase_id: UUID) -> Purchase:
    purchase = Purchase.objects.filter(user_id=user_id, id=purchase_id).first()
    if purchase is None:
        raise NotFoundError("not_found", "We couldn’t find that purchase.")
    return purchase


def list_pending_purchases(user_id: UUID) -> QuerySet[Purchase]:
    """Return the purchases without an outcome, even if the expiry job is late."""
    opened_after = timezone.now() - PAYMENT_WINDOW
    return Purchase.objects.filter(
        Q(created_at__gt=opened_after)
        | Q(created_at__gt=opened_after - DECISION_TIMEOUT, started_at__isnull=False)
        | Q(needs_review=True),
        user_id=user_id,
        status=PurchaseStatus.PENDING,
    )


def sum_repaid_litres(purchase: Purchase) -> Decimal:
    """Return the litres of the purchase's pass that went to the buyer's debts."""
    if purchase.fuel_pass_id is None:
        return ZERO
    # A correction or reversal returns all that the fill's debt had taken before it.
    later_reversals = LedgerEntry.objects.filter(
        reference_id=OuterRef("reference_id"), kind=EntryKind.REVERSAL, id__gt=OuterRef("id")
    )
    entries = LedgerEntry.objects.filter(
        ~Exists(later_reversals),
        pass_id=purchase.fuel_pass_id,
        user_id=purchase.user_id,
        kind__in=[EntryKind.DEBT_RECOVERY, EntryKind.DEBT_PAYMENT],
    )
    return entries.aggregate(total=Sum(-F("litres"), default=ZERO))["total"]


def list_saved_methods(user_id: UUID) -> QuerySet[SavedPaymentMethod]:
    return SavedPaymentMethod.objects.filter(user_id=user_id).order_by("created_at")


def get_saved_method(user_id: UUID, saved_method_id: UUID) -> SavedPaymentMethod:
    saved_method = list_saved_methods(user_id).filter(id=saved_method_id).first()
    if saved_method is None:
        raise NotFoundError("saved_method_not_found", "That payment method is no longer saved.")
    return saved_method

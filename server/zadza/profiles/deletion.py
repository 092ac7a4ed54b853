from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models, transaction
from django.db.models import QuerySet

from zadza.accounts.locks import lock_existing_user
from zadza.common.errors import ConflictError
from zadza.credits.services import forfeit_credit, lock_credit
from zadza.passes.debts import list_outstanding_debts
from zadza.passes.models import FuelPass, PassStatus
from zadza.profiles.erasure import ERASE_FUNCTIONS
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.providers.base import UNPAID_STATES
from zadza.purchases.reconciliation.closing import expire_overdue_purchase
from zadza.purchases.selectors import list_pending_purchases
from zadza.support.payouts import list_open_payouts


class BlockerType(models.TextChoices):
    PASS = "pass"
    DRIVER_PASS = "driver_pass"
    TRANSFER = "transfer"
    PURCHASE = "purchase"
    DEBT = "debt"
    PAYOUT = "payout"


@dataclass(frozen=True)
class Blocker:
    """A debt has no `id`. A payout has an `amount`, and the others a `grade` and `litres`."""

    type: BlockerType
    id: UUID | None
    grade: str | None = None
    litres: Decimal | None = None
    amount: Decimal | None = None


def list_blockers(user_id: UUID) -> list[Blocker]:
    passes = FuelPass.objects.filter(owner_id=user_id).order_by("created_at")
    open_passes = passes.filter_usable() | passes.filter(status=PassStatus.PENDING_TRANSFER)
    return [
        *(
            Blocker(BlockerType.DEBT, None, debt.grade, debt.outstanding_litres)
            for debt in list_outstanding_debts(user_id)
        ),
        *(
            Blocker(BlockerType.PURCHASE, purchase.id, purchase.grade, Decimal(purchase.litres))
            for purchase in list_pending_purchases(user_id)
        ),
        *(
            Blocker(BlockerType.PAYOUT, payout.id, amount=payout.amount)
            for payout in list_open_payouts(user_id)
        ),
        *(_build_pass_blocker(fuel_pass) for fuel_pass in open_passes),
    ]


def list_unsettled_purchases(user_id: UUID) -> QuerySet[Purchase]:
    """Return the closed orders whose payment can still arrive. They do not block a deletion."""
    return Purchase.objects.filter(
        user_id=user_id,
        status__in=[PurchaseStatus.FAILED, PurchaseStatus.EXPIRED],
        next_check_at__isnull=False,
    ).exclude(provider_state__in=UNPAID_STATES)


def delete_account(user_id: UUID, *, confirmed_credit: Decimal) -> None:
    """Erase the user's personal data. `confirmed_credit` must equal the credit that is lost."""
    expire_overdue_purchases(user_id)
    with transaction.atomic():
        user = lock_existing_user(user_id)
        has_pending_purchase = user.purchases.filter(status=PurchaseStatus.PENDING).exists()
        if has_pending_purchase or list_blockers(user_id):
            raise ConflictError(
                "deletion_blocked", "You still have fuel, a payment or a debt on this account."
            )
        _require_confirmed_credit(user_id, confirmed_credit)
        forfeit_credit(user_id=user_id, reference_id=user_id)
        for erase_data in ERASE_FUNCTIONS:
            erase_data(user)


def expire_overdue_purchases(user_id: UUID) -> None:
    """Release the credit that they reserve, so that it is part of the amount to confirm."""
    for purchase in Purchase.objects.filter(user_id=user_id, status=PurchaseStatus.PENDING):
        expire_overdue_purchase(purchase)


def _require_confirmed_credit(user_id: UUID, confirmed_credit: Decimal) -> None:
    if lock_credit(user_id).balance != confirmed_credit:
        raise ConflictError(
            "credit_not_confirmed", "Your credit has changed. Check the amount and confirm again."
        )


def _build_pass_blocker(fuel_pass: FuelPass) -> Blocker:
    if fuel_pass.status == PassStatus.PENDING_TRANSFER:
        blocker_type = BlockerType.TRANSFER
    elif fuel_pass.is_assigned:
        blocker_type = BlockerType.DRIVER_PASS
    else:
        blocker_type = BlockerType.PASS
    return Blocker(blocker_type, fuel_pass.id, fuel_pass.grade, fuel_pass.remaining_litres)

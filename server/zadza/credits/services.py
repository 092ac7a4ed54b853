from decimal import Decimal
from uuid import UUID

from zadza.common.quantities import ZERO
from zadza.credits.models import Credit
from zadza.ledger.models import EntryKind, LedgerEntry


def get_credit_balance(user_id: UUID) -> Decimal:
    return Credit.objects.filter(user_id=user_id).values_list("balance", flat=True).first() or ZERO


def lock_credit(user_id: UUID) -> Credit:
    credit, _ = Credit.objects.select_for_update().get_or_create(user_id=user_id)
    return credit


def change_credit(*, user_id: UUID, amount: Decimal, kind: EntryKind, reference_id: UUID) -> None:
    """Add the signed `amount` to the user's credit, inside the caller's transaction."""
    if not amount:
        return
    credit = lock_credit(user_id)
    credit.balance += amount
    credit.save()
    LedgerEntry.objects.create(kind=kind, user_id=user_id, reference_id=reference_id, credit=amount)


def forfeit_credit(*, user_id: UUID, reference_id: UUID) -> None:
    """Take the whole balance of an account that is deleted, inside the caller's transaction."""
    change_credit(
        user_id=user_id,
        amount=-lock_credit(user_id).balance,
        kind=EntryKind.CREDIT_FORFEIT,
        reference_id=reference_id,
    )

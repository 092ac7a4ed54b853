"""Debts arise from offline redemptions. Callers hold the owner's lock, unless noted."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, Sum

from zadza.accounts.locks import lock_users
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.balances import debit_pass
from zadza.passes.models import Debt, FuelPass


def list_outstanding_debts(owner_id: UUID) -> QuerySet[Debt]:
    return Debt.objects.filter(owner_id=owner_id, outstanding_litres__gt=0)


def sum_debts_by_grade(owner_id: UUID) -> list[dict[str, object]]:
    totals = list_outstanding_debts(owner_id).values_list("grade").order_by("grade")
    return [
        {"grade": grade, "litres": litres}
        for grade, litres in totals.annotate(total=Sum("outstanding_litres"))
    ]


def has_debt(owner_id: UUID) -> bool:
    return list_outstanding_debts(owner_id).exists()


def require_no_debt(owner_id: UUID) -> None:
    if has_debt(owner_id):
        raise ConflictError(
            "debt_outstanding", "You owe litres from an offline fill. Buy fuel to settle it first."
        )


def create_debt(*, owner_id: UUID, redemption_id: UUID, grade: str, litres: Decimal) -> None:
    debt = Debt.objects.create(
        owner_id=owner_id,
        redemption_id=redemption_id,
        grade=grade,
        litres=litres,
        outstanding_litres=litres,
    )
    _build_entry(debt, EntryKind.REDEMPTION, owed_litres=litres).save()


def recover_debts(owner_id: UUID, grade: str) -> None:
    """Pay the owner's debts, oldest first, from their passes, earliest expiry first.

    It loads the passes anew: refresh any instance that you already hold.
    """
    debts = list(list_outstanding_debts(owner_id).filter(grade=grade).order_by("created_at"))
    if not debts:
        return
    passes = FuelPass.objects.filter(owner_id=owner_id, grade=grade).filter_usable().lock_rows()
    # The portions of one split share an expiry: the owner's own go before a driver's.
    passes.sort(key=lambda row: (row.expires_at, row.is_assigned, row.created_at))
    for debt in debts:
        for fuel_pass in passes:
            if litres := min(debt.outstanding_litres, fuel_pass.remaining_litres):
                _recover_litres(debt, fuel_pass, litres)


def cancel_debt(debt: Debt) -> None:
    """Drop what remains of a debt whose redemption is reversed."""
    _build_entry(debt, EntryKind.REVERSAL, owed_litres=-debt.outstanding_litres).save()
    debt.outstanding_litres = ZERO
    debt.save(update_fields=["outstanding_litres"])


@transaction.atomic
def write_off_debt(debt_id: UUID) -> Debt:
    """An operator forgives what remains of a debt. This takes the owner's lock itself."""
    lock_users(Debt.objects.get(id=debt_id).owner_id)
    debt = Debt.objects.get(id=debt_id)
    litres = debt.outstanding_litres
    if not litres:
        raise ConflictError("debt_settled", "Nothing is owed on this debt.")
    kind = EntryKind.DEBT_WRITE_OFF
    _build_entry(debt, kind, owed_litres=-litres, written_off_litres=litres).save()
    debt.outstanding_litres = ZERO
    debt.save(update_fields=["outstanding_litres"])
    publish_event(debt.owner_id, EventType.PASSES)
    return debt


def _recover_litres(debt: Debt, fuel_pass: FuelPass, litres: Decimal) -> None:
    entry = debit_pass(
        fuel_pass, litres, kind=EntryKind.DEBT_RECOVERY, reference_id=debt.redemption_id
    )
    entry.owed_litres = -litres
    entry.save()
    debt.outstanding_litres -= litres
    debt.save(update_fields=["outstanding_litres"])
    ActivityEntry.objects.create(
        user_id=debt.owner_id,
        type=ActivityType.DEBT_RECOVERY,
        ref_id=debt.redemption_id,
        grade=debt.grade,
        litres=litres,
        details={"passId": str(fuel_pass.id)},
    )


def _build_entry(debt: Debt, kind: EntryKind, **quantities: Decimal) -> LedgerEntry:
    return LedgerEntry(
        kind=kind,
        user_id=debt.owner_id,
        reference_id=debt.redemption_id,
        grade=debt.grade,
        **quantities,
    )

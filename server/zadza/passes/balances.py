"""The only code that changes a pass's litres or cost. Callers hold the pass's lock."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Sum

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.quantities import MIN_LITRES, ZERO, calculate_cost_share
from zadza.credits.services import change_credit, forfeit_credit, lock_credit
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.revocation_list import add_revoked_code

BALANCE_FIELDS = ["remaining_litres", "remaining_cost", "refundable_until"]


class Debit(NamedTuple):
    fuel_pass: FuelPass
    entry: LedgerEntry


def create_pass(
    *,
    owner_id: UUID,
    grade: str,
    litres: Decimal,
    cost: Decimal,
    expires_at: datetime,
    kind: EntryKind,
    reference_id: UUID,
    parent_ids: Sequence[UUID] = (),
    refundable_until: datetime | None = None,
    label: str = "",
    reminder_days: int | None = None,
) -> FuelPass:
    fuel_pass = FuelPass.objects.create(
        owner_id=owner_id,
        grade=grade,
        original_litres=litres,
        remaining_litres=litres,
        remaining_cost=cost,
        expires_at=expires_at,
        parent_ids=list(parent_ids),
        refundable_until=refundable_until,
        label=label,
        reminder_days=reminder_days,
    )
    _build_entry(fuel_pass, litres, cost, kind, reference_id).save()
    return fuel_pass


def debit_pass(
    fuel_pass: FuelPass, litres: Decimal, *, kind: EntryKind, reference_id: UUID
) -> LedgerEntry:
    """Take `litres` and their cost, and consume the pass if less than 1 litre remains."""
    debit = prepare_debit(fuel_pass, litres, kind=kind, reference_id=reference_id)
    save_debits([debit])
    return debit.entry


def prepare_debit(
    fuel_pass: FuelPass, litres: Decimal, *, kind: EntryKind, reference_id: UUID
) -> Debit:
    """Do `debit_pass` on the instance. Call `save_debits` before a query reads the balance."""
    cost = calculate_cost_share(
        fuel_pass.remaining_cost, litres=litres, total_litres=fuel_pass.remaining_litres
    )
    _change_balance(fuel_pass, -litres, -cost)
    consume_if_spent(fuel_pass)
    return Debit(fuel_pass, _build_entry(fuel_pass, -litres, -cost, kind, reference_id))


def save_debits(debits: Sequence[Debit]) -> None:
    """Write the balances and the ledger entries, in one statement each."""
    FuelPass.save_all({debit.fuel_pass for debit in debits}, update_fields=BALANCE_FIELDS)
    LedgerEntry.objects.bulk_create(debit.entry for debit in debits)


def restore_litres(
    fuel_pass: FuelPass, litres: Decimal, cost: Decimal, *, kind: EntryKind, reference_id: UUID
) -> None:
    """Put litres and their cost back on a pass, and make it active."""
    fuel_pass.status = PassStatus.ACTIVE
    _change_balance(fuel_pass, litres, cost)
    fuel_pass.save(update_fields=["status", *BALANCE_FIELDS])
    _build_entry(fuel_pass, litres, cost, kind, reference_id).save()


def close_pass(
    fuel_pass: FuelPass, status: PassStatus, *, kind: EntryKind, reference_id: UUID
) -> tuple[Decimal, Decimal]:
    """Empty the pass, and return the litres and cost that it held."""
    litres, cost = fuel_pass.remaining_litres, fuel_pass.remaining_cost
    if litres:
        _change_balance(fuel_pass, -litres, -cost)
        _build_entry(fuel_pass, -litres, -cost, kind, reference_id).save()
    fuel_pass.status = status
    fuel_pass.save(update_fields=["status", *BALANCE_FIELDS])
    # A reversal or a late sync can reopen a pass in these states, with the same code.
    if status not in (PassStatus.CONSUMED, PassStatus.EXPIRED):
        add_revoked_code(fuel_pass)
    return litres, cost


def close_to_credit(
    fuel_pass: FuelPass, status: PassStatus, *, kind: EntryKind, reason: RefundReason
) -> None:
    """Close the pass and give the cost of its litres to the owner's credit."""
    litres, cost = close_pass(fuel_pass, status, kind=kind, reference_id=fuel_pass.id)
    if not litres:
        return
    change_credit(user_id=fuel_pass.owner_id, amount=cost, kind=kind, reference_id=fuel_pass.id)
    # An offline redemption can reach an expired pass after its owner has deleted the account.
    if fuel_pass.owner.is_deleted:
        forfeit_credit(user_id=fuel_pass.owner_id, reference_id=fuel_pass.id)
        return
    ActivityEntry.objects.create(
        user_id=fuel_pass.owner_id,
        type=ActivityType.REFUND,
        ref_id=fuel_pass.id,
        grade=fuel_pass.grade,
        litres=litres,
        amount=cost,
        details={"reason": reason},
    )


def consume_if_spent(fuel_pass: FuelPass) -> None:
    """Less than 1 litre cannot be redeemed, so it returns to the owner as credit."""
    if fuel_pass.remaining_litres < MIN_LITRES:
        close_to_credit(
            fuel_pass,
            PassStatus.CONSUMED,
            kind=EntryKind.FRACTION_RETURN,
            reason=RefundReason.FRACTION,
        )


def restore_fraction(fuel_pass: FuelPass) -> None:
    """Undo `consume_if_spent`, unless the owner has already spent that credit."""
    kind = EntryKind.FRACTION_RETURN
    owner_id = fuel_pass.owner_id
    entries = LedgerEntry.objects.filter(pass_id=fuel_pass.id, user_id=owner_id, kind=kind)
    totals = entries.aggregate(litres=Sum("litres", default=ZERO), cost=Sum("cost", default=ZERO))
    litres, cost = -totals["litres"], -totals["cost"]
    if not litres or lock_credit(owner_id).balance < cost:
        return
    change_credit(user_id=owner_id, amount=-cost, kind=kind, reference_id=fuel_pass.id)
    restore_litres(fuel_pass, litres, cost, kind=kind, reference_id=fuel_pass.id)
    refund_entries = ActivityEntry.objects.filter(type=ActivityType.REFUND, ref_id=fuel_pass.id)
    refund_entries.filter(user_id=owner_id).delete()


def change_owner(fuel_pass: FuelPass, new_owner_id: UUID, *, reference_id: UUID) -> None:
    litres, cost = fuel_pass.remaining_litres, fuel_pass.remaining_cost
    _build_entry(fuel_pass, -litres, -cost, EntryKind.TRANSFER, reference_id).save()
    fuel_pass.owner_id = new_owner_id
    fuel_pass.reminder_days = None
    fuel_pass.label = ""
    fuel_pass.save(update_fields=["owner", "reminder_days", "label"])
    _build_entry(fuel_pass, litres, cost, EntryKind.TRANSFER, reference_id).save()


def _change_balance(fuel_pass: FuelPass, litres: Decimal, cost: Decimal) -> None:
    fuel_pass.remaining_litres += litres
    fuel_pass.remaining_cost += cost
    fuel_pass.refundable_until = None


def _build_entry(
    fuel_pass: FuelPass, litres: Decimal, cost: Decimal, kind: EntryKind, reference_id: UUID
) -> LedgerEntry:
    return LedgerEntry(
        kind=kind,
        user_id=fuel_pass.owner_id,
        reference_id=reference_id,
        pass_id=fuel_pass.id,
        grade=fuel_pass.grade,
        litres=litres,
        cost=cost,
    )

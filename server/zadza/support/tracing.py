"""Follows a pass's litres through splits, merges and transfers to the passes that hold them now.

A pass that mixes traced litres with others is taken to have spent the others first. In a split,
the traced litres go first to the portions that the same owner still holds.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, Sum

from zadza.accounts.locks import lock_users
from zadza.common.errors import ConflictError
from zadza.common.quantities import ZERO
from zadza.fleets.assignments import revoke_assignment
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import close_pass, debit_pass
from zadza.passes.expiry import expire_pass, reopen_expired_pass, sum_expired_balance
from zadza.passes.guards import require_unreserved
from zadza.passes.models import FuelPass, PassStatus
from zadza.transfers.closing import cancel_transfer
from zadza.transfers.models import EndReason, Transfer, TransferStatus

# The kinds of entry that move litres from a pass to its children.
MOVEMENT_KINDS = [EntryKind.SPLIT, EntryKind.MERGE, EntryKind.TRANSFER_RETURN]
REFUND_KINDS = [EntryKind.REFUND, EntryKind.FRACTION_RETURN]


@dataclass(frozen=True)
class Holding:
    """The traced `litres` that an open pass holds, or that a pass held when it expired."""

    fuel_pass: FuelPass
    litres: Decimal


@dataclass(frozen=True)
class Origin:
    """The `litres` that a pass held at `time`."""

    pass_id: UUID
    litres: Decimal
    time: datetime


def trace_litres(origin: Origin) -> list[Holding]:
    return [
        Holding(fuel_pass, held_litres)
        for fuel_pass, held_litres, _ in _follow_litres(origin)
        if held_litres
    ]


def trace_refunded_litres(origin: Origin) -> dict[UUID, Decimal]:
    """Return, by pass id, the traced litres whose cost went to the credit of whoever held them."""
    litres_by_pass = {}
    for fuel_pass, _, departed_litres in _follow_litres(origin):
        refunds = LedgerEntry.objects.filter(pass_id=fuel_pass.id, kind__in=REFUND_KINDS)
        refunded_litres = -refunds.aggregate(total=Sum("litres", default=ZERO))["total"]
        if litres := min(departed_litres, refunded_litres):
            litres_by_pass[fuel_pass.id] = litres
    return litres_by_pass


def lock_holdings(origin: Origin, user_id: UUID) -> list[Holding]:
    """Lock `user_id`, the holders and their passes, and end any transfer or assignment of those."""
    users = lock_users(user_id, *(holding.fuel_pass.owner_id for holding in trace_litres(origin)))
    passes = [holding.fuel_pass for holding in trace_litres(origin)]
    if any(fuel_pass.owner_id not in users for fuel_pass in passes):
        raise ConflictError("fuel_moved", "The fuel changed hands just now. Try again.")
    for transfer in Transfer.objects.filter(fuel_pass__in=passes, status=TransferStatus.PENDING):
        cancel_transfer(
            sender_id=transfer.sender_id,
            claim_token=transfer.claim_token,
            end_reason=EndReason.SUPPORT,
        )
    for fuel_pass in passes:
        if fuel_pass.is_assigned:
            revoke_assignment(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id)
    for fuel_pass in FuelPass.objects.filter(id__in=[row.id for row in passes]).lock_rows():
        require_unreserved(fuel_pass)
    return trace_litres(origin)


def remove_holding(holding: Holding, *, kind: EntryKind, reference_id: UUID) -> Decimal:
    """Take the litres from their locked pass, and return their cost. An emptied pass is void."""
    fuel_pass = holding.fuel_pass
    was_expired = fuel_pass.status == PassStatus.EXPIRED
    if was_expired:
        reopen_expired_pass(fuel_pass)
    if holding.litres < fuel_pass.remaining_litres:
        entry = debit_pass(fuel_pass, holding.litres, kind=kind, reference_id=reference_id)
        if was_expired and fuel_pass.remaining_litres:
            expire_pass(fuel_pass)
        return -entry.cost
    _, cost = close_pass(fuel_pass, PassStatus.VOID, kind=kind, reference_id=reference_id)
    return cost


def _follow_litres(origin: Origin) -> Iterator[tuple[FuelPass, Decimal, Decimal]]:
    """Yield each pass, the traced litres that it holds, and those that were spent or refunded."""
    # Keyed by the id of the pass's first ledger entry, which orders parents before children.
    pending_shares = {(0, origin.pass_id): origin.litres}
    while pending_shares:
        key = min(pending_shares)
        share = pending_shares.pop(key)
        fuel_pass = FuelPass.objects.select_related("owner").get(id=key[1])
        held_litres = min(share, _get_unused_litres(fuel_pass))
        share -= held_litres
        for child_key, moved_litres in _list_movements(fuel_pass, origin.time):
            if litres := min(share, moved_litres):
                pending_shares[child_key] = pending_shares.get(child_key, ZERO) + litres
                share -= litres
        yield fuel_pass, held_litres, share


def _get_unused_litres(fuel_pass: FuelPass) -> Decimal:
    if fuel_pass.status == PassStatus.EXPIRED:
        expired_litres, _ = sum_expired_balance(fuel_pass)
        return expired_litres
    return fuel_pass.remaining_litres


def _list_movements(
    parent: FuelPass, start_time: datetime
) -> list[tuple[tuple[int, UUID], Decimal]]:
    """Return the key of each child made since `start_time`, and the litres that it took."""
    is_movement = Q(kind__in=MOVEMENT_KINDS, created_at__gte=start_time)
    # The return of an earlier transfer took litres that belong to that transfer's sender.
    is_earlier_return = Exists(
        Transfer.objects.filter(id=OuterRef("reference_id"), created_at__lt=start_time)
    ) & Q(kind=EntryKind.TRANSFER_RETURN)
    debits = LedgerEntry.objects.filter(is_movement, pass_id=parent.id, litres__lt=0)
    movements = []
    for debit in debits.exclude(is_earlier_return):
        credits = LedgerEntry.objects.filter(
            kind=debit.kind, reference_id=debit.reference_id, litres__gt=0
        )
        entry_ids = dict(credits.values_list("pass_id", "id"))
        children = FuelPass.objects.filter(id__in=entry_ids, parent_ids__contains=[parent.id])
        for child in sorted(children, key=lambda row: _rank_child(row, parent)):
            key = (entry_ids[child.id], child.id)
            movements.append((key, min(-debit.litres, child.original_litres)))
    return movements


def _rank_child(child: FuelPass, parent: FuelPass) -> tuple[bool, Decimal]:
    return child.owner_id != parent.owner_id, -child.remaining_litres

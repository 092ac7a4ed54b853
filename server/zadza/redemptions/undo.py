"""Takes back what a redemption charged. Callers hold the locks of its owner and of itself."""

from datetime import datetime

from django.db.models import Max, Sum
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import consume_if_spent, create_pass, restore_fraction, restore_litres
from zadza.passes.debts import EXPIRED_PASS_GRACE_PERIOD, cancel_debt
from zadza.passes.models import Debt, FuelPass, PassStatus
from zadza.redemptions.holds import clear_payout
from zadza.redemptions.models import Redemption


def undo_charges(redemption: Redemption) -> list[FuelPass]:
    """Return the locked passes that got litres back. The caller saves the redemption."""
    debits = _list_standing_debits(redemption)
    if debt := Debt.objects.filter(reference_id=redemption.id).first():
        cancel_debt(debt)
    _cancel_write_off(redemption)
    clear_payout(redemption)
    owner = redemption.owner
    return [_return_debit(debit, owner) for debit in debits] if owner else []


def _list_standing_debits(redemption: Redemption) -> list[LedgerEntry]:
    """The entries before the last reversal were already undone by a correction."""
    entries = LedgerEntry.objects.filter(reference_id=redemption.id)
    last_reversal_id = entries.filter(kind=EntryKind.REVERSAL).aggregate(id=Max("id", default=0))
    debits = entries.filter(
        id__gt=last_reversal_id["id"],
        kind__in=[EntryKind.REDEMPTION, EntryKind.DEBT_RECOVERY],
        litres__lt=0,
    )
    return list(debits.order_by("id"))


def _cancel_write_off(redemption: Redemption) -> None:
    entries = LedgerEntry.objects.filter(reference_id=redemption.id)
    if litres := entries.aggregate(litres=Sum("written_off_litres", default=ZERO))["litres"]:
        LedgerEntry.objects.create(
            kind=EntryKind.REVERSAL,
            reference_id=redemption.id,
            grade=redemption.grade,
            written_off_litres=-litres,
        )


def _return_debit(debit: LedgerEntry, owner: User) -> FuelPass:
    """Put the litres back on their pass if the owner can still use it, or else on a new one."""
    [fuel_pass] = FuelPass.objects.filter(id__in=[debit.pass_id]).lock_rows()
    is_restorable = (
        not owner.is_deleted
        and fuel_pass.owner_id == owner.id
        and fuel_pass.status in (PassStatus.ACTIVE, PassStatus.CONSUMED)
        and fuel_pass.expires_at > timezone.now()
    )
    litres, cost, kind = -debit.litres, -debit.cost, EntryKind.REVERSAL
    if is_restorable:
        if fuel_pass.status == PassStatus.CONSUMED:
            restore_fraction(fuel_pass)
        restore_litres(fuel_pass, litres, cost, kind=kind, reference_id=debit.reference_id)
    else:
        fuel_pass = create_pass(
            owner_id=owner.id,
            grade=debit.grade,
            litres=litres,
            cost=cost,
            expires_at=_calculate_expiry(fuel_pass, owner),
            parent_ids=[fuel_pass.id],
            kind=kind,
            reference_id=debit.reference_id,
        )
    if fuel_pass.is_usable:
        consume_if_spent(fuel_pass)
    return fuel_pass


def _calculate_expiry(source: FuelPass, owner: User) -> datetime:
    now = timezone.now()
    if owner.is_deleted:
        return now
    return source.expires_at if source.expires_at > now else now + EXPIRED_PASS_GRACE_PERIOD

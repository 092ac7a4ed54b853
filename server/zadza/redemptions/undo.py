"""Takes back what a redemption charged. Callers hold the locks of its owner and of itself."""

from decimal import Decimal

from django.db.models import Max, Sum

from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.debit_returns import cancel_debt, return_debit
from zadza.passes.models import Debt, FuelPass
from zadza.redemptions.holds import clear_payout
from zadza.redemptions.models import Redemption


def undo_charges(redemption: Redemption, *, recharged_litres: Decimal = ZERO) -> list[FuelPass]:
    """Return the locked passes that got litres back. The caller saves the redemption.

    The first `recharged_litres` keep their expiry even if it has passed, except for those that
    the usable balance of the redemption's own pass will pay instead.
    """
    debits = _list_standing_debits(redemption)
    if debt := Debt.objects.filter(reference_id=redemption.id).first():
        cancel_debt(debt)
    _cancel_write_off(redemption)
    clear_payout(redemption)
    owner = redemption.owner
    if owner is None:
        return []
    own_passes = FuelPass.objects.filter(owner=owner, id__in=[redemption.fuel_pass_id])
    usable_litres = sum((row.remaining_litres for row in own_passes.filter_usable()), ZERO)
    recharged_litres = max(recharged_litres - usable_litres, ZERO)
    returned_passes = []
    for debit in sorted(debits, key=lambda row: row.pass_id != redemption.fuel_pass_id):
        litres = min(-debit.litres, recharged_litres)
        recharged_litres -= litres
        returned_passes.append(
            return_debit(debit, owner, kind=EntryKind.REVERSAL, recharged_litres=litres)
        )
    return returned_passes


def sum_own_pass_debits(redemption: Redemption) -> Decimal:
    """Return the litres that the redemption's own pass has paid for it."""
    debits = _list_standing_debits(redemption)
    return sum((-row.litres for row in debits if row.pass_id == redemption.fuel_pass_id), ZERO)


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

"""The three ways to pay for a redemption's litres. Callers hold the locks and save it."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import Debit, prepare_debit
from zadza.passes.debts import create_debt
from zadza.passes.models import FuelPass
from zadza.redemptions.models import DEBT_REASONS, Redemption, RedemptionStatus, Resolution


def charge_pass(redemption: Redemption, fuel_pass: FuelPass) -> Debit:
    """Debit a pass that has the litres, and return the debit for the caller to save."""
    debit = prepare_debit(
        fuel_pass, redemption.litres, kind=EntryKind.REDEMPTION, reference_id=redemption.id
    )
    redemption.status = RedemptionStatus.ACCEPTED
    redemption.remaining_litres = _get_usable_litres(fuel_pass)
    redemption.cost = -debit.entry.cost
    redemption.payable_litres = redemption.litres
    return debit


def refresh_remaining_litres(redemption: Redemption, fuel_pass: FuelPass) -> None:
    """Save the balance that `fuel_pass` has after the debt recovery that `redemption` caused."""
    fuel_pass.refresh_from_db()
    redemption.remaining_litres = _get_usable_litres(fuel_pass)
    redemption.save(update_fields=["remaining_litres"])


def charge_owner(redemption: Redemption, owner_id: UUID, own_pass: FuelPass) -> None:
    """Make the litres a debt, which the caller collects."""
    redemption.status = RedemptionStatus.REJECTED_CONFLICT
    redemption.resolution = Resolution.CHARGED
    create_debt(
        owner_id=owner_id,
        reference_id=redemption.id,
        grade=redemption.grade,
        litres=redemption.litres,
        pass_id=own_pass.id,
        filled_at=_calculate_fill_time(redemption, own_pass),
    )


def write_off_litres(redemption: Redemption) -> None:
    redemption.resolution = Resolution.WRITTEN_OFF
    LedgerEntry.objects.create(
        kind=EntryKind.REDEMPTION,
        reference_id=redemption.id,
        grade=redemption.grade,
        written_off_litres=redemption.litres,
    )


def _calculate_fill_time(redemption: Redemption, own_pass: FuelPass) -> datetime:
    """Bound `redeemed_at`, which a reviewed conflict can have from a wrong clock."""
    fill_time = min(max(redemption.redeemed_at, own_pass.created_at), redemption.synced_at)
    # A code is valid only before its pass expires, but `redeemed_at` can be minutes after the scan.
    had_valid_code = redemption.conflict_reason in DEBT_REASONS
    return min(fill_time, own_pass.expires_at) if had_valid_code else fill_time


def _get_usable_litres(fuel_pass: FuelPass) -> Decimal:
    """A fill can sync after `expires_at`, and the litres that it leaves then expire."""
    return fuel_pass.remaining_litres if fuel_pass.is_usable else ZERO

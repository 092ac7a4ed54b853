from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import MIN_LITRES
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import save_debits
from zadza.passes.debt_recovery import recover_corrected_debt, recover_debts
from zadza.passes.guards import build_in_use_error
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.reservations import load_reserved_litres
from zadza.redemptions.activity import rewrite_fill_entry
from zadza.redemptions.charges import (
    charge_owner,
    charge_pass,
    refresh_remaining_litres,
    write_off_litres,
)
from zadza.redemptions.holds import collect_and_pay, update_payout
from zadza.redemptions.limits import adjust_session_usage
from zadza.redemptions.locks import lock_own_pass, lock_standing_redemption
from zadza.redemptions.models import (
    DEBT_REASONS,
    ConflictReason,
    Redemption,
    RedemptionStatus,
    Resolution,
)
from zadza.redemptions.notifications import notify_of_correction
from zadza.redemptions.online_rules import find_balance_refusal, find_other_reservation
from zadza.redemptions.undo import sum_own_pass_debits, undo_charges


@transaction.atomic
def correct_redemption(
    redemption_id: UUID,
    litres: Decimal,
    *,
    corrected_at: datetime | None = None,
    can_create_debt: bool = True,
) -> Redemption:
    """Undo the redemption's charges and make them again, as if `litres` had been typed."""
    redemption = lock_standing_redemption(redemption_id)
    if litres < MIN_LITRES:
        raise DomainError("invalid_litres", "A fill must be at least 1 L.")
    if redemption.charged_owner and _has_debt_write_off(redemption):
        raise ConflictError("debt_written_off", "This fill’s debt was written off.")
    previous_litres = redemption.litres
    if litres == previous_litres:
        return redemption

    was_accepted = redemption.status == RedemptionStatus.ACCEPTED
    returned_litres = previous_litres if was_accepted else sum_own_pass_debits(redemption)
    reserved_litres = load_reserved_litres(redemption.owner_id) if redemption.owner_id else {}
    returned_passes = undo_charges(redemption, recharged_litres=litres)
    redemption.litres = litres
    redemption.changed_at = timezone.now()
    redemption.corrected_at = corrected_at or redemption.changed_at
    if owner := redemption.charged_owner:
        recovery_entries = ActivityEntry.objects.filter(type=ActivityType.DEBT_RECOVERY)
        recovery_entries.filter(ref_id=redemption.id).delete()
        fuel_pass = returned_passes[0] if was_accepted else lock_own_pass(redemption)
        _charge_again(
            redemption,
            owner,
            fuel_pass,
            returned_passes=returned_passes,
            returned_litres=returned_litres,
            reserved_litres=reserved_litres,
            can_create_debt=can_create_debt,
        )
        adjust_session_usage(redemption, litres - previous_litres)
        rewrite_fill_entry(redemption, previous_litres=previous_litres)
    elif redemption.resolution == Resolution.WRITTEN_OFF:
        write_off_litres(redemption)
        update_payout(redemption)
    else:
        redemption.save()
    notify_of_correction(redemption, previous_litres, was_accepted=was_accepted)
    return redemption


def _charge_again(
    redemption: Redemption,
    owner: User,
    fuel_pass: FuelPass,
    *,
    returned_passes: list[FuelPass],
    returned_litres: Decimal,
    reserved_litres: dict[UUID, Decimal],
    can_create_debt: bool,
) -> None:
    """A conflict that an operator charged stays a debt. Any other tries its pass first."""
    is_reviewed = redemption.conflict_reason not in ("", *DEBT_REASONS)
    refusal = _find_debit_refusal(redemption, fuel_pass, returned_litres)
    if refusal is None and not is_reviewed:
        redemption.conflict_reason = redemption.resolution = redemption.hold_decision = ""
        save_debits([charge_pass(redemption, fuel_pass)])
        redemption.save()
        if fuel_pass.id in recover_debts(owner.id):
            refresh_remaining_litres(redemption, fuel_pass)
        return
    if refusal and not can_create_debt:
        raise refusal
    if refusal and owner.is_deleted:
        raise ConflictError(
            "insufficient_litres",
            "The owner’s account is deleted, so it can’t be charged for these litres.",
            details={"remainingLitres": "0.0"},
        )
    if refusal and not is_reviewed:
        is_in_use = refusal.code == "pass_in_use"
        redemption.conflict_reason = (
            ConflictReason.PASS_IN_USE if is_in_use else ConflictReason.LITRES_UNAVAILABLE
        )
    redemption.remaining_litres = redemption.cost = None
    charge_owner(redemption, owner.id, lock_own_pass(redemption))
    # Saved without its decision, it is a new debt to `pay_recovered_litres`, which mails nothing.
    hold_decision, redemption.hold_decision = redemption.hold_decision, ""
    redemption.save()
    recover_corrected_debt(owner.id, redemption.id, returned_passes, reserved_litres)
    redemption.hold_decision = hold_decision
    collect_and_pay([owner.id], [redemption])


def _find_debit_refusal(
    redemption: Redemption, fuel_pass: FuelPass, returned_litres: Decimal
) -> DomainError | None:
    if fuel_pass.owner_id != redemption.owner_id or fuel_pass.status != PassStatus.ACTIVE:
        return ConflictError(
            "insufficient_litres",
            "This pass no longer has those litres.",
            details={"remainingLitres": "0.0"},
        )
    if refusal := find_balance_refusal(fuel_pass, redemption.litres):
        return refusal
    # A reservation covers the litres that were on the pass, which excludes those just returned.
    reservation = find_other_reservation(fuel_pass, redemption.attendant_id, timezone.now())
    if reservation and redemption.litres > returned_litres:
        return build_in_use_error(reservation)
    return None


def _has_debt_write_off(redemption: Redemption) -> bool:
    entries = LedgerEntry.objects.filter(reference_id=redemption.id)
    return entries.filter(kind=EntryKind.DEBT_WRITE_OFF).exists()

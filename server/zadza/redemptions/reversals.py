from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Max, Sum
from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityType
from zadza.common.errors import ConflictError, NotFoundError
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.balances import consume_if_spent, create_pass, restore_litres
from zadza.passes.codes import replace_code
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.debts import EXPIRED_PASS_GRACE_PERIOD, cancel_debt
from zadza.passes.models import Debt, FuelPass, PassStatus, RevocationReason
from zadza.redemptions.locks import lock_redemption
from zadza.redemptions.models import Redemption, RedemptionStatus, Resolution
from zadza.redemptions.recording import build_activity_entry
from zadza.stations.attendants import get_attendant_station

ATTENDANT_REVERSAL_PERIOD = timedelta(minutes=15)


def reverse_own_redemption(*, attendant: User, redemption_id: UUID) -> Redemption:
    station = get_attendant_station(attendant)
    redemption = Redemption.objects.filter(
        id=redemption_id, attendant=attendant, station=station
    ).first()
    if redemption is None:
        raise NotFoundError("redemption_not_found", "We couldn’t find that fill.")
    is_late = timezone.now() - redemption.redeemed_at > ATTENDANT_REVERSAL_PERIOD
    if is_late and redemption.status != RedemptionStatus.REVERSED:
        raise ConflictError(
            "reversal_period_over", "After 15 minutes, only Zadza support can reverse a fill."
        )
    return reverse_redemption(redemption_id)


@transaction.atomic
def reverse_redemption(redemption_id: UUID) -> Redemption:
    """Undo whatever the redemption charged. Reversing it again changes nothing."""
    redemption = lock_redemption(redemption_id)
    if redemption.status == RedemptionStatus.REVERSED:
        return redemption
    was_accepted = redemption.status == RedemptionStatus.ACCEPTED
    redemption.status = RedemptionStatus.REVERSED
    redemption.changed_at = timezone.now()
    redemption.payable_litres = ZERO
    redemption.save()

    if debt := Debt.objects.filter(reference_id=redemption.id).first():
        cancel_debt(debt)
    totals = LedgerEntry.objects.filter(reference_id=redemption.id).aggregate(
        litres=Sum("litres", default=ZERO),
        cost=Sum("cost", default=ZERO),
        written_off_litres=Sum("written_off_litres", default=ZERO),
    )
    if totals["written_off_litres"]:
        LedgerEntry.objects.create(
            kind=EntryKind.REVERSAL,
            reference_id=redemption.id,
            grade=redemption.grade,
            written_off_litres=-totals["written_off_litres"],
        )
    if redemption.owner and (was_accepted or redemption.resolution == Resolution.CHARGED):
        if totals["litres"]:
            _return_litres(redemption, redemption.owner, -totals["litres"], -totals["cost"])
        build_activity_entry(redemption, ActivityType.REVERSAL).save()
        recover_debts(redemption.owner.id)
        publish_event(redemption.owner.id, EventType.PASSES)
    return redemption


def _return_litres(redemption: Redemption, owner: User, litres: Decimal, cost: Decimal) -> None:
    [fuel_pass] = FuelPass.objects.filter(id__in=[redemption.fuel_pass_id]).lock_rows()
    is_same_pass = (
        not redemption.resolution
        and not owner.is_deleted
        and fuel_pass.owner_id == owner.id
        and fuel_pass.status in (PassStatus.ACTIVE, PassStatus.CONSUMED)
        and fuel_pass.expires_at > timezone.now()
    )
    if is_same_pass:
        # A suspension replaces the codes of usable passes only.
        if owner.is_suspended and fuel_pass.status == PassStatus.CONSUMED:
            replace_code(fuel_pass, RevocationReason.SUSPENSION)
        restore_litres(fuel_pass, litres, cost, kind=EntryKind.REVERSAL, reference_id=redemption.id)
    else:
        new_pass = create_pass(
            owner_id=owner.id,
            grade=redemption.grade,
            litres=litres,
            cost=cost,
            expires_at=_calculate_expiry(redemption, owner),
            parent_ids=[fuel_pass.id],
            kind=EntryKind.REVERSAL,
            reference_id=redemption.id,
        )
        if new_pass.is_usable:
            consume_if_spent(new_pass)


def _calculate_expiry(redemption: Redemption, owner: User) -> datetime:
    """Return the latest expiry of the passes that were debited, which for a debt can be several."""
    now = timezone.now()
    if owner.is_deleted:
        return now
    pass_ids = LedgerEntry.objects.filter(reference_id=redemption.id).values("pass_id")
    expires_at = FuelPass.objects.filter(id__in=pass_ids, grade=redemption.grade).aggregate(
        time=Max("expires_at")
    )["time"]
    return expires_at if expires_at > now else now + EXPIRED_PASS_GRACE_PERIOD

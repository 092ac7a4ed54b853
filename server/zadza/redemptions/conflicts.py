from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.activity.models import ActivityType
from zadza.common.errors import ConflictError
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debts import create_debt, recover_debts
from zadza.redemptions.locks import lock_redemption
from zadza.redemptions.models import Redemption, RedemptionStatus, Resolution
from zadza.redemptions.recording import build_activity_entry
from zadza.stations.prices import find_price


def charge_owner(redemption: Redemption) -> UUID:
    """Make a conflict's litres a debt of its locked owner, and return the owner's id.

    The caller saves the redemption and recovers the debt.
    """
    if redemption.owner_id is None:
        raise ConflictError("owner_unknown", "The code was unreadable, so no owner can be charged.")
    redemption.resolution = Resolution.CHARGED
    create_debt(
        owner_id=redemption.owner_id,
        redemption_id=redemption.id,
        grade=redemption.grade,
        litres=redemption.litres,
    )
    build_activity_entry(redemption, ActivityType.DEBT).save()
    return redemption.owner_id


@transaction.atomic
def resolve_conflict(redemption_id: UUID, resolution: Resolution, *, grade: str = "") -> Redemption:
    """Apply an operator's decision. `grade` is needed to pay for an unreadable code."""
    redemption = lock_redemption(redemption_id)
    if redemption.status != RedemptionStatus.REJECTED_CONFLICT or redemption.resolution:
        raise ConflictError("conflict_not_open", "This fill is not an open conflict.")
    if resolution != Resolution.DECLINED:
        _complete_price(redemption, grade)

    if resolution == Resolution.CHARGED:
        owner_id = charge_owner(redemption)
        recover_debts(owner_id, redemption.grade)
        publish_event(owner_id, EventType.PASSES)
    elif resolution == Resolution.WRITTEN_OFF:
        LedgerEntry.objects.create(
            kind=EntryKind.REDEMPTION,
            reference_id=redemption.id,
            grade=redemption.grade,
            written_off_litres=redemption.litres,
        )
    redemption.resolution = resolution
    redemption.changed_at = timezone.now()
    redemption.save()
    publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
    return redemption


def _complete_price(redemption: Redemption, grade: str) -> None:
    """An unreadable code has no grade, and a wrong device clock can predate every price."""
    if redemption.price_per_litre is not None:
        return
    redemption.grade = redemption.grade or grade
    redemption.price_per_litre = find_price(redemption.grade, redemption.redeemed_at) or find_price(
        redemption.grade, redemption.synced_at
    )
    if redemption.price_per_litre is None:
        raise ConflictError("grade_unknown", "The code was unreadable. Choose the grade dispensed.")

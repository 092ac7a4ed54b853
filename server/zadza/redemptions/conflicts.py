from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.activity.models import ActivityType
from zadza.common.errors import ConflictError
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debts import create_debt
from zadza.redemptions.announcements import send_charge_sms
from zadza.redemptions.locks import lock_redemption
from zadza.redemptions.models import Redemption, Resolution
from zadza.redemptions.recording import build_activity_entry
from zadza.stations.prices import PriceHistory
from zadza.transfers.debt_collection import collect_debts


def charge_owner(redemption: Redemption, owner_id: UUID) -> None:
    """Make a conflict's litres a debt of its locked owner.

    The caller saves the redemption and recovers the debt.
    """
    redemption.resolution = Resolution.CHARGED
    redemption.payable_litres = redemption.litres
    create_debt(
        owner_id=owner_id,
        reference_id=redemption.id,
        grade=redemption.grade,
        litres=redemption.litres,
    )
    build_activity_entry(redemption, ActivityType.DEBT).save()


@transaction.atomic
def resolve_conflict(redemption_id: UUID, resolution: Resolution, *, grade: str = "") -> Redemption:
    """Apply an operator's decision. `grade` is needed to pay for an unreadable code."""
    redemption = lock_redemption(redemption_id)
    if not redemption.is_open_conflict:
        raise ConflictError("conflict_not_open", "This fill is not an open conflict.")
    if resolution != Resolution.DECLINED and not redemption.grade:
        _assign_grade(redemption, grade)

    if resolution == Resolution.CHARGED:
        _charge_after_review(redemption)
    elif resolution == Resolution.WRITTEN_OFF:
        redemption.payable_litres = redemption.litres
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


def _charge_after_review(redemption: Redemption) -> None:
    owner = redemption.owner
    if owner is None:
        raise ConflictError("owner_unknown", "The code was unreadable, so no owner can be charged.")
    if owner.is_deleted:
        raise ConflictError("account_deleted", "A deleted account can’t be charged.")
    charge_owner(redemption, owner.id)
    collect_debts(owner.id)
    publish_event(owner.id, EventType.PASSES)
    send_charge_sms(redemption, owner)


def _assign_grade(redemption: Redemption, grade: str) -> None:
    redemption.grade = grade
    redemption.price_per_litre = PriceHistory().find_redemption_price(grade, redemption.redeemed_at)
    if redemption.price_per_litre is None:
        raise ConflictError("grade_unknown", "The code was unreadable. Choose the grade dispensed.")

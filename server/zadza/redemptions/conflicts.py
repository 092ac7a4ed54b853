from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.errors import ConflictError
from zadza.fleets.models import DriverFill
from zadza.notifications.events import EventType, publish_event
from zadza.redemptions.activity import build_fill_entry
from zadza.redemptions.charges import charge_owner, write_off_litres
from zadza.redemptions.holds import collect_and_pay, update_payout
from zadza.redemptions.limits import adjust_session_usage
from zadza.redemptions.locks import lock_own_pass, lock_redemption
from zadza.redemptions.models import HoldDecision, Redemption, Resolution
from zadza.redemptions.notifications import notify_of_charge
from zadza.redemptions.station_outcomes import mail_outcome
from zadza.stations.prices import PriceHistory


@transaction.atomic
def resolve_conflict(redemption_id: UUID, resolution: Resolution, *, grade: str = "") -> Redemption:
    """Apply an operator's decision. `grade` is needed to pay for an unreadable code."""
    redemption = lock_redemption(redemption_id)
    if not redemption.is_open_conflict:
        raise ConflictError("conflict_not_open", "This fill is not an open conflict.")
    if resolution == Resolution.DECLINED:
        redemption.resolution = resolution
        redemption.changed_at = timezone.now()
        redemption.save()
    else:
        _pay_station(redemption, resolution, grade)
    mail_outcome(redemption)
    publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
    return redemption


def _pay_station(redemption: Redemption, resolution: Resolution, grade: str) -> None:
    if not redemption.grade:
        _assign_grade(redemption, grade)
    redemption.hold_decision = HoldDecision.PAID
    if resolution == Resolution.CHARGED:
        _charge_after_review(redemption)
    else:
        write_off_litres(redemption)
        update_payout(redemption)


def _charge_after_review(redemption: Redemption) -> None:
    owner = redemption.owner
    if owner is None:
        raise ConflictError("owner_unknown", "The code was unreadable, so no owner can be charged.")
    if owner.is_deleted:
        raise ConflictError("account_deleted", "A deleted account can’t be charged.")
    charge_owner(redemption, owner.id, lock_own_pass(redemption))
    adjust_session_usage(redemption, redemption.litres)
    redemption.save()
    driver_fill = DriverFill.objects.filter(redemption=redemption).first()
    build_fill_entry(redemption, person_name=driver_fill.driver_name if driver_fill else "").save()
    collect_and_pay([owner.id], [redemption])
    notify_of_charge(redemption, owner)


def _assign_grade(redemption: Redemption, grade: str) -> None:
    redemption.grade = grade
    redemption.price_per_litre = PriceHistory().find_redemption_price(grade, redemption.redeemed_at)
    if redemption.price_per_litre is None:
        raise ConflictError("grade_unknown", "The code was unreadable. Choose the grade dispensed.")

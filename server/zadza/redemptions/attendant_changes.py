"""The limits within which an attendant can reverse or correct their own redemption."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.models import Restriction
from zadza.common.errors import ConflictError, ForbiddenError, NotFoundError
from zadza.common.quantities import format_litres
from zadza.fleets.driver_fills import find_correction_terms
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.limits import load_fill_limits
from zadza.redemptions.locks import lock_redemption
from zadza.redemptions.models import Redemption, RedemptionMode, RedemptionStatus
from zadza.redemptions.reversals import reverse_redemption
from zadza.redemptions.station_attendants import StationAttendant
from zadza.redemptions.station_outcomes import mail_outcome

CHANGE_PERIOD = timedelta(minutes=15)


@dataclass(frozen=True)
class Upload:
    """How a queued change arrived. `earliest_time` bounds the time that its device claims."""

    uploader_id: UUID
    earliest_time: datetime


@transaction.atomic
def reverse_own_redemption(
    attendant: StationAttendant, redemption_id: UUID, *, at: datetime, upload: Upload | None = None
) -> Redemption:
    """Reversing it again changes nothing."""
    redemption = _lock_own_redemption(attendant, redemption_id)
    if redemption.status == RedemptionStatus.REVERSED:
        return redemption
    _require_other_owner(redemption, upload)
    if _is_late(redemption, at, upload):
        raise ConflictError(
            "reversal_period_over", "After 15 minutes, only Zadza support can reverse a fill."
        )
    reversed_redemption = reverse_redemption(redemption_id, frees_code=True)
    _mail_conflict_change(redemption, reversed_redemption)
    return reversed_redemption


@transaction.atomic
def correct_own_redemption(
    attendant: StationAttendant,
    redemption_id: UUID,
    litres: Decimal,
    *,
    at: datetime,
    upload: Upload | None = None,
) -> Redemption:
    """A repeated correction, or one that is older than the last, changes nothing."""
    redemption = _lock_own_redemption(attendant, redemption_id)
    is_outdated = redemption.corrected_at is not None and at <= redemption.corrected_at
    if is_outdated or litres == redemption.litres:
        return redemption
    _require_other_owner(redemption, upload)
    if _is_late(redemption, at, upload):
        raise ConflictError("change_period_over", "Only Zadza support can change this fill now.")
    if redemption.is_decided:
        raise ConflictError("fill_decided", "Zadza has already decided on this fill.")
    if litres > redemption.litres:
        _require_within_limits(redemption, litres)
    can_create_debt = redemption.mode == RedemptionMode.OFFLINE or litres < redemption.litres
    corrected_redemption = correct_redemption(
        redemption_id, litres, corrected_at=at, can_create_debt=can_create_debt
    )
    _mail_conflict_change(redemption, corrected_redemption)
    return corrected_redemption


def _mail_conflict_change(previous: Redemption, changed: Redemption) -> None:
    """A station is mailed each conflict, so it is also mailed a change that makes or alters one."""
    if RedemptionStatus.REJECTED_CONFLICT in (previous.status, changed.status):
        mail_outcome(changed)


def _is_late(redemption: Redemption, at: datetime, upload: Upload | None) -> bool:
    changed_at = max(at, upload.earliest_time) if upload else at
    return changed_at - redemption.redeemed_at > CHANGE_PERIOD


def _require_other_owner(redemption: Redemption, upload: Upload | None) -> None:
    """An attendant can upload in a colleague's name, and the colleague can have served them."""
    if upload and upload.uploader_id == redemption.owner_id:
        raise ForbiddenError("own_pass", "You can’t change a fill on your own pass.")


def _lock_own_redemption(attendant: StationAttendant, redemption_id: UUID) -> Redemption:
    own_redemptions = Redemption.objects.filter(attendant=attendant.user, station=attendant.station)
    if not own_redemptions.filter(id=redemption_id).exists():
        raise NotFoundError("redemption_not_found", "We couldn’t find that fill.")
    return lock_redemption(redemption_id)


def _require_within_limits(redemption: Redemption, litres: Decimal) -> None:
    cap = redemption.offline_cap_litres
    if cap is not None and litres > cap:
        raise ConflictError("over_offline_cap", f"The offline limit was {format_litres(cap)}.")
    session_id = redemption.session_id
    limits = load_fill_limits(
        owner_cap=redemption.limit_litres,
        driver_terms=find_correction_terms(redemption),
        restriction=Restriction.objects.filter(session=session_id).first() if session_id else None,
        at=redemption.redeemed_at,
    )
    if limits.session_allowance is not None:
        limits = replace(limits, session_allowance=limits.session_allowance + redemption.litres)
    if refusal := limits.find_refusal(litres):
        raise refusal

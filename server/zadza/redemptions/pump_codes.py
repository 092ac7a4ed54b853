"""An attendant shows a code, and the customer scans it to offer one of their passes."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.common.errors import ConflictError, NotFoundError
from zadza.notifications.events import EventType, publish_event
from zadza.passes.guards import build_not_found_error
from zadza.redemptions.code_facts import lock_code_facts
from zadza.redemptions.models import PumpCode
from zadza.redemptions.online import require_fillable
from zadza.redemptions.pass_codes import read_qr_code
from zadza.redemptions.station_attendants import StationAttendant

PUMP_CODE_LIFETIME = timedelta(minutes=10)


def create_pump_code(attendant: StationAttendant) -> PumpCode:
    return PumpCode.objects.create(
        attendant=attendant.user,
        station=attendant.station,
        expires_at=timezone.now() + PUMP_CODE_LIFETIME,
    )


def get_pump_code(pump_code_id: UUID) -> PumpCode:
    return _get_unexpired(PumpCode.objects.all(), pump_code_id)


def get_own_pump_code(attendant_id: UUID, pump_code_id: UUID) -> PumpCode:
    return _get_unexpired(PumpCode.objects.filter(attendant_id=attendant_id), pump_code_id)


@transaction.atomic
def offer_pass(*, owner_id: UUID, pump_code_id: UUID, pass_code: str) -> PumpCode:
    """Hand `pass_code` to the attendant, whose look-up then reserves the pass."""
    pump_code = get_pump_code(pump_code_id)
    facts = lock_code_facts(read_qr_code(pass_code), pump_code.attendant_id, at=timezone.now())
    if facts.owner.id != owner_id:
        raise build_not_found_error()
    # Another offer can have committed while this request waited for the attendant's lock.
    pump_code = get_pump_code(pump_code_id)
    if pump_code.pass_code == pass_code:
        return pump_code
    if pump_code.pass_code:
        raise ConflictError("pump_code_used", "This code was used. Ask for a new one.")
    require_fillable(facts, StationAttendant(pump_code.attendant, pump_code.station))
    pump_code.pass_code = pass_code
    pump_code.save(update_fields=["pass_code"])
    publish_event(pump_code.attendant_id, EventType.OFFER, pumpCodeId=pump_code.id)
    return pump_code


def delete_expired_pump_codes() -> None:
    PumpCode.objects.filter(expires_at__lte=timezone.now()).delete()


def _get_unexpired(pump_codes: QuerySet[PumpCode], pump_code_id: UUID) -> PumpCode:
    pump_code = pump_codes.filter(id=pump_code_id, expires_at__gt=timezone.now()).first()
    if pump_code is None:
        raise NotFoundError("pump_code_unknown", "That code has expired. Ask for a new one.")
    return pump_code

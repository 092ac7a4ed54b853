"""Driver passes. Every change holds the owner's lock and then the pass's."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError
from zadza.fleets.driver_sms import CodeSender, send_revocation_notice
from zadza.fleets.models import Assignment, AssignmentStatus, Batch, Recipient
from zadza.notifications.events import EventType, publish_event
from zadza.passes.codes import replace_code
from zadza.passes.guards import build_not_found_error, require_unreserved, require_usable
from zadza.passes.models import FuelPass, RevocationReason


def assign_pass(fuel_pass: FuelPass, recipient: Recipient, batch: Batch) -> None:
    """Assign a pass that this transaction created, whose code nobody has seen yet."""
    _set_driver(fuel_pass, phone=recipient.phone, plate=recipient.plate)
    Assignment.objects.create(
        batch=batch,
        recipient=recipient,
        recipient_name=recipient.name,
        fuel_pass=fuel_pass,
        litres=fuel_pass.remaining_litres,
        plate=recipient.plate,
    )
    _record_activity(ActivityType.ASSIGN, fuel_pass, recipient)


@transaction.atomic
def revoke_assignment(*, owner_id: UUID, pass_id: UUID) -> Assignment:
    """Return a driver pass to its owner under a new code. Revoking it again changes nothing."""
    owner = lock_existing_user(owner_id)
    assignment = _lock_assignment(owner_id, pass_id)
    if assignment.ended_at is None:
        _end_assignment(owner, assignment)
        publish_event(owner_id, EventType.PASSES)
    return assignment


@transaction.atomic
def resend_code(*, owner_id: UUID, pass_id: UUID) -> None:
    owner = lock_existing_user(owner_id)
    assignment = _lock_assignment(owner_id, pass_id)
    if assignment.ended_at:
        raise ConflictError("assignment_revoked", "You have taken this pass back.")
    require_usable(assignment.fuel_pass)
    CodeSender(owner).send_code(assignment.fuel_pass, assignment.recipient)


def end_assignments(owner: User, recipient: Recipient) -> None:
    """End them all, consumed ones too: a reversal would make their codes work again."""
    for assignment in _lock_passes(recipient.assignments.filter(ended_at=None)):
        _end_assignment(owner, assignment)
    publish_event(owner.id, EventType.PASSES)


def update_plate(recipient: Recipient) -> None:
    """Show attendants the recipient's current plate on the passes that they can still use."""
    for assignment in _lock_passes(recipient.assignments.filter(ended_at=None)):
        if assignment.status == AssignmentStatus.ACTIVE:
            _set_driver(assignment.fuel_pass, phone=recipient.phone, plate=recipient.plate)
            assignment.plate = recipient.plate
            assignment.save(update_fields=["plate"])


def _lock_assignment(owner_id: UUID, pass_id: UUID) -> Assignment:
    assignments = Assignment.objects.filter(batch__owner_id=owner_id, fuel_pass_id=pass_id)
    if locked_assignments := _lock_passes(assignments):
        return locked_assignments[0]
    raise build_not_found_error()


def _lock_passes(assignments: QuerySet[Assignment]) -> list[Assignment]:
    rows = assignments.select_related("fuel_pass", "recipient").order_by("fuel_pass_id")
    return list(rows.select_for_update(no_key=True, of=["fuel_pass"]))


def _end_assignment(owner: User, assignment: Assignment) -> None:
    fuel_pass = assignment.fuel_pass
    if fuel_pass.is_usable:
        require_unreserved(fuel_pass)
        send_revocation_notice(owner, fuel_pass, assignment.recipient)
        _record_activity(ActivityType.TAKE_BACK, fuel_pass, assignment.recipient)
        assignment.returned_litres = fuel_pass.remaining_litres
    assignment.final_status = AssignmentStatus.REVOKED if fuel_pass.is_usable else assignment.status
    assignment.ended_at = timezone.now()
    assignment.save(update_fields=["final_status", "ended_at", "returned_litres"])
    replace_code(fuel_pass, RevocationReason.DRIVER_CHANGE)
    _set_driver(fuel_pass, phone="", plate="")


def _set_driver(fuel_pass: FuelPass, *, phone: str, plate: str) -> None:
    fuel_pass.driver_phone = phone
    fuel_pass.driver_plate = plate
    fuel_pass.save(update_fields=["driver_phone", "driver_plate"])


def _record_activity(
    activity_type: ActivityType, fuel_pass: FuelPass, recipient: Recipient
) -> None:
    ActivityEntry.objects.create(
        user_id=fuel_pass.owner_id,
        type=activity_type,
        ref_id=fuel_pass.id,
        grade=fuel_pass.grade,
        litres=fuel_pass.remaining_litres,
        details={
            "passId": str(fuel_pass.id),
            "personName": recipient.name,
            "recipientId": str(recipient.id),
        },
    )

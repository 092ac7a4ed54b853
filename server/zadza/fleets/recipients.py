from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.common.errors import ConflictError, DomainError
from zadza.fleets.assignments import end_assignments, update_plate
from zadza.fleets.models import Recipient, build_active_filter
from zadza.fleets.selectors import get_recipient, list_recipients

MAX_RECIPIENT_COUNT = 1000


@transaction.atomic
def create_recipient(*, owner_id: UUID, name: str, phone: str, plate: str) -> Recipient:
    """Save a recipient. The number of a removed recipient gets its history back."""
    owner = lock_existing_user(owner_id)
    _require_unused_number(owner, phone)
    if list_recipients(owner_id).count() >= MAX_RECIPIENT_COUNT:
        raise ConflictError(
            "recipient_limit", f"You can save {MAX_RECIPIENT_COUNT} recipients. Remove one first."
        )
    removed_recipient = owner.recipients.filter(phone=phone).order_by("created_at").last()
    recipient = removed_recipient or Recipient(owner=owner, phone=phone)
    recipient.name, recipient.plate, recipient.is_removed = name, plate, False
    recipient.save()
    return recipient


@transaction.atomic
def update_recipient(
    *, owner_id: UUID, recipient_id: UUID, name: str, phone: str, plate: str
) -> Recipient:
    owner = lock_existing_user(owner_id)
    recipient = get_recipient(owner_id, recipient_id)
    if phone != recipient.phone:
        _require_unused_number(owner, phone)
        _require_no_active_pass(recipient)
        end_assignments(owner, recipient)
    recipient.name, recipient.phone, recipient.plate = name, phone, plate
    recipient.save()
    update_plate(recipient)
    return recipient


@transaction.atomic
def remove_recipient(*, owner_id: UUID, recipient_id: UUID) -> None:
    """Take back the recipient's driver passes. Their batches and fills stay in the history."""
    owner = lock_existing_user(owner_id)
    recipient = get_recipient(owner_id, recipient_id)
    end_assignments(owner, recipient)
    if recipient.assignments.exists() or recipient.gifts.exists():
        recipient.is_removed = True
        recipient.save(update_fields=["is_removed"])
    else:
        recipient.delete()


def _require_unused_number(owner: User, phone: str) -> None:
    if phone == owner.phone:
        message = "That is your own number."
        raise DomainError("recipient_is_owner", message, fields={"phone": message})
    if recipient := list_recipients(owner.id).filter(phone=phone).first():
        message = f"That number is already saved as {recipient.name}."
        raise ConflictError(
            "recipient_exists", message, fields={"phone": message}, details={"name": recipient.name}
        )


def _require_no_active_pass(recipient: Recipient) -> None:
    if recipient.assignments.filter(build_active_filter()).exists():
        message = "The old number still has a code. Take back this driver’s passes first."
        raise ConflictError("recipient_has_passes", message, fields={"phone": message})

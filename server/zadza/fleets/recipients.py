from typing import Any
from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.accounts.restrictions import require_unrestricted_session
from zadza.common.errors import ConflictError, DomainError
from zadza.fleets.assignments import end_assignments, update_plate
from zadza.fleets.models import Recipient, build_active_filter
from zadza.fleets.selectors import get_recipient, list_recipients

MAX_RECIPIENT_COUNT = 1000

_HISTORY_FIELDS = ["id", "created_at", "last_grade", "last_litres", "last_sent_at"]
# Changing one of these could release more fuel than a restricted session's allowance.
_PROTECTED_FIELDS = {"phone", "fill_limit_litres", "daily_limit_litres"}


def build_limit_error() -> ConflictError:
    return ConflictError(
        "recipient_limit", f"You can save {MAX_RECIPIENT_COUNT} recipients. Remove one first."
    )


@transaction.atomic
def create_recipient(*, owner_id: UUID, phone: str, **fields: Any) -> Recipient:
    """Save a recipient. The number of a removed recipient gets its history back."""
    owner = lock_existing_user(owner_id)
    _require_unused_number(owner, phone)
    if list_recipients(owner_id).count() >= MAX_RECIPIENT_COUNT:
        raise build_limit_error()
    recipient = Recipient(owner=owner, phone=phone, **fields)
    if removed_recipient := owner.recipients.filter(phone=phone).order_by("created_at").last():
        for name in _HISTORY_FIELDS:
            setattr(recipient, name, getattr(removed_recipient, name))
    recipient.save(force_update=removed_recipient is not None)
    return recipient


@transaction.atomic
def update_recipient(
    *, owner_id: UUID, recipient_id: UUID, session_id: UUID | None = None, **values: Any
) -> Recipient:
    owner = lock_existing_user(owner_id)
    recipient = get_recipient(owner_id, recipient_id)
    changed_fields = {name for name, value in values.items() if value != getattr(recipient, name)}
    if session_id and changed_fields & _PROTECTED_FIELDS:
        require_unrestricted_session(session_id)
    if "phone" in changed_fields:
        _require_unused_number(owner, values["phone"])
        _require_no_active_pass(recipient)
        end_assignments(owner, recipient)
    for name, value in values.items():
        setattr(recipient, name, value)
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
        message = "The old number still has a code. Take back their fuel first."
        raise ConflictError("recipient_has_passes", message, fields={"phone": message})

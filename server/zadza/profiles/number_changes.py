from contextlib import suppress
from functools import partial
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import CodePurpose, SmsCode, User
from zadza.accounts.one_time_codes import check_code, consume_code
from zadza.accounts.passkeys import require_own_passkey
from zadza.common.errors import ConflictError, DomainError
from zadza.common.localization import SmsText
from zadza.common.phones import PHONE_ENDING_LENGTH
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.profiles.change_cancellations import cancel_pending_changes
from zadza.profiles.models import ChangeStatus
from zadza.transfers.closing import claim_transfer
from zadza.transfers.selectors import list_incoming_transfers

OLD_NUMBER_SMS = SmsText(
    "Zadza: your account moved to the number ending in {ending}. If you did not ask for "
    "this, contact support now."
)
NEW_NUMBER_SMS = SmsText(
    "Zadza: your account and its fuel are now on this number. Use it to sign in."
)
SUSPENDED_NEW_NUMBER_SMS = SmsText(
    "Zadza: your account and its fuel are now on this number. You cannot sign in until support "
    "opens it again."
)


def change_own_number(
    user: User,
    *,
    phone: str,
    new_number_code: str,
    idempotency_key: str,
    old_number_code: str = "",
    credential: dict[str, Any] | None = None,
) -> None:
    """Needs `old_number_code` or a passkey's `credential`. Call it outside a transaction."""
    check_field = partial(_check_field_code, idempotency_key=idempotency_key)
    codes = [check_field("newNumberCode", CodePurpose.NEW_NUMBER, phone, new_number_code)]
    if credential:
        require_own_passkey(user, credential)
    else:
        codes.append(
            check_field("oldNumberCode", CodePurpose.OLD_NUMBER, str(user.phone), old_number_code)
        )
    require_unused_number(phone)
    claim_waiting_fuel(user)
    with transaction.atomic():
        move_account(user.id, phone)
        for sms_code in codes:
            consume_code(sms_code)


def require_unused_number(phone: str) -> None:
    if User.objects.filter(phone=phone).exists():
        raise _build_number_in_use_error()


def claim_waiting_fuel(user: User) -> None:
    """Claim what was sent to the old number, so that its next holder cannot.

    Each claim locks its sender, so call this before taking the user's lock.
    """
    for transfer in list_incoming_transfers(user):
        # The sender may have just cancelled it, or be suspended.
        with suppress(ConflictError):
            claim_transfer(user_id=user.id, claim_token=transfer.claim_token)


@transaction.atomic
def move_account(user_id: UUID, new_phone: str) -> None:
    user = lock_existing_user(user_id)
    try:
        User.objects.filter(id=user_id).update(phone=new_phone)
    except IntegrityError:
        raise _build_number_in_use_error() from None
    # What `claim_waiting_fuel` could not claim must not wait for the old number's next holder.
    list_incoming_transfers(user).update(expires_at=timezone.now())
    same_change = user.scheduled_changes.filter(status=ChangeStatus.PENDING, new_phone=new_phone)
    same_change.update(status=ChangeStatus.COMPLETED)
    cancel_pending_changes(user)
    ending = new_phone[-PHONE_ENDING_LENGTH:]
    queue_sms(phone=user.phone, text=OLD_NUMBER_SMS.render(user.language, ending=ending))
    new_number_sms = SUSPENDED_NEW_NUMBER_SMS if user.is_suspended else NEW_NUMBER_SMS
    queue_sms(phone=new_phone, text=new_number_sms.render(user.language))
    publish_event(user_id, EventType.SESSIONS)


def _check_field_code(
    field_name: str, purpose: CodePurpose, phone: str, code: str, idempotency_key: str
) -> SmsCode:
    """As `check_code`, with `field_name` in the refusal's `fields`."""
    try:
        return check_code(purpose, phone, code, idempotency_key)
    except DomainError as error:
        error.fields = {field_name: error.message}
        raise


def _build_number_in_use_error() -> ConflictError:
    return ConflictError("number_in_use", "That number has its own Zadza account.")

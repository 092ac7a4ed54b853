import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, TextChoices
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from zadza.accounts.code_limits import MAX_ATTEMPTS, check_code_limits, get_destination
from zadza.accounts.models import CodePurpose, Session, SmsCode, User
from zadza.common.errors import DomainError
from zadza.common.localization import SmsText
from zadza.notifications.models import MessageStatus, Priority
from zadza.notifications.outbox import withdraw_message
from zadza.notifications.sms import queue_sms

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
# How long after a code was sent a repeat of the request that used it gets the same result.
REPLAY_PERIOD = timedelta(hours=1)

CODE_TEXTS = {
    CodePurpose.SIGN_IN: SmsText(
        "{code} is your Zadza code. It lasts {minutes} minutes. Never share it."
    ),
    CodePurpose.NEW_NUMBER: SmsText(
        "{code} moves a Zadza account to this number. It lasts {minutes} minutes. Never share it."
    ),
    CodePurpose.OLD_NUMBER: SmsText(
        "{code} moves your Zadza account and its fuel to another number. It lasts {minutes} "
        "minutes. Never share it."
    ),
    CodePurpose.DELETION: SmsText(
        "{code} deletes your Zadza account. It lasts {minutes} minutes. Never share it."
    ),
}


class DeliveryStatus(TextChoices):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    UNCONFIRMED = "unconfirmed", "The gateway did not answer, and the SMS is not repeated"
    CUSTOMERS_ONLY = "customers_only", "Sent only if the number has an account"


@transaction.atomic
def send_code(purpose: CodePurpose, phone: str, *, language: str, client_address: str) -> SmsCode:
    """Replace the number's code for `purpose`, and queue its SMS.

    If only customers can get one, any other number gets a row that no code matches, and no SMS.
    """
    is_open_to_all = check_code_limits(phone=phone, purpose=purpose, client_address=client_address)
    replaced_code = _list_codes(purpose, phone).order_by("created_at").last()
    if replaced_code and replaced_code.message:
        withdraw_message(replaced_code.message)
    sms_code = SmsCode(
        phone=phone,
        destination=get_destination(phone),
        purpose=purpose,
        client_address=client_address,
        is_for_customers_only=not is_open_to_all and purpose != CodePurpose.OLD_NUMBER,
    )
    if is_open_to_all or User.objects.filter(phone=phone).exists():
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        text = CODE_TEXTS[purpose].render(language, code=code, minutes=CODE_LIFETIME.seconds // 60)
        sms_code.code_hash = _hash_code(phone, code)
        sms_code.message = queue_sms(
            phone=phone, text=text, priority=Priority.SIGN_IN, lifetime=CODE_LIFETIME
        )
    sms_code.save()
    return sms_code


def get_delivery_status(sms_code: SmsCode) -> DeliveryStatus:
    """`SENT` means that the SMS gateway accepted the message."""
    if sms_code.is_for_customers_only:
        return DeliveryStatus.CUSTOMERS_ONLY
    status = sms_code.message.status if sms_code.message else None
    if status == MessageStatus.SENT:
        return DeliveryStatus.SENT
    if sms_code.message and sms_code.message.has_unconfirmed_attempt:
        return DeliveryStatus.UNCONFIRMED
    if status == MessageStatus.PENDING and not _has_expired(sms_code):
        return DeliveryStatus.SENDING
    return DeliveryStatus.FAILED


def check_code(purpose: CodePurpose, phone: str, code: str, idempotency_key: str = "") -> SmsCode:
    """Return the row of a correct code, for `consume_code`, or raise.

    A wrong `code` that is repeated under the same `idempotency_key` counts as one attempt.
    Call it outside a transaction: a rollback would erase the count of wrong attempts.
    """
    code_hash = _hash_code(phone, code)
    codes = _list_codes(purpose, phone)
    with transaction.atomic():
        sms_code = codes.select_for_update().order_by("created_at").last()
        if not sms_code or sms_code.is_used or _has_expired(sms_code):
            raise _build_expired_error()
        if sms_code.wrong_attempt_count >= MAX_ATTEMPTS:
            raise DomainError("otp_attempts_exceeded", "Too many wrong codes. Ask for a new one.")
        if constant_time_compare(sms_code.code_hash, code_hash):
            return sms_code
        if codes.filter(code_hash=code_hash).exists():
            raise DomainError("otp_replaced", "A new request replaced that code.")
        attempt_hash = _hash_code(phone, f"{code}:{idempotency_key}")
        if not idempotency_key or attempt_hash != sms_code.wrong_attempt_hash:
            sms_code.wrong_attempt_count += 1
            sms_code.wrong_attempt_hash = attempt_hash
            sms_code.save(update_fields=["wrong_attempt_count", "wrong_attempt_hash"])
    details = {"attemptsLeft": MAX_ATTEMPTS - sms_code.wrong_attempt_count}
    raise DomainError("otp_incorrect", "That code isn’t right.", details=details)


def consume_code(sms_code: SmsCode, *, session: Session | None = None) -> None:
    """Mark a checked code as used, in the transaction of the action that it allows."""
    unused_code = SmsCode.objects.filter(id=sms_code.id, is_used=False)
    if not unused_code.update(is_used=True, session=session):
        raise _build_expired_error()


def is_used_code(purpose: CodePurpose, phone: str, code: str) -> bool:
    """Whether `code` allowed an action, and was sent within `REPLAY_PERIOD`."""
    return _list_replayable_codes(purpose, phone, code).exists()


def find_code_session(phone: str, code: str, installation_id: UUID | None) -> Session | None:
    """Return the session that this installation already started with `code`."""
    if installation_id is None:
        return None
    session_ids = _list_replayable_codes(CodePurpose.SIGN_IN, phone, code).values("session")
    return Session.objects.filter(id__in=session_ids, installation_id=installation_id).first()


def _list_replayable_codes(purpose: CodePurpose, phone: str, code: str) -> QuerySet[SmsCode]:
    return _list_codes(purpose, phone).filter(
        code_hash=_hash_code(phone, code),
        is_used=True,
        created_at__gt=timezone.now() - REPLAY_PERIOD,
    )


def _list_codes(purpose: CodePurpose, phone: str) -> QuerySet[SmsCode]:
    return SmsCode.objects.filter(phone=phone, purpose=purpose)


def _has_expired(sms_code: SmsCode) -> bool:
    return timezone.now() >= sms_code.created_at + CODE_LIFETIME


def _build_expired_error() -> DomainError:
    return DomainError("otp_expired", "That code has expired. Ask for a new one.")


def _hash_code(phone: str, code: str) -> str:
    return salted_hmac("one-time-code", f"{phone}:{code}", algorithm="sha256").hexdigest()

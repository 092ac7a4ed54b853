import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from zadza.accounts.models import OneTimeCode
from zadza.common.errors import DomainError
from zadza.common.rate_limits import require_window_capacity
from zadza.notifications.models import Priority
from zadza.notifications.sms import SmsTemplate, queue_sms

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 5
MAX_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=30)
REQUEST_LIMITS = {timedelta(hours=1): 5, timedelta(days=1): 15}

CODE_SMS = SmsTemplate(
    en="{code} is your Zadza code. It lasts {minutes} minutes. Never share it.",
    sn="{code} ndiyo kodhi yako yeZadza. Inoshanda kwemaminitsi {minutes}. Usaipa mumwe munhu.",
    nd="{code} yikhodi yakho yeZadza. Isebenza imizuzu engu-{minutes}. Ungayiphi muntu.",
)


@transaction.atomic
def send_one_time_code(*, phone: str, language: str) -> None:
    """Replace the number's code, and queue its SMS."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    _store_code(phone, _hash_code(phone, code))
    queue_sms(
        phone=phone,
        text=CODE_SMS.render(language, code=code, minutes=CODE_LIFETIME_MINUTES),
        priority=Priority.SIGN_IN,
        lifetime=timedelta(minutes=CODE_LIFETIME_MINUTES),
    )


def verify_one_time_code(*, phone: str, code: str) -> None:
    """Consume the number's code, or raise. Call it outside a transaction, so attempts persist."""
    with transaction.atomic():
        record = OneTimeCode.objects.select_for_update().filter(phone=phone).first()
        oldest_valid_time = timezone.now() - timedelta(minutes=CODE_LIFETIME_MINUTES)
        if record is None or not record.code_hash or record.sent_at <= oldest_valid_time:
            raise DomainError("otp_expired", "That code has expired. Ask for a new one.")
        if record.attempt_count >= MAX_ATTEMPTS:
            raise DomainError("otp_attempts_exceeded", "Too many wrong codes. Ask for a new one.")
        is_correct = constant_time_compare(record.code_hash, _hash_code(phone, code))
        record.attempt_count += 1
        if is_correct:
            record.code_hash = ""
        record.save()
    if not is_correct:
        details = {"attemptsLeft": MAX_ATTEMPTS - record.attempt_count}
        raise DomainError("otp_incorrect", "That code isn’t right.", details=details)


@transaction.atomic
def _store_code(phone: str, code_hash: str) -> None:
    record, _ = OneTimeCode.objects.select_for_update().get_or_create(phone=phone)
    _check_request_limits(record)
    now = timezone.now()
    recent_times = [time for time in record.request_times if now - time < max(REQUEST_LIMITS)]
    record.request_times = [*recent_times, now]
    record.code_hash = code_hash
    record.attempt_count = 0
    record.sent_at = now
    record.save()


def _check_request_limits(record: OneTimeCode) -> None:
    for window, max_count in REQUEST_LIMITS.items():
        require_window_capacity(
            record.request_times,
            max_count=max_count,
            window=window,
            code="otp_request_limit",
            message="You’ve asked for too many codes. Try again later.",
        )
    if record.code_hash:
        require_window_capacity(
            [record.sent_at],
            max_count=1,
            window=RESEND_INTERVAL,
            code="otp_resend_too_soon",
            message="We’ve just sent you a code. Wait a moment before asking again.",
        )


def _hash_code(phone: str, code: str) -> str:
    return salted_hmac("one-time-code", f"{phone}:{code}", algorithm="sha256").hexdigest()

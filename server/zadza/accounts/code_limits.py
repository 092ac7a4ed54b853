"""Limits on sending one-time codes. A refused request or a failed SMS counts against none.

No result here depends on whether the number has an account, so that no response reveals that.
"""

from datetime import timedelta
from decimal import Decimal

import phonenumbers
from django.conf import settings
from django.db.models import Q, QuerySet
from django.utils import timezone

from zadza.accounts.models import CodeBudget, CodePurpose, Destination, SmsCode, User
from zadza.common.errors import DomainError, RateLimitError
from zadza.common.phones import DEFAULT_REGION
from zadza.common.rate_limits import require_window_capacity
from zadza.common.times import get_day_start
from zadza.notifications.mail import alert_operators
from zadza.notifications.models import MessageStatus

MAX_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=30)
# The longer window is first, so that a refusal states the whole wait.
PHONE_LIMITS = {timedelta(days=1): 15, timedelta(hours=1): 5}
ADDRESS_WINDOW = timedelta(hours=1)
# Numbers with no account can use this share of a daily cap. The rest is kept for customers.
NEW_NUMBER_SHARE = Decimal("0.8")

UNSENT_STATUSES = [MessageStatus.FAILED, MessageStatus.WITHDRAWN]


def get_destination(phone: str) -> Destination:
    return Destination.LOCAL if _get_country(phone) == DEFAULT_REGION else Destination.FOREIGN


def check_code_limits(*, phone: str, purpose: str, client_address: str) -> bool:
    """Raise if a limit refuses another code. Return whether a number with no account can get it.

    Call it in the transaction that stores the code.
    """
    is_new_number = purpose == CodePurpose.NEW_NUMBER
    is_listed = _get_country(phone) in settings.CODE_COUNTRIES
    if not is_listed and (is_new_number or not _has_customer_with_calling_code(phone)):
        raise DomainError("country_not_supported", "We can’t send codes to that country.")
    budget, _ = CodeBudget.objects.select_for_update().get_or_create(
        day=timezone.localdate(), destination=get_destination(phone)
    )
    _require_phone_capacity(phone, purpose)
    _require_capacity(
        _list_unfailed_codes().filter(client_address=client_address),
        max_count=settings.CODES_PER_ADDRESS_PER_HOUR,
        window=ADDRESS_WINDOW,
        error_code="otp_address_limit",
    )
    has_open_budget = _check_budget(budget, is_new_number=is_new_number)
    return is_listed and has_open_budget


def _has_customer_with_calling_code(phone: str) -> bool:
    prefix = f"+{phonenumbers.parse(phone).country_code}"
    return User.objects.filter(phone__startswith=prefix).exists()


def _get_country(phone: str) -> str | None:
    return phonenumbers.region_code_for_number(phonenumbers.parse(phone))


def _list_unfailed_codes() -> QuerySet[SmsCode]:
    return SmsCode.objects.exclude(message__status__in=UNSENT_STATUSES)


def _require_phone_capacity(phone: str, purpose: str) -> None:
    # The new code withdraws a pending one. An unsent code that someone tried to guess still
    # counts, or an outage of the gateway would lift the limit on guesses.
    is_unsent = Q(message__status__in=[*UNSENT_STATUSES, MessageStatus.PENDING])
    codes = SmsCode.objects.filter(phone=phone).exclude(is_unsent & Q(wrong_attempt_count=0))
    for window, max_count in PHONE_LIMITS.items():
        _require_capacity(codes, max_count=max_count, window=window, error_code="otp_request_limit")
    usable_codes = _list_unfailed_codes().filter(
        phone=phone, purpose=purpose, is_used=False, wrong_attempt_count__lt=MAX_ATTEMPTS
    )
    try:
        _require_capacity(
            usable_codes, max_count=1, window=RESEND_INTERVAL, error_code="otp_resend_too_soon"
        )
    except RateLimitError as error:
        error.details = {**error.details, "codeId": usable_codes.latest("created_at").id}
        raise


def _require_capacity(
    codes: QuerySet[SmsCode], *, max_count: int, window: timedelta, error_code: str
) -> None:
    recent_codes = codes.filter(created_at__gt=timezone.now() - window)
    require_window_capacity(
        recent_codes.values_list("created_at", flat=True),
        max_count=max_count,
        window=window,
        code=error_code,
        message="We can’t send another code yet. Try again later.",
    )


def _check_budget(budget: CodeBudget, *, is_new_number: bool) -> bool:
    """Raise at the daily cap. Return whether the share of numbers with no account has room."""
    price = settings.CODE_BUDGETS[budget.destination]["price"]
    daily_cap = settings.CODE_BUDGETS[budget.destination]["daily_cap"]
    new_number_cap = daily_cap * NEW_NUMBER_SHARE
    day_start = get_day_start(timezone.localdate())
    codes = _list_unfailed_codes().filter(destination=budget.destination, created_at__gte=day_start)
    spending = (codes.exclude(code_hash="").count() + 1) * price
    if spending > (new_number_cap if is_new_number else daily_cap):
        delay = day_start + timedelta(days=1) - timezone.now()
        raise RateLimitError(
            "otp_daily_cap", "We can’t send more codes today.", retry_after_seconds=delay.seconds
        )
    if spending + price > new_number_cap and not budget.is_alert_sent:
        budget.is_alert_sent = True
        budget.save(update_fields=["is_alert_sent"])
        alert_operators(
            subject=f"One-time codes to {budget.destination} numbers are near their daily cap",
            body=f"They cost ${spending:.2f} of ${daily_cap:.2f} today. Until midnight, only "
            "numbers that have an account get a code.",
        )
    return spending <= new_number_cap

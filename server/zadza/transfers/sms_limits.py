"""Bounds the SMS that one account causes. The counts are exact under the sender's lock."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from django.db.models import Count, Min, QuerySet
from django.utils import timezone

from zadza.common.errors import RateLimitError
from zadza.transfers.models import Transfer, TransferChannel
from zadza.transfers.selectors import list_outcomes

WINDOW = timedelta(hours=24)
MAX_SMS_PER_SENDER = 300
MAX_SMS_PER_NUMBER = 10
MAX_OUTCOME_SMS = 20


def require_sms_capacity(sender_id: UUID, to_phone: str) -> None:
    recent_transfers = Transfer.objects.filter(
        sender_id=sender_id, channel=TransferChannel.SMS, created_at__gt=timezone.now() - WINDOW
    )
    _require_fewer_than(
        MAX_SMS_PER_SENDER,
        recent_transfers,
        f"You can send to {MAX_SMS_PER_SENDER} numbers a day. Share a link, or try tomorrow.",
    )
    _require_fewer_than(
        MAX_SMS_PER_NUMBER,
        recent_transfers.filter(to_phone=to_phone),
        f"You can send to one number {MAX_SMS_PER_NUMBER} times a day. "
        "Share a link, or try tomorrow.",
    )


def has_outcome_sms_capacity(sender_id: UUID) -> bool:
    """Whether the outcome just saved gets an SMS. A bulk sender sees the rest in the app."""
    return list_outcomes(sender_id, period=WINDOW).count() <= MAX_OUTCOME_SMS


def _require_fewer_than(max_count: int, transfers: QuerySet[Transfer], message: str) -> None:
    totals = transfers.aggregate(count=Count("id"), oldest=Min("created_at"))
    if totals["count"] >= max_count:
        delay = totals["oldest"] + WINDOW - timezone.now()
        raise RateLimitError(
            "transfer_sms_limit", message, retry_after_seconds=ceil(delay.total_seconds())
        )

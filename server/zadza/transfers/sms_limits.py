"""Bounds the SMS that one account causes. The counts are exact under the sender's lock."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from zadza.common.rate_limits import require_window_capacity
from zadza.transfers.models import Transfer, TransferChannel
from zadza.transfers.selectors import list_outcomes

WINDOW = timedelta(hours=24)
MAX_SMS_PER_SENDER = 300
MAX_SMS_PER_NUMBER = 10
MAX_OUTCOME_SMS = 20
LIMIT_ADVICE = "Share a link, or try tomorrow."


def require_sms_capacity(sender_id: UUID, to_phone: str) -> None:
    recent_transfers = Transfer.objects.filter(
        sender_id=sender_id, channel=TransferChannel.SMS, created_at__gt=timezone.now() - WINDOW
    ).values_list("created_at", "to_phone")
    require_window_capacity(
        (created_at for created_at, _ in recent_transfers),
        max_count=MAX_SMS_PER_SENDER,
        window=WINDOW,
        code="transfer_sms_limit",
        message=f"You can send to {MAX_SMS_PER_SENDER} numbers a day. {LIMIT_ADVICE}",
    )
    require_window_capacity(
        (created_at for created_at, phone in recent_transfers if phone == to_phone),
        max_count=MAX_SMS_PER_NUMBER,
        window=WINDOW,
        code="transfer_sms_limit",
        message=f"You can send to one number {MAX_SMS_PER_NUMBER} times a day. {LIMIT_ADVICE}",
    )


def has_outcome_sms_capacity(sender_id: UUID) -> bool:
    """Whether the outcome just saved gets an SMS. A bulk sender sees the rest in the app."""
    return list_outcomes(sender_id, period=WINDOW).count() <= MAX_OUTCOME_SMS

from collections.abc import Iterable
from datetime import timedelta

from django.utils import timezone

from zadza.notifications.gsm_alphabet import convert_to_gsm
from zadza.notifications.models import Channel, OutboxMessage, Priority
from zadza.notifications.outbox import queue_messages

DEFAULT_LIFETIME = timedelta(days=2)


def queue_sms(
    *,
    phone: str | None,
    text: str,
    priority: Priority = Priority.NOTICE,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> OutboxMessage | None:
    """Add an SMS to the outbox. `phone` is None for a deleted account, which gets nothing."""
    if not phone:
        return None
    message = _build_sms(phone, text, priority, lifetime)
    queue_messages([message])
    return message


def queue_sms_batch(
    messages: Iterable[tuple[str | None, str]], *, priority: Priority = Priority.NOTICE
) -> None:
    """Do `queue_sms` for each `(phone, text)` with one query."""
    queue_messages(
        [_build_sms(phone, text, priority, DEFAULT_LIFETIME) for phone, text in messages if phone]
    )


def _build_sms(phone: str, text: str, priority: Priority, lifetime: timedelta) -> OutboxMessage:
    return OutboxMessage(
        channel=Channel.SMS,
        priority=priority,
        recipient=phone,
        text=convert_to_gsm(text),
        expires_at=timezone.now() + lifetime,
    )

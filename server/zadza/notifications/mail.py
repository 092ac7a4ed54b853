import logging
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from zadza.notifications.models import Channel, OutboxMessage, Priority
from zadza.notifications.outbox import queue_messages

LIFETIME = timedelta(days=3)

logger = logging.getLogger(__name__)


def queue_mail(
    *,
    to: str,
    subject: str,
    body: str,
    priority: Priority = Priority.NOTICE,
    reference: str = "",
    attachment_name: str = "",
    attachment_content: bytes = b"",
) -> None:
    """Add a plain-text mail to the outbox."""
    message = OutboxMessage(
        channel=Channel.MAIL,
        priority=priority,
        reference=reference,
        recipient=to,
        subject=" ".join(subject.split()),
        text=body,
        attachment_name=attachment_name,
        attachment_content=attachment_content,
        expires_at=timezone.now() + LIFETIME,
    )
    queue_messages([message])


def alert_operators(*, subject: str, body: str) -> None:
    """Log `subject`, which must hold no personal data, as an error, and mail `ALERT_EMAILS`."""
    logger.error("Alert: %s", subject)
    for address in settings.ALERT_EMAILS:
        queue_mail(to=address, subject=f"Zadza alert: {subject}", body=body)

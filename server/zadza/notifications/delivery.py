"""Sends the outbox's due messages, and retries those that a gateway did not accept."""

import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.dispatch import Signal
from django.utils import timezone

from zadza.common.service_calls import ServiceBusyError, limit_concurrent_calls
from zadza.notifications.errors import (
    DeliveryError,
    MessageRefusedError,
    PermanentDeliveryError,
    UnconfirmedDeliveryError,
)
from zadza.notifications.gateways import send_message
from zadza.notifications.models import Channel, MessageStatus, OutboxMessage, Priority

# Longer than the gateway's timeouts. After it, the message of a killed worker is due again.
CLAIM_DURATIONS: dict[str, timedelta] = {
    Channel.SMS: timedelta(seconds=30),
    Channel.MAIL: timedelta(minutes=5),
}
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)

# Has the argument `reference`, and is sent in the transaction that marks a message as sent.
message_sent = Signal()

logger = logging.getLogger(__name__)


def list_pending_messages() -> QuerySet[OutboxMessage]:
    return OutboxMessage.objects.filter(status=MessageStatus.PENDING)


def deliver_due_messages(channel: str, *, message_id: UUID | None = None) -> None:
    """Send due messages in priority order, until none is left or the gateway fails."""
    messages = list_pending_messages().filter(channel=channel)
    if message_id:
        messages = messages.filter(id=message_id)
    # When the limit is reached, the threads that hold it send the remaining messages.
    with suppress(ServiceBusyError), limit_concurrent_calls(channel):
        while message := _claim_message(messages):
            try:
                send_message(message)
            except PermanentDeliveryError as error:
                logger.error("Message %s was refused: %s", message, error)
                finish_messages(messages.filter(id=message.id), MessageStatus.FAILED)
            except DeliveryError as error:
                logger.warning("Message %s was not accepted: %s", message, error)
                _schedule_retry(message, error)
                if not isinstance(error, MessageRefusedError):
                    return
            else:
                _record_success(message)


def fail_expired_messages() -> None:
    messages = list_pending_messages().filter(expires_at__lte=timezone.now())
    unconfirmed_messages = messages.filter(has_unconfirmed_attempt=True)
    message_count = finish_messages(unconfirmed_messages, MessageStatus.UNCONFIRMED)
    message_count += finish_messages(messages, MessageStatus.FAILED)
    if message_count:
        logger.error("%d messages expired before a gateway accepted them", message_count)


def finish_messages(messages: QuerySet[OutboxMessage], status: MessageStatus) -> int:
    """Set a final `status`, erase the personal data, and return the number of messages."""
    return messages.update(
        status=status,
        finished_at=timezone.now(),
        recipient="",
        subject="",
        text="",
        attachment_name="",
        attachment_content=b"",
    )


@transaction.atomic
def _claim_message(messages: QuerySet[OutboxMessage]) -> OutboxMessage | None:
    """Postpone the first due message, so that it is sent outside a transaction by one thread."""
    now = timezone.now()
    due_messages = messages.filter(next_attempt_at__lte=now, expires_at__gt=now)
    message = (
        _exclude_out_of_order(due_messages)
        .select_for_update(no_key=True, skip_locked=True)
        .order_by("priority", "next_attempt_at")
        .first()
    )
    if message:
        message.attempt_count += 1
        message.next_attempt_at = now + CLAIM_DURATIONS[message.channel]
        message.save(update_fields=["attempt_count", "next_attempt_at"])
    return message


def _exclude_out_of_order(messages: QuerySet[OutboxMessage]) -> QuerySet[OutboxMessage]:
    """A recipient's last message must have the current balance, but threads send in parallel.

    An earlier message stops blocking once it is repeated, and a sign-in code never waits.
    """
    earlier_messages = list_pending_messages().filter(
        recipient=OuterRef("recipient"),
        priority=OuterRef("priority"),
        priority__gt=Priority.SIGN_IN,
        created_at__lt=OuterRef("created_at"),
        expires_at__gt=timezone.now(),
        attempt_count__lte=1,
        has_unconfirmed_attempt=False,
    )
    return messages.exclude(Exists(earlier_messages))


@transaction.atomic
def _record_success(message: OutboxMessage) -> None:
    finish_messages(OutboxMessage.objects.filter(id=message.id), MessageStatus.SENT)
    if message.reference:
        message_sent.send(OutboxMessage, reference=message.reference)


def _schedule_retry(message: OutboxMessage, error: DeliveryError) -> None:
    """An unconfirmed attempt is repeated only once, so no recipient gets more than two copies."""
    rows = list_pending_messages().filter(id=message.id)
    if not isinstance(error, UnconfirmedDeliveryError):
        delay = FIRST_RETRY_DELAY * message.attempt_count**2
        rows.update(next_attempt_at=timezone.now() + min(delay, MAX_RETRY_DELAY))
    elif not message.has_unconfirmed_attempt:
        rows.update(has_unconfirmed_attempt=True, next_attempt_at=timezone.now() + MAX_RETRY_DELAY)
    else:
        logger.error("Message %s was attempted twice without an answer", message)
        finish_messages(rows, MessageStatus.UNCONFIRMED)

"""Every SMS and mail is a row that commits with its cause, so none depends on Redis."""

from collections.abc import Sequence
from functools import partial
from threading import local

from django.db import transaction

from zadza.common.redis_client import get_circuit_breaker
from zadza.common.task_queue import enqueue_task
from zadza.notifications.delivery import (
    deliver_due_messages,
    finish_messages,
    list_pending_messages,
)
from zadza.notifications.models import MessageStatus, OutboxMessage, Priority
from zadza.notifications.tasks import deliver_messages


class _ThreadState(local):
    def __init__(self) -> None:
        # Lets a transaction with many messages queue one job for each channel.
        self.channels_without_job: set[str] = set()


_thread_state = _ThreadState()


def queue_messages(messages: Sequence[OutboxMessage]) -> None:
    OutboxMessage.objects.bulk_create(messages)
    _thread_state.channels_without_job.update(message.channel for message in messages)
    for message in messages:
        transaction.on_commit(partial(_start_delivery, message))


def withdraw_message(message: OutboxMessage) -> None:
    """Stop further attempts. One that is in progress can still deliver it."""
    finish_messages(list_pending_messages().filter(id=message.id), MessageStatus.WITHDRAWN)


def _start_delivery(message: OutboxMessage) -> None:
    if message.channel in _thread_state.channels_without_job:
        _thread_state.channels_without_job.remove(message.channel)
        enqueue_task(deliver_messages, message.channel)
    # Other messages wait until Redis is back, but a sign-in code would expire first.
    if message.priority == Priority.SIGN_IN and get_circuit_breaker().is_open:
        deliver_due_messages(message.channel, message_id=message.id)

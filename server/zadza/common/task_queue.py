import logging
from datetime import datetime
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task: Task, *args: Any, eta: datetime | None = None) -> None:
    """Queue `task` once the transaction commits. An unreachable broker fails nothing."""

    def enqueue_task() -> None:
        try:
            # Celery logs a task's arguments, which can hold phone numbers and codes.
            task.apply_async(args, argsrepr="(...)", eta=eta)
        except (OperationalError, RedisError):
            logger.error("Task %s was not queued: the broker is unreachable", task.name)

    transaction.on_commit(enqueue_task)

from datetime import datetime
from typing import Any

from celery import Task
from django.db import transaction

from zadza.common.redis_client import call_redis


def enqueue_task(task: Task, *args: Any, eta: datetime | None = None) -> None:
    """Queue `task`. An unavailable broker fails nothing: scheduled jobs find the work."""
    # Celery logs a task's arguments, which can hold tokens.
    call_redis(task.apply_async, args, argsrepr="(...)", eta=eta)


def enqueue_after_commit(task: Task, *args: Any, eta: datetime | None = None) -> None:
    transaction.on_commit(lambda: enqueue_task(task, *args, eta=eta))

"""Tasks that no scheduled job would find again. Each is a row until a run of it succeeds.

Such a task can run more than once, and its name is stored: renaming it needs a migration.
"""

import logging
from datetime import timedelta

from celery import Task, current_app, shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.common.models import DurableTask
from zadza.common.task_queue import enqueue_after_commit

RETRY_DELAY_UNIT = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=6)
# The arguments can hold a token, which is not kept for ever.
MAX_AGE = timedelta(days=30)

logger = logging.getLogger(__name__)


def enqueue_durable_task(task: Task, *args: str) -> None:
    """Store the task in the caller's transaction, and queue its first attempt after commit."""
    row = DurableTask.objects.create(name=task.name, args=args)
    enqueue_after_commit(run_durable_task, str(row.id))


@shared_task
def run_durable_task(row_id: str) -> None:
    """If the task raises or its worker is killed, the row stays for `retry_durable_tasks`."""
    if row := _claim_attempt(row_id):
        current_app.tasks[row.name](*row.args)
        row.delete()


@shared_task
def retry_durable_tasks() -> None:
    for row in _list_due_tasks():
        if row.attempt_count and row.created_at < timezone.now() - MAX_AGE:
            logger.error("Task %s is abandoned after %d attempts", row.name, row.attempt_count)
            row.delete()
        else:
            enqueue_after_commit(run_durable_task, str(row.id))


def _list_due_tasks() -> QuerySet[DurableTask]:
    return DurableTask.objects.filter(next_attempt_at__lte=timezone.now())


@transaction.atomic
def _claim_attempt(row_id: str) -> DurableTask | None:
    """Postpone the row if it is due, so that one thread runs it outside a transaction."""
    row = _list_due_tasks().select_for_update(skip_locked=True).filter(id=row_id).first()
    if row:
        row.attempt_count += 1
        delay = min(RETRY_DELAY_UNIT * row.attempt_count**2, MAX_RETRY_DELAY)
        row.next_attempt_at = timezone.now() + delay
        row.save()
    return row

from celery import shared_task

from zadza.profiles.scheduled_changes import apply_due_changes


@shared_task
def apply_scheduled_changes() -> None:
    apply_due_changes()

from celery import shared_task

from zadza.passes.expiry import expire_due_passes, send_due_reminders


@shared_task
def expire_passes() -> None:
    expire_due_passes()


@shared_task
def send_expiry_reminders() -> None:
    send_due_reminders()

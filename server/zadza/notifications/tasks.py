from celery import shared_task

from zadza.notifications.delivery import deliver_due_messages, fail_expired_messages


@shared_task
def deliver_messages(channel: str) -> None:
    deliver_due_messages(channel)


@shared_task
def expire_messages() -> None:
    fail_expired_messages()

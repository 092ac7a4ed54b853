from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from zadza.notifications.delivery import deliver_due_messages, fail_expired_messages
from zadza.notifications.models import OutboxMessage

RETENTION_PERIOD = timedelta(days=7)


@shared_task
def deliver_messages(channel: str) -> None:
    deliver_due_messages(channel)


@shared_task
def expire_messages() -> None:
    fail_expired_messages()
    OutboxMessage.objects.filter(finished_at__lt=timezone.now() - RETENTION_PERIOD).delete()

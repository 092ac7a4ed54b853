from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from zadza.common.models import IdempotencyRecord

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=7)


@shared_task
def delete_expired_idempotency_records() -> None:
    cutoff = timezone.now() - IDEMPOTENCY_RECORD_LIFETIME
    IdempotencyRecord.objects.filter(created_at__lt=cutoff).delete()

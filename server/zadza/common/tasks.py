from celery import shared_task
from django.utils import timezone

from zadza.common.idempotency import RECORD_LIFETIME
from zadza.common.models import IdempotencyRecord


@shared_task
def delete_expired_idempotency_records() -> None:
    cutoff = timezone.now() - RECORD_LIFETIME
    IdempotencyRecord.objects.filter(created_at__lt=cutoff).delete()

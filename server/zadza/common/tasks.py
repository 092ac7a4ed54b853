from celery import shared_task
from django.utils import timezone

from zadza.common.idempotency import RECORD_LIFETIME
from zadza.common.models import IdempotencyRecord, RateLimitCounter


@shared_task
def delete_expired_request_records() -> None:
    now = timezone.now()
    IdempotencyRecord.objects.filter(created_at__lt=now - RECORD_LIFETIME).delete()
    RateLimitCounter.objects.filter(expires_at__lt=now).delete()

from celery import shared_task
from django.utils import timezone

from zadza.accounts.models import OneTimeCode, Session
from zadza.accounts.one_time_codes import REQUEST_LIMITS
from zadza.accounts.sessions import SESSION_LIFETIME


@shared_task
def delete_expired_sign_in_records() -> None:
    now = timezone.now()
    OneTimeCode.objects.filter(sent_at__lt=now - max(REQUEST_LIMITS)).delete()
    Session.objects.filter(renewed_at__lt=now - SESSION_LIFETIME).delete()

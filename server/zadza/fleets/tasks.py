from celery import shared_task
from django.utils import timezone

from zadza.fleets.driver_sms import WINDOW
from zadza.fleets.models import CodeMessage


@shared_task
def delete_expired_code_messages() -> None:
    CodeMessage.objects.filter(created_at__lt=timezone.now() - WINDOW).delete()

from celery import shared_task
from django.core.mail import send_mail

from zadza.notifications.errors import TemporarySmsError
from zadza.notifications.sms_sender import get_sms_sender


@shared_task(autoretry_for=(TemporarySmsError,), retry_backoff=5, max_retries=8)
def deliver_sms(phone: str, text: str) -> None:
    get_sms_sender().send(phone=phone, text=text)


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=8)
def deliver_mail(to: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[to])

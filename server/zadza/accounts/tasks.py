from celery import shared_task
from django.utils import timezone

from zadza.accounts.challenges import CHALLENGE_LIFETIME
from zadza.accounts.code_limits import PHONE_LIMITS
from zadza.accounts.models import (
    Challenge,
    EndedSession,
    Restriction,
    Session,
    SignInAlert,
    SmsCode,
)
from zadza.accounts.sessions import SESSION_LIFETIME
from zadza.accounts.social_providers import revoke_apple_token


@shared_task
def delete_expired_sign_in_records() -> None:
    now = timezone.now()
    SmsCode.objects.filter(created_at__lt=now - max(PHONE_LIMITS)).delete()
    # An offline fill can sync long after its session's restriction has ended.
    Restriction.objects.filter(ends_at__lt=now - SESSION_LIFETIME).delete()
    EndedSession.objects.filter(renewed_at__lt=now - SESSION_LIFETIME).delete()
    Session.objects.filter(renewed_at__lt=now - SESSION_LIFETIME).delete()
    SignInAlert.objects.filter(created_at__lt=now - SESSION_LIFETIME).delete()
    Challenge.objects.filter(created_at__lt=now - CHALLENGE_LIFETIME).delete()


@shared_task
def send_apple_revocation(refresh_token: str) -> None:
    revoke_apple_token(refresh_token)

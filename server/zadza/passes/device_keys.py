"""The two secrets that bind a pass's codes to one signed-in phone."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.signals import pre_delete
from django.dispatch import receiver
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import AuthenticationFailed

from zadza.accounts.models import Session
from zadza.common.errors import ConflictError
from zadza.common.rate_limits import RateLimit
from zadza.passes.models import DeviceKey
from zadza.passes.revocation_list import add_revoked_key

# Every replaced key is downloaded by every attendant's device.
KEY_REGISTRATION_LIMIT = RateLimit("device_keys", max_count=20, window_seconds=3600)
# A fill from before a sign-out can sync for this long.
REVOKED_KEY_RETENTION_PERIOD = timedelta(days=90)


def derive_short_code_secret(session_id: UUID) -> bytes:
    return salted_hmac("short-code-secret", session_id.bytes, algorithm="sha256").digest()


def find_public_key(session: Session) -> bytes | None:
    key = session.device_keys.filter(revoked_at=None).order_by("created_at").first()
    return bytes(key.public_key) if key else None


@transaction.atomic
def register_device_key(session: Session, public_key: bytes) -> None:
    """Make `public_key` the session's only key. Registering it again changes nothing."""
    if not _lock_session(session.id):
        raise AuthenticationFailed("Sign in again.", "session_expired")
    key, is_new = DeviceKey.objects.get_or_create(
        public_key=public_key, defaults={"session": session, "owner_id": session.user_id}
    )
    if key.session_id != session.id or key.revoked_at:
        raise ConflictError("device_key_unusable", "This key was used before. Make a new one.")
    if is_new:
        _revoke_keys(session.device_keys.exclude(id=key.id))


@receiver(pre_delete, sender=Session)
def revoke_session_keys(instance: Session, **kwargs: Any) -> None:
    _lock_session(instance.id)
    _revoke_keys(instance.device_keys.all())


def delete_old_revoked_keys() -> None:
    DeviceKey.objects.filter(revoked_at__lt=timezone.now() - REVOKED_KEY_RETENTION_PERIOD).delete()


def _lock_session(session_id: UUID) -> Session | None:
    """Order a registration and a sign-out, so that no key outlives its session."""
    return Session.objects.select_for_update().filter(id=session_id).first()


def _revoke_keys(keys: QuerySet[DeviceKey]) -> None:
    for key in keys.filter(revoked_at=None):
        key.revoked_at = timezone.now()
        key.save(update_fields=["revoked_at"])
        add_revoked_key(key)

import hmac
import secrets
from datetime import datetime

import nacl.signing
from django.conf import settings
from django.core.cache import cache
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.passes.models import SigningKey
from zadza.passes.token_format import SignedToken

# How long a process keeps trusting a key after it is revoked.
PUBLIC_KEY_CACHE_SECONDS = 60


def list_trusted_keys() -> QuerySet[SigningKey]:
    """Return every unrevoked key, including one that does not sign yet."""
    return SigningKey.objects.filter(revoked_at=None).order_by("id")


def load_private_key() -> tuple[int, nacl.signing.SigningKey]:
    """Return the id and private half of the key that signs now.

    A new database, or a new `OFFLINE_SIGNING_SECRET`, has no such key and gets one here.
    """
    now = timezone.now()
    # While a new secret is rolled out, the newest key can belong to the other processes' secret.
    for key in list_trusted_keys().filter(active_from__lte=now).order_by("-active_from", "-id"):
        private_key = _derive_private_key(bytes(key.salt))
        if bytes(private_key.verify_key) == bytes(key.public_key):
            return key.id, private_key
    key = create_signing_key(active_from=now)
    return key.id, _derive_private_key(bytes(key.salt))


def has_valid_signature(token: SignedToken) -> bool:
    public_key = _find_public_key(token.claims.key_id)
    return public_key is not None and token.is_signed_by(public_key)


def create_signing_key(*, active_from: datetime) -> SigningKey:
    salt = secrets.token_bytes(32)
    public_key = bytes(_derive_private_key(salt).verify_key)
    return SigningKey.objects.create(salt=salt, public_key=public_key, active_from=active_from)


@transaction.atomic
def replace_compromised_keys() -> SigningKey:
    """Revoke every key, and sign with a new one from now on."""
    now = timezone.now()
    list_trusted_keys().update(revoked_at=now)
    return create_signing_key(active_from=now)


def _find_public_key(key_id: int) -> bytes | None:
    cache_key = f"public-key:{key_id}"
    if public_key := cache.get(cache_key):
        return public_key
    key = list_trusted_keys().filter(id=key_id).first()
    if key is None:
        return None
    cache.set(cache_key, bytes(key.public_key), PUBLIC_KEY_CACHE_SECONDS)
    return bytes(key.public_key)


def _derive_private_key(salt: bytes) -> nacl.signing.SigningKey:
    seed = hmac.digest(settings.OFFLINE_SIGNING_SECRET.encode(), salt, "sha256")
    return nacl.signing.SigningKey(seed)

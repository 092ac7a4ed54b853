"""Single-use random values: OpenID nonces, WebAuthn challenges and identity tickets."""

import secrets
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from zadza.accounts.models import Challenge, ChallengePurpose, User
from zadza.common.errors import DomainError

CHALLENGE_LIFETIME = timedelta(minutes=15)
CHALLENGE_BYTE_COUNT = 32


def issue_challenge(
    purpose: ChallengePurpose, *, user: User | None = None, data: dict[str, Any] | None = None
) -> str:
    """Store and return a value in hexadecimal, the format that Google expects of a nonce."""
    value = secrets.token_hex(CHALLENGE_BYTE_COUNT)
    Challenge.objects.create(value=value, purpose=purpose, user=user, data=data or {})
    return value


@transaction.atomic
def consume_challenge(
    purpose: ChallengePurpose, value: str, *, user: User | None = None
) -> dict[str, Any]:
    """Delete the unexpired challenge that was issued for `purpose` and `user`; return its data."""
    challenges = Challenge.objects.select_for_update().filter(
        purpose=purpose, user=user, created_at__gt=timezone.now() - CHALLENGE_LIFETIME
    )
    challenge = challenges.filter(value=value).first()
    if challenge is None:
        raise DomainError("challenge_expired", "That took too long. Please try again.")
    challenge.delete()
    return challenge.data

"""Answers a repeated sign-in by passkey or identity, whose credential is accepted only once."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass

from django.utils import timezone
from rest_framework.request import Request

from zadza.accounts.challenges import CHALLENGE_LIFETIME
from zadza.accounts.models import Challenge, ChallengePurpose, Session
from zadza.common.idempotency import check_action_deadline, get_idempotency_key, hash_request


@dataclass(frozen=True)
class SignInResult:
    """A session, or the ticket of an identity that no account has."""

    session: Session | None = None
    identity_ticket: str | None = None


def sign_in_once(request: Request, start_sign_in: Callable[[], SignInResult]) -> SignInResult:
    """Return the first result of this body and `Idempotency-Key`, for `CHALLENGE_LIFETIME`.

    `@idempotent` needs a user, and would store the session's token.
    """
    key = get_idempotency_key(request)
    if not key:
        return start_sign_in()
    request_id = hashlib.sha256(f"{key}:{hash_request(request)}".encode()).hexdigest()
    if result := _find_result(request_id):
        return result
    check_action_deadline(request)
    result = start_sign_in()
    data = {
        "session_id": result.session and str(result.session.id),
        "identity_ticket": result.identity_ticket,
    }
    Challenge.objects.update_or_create(
        value=request_id, purpose=ChallengePurpose.SIGN_IN_RESULT, defaults={"data": data}
    )
    return result


def _find_result(request_id: str) -> SignInResult | None:
    """A session that has ended since is no result."""
    record = Challenge.objects.filter(
        value=request_id,
        purpose=ChallengePurpose.SIGN_IN_RESULT,
        created_at__gt=timezone.now() - CHALLENGE_LIFETIME,
    ).first()
    if record is None:
        return None
    if ticket := record.data["identity_ticket"]:
        return SignInResult(identity_ticket=ticket)
    session = Session.objects.filter(id=record.data["session_id"]).first()
    return SignInResult(session=session) if session else None

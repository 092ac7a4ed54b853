from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from zadza.accounts.locks import lock_users
from zadza.accounts.models import (
    EndedSession,
    LinkedIdentity,
    Passkey,
    Session,
    SessionEndReason,
    User,
)
from zadza.notifications.events import EventType, publish_event

SESSION_LIFETIME = timedelta(days=90)
SUSPENSION_REASONS = [SessionEndReason.ACCOUNT_FROZEN, SessionEndReason.ACCOUNT_SUSPENDED]


class SessionToken(Token):
    token_type = "session"
    lifetime = SESSION_LIFETIME


def start_session(user: User, *, device_name: str = "") -> str:
    """Create a session and return its token. The routes use `sign_in.py`, which has the rules."""
    return issue_token(Session.objects.create(user=user, device_name=device_name))


def issue_token(session: Session) -> str:
    token = SessionToken()
    token["sid"] = str(session.id)
    return str(token)


def find_session(token: str) -> Session | None:
    """Return the session of a valid token, with its user and the user's station."""
    try:
        session = Session.objects.select_related("user__station").get(id=_read_session_id(token))
    except (TokenError, Session.DoesNotExist):
        return None
    return None if session.user.is_suspended or session.user.is_deleted else session


def find_ended_session(token: str) -> EndedSession | None:
    try:
        return EndedSession.objects.get(id=_read_session_id(token))
    except (TokenError, EndedSession.DoesNotExist):
        return None


def find_end_reason(token: str) -> str | None:
    """Return why the token's session ended, unless that was a suspension which is now over."""
    session = find_ended_session(token)
    if session is None or (session.reason in SUSPENSION_REASONS and not session.user.is_suspended):
        return None
    return session.reason


def list_live_sessions(user: User) -> QuerySet[Session]:
    return user.sessions.filter(renewed_at__gt=timezone.now() - SESSION_LIFETIME)


def renew_session(session: Session) -> str | None:
    """Return a new token, at the session's first request of each Harare day."""
    now = timezone.now()
    if timezone.localdate(session.renewed_at) >= timezone.localdate(now):
        return None
    Session.objects.filter(id=session.id).update(renewed_at=now)
    return issue_token(session)


@transaction.atomic
def end_sessions(user_id: UUID, reason: SessionEndReason, **filters: object) -> None:
    """Revoke the user's sessions that match `filters`. Django sends `pre_delete` for each."""
    lock_users(user_id)
    sessions = Session.objects.filter(user_id=user_id, **filters)
    ended_sessions = EndedSession.objects.bulk_create(
        EndedSession(id=session.id, user_id=user_id, reason=reason, renewed_at=session.renewed_at)
        for session in sessions
    )
    if ended_sessions:
        sessions.delete()
        publish_event(user_id, EventType.SESSIONS)


def block_passkeys_and_identities(user_id: UUID) -> None:
    """Leave a code by SMS as the account's only sign-in method."""
    Passkey.objects.filter(user_id=user_id).update(is_blocked=True)
    LinkedIdentity.objects.filter(user_id=user_id).update(is_blocked=True)


@transaction.atomic
def set_suspension(user_id: UUID, *, is_suspended: bool) -> None:
    """An operator's decision, which replaces the customer's own freeze."""
    User.objects.filter(id=user_id).update(is_suspended=is_suspended, frozen_at=None)
    if is_suspended:
        end_sessions(user_id, SessionEndReason.ACCOUNT_SUSPENDED)
    else:
        # Whoever took the account over may have added one, or may control one.
        block_passkeys_and_identities(user_id)


def _read_session_id(token: str) -> str:
    return SessionToken(token)["sid"]  # type: ignore[arg-type]

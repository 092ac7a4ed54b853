from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from zadza.accounts.models import Session, User
from zadza.common.errors import ForbiddenError

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


class SessionToken(Token):
    token_type = "session"
    lifetime = SESSION_LIFETIME


def start_session(user: User, *, device_name: str = "") -> str:
    """Sign `user` in on one device and return the session token."""
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "This account is suspended. Contact support.")
    return _issue_token(Session.objects.create(user=user, device_name=device_name))


def find_session(token: str) -> Session | None:
    """Return the session of a valid token, with its user and the user's station."""
    try:
        session_id = SessionToken(token)["sid"]  # type: ignore[arg-type]
        session = Session.objects.select_related("user__station").get(id=session_id)
    except (TokenError, Session.DoesNotExist):
        return None
    return None if session.user.is_suspended or session.user.is_deleted else session


def renew_session(session: Session) -> str | None:
    """Return a new token, at most once in each `RENEWAL_INTERVAL`."""
    now = timezone.now()
    if now - session.renewed_at < RENEWAL_INTERVAL:
        return None
    Session.objects.filter(id=session.id).update(renewed_at=now)
    return _issue_token(session)


def end_sessions(sessions: QuerySet[Session]) -> None:
    """Revoke the tokens of `sessions`. Django sends `pre_delete` for each one."""
    sessions.delete()


@transaction.atomic
def set_suspension(user_id: UUID, *, is_suspended: bool) -> None:
    User.objects.filter(id=user_id).update(is_suspended=is_suspended)
    if is_suspended:
        end_sessions(Session.objects.filter(user_id=user_id))


def _issue_token(session: Session) -> str:
    token = SessionToken()
    token["sid"] = str(session.id)
    return str(token)

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from zadza.accounts.models import Session, User
from zadza.common.errors import ForbiddenError

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

# Every request runs this query, and each selected column adds to its cost.
_SESSIONS_WITH_USER = Session.objects.select_related("user__station").only(
    "renewed_at",
    *(f"user__{field.name}" for field in User._meta.fields),
    "user__station__name",
    "user__station__active",
)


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
        verified_token = _verify_signature(token)
        verified_token.check_exp(current_time=timezone.now())
        session = _SESSIONS_WITH_USER.get(id=verified_token["sid"])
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


@transaction.atomic
def set_suspension(user_id: UUID, *, is_suspended: bool) -> None:
    User.objects.filter(id=user_id).update(is_suspended=is_suspended)
    if is_suspended:
        Session.objects.filter(user_id=user_id).delete()


@lru_cache(maxsize=4096)
def _verify_signature(token: str) -> SessionToken:
    """A device sends the same token all day. Expiry and revocation are checked on every request."""
    return SessionToken(token)  # type: ignore[arg-type]


def _issue_token(session: Session) -> str:
    token = SessionToken()
    token["sid"] = str(session.id)
    return str(token)

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from django.apps import apps
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from zadza.accounts.models import Session, User
from zadza.common.errors import ForbiddenError

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

# `Model.from_db` needs each list in the order of the model's fields, and defers the other fields.
_SESSION_FIELDS = ["id", "user_id", "renewed_at"]
_STATION_FIELDS = ["id", "name", "active"]
_USER_FIELDS = [field.attname for field in User._meta.fields]

_SESSION_ROWS = Session.objects.values_list(
    "renewed_at",
    "user__station__name",
    "user__station__active",
    *(f"user__{name}" for name in _USER_FIELDS),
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
        session = _load_session(UUID(verified_token["sid"]))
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


def _load_session(session_id: UUID) -> Session:
    """Every request runs this query, which takes a quarter more CPU time with `select_related`."""
    renewed_at, station_name, is_station_active, *user_values = _SESSION_ROWS.get(id=session_id)
    database = _SESSION_ROWS.db
    user = User.from_db(database, _USER_FIELDS, user_values)
    if user.station_id:
        user.station = apps.get_model("stations", "Station").from_db(
            database, _STATION_FIELDS, [user.station_id, station_name, is_station_active]
        )
    session = Session.from_db(database, _SESSION_FIELDS, [session_id, user.id, renewed_at])
    session.user = user
    return session


def _issue_token(session: Session) -> str:
    token = SessionToken()
    token["sid"] = str(session.id)
    return str(token)

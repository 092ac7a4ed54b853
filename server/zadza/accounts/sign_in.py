"""Turns a verified code, passkey or identity into a session, and tells the other devices."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import (
    CodePurpose,
    Restriction,
    RestrictionReason,
    Session,
    SessionEndReason,
    SignInMethod,
    User,
)
from zadza.accounts.one_time_codes import check_code, consume_code, find_code_session
from zadza.accounts.restrictions import RESTRICTION_DURATION
from zadza.accounts.sessions import end_sessions, list_live_sessions
from zadza.common.errors import ForbiddenError
from zadza.common.localization import SmsText
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms

DORMANCY_PERIOD = timedelta(days=90)

SIGN_IN_SMS = SmsText(
    "Zadza: a phone signed in to your account. If it was not you, open Zadza and sign"
    " it out, or contact support."
)


@dataclass(frozen=True)
class Device:
    name: str
    installation_id: UUID | None


def sign_in_with_code(
    *, phone: str, code: str, language: str, device: Device, idempotency_key: str
) -> Session:
    """`language` is for a new account. Call it outside a transaction, as `check_code` requires."""
    if session := find_code_session(phone, code, device.installation_id):
        return session
    sms_code = check_code(CodePurpose.SIGN_IN, phone, code, idempotency_key)
    with transaction.atomic():
        user, _ = User.objects.select_for_update(no_key=True).get_or_create(
            phone=phone, defaults={"language": language}
        )
        session = sign_in(user.id, SignInMethod.PHONE, device)
        consume_code(sms_code, session=session)
        if reason := _find_restriction_reason(session):
            _restrict_session(session, reason)
    return session


@transaction.atomic
def sign_in(user_id: UUID, method: str, device: Device) -> Session:
    user = lock_existing_user(user_id)
    require_active_account(user)
    if device.installation_id:
        # The device lost this session's token, or signed out with no connection.
        end_sessions(user.id, SessionEndReason.SIGNED_OUT, installation_id=device.installation_id)
    publish_event(user.id, EventType.SESSIONS)
    has_other_session = list_live_sessions(user).exists()
    session = Session.objects.create(
        user=user,
        device_name=device.name,
        installation_id=device.installation_id,
        sign_in_method=method,
    )
    if has_other_session:
        _create_alert(session)
    return session


def require_active_account(user: User) -> None:
    if user.frozen_at:
        raise ForbiddenError("account_frozen", "This account is frozen. Contact support.")
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "This account is suspended. Contact support.")


def _find_restriction_reason(session: Session) -> RestrictionReason | None:
    user = session.user
    if list_live_sessions(user).exclude(id=session.id).exists():
        return RestrictionReason.OTHER_SESSION
    if user.passkeys.filter(is_blocked=False).exists():
        return RestrictionReason.PASSKEY
    # Otherwise a restricted session could end every session and sign in again with no limit.
    if Restriction.objects.filter_active().filter(user=user).exists():
        return RestrictionReason.RECENT_SIGN_IN
    if _is_dormant(user) and _holds_value(user):
        return RestrictionReason.DORMANT
    return None


def _is_dormant(user: User) -> bool:
    """For a user who has no other live session."""
    cutoff = timezone.now() - DORMANCY_PERIOD
    return user.created_at <= cutoff and not user.ended_sessions.filter(renewed_at__gt=cutoff)


def _holds_value(user: User) -> bool:
    has_fuel = Q(passes__remaining_litres__gt=0, passes__expires_at__gt=timezone.now())
    return User.objects.filter(has_fuel | Q(credit__balance__gt=0), id=user.id).exists()


def _create_alert(session: Session) -> None:
    session.user.sign_in_alerts.get_or_create(
        id=session.id, device_name=session.device_name, sign_in_method=session.sign_in_method
    )


def _restrict_session(session: Session, reason: RestrictionReason) -> None:
    user = session.user
    _create_alert(session)
    Restriction.objects.create(
        user=user, session=session, reason=reason, ends_at=timezone.now() + RESTRICTION_DURATION
    )
    queue_sms(phone=user.phone, text=SIGN_IN_SMS.render(user.language))

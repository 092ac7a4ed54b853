"""What one session can do about the others. `actor` is the session of the request."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from zadza.accounts.locks import lock_users
from zadza.accounts.models import Restriction, Session, SessionEndReason
from zadza.accounts.restrictions import find_restriction
from zadza.accounts.sessions import end_sessions, list_live_sessions
from zadza.notifications.events import EventType, publish_event


def list_unreviewed_sessions(actor: Session) -> QuerySet[Session]:
    """Return the sign-ins to alert `actor` to. A restricted session gets only later ones."""
    sessions = list_live_sessions(actor.user).filter(needs_review=True).exclude(id=actor.id)
    if find_restriction(actor.id):
        sessions = sessions.filter(created_at__gt=actor.created_at)
    return sessions.select_related("restriction").order_by("created_at")


@transaction.atomic
def approve_session(session: Session) -> None:
    """Record that the owner made the sign-in, and lift its restriction."""
    Session.objects.filter(id=session.id).update(needs_review=False)
    Restriction.objects.filter(session=session).delete()
    publish_event(session.user_id, EventType.SESSIONS)


def revoke_sessions(actor: Session, session_ids: list[UUID]) -> None:
    is_restricted = find_restriction(actor.id) is not None
    reason = SessionEndReason.REVOKED_BY_NEW_PHONE if is_restricted else SessionEndReason.REVOKED
    end_sessions(actor.user_id, reason, id__in=session_ids)


@transaction.atomic
def report_lost_phone(actor: Session, session_ids: list[UUID]) -> None:
    """Sign the phone out, and block every method by which it could sign in with one tap.

    Passkeys and linked accounts sync between phones, so all of them are blocked. None is deleted,
    because `actor` may be restricted.
    """
    lock_users(actor.user_id)
    actor.user.passkeys.update(is_blocked=True)
    actor.user.identities.update(is_blocked=True)
    revoke_sessions(actor, [session_id for session_id in session_ids if session_id != actor.id])

"""What one session can do about the others. `actor` is the session of the request."""

from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery

from zadza.accounts.locks import lock_users
from zadza.accounts.models import Restriction, Session, SessionEndReason, SignInAlert
from zadza.accounts.restrictions import find_restriction
from zadza.accounts.sessions import block_passkeys_and_identities, end_sessions
from zadza.notifications.events import EventType, publish_event


def list_sign_in_alerts(actor: Session) -> QuerySet[SignInAlert]:
    """Return the later sign-ins, and for an unrestricted `actor` also the earlier live ones."""
    restrictions = Restriction.objects.filter_active().filter(session_id=OuterRef("id"))
    alerts = actor.user.sign_in_alerts.exclude(id=actor.id).annotate(
        has_ended=~Exists(Session.objects.filter(id=OuterRef("id"))),
        restricted_until=Subquery(restrictions.values("ends_at")),
    )
    is_listed = Q(created_at__gt=actor.created_at)
    if find_restriction(actor.id) is None:
        is_listed |= Q(has_ended=False)
    return alerts.filter(is_listed).order_by("created_at")


@transaction.atomic
def approve_session(user_id: UUID, session_id: UUID) -> None:
    """Record that the owner made the sign-in, and lift its restriction."""
    SignInAlert.objects.filter(id=session_id).delete()
    Restriction.objects.filter(session_id=session_id).delete()
    publish_event(user_id, EventType.SESSIONS)


@transaction.atomic
def revoke_sessions(actor: Session, session_ids: list[UUID]) -> None:
    """Also closes the alerts that `actor` has for these sessions."""
    lock_users(actor.user_id)
    is_restricted = find_restriction(actor.id) is not None
    reason = SessionEndReason.REVOKED_BY_NEW_PHONE if is_restricted else SessionEndReason.REVOKED
    list_sign_in_alerts(actor).filter(id__in=session_ids).delete()
    end_sessions(actor.user_id, reason, id__in=session_ids)


@transaction.atomic
def report_lost_phone(actor: Session, session_ids: list[UUID]) -> None:
    """Sign the phone out, and block every method by which it could sign in with one tap.

    Passkeys and linked accounts sync between phones, so all of them are blocked. None is deleted,
    because `actor` may be restricted.
    """
    lock_users(actor.user_id)
    block_passkeys_and_identities(actor.user_id)
    revoke_sessions(actor, [session_id for session_id in session_ids if session_id != actor.id])

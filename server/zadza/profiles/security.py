"""What the app must tell a session about its account's safety."""

from dataclasses import dataclass

from django.db.models import QuerySet

from zadza.accounts.devices import list_sign_in_alerts
from zadza.accounts.models import Restriction, Session, SignInAlert
from zadza.accounts.restrictions import find_restriction
from zadza.profiles.models import ChangeStatus, ScheduledChange


@dataclass(frozen=True)
class SecurityStatus:
    restriction: Restriction | None
    unreviewed_sessions: QuerySet[SignInAlert]
    scheduled_changes: QuerySet[ScheduledChange]
    blocked_providers: list[str]


def get_security_status(session: Session) -> SecurityStatus:
    user = session.user
    blocked_identities = user.identities.filter(is_blocked=True).order_by("provider")
    return SecurityStatus(
        restriction=find_restriction(session.id),
        unreviewed_sessions=list_sign_in_alerts(session),
        scheduled_changes=user.scheduled_changes.filter(status=ChangeStatus.PENDING),
        blocked_providers=[identity.provider for identity in blocked_identities],
    )

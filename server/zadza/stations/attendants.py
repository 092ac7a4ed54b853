from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.common.crockford import generate_code, normalize_code
from zadza.common.errors import ConflictError, DomainError
from zadza.common.rate_limits import DurableRateLimit
from zadza.stations.manager_events import notify_managers
from zadza.stations.models import AttendantAssignment, Invite, Station

INVITE_CODE_LENGTH = 10
INVITE_LIFETIME = timedelta(days=7)
LINK_ATTEMPT_LIMIT = DurableRateLimit("link_attempts", max_count=10, window_seconds=3600)


def create_invite(station: Station) -> Invite:
    invite = Invite.objects.create(
        station=station,
        code=generate_code(INVITE_CODE_LENGTH),
        expires_at=timezone.now() + INVITE_LIFETIME,
    )
    notify_managers(station.id)
    return invite


def list_open_invites(station_id: UUID) -> QuerySet[Invite]:
    return Invite.objects.filter(station_id=station_id, used_at=None, expires_at__gt=timezone.now())


def link_attendant(*, user_id: UUID, invite_code: str) -> User:
    """Link the user to the invite's station. A repeat returns the same result."""
    code = normalize_code(invite_code)
    LINK_ATTEMPT_LIMIT.consume(user_id)
    with transaction.atomic():
        user = lock_existing_user(user_id)
        if is_linked_by_invite(user, code):
            return user
        if user.station_id:
            raise ConflictError("already_attendant", "Leave your current station first.")
        invite = _lock_usable_invite(code)
        invite.used_at = timezone.now()
        invite.save(update_fields=["used_at"])
        user.station = invite.station
        user.save(update_fields=["station"])
        AttendantAssignment.objects.create(user=user, station=invite.station)
        notify_managers(invite.station_id)
    return user


@transaction.atomic
def remove_attendant(user_id: UUID) -> None:
    """End the user's assignment. Redemptions recorded before now can still sync."""
    User.objects.filter(id=user_id).update(station=None)
    current_assignment = AttendantAssignment.objects.filter(user_id=user_id, ended_at=None)
    for assignment in current_assignment:
        notify_managers(assignment.station_id)
    current_assignment.update(ended_at=timezone.now())


def is_linked_by_invite(user: User, invite_code: str) -> bool:
    code = normalize_code(invite_code)
    return Invite.objects.filter(code=code, station=user.station_id, used_at__isnull=False).exists()


def _lock_usable_invite(code: str) -> Invite:
    invites = Invite.objects.select_for_update(of=["self"]).filter(station__active=True)
    invite = invites.filter(code=code).first()
    if invite is None:
        raise DomainError("invite_not_found", "We don’t recognise that invite code.")
    if invite.used_at:
        raise ConflictError("invite_used", "That invite code has already been used.")
    if invite.expires_at <= timezone.now():
        raise ConflictError("invite_expired", "That invite code has expired. Ask for a new one.")
    return invite

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.common.errors import ConflictError
from zadza.redemptions.models import DeviceContact
from zadza.shifts.models import MAX_SHIFT_DURATION
from zadza.stations.attendants import create_invite, list_open_invites, remove_attendant
from zadza.stations.manager_events import notify_managers
from zadza.stations.models import Invite, Station

MAX_OPEN_INVITE_COUNT = 20


@dataclass(frozen=True)
class StaffMember:
    user: User
    has_open_shift: bool
    # One for each signed-in phone that has been used at this station, latest first.
    contacts: list[DeviceContact]


@dataclass(frozen=True)
class Staff:
    attendants: list[StaffMember]
    invites: list[Invite]
    as_of: datetime


def load_staff(station: Station) -> Staff:
    assignments = station.assignments.filter(ended_at=None).select_related("user")
    contacts = list(
        DeviceContact.objects.filter(session__user__station=station)
        .select_related("session")
        .order_by("-contacted_at")
    )
    open_shifts = station.shifts.filter(
        closed_at=None, opened_at__gt=timezone.now() - MAX_SHIFT_DURATION
    )
    on_shift_ids = set(open_shifts.values_list("attendant_id", flat=True))
    attendants = [
        StaffMember(
            user=assignment.user,
            has_open_shift=assignment.user_id in on_shift_ids,
            contacts=[
                contact
                for contact in contacts
                if contact.session.user_id == assignment.user_id
                and contact.contacted_at >= assignment.created_at
            ],
        )
        for assignment in assignments.order_by("user__display_name", "created_at")
    ]
    invites = list(list_open_invites(station.id).order_by("-created_at"))
    return Staff(attendants, invites, as_of=timezone.now())


@transaction.atomic
def invite_attendant(station_id: UUID) -> Invite:
    station = Station.objects.select_for_update(no_key=True).get(id=station_id)
    if not station.active:
        raise ConflictError(
            "managed_station_inactive", "This station isn’t accepting Zadza passes."
        )
    if list_open_invites(station.id).count() >= MAX_OPEN_INVITE_COUNT:
        raise ConflictError("too_many_invites", "Cancel an unused invite code first.")
    return create_invite(station)


@transaction.atomic
def cancel_invite(station: Station, invite_id: UUID) -> None:
    invites = station.invites.select_for_update().filter(id=invite_id)
    if any(invite.used_at for invite in invites):
        raise ConflictError("invite_not_cancellable", "Someone has already joined with that code.")
    invites.update(expires_at=timezone.now())
    notify_managers(station.id)


@transaction.atomic
def remove_station_attendant(station: Station, attendant_id: UUID) -> None:
    """Do nothing if they have left, so that their work at another station is never ended."""
    lock_users(attendant_id)
    if User.objects.filter(id=attendant_id, station=station).exists():
        remove_attendant(attendant_id)

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.common.errors import ConflictError
from zadza.stations.attendants import list_open_invites
from zadza.stations.manager_events import notify_managers
from zadza.stations.models import ManagerAssignment, Station


def list_managed_stations(user_id: UUID) -> QuerySet[Station]:
    return Station.objects.filter(manager_assignments__user_id=user_id).order_by("name", "id")


@transaction.atomic
def add_manager(*, station_id: UUID, user_id: UUID) -> None:
    lock_existing_user(user_id)
    _, is_new = ManagerAssignment.objects.get_or_create(station_id=station_id, user_id=user_id)
    if not is_new:
        raise ConflictError("already_manager", "That person already manages this station.")
    notify_managers(station_id)


@transaction.atomic
def remove_manager(*, station_id: UUID, user_id: UUID) -> None:
    """The manager has seen the unused invite codes, so those are cancelled too.

    The cancellation comes first, so that its live event also reaches the removed manager.
    """
    cancel_open_invites(station_id)
    ManagerAssignment.objects.filter(station_id=station_id, user_id=user_id).delete()


def cancel_open_invites(station_id: UUID) -> None:
    list_open_invites(station_id).update(expires_at=timezone.now())
    notify_managers(station_id)

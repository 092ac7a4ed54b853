from uuid import UUID

from zadza.notifications.events import EventType, publish_event
from zadza.stations.models import ManagerAssignment


def notify_managers(station_id: UUID) -> None:
    """After commit, make each manager's app refetch its stations and their staff."""
    for assignment in ManagerAssignment.objects.filter(station_id=station_id):
        publish_event(assignment.user_id, EventType.MANAGER)

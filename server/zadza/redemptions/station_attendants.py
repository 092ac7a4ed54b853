"""Who recorded a fill, and where."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from zadza.accounts.models import User
from zadza.stations.models import AttendantAssignment, Station


@dataclass(frozen=True)
class StationAttendant:
    user: User
    station: Station
    # When the attendant left the station.
    ended_at: datetime | None = None

    @property
    def user_id(self) -> UUID:
        return self.user.id


def list_station_attendants(attendant_ids: Collection[UUID]) -> list[StationAttendant]:
    """Return every station at which the attendants work or have worked, newest first."""
    assignments = AttendantAssignment.objects.filter(user_id__in=attendant_ids)
    return [
        StationAttendant(assignment.user, assignment.station, assignment.ended_at)
        for assignment in assignments.select_related("user", "station").order_by("-created_at")
    ]

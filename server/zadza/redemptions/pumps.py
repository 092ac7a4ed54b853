"""Who recorded a fill, and where."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from zadza.accounts.models import User
from zadza.stations.models import AttendantAssignment, Station


@dataclass(frozen=True)
class Pump:
    """An attendant at a station."""

    attendant: User
    station: Station
    # When the attendant left the station.
    ended_at: datetime | None = None

    @property
    def attendant_id(self) -> UUID:
        return self.attendant.id


def list_pumps(attendant_ids: Collection[UUID]) -> list[Pump]:
    """Return every station at which the attendants work or have worked, newest first."""
    assignments = AttendantAssignment.objects.filter(user_id__in=attendant_ids)
    return [
        Pump(assignment.user, assignment.station, assignment.ended_at)
        for assignment in assignments.select_related("user", "station").order_by("-created_at")
    ]

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.choices import Grade
from zadza.stations.manager_events import notify_managers
from zadza.stations.models import Station


@transaction.atomic
def update_stock(*, station_id: UUID, grade: str, in_stock: bool) -> Station:
    """Change one grade under a lock, so that two attendants never overwrite each other."""
    station = Station.objects.select_for_update(no_key=True).get(id=station_id)
    grades = {*station.grades, grade} if in_stock else set(station.grades) - {grade}
    station.grades = [value for value in Grade.values if value in grades]
    station.grades_updated_at = timezone.now()
    station.save(update_fields=["grades", "grades_updated_at", "changed_at"])
    notify_managers(station_id)
    return station

"""Stores the shifts that an attendant opened and closed on any of their phones."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.shifts.models import Shift
from zadza.stations.models import AttendantAssignment

# As long as a device keeps its fills.
LISTING_PERIOD = timedelta(hours=72)
# A device that was offline for longer reports its fills without their shifts.
REPORTING_PERIOD = timedelta(days=30)


def list_recent_shifts(attendant_id: UUID) -> QuerySet[Shift]:
    start = timezone.now() - LISTING_PERIOD
    return _list_shifts_since(attendant_id, start)


@transaction.atomic
def sync_shifts(attendant_id: UUID, reported_shifts: Sequence[Shift]) -> None:
    """Store unsaved `reported_shifts`, ignoring any at a station where the user never worked."""
    lock_users(attendant_id)
    start = timezone.now() - REPORTING_PERIOD
    assignments = AttendantAssignment.objects.filter(user_id=attendant_id)
    station_ids = set(assignments.values_list("station_id", flat=True))
    for shift in reported_shifts:
        if shift.station_id in station_ids and shift.opened_at >= start:
            _store_shift(attendant_id, shift)
    for shift, next_shift in pairwise(_list_shifts_since(attendant_id, start)):
        _close_shift(shift, next_shift.opened_at)


def _list_shifts_since(attendant_id: UUID, start: datetime) -> QuerySet[Shift]:
    shifts = Shift.objects.filter(attendant_id=attendant_id, opened_at__gte=start)
    return shifts.order_by("opened_at", "id")


def _store_shift(attendant_id: UUID, reported: Shift) -> None:
    now = timezone.now()
    defaults = {
        "attendant_id": attendant_id,
        "station_id": reported.station_id,
        "opened_at": min(reported.opened_at, now),
    }
    shift, _ = Shift.objects.get_or_create(id=reported.id, defaults=defaults)
    if shift.attendant_id == attendant_id and reported.closed_at:
        _close_shift(shift, min(reported.closed_at, now))


def _close_shift(shift: Shift, closed_at: datetime) -> None:
    """End `shift` at `closed_at`, unless it ends earlier."""
    if closed_at < shift.ends_at:
        shift.closed_at = max(closed_at, shift.opened_at)
        shift.save(update_fields=["closed_at"])

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import cos, radians
from uuid import UUID

from django.db.models import Expression, F, Q, QuerySet
from django.db.models.functions import ASin, Cos, Least, Lower, Power, Radians, Round, Sin, Sqrt
from django.utils import timezone

from zadza.stations.models import Station

EARTH_DIAMETER_KM = 12_742
# A change is stamped before its transaction commits, so each download repeats this period.
COMMIT_MARGIN = timedelta(minutes=2)


@dataclass(frozen=True)
class StationChanges:
    stations: list[Station]
    removed_ids: list[UUID]
    as_of: datetime


def list_station_changes(
    *, since: datetime | None = None, lat: float | None = None, lng: float | None = None
) -> StationChanges:
    """Return what changed after an earlier result's `as_of` or, without one, every station."""
    as_of = timezone.now() - COMMIT_MARGIN
    stations = list_stations(lat=lat, lng=lng)
    if since is None:
        return StationChanges(list(stations), [], as_of)
    removed_stations = Station.objects.filter(active=False, changed_at__gte=since)
    removed_ids = list(removed_stations.values_list("id", flat=True))
    return StationChanges(list(stations.filter(changed_at__gte=since)), removed_ids, as_of)


def list_stations(
    *, lat: float | None = None, lng: float | None = None, search: str = "", grade: str = ""
) -> QuerySet[Station]:
    """Return active stations by name or, given a position, nearest first with `distance_km`."""
    stations = Station.objects.filter(active=True)
    for word in search.split():
        stations = stations.filter(
            Q(name__icontains=word)
            | Q(brand__icontains=word)
            | Q(address__icontains=word)
            | Q(town__icontains=word)
        )
    if grade:
        stations = stations.filter(grades__contains=[grade])
    if lat is None or lng is None:
        return stations.order_by(Lower("name"), "id")
    distance_km = _build_distance_km(lat, lng)
    return stations.annotate(distance_km=Round(distance_km, 1)).order_by(distance_km, "id")


def _build_distance_km(lat: float, lng: float) -> Expression:
    """The great-circle distance, by the haversine formula."""
    lat_term = Power(Sin(Radians(F("lat") - lat) / 2), 2)
    lng_term = Power(Sin(Radians(F("lng") - lng) / 2), 2)
    haversine = lat_term + cos(radians(lat)) * Cos(Radians("lat")) * lng_term
    # Rounding can put the value just above 1, which is outside the domain of ASin.
    return ASin(Sqrt(Least(haversine, 1.0))) * EARTH_DIAMETER_KM

from math import cos, radians

from django.db.models import Expression, F, Q, QuerySet
from django.db.models.functions import ASin, Cos, Least, Lower, Power, Radians, Round, Sin, Sqrt

from zadza.stations.models import Station

EARTH_DIAMETER_KM = 12_742


def list_stations(
    *, lat: float | None = None, lng: float | None = None, search: str = "", grade: str = ""
) -> QuerySet[Station]:
    """Return active stations by name or, given a position, nearest first with `distance_km`."""
    stations = Station.objects.filter(active=True)
    for word in search.split():
        stations = stations.filter(Q(name__icontains=word) | Q(town__icontains=word))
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

from math import isnan
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.choices import Grade
from zadza.common.pagination import Page, build_page_serializer
from zadza.common.serializers import ApiSerializer, TimestampField
from zadza.common.views import BaseApiView
from zadza.stations.directory import list_station_changes, list_stations
from zadza.stations.models import Station

MAX_STATION_COUNT = 5000
# About 10 cm. A smaller difference from a station's position can underflow in PostgreSQL.
COORDINATE_DECIMAL_PLACES = 6


class CoordinateField(serializers.FloatField):
    def __init__(self, max_degrees: int) -> None:
        super().__init__(min_value=-max_degrees, max_value=max_degrees, required=False)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        if isnan(degrees):
            self.fail("invalid")
        return round(degrees, COORDINATE_DECIMAL_PLACES)


class PositionQuerySerializer(ApiSerializer):
    lat = CoordinateField(90)
    lng = CoordinateField(180)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            raise serializers.ValidationError("Give both lat and lng, or neither.")
        return attrs


class StationQuerySerializer(PositionQuerySerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=80)
    grade = serializers.ChoiceField(Grade.choices, required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_STATION_COUNT, default=MAX_STATION_COUNT
    )


class StationChangesQuerySerializer(PositionQuerySerializer):
    since = TimestampField(required=False, help_text="The `asOf` of the previous response.")


class StationSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    brand = serializers.CharField(allow_blank=True)
    town = serializers.CharField()
    address = serializers.CharField()
    phone = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    distance_km = serializers.FloatField(allow_null=True)
    grades = serializers.ListField(child=serializers.ChoiceField(Grade.choices))
    grades_updated_at = TimestampField(format="%Y-%m-%dT%H:%M:%SZ")
    hours = serializers.SerializerMethodField(help_text="`24 hours`, or `06:00-22:00` in Harare.")

    def get_hours(self, station: Station) -> str:
        if station.opens_at == station.closes_at:
            return "24 hours"
        return f"{station.opens_at:%H:%M}-{station.closes_at:%H:%M}"


StationPageSerializer = build_page_serializer(StationSerializer)


class StationChangesSerializer(ApiSerializer):
    stations = StationSerializer(many=True)
    removed_ids = serializers.ListField(child=serializers.UUIDField())
    as_of = TimestampField()


class StationListView(BaseApiView):
    """The active stations in one page: nearest first, or by name without a position."""

    permission_classes = [AllowAny]

    @extend_schema(parameters=[StationQuerySerializer], responses=StationPageSerializer)
    def get(self, request: Request) -> Response:
        filters = self.validate_query(StationQuerySerializer)
        limit = filters.pop("limit")
        return Response(StationPageSerializer(Page(list(list_stations(**filters)[:limit]))).data)


class StationChangesView(BaseApiView):
    """The stations that changed or left the network after `since`, or else all of them."""

    permission_classes = [AllowAny]

    @extend_schema(parameters=[StationChangesQuerySerializer], responses=StationChangesSerializer)
    def get(self, request: Request) -> Response:
        changes = list_station_changes(**self.validate_query(StationChangesQuerySerializer))
        return Response(StationChangesSerializer(changes).data)

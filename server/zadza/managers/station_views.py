from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.pagination import Page, build_page_serializer
from zadza.common.serializers import ApiSerializer
from zadza.managers.base_views import ManagerApiView
from zadza.stations.attendant_views import StockChangeSerializer
from zadza.stations.directory_views import StationSerializer
from zadza.stations.manager_events import notify_managers
from zadza.stations.managers import list_managed_stations
from zadza.stations.stock import update_stock


class ManagedStationSerializer(StationSerializer):
    active = serializers.BooleanField()


ManagedStationPageSerializer = build_page_serializer(ManagedStationSerializer)


class HoursSerializer(ApiSerializer):
    opens_at = serializers.TimeField(input_formats=["%H:%M"], allow_null=True)
    closes_at = serializers.TimeField(input_formats=["%H:%M"], allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["opens_at"] is None) != (attrs["closes_at"] is None):
            raise serializers.ValidationError("Give both opensAt and closesAt, or neither.")
        if attrs["opens_at"] == attrs["closes_at"]:
            return {"opens_at": None, "closes_at": None}
        return attrs


class ManagedStationListView(UserApiView):
    @extend_schema(responses=ManagedStationPageSerializer)
    def get(self, request: Request) -> Response:
        stations = list(list_managed_stations(self.user.id))
        return Response(ManagedStationPageSerializer(Page(stations)).data)


class StockView(ManagerApiView):
    @extend_schema(request=StockChangeSerializer, responses=ManagedStationSerializer)
    @idempotent
    def put(self, request: Request, station_id: UUID) -> Response:
        station = update_stock(station_id=station_id, **self.validate_body(StockChangeSerializer))
        return Response(ManagedStationSerializer(station).data)


class HoursView(ManagerApiView):
    @extend_schema(request=HoursSerializer, responses=ManagedStationSerializer)
    @idempotent
    def put(self, request: Request, station_id: UUID) -> Response:
        """Set the hours in Harare time. Two nulls, or two equal times, mean 24 hours."""
        hours = self.validate_body(HoursSerializer)
        self.station.opens_at, self.station.closes_at = hours["opens_at"], hours["closes_at"]
        self.station.save(update_fields=["opens_at", "closes_at", "changed_at"])
        notify_managers(station_id)
        return Response(ManagedStationSerializer(self.station).data)

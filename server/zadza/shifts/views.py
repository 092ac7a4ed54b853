from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.serializers import ApiSerializer, TimestampField
from zadza.shifts.models import Shift
from zadza.shifts.sync import list_recent_shifts, sync_shifts
from zadza.stations.permissions import AttendantApiView

MAX_SHIFT_COUNT = 100


class DeviceShiftSerializer(ApiSerializer):
    id = serializers.UUIDField()
    station_id = serializers.UUIDField()
    opened_at = TimestampField()
    closed_at = TimestampField(allow_null=True)


class ShiftSyncSerializer(ApiSerializer):
    shifts = serializers.ListField(child=DeviceShiftSerializer(), max_length=MAX_SHIFT_COUNT)


class ShiftSyncView(AttendantApiView):
    @extend_schema(request=ShiftSyncSerializer, responses=ShiftSyncSerializer)
    def post(self, request: Request) -> Response:
        """Store this device's new and closed shifts, and list the attendant's last 72 hours."""
        items = self.validate_body(ShiftSyncSerializer)["shifts"]
        sync_shifts(self.user.id, [Shift(**item) for item in items])
        return Response(ShiftSyncSerializer({"shifts": list_recent_shifts(self.user.id)}).data)

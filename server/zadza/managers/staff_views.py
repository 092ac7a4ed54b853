from dataclasses import replace
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.restrictions import find_restriction
from zadza.common.idempotency import idempotent
from zadza.common.serializers import ApiModelSerializer, ApiSerializer, TimestampField
from zadza.managers.base_views import ManagerApiView
from zadza.managers.staff import (
    cancel_invite,
    invite_attendant,
    load_staff,
    remove_station_attendant,
)
from zadza.stations.models import Invite


class AttendantDeviceSerializer(ApiSerializer):
    name = serializers.CharField(source="session.device_name", allow_blank=True)
    synced_at = TimestampField(source="contacted_at")


class StaffMemberSerializer(ApiSerializer):
    id = serializers.UUIDField(source="user.id")
    name = serializers.CharField(source="user.display_name", allow_blank=True)
    phone = serializers.CharField(source="user.phone")
    has_open_shift = serializers.BooleanField()
    devices = AttendantDeviceSerializer(source="contacts", many=True)


class InviteSerializer(ApiModelSerializer):
    class Meta:
        model = Invite
        fields = ["id", "code", "expires_at"]


class StaffSerializer(ApiSerializer):
    attendants = StaffMemberSerializer(many=True)
    invites = InviteSerializer(many=True)
    as_of = TimestampField()


class StaffView(ManagerApiView):
    @extend_schema(responses=StaffSerializer)
    def get(self, request: Request, station_id: UUID) -> Response:
        """A restricted session gets no invites, whose codes would link an attendant."""
        staff = load_staff(self.station)
        if find_restriction(self.session.id):
            staff = replace(staff, invites=[])
        return Response(StaffSerializer(staff).data)


class InviteListView(ManagerApiView):
    @extend_schema(request=None, responses={201: InviteSerializer})
    @idempotent
    def post(self, request: Request, station_id: UUID) -> Response:
        return Response(InviteSerializer(invite_attendant(station_id)).data, status=201)


class InviteDetailView(ManagerApiView):
    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, station_id: UUID, invite_id: UUID) -> Response:
        cancel_invite(self.station, invite_id)
        return Response(status=204)


class AttendantDetailView(ManagerApiView):
    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, station_id: UUID, attendant_id: UUID) -> Response:
        """Remove an attendant. The fills that they have already recorded still sync."""
        remove_station_attendant(self.station, attendant_id)
        return Response(status=204)

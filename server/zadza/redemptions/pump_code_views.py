from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.serializers import ApiSerializer, TimestampField
from zadza.redemptions.models import PumpCode
from zadza.redemptions.pump_codes import (
    create_pump_code,
    get_own_pump_code,
    get_pump_code,
    offer_pass,
)
from zadza.redemptions.serializers import PassCodeSerializer
from zadza.redemptions.views import AttendantDeviceApiView


class PumpCodeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    station_name = serializers.CharField(source="station.name")
    expires_at = TimestampField()


class OwnPumpCodeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    expires_at = TimestampField()
    pass_code = serializers.SerializerMethodField(help_text="Null until a customer offers one.")

    def get_pass_code(self, pump_code: PumpCode) -> str | None:
        return pump_code.pass_code or None


class OwnPumpCodeListView(AttendantDeviceApiView):
    @extend_schema(request=None, responses={201: OwnPumpCodeSerializer})
    def post(self, request: Request) -> Response:
        """Create a code that a customer can scan to offer a pass."""
        return Response(OwnPumpCodeSerializer(create_pump_code(self.attendant)).data, status=201)


class OwnPumpCodeView(AttendantDeviceApiView):
    @extend_schema(responses=OwnPumpCodeSerializer)
    def get(self, request: Request, pump_code_id: UUID) -> Response:
        return Response(OwnPumpCodeSerializer(get_own_pump_code(self.user.id, pump_code_id)).data)


class PumpCodeView(UserApiView):
    @extend_schema(responses=PumpCodeSerializer)
    def get(self, request: Request, pump_code_id: UUID) -> Response:
        return Response(PumpCodeSerializer(get_pump_code(pump_code_id)).data)


class OfferView(UserApiView):
    @extend_schema(request=PassCodeSerializer, responses=PumpCodeSerializer)
    @idempotent
    def post(self, request: Request, pump_code_id: UUID) -> Response:
        """Give the attendant the QR text of one of the caller's passes."""
        data = self.validate_body(PassCodeSerializer)
        pump_code = offer_pass(owner_id=self.user.id, pump_code_id=pump_code_id, **data)
        return Response(PumpCodeSerializer(pump_code).data)

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.serializers import UserSerializer
from zadza.common.choices import Grade
from zadza.common.idempotency import check_action_deadline, idempotent
from zadza.common.serializers import ApiSerializer
from zadza.stations.attendants import is_linked_by_invite, link_attendant, remove_attendant
from zadza.stations.permissions import AttendantApiView
from zadza.stations.stock import update_stock


class LinkAttendantSerializer(ApiSerializer):
    invite_code = serializers.CharField(max_length=40)


class StockSerializer(ApiSerializer):
    grades = serializers.ListField(child=serializers.ChoiceField(Grade.choices))


class StockChangeSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    in_stock = serializers.BooleanField()


class LinkAttendantView(UserApiView):
    @extend_schema(request=LinkAttendantSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(LinkAttendantSerializer)
        user = self.user
        # `@idempotent` would roll back the count of wrong attempts.
        if not is_linked_by_invite(user, **data):
            check_action_deadline(request)
            user = link_attendant(user_id=user.id, **data)
        return Response(UserSerializer(user).data)


class LeaveStationView(UserApiView):
    @extend_schema(request=None, responses=UserSerializer)
    @idempotent
    def post(self, request: Request) -> Response:
        remove_attendant(self.user.id)
        self.user.refresh_from_db()
        return Response(UserSerializer(self.user).data)


class StockView(AttendantApiView):
    @extend_schema(responses=StockSerializer)
    def get(self, request: Request) -> Response:
        return Response(StockSerializer(self.station).data)

    @extend_schema(request=StockChangeSerializer, responses=StockSerializer)
    @idempotent
    def put(self, request: Request) -> Response:
        """Mark one grade in stock or out of stock at the attendant's station."""
        change = self.validate_body(StockChangeSerializer)
        station = update_stock(station_id=self.station.id, **change)
        return Response(StockSerializer(station).data)

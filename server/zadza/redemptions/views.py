from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.passes.reservations import cancel_reservation
from zadza.redemptions.attendant_changes import correct_own_redemption, reverse_own_redemption
from zadza.redemptions.contacts import record_contact
from zadza.redemptions.models import Redemption
from zadza.redemptions.online import look_up_pass, redeem_online
from zadza.redemptions.selectors import list_attendant_redemptions
from zadza.redemptions.serializers import (
    CorrectionSerializer,
    LookupResultSerializer,
    LookupSerializer,
    RedeemSerializer,
    RedemptionSerializer,
    SyncResultsSerializer,
    SyncSerializer,
)
from zadza.redemptions.station_attendants import StationAttendant
from zadza.redemptions.sync import sync_redemptions
from zadza.stations.permissions import AttendantApiView


class AttendantDeviceApiView(AttendantApiView):
    """An attendant's route that counts as a contact of their device."""

    attendant: StationAttendant

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.attendant = StationAttendant(self.user, self.station)
        record_contact(self.session.id)


class LookupView(AttendantDeviceApiView):
    @extend_schema(request=LookupSerializer, responses=LookupResultSerializer)
    def post(self, request: Request) -> Response:
        """Verify a code, and reserve its pass for 15 minutes."""
        data = self.validate_body(LookupSerializer)
        if queued_items := data.get("queued_redemptions"):
            sync_redemptions(self.session, queued_items, is_in_queue_order=False)
        lookup = look_up_pass(
            self.attendant, pass_code=data["pass_code"], redemption_id=data.get("id")
        )
        return Response(LookupResultSerializer(lookup).data)


class ReservationView(UserApiView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, redemption_id: UUID) -> Response:
        """Release the pass that the caller's look-up reserved under this id, if any."""
        cancel_reservation(attendant_id=self.user.id, redemption_id=redemption_id)
        return Response(status=204)


class RedeemView(AttendantDeviceApiView):
    @extend_schema(request=RedeemSerializer, responses={201: RedemptionSerializer})
    def post(self, request: Request) -> Response:
        redemption = redeem_online(self.attendant, **self.validate_body(RedeemSerializer))
        return Response(RedemptionSerializer(redemption).data, status=201)


class SyncView(UserApiView):
    @extend_schema(request=SyncSerializer, responses=SyncResultsSerializer)
    def post(self, request: Request) -> Response:
        """Send the oldest fill first. An attendant who was removed can still sync."""
        results = sync_redemptions(self.session, self.validate_body(SyncSerializer)["redemptions"])
        return Response(SyncResultsSerializer({"results": results}).data)


class ReverseView(AttendantDeviceApiView):
    @extend_schema(request=None, responses=RedemptionSerializer)
    @idempotent
    def post(self, request: Request, redemption_id: UUID) -> Response:
        redemption = reverse_own_redemption(self.attendant, redemption_id, at=timezone.now())
        return Response(RedemptionSerializer(redemption).data)


class CorrectView(AttendantDeviceApiView):
    @extend_schema(request=CorrectionSerializer, responses=RedemptionSerializer)
    @idempotent
    def post(self, request: Request, redemption_id: UUID) -> Response:
        litres = self.validate_body(CorrectionSerializer)["litres"]
        redemption = correct_own_redemption(
            self.attendant, redemption_id, litres, at=timezone.now()
        )
        return Response(RedemptionSerializer(redemption).data)


class AttendantRedemptionListView(AttendantDeviceApiView, ListApiView):
    """This attendant's fills that changed in the last 72 hours, and conflicts of 7 days."""

    serializer_class = RedemptionSerializer
    ordering = "-synced_at"
    page_size = 200

    def get_queryset(self) -> QuerySet[Redemption]:
        return list_attendant_redemptions(self.attendant)

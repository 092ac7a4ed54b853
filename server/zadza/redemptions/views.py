from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.views import ListApiView
from zadza.passes.selectors import get_owned_pass
from zadza.redemptions.models import ConflictReason, Redemption, RedemptionStatus
from zadza.redemptions.online import look_up_pass, redeem_online
from zadza.redemptions.reversals import reverse_own_redemption
from zadza.redemptions.selectors import list_owner_redemptions, list_shift_redemptions
from zadza.redemptions.serializers import (
    LookupResultSerializer,
    LookupSerializer,
    RedeemSerializer,
    RedemptionSerializer,
    SyncItemSerializer,
    SyncResultsSerializer,
    SyncSerializer,
)
from zadza.redemptions.sync import SyncItem, sync_redemptions


class LookupView(UserApiView):
    @extend_schema(request=LookupSerializer, responses=LookupResultSerializer)
    def post(self, request: Request) -> Response:
        fuel_pass = look_up_pass(attendant=self.user, **self.validate_body(LookupSerializer))
        return Response(LookupResultSerializer(fuel_pass).data)


class RedeemView(UserApiView):
    @extend_schema(request=RedeemSerializer, responses={201: RedemptionSerializer})
    def post(self, request: Request) -> Response:
        redemption = redeem_online(attendant=self.user, **self.validate_body(RedeemSerializer))
        return Response(RedemptionSerializer(redemption).data, status=201)


class SyncView(UserApiView):
    @extend_schema(request=SyncSerializer, responses=SyncResultsSerializer)
    def post(self, request: Request) -> Response:
        raw_items = self.validate_body(SyncSerializer)["redemptions"]
        items = [_validate_item(raw_item) for raw_item in raw_items]
        redemptions = sync_redemptions(
            attendant_id=self.user.id, items=[item for item in items if item]
        )
        results = [
            (item and redemptions.get(item.id)) or _build_invalid_result(raw_item)
            for item, raw_item in zip(items, raw_items, strict=True)
        ]
        return Response(SyncResultsSerializer({"results": results}).data)


class ReverseView(UserApiView):
    @extend_schema(request=None, responses=RedemptionSerializer)
    def post(self, request: Request, redemption_id: UUID) -> Response:
        redemption = reverse_own_redemption(attendant=self.user, redemption_id=redemption_id)
        return Response(RedemptionSerializer(redemption).data)


class PassRedemptionListView(UserApiView, ListApiView):
    serializer_class = RedemptionSerializer
    ordering = "-redeemed_at"

    def get_queryset(self) -> QuerySet[Redemption]:
        return list_owner_redemptions(get_owned_pass(self.user.id, self.kwargs["pass_id"]))


class ShiftRedemptionListView(UserApiView, ListApiView):
    """This attendant's redemptions of today and conflicts of 7 days."""

    serializer_class = RedemptionSerializer
    ordering = "-synced_at"
    page_size = 200

    def get_queryset(self) -> QuerySet[Redemption]:
        return list_shift_redemptions(self.user)


def _validate_item(raw_item: dict[str, Any]) -> SyncItem | None:
    serializer = SyncItemSerializer(data=raw_item)
    return SyncItem(**serializer.validated_data) if serializer.is_valid() else None


def _build_invalid_result(raw_item: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": str(raw_item.get("id", "")).encode(errors="replace").decode(),
        "status": RedemptionStatus.REJECTED_CONFLICT,
        "conflict_reason": ConflictReason.INVALID_ITEM,
        "synced_at": timezone.now(),
    }

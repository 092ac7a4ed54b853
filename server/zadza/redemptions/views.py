from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.pagination import CursorQuerySerializer, load_page
from zadza.common.serializers import get_shared_serializer
from zadza.passes.selectors import get_owned_pass
from zadza.redemptions.models import ConflictReason, RedemptionStatus
from zadza.redemptions.online import look_up_pass, redeem_online
from zadza.redemptions.reversals import reverse_own_redemption
from zadza.redemptions.selectors import list_owner_redemptions, list_shift_redemptions
from zadza.redemptions.serializers import (
    LookupResultSerializer,
    LookupSerializer,
    RedeemSerializer,
    RedemptionPageSerializer,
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
        body = get_shared_serializer(RedemptionSerializer).to_representation(redemption)
        return Response(body, status=201)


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


class PassRedemptionListView(UserApiView):
    @extend_schema(parameters=[CursorQuerySerializer], responses=RedemptionPageSerializer)
    def get(self, request: Request, pass_id: UUID) -> Response:
        query = self.validate_query(CursorQuerySerializer)
        redemptions = list_owner_redemptions(get_owned_pass(self.user.id, pass_id))
        page = load_page(redemptions, cursor=query["cursor"], time_field="redeemed_at")
        return Response(RedemptionPageSerializer(page).data)


class ShiftRedemptionListView(UserApiView):
    @extend_schema(parameters=[CursorQuerySerializer], responses=RedemptionPageSerializer)
    def get(self, request: Request) -> Response:
        """This attendant's redemptions of today and conflicts of 7 days."""
        query = self.validate_query(CursorQuerySerializer)
        redemptions = list_shift_redemptions(self.user)
        page = load_page(redemptions, cursor=query["cursor"], time_field="synced_at", page_size=200)
        return Response(RedemptionPageSerializer(page).data)


def _validate_item(raw_item: dict[str, Any]) -> SyncItem | None:
    try:
        return SyncItem(**get_shared_serializer(SyncItemSerializer).run_validation(raw_item))
    except ValidationError:
        return None


def _build_invalid_result(raw_item: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": str(raw_item.get("id", "")).encode(errors="replace").decode(),
        "status": RedemptionStatus.REJECTED_CONFLICT,
        "conflict_reason": ConflictReason.INVALID_ITEM,
        "synced_at": timezone.now(),
    }

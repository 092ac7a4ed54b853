"""A pass's history, as its owner sees it."""

from functools import cached_property
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.views import ListApiView
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass
from zadza.passes.selectors import get_owned_pass
from zadza.redemptions.models import Redemption
from zadza.redemptions.movements import describe_movements, list_movements
from zadza.redemptions.selectors import list_owner_redemptions
from zadza.redemptions.serializers import MovementSerializer, OwnerRedemptionSerializer


class PassHistoryView(UserApiView, ListApiView):
    @cached_property
    def fuel_pass(self) -> FuelPass:
        return get_owned_pass(self.user.id, self.kwargs["pass_id"])


class PassRedemptionListView(PassHistoryView):
    serializer_class = OwnerRedemptionSerializer
    ordering = "-redeemed_at"

    def get_queryset(self) -> QuerySet[Redemption]:
        return list_owner_redemptions(self.fuel_pass)


class MovementListView(PassHistoryView):
    """Every change to the pass's litres, newest first. They add up to its balance."""

    serializer_class = MovementSerializer
    ordering = "-id"

    def get_queryset(self) -> QuerySet[LedgerEntry]:
        return list_movements(self.fuel_pass)

    def list(self, request: Request, pass_id: UUID) -> Response:
        movements = describe_movements(self.fuel_pass, self.load_page())
        return self.get_paginated_response(MovementSerializer(movements, many=True).data)

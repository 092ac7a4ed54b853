from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.choices import Grade
from zadza.common.pagination import Page, build_page_serializer
from zadza.common.serializers import ApiSerializer, PriceField, TimestampField
from zadza.common.views import BaseApiView
from zadza.stations.prices import list_current_prices, list_recent_prices


class PastPriceSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    price_per_litre = PriceField()
    effective_from = TimestampField()


class PriceSerializer(PastPriceSerializer):
    on_sale = serializers.BooleanField()


PastPricePageSerializer = build_page_serializer(PastPriceSerializer)
PricePageSerializer = build_page_serializer(PriceSerializer)


class PriceListView(BaseApiView):
    permission_classes = [AllowAny]

    @extend_schema(responses=PricePageSerializer)
    def get(self, request: Request) -> Response:
        return Response(PricePageSerializer(Page(list_current_prices())).data)


class PriceHistoryView(UserApiView):
    @extend_schema(operation_id="prices_history_list", responses=PastPricePageSerializer)
    def get(self, request: Request) -> Response:
        """Each price of the last six months, oldest first, and no scheduled one."""
        return Response(PastPricePageSerializer(Page(list_recent_prices())).data)

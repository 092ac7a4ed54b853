from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.passes.codes import NEW_CODE_LIMIT, request_new_code
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.sales import refund_pass
from zadza.passes.selectors import get_owned_pass, list_passes
from zadza.passes.serializers import (
    MergeSerializer,
    PassQuerySerializer,
    PassSerializer,
    SplitResultSerializer,
    SplitSerializer,
    present_passes,
    serialize_pass,
)
from zadza.passes.split_merge import merge_passes, split_pass


@extend_schema(parameters=[PassQuerySerializer])
class PassListView(UserApiView, ListApiView):
    serializer_class = PassSerializer
    page_size = 100

    def get_queryset(self) -> QuerySet[FuelPass]:
        query = self.validate_query(PassQuerySerializer)
        return list_passes(self.user.id, query.get("status", PassStatus.values))

    def list(self, request: Request) -> Response:
        passes = present_passes(self.user.id, self.load_page())
        return self.get_paginated_response(PassSerializer(passes, many=True).data)


class PassDetailView(UserApiView):
    @extend_schema(responses=PassSerializer)
    def get(self, request: Request, pass_id: UUID) -> Response:
        return Response(serialize_pass(get_owned_pass(self.user.id, pass_id)))


class ReplaceCodeView(UserApiView):
    @extend_schema(request=None, responses=PassSerializer)
    def post(self, request: Request, pass_id: UUID) -> Response:
        NEW_CODE_LIMIT.consume(self.user.id)
        return Response(serialize_pass(request_new_code(owner_id=self.user.id, pass_id=pass_id)))


class SplitView(UserApiView):
    @extend_schema(request=SplitSerializer, responses={201: SplitResultSerializer})
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        data = self.validate_body(SplitSerializer)
        children = split_pass(owner_id=self.user.id, pass_id=pass_id, **data)
        result = {"passes": present_passes(self.user.id, children)}
        return Response(SplitResultSerializer(result).data, status=201)


class MergeView(UserApiView):
    @extend_schema(request=MergeSerializer, responses={201: PassSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        merged_pass = merge_passes(owner_id=self.user.id, **self.validate_body(MergeSerializer))
        return Response(serialize_pass(merged_pass), status=201)


class RefundView(UserApiView):
    @extend_schema(request=None, responses=PassSerializer)
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        return Response(serialize_pass(refund_pass(owner_id=self.user.id, pass_id=pass_id)))

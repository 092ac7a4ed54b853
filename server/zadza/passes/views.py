from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.passes.change_feed import load_pass_changes
from zadza.passes.codes import NEW_CODE_LIMIT, request_new_code
from zadza.passes.device_keys import (
    KEY_REGISTRATION_LIMIT,
    derive_short_code_secret,
    register_device_key,
)
from zadza.passes.labels import set_label
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.owner_codes import issue_codes
from zadza.passes.sales import refund_pass
from zadza.passes.selectors import get_owned_pass, list_passes
from zadza.passes.serializers import (
    PAGE_SIZE,
    DeviceKeySerializer,
    LabelSerializer,
    MergeSerializer,
    PassChangesQuerySerializer,
    PassChangesSerializer,
    PassQuerySerializer,
    PassSerializer,
    ShortCodeSecretSerializer,
    SplitResultSerializer,
    SplitSerializer,
)
from zadza.passes.split_merge import merge_passes, split_pass


class SinglePassView(UserApiView):
    def build_pass_response(self, fuel_pass: FuelPass, *, status: int = 200) -> Response:
        [pass_with_codes] = issue_codes(self.session, [fuel_pass])
        return Response(PassSerializer(pass_with_codes).data, status=status)


@extend_schema(parameters=[PassQuerySerializer])
class PassListView(UserApiView, ListApiView):
    serializer_class = PassSerializer
    page_size = PAGE_SIZE

    def get_queryset(self) -> QuerySet[FuelPass]:
        query = self.validate_query(PassQuerySerializer)
        passes = list_passes(self.user.id, query.get("status", PassStatus.values))
        return passes.filter(id__in=query["ids"]) if "ids" in query else passes

    def list(self, request: Request) -> Response:
        passes = issue_codes(self.session, self.load_page())
        return self.get_paginated_response(PassSerializer(passes, many=True).data)


class PassChangesView(UserApiView):
    @extend_schema(parameters=[PassChangesQuerySerializer], responses=PassChangesSerializer)
    def get(self, request: Request) -> Response:
        """The passes that changed since `cursor`, and the next one to use of each grade."""
        cursor = self.validate_query(PassChangesQuerySerializer).get("cursor")
        return Response(PassChangesSerializer(load_pass_changes(self.session, cursor)).data)


class PassDetailView(SinglePassView):
    @extend_schema(responses=PassSerializer)
    def get(self, request: Request, pass_id: UUID) -> Response:
        return self.build_pass_response(get_owned_pass(self.user.id, pass_id))

    @extend_schema(request=LabelSerializer, responses=PassSerializer)
    @idempotent
    def patch(self, request: Request, pass_id: UUID) -> Response:
        data = self.validate_body(LabelSerializer)
        return self.build_pass_response(set_label(owner_id=self.user.id, pass_id=pass_id, **data))


class ReplaceCodeView(SinglePassView):
    @extend_schema(request=None, responses=PassSerializer)
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        NEW_CODE_LIMIT.consume(self.user.id)
        return self.build_pass_response(request_new_code(owner_id=self.user.id, pass_id=pass_id))


class SplitView(UserApiView):
    @extend_schema(request=SplitSerializer, responses={201: SplitResultSerializer})
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        data = self.validate_body(SplitSerializer)
        children = split_pass(owner_id=self.user.id, pass_id=pass_id, **data)
        result = {"passes": issue_codes(self.session, children)}
        return Response(SplitResultSerializer(result).data, status=201)


class MergeView(SinglePassView):
    @extend_schema(request=MergeSerializer, responses={201: PassSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        merged_pass = merge_passes(owner_id=self.user.id, **self.validate_body(MergeSerializer))
        return self.build_pass_response(merged_pass, status=201)


class RefundView(SinglePassView):
    @extend_schema(request=None, responses=PassSerializer)
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        return self.build_pass_response(refund_pass(owner_id=self.user.id, pass_id=pass_id))


class DeviceKeyView(UserApiView):
    @extend_schema(request=DeviceKeySerializer, responses=ShortCodeSecretSerializer)
    def put(self, request: Request) -> Response:
        """Register the key with which this session's phone signs codes, revoking any other."""
        public_key = bytes.fromhex(self.validate_body(DeviceKeySerializer)["public_key"])
        KEY_REGISTRATION_LIMIT.consume(self.user.id)
        register_device_key(self.session, public_key)
        secret = derive_short_code_secret(self.session.id)
        return Response(ShortCodeSecretSerializer({"short_code_secret": secret.hex()}).data)

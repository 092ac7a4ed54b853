from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.pagination import Page
from zadza.purchases.saved_methods.erasure import remove_saved_method
from zadza.purchases.saved_methods.serializers import (
    SavedMethodPageSerializer,
    SavedMethodSerializer,
    WalletSerializer,
)
from zadza.purchases.saved_methods.services import add_wallet, set_default_method
from zadza.purchases.selectors import list_saved_methods


class SavedMethodListView(UserApiView):
    @extend_schema(operation_id="payment_methods_list", responses=SavedMethodPageSerializer)
    def get(self, request: Request) -> Response:
        page = Page(list(list_saved_methods(self.user.id)))
        return Response(SavedMethodPageSerializer(page).data)

    @extend_schema(request=WalletSerializer, responses={201: SavedMethodSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        wallet = add_wallet(user_id=self.user.id, **self.validate_body(WalletSerializer))
        return Response(SavedMethodSerializer(wallet).data, status=201)


class SavedMethodDetailView(UserApiView):
    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, saved_method_id: UUID) -> Response:
        remove_saved_method(user_id=self.user.id, saved_method_id=saved_method_id)
        return Response(status=204)


class DefaultMethodView(UserApiView):
    @extend_schema(request=None, responses=SavedMethodSerializer)
    @idempotent
    def post(self, request: Request, saved_method_id: UUID) -> Response:
        saved_method = set_default_method(user_id=self.user.id, saved_method_id=saved_method_id)
        return Response(SavedMethodSerializer(saved_method).data)

from collections.abc import Sequence
from typing import Any

from rest_framework.authentication import BaseAuthentication
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from zadza.common.pagination import ApiPagination


class BaseApiView(APIView):
    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.query_params.dict())


class PublicApiView(BaseApiView):
    """A route that needs no session, and ignores any token."""

    authentication_classes: list[type[BaseAuthentication]] = []
    permission_classes = [AllowAny]


class ListApiView(ListAPIView):
    """A paginated list. Define `serializer_class` and `get_queryset`."""

    pagination_class = ApiPagination
    ordering = "-created_at"
    page_size = 50

    def load_page(self) -> Sequence[Any]:
        """Return the requested rows, for a `list` that does more than serialize them."""
        return self.paginate_queryset(self.get_queryset()) or []


def _validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data={} if data is None else data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data

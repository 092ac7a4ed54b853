from typing import Any

from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import AllowAny
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from zadza.common.serializers import get_shared_serializer


class BaseApiView(APIView):
    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.query_params.dict())


class PublicApiView(BaseApiView):
    """A route that needs no session, and ignores any token."""

    authentication_classes: list[type[BaseAuthentication]] = []
    permission_classes = [AllowAny]


def _validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).run_validation({} if data is None else data)

"""The API's list format: `{results, next}`, where `next` is the value for `?cursor=`."""

from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.errors import DomainError
from zadza.common.serializers import ApiSerializer

Item = TypeVar("Item")


class ApiPagination(CursorPagination):
    """Takes `ordering` and `page_size` from a `ListApiView`."""

    def paginate_queryset(self, queryset: QuerySet, request: Request, view: Any = None) -> Any:
        self.ordering = (view.ordering, "-pk")
        self.page_size = view.page_size
        try:
            return super().paginate_queryset(queryset, request, view)
        except (NotFound, ValidationError):
            raise DomainError("invalid_cursor", "The cursor is not one that we issued.") from None

    def encode_cursor(self, cursor: Cursor) -> str:
        url = super().encode_cursor(cursor)
        return parse_qs(urlsplit(url).query)[self.cursor_query_param][0]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }


@dataclass(frozen=True)
class Page(Generic[Item]):
    """A list that is short enough to be sent whole."""

    results: list[Item]
    next: None = None


@cache
def build_page_serializer(item_serializer: type[serializers.Serializer]) -> type[ApiSerializer]:
    """Return the serializer of a `Page` of one item type."""
    name = item_serializer.__name__.replace("Serializer", "PageSerializer")
    fields: dict[str, Any] = {
        "results": item_serializer(many=True),
        "next": serializers.CharField(allow_null=True),
    }
    return type(name, (ApiSerializer,), fields)

"""Cursor pagination, newest first, by a timestamp and the primary key."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Generic, TypeVar

from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from rest_framework import serializers

from zadza.common.errors import DomainError
from zadza.common.serializers import ApiSerializer

Item = TypeVar("Item")
Row = TypeVar("Row", bound=Model)


@dataclass(frozen=True)
class Page(Generic[Item]):
    results: list[Item]
    next: str | None = None


class CursorQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(default="", allow_blank=True, max_length=200)


def load_page(
    queryset: QuerySet[Row], *, cursor: str, time_field: str = "created_at", page_size: int = 50
) -> Page[Row]:
    if cursor:
        queryset = _filter_after_cursor(queryset, cursor, time_field)
    rows = list(queryset.order_by(f"-{time_field}", "-pk")[: page_size + 1])
    if len(rows) <= page_size:
        return Page(rows)
    last_row = rows[page_size - 1]
    position = f"{getattr(last_row, time_field).isoformat()} {last_row.pk}"
    return Page(rows[:page_size], urlsafe_b64encode(position.encode()).decode())


@cache
def build_page_serializer(item_serializer: type[ApiSerializer]) -> type[ApiSerializer]:
    """Return the serializer of `{results, next}` for one item type."""
    name = item_serializer.__name__.replace("Serializer", "PageSerializer")
    fields: dict[str, Any] = {
        "results": item_serializer(many=True),
        "next": serializers.CharField(allow_null=True),
    }
    return type(name, (ApiSerializer,), fields)


def _filter_after_cursor(queryset: QuerySet[Row], cursor: str, time_field: str) -> QuerySet[Row]:
    try:
        time_text, primary_key = urlsafe_b64decode(cursor).decode().split(" ")
        time = datetime.fromisoformat(time_text)
        return queryset.filter(**{f"{time_field}__lte": time}).exclude(
            **{time_field: time, "pk__gte": primary_key}
        )
    except (ValueError, ValidationError):
        raise DomainError("invalid_cursor", "The cursor is not one that we issued.") from None

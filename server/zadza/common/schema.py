from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes
from drf_spectacular.utils import Direction, OpenApiParameter
from rest_framework.serializers import ModelSerializer

from zadza.common.serializers import ApiModelSerializer, ApiSerializer, ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the error response to every operation, and `Idempotency-Key` where it applies."""

    def get_override_parameters(self) -> list[Any]:
        handler = getattr(self.view, self.method.lower())
        if not getattr(handler, "is_idempotent", False):
            return []
        return [
            OpenApiParameter("Idempotency-Key", str, OpenApiParameter.HEADER),
            OpenApiParameter("Action-Deadline", int, OpenApiParameter.HEADER),
        ]

    def get_paginated_name(self, serializer_name: str) -> str:
        return f"{serializer_name}Page"

    def _map_basic_serializer(self, serializer: Any, direction: Direction) -> dict[str, Any]:
        schema = super()._map_basic_serializer(serializer, direction)
        # A response has every field of a model, also one that has a default.
        if direction == "response" and isinstance(serializer, ModelSerializer):
            schema["required"] = sorted(schema["properties"])
        return schema

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        error_response = self._get_response_for_code(ErrorSerializer, "default")
        return {**super()._get_response_bodies(direction), "default": error_response}


def list_base_classes() -> list[type]:
    """Return the classes whose docstrings describe no route or component."""
    return [*get_lib_doc_excludes(), ApiSerializer, ApiModelSerializer]


def select_production_endpoints(endpoints: list[Any]) -> list[Any]:
    """Keep the views of the `zadza` package, whichever settings generate the schema."""
    return [endpoint for endpoint in endpoints if endpoint[3].cls.__module__.startswith("zadza.")]

import json
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from rest_framework.parsers import BaseParser

from zadza.common.errors import BodyTooLargeError, DomainError


class BoundedJsonParser(BaseParser):
    """Parses JSON within `DATA_UPLOAD_MAX_MEMORY_SIZE` bytes and `MAX_JSON_DEPTH` levels."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        max_size = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(max_size + 1)
        if len(body) > max_size:
            raise BodyTooLargeError("body_too_large", f"The body exceeds {max_size} bytes.")
        try:
            data = json.loads(body)
        except RecursionError:
            raise _build_depth_error() from None
        except ValueError:
            raise DomainError("malformed_json", "The body is not valid JSON.") from None
        _check_depth(data, settings.MAX_JSON_DEPTH)
        return data


def _check_depth(value: Any, remaining_depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if remaining_depth == 0:
        raise _build_depth_error()
    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, remaining_depth - 1)


def _build_depth_error() -> DomainError:
    return DomainError(
        "json_too_deep", f"The body is nested more than {settings.MAX_JSON_DEPTH} levels deep."
    )

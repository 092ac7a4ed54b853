"""Translates every failure into the API's one error format."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings

from zadza.common.errors import (
    DomainError,
    NotFoundError,
    RateLimitError,
    UnauthorizedError,
    UnavailableError,
)

NOT_FOUND_MESSAGE = "We couldn’t find that."

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database request failed: %s", type(exception).__name__)
        exception = UnavailableError("unavailable", "Zadza is busy. Try again in a moment.")
    if isinstance(exception, Http404):
        exception = NotFoundError("not_found", NOT_FOUND_MESSAGE)
    if isinstance(exception, ValidationError):
        exception = _convert_validation_error(exception)

    if isinstance(exception, DomainError):
        body = _build_body(exception.code, exception.message, exception.fields)
        if exception.details:
            body["details"] = exception.details
        response = Response(body, status=exception.status_code)
        if isinstance(exception, RateLimitError):
            response["Retry-After"] = str(exception.retry_after_seconds)
        if isinstance(exception, UnauthorizedError):
            response["WWW-Authenticate"] = "Bearer"
        return response
    if isinstance(exception, APIException):
        body = _build_body(str(exception.get_codes()), str(exception.detail))
        headers = {"WWW-Authenticate": "Bearer"} if exception.status_code == 401 else None
        return Response(body, status=exception.status_code, headers=headers)
    return None


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body("not_found", NOT_FOUND_MESSAGE), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(_build_body("server_error", "Something went wrong."), status=500)


def _build_body(code: str, message: str, fields: Any = None) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}


def _convert_validation_error(error: ValidationError) -> DomainError:
    fields = dict(_flatten_messages(error.detail))
    path, message = next(iter(fields.items()))
    # DRF's own messages say "This field"; without a form beside them, they need the field's name.
    is_generic = message.startswith(("This ", "Ensure ", "A valid ", "Must be "))
    summary = f"{path}: {message}" if path and is_generic else message
    fields.pop("", None)
    return DomainError("invalid_input", summary, fields=fields)


def _flatten_messages(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the first message of each field under a dotted path, such as `portions.2`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(value, (*path, str(key)) if is_field else path)
    elif detail and isinstance(detail[0], str):
        # A message can quote the input, and a lone surrogate in it cannot be encoded.
        yield ".".join(path), detail[0].encode(errors="replace").decode()
    else:
        yield from _flatten_messages(dict(enumerate(detail)), path)

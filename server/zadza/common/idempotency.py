import hashlib
import json
from collections.abc import Callable
from functools import wraps
from typing import Any

from django.db import transaction
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.errors import ConflictError, DomainError
from zadza.common.models import IdempotencyRecord

MAX_KEY_LENGTH = 128


def idempotent(handler: Callable[..., Response]) -> Callable[..., Response]:
    """Make a view method honour `Idempotency-Key`.

    The record commits with the operation, so a refusal stores nothing. A concurrent duplicate
    waits on the unique index and then replays the first response. The handler runs inside a
    transaction: it must leave network calls to `transaction.on_commit`.
    """

    @wraps(handler)
    def handle_once(view: Any, request: Request, **kwargs: Any) -> Response:
        key = request.headers.get("Idempotency-Key")
        if not key:
            return handler(view, request, **kwargs)
        if len(key) > MAX_KEY_LENGTH or not key.isprintable():
            raise DomainError(
                "invalid_idempotency_key",
                f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters.",
            )
        request_hash = _hash_request(request)
        with transaction.atomic():
            record, is_new = IdempotencyRecord.objects.get_or_create(
                user_id=request.user.pk, key=key, defaults={"request_hash": request_hash}
            )
            if is_new:
                response = handler(view, request, **kwargs)
                record.response_status = response.status_code
                record.response_body = response.data
                record.save(update_fields=["response_status", "response_body"])
                return response
        if record.request_hash != request_hash:
            raise ConflictError(
                "idempotency_key_reused", "This Idempotency-Key was used for another request."
            )
        return Response(record.response_body, status=record.response_status)

    handle_once.is_idempotent = True  # type: ignore[attr-defined]
    return handle_once


def _hash_request(request: Request) -> str:
    content = json.dumps([request.method, request.path, request.data], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()

import hashlib
import json
import re
from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import Any

from django.db import transaction
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.errors import ConflictError, DomainError
from zadza.common.models import IdempotencyRecord

MAX_KEY_LENGTH = 128
RECORD_LIFETIME = timedelta(days=7)
# A record precedes its deadline, so it is deleted slightly before the deadline is this old.
MAX_DEADLINE_AGE = RECORD_LIFETIME - timedelta(hours=1)


def idempotent(handler: Callable[..., Response]) -> Callable[..., Response]:
    """Make a view method honour `Idempotency-Key` and `Action-Deadline`.

    The record commits with the operation, so a refusal stores nothing. A concurrent duplicate
    waits on the unique index and then replays the first response. The handler runs inside a
    transaction: it must leave network calls to `transaction.on_commit`.
    """

    @wraps(handler)
    def handle_once(view: Any, request: Request, **kwargs: Any) -> Response:
        key = get_idempotency_key(request)
        if not key:
            return handler(view, request, **kwargs)
        request_hash = hash_request(request)
        with transaction.atomic():
            record, is_new = IdempotencyRecord.objects.get_or_create(
                user_id=request.user.pk, key=key, defaults={"request_hash": request_hash}
            )
            if is_new:
                check_action_deadline(request)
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


def get_idempotency_key(request: Request) -> str:
    """Return the `Idempotency-Key` header, or an empty string."""
    key = request.headers.get("Idempotency-Key", "")
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise DomainError(
            "invalid_idempotency_key",
            f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters.",
        )
    return key


def check_action_deadline(request: Request) -> None:
    """Refuse to start an action after its `Action-Deadline`, in epoch milliseconds.

    Call it once the key is locked and known to be new. No earlier attempt that is still in
    transit can then be applied after this refusal.
    """
    header = request.headers.get("Action-Deadline")
    if header is None:
        return
    if not re.fullmatch(r"[0-9]{1,14}", header):
        raise DomainError("invalid_action_deadline", "Action-Deadline must be epoch milliseconds.")
    age = timedelta(seconds=timezone.now().timestamp() - int(header) / 1000)
    if age > MAX_DEADLINE_AGE:
        raise ConflictError("action_too_old", "The result of this request is no longer stored.")
    if age > timedelta(0):
        raise ConflictError("action_expired", "This request arrived too late and was not applied.")


def hash_request(request: Request) -> str:
    content = json.dumps([request.method, request.path, request.data], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()

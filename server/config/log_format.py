"""One JSON object a line, without codes, tokens or phone numbers."""

import json
import logging
import re
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

REDACTED = "[redacted]"

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

_PHONE_PATTERN = re.compile(r"\+\d{8,15}|\b(?:263|0)7\d{8}\b")
# The arguments by which Celery's messages identify a task.
_SAFE_ARGUMENT_NAMES = {"id", "name"}


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _PHONE_PATTERN.sub(REDACTED, _build_message(record)),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry)


def _build_message(record: logging.LogRecord) -> str:
    """Libraries pass URL paths and task arguments as `args`, so only our own are trusted."""
    if record.name.startswith("zadza."):
        return record.getMessage()
    template = record.msg if isinstance(record.msg, str) else _redact_argument(record.msg)
    if isinstance(record.args, Mapping):
        return template % {
            name: value if name in _SAFE_ARGUMENT_NAMES else _redact_argument(value)
            for name, value in record.args.items()
        }
    return template % tuple(map(_redact_argument, record.args)) if record.args else str(template)


def _redact_argument(value: object) -> Any:
    if isinstance(value, int | float):
        return value
    return type(value).__name__ if isinstance(value, BaseException) else REDACTED


def _describe_exception(exception: BaseException) -> dict[str, Any]:
    """Leave out the exception's message, which can quote a database row or a URL."""
    description: dict[str, Any] = {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }
    if exception.__cause__:
        description["cause"] = _describe_exception(exception.__cause__)
    return description

from collections.abc import Mapping
from typing import Any


class DomainError(Exception):
    """A refusal that the API reports as `{code, message, fields}`.

    `message` is shown to the user when the app has no text of its own for `code`.
    """

    status_code = 400

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        details: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or {}
        self.details = details or {}


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    """The request is well formed, but the current state does not allow it."""

    status_code = 409


class BodyTooLargeError(DomainError):
    status_code = 413


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message, details={"retryAfterSeconds": retry_after_seconds})
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DomainError):
    status_code = 503

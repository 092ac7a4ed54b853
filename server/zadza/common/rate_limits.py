"""Fixed-window counters, and a sliding window over times that the caller stores."""

import time
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil
from typing import TYPE_CHECKING, Any

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from zadza.common.errors import RateLimitError
from zadza.common.models import RateLimitCounter
from zadza.common.redis_client import call_redis, get_redis_client

if TYPE_CHECKING:
    from rest_framework.views import APIView


@dataclass(frozen=True)
class RateLimit:
    """Counts in Redis, and allows everything while Redis is unavailable."""

    name: str
    max_count: int
    window_seconds: int
    code: str = "rate_limited"
    message: str = "Too many tries. Wait a moment and try again."

    def consume(self, subject: object, count: int = 1) -> None:
        """Count events for `subject`, and raise RateLimitError if they exceed the limit."""
        if self._increment(subject, count) > self.max_count:
            raise self._build_error()

    def release(self, subject: object) -> None:
        """Take back one event, such as a guess that was correct."""
        self._increment(subject, -1)

    def _increment(self, subject: object, count: int) -> int:
        key = f"{settings.REDIS_KEY_PREFIX}rate:{self._build_key(subject)}"
        pipeline = get_redis_client().pipeline()
        pipeline.incrby(key, count)
        pipeline.expire(key, self.window_seconds)
        results = call_redis(pipeline.execute)
        return results[0] if results else 0

    def _build_key(self, subject: object) -> str:
        return f"{self.name}:{subject}:{int(time.time()) // self.window_seconds}"

    def _build_error(self) -> RateLimitError:
        remaining_seconds = self.window_seconds - int(time.time()) % self.window_seconds
        return RateLimitError(self.code, self.message, retry_after_seconds=remaining_seconds)


class DurableRateLimit(RateLimit):
    """Counts in PostgreSQL, for a limit that guards a secret or a cost.

    It raises RuntimeError inside a transaction, whose rollback would discard the count.
    """

    def _increment(self, subject: object, count: int) -> int:
        expires_at = timezone.now() + timedelta(seconds=self.window_seconds)
        with transaction.atomic(durable=True):
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key=self._build_key(subject), defaults={"expires_at": expires_at}
            )
            counter.count = max(counter.count + count, 0)
            counter.save(update_fields=["count"])
        return counter.count


def require_window_capacity(
    event_times: Iterable[datetime], *, max_count: int, window: timedelta, code: str, message: str
) -> None:
    """Raise RateLimitError if the last `window` already holds `max_count` of `event_times`."""
    now = timezone.now()
    recent_times = [event_time for event_time in event_times if now - event_time < window]
    if len(recent_times) >= max_count:
        delay = min(recent_times) + window - now
        raise RateLimitError(code, message, retry_after_seconds=ceil(delay.total_seconds()))


def get_client_address(request: Any) -> str:
    """Return the address that the rate limits use, which honours `TRUSTED_PROXY_COUNT`."""
    return BaseThrottle().get_ident(request) or ""


def consume_address_limit(name: str, request: Request) -> None:
    """Count `request` against `settings.ADDRESS_RATE_LIMITS[name]`, if that is set."""
    if name in settings.ADDRESS_RATE_LIMITS:
        limit = RateLimit(name, *settings.ADDRESS_RATE_LIMITS[name])
        limit.consume(get_client_address(request))


class RequestThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.user.is_authenticated:
            limit = RateLimit("user_requests", settings.USER_REQUESTS_PER_MINUTE, 60)
            limit.consume(request.user.pk)
        else:
            consume_address_limit("anonymous_requests", request)
        return True

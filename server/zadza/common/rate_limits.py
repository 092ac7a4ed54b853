"""Fixed-window counters in Redis.

While Redis is unreachable they allow everything, so that purchases and fills still succeed.
A limit that guards a secret, or that costs an SMS, keeps its events in
PostgreSQL and checks them with `require_window_capacity`.
"""

import logging
import time
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil
from typing import TYPE_CHECKING

from django.conf import settings
from django.utils import timezone
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from zadza.common.errors import RateLimitError
from zadza.common.redis_client import get_redis_client

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int
    code: str = "rate_limited"
    message: str = "Too many tries. Wait a moment and try again."

    def consume(self, subject: object, count: int = 1) -> None:
        """Count events for `subject`, and raise RateLimitError if they exceed the limit."""
        if self._increment(subject, count) > self.max_count:
            raise self._build_error()

    def require_capacity(self, subject: object) -> None:
        """Raise RateLimitError if `subject` has reached the limit, without counting an event."""
        if self._increment(subject, 0) >= self.max_count:
            raise self._build_error()

    def _increment(self, subject: object, count: int) -> int:
        window_index = int(time.time()) // self.window_seconds
        key = f"{settings.REDIS_KEY_PREFIX}rate:{self.name}:{subject}:{window_index}"
        client = get_redis_client()
        try:
            total = client.incrby(key, count)
            if total == count:
                client.expire(key, self.window_seconds)
        except RedisError:
            logger.warning("Rate limit %s is not enforced: Redis is unreachable", self.name)
            return 0
        return total

    def _build_error(self) -> RateLimitError:
        remaining_seconds = self.window_seconds - int(time.time()) % self.window_seconds
        return RateLimitError(self.code, self.message, retry_after_seconds=remaining_seconds)


def require_window_capacity(
    event_times: Iterable[datetime], *, max_count: int, window: timedelta, code: str, message: str
) -> None:
    """Raise RateLimitError if the last `window` already holds `max_count` of `event_times`."""
    now = timezone.now()
    recent_times = [event_time for event_time in event_times if now - event_time < window]
    if len(recent_times) >= max_count:
        delay = min(recent_times) + window - now
        raise RateLimitError(code, message, retry_after_seconds=ceil(delay.total_seconds()))


def consume_address_limit(name: str, request: Request) -> None:
    """Count `request` against `settings.ADDRESS_RATE_LIMITS[name]`, if that is set."""
    if name in settings.ADDRESS_RATE_LIMITS:
        limit = RateLimit(name, *settings.ADDRESS_RATE_LIMITS[name])
        limit.consume(BaseThrottle().get_ident(request))


class RequestThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.user.is_authenticated:
            limit = RateLimit("user_requests", settings.USER_REQUESTS_PER_MINUTE, 60)
            limit.consume(request.user.pk)
        else:
            consume_address_limit("anonymous_requests", request)
        return True

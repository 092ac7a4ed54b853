"""Redis is optional to a request: while it does not answer, calls to it are skipped."""

import logging
import time
from collections.abc import Callable
from functools import cache
from threading import Lock, Thread
from typing import Any, TypeVar

from django.conf import settings
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

TIMEOUT_SECONDS = 0.5
PROBE_INTERVAL_SECONDS = 0.5
REDIS_ERRORS = (BrokerError, OSError, RedisError)

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def call_redis(function: Callable[..., Result], *args: Any, **kwargs: Any) -> Result | None:
    """Return the result of `function`, which uses Redis, or None if Redis is unavailable."""
    breaker = get_circuit_breaker()
    if breaker.is_open:
        return None
    try:
        return function(*args, **kwargs)
    except REDIS_ERRORS:
        breaker.open()
        return None


class CircuitBreaker:
    """Stays open until a background thread gets an answer, so no request pays for a probe."""

    def __init__(self) -> None:
        self._probe_lock = Lock()

    @property
    def is_open(self) -> bool:
        return self._probe_lock.locked()

    def open(self) -> None:
        if self._probe_lock.acquire(blocking=False):
            logger.error("Redis is unreachable: live events and queued jobs are suspended")
            Thread(target=self._close_when_redis_answers, daemon=True).start()

    def _close_when_redis_answers(self) -> None:
        while not ping_redis():
            time.sleep(PROBE_INTERVAL_SECONDS)
        self._probe_lock.release()


@cache
def get_circuit_breaker() -> CircuitBreaker:
    return CircuitBreaker()


def ping_redis() -> bool:
    try:
        return bool(get_redis_client().ping())
    except RedisError:
        return False

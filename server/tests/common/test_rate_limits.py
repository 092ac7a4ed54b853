from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import transaction

from tests.helpers import run_concurrently, transactional
from zadza.common import redis_client
from zadza.common.errors import RateLimitError
from zadza.common.rate_limits import DurableRateLimit, RateLimit
from zadza.common.redis_client import CircuitBreaker, call_redis

pytestmark = pytest.mark.django_db

OPTIONS = {"name": "guesses", "max_count": 2, "window_seconds": 10**8}


def try_consume(limit):
    try:
        limit.consume("subject")
    except RateLimitError:
        return False
    return True


@pytest.mark.parametrize("limit", [RateLimit(**OPTIONS), DurableRateLimit(**OPTIONS)])
class TestEitherStore:
    def test_event_past_the_limit_is_refused(self, limit):
        assert [try_consume(limit) for _ in range(3)] == [True, True, False]

    def test_next_window_starts_empty(self, limit, clock):
        limit.consume("subject", count=2)
        clock.shift(timedelta(seconds=limit.window_seconds))

        assert try_consume(limit)

    def test_released_event_does_not_count(self, limit):
        limit.consume("subject", count=2)
        limit.release("subject")

        assert try_consume(limit)


def test_durable_limit_holds_without_redis(monkeypatch):
    monkeypatch.setattr(CircuitBreaker, "is_open", True)

    assert [try_consume(DurableRateLimit(**OPTIONS)) for _ in range(3)] == [True, True, False]


def test_durable_limit_cannot_be_used_inside_a_transaction():
    with transaction.atomic(), pytest.raises(RuntimeError):
        DurableRateLimit(**OPTIONS).consume("subject")


@transactional
def test_concurrent_guesses_cannot_exceed_a_durable_limit():
    results = run_concurrently(*[lambda: try_consume(DurableRateLimit(**OPTIONS))] * 8)

    assert results.count(True) == 2


def test_redis_is_not_called_again_after_a_timeout(monkeypatch):
    monkeypatch.setattr(redis_client, "ping_redis", lambda: False)
    command = Mock(side_effect=TimeoutError)

    call_redis(command)
    call_redis(command)

    assert command.call_count == 1

from unittest.mock import patch

from django.db import OperationalError, connection
from django.test import Client
from redis import ConnectionError as RedisConnectionError


def test_health_needs_no_database():
    assert Client().get("/health").status_code == 200


def test_the_server_is_not_ready_without_postgresql(db):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = Client().get("/ready")

    assert (response.status_code, response.json()["database"]) == (503, False)


def test_the_server_stays_ready_without_redis(db):
    with patch("redis.Redis.ping", side_effect=RedisConnectionError):
        response = Client().get("/ready")

    assert (response.status_code, response.json()["redis"]) == (200, False)

import sys
from typing import cast

from django.conf import settings

from zadza.common.redis_client import get_redis_client

MESSAGE_LIFETIME_SECONDS = 24 * 3600


class FakeSmsSender:
    """Prints each message, and keeps it in Redis for `GET /dev/sms`."""

    def send(self, *, phone: str, text: str, validity_minutes: int) -> None:
        print(f"SMS to {phone}: {text}", file=sys.__stdout__, flush=True)
        get_redis_client().lpush(_build_key(phone), text)
        get_redis_client().expire(_build_key(phone), MESSAGE_LIFETIME_SECONDS)


def list_messages(phone: str) -> list[str]:
    """Return the messages sent to `phone`, newest first."""
    texts = cast(list[bytes], get_redis_client().lrange(_build_key(phone), 0, -1))
    return [text.decode() for text in texts]


def _build_key(phone: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}sms:{phone}"

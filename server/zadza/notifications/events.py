"""Live events. Each only tells the app what to fetch again, so losing one loses nothing."""

import logging
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


class EventType(StrEnum):
    CONFLICT = "conflict"
    PASSES = "passes"
    PURCHASE = "purchase"
    REDEMPTION = "redemption"
    TRANSFER = "transfer"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(user_id: UUID, event_type: EventType, **ids: UUID | None) -> None:
    """Send `{type, ...ids}` to the user's open sockets after commit. Name `ids` in camelCase."""
    event = {"type": event_type.value} | {name: str(id_) for name, id_ in ids.items() if id_}

    def send_event() -> None:
        message = {"type": "forward.event", "event": event}
        try:
            async_to_sync(get_channel_layer().group_send)(get_group_name(user_id), message)
        except (OSError, RedisError):
            logger.warning("Event %s was not published: Redis is unreachable", event_type)

    transaction.on_commit(send_event)

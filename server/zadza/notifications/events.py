"""Live events. Each only tells the app what to fetch again, so losing one loses nothing."""

import asyncio
from enum import StrEnum
from functools import cache
from threading import Thread
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from django.db.models import Model

from zadza.common.redis_client import REDIS_ERRORS, get_circuit_breaker


class EventType(StrEnum):
    CONFLICT = "conflict"
    MANAGER = "manager"
    OFFER = "offer"
    PASSES = "passes"
    PURCHASE = "purchase"
    REDEMPTION = "redemption"
    SUPPORT = "support"
    SESSIONS = "sessions"
    TRANSFER = "transfer"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group_name(session_id: UUID) -> str:
    return f"session.{session_id}"


def publish_event(user_id: UUID, event_type: EventType, **ids: UUID | None) -> None:
    """Send `{type, ...ids}` to the user's open sockets after commit. Name `ids` in camelCase."""
    event = {"type": event_type.value} | {name: str(id_) for name, id_ in ids.items() if id_}
    _send_after_commit(get_user_group_name(user_id), {"type": "forward.event", "event": event})


def close_session_sockets(instance: Model, **kwargs: Any) -> None:
    """Receives `post_delete` of a session."""
    _send_after_commit(get_session_group_name(instance.pk), {"type": "end.session"})


def _send_after_commit(group: str, message: dict[str, Any]) -> None:
    """Send in a background thread, so that the caller never waits for Redis."""

    def start_sending() -> None:
        if not get_circuit_breaker().is_open:
            asyncio.run_coroutine_threadsafe(_send_to_group(group, message), _get_event_loop())

    transaction.on_commit(start_sending)


async def _send_to_group(group: str, message: dict[str, Any]) -> None:
    try:
        await get_channel_layer().group_send(group, message)
    except REDIS_ERRORS:
        get_circuit_breaker().open()


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, daemon=True).start()
    return loop

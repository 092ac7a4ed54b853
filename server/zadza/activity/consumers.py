"""The WebSocket that forwards a user's live events."""

from collections.abc import Callable
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer, AsyncWebsocketConsumer

from zadza.accounts.models import Session
from zadza.accounts.sessions import find_session
from zadza.notifications.events import get_group_name

SUBPROTOCOL = "zadza.events"
SESSION_ENDED_CLOSE_CODE = 4401


class EventConsumer(AsyncJsonWebsocketConsumer):
    async def connect(self) -> None:
        await self.accept(SUBPROTOCOL)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Ignore the client's messages: events flow one way."""

    async def forward_event(self, message: dict[str, Any]) -> None:
        # The session may have been revoked since the socket opened.
        if await _find_socket_session(self.scope):
            await self.send_json(message["event"])
        else:
            await self.close(SESSION_ENDED_CLOSE_CODE)


class RefusingConsumer(AsyncWebsocketConsumer):
    # No layer has this alias, so a refused socket costs no Redis command.
    channel_layer_alias = "none"

    async def connect(self) -> None:
        await self.close()


async def serve_event_socket(scope: dict[str, Any], receive: Callable, send: Callable) -> None:
    """An ASGI application that joins a signed-in user's socket to their group."""
    if session := await _find_socket_session(scope):
        consumer = EventConsumer()
        consumer.groups = [get_group_name(session.user_id)]
        await consumer(scope, receive, send)
    else:
        await RefusingConsumer()(scope, receive, send)


@database_sync_to_async
def _find_socket_session(scope: dict[str, Any]) -> Session | None:
    """The client offers the subprotocols `[SUBPROTOCOL, token]`, so no URL holds the token."""
    match scope["subprotocols"]:
        case [subprotocol, token] if subprotocol == SUBPROTOCOL:
            return find_session(token)
    return None

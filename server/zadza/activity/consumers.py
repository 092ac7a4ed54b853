"""The WebSocket that forwards a user's live events. Only its handshake reads the database."""

import asyncio
import time
from collections.abc import Callable
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer, AsyncWebsocketConsumer

from zadza.accounts.models import Session
from zadza.accounts.sessions import find_session
from zadza.notifications.events import get_session_group_name, get_user_group_name

SUBPROTOCOL = "zadza.events"
MAX_SOCKETS_PER_SESSION = 3
# The app then reconnects, which checks a session whose end was not published.
MAX_SOCKET_AGE_SECONDS = 3600

UNEXPECTED_MESSAGE_CLOSE_CODE = 4400
SESSION_ENDED_CLOSE_CODE = 4401
REPLACED_CLOSE_CODE = 4429


class EventConsumer(AsyncJsonWebsocketConsumer):
    def __init__(self, session: Session) -> None:
        super().__init__()
        self.session_group = get_session_group_name(session.id)
        self.groups = [get_user_group_name(session.user_id), self.session_group]
        # The session's sockets that opened after this one, in any process.
        self.newer_socket_count = 0
        self.is_closed = False
        self.expiry_task = asyncio.create_task(self.close_at_max_age())

    async def connect(self) -> None:
        self.opened_at = time.time()
        message = {"type": "count.socket", "opened_at": self.opened_at}
        await self.channel_layer.group_send(self.session_group, message)
        await self.accept(SUBPROTOCOL)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        await self.close(UNEXPECTED_MESSAGE_CLOSE_CODE)

    async def forward_event(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send_json(message["event"])

    async def count_socket(self, message: dict[str, Any]) -> None:
        if message["opened_at"] > self.opened_at:
            self.newer_socket_count += 1
        if self.newer_socket_count >= MAX_SOCKETS_PER_SESSION:
            await self.close(REPLACED_CLOSE_CODE)

    async def end_session(self, message: dict[str, Any]) -> None:
        await self.close(SESSION_ENDED_CLOSE_CODE)

    async def close_at_max_age(self) -> None:
        await asyncio.sleep(MAX_SOCKET_AGE_SECONDS)
        await self.close()


class RefusingConsumer(AsyncWebsocketConsumer):
    # No layer has this alias, so a refused socket costs no Redis command.
    channel_layer_alias = "none"

    async def connect(self) -> None:
        await self.close()


async def serve_event_socket(scope: dict[str, Any], receive: Callable, send: Callable) -> None:
    """An ASGI application that joins a signed-in user's socket to their groups."""
    if session := await _find_socket_session(scope):
        consumer = EventConsumer(session)
        try:
            await consumer(scope, receive, send)
        finally:
            consumer.expiry_task.cancel()
    else:
        await RefusingConsumer()(scope, receive, send)


@database_sync_to_async
def _find_socket_session(scope: dict[str, Any]) -> Session | None:
    """The client offers the subprotocols `[SUBPROTOCOL, token]`, so no URL holds the token."""
    match scope["subprotocols"]:
        case [subprotocol, token] if subprotocol == SUBPROTOCOL:
            return find_session(token)
    return None

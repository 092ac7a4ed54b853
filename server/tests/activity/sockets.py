from contextlib import asynccontextmanager

from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from zadza.activity.consumers import SUBPROTOCOL
from zadza.notifications.events import publish_event

TIMEOUT_SECONDS = 10

publish = sync_to_async(publish_event)


@asynccontextmanager
async def open_socket(token):
    socket = WebsocketCommunicator(application, "/events", subprotocols=[SUBPROTOCOL, token])
    assert await socket.connect(TIMEOUT_SECONDS) == (True, SUBPROTOCOL)
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)

import asyncio
from contextlib import AsyncExitStack
from unittest.mock import patch
from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import transaction
from django.db.backends.utils import CursorWrapper

from config.asgi import application
from tests.activity.sockets import TIMEOUT_SECONDS, open_socket, publish
from tests.factories import UserFactory
from tests.helpers import issue_pass_code, post_redemption, transactional
from zadza.accounts.models import Session
from zadza.activity import consumers
from zadza.activity.consumers import (
    REPLACED_CLOSE_CODE,
    SESSION_ENDED_CLOSE_CODE,
    SUBPROTOCOL,
    UNEXPECTED_MESSAGE_CLOSE_CODE,
)
from zadza.notifications.events import EventType, publish_event

pytestmark = [transactional, pytest.mark.asyncio]


async def test_owner_receives_a_redemption(token, fuel_pass, attendant):
    pass_code = await sync_to_async(issue_pass_code)(fuel_pass)
    async with open_socket(token) as socket:
        response = await sync_to_async(post_redemption)(attendant, pass_code, 8)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {
            "type": "redemption",
            "redemptionId": response.json()["id"],
            "passId": str(fuel_pass.id),
        }


async def test_user_never_receives_another_users_event(user, token):
    other_user = await sync_to_async(UserFactory)()
    async with open_socket(token) as socket:
        await publish(other_user.id, EventType.PURCHASE, purchaseId=uuid4())
        await publish(user.id, EventType.PASSES)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "passes"}


async def test_rolled_back_change_sends_no_event(user, token):
    @transaction.atomic
    def publish_and_roll_back():
        publish_event(user.id, EventType.TRANSFER)
        transaction.set_rollback(True)

    async with open_socket(token) as socket:
        await sync_to_async(publish_and_roll_back)()
        await publish(user.id, EventType.PASSES)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "passes"}


async def test_socket_closes_when_its_session_ends(user, token):
    async with open_socket(token) as socket:
        await Session.objects.filter(user=user).adelete()

        output = await socket.receive_output(TIMEOUT_SECONDS)
        assert output == {"type": "websocket.close", "code": SESSION_ENDED_CLOSE_CODE}


async def test_client_message_closes_the_socket(token):
    async with open_socket(token) as socket:
        await socket.send_to(text_data="not JSON")

        output = await socket.receive_output(TIMEOUT_SECONDS)
        assert output["code"] == UNEXPECTED_MESSAGE_CLOSE_CODE


async def test_fourth_socket_of_a_session_closes_only_the_first(user, token):
    async with AsyncExitStack() as stack:
        first, *others = [await stack.enter_async_context(open_socket(token)) for _ in range(4)]
        assert (await first.receive_output(TIMEOUT_SECONDS))["code"] == REPLACED_CLOSE_CODE

        await publish(user.id, EventType.PASSES)

        for socket in others:
            assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "passes"}


async def test_event_reads_no_database(user, token):
    async with open_socket(token) as socket:
        with patch.object(CursorWrapper, "execute", side_effect=AssertionError):
            await publish(user.id, EventType.PASSES)

            assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "passes"}


async def test_socket_closes_at_its_maximum_age(token, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_SOCKET_AGE_SECONDS", 0.5)
    async with open_socket(token) as socket:
        assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close"}


@pytest.mark.parametrize(
    ("path", "subprotocols"),
    [("/events", []), ("/events", [SUBPROTOCOL, "invalid-token"]), ("/unknown", [])],
)
async def test_socket_without_a_valid_token_is_refused(path, subprotocols):
    socket = WebsocketCommunicator(application, path, subprotocols=subprotocols)

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_connected


async def test_receive_stops_at_its_first_cancellation():
    """Channels cancels it once when a socket closes, and then waits for it to end."""
    layer = get_channel_layer()

    for iteration_count in range(50):
        channel = await layer.new_channel()
        receive_task = asyncio.create_task(layer.receive(channel))
        for _ in range(iteration_count):
            await asyncio.sleep(0)
        receive_task.cancel()
        await asyncio.wait([receive_task], timeout=TIMEOUT_SECONDS)

        assert receive_task.cancelled(), f"Still running, cancelled after {iteration_count=}"

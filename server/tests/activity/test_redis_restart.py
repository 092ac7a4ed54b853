"""Live events around a restart of a Redis server that belongs to the test."""

import shutil
import subprocess
from contextlib import suppress

import pytest
from redis import RedisError

from benchmarks.processes import find_free_port, wait_for_port
from tests.activity.sockets import TIMEOUT_SECONDS, open_socket, publish
from tests.helpers import transactional
from zadza.notifications.events import EventType

pytestmark = [
    transactional,
    pytest.mark.asyncio,
    pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not on PATH"),
]


class RedisServer:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, cwd=self.directory, stdout=subprocess.DEVNULL)
        wait_for_port(self.port)

    def stop(self):
        self.process.terminate()
        self.process.wait()


@pytest.fixture
def redis_server(settings, tmp_path):
    server = RedisServer(tmp_path)
    layer = settings.CHANNEL_LAYERS["default"]
    host = {**layer["CONFIG"]["hosts"][0], "address": f"redis://127.0.0.1:{server.port}/0"}
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [host]}}}
    server.start()
    yield server
    server.stop()


async def publish_until_received(user, socket):
    """An event is lost if it is published before the channel layer has reconnected."""
    for _ in range(TIMEOUT_SECONDS):
        await publish(user.id, EventType.PASSES)
        if not await socket.receive_nothing(timeout=1):
            return await socket.receive_json_from()
    return None


async def test_open_socket_receives_events_after_a_restart(redis_server, user, token):
    async with open_socket(token) as socket:
        redis_server.stop()
        redis_server.start()

        assert await publish_until_received(user, socket) == {"type": "passes"}


async def test_user_whose_socket_closed_during_an_outage_receives_events_again(
    redis_server, user, token
):
    with suppress(RedisError):
        async with open_socket(token):
            redis_server.stop()
    redis_server.start()

    async with open_socket(token) as socket:
        assert await publish_until_received(user, socket) == {"type": "passes"}

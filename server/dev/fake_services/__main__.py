"""Serves the fake services: `python -m dev.fake_services`."""

import contextlib
import logging

from dev.fake_services.address import FAKE_SERVICES_URL, HOST, PORT
from dev.fake_services.http import create_server
from dev.fake_services.services import FakeServices

logging.basicConfig(level=logging.INFO, format="%(message)s")
logging.getLogger("httpx").setLevel(logging.WARNING)

services = FakeServices(sends_callbacks=True)
with create_server(HOST, PORT, services.handle_request) as server:
    logging.getLogger(__name__).info("Fake services are at %s", FAKE_SERVICES_URL)
    with contextlib.suppress(KeyboardInterrupt):
        server.serve_forever()

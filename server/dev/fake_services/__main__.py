"""Serves the fake services: `python -m dev.fake_services`."""

import contextlib

from dev.fake_services.address import FAKE_SERVICES_URL, HOST, PORT
from dev.fake_services.http import create_server
from dev.fake_services.services import FakeServices

services = FakeServices(sends_callbacks=True)
with create_server(HOST, PORT, services.handle_request) as server:
    print(f"Fake services are at {FAKE_SERVICES_URL}", flush=True)
    with contextlib.suppress(KeyboardInterrupt):
        server.serve_forever()

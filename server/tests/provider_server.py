"""The fake services on a loopback port, with faults that a test can inject."""

import threading
from collections.abc import Callable

import pytest

from dev.fake_services.credentials import build_payment_providers
from dev.fake_services.http import Request, Response, create_server
from dev.fake_services.services import FakeServices


class ProviderServer:
    def __init__(self):
        self.services = FakeServices(sends_callbacks=False)
        self.requests: list[Request] = []
        self.overrides: dict[str, Callable[[Request], Response]] = {}
        self.http_server = create_server("127.0.0.1", 0, self.handle_request)
        self.url = f"http://127.0.0.1:{self.http_server.server_port}"
        self.stopped = threading.Event()
        self.withheld = threading.Event()

    def handle_request(self, request: Request) -> Response:
        self.requests.append(request)
        for path_fragment, handler in list(self.overrides.items()):
            if path_fragment in request.path:
                return handler(request)
        return self.services.handle_request(request)

    def replace_response(self, path_fragment: str, response: Response):
        self.overrides[path_fragment] = lambda request: response

    def withhold_response(self, path_fragment: str):
        """Process matching requests but send no response, so that the client times out."""

        def handle_request(request):
            response = self.services.handle_request(request)
            self.withheld.set()
            self.stopped.wait()
            return response

        self.overrides[path_fragment] = handle_request

    def restore_responses(self):
        self.overrides.clear()

    def list_requests(self, path_fragment: str, method: str | None = None) -> list[Request]:
        return [
            request
            for request in self.requests
            if path_fragment in request.path and method in {None, request.method}
        ]

    def stop(self):
        self.stopped.set()
        self.http_server.shutdown()
        self.http_server.server_close()


@pytest.fixture
def provider_server(settings):
    server = ProviderServer()
    threading.Thread(target=server.http_server.serve_forever, args=(0.005,), daemon=True).start()
    settings.PAYMENT_PROVIDERS = build_payment_providers(server.url)
    yield server
    server.stop()

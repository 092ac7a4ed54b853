import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]


def add_server_time(get_response: Handler) -> Handler:
    """Add `Server-Time` (epoch milliseconds), by which devices correct their clocks."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Server-Time"] = str(time.time_ns() // 1_000_000)
        return response

    return handle_request

import logging
import re
import secrets
import time

from django.http import HttpRequest, HttpResponse

from config.log_format import current_request_id
from zadza.common.middleware import Handler
from zadza.common.rate_limits import get_client_address

logger = logging.getLogger("zadza.requests")

_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def log_request(get_response: Handler) -> Handler:
    """Give each request an id, and log its route: the path itself can hold a claim token."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        request_id = _choose_request_id(request)
        context_token = current_request_id.set(request_id)
        try:
            response = get_response(request)
            fields = {
                "method": request.method,
                "route": request.resolver_match and f"/{request.resolver_match.route}",
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                "client": get_client_address(request),
            }
            logger.info("request", extra={"fields": fields})
        finally:
            current_request_id.reset(context_token)
        response["X-Request-ID"] = request_id
        return response

    return handle_request


def _choose_request_id(request: HttpRequest) -> str:
    proxy_id = request.META.get("HTTP_X_REQUEST_ID", "")
    return proxy_id if _REQUEST_ID_PATTERN.fullmatch(proxy_id) else secrets.token_hex(12)

"""JSON requests to providers, and readers for their loosely typed responses."""

import functools
import logging
from dataclasses import dataclass, field
from decimal import Decimal, DecimalException
from http import HTTPStatus
from typing import Any

import httpx

from zadza.purchases.providers.base import (
    CredentialsRejectedError,
    ProviderOutageError,
    RequestNotProcessedError,
)

logger = logging.getLogger(__name__)
# At INFO, httpx logs every URL, and these URLs contain wallet numbers and card tokens.
logging.getLogger("httpx").setLevel(logging.WARNING)

# EcoCash's firewall allow-lists clients by this header.
USER_AGENT = "Zadza/1.0"
MAX_AMOUNT = Decimal(1_000_000)

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class ProviderResponse:
    status_code: int
    body: JsonObject = field(repr=False)


@functools.cache
def get_client() -> httpx.Client:
    return httpx.Client(headers={"User-Agent": USER_AGENT, "Accept": "application/json"})


def send_request(method: str, url: str, **options: Any) -> ProviderResponse:
    """Raise ProviderOutageError, or return the response: a 4xx body can hold a decline."""
    try:
        response = get_client().request(method, url, **options)
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
        raise RequestNotProcessedError(f"Connection failed with {type(error).__name__}") from None
    except httpx.HTTPError as error:
        raise ProviderOutageError(f"Request failed with {type(error).__name__}") from None
    if trace_id := response.headers.get("X-Trace-Id"):
        logger.info("Provider answered HTTP %d with X-Trace-Id %r", response.status_code, trace_id)
    if response.status_code in {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}:
        raise CredentialsRejectedError(f"HTTP {response.status_code}")
    if response.is_server_error:
        raise ProviderOutageError(f"HTTP {response.status_code}")
    return ProviderResponse(response.status_code, _parse_body(response))


def _parse_body(response: httpx.Response) -> JsonObject:
    try:
        body = response.json(parse_float=Decimal)
    except ValueError:
        body = None
    if isinstance(body, dict):
        return body
    if response.is_client_error:
        return {}
    raise ProviderOutageError(f"HTTP {response.status_code} body is not a JSON object")


def read_text(body: Any, *keys: str) -> str:
    """Return the value at a path of keys as a string, or "" if it is absent or null."""
    value = body
    for key in keys:
        value = value.get(key) if isinstance(value, dict) else None
    return "" if value is None else str(value).strip()


def parse_amount(*texts: str, units_per_dollar: int = 1) -> Decimal | None:
    """Parse the first of `texts` that is neither empty nor zero.

    Return None unless it is a positive whole number of cents below MAX_AMOUNT.
    """
    try:
        amounts = (Decimal(text) / units_per_dollar for text in texts if text)
        amount = next(filter(None, amounts), Decimal(0))
        is_valid = 0 < amount < MAX_AMOUNT and amount == round(amount, 2)
    except DecimalException:
        return None
    return round(amount, 2) if is_valid else None


def parse_currency(text: str) -> str:
    """Return the three-letter code, or "" if `text` is not one."""
    return text.upper() if len(text) == len("USD") and text.isalpha() else ""

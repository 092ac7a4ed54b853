"""Sends SMS through the sendsms interface of a Kannel gateway."""

from functools import cache
from http import HTTPStatus

import httpx
from django.conf import settings

from zadza.notifications.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnconfirmedDeliveryError,
)

TIMEOUT = httpx.Timeout(10, connect=3)
GSM_CODING = "0"

_ERRORS_BEFORE_SENDING = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=TIMEOUT)


class KannelSender:
    def send(self, *, phone: str, text: str, validity_minutes: int) -> None:
        # A POST keeps the password, number and text out of URLs, and so out of access logs.
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.KANNEL_USERNAME,
            "X-Kannel-Password": settings.KANNEL_PASSWORD,
            "X-Kannel-From": settings.SMS_SENDER_NAME,
            "X-Kannel-To": phone,
            "X-Kannel-Coding": GSM_CODING,
            "X-Kannel-Validity": str(validity_minutes),
        }
        url = f"{settings.KANNEL_URL.rstrip('/')}/cgi-bin/sendsms"
        try:
            response = get_http_client().post(url, content=text.encode(), headers=headers)
        except _ERRORS_BEFORE_SENDING as error:
            raise TemporaryDeliveryError(f"Kannel is unreachable: {type(error).__name__}") from None
        except httpx.HTTPError as error:
            raise UnconfirmedDeliveryError(f"No Kannel response: {type(error).__name__}") from None
        if response.status_code == HTTPStatus.ACCEPTED:
            return
        # Only 400 concerns this message. A 403 is our password, which an operator can correct.
        is_permanent = response.status_code == HTTPStatus.BAD_REQUEST
        error_class = PermanentDeliveryError if is_permanent else TemporaryDeliveryError
        # The body is left out because it can repeat the recipient's number.
        raise error_class(f"Kannel answered HTTP {response.status_code}")

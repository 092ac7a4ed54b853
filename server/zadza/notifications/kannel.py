"""Sends SMS through the sendsms interface of a Kannel gateway."""

import re
from http import HTTPStatus

import httpx
from django.conf import settings

from zadza.notifications.errors import PermanentSmsError, TemporarySmsError

TIMEOUT_SECONDS = 10
# Printable ASCII without the backtick, all of which the 7-bit GSM alphabet can carry.
GSM_TEXT = re.compile(r"[\n\r -_a-~]*")
GSM_CODING = "0"
UCS2_CODING = "2"


class KannelSender:
    def send(self, *, phone: str, text: str, validity_minutes: int | None = None) -> None:
        # A POST keeps the password, number and text out of URLs, and so out of access logs.
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.KANNEL_USERNAME,
            "X-Kannel-Password": settings.KANNEL_PASSWORD,
            "X-Kannel-From": settings.SMS_SENDER_NAME,
            "X-Kannel-To": phone,
            "X-Kannel-Coding": GSM_CODING if GSM_TEXT.fullmatch(text) else UCS2_CODING,
        }
        if validity_minutes is not None:
            headers["X-Kannel-Validity"] = str(validity_minutes)
        try:
            response = httpx.post(
                f"{settings.KANNEL_URL.rstrip('/')}/cgi-bin/sendsms",
                content=text.encode(),
                headers=headers,
                timeout=TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise TemporarySmsError(f"Kannel request failed with {type(error).__name__}") from None
        if response.status_code == HTTPStatus.ACCEPTED:
            return
        # The body is left out because it can repeat the recipient's number.
        error_class = PermanentSmsError if response.is_client_error else TemporarySmsError
        raise error_class(f"Kannel answered HTTP {response.status_code}")

"""InnBucks: the buyer pays a code in the InnBucks app or by USSD."""

import uuid
from dataclasses import dataclass, field
from typing import ClassVar
from urllib.parse import urlencode

from django.core.cache import cache

from zadza.purchases.providers.base import (
    CredentialsRejectedError,
    FailureCode,
    Payment,
    PaymentProvider,
    PaymentResult,
    PaymentState,
    ProviderError,
    build_failure,
)
from zadza.purchases.providers.http import (
    JsonObject,
    ProviderResponse,
    parse_amount,
    parse_currency,
    read_text,
    send_request,
)

TOKEN_CACHE_KEY = "innbucks-access-token"
# InnBucks accepts a token for 15 minutes.
TOKEN_CACHE_SECONDS = 14 * 60
CENTS_PER_DOLLAR = 100


@dataclass(frozen=True, kw_only=True)
class InnBucksProvider(PaymentProvider):
    is_start_repeatable: ClassVar[bool] = True

    api_key: str = field(repr=False)
    username: str
    password: str = field(repr=False)
    app_scheme: str
    query_path: str = "/api/code/inquiry"

    def start_payment(self, payment: Payment) -> PaymentResult:
        cents = int(payment.amount * CENTS_PER_DOLLAR)
        body = self._post_authenticated(
            "/api/code/generate",
            {
                "reference": payment.reference,
                "narration": payment.description,
                "amount": cents,
                "currency": payment.currency,
                "type": "PAYMENT",
            },
        )
        response_code = read_text(body, "responseCode")
        if not response_code.isdecimal():
            raise ProviderError("Response has no numeric responseCode")
        code = read_text(body, "code")
        if int(response_code) != 0 or not code:
            return build_failure(FailureCode.PROVIDER_UNAVAILABLE, read_text(body, "responseMsg"))
        session = {
            "code": code,
            "echoed_cents": read_text(body, "amount"),
            "qr_image": read_text(body, "qrCode"),
            "auth_number": read_text(body, "authNumber"),
            "deep_link": f"{self.app_scheme}://purchase?{urlencode({'paymentToken': code})}",
        }
        return PaymentResult(PaymentState.PENDING, session=session)

    def query_payment(self, payment: Payment) -> PaymentResult:
        body = self._post_authenticated(
            self.query_path, {"reference": uuid.uuid4().hex, "code": payment.session["code"]}
        )
        # A valid status can come with HTTP 4xx and a non-zero responseCode.
        status = read_text(body, "status")
        match status.replace(" ", "").lower():
            case "new":
                return PaymentResult(PaymentState.PENDING)
            case "expired" | "timedout":
                return build_failure(FailureCode.TIMED_OUT, status)
            case "claimed" | "paid":
                return PaymentResult(
                    PaymentState.PAID,
                    # A claimed code can be reported without its amount.
                    amount=parse_amount(
                        read_text(body, "amount"),
                        payment.session.get("echoed_cents", ""),
                        units_per_dollar=CENTS_PER_DOLLAR,
                    ),
                    # A code is payable only in the currency that it was generated for.
                    currency=parse_currency(read_text(body, "currency") or payment.currency),
                    provider_ref=payment.session["auth_number"],
                )
        raise ProviderError("Response has an unrecognised status")

    def _post_authenticated(self, path: str, body: JsonObject) -> JsonObject:
        token = cache.get(TOKEN_CACHE_KEY) or self._log_in()
        try:
            return self._post(path, body, token).body
        except CredentialsRejectedError:
            return self._post(path, body, self._log_in()).body

    def _log_in(self) -> str:
        credentials = {"username": self.username, "password": self.password}
        response = self._post("/auth/third-party", credentials)
        token = read_text(response.body, "accessToken")
        if not token:
            raise CredentialsRejectedError(
                f"Login returned HTTP {response.status_code} and no token"
            )
        cache.set(TOKEN_CACHE_KEY, token, TOKEN_CACHE_SECONDS)
        return token

    def _post(self, path: str, body: JsonObject, token: str = "") -> ProviderResponse:
        headers = {"X-Api-Key": self.api_key}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        return send_request(
            "POST", self.build_url(path), json=body, headers=headers, timeout=self.timeout_seconds
        )

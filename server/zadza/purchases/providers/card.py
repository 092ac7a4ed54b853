"""Bank cards through a COPYandPAY gateway. The browser sends card data directly to the gateway."""

import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from typing import ClassVar
from urllib.parse import quote, urlencode

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from zadza.purchases.providers.base import (
    CredentialsRejectedError,
    FailureCode,
    InvalidCallbackError,
    Payment,
    PaymentProvider,
    PaymentResult,
    PaymentState,
    ProviderError,
    RegisteredCard,
    build_failure,
)
from zadza.purchases.providers.card_result_codes import (
    INVALID_CREDENTIALS,
    MANUAL_REVIEW_PREFIXES,
    NO_SESSION,
    classify_result_code,
)
from zadza.purchases.providers.http import (
    JsonObject,
    ProviderResponse,
    parse_amount,
    parse_currency,
    read_text,
    send_request,
)
from zadza.purchases.providers.reasons import classify_reason

CHECKOUT_CREATED = "000.200.100"
NO_TRANSACTION = "700.400.580"
DEBIT = "DB"
CHECKOUT_LIFETIME = timedelta(minutes=30)
# The first state that any attempt has is the state of the payment.
STATE_PRECEDENCE = (
    PaymentState.PAID,
    PaymentState.PENDING,
    PaymentState.UNKNOWN,
    PaymentState.FAILED,
)


@dataclass(frozen=True, kw_only=True)
class CardProvider(PaymentProvider):
    is_start_repeatable: ClassVar[bool] = True
    is_decline_final: ClassVar[bool] = False

    entity_id: str
    access_token: str = field(repr=False)
    brands: str
    webhook_key: str = field(repr=False)
    can_save_cards: bool
    is_test_mode: bool
    query_path: str = "/v1/query"

    def start_payment(self, payment: Payment) -> PaymentResult:
        body = self._send("POST", "/v1/checkouts", self._build_checkout(payment)).body
        result_code = read_text(body, "result", "code")
        if result_code == CHECKOUT_CREATED and read_text(body, "id"):
            session = {
                "checkout_id": read_text(body, "id"),
                "integrity": read_text(body, "integrity"),
            }
            return PaymentResult(PaymentState.PENDING, session=session)
        if classify_result_code(result_code, is_test_mode=False) == PaymentState.FAILED:
            return build_failure(FailureCode.PROVIDER_UNAVAILABLE)
        raise ProviderError("Response has no checkout id")

    def read_checkout(self, payment: Payment) -> PaymentResult:
        """Read the result after the browser returns. An earlier read invalidates the checkout."""
        return self._parse_attempt(self._fetch_checkout(payment), payment)

    def reread_checkout(self, payment: Payment, last_state: PaymentState) -> PaymentResult:
        """Read a later attempt on the same form. Without one, `last_state` still holds."""
        checkout = self._fetch_checkout(payment)
        if read_text(checkout, "result", "code") == NO_SESSION:
            return PaymentResult(last_state)
        return self._parse_attempt(checkout, payment)

    def query_payment(self, payment: Payment) -> PaymentResult:
        """Query the report. Once the window is closed, first read the checkout while it lasts.

        The checkout finds the payment of a buyer who closed the browser, even if the merchant
        has no access to the report.
        """
        if not payment.is_window_closed or payment.age >= CHECKOUT_LIFETIME:
            return self._query_report(payment)
        checkout = self._fetch_checkout(payment)
        result = self._parse_attempt(checkout, payment)
        if result.state != PaymentState.UNKNOWN:
            return result
        try:
            return self._query_report(payment)
        except ProviderError:
            # After the browser's return, NO_SESSION can also mean that a success was already read.
            if read_text(checkout, "result", "code") == NO_SESSION and not payment.is_submitted:
                return PaymentResult(PaymentState.NOT_FOUND)
            raise

    def delete_card(self, token: str) -> None:
        response = self._send("DELETE", f"/v1/registrations/{quote(token, safe='')}")
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise ProviderError("HTTP 429")

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> str:
        try:
            plaintext = AESGCM(bytes.fromhex(self.webhook_key)).decrypt(
                bytes.fromhex(headers.get("X-Initialization-Vector", "")),
                bytes.fromhex(body.decode() + headers.get("X-Authentication-Tag", "")),
                None,
            )
            return read_text(json.loads(plaintext), "payload", "merchantTransactionId")
        except (ValueError, InvalidTag):
            raise InvalidCallbackError("Callback does not decrypt with webhook_key") from None

    def build_widget_url(self, checkout_id: str) -> str:
        return self.build_url(f"/v1/paymentWidgets.js?{urlencode({'checkoutId': checkout_id})}")

    def _send(
        self, method: str, path: str, parameters: dict[str, str] | None = None
    ) -> ProviderResponse:
        fields = {"entityId": self.entity_id, **(parameters or {})}
        response = send_request(
            method,
            self.build_url(path),
            data=fields if method == "POST" else None,
            params=None if method == "POST" else fields,
            headers={"Authorization": f"Bearer {self.access_token}"},
            timeout=self.timeout_seconds,
        )
        if read_text(response.body, "result", "code") == INVALID_CREDENTIALS:
            raise CredentialsRejectedError(f"Result code {INVALID_CREDENTIALS}")
        return response

    def _fetch_checkout(self, payment: Payment) -> JsonObject:
        checkout_id = quote(payment.session["checkout_id"], safe="")
        return self._send("GET", f"/v1/checkouts/{checkout_id}/payment").body

    def _query_report(self, payment: Payment) -> PaymentResult:
        body = self._send("GET", self.query_path, {"merchantTransactionId": payment.reference}).body
        if read_text(body, "result", "code") == NO_TRANSACTION:
            return PaymentResult(PaymentState.NOT_FOUND)
        # The top-level result code describes the query, not a payment.
        # Version 1 of the report lists `payments`, and version 3 `records`.
        attempts = body.get("payments", body.get("records"))
        if not isinstance(attempts, list):
            raise ProviderError("Response has no payments list")
        # Newest first, so that the latest of several declines gives the reason.
        attempts.sort(key=lambda attempt: read_text(attempt, "timestamp"), reverse=True)
        results = [
            self._parse_attempt(attempt, payment)
            for attempt in attempts
            if read_text(attempt, "paymentType") == DEBIT
        ]
        return min(
            results,
            key=lambda result: STATE_PRECEDENCE.index(result.state),
            default=PaymentResult(PaymentState.NOT_FOUND),
        )

    def _build_checkout(self, payment: Payment) -> dict[str, str]:
        fields = {
            "amount": f"{payment.amount:.2f}",
            "currency": payment.currency,
            "paymentType": DEBIT,
            "merchantTransactionId": payment.reference,
            "integrity": "true",
        }
        if self.is_test_mode:
            fields["testMode"] = "EXTERNAL"
        if payment.card_token:
            fields["registrations[0].id"] = payment.card_token
            fields["standingInstruction.mode"] = "REPEATED"
            fields["standingInstruction.source"] = "CIT"
            fields["standingInstruction.type"] = "UNSCHEDULED"
        elif payment.save_card and self.can_save_cards:
            fields["createRegistration"] = "true"
        return fields

    def _parse_attempt(self, attempt: JsonObject, payment: Payment) -> PaymentResult:
        result_code = read_text(attempt, "result", "code")
        state = classify_result_code(result_code, is_test_mode=self.is_test_mode)
        if state == PaymentState.FAILED:
            description = read_text(attempt, "result", "description")
            details = read_text(attempt, "resultDetails", "ExtendedDescription")
            return build_failure(
                classify_reason(f"{details} {description}"), details or description
            )
        if state != PaymentState.PAID:
            return PaymentResult(state)
        if read_text(attempt, "merchantTransactionId") != payment.reference:
            raise ProviderError("Response has the merchantTransactionId of another payment")
        return PaymentResult(
            PaymentState.PAID,
            amount=parse_amount(read_text(attempt, "amount")),
            currency=parse_currency(read_text(attempt, "currency")),
            provider_ref=read_text(attempt, "id"),
            is_flagged=result_code.startswith(MANUAL_REVIEW_PREFIXES),
            card=_parse_registration(attempt),
        )


def _parse_registration(attempt: JsonObject) -> RegisteredCard | None:
    token = read_text(attempt, "registrationId")
    if not token:
        return None
    return RegisteredCard(
        token=token,
        brand=read_text(attempt, "paymentBrand"),
        last_digits=read_text(attempt, "card", "last4Digits")[-4:],
    )

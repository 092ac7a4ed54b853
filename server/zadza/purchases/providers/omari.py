"""O'Mari: the buyer receives a one-time code and types it into the app."""

from dataclasses import dataclass, field

from zadza.purchases.providers.base import (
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
    parse_amount,
    parse_currency,
    read_text,
    send_request,
)

SUCCESS = "000"
IN_PROGRESS = "009"
NOT_FOUND = "025"
FAILURE_CODES = {
    "003": FailureCode.PROVIDER_UNAVAILABLE,
    "005": FailureCode.DECLINED,
    "013": FailureCode.LIMIT_EXCEEDED,
    "042": FailureCode.INVALID_ACCOUNT,
    "048": FailureCode.INVALID_ACCOUNT,
    "051": FailureCode.INSUFFICIENT_FUNDS,
    "055": FailureCode.INCORRECT_OTP,
    "061": FailureCode.LIMIT_EXCEEDED,
    "075": FailureCode.INCORRECT_PIN,
}


@dataclass(frozen=True, kw_only=True)
class OmariProvider(PaymentProvider):
    merchant_key: str = field(repr=False)
    query_interval_seconds: float = 10

    def start_payment(self, payment: Payment) -> PaymentResult:
        body = self._send(
            "POST",
            "/auth",
            {
                "msisdn": payment.msisdn,
                "reference": str(payment.id),
                "amount": float(payment.amount),
                "currency": payment.currency,
                "channel": "WEB",
            },
        )
        if not _is_success(body):
            return _parse_error(body)
        # Success here means that the code was sent, not that the wallet was debited.
        session = {"otp_reference": read_text(body, "otpReference")}
        return PaymentResult(PaymentState.PENDING, session=session)

    def submit_otp(self, payment: Payment, otp: str) -> PaymentResult:
        """Debit the wallet. The response has no amount, so a success is only pending."""
        request = {"msisdn": payment.msisdn, "reference": str(payment.id), "otp": otp}
        body = self._send("POST", "/request", request)
        result = PaymentResult(PaymentState.PENDING) if _is_success(body) else _parse_error(body)
        is_unregistered = result.state == PaymentState.NOT_FOUND
        return build_failure(FailureCode.PROVIDER_UNAVAILABLE) if is_unregistered else result

    def query_payment(self, payment: Payment) -> PaymentResult:
        body = self._send("GET", f"/query/{payment.id}")
        if not _is_success(body):
            result = _parse_error(body)
            # A refused merchant key or a mistyped code does not end the payment.
            if result.failure_code in {FailureCode.PROVIDER_UNAVAILABLE, FailureCode.INCORRECT_OTP}:
                return PaymentResult(PaymentState.UNKNOWN)
            return result
        provider_ref = read_text(body, "paymentReference")
        if read_text(body, "status").lower() != "success":
            raise ProviderError("Response has an unrecognised status")
        return PaymentResult(
            PaymentState.PAID,
            # The amount of a success without a payment reference is not evidence of a debit.
            amount=parse_amount(read_text(body, "amount")) if provider_ref else None,
            currency=parse_currency(read_text(body, "currency")),
            provider_ref=provider_ref,
        )

    def _send(self, method: str, path: str, body: JsonObject | None = None) -> JsonObject:
        return send_request(
            method,
            self.build_url(path),
            json=body,
            headers={"X-Merchant-Key": self.merchant_key},
            timeout=self.timeout_seconds,
        ).body


def _is_success(body: JsonObject) -> bool:
    return body.get("error") is False and read_text(body, "responseCode") == SUCCESS


def _parse_error(body: JsonObject) -> PaymentResult:
    response_code = read_text(body, "responseCode")
    if response_code == IN_PROGRESS:
        return PaymentResult(PaymentState.PENDING)
    if response_code == NOT_FOUND:
        return PaymentResult(PaymentState.NOT_FOUND)
    if response_code not in FAILURE_CODES:
        raise ProviderError(f"Response has the inconclusive responseCode {response_code[:3]!r}")
    return build_failure(FAILURE_CODES[response_code], read_text(body, "message"))

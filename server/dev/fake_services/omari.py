"""A fake O'Mari merchant API. It sends each one-time code as an SMS."""

import secrets
from collections.abc import Callable
from decimal import Decimal
from http import HTTPStatus
from typing import Any

from dev.fake_services import credentials
from dev.fake_services.http import Request, Response, Route, build_json
from dev.fake_services.wallets import Charge, Outcome

RESPONSE_CODES = {Outcome.PENDING: "009", Outcome.APPROVED: "000", Outcome.DECLINED: "051"}
MESSAGES = {"051": "Insufficient funds", "055": "Invalid OTP"}


class FakeOmari:
    def __init__(self, send_sms: Callable[[str, str], None]) -> None:
        self.send_sms = send_sms
        self.charges: dict[str, Charge] = {}
        # A reference is here until its code is accepted.
        self.otps: dict[str, str] = {}
        self.routes = [
            Route("POST", "/omari/auth", self.send_otp),
            Route("POST", "/omari/request", self.debit_wallet),
            Route("GET", r"/omari/query/([\w-]+)", self.query_charge),
        ]

    def send_otp(self, request: Request) -> Response:
        if not _is_authenticated(request):
            return _build_response("003", HTTPStatus.UNAUTHORIZED)
        body = request.parse_json()
        reference = body["reference"]
        if reference in self.charges:
            return _build_response("026")
        self.charges[reference] = Charge(Decimal(str(body["amount"])), body["currency"])
        otp = self.otps[reference] = f"{secrets.randbelow(10**6):06}"
        otp_reference = secrets.token_hex(2).upper()
        self.send_sms(f"+{body['msisdn']}", f"Your O'Mari code is {otp}. Ref {otp_reference}.")
        return _build_response("000", otpReference=otp_reference)

    def debit_wallet(self, request: Request) -> Response:
        if not _is_authenticated(request):
            return _build_response("003", HTTPStatus.UNAUTHORIZED)
        body = request.parse_json()
        reference = body["reference"]
        if reference not in self.otps:
            return _build_response("026" if reference in self.charges else "025")
        if body["otp"] != self.otps[reference]:
            return _build_response("055")
        del self.otps[reference]
        charge = self.charges[reference]
        charge.settle_for_wallet(body["msisdn"], delay_seconds=0)
        return _build_response(
            RESPONSE_CODES[charge.get_outcome()], paymentReference=charge.provider_ref
        )

    def query_charge(self, request: Request, reference: str) -> Response:
        if not _is_authenticated(request):
            return _build_response("003", HTTPStatus.UNAUTHORIZED)
        if reference not in self.charges or reference in self.otps:
            return _build_response("025")
        charge = self.charges[reference]
        if charge.get_outcome() != Outcome.APPROVED:
            return _build_response(RESPONSE_CODES[charge.get_outcome()])
        return _build_response(
            "000",
            status="Success",
            reference=reference,
            amount=float(charge.amount),
            currency=charge.currency,
            paymentReference=charge.provider_ref,
        )


def _is_authenticated(request: Request) -> bool:
    return request.headers["X-Merchant-Key"] == credentials.API_KEY


def _build_response(code: str, http_status: int = HTTPStatus.OK, **fields: Any) -> Response:
    return build_json(
        {"error": code != "000", "responseCode": code, "message": MESSAGES.get(code), **fields},
        http_status,
    )

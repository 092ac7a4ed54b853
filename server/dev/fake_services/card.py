"""A fake COPYandPAY gateway. The card number selects the outcome."""

import base64
import hashlib
import secrets
from dataclasses import dataclass
from decimal import Decimal
from http import HTTPStatus
from pathlib import Path
from typing import Any

from dev.fake_services import credentials
from dev.fake_services.http import Request, Response, Route, build_json, build_redirect
from dev.fake_services.wallets import Charge, Outcome

APPROVING_CARD = "4111111111111111"
DECLINING_CARD = "4000000000000002"
FLAGGED_CARD = "4000000000000010"

WIDGET_SCRIPT = Path(__file__).with_name("card_widget.js").read_text()
RESULTS = {
    Outcome.PENDING: {"code": "000.200.000", "description": "transaction pending"},
    Outcome.APPROVED: {"code": "000.100.112", "description": "Request successfully processed"},
    Outcome.DECLINED: {"code": "800.100.203", "description": "insufficient funds"},
}
FLAGGED_RESULT = {"code": "000.400.000", "description": "please review manually"}
UNAUTHORIZED = build_json({"result": {"code": "800.900.300"}}, HTTPStatus.UNAUTHORIZED)


@dataclass
class Checkout:
    fields: dict[str, str]
    is_readable: bool = True
    last_digits: str = ""
    registration_id: str = ""


class FakeCardGateway:
    def __init__(self) -> None:
        self.checkouts: dict[str, Checkout] = {}
        self.charges: dict[str, Charge] = {}
        self.registered_cards: dict[str, str] = {}
        self.routes = [
            Route("POST", "/card/v1/checkouts", self.create_checkout),
            Route("GET", r"/card/v1/paymentWidgets\.js", self.serve_widget),
            Route("POST", r"/card/v1/checkouts/([\w.-]+)/payment", self.submit_card),
            Route("GET", r"/card/v1/checkouts/([\w.-]+)/payment", self.read_checkout),
            Route("GET", "/card/v1/query", self.query_payments),
            Route("DELETE", r"/card/v1/registrations/(\w+)", self.delete_registration),
        ]

    def create_checkout(self, request: Request) -> Response:
        fields = request.parse_form()
        if not _is_authenticated(request, fields):
            return UNAUTHORIZED
        checkout_id = f"{secrets.token_hex(16).upper()}.fake-tx01"
        self.checkouts[checkout_id] = Checkout(fields)
        self.charges[checkout_id] = Charge(Decimal(fields["amount"]), fields["currency"])
        digest = hashlib.sha384(self.build_widget(checkout_id).encode()).digest()
        integrity = f"sha384-{base64.b64encode(digest).decode()}"
        return build_json(
            {"result": {"code": "000.200.100"}, "id": checkout_id, "integrity": integrity}
        )

    def serve_widget(self, request: Request) -> Response:
        script = self.build_widget(request.query["checkoutId"])
        return Response(script, content_type="text/javascript")

    def build_widget(self, checkout_id: str) -> str:
        token = self.checkouts[checkout_id].fields.get("registrations[0].id", "")
        return WIDGET_SCRIPT.replace(
            "CARD_NUMBER", self.registered_cards.get(token, APPROVING_CARD)
        )

    def submit_card(self, request: Request, checkout_id: str) -> Response:
        form = request.parse_form()
        card_number = form["cardNumber"].replace(" ", "")
        checkout = self.checkouts[checkout_id]
        checkout.last_digits = card_number[-4:]
        checkout.is_readable = True
        outcome = Outcome.DECLINED if card_number == DECLINING_CARD else Outcome.APPROVED
        self.charges[checkout_id].settle(outcome)
        if outcome == Outcome.APPROVED and checkout.fields.get("createRegistration") == "true":
            checkout.registration_id = secrets.token_hex(16)
            self.registered_cards[checkout.registration_id] = card_number
        resource_path = f"/v1/checkouts/{checkout_id}/payment"
        return build_redirect(f"{form['shopperResultUrl']}?resourcePath={resource_path}")

    def read_checkout(self, request: Request, checkout_id: str) -> Response:
        if not _is_authenticated(request, request.query):
            return UNAUTHORIZED
        checkout = self.checkouts.get(checkout_id)
        if checkout is None or not checkout.is_readable:
            return build_json({"result": {"code": "200.300.404"}}, HTTPStatus.BAD_REQUEST)
        checkout.is_readable = False
        is_declined = self.charges[checkout_id].get_outcome() == Outcome.DECLINED
        status = HTTPStatus.BAD_REQUEST if is_declined else HTTPStatus.OK
        return build_json(self.build_attempt(checkout_id), status)

    def query_payments(self, request: Request) -> Response:
        if not _is_authenticated(request, request.query):
            return UNAUTHORIZED
        attempts = [
            self.build_attempt(checkout_id)
            for checkout_id, checkout in list(self.checkouts.items())
            if checkout.fields["merchantTransactionId"] == request.query["merchantTransactionId"]
            and self.charges[checkout_id].get_outcome() != Outcome.PENDING
        ]
        if not attempts:
            return build_json({"result": {"code": "700.400.580"}}, HTTPStatus.NOT_FOUND)
        return build_json({"result": {"code": "000.000.100"}, "payments": attempts})

    def delete_registration(self, request: Request, token: str) -> Response:
        if not _is_authenticated(request, request.query):
            return UNAUTHORIZED
        self.registered_cards.pop(token, None)
        return build_json({"result": RESULTS[Outcome.APPROVED]})

    def build_attempt(self, checkout_id: str) -> dict[str, Any]:
        checkout, charge = self.checkouts[checkout_id], self.charges[checkout_id]
        is_flagged = checkout.last_digits == FLAGGED_CARD[-4:]
        return {
            "id": charge.provider_ref,
            "result": FLAGGED_RESULT if is_flagged else RESULTS[charge.get_outcome()],
            "paymentType": "DB",
            "paymentBrand": "VISA",
            "amount": f"{charge.amount:.2f}",
            "currency": charge.currency,
            "merchantTransactionId": checkout.fields["merchantTransactionId"],
            "registrationId": checkout.registration_id or None,
            "card": {"last4Digits": checkout.last_digits},
        }


def _is_authenticated(request: Request, fields: dict[str, str]) -> bool:
    return (
        request.headers["Authorization"] == f"Bearer {credentials.API_KEY}"
        and fields["entityId"] == credentials.USERNAME
    )

"""A fake InnBucks merchant API. A developer pays a code at /innbucks/wallet."""

import secrets
from decimal import Decimal
from http import HTTPStatus

import segno

from dev.fake_services import credentials
from dev.fake_services.http import Request, Response, Route, build_json, build_page, build_redirect
from dev.fake_services.wallets import Charge, Outcome

STATUSES = {Outcome.PENDING: "New", Outcome.APPROVED: "Claimed", Outcome.DECLINED: "Timed Out"}
UNAUTHORIZED = build_json({"responseCode": 401}, HTTPStatus.UNAUTHORIZED)


class FakeInnBucks:
    def __init__(self) -> None:
        self.access_tokens: set[str] = set()
        self.charges: dict[str, Charge] = {}
        self.routes = [
            Route("POST", "/innbucks/auth/third-party", self.log_in),
            Route("POST", "/innbucks/api/code/generate", self.generate_code),
            Route("POST", "/innbucks/api/code/inquiry", self.query_code),
            Route("GET", "/innbucks/wallet", self.show_wallet),
            Route("POST", r"/innbucks/wallet/(\d+)/(pay|expire)", self.settle_code),
        ]

    def log_in(self, request: Request) -> Response:
        expected = {"username": credentials.USERNAME, "password": credentials.PASSWORD}
        if request.headers["X-Api-Key"] != credentials.API_KEY or request.parse_json() != expected:
            return UNAUTHORIZED
        token = secrets.token_urlsafe()
        self.access_tokens.add(token)
        return build_json({"accessToken": token, "responseCode": "00"})

    def generate_code(self, request: Request) -> Response:
        if not self.is_authenticated(request):
            return UNAUTHORIZED
        body = request.parse_json()
        code = f"7{secrets.randbelow(10**8):08}"
        charge = self.charges[code] = Charge(Decimal(body["amount"]) / 100, body["currency"])
        return build_json(
            {
                "responseCode": 0,
                "code": code,
                "qrCode": segno.make_qr(code).png_data_uri(scale=10).partition(",")[2],
                "authNumber": charge.provider_ref,
                "amount": str(body["amount"]),
            }
        )

    def query_code(self, request: Request) -> Response:
        if not self.is_authenticated(request):
            return UNAUTHORIZED
        code = request.parse_json()["code"]
        charge = self.charges[code]
        return build_json(
            {
                "responseCode": 0,
                "code": code,
                "amount": str(int(charge.amount * 100)),
                "status": STATUSES[charge.get_outcome()],
            }
        )

    def show_wallet(self, request: Request) -> Response:
        forms = [
            f'<form method="post"><p>{code}: ${charge.amount:.2f} '
            f'<button formaction="/innbucks/wallet/{code}/pay">Pay</button> '
            f'<button formaction="/innbucks/wallet/{code}/expire">Expire</button></p></form>'
            for code, charge in reversed(list(self.charges.items()))
            if charge.get_outcome() == Outcome.PENDING
        ]
        return build_page("Fake InnBucks wallet", "".join(forms) or "<p>No unpaid codes.</p>")

    def settle_code(self, request: Request, code: str, action: str) -> Response:
        self.charges[code].settle(Outcome.APPROVED if action == "pay" else Outcome.DECLINED)
        return build_redirect("/innbucks/wallet")

    def is_authenticated(self, request: Request) -> bool:
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        return request.headers["X-Api-Key"] == credentials.API_KEY and token in self.access_tokens

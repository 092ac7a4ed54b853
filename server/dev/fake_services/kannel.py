"""A fake Kannel gateway. It prints each message and lists them at /kannel/messages."""

from http import HTTPStatus

from dev.fake_services import credentials
from dev.fake_services.http import Request, Response, Route, build_json


class FakeKannel:
    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []
        self.prints_messages = True
        self.routes = [
            Route("POST", "/kannel/cgi-bin/sendsms", self.accept_message),
            Route("GET", "/kannel/messages", self.list_messages),
        ]

    def accept_message(self, request: Request) -> Response:
        login = (request.headers["X-Kannel-Username"], request.headers["X-Kannel-Password"])
        if login != (credentials.USERNAME, credentials.PASSWORD):
            return Response("Authorization failed for sendsms", HTTPStatus.FORBIDDEN)
        if not request.headers["X-Kannel-To"]:
            return Response("Missing receiver number, rejected", HTTPStatus.BAD_REQUEST)
        self.deliver_message(request.headers["X-Kannel-To"], request.body.decode())
        return Response("0: Accepted for delivery", HTTPStatus.ACCEPTED)

    def deliver_message(self, phone: str, text: str) -> None:
        self.messages.append({"phone": phone, "text": text})
        if self.prints_messages:
            print(f"SMS to {phone}: {text}", flush=True)

    def list_messages(self, request: Request) -> Response:
        """Return the messages for `?phone=`, or all of them, newest first."""
        phone = request.query.get("phone")
        return build_json([m for m in reversed(self.messages) if phone in {None, m["phone"]}])

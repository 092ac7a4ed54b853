"""Every fake service, behind one request handler."""

from dev.fake_services.card import FakeCardGateway
from dev.fake_services.ecocash import FakeEcoCash
from dev.fake_services.http import Request, Response, Route, build_page, dispatch_request
from dev.fake_services.identity import FakeIdentityProvider
from dev.fake_services.innbucks import FakeInnBucks
from dev.fake_services.kannel import FakeKannel
from dev.fake_services.omari import FakeOmari


class FakeServices:
    def __init__(self, *, sends_callbacks: bool) -> None:
        self.kannel = FakeKannel()
        self.ecocash = FakeEcoCash(sends_callbacks=sends_callbacks)
        self.innbucks = FakeInnBucks()
        self.omari = FakeOmari(send_sms=self.kannel.deliver_message)
        self.card = FakeCardGateway()
        self.identity = FakeIdentityProvider()
        self.routes = [
            Route("GET", "/", show_index),
            *self.kannel.routes,
            *self.ecocash.routes,
            *self.innbucks.routes,
            *self.omari.routes,
            *self.card.routes,
            *self.identity.routes,
        ]

    def handle_request(self, request: Request) -> Response:
        return dispatch_request(self.routes, request)


def show_index(request: Request) -> Response:
    return build_page(
        "Fake services",
        '<p><a href="/innbucks/wallet">Pay an InnBucks code</a></p>'
        '<p><a href="/kannel/messages">Read SMS messages, including O\'Mari codes</a></p>',
    )

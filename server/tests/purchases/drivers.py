"""A test driver for the buyer's requests to the API and their actions at the fake providers."""

import re
from datetime import timedelta

from django.test import TestCase

from dev.fake_services.card import APPROVING_CARD, DECLINING_CARD
from dev.fake_services.wallets import HANGING_WALLET, Outcome
from tests.helpers import create_client
from zadza.credits.services import get_credit_balance
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.purchases.providers.http import get_client
from zadza.purchases.tasks import expire_purchases, reconcile_purchases

METHODS = ["ecocash", "innbucks", "omari", "card"]
START_PATHS = {
    "ecocash": "/ecocash/transactions/amount",
    "innbucks": "/code/generate",
    "omari": "/omari/auth",
    "card": "/card/v1/checkouts",
}
QUERY_PATHS = {
    "ecocash": "/transactions/amount/",
    "innbucks": "/code/inquiry",
    "omari": "/omari/query/",
    "card": "/card/v1/query",
}


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)


def build_order(**overrides):
    """20 L of Unleaded for 32.00. The wallet answers only when the test settles its charge."""
    order = {
        "grade": "unleaded",
        "litres": 20,
        "method": "ecocash",
        "walletPhone": HANGING_WALLET,
        "acceptUnconfirmed": True,
    }
    return {name: value for name, value in (order | overrides).items() if value is not None}


class Buyer:
    def __init__(self, user, provider_server, time_machine):
        self.user = user
        self.client = create_client(user)
        self.provider_server = provider_server
        self.services = provider_server.services
        self.time_machine = time_machine

    def post(self, path, body=None, **options):
        with run_commit_hooks():
            return self.client.post(path, body, **options)

    def place_order(self, method="ecocash", **overrides):
        response = self.post("/purchases", build_order(method=method, **overrides))
        assert response.status_code == 201, response.json()
        return Purchase.objects.get(id=response.json()["id"])

    def fetch_purchase(self, purchase):
        with run_commit_hooks():
            return self.client.get(f"/purchases/{purchase.id}").json()

    def retry_purchase(self, purchase, **body):
        return self.post(f"/purchases/{purchase.id}/retry", body)

    def check_purchase(self, purchase):
        return self.post(f"/purchases/{purchase.id}/check")

    def read_otp(self):
        return re.search(r"\d{6}", self.services.kannel.messages[-1]["text"]).group()

    def submit_otp(self, purchase, code=None):
        return self.post(f"/purchases/{purchase.id}/otp", {"code": code or self.read_otp()})

    def read_card_form(self, purchase):
        return self.client.get(self.fetch_purchase(purchase)["nextAction"]["url"]).text

    def submit_card(self, purchase, card_number=APPROVING_CARD):
        return self.submit_card_form(self.read_card_form(purchase), card_number)

    def submit_card_form(self, page, card_number):
        """Post the gateway's form, and return the address that it redirects the browser to."""
        checkout_id = re.search(r'checkoutId=([^"]+)', page).group(1)
        return_url = re.search(r'action="([^"]+)', page).group(1)
        response = get_client().post(
            f"{self.provider_server.url}/card/v1/checkouts/{checkout_id}/payment",
            data={"cardNumber": card_number, "shopperResultUrl": return_url},
        )
        return response.headers["Location"]

    def open_page(self, url):
        with run_commit_hooks():
            return create_client().get(url)

    def pay_by_card(self, purchase, *, is_declined=False):
        return self.open_page(
            self.submit_card(purchase, DECLINING_CARD if is_declined else APPROVING_CARD)
        )

    def start_charge(self, method, **overrides):
        """Return a purchase whose charge waits for the provider's decision."""
        purchase = self.place_order(method, **overrides)
        if method == "omari":
            self.submit_otp(purchase)
        return purchase

    def get_charge(self, purchase):
        return list(getattr(self.services, purchase.method).charges.values())[-1]

    def approve_charge(self, purchase):
        self.get_charge(purchase).settle(Outcome.APPROVED)

    def decline_charge(self, purchase):
        self.get_charge(purchase).settle(Outcome.DECLINED)

    def advance_time(self, **duration):
        self.time_machine.shift(timedelta(**duration))

    def run_jobs_after(self, **duration):
        self.advance_time(**duration)
        with run_commit_hooks():
            expire_purchases()
            reconcile_purchases()

    def count_requests(self, path_fragment, method=None):
        return len(self.provider_server.list_requests(path_fragment, method))

    def get_holdings(self):
        """Return the number of passes and the credit balance."""
        pass_count = FuelPass.objects.filter(owner=self.user).count()
        return pass_count, f"{get_credit_balance(self.user.id):.2f}"

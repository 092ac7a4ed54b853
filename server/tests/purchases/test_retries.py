from decimal import Decimal

import pytest

from dev.fake_services.http import Response
from dev.fixtures import grant_credit
from tests.factories import set_unleaded_price
from tests.helpers import build_deadline, get_error
from tests.purchases.drivers import build_order


@pytest.fixture
def declined_purchase(buyer):
    purchase = buyer.place_order()
    buyer.decline_charge(purchase)
    buyer.run_jobs_after(seconds=30)
    buyer.advance_time(seconds=5)
    return purchase


@pytest.fixture
def expired_purchase(buyer):
    purchase = buyer.place_order()
    buyer.run_jobs_after(minutes=10)
    buyer.advance_time(seconds=5)
    return purchase


def test_retry_after_a_decline_starts_a_new_payment(buyer, declined_purchase):
    body = buyer.retry_purchase(declined_purchase).json()

    assert (body["status"], body["amount"]) == ("pending", "32.00")
    assert len(buyer.services.ecocash.charges) == 2


def test_repeated_retry_returns_the_same_purchase(buyer, declined_purchase):
    first_id, second_id = (buyer.retry_purchase(declined_purchase).json()["id"] for _ in range(2))

    assert first_id == second_id


def test_retry_that_arrives_after_its_action_deadline_starts_nothing(buyer, declined_purchase):
    path = f"/purchases/{declined_purchase.id}/retry"

    response = buyer.post(path, headers={"Action-Deadline": build_deadline(seconds=-1)})

    assert get_error(response) == (409, "action_expired")


def test_retry_finds_that_the_earlier_attempt_was_paid(buyer, expired_purchase):
    buyer.approve_charge(expired_purchase)

    response = buyer.retry_purchase(expired_purchase, acceptUnconfirmed=True)

    assert get_error(response) == (409, "earlier_payment_received")
    assert buyer.get_holdings() == (0, "32.00")


def test_retry_warns_while_the_earlier_attempt_can_still_be_paid(buyer, expired_purchase):
    assert get_error(buyer.retry_purchase(expired_purchase)) == (409, "earlier_payment_unconfirmed")


def test_retry_proceeds_once_the_warning_is_accepted(buyer, expired_purchase):
    assert buyer.retry_purchase(expired_purchase, acceptUnconfirmed=True).status_code == 201


def test_unanswered_query_does_not_overwrite_a_decline(buyer, declined_purchase):
    buyer.provider_server.replace_response("/transactions/amount/", Response("", 500))

    assert buyer.retry_purchase(declined_purchase).status_code == 201


def test_retry_never_charges_a_new_price(buyer, declined_purchase):
    set_unleaded_price("1.70")

    assert get_error(buyer.retry_purchase(declined_purchase)) == (409, "price_changed")


def test_retry_charges_a_new_total_that_the_buyer_confirmed(buyer, declined_purchase):
    set_unleaded_price("1.70")

    assert (
        buyer.retry_purchase(declined_purchase, expectedAmount="34.00").json()["amount"] == "34.00"
    )


class TestNewOrder:
    def post_order(self, buyer):
        return buyer.post("/purchases", build_order(method="innbucks", acceptUnconfirmed=None))

    def test_warns_of_a_pending_payment(self, buyer):
        purchase = buyer.place_order()

        response = self.post_order(buyer)

        assert get_error(response) == (409, "earlier_payment_unconfirmed")
        assert response.json()["details"] == {"purchaseId": str(purchase.id), "isPending": True}

    def test_warns_of_an_expired_prompt(self, buyer, expired_purchase):
        assert get_error(self.post_order(buyer)) == (409, "earlier_payment_unconfirmed")

    def test_warns_of_a_cancelled_prompt(self, buyer):
        buyer.post(f"/purchases/{buyer.place_order().id}/cancel")

        assert get_error(self.post_order(buyer)) == (409, "earlier_payment_unconfirmed")

    def test_does_not_warn_after_a_decline(self, buyer, declined_purchase):
        assert self.post_order(buyer).status_code == 201

    def test_does_not_warn_after_30_minutes(self, buyer, expired_purchase):
        buyer.advance_time(minutes=20)

        assert self.post_order(buyer).status_code == 201


def test_pending_purchase_cannot_be_retried(buyer):
    assert get_error(buyer.retry_purchase(buyer.place_order())) == (409, "purchase_not_retryable")


def test_cancel_releases_the_credit(buyer):
    grant_credit(buyer.user, Decimal(5))

    response = buyer.post(f"/purchases/{buyer.place_order(useCredit=True).id}/cancel")

    assert response.json()["failureCode"] == "cancelled"
    assert buyer.get_holdings() == (0, "5.00")


def test_cancel_completes_a_purchase_that_is_already_paid(buyer):
    purchase = buyer.place_order()
    buyer.approve_charge(purchase)

    assert buyer.post(f"/purchases/{purchase.id}/cancel").json()["status"] == "paid"


def test_payment_after_cancel_goes_to_credit(buyer):
    purchase = buyer.place_order()
    buyer.post(f"/purchases/{purchase.id}/cancel")
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(minutes=1)

    assert buyer.get_holdings() == (0, "32.00")

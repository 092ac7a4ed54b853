from decimal import Decimal

import pytest

from dev.fixtures import grant_credit
from tests.factories import UserFactory, set_unleaded_price
from tests.helpers import create_client, get_error, run_concurrently, transactional
from tests.purchases.drivers import METHODS, build_order
from zadza.activity.models import ActivityEntry
from zadza.purchases.models import PaymentMethodPause, Purchase


def test_order_is_pending_without_a_pass(buyer):
    body = buyer.fetch_purchase(buyer.place_order(expectedAmount="32.00"))

    assert (body["status"], body["amount"], body["passId"]) == ("pending", "32.00", None)
    assert body["nextAction"]["type"] == "approve_prompt"


def test_amount_is_rounded_half_up(buyer):
    set_unleaded_price("1.6010")

    assert buyer.place_order(litres=5).amount == Decimal("8.01")


def test_amount_is_fixed_at_order_time(buyer):
    purchase = buyer.place_order()
    set_unleaded_price("2.00")
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    assert (buyer.fetch_purchase(purchase)["status"], buyer.fetch_purchase(purchase)["amount"]) == (
        "paid",
        "32.00",
    )


def test_paid_purchase_is_logged_in_activity(buyer):
    purchase = buyer.place_order()
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    entry = ActivityEntry.objects.get(ref_id=purchase.id)
    assert (entry.type, entry.litres, entry.amount) == ("purchase", 20, 32)


def test_changed_price_is_refused_with_the_new_total(buyer):
    set_unleaded_price("1.70")

    response = buyer.post("/purchases", build_order(expectedAmount="32.00"))

    assert get_error(response) == (409, "price_changed")
    assert response.json()["details"] == {
        "amount": "34.00",
        "creditAmount": "0.00",
        "pricePerLitre": "1.7000",
    }


@pytest.mark.parametrize("litres", [5, 1000, "20", "20.0", " 20 L"])
def test_whole_litres_within_the_limits_are_accepted(buyer, litres):
    assert buyer.post("/purchases", build_order(litres=litres)).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("litres", 4, "at least 5"),
        ("litres", 1001, "at most 1000"),
        ("litres", "12,5", "whole litres"),
        ("litres", "1,000", "thousands separator"),
        ("litres", True, "as a number"),
        ("grade", "petrol", "not a valid choice"),
        ("method", None, "Choose how to pay"),
        ("walletPhone", None, "mobile number of your wallet"),
        ("walletPhone", "077", "valid mobile number"),
        ("walletPhone", "+27821234567", "Zimbabwean"),
    ],
)
def test_invalid_field_is_named_and_changes_nothing(buyer, field_name, value, expected_message):
    grant_credit(buyer.user, Decimal(5))

    response = buyer.post("/purchases", build_order(useCredit=True, **{field_name: value}))

    assert expected_message in response.json()["fields"][field_name]
    assert not Purchase.objects.exists()
    assert buyer.get_holdings() == (0, "5.00")


def test_wallet_number_is_normalised(buyer):
    assert buyer.place_order(walletPhone="(077) 000-0003").wallet_phone == "+263770000003"


def test_repeated_request_charges_once(buyer):
    responses = [
        buyer.post("/purchases", build_order(), headers={"Idempotency-Key": "key"})
        for _ in range(2)
    ]

    assert responses[0].json() == responses[1].json()
    assert len(buyer.services.ecocash.charges) == 1


def test_31st_payment_in_an_hour_is_refused(buyer):
    for _ in range(30):
        buyer.client.post("/purchases", build_order())

    assert get_error(buyer.post("/purchases", build_order())) == (429, "payment_limit")


@pytest.mark.parametrize("action", ["cancel", "retry", "otp"])
def test_another_user_cannot_act_on_a_purchase(buyer, action):
    path = f"/purchases/{buyer.place_order('omari').id}/{action}"

    assert create_client(UserFactory()).post(path, {"code": "123456"}).status_code == 404


def test_another_user_cannot_read_a_purchase(buyer):
    assert (
        create_client(UserFactory()).get(f"/purchases/{buyer.place_order().id}").status_code == 404
    )


def test_pending_list_omits_an_overdue_purchase_before_the_job_expires_it(buyer):
    buyer.place_order()
    buyer.advance_time(minutes=70)
    recent_purchase = buyer.place_order()

    results = buyer.client.get("/purchases/pending").json()["results"]

    assert [item["id"] for item in results] == [str(recent_purchase.id)]


class TestMethods:
    def test_only_configured_methods_are_offered(self, buyer, settings):
        del settings.PAYMENT_PROVIDERS["omari"]

        results = buyer.client.get("/purchases/methods").json()["results"]

        assert [item["method"] for item in results] == ["ecocash", "innbucks", "card"]

    def test_unconfigured_method_is_refused(self, buyer, settings):
        del settings.PAYMENT_PROVIDERS["ecocash"]

        assert get_error(buyer.post("/purchases", build_order())) == (409, "method_unavailable")

    @pytest.mark.parametrize("method", METHODS)
    def test_paused_method_is_refused(self, buyer, method):
        PaymentMethodPause.objects.create(method=method)

        response = buyer.post("/purchases", build_order(method=method))

        assert get_error(response) == (409, "method_unavailable")

    def test_started_payment_completes_after_its_method_is_paused(self, buyer):
        buyer.approve_charge(buyer.place_order())
        PaymentMethodPause.objects.create(method="ecocash")

        buyer.run_jobs_after(seconds=30)

        assert buyer.get_holdings() == (1, "0.00")


class TestCredit:
    def test_order_that_credit_covers_calls_no_provider(self, buyer):
        grant_credit(buyer.user, Decimal(40))

        purchase = buyer.place_order(useCredit=True)

        assert (purchase.status, purchase.method) == ("paid", "")
        assert buyer.get_holdings() == (1, "8.00")
        assert buyer.provider_server.requests == []

    def test_provider_collects_only_the_remainder(self, buyer):
        grant_credit(buyer.user, Decimal("4.80"))
        purchase = buyer.place_order(useCredit=True)
        buyer.approve_charge(purchase)

        buyer.run_jobs_after(seconds=30)

        assert buyer.get_charge(purchase).amount == Decimal("27.20")
        assert buyer.get_holdings() == (1, "0.00")

    def test_credit_is_unused_unless_requested(self, buyer):
        grant_credit(buyer.user, Decimal(40))

        buyer.place_order()

        assert buyer.get_holdings() == (0, "40.00")

    def test_credit_is_reserved_while_pending(self, buyer):
        grant_credit(buyer.user, Decimal(5))

        buyer.place_order(useCredit=True)

        assert buyer.get_holdings() == (0, "0.00")

    def test_credit_is_released_on_failure(self, buyer):
        grant_credit(buyer.user, Decimal(5))
        buyer.decline_charge(buyer.place_order(useCredit=True))

        buyer.run_jobs_after(seconds=30)

        assert buyer.get_holdings() == (0, "5.00")

    def test_credit_is_released_once_on_expiry(self, buyer):
        grant_credit(buyer.user, Decimal(5))
        buyer.place_order(useCredit=True)

        buyer.run_jobs_after(minutes=10)
        buyer.run_jobs_after(minutes=1)

        assert buyer.get_holdings() == (0, "5.00")

    def test_changed_credit_is_refused(self, buyer):
        grant_credit(buyer.user, Decimal(2))

        response = buyer.post("/purchases", build_order(useCredit=True, expectedCreditAmount="5"))

        assert get_error(response) == (409, "credit_changed")
        assert response.json()["details"]["creditAmount"] == "2.00"

    @transactional
    def test_two_concurrent_purchases_cannot_spend_the_same_credit(self, buyer):
        grant_credit(buyer.user, Decimal(32))
        order = build_order(method=None, useCredit=True, expectedCreditAmount="32.00")
        clients = [create_client(buyer.user) for _ in range(2)]

        responses = run_concurrently(
            *(lambda client=client: client.post("/purchases", order) for client in clients)
        )

        assert sorted(response.status_code for response in responses) == [201, 409]
        assert buyer.get_holdings() == (1, "0.00")

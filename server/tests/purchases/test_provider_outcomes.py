"""Every outcome at every provider, over HTTP. Each payment ends as one pass or equal credit."""

import logging
from decimal import Decimal
from unittest.mock import Mock

import httpx
import pytest
from django.utils import timezone

from dev.fake_services import credentials
from dev.fake_services.http import Response, build_json
from dev.fake_services.wallets import HANGING_WALLET
from tests.purchases.drivers import METHODS, QUERY_PATHS, START_PATHS
from tests.sms import list_sms
from zadza.purchases.providers.http import get_client
from zadza.stations.models import Price

SERVER_ERROR = Response("Bad gateway", 502)
FIREWALL_PAGE = Response("<html>Request rejected</html>", 200, "text/html")
UNKNOWN_STATUS = build_json(
    {
        "transactionOperationStatus": "UNDER REVIEW",
        "status": "Under review",
        "error": False,
        "responseCode": "000",
        "payments": [{"paymentType": "DB", "result": {"code": "under review"}}],
    }
)

pytestmark = pytest.mark.parametrize("method", METHODS)


def test_approval_creates_exactly_one_pass(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=30)
    buyer.run_jobs_after(minutes=20)

    body = buyer.fetch_purchase(purchase)
    assert (body["status"], body["providerRef"]) == (
        "paid",
        buyer.get_charge(purchase).provider_ref,
    )
    assert buyer.get_holdings() == (1, "0.00")


def test_decline_fails_with_a_sentence_and_no_pass(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.decline_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    body = buyer.fetch_purchase(purchase)
    assert body["status"] == "failed"
    assert body["failureReason"] == (
        "The payment wasn’t approved in time."
        if method == "innbucks"
        else "There isn’t enough money in the account."
    )
    assert buyer.get_holdings() == (0, "0.00")


def test_no_answer_expires_after_10_minutes(buyer, method):
    purchase = buyer.start_charge(method)

    buyer.run_jobs_after(seconds=570)
    assert buyer.fetch_purchase(purchase)["status"] == "pending"

    buyer.run_jobs_after(seconds=30)
    assert buyer.fetch_purchase(purchase)["status"] == "expired"


def test_timeout_after_the_charge_is_settled_by_a_query(buyer, method, settings):
    """The request that would have reported the charge is processed, but its response is lost."""
    server = buyer.provider_server
    purchase = None if method == "ecocash" else buyer.place_order(method)
    return_url = buyer.submit_card(purchase) if method == "card" else None
    options = settings.PAYMENT_PROVIDERS[method]
    options["timeout_seconds"] = 0.2
    server.withhold_response(f"/{method}/")
    if method == "ecocash":
        purchase = buyer.place_order(method)
    elif method == "innbucks":
        buyer.approve_charge(purchase)
        buyer.run_jobs_after(seconds=30)
    elif method == "omari":
        buyer.submit_otp(purchase)
    else:
        buyer.open_page(return_url)
    server.withheld.wait(10)
    assert buyer.fetch_purchase(purchase)["status"] == "pending"
    del options["timeout_seconds"]
    server.restore_responses()
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    assert buyer.get_holdings() == (1, "0.00")
    assert len(getattr(buyer.services, method).charges) == 1


@pytest.mark.parametrize(
    "response", [SERVER_ERROR, FIREWALL_PAGE, UNKNOWN_STATUS], ids=["5xx", "html", "unknown_status"]
)
def test_unusable_response_delays_the_result_without_failing(buyer, method, response):
    purchase = buyer.start_charge(method)
    buyer.approve_charge(purchase)
    buyer.provider_server.replace_response(QUERY_PATHS[method], response)

    buyer.run_jobs_after(seconds=30)
    assert buyer.fetch_purchase(purchase)["status"] == "pending"

    buyer.provider_server.restore_responses()
    buyer.run_jobs_after(seconds=30)
    assert buyer.get_holdings() == (1, "0.00")


@pytest.mark.parametrize("response", [SERVER_ERROR, FIREWALL_PAGE], ids=["5xx", "html"])
def test_only_a_start_that_moves_no_money_is_repeated(buyer, method, response):
    buyer.provider_server.replace_response(START_PATHS[method], response)
    purchase = buyer.place_order(method)
    buyer.provider_server.restore_responses()

    buyer.run_jobs_after(seconds=30)
    buyer.run_jobs_after(seconds=30)

    expected_count = 2 if method in {"innbucks", "card"} else 1
    assert buyer.count_requests(START_PATHS[method], "POST") == expected_count
    assert buyer.fetch_purchase(purchase)["status"] == "pending"


def test_refused_connection_fails_at_once(buyer, method):
    buyer.provider_server.stop()

    assert buyer.fetch_purchase(buyer.place_order(method))["failureCode"] == "provider_unavailable"


def test_wrong_amount_goes_to_credit(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.get_charge(purchase).amount = Decimal("31.99")
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    assert buyer.fetch_purchase(purchase)["failureCode"] == "amount_mismatch"
    assert buyer.get_holdings() == (0, "31.99")


def test_payment_after_expiry_goes_to_credit_once_with_an_sms(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.run_jobs_after(minutes=10)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(minutes=5)
    buyer.run_jobs_after(hours=2)

    assert buyer.get_holdings() == (0, "32.00")
    [text] = list_sms(buyer.user.phone)
    assert "added $32.00" in text


def test_logs_hold_no_pin_key_code_or_number(buyer, method, caplog):
    caplog.set_level(logging.DEBUG)
    purchase = buyer.start_charge(method)
    buyer.provider_server.replace_response(
        QUERY_PATHS[method], Response(credentials.MERCHANT_PIN, 500)
    )
    buyer.run_jobs_after(seconds=30)
    buyer.provider_server.restore_responses()
    buyer.approve_charge(purchase)
    buyer.run_jobs_after(seconds=30)

    secrets = [credentials.MERCHANT_PIN, credentials.PASSWORD, credentials.API_KEY]
    secrets += [HANGING_WALLET[1:], *buyer.services.innbucks.access_tokens]
    secrets += [buyer.read_otp()] if method == "omari" else []
    assert "HTTP 500" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_decline_keeps_the_providers_own_reason(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.decline_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    expected_reasons = {
        "ecocash": "Insufficient balance",
        "innbucks": "Timed Out",
        "omari": "Insufficient funds",
        "card": "insufficient funds",
    }
    assert buyer.fetch_purchase(purchase)["providerReason"] == expected_reasons[method]


def test_unacknowledged_request_is_shown_as_sending(buyer, method):
    buyer.provider_server.replace_response(START_PATHS[method], SERVER_ERROR)

    next_action = buyer.fetch_purchase(buyer.place_order(method))["nextAction"]

    # O'Mari may have sent its code, so the buyer can still enter one.
    assert next_action["type"] == ("enter_otp" if method == "omari" else "sending")


@pytest.mark.parametrize("status", [401, 403])
def test_rejected_credentials_fail_at_once(buyer, method, status):
    buyer.provider_server.replace_response(START_PATHS[method], Response("", status))

    assert buyer.fetch_purchase(buyer.place_order(method))["failureCode"] == "provider_unavailable"


@pytest.mark.parametrize("error_class", [httpx.ConnectTimeout, httpx.PoolTimeout])
def test_timeout_before_sending_fails_at_once(buyer, method, error_class, monkeypatch):
    monkeypatch.setattr(get_client(), "request", Mock(side_effect=error_class("")))

    assert buyer.fetch_purchase(buyer.place_order(method))["failureCode"] == "provider_unavailable"


def test_payment_with_20_seconds_left_buys_the_pass_at_the_orders_price(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.run_jobs_after(minutes=9, seconds=39)
    buyer.approve_charge(purchase)
    Price.objects.create(grade="unleaded", price_per_litre="2.00", effective_from=timezone.now())

    buyer.run_jobs_after(seconds=31)

    body = buyer.fetch_purchase(purchase)
    assert (body["status"], body["amount"]) == ("paid", "32.00")

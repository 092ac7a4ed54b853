from dataclasses import replace
from decimal import Decimal

import pytest

from dev.fake_services.http import build_json
from zadza.purchases.providers.registry import get_provider


@pytest.fixture
def provider(provider_server):
    return get_provider("innbucks")


@pytest.fixture
def started_payment(provider, payment):
    return replace(payment, session=provider.start_payment(payment).session)


def test_amount_is_sent_in_cents(provider_server, started_payment):
    assert provider_server.list_requests("/code/generate")[-1].parse_json()["amount"] == 3040


def test_access_token_is_reused(provider, provider_server, started_payment):
    provider.query_payment(started_payment)

    assert len(provider_server.list_requests("/auth/third-party")) == 1


def test_expired_access_token_is_replaced(provider, provider_server, started_payment):
    provider_server.services.innbucks.access_tokens.clear()

    assert provider.query_payment(started_payment).state == "pending"


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [
        ("New", "pending"),
        ("Claimed", "paid"),
        ("PAID", "paid"),
        ("Expired", "failed"),
        ("Timed Out", "failed"),
        ("TimedOut", "failed"),
    ],
)
def test_status_is_read_even_from_an_http_400(
    provider, provider_server, started_payment, status, expected_state
):
    body = {"responseCode": 96, "status": status, "amount": "3040"}
    provider_server.replace_response("/code/inquiry", build_json(body, 400))

    assert provider.query_payment(started_payment).state == expected_state


def test_claimed_code_without_an_amount_falls_back_to_the_echoed_amount(
    provider, provider_server, started_payment
):
    provider_server.replace_response("/code/inquiry", build_json({"status": "Claimed"}))

    assert provider.query_payment(started_payment).amount == Decimal("30.40")

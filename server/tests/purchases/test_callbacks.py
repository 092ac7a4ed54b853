import json
import secrets

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.test import Client

from dev.fake_services.credentials import CARD_WEBHOOK_KEY
from tests.helpers import reload_instance
from tests.purchases.drivers import QUERY_PATHS, run_commit_hooks

TAG_LENGTH = 16
for_each_method = pytest.mark.parametrize("method", ["ecocash", "card"])


def post_callback(method, body, headers=None):
    with run_commit_hooks():
        return Client().post(f"/callbacks/{method}", body, "text/plain", headers=headers)


def send_callback(purchase, *, claims_success=True, webhook_key=CARD_WEBHOOK_KEY):
    if purchase.method == "ecocash":
        body = {
            "clientCorrelator": purchase.reference.removeprefix("ZD-"),
            "transactionOperationStatus": "COMPLETED" if claims_success else "FAILED",
            "paymentAmount": {"totalAmountCharged": 32},
        }
        return post_callback("ecocash", json.dumps(body))
    payload = {
        "merchantTransactionId": purchase.reference,
        "result": {"code": "000.000.000" if claims_success else "800.100.151"},
    }
    nonce = secrets.token_bytes(12)
    plaintext = json.dumps({"type": "PAYMENT", "payload": payload}).encode()
    sealed = AESGCM(bytes.fromhex(webhook_key)).encrypt(nonce, plaintext, None)
    headers = {
        "X-Initialization-Vector": nonce.hex(),
        "X-Authentication-Tag": sealed[-TAG_LENGTH:].hex(),
    }
    return post_callback("card", sealed[:-TAG_LENGTH].hex(), headers)


@for_each_method
def test_duplicate_callbacks_create_one_pass(buyer, method):
    purchase = buyer.place_order(method)
    buyer.approve_charge(purchase)

    statuses = [send_callback(purchase).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert buyer.get_holdings() == (1, "0.00")


@for_each_method
@pytest.mark.parametrize("claims", [(True, False), (False, True)])
def test_callbacks_in_either_order_leave_a_payment_paid(buyer, method, claims):
    purchase = buyer.place_order(method)
    buyer.approve_charge(purchase)

    for claims_success in claims:
        send_callback(purchase, claims_success=claims_success)

    assert reload_instance(purchase).status == "paid"


@for_each_method
@pytest.mark.parametrize("claims_success", [True, False])
def test_forged_status_changes_nothing(buyer, method, claims_success):
    purchase = buyer.place_order(method)

    send_callback(purchase, claims_success=claims_success)

    assert reload_instance(purchase).status == "pending"


@for_each_method
def test_missing_callback_is_covered_by_the_schedule(buyer, method):
    buyer.approve_charge(buyer.place_order(method))

    buyer.run_jobs_after(seconds=30)

    assert buyer.get_holdings() == (1, "0.00")


@for_each_method
def test_repeated_callbacks_do_not_exceed_the_query_rate(buyer, method):
    purchase = buyer.place_order(method)

    for _ in range(5):
        send_callback(purchase)

    assert buyer.count_requests(QUERY_PATHS[method]) == 1


def test_callback_credits_a_payment_after_the_queries_stopped(buyer):
    purchase = buyer.place_order()
    buyer.run_jobs_after(hours=49)
    buyer.advance_time(days=1)
    buyer.approve_charge(purchase)

    send_callback(purchase)

    assert buyer.get_holdings() == (0, "32.00")


def test_card_callback_under_another_key_is_refused(buyer):
    assert send_callback(buyer.place_order("card"), webhook_key="00" * 32).status_code == 400


@pytest.mark.parametrize("method", ["ecocash", "card", "innbucks"])
def test_malformed_callback_is_refused(buyer, method):
    assert post_callback(method, "<html>").status_code == 400


@pytest.mark.parametrize("correlator", ["123", "\0", None])
def test_callback_for_no_purchase_sends_no_query(buyer, correlator):
    response = post_callback("ecocash", json.dumps({"clientCorrelator": correlator}))

    assert response.status_code == 200
    assert buyer.provider_server.requests == []

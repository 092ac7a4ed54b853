from datetime import timedelta
from decimal import Decimal

from tests.factories import buy_pass
from tests.helpers import (
    assert_ledger_balances,
    get_error,
    issue_pass_code,
    post_redemption,
    run_concurrently,
    transactional,
)
from zadza.credits.services import get_credit_balance
from zadza.passes.sales import refund_pass
from zadza.stations.models import Price


def post_refund(client, pass_id):
    return client.post(f"/passes/{pass_id}/refund")


def test_refund_voids_the_pass_and_credits_what_was_paid(client, fuel_pass):
    Price.objects.create(grade="unleaded", price_per_litre="2.00")

    assert post_refund(client, fuel_pass.id).json()["status"] == "void"
    assert client.get("/me").json()["creditBalance"] == "32.00"
    assert_ledger_balances()


def test_pass_is_refunded_only_once(user, client, fuel_pass):
    post_refund(client, fuel_pass.id)

    assert get_error(post_refund(client, fuel_pass.id)) == (409, "pass_void")
    assert get_credit_balance(user.id) == 32


def test_buyer_cannot_refund_after_24_hours(client, fuel_pass, clock):
    clock.shift(timedelta(hours=24))

    assert get_error(post_refund(client, fuel_pass.id)) == (409, "pass_not_refundable")


def test_buyer_cannot_refund_a_redeemed_pass(client, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 1)

    assert get_error(post_refund(client, fuel_pass.id)) == (409, "pass_not_refundable")


def test_buyer_cannot_refund_a_portion(client, fuel_pass):
    response = client.post(f"/passes/{fuel_pass.id}/split", {"portions": [10, 10]})

    portion_id = response.json()["passes"][0]["id"]

    assert get_error(post_refund(client, portion_id)) == (409, "pass_not_refundable")


def test_operator_refunds_the_unused_litres(user, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    refund_pass(owner_id=user.id, pass_id=fuel_pass.id, by_operator=True)

    assert get_credit_balance(user.id) == Decimal("19.20")


@transactional
def test_redemption_and_refund_exclude_each_other(client, attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)

    responses = run_concurrently(
        lambda: post_redemption(attendant, pass_code, 8),
        lambda: post_refund(client, fuel_pass.id),
    )

    assert [response.status_code for response in responses] in ([201, 409], [409, 200])
    assert_ledger_balances()


def test_buyer_cannot_refund_a_merged_pass(user, client, fuel_pass):
    merged_pass = client.post(
        "/passes/merge", {"passIds": [fuel_pass.id, buy_pass(user).id]}
    ).json()

    response = client.post(f"/passes/{merged_pass['id']}/refund")

    assert get_error(response) == (409, "pass_not_refundable")

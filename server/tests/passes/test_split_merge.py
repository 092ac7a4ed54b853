from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sum_usable_litres,
    transactional,
)
from zadza.passes.models import FuelPass


def post_split(client, fuel_pass, *portions):
    return client.post(f"/passes/{fuel_pass.id}/split", {"portions": portions})


def post_merge(client, *passes):
    return client.post("/passes/merge", {"passIds": [fuel_pass.id for fuel_pass in passes]})


def test_split_replaces_the_pass_with_its_portions(client, fuel_pass):
    children = post_split(client, fuel_pass, "12,5", 7.5).json()["passes"]

    assert [child["remainingLitres"] for child in children] == ["12.5", "7.5"]
    assert [child["parentIds"] for child in children] == [[str(fuel_pass.id)]] * 2
    assert reload_instance(fuel_pass).status == "split"
    assert_ledger_balances()


def test_portions_keep_the_original_expiry(client, fuel_pass, clock):
    clock.shift(timedelta(days=30))

    post_split(client, fuel_pass, 10, 10)

    assert set(FuelPass.objects.values_list("expires_at", flat=True)) == {fuel_pass.expires_at}


def test_split_loses_no_cent(user, client):
    diesel_pass = buy_pass(user, litres=10, grade="diesel")

    children = post_split(client, diesel_pass, "3.3", "3.3", "3.4").json()["passes"]

    assert sum(Decimal(child["remainingCost"]) for child in children) == Decimal("15.20")


@pytest.mark.parametrize(
    ("portions", "expected_code"),
    [
        ([20], "invalid_portion_count"),
        ([1] * 10 + [10], "invalid_portion_count"),
        ([10, 5], "portions_mismatch"),
        (["19.5", "0.5"], "portion_too_small"),
        (["10.25", "9.75"], "invalid_input"),
    ],
)
def test_invalid_portions_change_nothing(client, fuel_pass, portions, expected_code):
    assert post_split(client, fuel_pass, *portions).json()["code"] == expected_code
    assert reload_instance(fuel_pass).status == "active"


def test_another_users_pass_cannot_be_split(fuel_pass):
    assert post_split(create_client(UserFactory()), fuel_pass, 10, 10).status_code == 404


def test_merge_adds_litres_and_cost(user, client, fuel_pass):
    other_pass = buy_pass(user, litres=15)

    body = post_merge(client, fuel_pass, other_pass).json()

    assert (body["remainingLitres"], body["remainingCost"]) == ("35.0", "56.00")
    assert (reload_instance(fuel_pass).status, reload_instance(other_pass).status) == (
        "merged",
        "merged",
    )
    assert_ledger_balances()


def test_merge_keeps_the_earliest_expiry(user, client, fuel_pass, clock):
    clock.shift(timedelta(days=30))

    merged_id = post_merge(client, buy_pass(user), fuel_pass).json()["id"]

    assert FuelPass.objects.get(id=merged_id).expires_at == fuel_pass.expires_at


def test_different_grades_cannot_be_merged(user, client, fuel_pass):
    response = post_merge(client, fuel_pass, buy_pass(user, grade="diesel"))

    assert get_error(response) == (400, "mixed_grades")


def test_refusal_of_a_merge_does_not_call_every_pass_empty(user, client, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)

    response = post_merge(client, buy_pass(user), fuel_pass)

    assert get_error(response) == (409, "merge_source_unusable")


def test_pass_cannot_be_merged_with_itself(client, fuel_pass):
    assert get_error(post_merge(client, fuel_pass, fuel_pass)) == (400, "invalid_merge_count")


def test_another_users_pass_cannot_be_merged(client, fuel_pass):
    assert post_merge(client, fuel_pass, buy_pass(UserFactory())).status_code == 404


@transactional
def test_redemption_and_split_exclude_each_other(user, client, attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)

    redemption, split_response = run_concurrently(
        lambda: post_redemption(attendant, pass_code, 8),
        lambda: post_split(client, fuel_pass, 10, 10),
    )

    assert sorted([redemption.status_code, split_response.status_code]) == [201, 409]
    assert sum_usable_litres(user) == (12 if redemption.status_code == 201 else 20)
    assert_ledger_balances()


@transactional
def test_one_of_two_overlapping_merges_succeeds(user, fuel_pass):
    second_pass, third_pass = buy_pass(user), buy_pass(user)

    responses = run_concurrently(
        lambda: post_merge(create_client(user), fuel_pass, second_pass),
        lambda: post_merge(create_client(user), third_pass, fuel_pass),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert sum_usable_litres(user) == 60

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    reload_instance,
    run_concurrently,
    transactional,
)
from zadza.credits.services import get_credit_balance
from zadza.redemptions.models import Redemption
from zadza.stations.attendants import remove_attendant
from zadza.stations.models import Price


def test_lookup_shows_grade_and_litres(attendant, fuel_pass):
    body = post_lookup(attendant, issue_pass_code(fuel_pass)).json()

    assert (body["grade"], body["remainingLitres"]) == ("unleaded", "20.0")


def test_redemption_debits_the_pass(attendant, fuel_pass):
    response = post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert response.status_code == 201
    assert reload_instance(fuel_pass).remaining_litres == 12
    assert_ledger_balances()


def test_redemption_is_listed_on_its_pass(client, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), "8,5")

    [row] = client.get(f"/passes/{fuel_pass.id}/redemptions").json()["results"]

    assert (row["litres"], row["stationName"]) == ("8.5", "Avondale Service Station")


def test_last_litre_consumes_the_pass(attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)

    assert reload_instance(fuel_pass).status == "consumed"


def test_fraction_below_one_litre_returns_to_credit(user, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), "19.5")

    assert reload_instance(fuel_pass).status == "consumed"
    assert get_credit_balance(user.id) == Decimal("0.80")
    assert_ledger_balances()


def test_redemption_stores_the_price_in_effect(attendant, fuel_pass):
    now = timezone.now()
    Price.objects.create(grade="unleaded", price_per_litre="1.70", effective_from=now)
    Price.objects.create(grade="unleaded", price_per_litre="9", effective_from=now + timedelta(1))

    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert Redemption.objects.get().price_per_litre == Decimal("1.70")


@pytest.mark.parametrize(
    ("litres", "expected_error"),
    [
        ("20.1", (409, "insufficient_litres")),
        ("0.9", (400, "invalid_input")),
        ("-5", (400, "invalid_input")),
        ("12.55", (400, "invalid_input")),
    ],
)
def test_bad_litres_change_nothing(attendant, fuel_pass, litres, expected_error):
    assert (
        get_error(post_redemption(attendant, issue_pass_code(fuel_pass), litres)) == expected_error
    )
    assert reload_instance(fuel_pass).remaining_litres == 20


@pytest.mark.parametrize(
    ("pass_code", "expected_error"),
    [
        ("https://example.com/menu", (400, "pass_code_invalid")),
        ("AAAAAAAAAA", (404, "pass_code_unknown")),
    ],
)
def test_unknown_code_is_named(attendant, pass_code, expected_error):
    assert get_error(post_lookup(attendant, pass_code)) == expected_error


def test_expired_pass_is_refused_before_the_job_runs(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=1))
    pass_code = issue_pass_code(fuel_pass)
    clock.shift(timedelta(minutes=1))

    assert get_error(post_redemption(attendant, pass_code, 8)) == (409, "pass_expired")


def test_attendant_cannot_redeem_their_own_pass(attendant):
    assert get_error(post_redemption(attendant, issue_pass_code(buy_pass(attendant)), 8)) == (
        403,
        "own_pass",
    )


def test_motorist_cannot_redeem(fuel_pass):
    assert get_error(post_redemption(UserFactory(), fuel_pass.short_code, 8)) == (
        403,
        "not_attendant",
    )


def test_removed_attendant_cannot_redeem(attendant, fuel_pass):
    remove_attendant(attendant.id)

    assert get_error(post_redemption(attendant, issue_pass_code(fuel_pass), 8)) == (
        403,
        "not_attendant",
    )


@pytest.mark.parametrize("litres", [8, 20])
def test_repeated_request_returns_the_first_result(attendant, fuel_pass, litres):
    pass_code = issue_pass_code(fuel_pass)
    redemption_id = uuid4()

    first = post_redemption(attendant, pass_code, litres, redemption_id)
    second = post_redemption(attendant, pass_code, litres, redemption_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert reload_instance(fuel_pass).remaining_litres == 20 - litres


def test_id_cannot_be_reused_for_other_litres(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    redemption_id = post_redemption(attendant, pass_code, 8).json()["id"]

    response = post_redemption(attendant, pass_code, 5, redemption_id)

    assert get_error(response) == (409, "redemption_id_reused")


def test_id_cannot_be_reused_for_another_pass(user, attendant, fuel_pass):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"]

    response = post_redemption(attendant, issue_pass_code(buy_pass(user)), 8, redemption_id)

    assert get_error(response) == (409, "redemption_id_reused")


@transactional
def test_one_of_two_simultaneous_redemptions_succeeds(attendant, fuel_pass):
    first_code, second_code = issue_pass_code(fuel_pass), issue_pass_code(fuel_pass)
    other_attendant = create_attendant()

    responses = run_concurrently(
        lambda: post_redemption(attendant, first_code, 15),
        lambda: post_redemption(other_attendant, second_code, 15),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert reload_instance(fuel_pass).remaining_litres == 5


@transactional
def test_simultaneous_repeats_have_one_effect(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    redemption_id = uuid4()

    responses = run_concurrently(
        *[lambda: post_redemption(attendant, pass_code, 5, redemption_id)] * 3
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_inactive_station_cannot_redeem(attendant, fuel_pass):
    attendant.station.active = False
    attendant.station.save()

    assert get_error(post_redemption(attendant, issue_pass_code(fuel_pass), 5)) == (
        403,
        "station_inactive",
    )

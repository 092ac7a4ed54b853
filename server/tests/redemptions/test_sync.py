from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import assign_station
from tests.factories import StationFactory, UserFactory, buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    issue_token,
    post_redemption,
    reload_instance,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from zadza.activity.models import ActivityEntry
from zadza.passes.expiry import expire_due_passes
from zadza.redemptions.models import Redemption
from zadza.stations.attendants import remove_attendant
from zadza.stations.models import Price


@pytest.fixture
def token(fuel_pass):
    return issue_token(fuel_pass)


def get_outcomes(results):
    return [result["conflictReason"] or result["status"] for result in results]


def test_offline_redemption_is_accepted_with_its_sync_time(attendant, fuel_pass, token):
    [result] = sync_redemptions(attendant, build_sync_item(token, 15))

    assert result["status"] == "accepted"
    assert result["syncedAt"].endswith("Z")
    assert reload_instance(fuel_pass).remaining_litres == 5
    assert_ledger_balances()


def test_two_equal_redemptions_in_one_minute_both_count(attendant, fuel_pass, token):
    sync_redemptions(attendant, build_sync_item(token, 5), build_sync_item(token, 5))

    assert reload_instance(fuel_pass).remaining_litres == 10


def test_duplicate_batch_returns_the_stored_results(attendant, fuel_pass, token):
    item = build_sync_item(token, 5)

    assert sync_redemptions(attendant, item) == sync_redemptions(attendant, item)
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_item_repeated_in_one_batch_applies_once(attendant, fuel_pass, token):
    item = build_sync_item(token, 5)

    sync_redemptions(attendant, item, item)

    assert reload_instance(fuel_pass).remaining_litres == 15


@transactional
def test_concurrent_syncs_apply_a_redemption_once(attendant, fuel_pass, token):
    item = build_sync_item(token, 5)

    first, second = run_concurrently(
        lambda: sync_redemptions(attendant, item), lambda: sync_redemptions(attendant, item)
    )

    assert first == second
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_online_redemption_whose_response_was_lost_applies_once(attendant, fuel_pass):
    item = build_sync_item(fuel_pass.short_code, 5, mode="online")
    post_redemption(attendant, fuel_pass.short_code, 5, item["id"])

    assert get_outcomes(sync_redemptions(attendant, item)) == ["accepted"]
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_online_redemption_whose_request_was_lost_is_applied(attendant, fuel_pass):
    sync_redemptions(attendant, build_sync_item(fuel_pass.short_code, 5, mode="online"))

    assert reload_instance(fuel_pass).remaining_litres == 15


def test_online_item_that_the_online_rules_refuse_charges_nobody(attendant, fuel_pass, token):
    results = sync_redemptions(attendant, build_sync_item(token, 25, mode="online"))

    assert get_outcomes(results) == ["refused_online"]
    assert reload_instance(fuel_pass).remaining_litres == 20


def test_bad_items_do_not_block_the_rest(attendant, fuel_pass, token):
    results = sync_redemptions(
        attendant,
        {"id": "not-a-uuid"},
        build_sync_item(token, "0.5"),
        build_sync_item("not a token", 5),
        build_sync_item(fuel_pass.short_code, 5),
        build_sync_item(token, 5),
    )

    assert get_outcomes(results) == [
        "invalid_item",
        "invalid_item",
        "invalid_token",
        "invalid_token",
        "accepted",
    ]


@pytest.mark.parametrize("offset", [timedelta(hours=-1), timedelta(hours=1)])
def test_time_before_the_token_or_in_the_future_is_a_conflict(attendant, token, offset):
    item = build_sync_item(token, 5, redeemedAt=(timezone.now() + offset).isoformat())

    assert get_outcomes(sync_redemptions(attendant, item)) == ["outside_validity"]


def test_redemption_after_the_token_expired_is_a_conflict(attendant, token, clock):
    clock.shift(timedelta(hours=73))

    assert get_outcomes(sync_redemptions(attendant, build_sync_item(token, 5))) == [
        "outside_validity"
    ]


def test_redemption_within_validity_can_sync_weeks_later(attendant, token, clock):
    item = build_sync_item(token, 5)
    clock.shift(timedelta(days=20))

    assert get_outcomes(sync_redemptions(attendant, item)) == ["accepted"]


def test_station_is_owed_the_price_at_the_time_of_the_redemption(attendant, token):
    item = build_sync_item(token, 5)
    Price.objects.create(grade="unleaded", price_per_litre="1.70")

    sync_redemptions(attendant, item)

    assert Redemption.objects.get().price_per_litre == Decimal("1.60")


def test_removed_attendant_syncs_only_earlier_redemptions(attendant, token):
    earlier_item = build_sync_item(token, 5)
    remove_attendant(attendant.id)

    results = sync_redemptions(attendant, earlier_item, build_sync_item(token, 5))

    assert get_outcomes(results) == ["accepted", "attendant_removed"]


def test_redemption_syncs_under_the_station_that_recorded_it(attendant, token):
    first_station = attendant.station
    item = build_sync_item(token, 5, stationId=str(first_station.id))
    remove_attendant(attendant.id)
    assign_station(attendant, StationFactory(name="Belgravia Fuels"))

    sync_redemptions(attendant, item)

    assert Redemption.objects.get(status="accepted").station == first_station


def test_new_code_protects_the_owner_from_later_redemptions_only(
    client, attendant, fuel_pass, token
):
    earlier_item = build_sync_item(token, 5)
    client.post(f"/passes/{fuel_pass.id}/replace-code")

    results = sync_redemptions(attendant, earlier_item, build_sync_item(token, 5))

    assert get_outcomes(results) == ["accepted", "code_replaced"]
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_attendant_cannot_exceed_a_cap_across_batches(user, attendant):
    large_pass = buy_pass(user, litres=200)
    token = issue_token(large_pass)
    sync_redemptions(attendant, build_sync_item(token, 40))

    assert get_outcomes(sync_redemptions(attendant, build_sync_item(token, 21))) == [
        "over_offline_cap"
    ]
    assert reload_instance(large_pass).remaining_litres == 160


def test_tokens_of_split_portions_share_the_owner_cap(client, attendant, fuel_pass, token):
    first_item = build_sync_item(token, 20)
    response = client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["10", "10"]})
    second_item = build_sync_item(response.json()["passes"][0]["offlineToken"], 10)

    results = sync_redemptions(attendant, first_item, second_item)

    assert get_outcomes(results) == ["litres_unavailable", "over_offline_cap"]


def test_token_refreshed_after_sync_has_a_new_cap(user, attendant):
    large_pass = buy_pass(user, litres=200)
    sync_redemptions(attendant, build_sync_item(issue_token(large_pass), 60))

    results = sync_redemptions(attendant, build_sync_item(issue_token(large_pass), 60))

    assert get_outcomes(results) == ["accepted"]


def test_own_pass_is_a_conflict(attendant):
    item = build_sync_item(issue_token(buy_pass(attendant)), 5)

    assert get_outcomes(sync_redemptions(attendant, item)) == ["own_pass"]


def test_redemption_before_expiry_is_accepted_after_the_pass_expired(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))
    item = build_sync_item(issue_token(fuel_pass), 15)
    clock.shift(timedelta(hours=2))
    expire_due_passes()

    assert get_outcomes(sync_redemptions(attendant, item)) == ["accepted"]
    assert reload_instance(fuel_pass).status == "expired"
    assert ActivityEntry.objects.get(type="expiry").litres == 5
    assert_ledger_balances()


def test_another_attendants_id_reveals_nothing(attendant, token):
    item = build_sync_item(token, 5)
    sync_redemptions(attendant, item)

    [result] = sync_redemptions(create_attendant(), item)

    assert (result["conflictReason"], result["passId"]) == ("invalid_item", None)


def test_motorist_cannot_sync(prices):
    response = create_client(UserFactory()).post("/redemptions/sync", {"redemptions": []})

    assert get_error(response) == (403, "not_attendant")


def test_batch_over_200_is_refused(attendant, token):
    items = [build_sync_item(token, 1)] * 201

    response = create_client(attendant).post("/redemptions/sync", {"redemptions": items})

    assert response.json()["message"] == "Send at most 200 fills in one batch."


@transactional
def test_station_gets_one_mail_for_a_batch_of_conflicts(attendant, mailoutbox):
    sync_redemptions(
        attendant, build_sync_item("not a token", 5), build_sync_item("not a token", 7)
    )

    [mail] = mailoutbox
    assert mail.to == ["avondale@stations.example"]
    assert mail.body.count("not a valid Zadza code") == 2

from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import assign_station
from tests.factories import StationFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from tests.redemptions.helpers import build_offline_item, sync_outcomes
from zadza.activity.models import ActivityEntry
from zadza.notifications.delivery import deliver_due_messages
from zadza.passes.expiry import expire_due_passes
from zadza.redemptions.models import Redemption
from zadza.stations.attendants import remove_attendant
from zadza.stations.models import Price


def test_offline_redemption_is_accepted_with_its_sync_time(attendant, fuel_pass):
    [result] = sync_redemptions(attendant, build_offline_item(fuel_pass, 15))

    assert result["status"] == "accepted"
    assert result["syncedAt"].endswith("Z")
    assert reload_instance(fuel_pass).remaining_litres == 5
    assert_ledger_balances()


def test_two_equal_redemptions_in_one_minute_both_count(attendant, fuel_pass):
    sync_redemptions(attendant, build_offline_item(fuel_pass, 5), build_offline_item(fuel_pass, 5))

    assert reload_instance(fuel_pass).remaining_litres == 10


def test_duplicate_batch_returns_the_stored_results(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5)

    assert sync_redemptions(attendant, item) == sync_redemptions(attendant, item)
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_item_repeated_in_one_batch_applies_once(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5)

    sync_redemptions(attendant, item, item)

    assert reload_instance(fuel_pass).remaining_litres == 15


@transactional
def test_concurrent_syncs_apply_a_redemption_once(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5)

    first, second = run_concurrently(
        lambda: sync_redemptions(attendant, item), lambda: sync_redemptions(attendant, item)
    )

    assert first == second
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_online_redemption_whose_response_was_lost_applies_once(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5, mode="online")
    post_redemption(attendant, item["passCode"], 5, item["id"])

    assert sync_outcomes(attendant, item) == ["accepted"]
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_online_redemption_whose_request_was_lost_is_applied(attendant, fuel_pass):
    sync_redemptions(attendant, build_offline_item(fuel_pass, 5, mode="online"))

    assert reload_instance(fuel_pass).remaining_litres == 15


@pytest.mark.parametrize("offset", [timedelta(hours=-1), timedelta(hours=1)])
def test_time_before_the_token_or_in_the_future_is_a_conflict(attendant, fuel_pass, offset):
    item = build_offline_item(fuel_pass, 5, redeemedAt=(timezone.now() + offset).isoformat())

    assert sync_outcomes(attendant, item) == ["outside_validity"]


def test_redemption_within_validity_can_sync_weeks_later(attendant, fuel_pass, clock):
    item = build_offline_item(fuel_pass, 5)
    clock.shift(timedelta(days=20))

    assert sync_outcomes(attendant, item) == ["accepted"]


def test_station_is_owed_the_price_at_the_time_of_the_redemption(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5)
    Price.objects.create(grade="unleaded", price_per_litre="1.70")

    sync_redemptions(attendant, item)

    assert Redemption.objects.get().price_per_litre == Decimal("1.60")


def test_redemption_syncs_under_the_station_that_recorded_it(attendant, fuel_pass):
    first_station = attendant.station
    item = build_offline_item(fuel_pass, 5, stationId=str(first_station.id))
    remove_attendant(attendant.id)
    assign_station(attendant, StationFactory(name="Belgravia Fuels"))

    sync_redemptions(attendant, item)

    assert Redemption.objects.get(status="accepted").station == first_station


def test_token_refreshed_after_sync_has_a_new_cap(user, attendant):
    large_pass = buy_pass(user, litres=200)
    sync_redemptions(attendant, build_offline_item(large_pass, 60))

    assert sync_outcomes(attendant, build_offline_item(large_pass, 60)) == ["accepted"]


def test_own_pass_is_a_conflict(attendant):
    item = build_sync_item(issue_pass_code(buy_pass(attendant)), 5)

    assert sync_outcomes(attendant, item) == ["own_pass"]


def test_redemption_before_expiry_is_accepted_after_the_pass_expired(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))
    item = build_offline_item(fuel_pass, 15)
    clock.shift(timedelta(hours=2))
    expire_due_passes()

    assert sync_outcomes(attendant, item) == ["accepted"]
    assert reload_instance(fuel_pass).status == "expired"
    assert ActivityEntry.objects.get(type="expiry").litres == 5
    assert_ledger_balances()


def test_online_item_that_the_online_rules_refuse_charges_nobody(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 25, mode="online")

    assert sync_outcomes(attendant, item) == ["refused_online"]
    assert reload_instance(fuel_pass).remaining_litres == 20


def test_redemption_after_the_token_expired_is_a_conflict(attendant, phone, fuel_pass, clock):
    token = phone.fetch_token(fuel_pass)
    clock.shift(timedelta(hours=73))

    item = build_sync_item(phone.show_code(token), 5)

    assert sync_outcomes(attendant, item) == ["outside_validity"]


def test_removed_attendant_syncs_only_earlier_redemptions(attendant, fuel_pass):
    earlier_item = build_offline_item(fuel_pass, 5)
    remove_attendant(attendant.id)

    outcomes = sync_outcomes(attendant, earlier_item, build_offline_item(fuel_pass, 5))

    assert outcomes == ["accepted", "attendant_removed"]


def test_new_code_protects_the_owner_from_later_redemptions_only(client, attendant, fuel_pass):
    earlier_item, saved_code = build_offline_item(fuel_pass, 5), issue_pass_code(fuel_pass)
    client.post(f"/passes/{fuel_pass.id}/replace-code")

    outcomes = sync_outcomes(attendant, earlier_item, build_sync_item(saved_code, 5))

    assert outcomes == ["accepted", "code_replaced"]


def test_attendant_cannot_exceed_a_cap_across_batches(user, attendant):
    large_pass = buy_pass(user, litres=200)
    first_item, second_item = build_offline_item(large_pass, 40), build_offline_item(large_pass, 21)
    sync_redemptions(attendant, first_item)

    assert sync_outcomes(attendant, second_item) == ["over_offline_cap"]


def test_tokens_of_split_portions_share_the_owner_cap(user, client, attendant, fuel_pass):
    first_item = build_offline_item(fuel_pass, 20)
    client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["10", "10"]})
    second_item = build_offline_item(user.passes.filter_usable().first(), 10)

    outcomes = sync_outcomes(attendant, first_item, second_item)

    assert outcomes == ["litres_unavailable", "over_offline_cap"]


def test_station_gets_one_mail_for_a_batch_of_conflicts(attendant, mailoutbox):
    sync_redemptions(attendant, build_sync_item("not a token", 5), build_sync_item("nor this", 7))

    deliver_due_messages("mail")

    [mail] = mailoutbox
    assert mail.to == ["avondale@stations.example"]
    assert mail.body.count("not a valid Zadza code") == 2

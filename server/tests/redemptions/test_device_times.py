"""What the server knows bounds the times that a device claims."""

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import (
    build_sync_item,
    issue_pass_code,
    post_lookup,
    sync_redemptions,
)
from tests.redemptions.helpers import (
    build_correction,
    build_offline_item,
    build_reversal,
    get_outcome,
    sync_from,
    sync_outcomes,
)


def deactivate_station(station):
    station.active = False
    station.save()


def contact_server(device):
    device.get("/attendant/offline-settings")


@pytest.fixture
def synced_item(device, fuel_pass):
    item = build_offline_item(fuel_pass, 8)
    sync_from(device, item)
    return item


def test_reversal_with_fresh_times_is_refused_48_hours_later(device, synced_item, clock):
    clock.shift(timedelta(hours=48))

    result = sync_from(
        device, build_reversal({**synced_item, "redeemedAt": timezone.now().isoformat()})
    )

    assert (result["status"], result["changeRefusal"]) == ("accepted", "reversal_period_over")


def test_reversal_applies_after_48_hours_without_contact(device, synced_item, clock):
    reversal = build_reversal(synced_item)
    clock.shift(timedelta(hours=48))
    contact_server(device)

    assert sync_from(device, reversal)["status"] == "reversed"


@pytest.mark.parametrize("build_change", [build_reversal, lambda item: build_correction(item, 20)])
def test_change_cannot_predate_an_earlier_contact(device, synced_item, clock, build_change):
    change = build_change(synced_item)
    clock.shift(timedelta(hours=1))
    contact_server(device)
    clock.shift(timedelta(hours=1))

    result = sync_from(device, change)

    assert (result["status"], result["litres"]) == ("accepted", "8.0")


def test_new_session_cannot_backdate_a_change(attendant, device, fuel_pass, synced_item, clock):
    reversal = build_reversal(synced_item)
    clock.shift(timedelta(hours=1))
    sync_from(device, build_offline_item(fuel_pass, 5))
    clock.shift(timedelta(hours=1))

    assert sync_outcomes(attendant, reversal) == ["accepted"]


def test_change_cannot_be_older_than_72_hours(attendant, synced_item, clock):
    reversal = build_reversal(synced_item)
    clock.shift(timedelta(hours=73))

    assert sync_outcomes(attendant, reversal) == ["accepted"]


def test_fill_cannot_predate_one_that_the_device_has_synced(device, fuel_pass, clock):
    earlier_item = build_offline_item(fuel_pass, 5)
    clock.shift(timedelta(hours=1))
    sync_from(device, build_offline_item(fuel_pass, 5))

    assert get_outcome(sync_from(device, earlier_item)) == "late_report"


def test_fill_sent_with_a_lookup_does_not_outdate_the_queue(device, fuel_pass, clock):
    earlier_item = build_offline_item(fuel_pass, 5)
    clock.shift(timedelta(hours=1))
    queued_items = [build_offline_item(fuel_pass, 5)]
    device.post(
        "/redemptions/lookup",
        {"passCode": issue_pass_code(fuel_pass), "queuedRedemptions": queued_items},
    )

    assert get_outcome(sync_from(device, earlier_item)) == "accepted"


def test_redated_online_fill_does_not_outdate_the_next_batch(device, driver_pass, fuel_pass, clock):
    online_item = build_offline_item(driver_pass, 5, mode="online")
    offline_item = build_offline_item(buy_pass(fuel_pass.owner, 20), 5)
    clock.shift(timedelta(hours=1))
    sync_from(device, online_item)

    assert get_outcome(sync_from(device, offline_item)) == "accepted"


@pytest.mark.parametrize(
    ("outage_hours", "upload_hours", "expected_outcome"),
    [(60, 0.1, "accepted"), (60, 23, "accepted"), (23, 25, "accepted"), (25, 25, "late_report")],
)
def test_backlog_must_arrive_within_a_day_of_contact(
    device, fuel_pass, clock, outage_hours, upload_hours, expected_outcome
):
    item = build_offline_item(fuel_pass, 5)
    clock.shift(timedelta(hours=outage_hours))
    contact_server(device)
    clock.shift(timedelta(hours=upload_hours))

    assert get_outcome(sync_from(device, item)) == expected_outcome


def test_fill_after_the_station_was_deactivated_is_not_payable(attendant, fuel_pass, clock):
    deactivate_station(attendant.station)
    clock.shift(timedelta(days=30))

    [result] = sync_redemptions(attendant, build_offline_item(fuel_pass, 5))

    assert (result["conflictReason"], result["payableLitres"]) == ("station_inactive", "0.0")


@pytest.mark.parametrize("mode", ["offline", "online"])
def test_fill_before_the_station_was_deactivated_is_accepted(attendant, fuel_pass, mode):
    pass_code = issue_pass_code(fuel_pass)
    post_lookup(attendant, pass_code)
    item = build_sync_item(pass_code, 5, mode=mode)
    deactivate_station(attendant.station)

    assert sync_outcomes(attendant, item) == ["accepted"]

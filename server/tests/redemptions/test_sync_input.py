"""Whatever a device sends is stored, and gets a final result."""

import json
from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    build_sync_item,
    create_client,
    get_error,
    sync_redemptions,
)
from tests.redemptions.helpers import (
    build_offline_item,
    build_reversal,
    load_redemption,
    sync_outcomes,
)
from zadza.notifications.delivery import deliver_due_messages
from zadza.redemptions.models import (
    IS_AWAITING_REVIEW,
    SyncRecord,
)
from zadza.redemptions.sync_records import delete_old_records, mark_reviewed
from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.models import StationStatement
from zadza.stations.attendants import remove_attendant
from zadza.stations.models import Price


def test_bad_items_do_not_block_the_rest(attendant, fuel_pass):
    outcomes = sync_outcomes(
        attendant,
        {"id": "not-a-uuid"},
        None,
        ["\x00"],
        build_offline_item(fuel_pass, "0.5"),
        build_offline_item(fuel_pass, 5, redeemedAt="9999-12-31T23:59:59Z"),
        build_sync_item("not a token", 5),
        build_offline_item(fuel_pass, 5),
    )

    assert outcomes == [*["invalid_item"] * 5, "invalid_token", "accepted"]


def test_invalid_item_is_stored_for_review(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, "12.55")

    sync_redemptions(attendant, item, build_offline_item(fuel_pass, 5))

    record = SyncRecord.objects.get(IS_AWAITING_REVIEW)
    assert json.loads(record.payload) == item
    assert "one decimal place" in record.error


def test_station_gets_one_mail_for_a_repeated_invalid_item(attendant, mailoutbox):
    sync_redemptions(attendant, {"id": "not-a-uuid"})
    sync_redemptions(attendant, {"id": "not-a-uuid"})

    deliver_due_messages("mail")

    [mail] = mailoutbox
    assert (mail.to, "could not read" in mail.body) == (["avondale@stations.example"], True)


def test_operators_do_not_see_an_invalid_items_code(attendant):
    sync_redemptions(attendant, {"litres": "5", "passCode": "7K4M0Q2XH1"})

    assert SyncRecord.objects.get().masked_payload == '{"litres": "5"}'


def test_only_records_that_await_review_are_kept_after_90_days(attendant, fuel_pass, clock):
    sync_redemptions(
        attendant, {"id": "open"}, {"id": "reviewed"}, build_offline_item(fuel_pass, 5)
    )
    mark_reviewed(SyncRecord.objects.get(payload__contains="reviewed").id)
    clock.shift(timedelta(days=91))

    delete_old_records()

    assert SyncRecord.objects.get().payload == '{"id": "open"}'


def test_another_attendants_id_reveals_nothing(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 5)
    sync_redemptions(attendant, item)

    [result] = sync_redemptions(create_attendant(), build_reversal(item))

    assert (result["conflictReason"], result["passId"]) == ("invalid_item", None)
    assert load_redemption(item).status == "accepted"


def test_fill_that_a_colleague_syncs_stays_its_attendants(attendant, colleague, fuel_pass):
    item = build_offline_item(fuel_pass, 5, attendantId=str(attendant.id))

    assert sync_outcomes(colleague, item) == ["accepted"]
    assert load_redemption(item).attendant == attendant


def test_attendant_of_another_station_is_no_colleague(attendant, fuel_pass):
    item = build_offline_item(
        fuel_pass, 5, attendantId=str(attendant.id), stationId=str(attendant.station_id)
    )

    assert sync_outcomes(create_attendant(), item) == ["invalid_item"]


def test_removed_attendant_cannot_sync_a_colleagues_fill(attendant, colleague, fuel_pass):
    remove_attendant(colleague.id)
    item = build_offline_item(fuel_pass, 5, attendantId=str(attendant.id))

    response = create_client(colleague).post("/redemptions/sync", {"redemptions": [item]})

    assert get_error(response) == (403, "not_attendant")
    assert not SyncRecord.objects.exists()


def test_own_pass_cannot_be_filled_in_a_colleagues_name(attendant, colleague):
    item = build_offline_item(buy_pass(attendant), 5, attendantId=str(colleague.id))

    assert sync_outcomes(attendant, item) == ["own_pass"]


def test_motorist_cannot_sync(client):
    response = client.post("/redemptions/sync", {"redemptions": []})

    assert get_error(response) == (403, "not_attendant")


def test_batch_over_200_is_refused(device):
    response = device.post("/redemptions/sync", {"redemptions": [{}] * 201})

    assert response.json()["message"] == "Send at most 200 fills in one batch."


def test_redemption_dated_before_the_first_price_is_settled(user, attendant, clock):
    clock.shift(timedelta(minutes=-2))
    item = build_offline_item(buy_pass(user), 5)
    clock.shift(timedelta(minutes=2))
    Price.objects.update(effective_from=timezone.now())
    sync_redemptions(attendant, item)
    clock.shift(timedelta(weeks=1))

    close_finished_weeks()

    assert StationStatement.objects.get().amount == Decimal("8.00")

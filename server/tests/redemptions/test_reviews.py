"""What an operator's review of a fill records, and tells its station."""

from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import build_sync_item, reload_instance, sync_redemptions
from tests.redemptions.helpers import (
    build_correction,
    build_offline_item,
    build_reversal,
    load_redemption,
    send_pass,
)
from zadza.notifications.models import OutboxMessage
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.holds import decide_hold
from zadza.redemptions.models import HoldDecision, Resolution, SyncRecord
from zadza.redemptions.sync_records import dismiss_record, record_as_conflict
from zadza.stations.models import Station


def sync_invalid_item(attendant, **overrides):
    sync_redemptions(attendant, build_sync_item("CODE", "many", **overrides))
    return SyncRecord.objects.get()


def list_outcome_mails():
    return OutboxMessage.objects.filter(subject__startswith="Zadza: the outcome")


@pytest.fixture
def declined_fill(attendant, fuel_pass):
    Station.objects.update(weekly_allowance_litres=5)
    item = build_offline_item(fuel_pass, 20)
    send_pass(fuel_pass)
    sync_redemptions(attendant, item)
    return decide_hold(load_redemption(item).id, HoldDecision.DECLINED)


@pytest.fixture
def conflict_item(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 25, mode="online")
    sync_redemptions(attendant, item)
    return item


def test_an_invalid_item_keeps_its_readable_time(attendant):
    redeemed_at = timezone.now() - timedelta(days=2)
    record = sync_invalid_item(attendant, redeemedAt=redeemed_at.isoformat())

    assert record_as_conflict(record.id, Decimal(12)).redeemed_at == redeemed_at


@pytest.mark.parametrize(
    "redeemed_at", [None, "noon", "2027-01-04", "0001-01-01T00:00:00Z", "2999-01-01T00:00:00Z"]
)
def test_an_invalid_item_without_a_plausible_time_is_dated_at_its_receipt(attendant, redeemed_at):
    record = sync_invalid_item(attendant, redeemedAt=redeemed_at)

    assert record_as_conflict(record.id, Decimal(12)).redeemed_at == record.received_at


def test_the_station_is_told_of_a_dismissed_item(attendant):
    dismiss_record(sync_invalid_item(attendant).id)

    assert "Nothing is paid for this record." in list_outcome_mails().get().text


def test_a_corrections_recoveries_mail_no_outcome(declined_fill):
    buy_pass(declined_fill.owner, 30)
    mail_count = list_outcome_mails().count()

    correct_redemption(declined_fill.id, Decimal(12))

    assert list_outcome_mails().count() == mail_count


def test_a_corrected_debt_keeps_its_decision(declined_fill):
    correct_redemption(declined_fill.id, Decimal(18))

    assert reload_instance(declined_fill).hold_decision == HoldDecision.DECLINED


def test_the_station_is_told_that_its_attendant_reversed_an_approved_fill(attendant, conflict_item):
    resolve_conflict(conflict_item["id"], Resolution.WRITTEN_OFF)

    sync_redemptions(attendant, build_reversal(conflict_item))

    assert "This fill is reversed" in list_outcome_mails().latest("created_at").text


def test_a_repeated_reversal_is_mailed_once(attendant, conflict_item):
    sync_redemptions(attendant, build_reversal(conflict_item))
    sync_redemptions(attendant, build_reversal(conflict_item))

    assert list_outcome_mails().count() == 1


def test_the_station_is_told_that_its_attendant_corrected_a_debt(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 20)
    send_pass(fuel_pass)
    sync_redemptions(attendant, item)

    sync_redemptions(attendant, build_correction(item, 12))

    assert "You are paid for all 12.0 L." in list_outcome_mails().get().text


def test_a_corrected_open_conflict_is_mailed_as_under_review(attendant, conflict_item):
    sync_redemptions(attendant, build_correction(conflict_item, 22))

    assert "will review it before it is paid" in list_outcome_mails().get().text


def test_an_attendants_change_to_an_accepted_fill_mails_nothing(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 8)
    sync_redemptions(attendant, item)

    sync_redemptions(attendant, build_correction(item, 5))

    assert not list_outcome_mails().exists()

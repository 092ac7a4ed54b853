import json

import pytest

from dev.fixtures import assign_station
from tests.back_office.helpers import get_form_errors, read_page, run_operation
from tests.factories import StationFactory, UserFactory
from tests.helpers import assert_ledger_balances, build_sync_item, reload_instance, sync_redemptions
from zadza.back_office.presentation import build_record_url
from zadza.notifications.models import OutboxMessage
from zadza.redemptions.models import IS_AWAITING_REVIEW, Redemption, SyncRecord
from zadza.stations.attendants import remove_attendant


@pytest.fixture
def station(attendant):
    return attendant.station


@pytest.fixture
def former_station_record(attendant, station):
    """An invalid item of `station`, synced after its attendant moved to another station."""
    remove_attendant(attendant.id)
    assign_station(attendant, StationFactory(name="Belgravia Fuels"))
    sync_redemptions(attendant, build_sync_item("CODE", "many", stationId=str(station.id)))
    return SyncRecord.objects.get()


@pytest.fixture
def colleague(station):
    return assign_station(UserFactory(), station)


@pytest.fixture
def colleague_record(attendant, colleague):
    """An invalid item of `colleague`, synced by `attendant` from a shared phone."""
    sync_redemptions(attendant, build_sync_item("CODE", "many", attendantId=str(colleague.id)))
    return SyncRecord.objects.get()


def test_an_invalid_fill_is_shown_without_its_code(finance, invalid_record):
    page = read_page(finance, build_record_url(invalid_record))

    assert "litres: many" in page
    assert "SECRETCODE" not in page


def test_an_item_with_a_lone_surrogate_is_shown(finance, invalid_record):
    SyncRecord.objects.update(payload=json.dumps({"litres": "\ud800"}))

    assert "litres: ?" in read_page(finance, build_record_url(invalid_record))


def test_finance_dismisses_an_invalid_fill(finance, invalid_record):
    run_operation(finance, invalid_record, "dismiss")

    assert reload_instance(invalid_record).reviewed_at is not None


def test_a_dismissal_mails_the_station(finance, invalid_record):
    run_operation(finance, invalid_record, "dismiss")

    mail = OutboxMessage.objects.get(subject__contains="the outcome")
    assert mail.recipient == invalid_record.station.contact_email


def test_an_invalid_fill_can_be_paid_through_a_conflict(finance, invalid_record):
    run_operation(finance, invalid_record, "record_conflict", litres="12")

    conflict = Redemption.objects.get()
    run_operation(finance, conflict, "resolve", resolution="written_off", grade="diesel")

    assert reload_instance(conflict).payable_litres == 12
    assert_ledger_balances()


def test_an_item_whose_fill_exists_is_not_recorded_again(finance, attendant, redemption):
    sync_redemptions(attendant, build_sync_item("CODE", "many", id=str(redemption.id)))
    record = SyncRecord.objects.get(IS_AWAITING_REVIEW)

    response = run_operation(finance, record, "record_conflict", litres="8")

    assert "already records this" in get_form_errors(response)["__all__"]


def test_an_item_of_a_former_station_is_its_conflict(finance, station, former_station_record):
    run_operation(finance, former_station_record, "record_conflict", litres="12")

    assert Redemption.objects.get().station == station


def test_an_item_of_a_former_station_is_mailed_to_it(station, former_station_record):
    mail = OutboxMessage.objects.get(subject__contains="unreadable fills")

    assert mail.subject == f"Zadza: unreadable fills at {station.name}"


def test_an_item_cannot_name_a_station_where_its_uploader_never_worked(attendant, station):
    item = build_sync_item("CODE", "many", stationId=str(StationFactory().id))

    sync_redemptions(attendant, item)

    assert SyncRecord.objects.get().station == station


def test_an_item_of_a_colleague_is_their_conflict(finance, colleague, colleague_record):
    run_operation(finance, colleague_record, "record_conflict", litres="12")

    assert Redemption.objects.get().attendant == colleague


def test_the_page_of_a_colleagues_item_names_them_as_attendant(
    finance, colleague, colleague_record
):
    facts = finance.get(build_record_url(colleague_record)).context["facts"]

    assert facts["Attendant"].record == colleague


def test_an_item_cannot_name_an_attendant_of_another_station(finance, attendant):
    other_attendant = assign_station(UserFactory(), StationFactory())
    item = build_sync_item("CODE", "many", attendantId=str(other_attendant.id))
    sync_redemptions(attendant, item)

    run_operation(finance, SyncRecord.objects.get(), "record_conflict", litres="12")

    assert Redemption.objects.get().attendant == attendant

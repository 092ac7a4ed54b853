from unittest.mock import Mock

import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.back_office.helpers import get_form_errors, run_operation
from tests.factories import StationFactory, UserFactory
from zadza.back_office.presentation import build_record_url
from zadza.stations import manager_events
from zadza.stations.attendants import create_invite
from zadza.stations.managers import add_manager, list_managed_stations

IMPORT_URL = "/admin/stations/station/import/"


@pytest.fixture
def assignment(db):
    station = StationFactory(lat=-17.8, lng=31.05)
    add_manager(station_id=station.id, user_id=UserFactory().id)
    return station.manager_assignments.get()


@pytest.fixture
def publish_event(assignment, monkeypatch):
    """Records the events that follow the creation of `assignment`."""
    mock = Mock()
    monkeypatch.setattr(manager_events, "publish_event", mock)
    return mock


def test_support_names_a_manager_by_their_number(support):
    station, user = StationFactory(), UserFactory(phone="+263771234567")

    run_operation(support, station, "add_station_manager", manager="077 123 4567")

    assert list(list_managed_stations(user.id)) == [station]


def test_log_names_the_manager_by_id_only(support):
    user = UserFactory()

    run_operation(support, StationFactory(), "add_station_manager", manager=user.phone)

    expected_message = f"Add manager. Account: {user.id}. Reason: Case 114."
    assert LogEntry.objects.get().change_message == expected_message


def test_number_without_an_account_is_refused(support):
    response = run_operation(support, StationFactory(), "add_station_manager", manager="0771234567")

    assert "No account has that number" in get_form_errors(response)["manager"]


def test_support_removes_a_manager(support):
    station, user = StationFactory(), UserFactory()
    add_manager(station_id=station.id, user_id=user.id)

    run_operation(support, station, "remove_station_manager", manager=user.id)

    assert not list_managed_stations(user.id).exists()


def test_new_manager_gets_a_live_event(support, publish_event):
    user = UserFactory()

    run_operation(support, StationFactory(), "add_station_manager", manager=user.phone)

    publish_event.assert_called_once_with(user.id, "manager")


def test_removed_manager_gets_a_live_event(support, assignment, publish_event):
    run_operation(support, assignment.station, "remove_station_manager", manager=assignment.user_id)

    publish_event.assert_called_once_with(assignment.user_id, "manager")


def test_manager_gets_a_live_event_for_cancelled_invites(support, assignment, publish_event):
    create_invite(assignment.station)
    publish_event.reset_mock()

    run_operation(support, assignment.station, "cancel_invites")

    publish_event.assert_called_once_with(assignment.user_id, "manager")


def test_manager_gets_a_live_event_for_an_edited_station(support, assignment, publish_event):
    url = build_record_url(assignment.station)
    form = support.get(url).context["adminform"].form
    values = {field.name: field.value() or "" for field in form}

    support.post(url, {**values, "position": "-17.8, 31.05", "active": False})

    publish_event.assert_called_once_with(assignment.user_id, "manager")


def test_manager_gets_a_live_event_for_an_imported_station(support, assignment, publish_event):
    content = f"Name,Town,Active\n{assignment.station.name},{assignment.station.town},No".encode()
    preview = support.post(IMPORT_URL, {"file": SimpleUploadedFile("stations.csv", content)})

    support.post(IMPORT_URL, {"previewed_rows": preview.context["previewed_rows"]})

    publish_event.assert_called_once_with(assignment.user_id, "manager")

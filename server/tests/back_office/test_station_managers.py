from django.contrib.admin.models import LogEntry

from tests.back_office.helpers import get_form_errors, run_operation
from tests.factories import StationFactory, UserFactory
from zadza.stations.managers import add_manager, list_managed_stations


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

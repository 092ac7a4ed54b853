import pytest

from tests.factories import StationFactory
from tests.helpers import create_client, get_error
from zadza.stations.attendants import create_invite, list_open_invites


def get_public_station():
    return create_client().get("/stations").json()["results"][0]


def test_only_managed_stations_are_listed(manager, station):
    StationFactory()

    stations = create_client(manager).get("/managed-stations").json()["results"]

    assert [row["id"] for row in stations] == [str(station.id)]


def test_profile_says_who_is_a_manager(manager, attendant):
    profiles = [create_client(user).get("/me").json() for user in (manager, attendant)]

    assert [profile["isManager"] for profile in profiles] == [True, False]


def test_deleted_account_manages_no_station(manager, station):
    create_client(manager).delete("/me")

    assert not station.manager_assignments.exists()


def test_managers_deletion_cancels_the_unused_invites(manager, station):
    create_invite(station)

    create_client(manager).delete("/me")

    assert not list_open_invites(station.id).exists()


def test_stock_change_reaches_customers(call_station):
    call_station("put", "stock", {"grade": "blend", "inStock": False})

    assert get_public_station()["grades"] == ["diesel", "unleaded"]


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "expected_hours"),
    [("05:30", "23:00", "05:30-23:00"), (None, None, "24 hours")],
)
def test_hours_reach_customers(call_station, opens_at, closes_at, expected_hours):
    call_station("put", "hours", {"opensAt": opens_at, "closesAt": closes_at})

    assert get_public_station()["hours"] == expected_hours


def test_opening_time_alone_is_refused(call_station):
    response = call_station("put", "hours", {"opensAt": "06:00", "closesAt": None})

    assert get_error(response) == (400, "invalid_input")


def test_equal_times_are_stored_as_24_hours(call_station, station):
    call_station("put", "hours", {"opensAt": "06:00", "closesAt": "06:00"})

    station.refresh_from_db()
    assert (station.opens_at, station.closes_at) == (None, None)

from datetime import time, timedelta

import pytest

from tests.factories import StationFactory
from tests.helpers import create_client, get_error
from zadza.stations.models import Station

HARARE = {"lat": -17.8292, "lng": 31.0522}
BULAWAYO = {"lat": -20.1325, "lng": 28.6265}
MUTARE = {"lat": -18.9707, "lng": 32.6709}


@pytest.fixture
def stations(db):
    StationFactory(name="Zuva Samora", town="Harare", grades=["diesel"], **HARARE)
    StationFactory(name="ascot Motors", town="Bulawayo", grades=["blend"], **BULAWAYO)
    StationFactory(name="Border Fuels", town="Mutare", grades=["blend", "diesel"], **MUTARE)


def list_values(client, field_name, **query):
    return [station[field_name] for station in client.get("/stations", query).json()["results"]]


def test_stations_are_sorted_by_name_without_a_position(client, stations):
    assert list_values(client, "name") == ["ascot Motors", "Border Fuels", "Zuva Samora"]


def test_distance_is_null_without_a_position(client, stations):
    assert list_values(client, "distanceKm") == [None, None, None]


def test_stations_are_sorted_by_great_circle_distance(client, stations):
    assert list_values(client, "distanceKm", **HARARE) == pytest.approx([0, 212.8, 361.4], abs=0.5)


def test_limit_keeps_the_nearest(client, stations):
    assert list_values(client, "town", limit=1, **MUTARE) == ["Mutare"]


@pytest.mark.parametrize("search", ["border", " MUTARE ", "mutare  fuels"])
def test_search_matches_name_or_town(client, stations, search):
    assert list_values(client, "name", search=search) == ["Border Fuels"]


def test_grade_filter_keeps_stations_with_stock(client, stations):
    assert list_values(client, "name", grade="diesel") == ["Border Fuels", "Zuva Samora"]


def test_inactive_station_is_omitted(client):
    StationFactory(active=False)

    assert list_values(client, "name") == []


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "expected_hours"),
    [(None, None, "24 hours"), (time(0), time(0), "24 hours"), (time(6), time(22), "06:00-22:00")],
)
def test_hours_are_formatted(client, opens_at, closes_at, expected_hours):
    StationFactory(opens_at=opens_at, closes_at=closes_at)

    assert list_values(client, "hours") == [expected_hours]


@pytest.mark.parametrize("query", [{"lat": 1}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}])
def test_invalid_position_is_refused(client, query):
    assert get_error(client.get("/stations", query)) == (400, "invalid_input")


def test_list_needs_no_session(stations):
    assert len(list_values(create_client(), "id")) == 3


def test_search_matches_the_street(client, stations):
    StationFactory(name="Msasa Truck Stop", address="Seke Rd")

    assert list_values(client, "name", search="seke") == ["Msasa Truck Stop"]


@pytest.fixture
def download_changes(client, stations, attendant, clock):
    """Download the network, and return a function that fetches what has changed since."""
    clock.shift(timedelta(hours=1))
    as_of = client.get("/stations/changes").json()["asOf"]
    return lambda: client.get("/stations/changes", {"since": as_of}).json()


def test_unchanged_stations_are_not_sent_again(download_changes):
    assert download_changes()["stations"] == []


def test_stock_change_is_sent(download_changes, attendant):
    create_client(attendant).put("/attendant/stock", {"grade": "blend", "inStock": False})

    [station] = download_changes()["stations"]

    assert station["grades"] == ["diesel", "unleaded"]


def test_deactivated_station_is_reported_as_removed(download_changes, attendant):
    attendant.station.active = False
    attendant.station.save()

    assert download_changes()["removedIds"] == [str(attendant.station_id)]


@pytest.mark.parametrize("station_count", [1, 2000])
def test_query_count_is_constant(client, django_assert_num_queries, station_count):
    Station.objects.bulk_create(StationFactory.build_batch(station_count))

    # One query for the session and one for the list.
    with django_assert_num_queries(2):
        assert len(list_values(client, "id", **HARARE)) == station_count

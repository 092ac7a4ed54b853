import pytest
from django.utils import timezone

from dev.fixtures import record_fill
from tests.factories import UserFactory
from tests.helpers import create_client
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.stations.managers import add_manager


@pytest.fixture
def station(attendant):
    return attendant.station


@pytest.fixture
def manager(station):
    user = UserFactory(display_name="Nyasha")
    add_manager(station_id=station.id, user_id=user.id)
    return user


@pytest.fixture
def call_station(manager, station):
    """`call_station("get", "staff")` calls a route of `station` as its manager."""

    def call_route(method, path, data=None, **options):
        send_request = getattr(create_client(manager), method)
        return send_request(f"/managed-stations/{station.id}/{path}", data, **options)

    return call_route


@pytest.fixture
def statement(station, attendant, fuel_pass, clock):
    """Last week's statement, with one fill of 8 L at 1.60 and a commission of 0.05 a litre."""
    station.commission_per_litre = "0.05"
    station.save()
    record_fill(attendant, fuel_pass, 8)
    clock.move_to(timezone.now() + WEEK)
    close_finished_weeks()
    return station.statements.get()

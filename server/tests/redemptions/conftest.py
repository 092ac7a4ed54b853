import pytest
from django.utils import timezone

from dev.pass_codes import SimulatedPhone
from tests.factories import create_attendant
from tests.fleets.conftest import driver_pass, recipient  # noqa: F401
from tests.helpers import create_client


@pytest.fixture
def phone(user, client):
    """The phone of `client`'s session."""
    return SimulatedPhone(user.sessions.get())


@pytest.fixture
def device(attendant):
    """An API client that keeps one of `attendant`'s sessions."""
    return create_client(attendant)


@pytest.fixture
def colleague(attendant):
    return create_attendant(attendant.station)


@pytest.fixture
def stopped_clock(clock):
    """Keeps a test inside one window of each rate limit."""
    clock.move_to(timezone.now(), tick=False)
    return clock

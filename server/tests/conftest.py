from uuid import uuid4

import pytest
from django.core.cache import cache
from django.utils import timezone
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.demo_data.stations import create_prices
from tests import sms
from tests.back_office.helpers import create_operator_client
from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import create_client
from zadza.back_office.access.roles import ADMINISTRATOR, FINANCE, SUPPORT
from zadza.common.redis_client import get_circuit_breaker

pytest_plugins = ["tests.database_flush", "tests.provider_server"]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_shared_state(settings):
    settings.REDIS_KEY_PREFIX = f"test-{uuid4()}:"
    sms.outbox.clear()
    cache.clear()
    get_circuit_breaker.cache_clear()


@pytest.fixture
def prices(db):
    """Diesel 1.52, Blend 1.56, Unleaded 1.60."""
    create_prices()


@pytest.fixture
def user(prices):
    return UserFactory()


@pytest.fixture
def client(user):
    """An API client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def attendant(prices):
    return create_attendant()


@pytest.fixture
def support(db):
    """Like `finance` and `administrator`, a back-office client signed in with that role."""
    return create_operator_client(SUPPORT)


@pytest.fixture
def finance(db):
    return create_operator_client(FINANCE)


@pytest.fixture
def administrator(db):
    return create_operator_client(ADMINISTRATOR)


@pytest.fixture
def fuel_pass(user):
    """20 L of Unleaded that cost `user` 32.00."""
    return buy_pass(user)


@pytest.fixture
def clock(time_machine):
    """A running clock with `shift(timedelta)` and `move_to(datetime)`."""
    time_machine.move_to(timezone.now())
    return time_machine

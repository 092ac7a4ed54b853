from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass
from zadza.settlements.closing import WEEK, close_finished_weeks

WEDNESDAY = datetime(2027, 3, 3, 12, tzinfo=ZoneInfo("Africa/Harare"))


@pytest.fixture
def record_redemption(time_machine, user, attendant):
    """Start on `WEDNESDAY`, and return a function that dispenses Unleaded at 1.60."""
    time_machine.move_to(WEDNESDAY.timestamp())
    fuel_pass = buy_pass(user, litres=1000)

    def record(litres, *, by=attendant):
        return record_fill(by, fuel_pass, litres)

    return record


@pytest.fixture
def close_week(time_machine):
    def close():
        time_machine.shift(WEEK)
        close_finished_weeks()

    return close

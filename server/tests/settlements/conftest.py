from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.factories import buy_pass
from tests.helpers import post_redemption
from zadza.redemptions.models import Redemption
from zadza.settlements.closing import WEEK, close_finished_weeks

WEDNESDAY = datetime(2027, 3, 3, 12, tzinfo=ZoneInfo("Africa/Harare"))


@pytest.fixture
def record_redemption(time_machine, user, attendant):
    """Start on `WEDNESDAY`, and return a function that dispenses Unleaded at 1.60."""
    time_machine.move_to(WEDNESDAY.timestamp())
    short_code = buy_pass(user, litres=1000).short_code

    def record(litres, *, by=attendant):
        return Redemption.objects.get(id=post_redemption(by, short_code, litres).json()["id"])

    return record


@pytest.fixture
def close_week(time_machine):
    def close():
        time_machine.shift(WEEK)
        close_finished_weeks()

    return close

import pytest
import time_machine
from django.utils import timezone

from tests.back_office.helpers import create_operator_client
from tests.helpers import build_sync_item, issue_token, post_redemption, sync_redemptions
from zadza.back_office.access.roles import ADMINISTRATOR, FINANCE, SUPPORT
from zadza.redemptions.models import Redemption
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.models import StationStatement


@pytest.fixture
def support(db):
    return create_operator_client(SUPPORT)


@pytest.fixture
def finance(db):
    return create_operator_client(FINANCE)


@pytest.fixture
def administrator(db):
    return create_operator_client(ADMINISTRATOR)


@pytest.fixture
def redemption(attendant, fuel_pass):
    """8 L of Unleaded from `fuel_pass`."""
    return Redemption.objects.get(
        id=post_redemption(attendant, fuel_pass.short_code, "8").json()["id"]
    )


@pytest.fixture
def conflict(attendant, fuel_pass):
    """An open conflict of 25 L on `fuel_pass`, which is over its offline cap."""
    [result] = sync_redemptions(attendant, build_sync_item(issue_token(fuel_pass), "25"))
    return Redemption.objects.get(id=result["id"])


@pytest.fixture
def statement(redemption):
    with time_machine.travel(timezone.now() + WEEK):
        close_finished_weeks()
    return StationStatement.objects.get()

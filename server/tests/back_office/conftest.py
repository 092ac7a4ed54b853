from decimal import Decimal

import pytest
import time_machine
from django.db.models import Q
from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import build_sync_item, issue_pass_code, post_redemption, sync_redemptions
from tests.support.helpers import transfer_to_new_user
from zadza.passes.sales import refund_pass
from zadza.redemptions.models import Redemption, SyncRecord
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.models import StationStatement
from zadza.support.cases import open_receipt_case
from zadza.support.payouts import request_payout


@pytest.fixture
def redemption(attendant, fuel_pass):
    """8 L of Unleaded from `fuel_pass`."""
    return Redemption.objects.get(
        id=post_redemption(attendant, issue_pass_code(fuel_pass), "8").json()["id"]
    )


@pytest.fixture
def conflict(attendant, fuel_pass):
    """An open conflict of 25 L on `fuel_pass`, which is over its offline cap."""
    [result] = sync_redemptions(attendant, build_sync_item(issue_pass_code(fuel_pass), "25"))
    return Redemption.objects.get(id=result["id"])


@pytest.fixture
def statement(redemption):
    with time_machine.travel(timezone.now() + WEEK):
        close_finished_weeks()
    return StationStatement.objects.get()


@pytest.fixture
def purchase(fuel_pass):
    return fuel_pass.purchase


@pytest.fixture
def case(user, fuel_pass):
    activity_id = user.activity.earliest("id").id
    return open_receipt_case(
        user_id=user.id, activity_id=activity_id, topic="other", description="?"
    )


@pytest.fixture
def transfer(user):
    """20 L that `user` sent, and a new account claimed."""
    return transfer_to_new_user(buy_pass(user), 20)


@pytest.fixture
def payout(user):
    """15.20 that waits for the offline tokens of `user` to expire."""
    refund_pass(owner_id=user.id, pass_id=buy_pass(user, 10, "diesel").id)
    return request_payout(user_id=user.id, amount=Decimal("15.20"), method="ecocash")


@pytest.fixture
def invalid_record(attendant):
    sync_redemptions(attendant, build_sync_item("SECRETCODE", "many"))
    return SyncRecord.objects.get(~Q(error=""))

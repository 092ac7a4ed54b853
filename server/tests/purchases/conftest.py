import pytest
from django.utils import timezone

from tests.helpers import assert_ledger_balances
from tests.purchases.drivers import Buyer


@pytest.fixture
def buyer(user, provider_server, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    yield Buyer(user, provider_server, time_machine)
    assert_ledger_balances()

import pytest

from tests.helpers import assert_ledger_balances
from tests.support.helpers import transfer_to_new_user


@pytest.fixture(autouse=True)
def _audit_ledger(db):
    yield
    assert_ledger_balances()


@pytest.fixture
def transfer(fuel_pass):
    """All 20 L of `fuel_pass`, claimed by a thief."""
    return transfer_to_new_user(fuel_pass, 20)

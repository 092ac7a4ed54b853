import pytest

from tests.helpers import assert_ledger_balances


@pytest.fixture(autouse=True)
def _audit_ledger(db):
    yield
    assert_ledger_balances()

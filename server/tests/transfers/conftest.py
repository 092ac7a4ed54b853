import pytest

from tests.factories import UserFactory
from tests.transfers.helpers import create_transfer


@pytest.fixture
def recipient(prices):
    return UserFactory(display_name="Rudo Dube")


@pytest.fixture
def link_transfer(fuel_pass):
    """The whole of `fuel_pass`, for whoever claims it first."""
    return create_transfer(fuel_pass)


@pytest.fixture
def sms_transfer(fuel_pass, recipient):
    """The whole of `fuel_pass`, for `recipient` only."""
    return create_transfer(fuel_pass, to_phone=recipient.phone)

import pytest

from tests.factories import buy_pass
from tests.fleets.helpers import RecipientFactory, send_batch
from zadza.passes.models import FuelPass


@pytest.fixture
def recipient(user):
    return RecipientFactory(owner=user, name="Farai Chikore", plate="AFG 4821", is_driver=True)


@pytest.fixture
def driver_pass(user, client, recipient):
    """20 L of Unleaded with `recipient`, from a pass of 50 L."""
    buy_pass(user, 50)
    send_batch(client, {recipient: 20})
    return FuelPass.objects.get(driver_phone=recipient.phone)

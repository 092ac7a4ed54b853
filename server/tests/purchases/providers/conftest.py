import uuid
from decimal import Decimal

import pytest

from dev.fake_services.wallets import APPROVING_WALLET
from zadza.purchases.providers.base import Payment


@pytest.fixture
def payment():
    return Payment(
        id=uuid.uuid4(),
        reference="ZD-4821390712",
        amount=Decimal("30.40"),
        currency="USD",
        description="20 L Diesel",
        callback_url="http://testserver/callbacks/ecocash",
        wallet_phone=APPROVING_WALLET,
        is_submitted=True,
    )

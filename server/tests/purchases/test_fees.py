from decimal import Decimal

import pytest

from dev.fixtures import grant_credit
from tests.helpers import reload_instance
from zadza.purchases.models import PaymentFee


@pytest.fixture
def purchase(buyer, finance):
    """The provider collects 20.00 of it, at a fee of 2.5%."""
    form = {"method": "ecocash", "percent": "2,5 %"}
    finance.post("/admin/purchases/paymentfee/add/", form)
    grant_credit(buyer.user, Decimal(12))
    return buyer.place_order(useCredit=True)


def test_fee_is_the_orders_rate_on_what_the_provider_collected(buyer, purchase):
    PaymentFee.objects.update(percent=9)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=3)

    assert reload_instance(purchase).fee_amount == Decimal("0.50")


def test_late_payment_has_a_fee_too(buyer, purchase):
    buyer.run_jobs_after(minutes=10)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(minutes=2)

    assert reload_instance(purchase).fee_amount == Decimal("0.50")


def test_declined_payment_has_no_fee(buyer, purchase):
    buyer.decline_charge(purchase)

    buyer.run_jobs_after(seconds=3)

    assert reload_instance(purchase).fee_amount == 0

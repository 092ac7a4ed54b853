from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import grant_credit
from tests.helpers import get_error
from zadza.purchases.models import PurchaseLimit
from zadza.purchases.ordering.orders import split_order_litres
from zadza.stations.models import Price


@pytest.fixture
def business(buyer):
    PurchaseLimit.objects.create(user=buyer.user, max_held_litres=5000, max_daily_litres=5000)
    grant_credit(buyer.user, Decimal(5000))
    return buyer


def post_bulk_order(buyer, litres, **options):
    return buyer.post("/purchases/bulk", {"grade": "unleaded", "litres": litres}, **options)


@pytest.mark.parametrize(
    ("litres", "expected_portions"),
    [(3000, [1000, 1000, 1000]), (1005, [1000, 5]), (2004, [1000, 900, 104])],
)
def test_every_portion_is_a_valid_order(litres, expected_portions):
    assert split_order_litres(litres) == expected_portions


def test_3000_litres_become_three_passes_once(business):
    for _ in range(2):
        post_bulk_order(business, 3000, headers={"Idempotency-Key": "key"})

    assert business.get_holdings() == (3, "200.00")


def test_portions_cost_exactly_the_total_shown(business):
    Price.objects.create(grade="unleaded", price_per_litre="1.6055", effective_from=timezone.now())

    purchases = post_bulk_order(business, 2003).json()["purchases"]

    assert sum(Decimal(purchase["amount"]) for purchase in purchases) == Decimal("3215.82")


def test_order_beyond_the_credit_buys_nothing(business):
    response = post_bulk_order(business, 3200)

    assert response.json()["details"] == {"missingAmount": "120.00"}
    assert business.get_holdings() == (0, "5000.00")


def test_order_beyond_a_limit_buys_nothing(buyer):
    grant_credit(buyer.user, Decimal(5000))

    assert get_error(post_bulk_order(buyer, 3000)) == (409, "purchase_limit")
    assert buyer.get_holdings() == (0, "5000.00")

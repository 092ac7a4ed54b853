from datetime import timedelta
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.fixtures import grant_credit
from tests.back_office.helpers import get_form_errors
from tests.factories import buy_pass
from tests.helpers import create_client, get_error, run_concurrently, transactional
from tests.purchases.drivers import build_order
from zadza.back_office.presentation import build_list_url, build_record_url
from zadza.passes.debts import create_debt
from zadza.passes.models import FuelPass
from zadza.purchases.models import PurchaseLimit
from zadza.purchases.ordering.limits import calculate_available_litres
from zadza.stations.models import Price

ADD_URL = "/admin/purchases/purchaselimit/add/"


def get_available_litres(buyer, grade="unleaded"):
    limits = buyer.client.get("/purchases/defaults").json()["limits"]
    return next(limit["availableLitres"] for limit in limits if limit["grade"] == grade)


def schedule_price(price, *, hours):
    effective_from = timezone.now() + timedelta(hours=hours)
    Price.objects.create(grade="unleaded", price_per_litre=price, effective_from=effective_from)


def build_limits(litres, **values):
    names = ["max_held_litres", "max_daily_litres", "max_pre_rise_litres"]
    return dict.fromkeys(names, litres) | values


@pytest.mark.parametrize(
    "changes", [{}, {"status": "pending_transfer"}, {"driver_phone": "+263778888888"}]
)
def test_own_sent_and_driver_passes_count_as_held(buyer, changes):
    buy_pass(buyer.user, litres=900)
    FuelPass.objects.update(**changes)
    buyer.advance_time(days=1)

    assert (get_available_litres(buyer), get_available_litres(buyer, "diesel")) == (1100, 2000)


def test_pending_order_counts_as_held(buyer):
    PurchaseLimit.objects.create(max_held_litres=500)
    buyer.place_order(litres=400)

    assert get_available_litres(buyer) == 100


def test_declined_order_does_not_count(buyer):
    buyer.decline_charge(buyer.place_order(litres=1000))

    buyer.run_jobs_after(seconds=3)

    assert get_available_litres(buyer) == 2000


def test_daily_limit_spans_the_grades(buyer):
    buy_pass(buyer.user, grade="diesel", litres=1000)
    buy_pass(buyer.user, grade="blend", litres=950)

    assert get_available_litres(buyer) == 50


def test_200_litres_can_be_bought_in_the_48_hours_before_a_rise(buyer):
    schedule_price("2.00", hours=47)
    buy_pass(buyer.user, litres=150)

    buyer.advance_time(days=1)

    assert get_available_litres(buyer) == 50


@pytest.mark.parametrize(("price", "hours"), [("2.00", 49), ("1.50", 1)])
def test_distant_rise_or_a_fall_does_not_limit(buyer, price, hours):
    schedule_price(price, hours=hours)

    assert get_available_litres(buyer) == 2000


def test_refusal_gives_the_litres_and_nothing_about_the_price(buyer):
    schedule_price("2.00", hours=5)

    response = buyer.post("/purchases", build_order(litres=201))

    assert get_error(response) == (409, "purchase_limit")
    assert response.json()["details"] == {"availableLitres": 200}
    assert "price" not in response.text


def test_remainder_below_the_minimum_order_is_not_offered(buyer):
    PurchaseLimit.objects.create(max_daily_litres=23)
    buyer.place_order(litres=20)

    response = buyer.post("/purchases", build_order(litres=5))

    assert response.json()["details"] == {"availableLitres": 0}


def test_debt_can_be_paid_at_the_limit(buyer):
    PurchaseLimit.objects.create(max_daily_litres=0)
    create_debt(owner_id=buyer.user.id, reference_id=uuid4(), grade="diesel", litres=Decimal("7.5"))

    assert get_available_litres(buyer, "diesel") == 8


@transactional
def test_concurrent_orders_cannot_exceed_a_limit(buyer):
    schedule_price("2.00", hours=5)
    grant_credit(buyer.user, Decimal(1000))
    order = build_order(litres=150, method=None, useCredit=True)

    responses = run_concurrently(
        *(partial(create_client(buyer.user).post, "/purchases", order) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


class TestBackOffice:
    def test_finance_raises_one_customers_limits(self, finance, user):
        finance.post(ADD_URL, build_limits("5000", phone=user.phone))

        assert calculate_available_litres(user.id, "diesel") == 5000

    def test_finance_changes_everyones_limits(self, finance, user):
        finance.get(build_list_url(PurchaseLimit))

        finance.post(build_record_url(PurchaseLimit.objects.get()), build_limits("300 L"))

        assert calculate_available_litres(user.id, "diesel") == 300

    def test_customers_limit_cannot_be_below_everyones(self, finance, user):
        response = finance.post(ADD_URL, build_limits("1000", phone=user.phone))

        assert get_form_errors(response)["max_held_litres"] == "Everyone already has 2,000 L."

    def test_support_cannot_raise_a_limit(self, support):
        assert support.get(ADD_URL).status_code == 403

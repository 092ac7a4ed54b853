from collections import Counter

import pytest

from tests.factories import UserFactory
from tests.helpers import reload_instance
from tests.purchases.drivers import QUERY_PATHS, Buyer
from zadza.purchases.models import Purchase


def set_budget(settings, query_count, method="ecocash"):
    settings.PAYMENT_PROVIDERS[method]["max_queries_per_minute"] = query_count


def test_polling_uses_three_quarters_of_the_budget(buyer, settings):
    set_budget(settings, 4)
    for _ in range(5):
        buyer.place_order()

    buyer.run_jobs_after(seconds=3)

    assert buyer.count_requests(QUERY_PATHS["ecocash"]) == 3


def test_buyer_who_says_they_paid_gets_the_rest_of_the_budget(buyer, settings):
    set_budget(settings, 4)
    *_, purchase = (buyer.place_order() for _ in range(5))
    buyer.run_jobs_after(seconds=3)
    buyer.approve_charge(purchase)
    buyer.advance_time(seconds=3)

    assert buyer.check_purchase(purchase).json()["status"] == "paid"


def test_request_that_had_to_wait_goes_first_in_the_next_minute(buyer, settings):
    set_budget(settings, 1)
    *_, purchase = (buyer.place_order() for _ in range(3))
    buyer.run_jobs_after(seconds=3)
    buyer.approve_charge(purchase)
    buyer.advance_time(seconds=3)
    buyer.check_purchase(purchase)

    buyer.run_jobs_after(minutes=1)

    assert reload_instance(purchase).status == "paid"


def test_polling_by_the_app_yields_to_a_purchase_at_its_deadline(buyer, settings):
    set_budget(settings, 1)
    buyer.place_order()
    buyer.advance_time(minutes=9)
    recent_purchase = buyer.place_order()
    buyer.advance_time(minutes=1)

    buyer.fetch_purchase(recent_purchase)

    assert buyer.count_requests(QUERY_PATHS["ecocash"]) == 0


def test_one_buyer_can_request_six_queries_a_minute(buyer):
    purchase = buyer.place_order()

    statuses = [buyer.check_purchase(purchase).status_code for _ in range(7)]

    assert statuses == [200] * 6 + [429]


@pytest.mark.parametrize("method", ["ecocash", "innbucks", "omari"])
def test_final_decline_is_not_queried_again(buyer, method):
    purchase = buyer.start_charge(method)
    buyer.decline_charge(purchase)

    buyer.run_jobs_after(seconds=30)

    assert reload_instance(purchase).next_check_at is None


def test_declined_card_is_not_queried_once_its_checkout_has_lapsed(buyer):
    purchase = buyer.place_order("card")
    buyer.pay_by_card(purchase, is_declined=True)

    buyer.run_jobs_after(hours=1)

    assert reload_instance(purchase).next_check_at is None


def test_buyers_beyond_the_budget_all_get_their_pass(buyer, settings, time_machine):
    """5 orders a minute for 15 minutes, on a budget of 4 queries a minute and no callbacks."""
    set_budget(settings, 4, "innbucks")
    for _ in range(15):
        other_buyer = Buyer(UserFactory(), buyer.provider_server, time_machine)
        for _ in range(5):
            other_buyer.approve_charge(other_buyer.place_order("innbucks"))
        buyer.run_jobs_after(minutes=1)

    for _ in range(10):
        buyer.run_jobs_after(minutes=1)

    assert Counter(Purchase.objects.values_list("status", flat=True)) == {"paid": 75}

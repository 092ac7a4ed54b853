from contextlib import ExitStack

import pytest

from dev.fake_services.http import Response
from tests.helpers import get_error
from tests.purchases.drivers import QUERY_PATHS, build_order
from zadza.common.service_calls import limit_concurrent_calls
from zadza.purchases.reconciliation.circuit_breaker import FAILURE_THRESHOLD


def list_failing_methods(buyer):
    offers = buyer.client.get("/purchases/methods").json()["results"]
    return [offer["method"] for offer in offers if offer["isPaused"] and offer["isFailing"]]


def break_ecocash(buyer):
    buyer.provider_server.replace_response("/ecocash/", Response("", 502))


@pytest.fixture
def failing_purchases(buyer):
    purchases = [buyer.place_order() for _ in range(FAILURE_THRESHOLD + 3)]
    break_ecocash(buyer)
    buyer.run_jobs_after(seconds=3)
    return purchases


def test_only_the_failing_method_is_paused(buyer, failing_purchases):
    assert list_failing_methods(buyer) == ["ecocash"]


def test_failing_method_takes_no_order(buyer, failing_purchases):
    assert get_error(buyer.post("/purchases", build_order())) == (409, "method_unavailable")


def test_failing_method_gets_one_query_at_a_time(buyer, failing_purchases):
    buyer.provider_server.requests.clear()

    buyer.run_jobs_after(seconds=15)
    for purchase in failing_purchases:
        buyer.fetch_purchase(purchase)

    assert buyer.count_requests(QUERY_PATHS["ecocash"]) == 1


def test_pause_lasts_while_the_probes_fail(buyer, failing_purchases):
    for _ in range(12):
        buyer.run_jobs_after(seconds=15)

    assert list_failing_methods(buyer) == ["ecocash"]


def test_method_resumes_at_the_first_answer(buyer, failing_purchases):
    buyer.provider_server.restore_responses()

    buyer.run_jobs_after(seconds=15)

    assert list_failing_methods(buyer) == []


def test_pause_lapses_when_no_purchase_is_left_to_probe_with(buyer):
    buyer.provider_server.stop()
    for _ in range(FAILURE_THRESHOLD):
        buyer.place_order()
    assert list_failing_methods(buyer) == ["ecocash"]

    buyer.advance_time(seconds=90)

    assert list_failing_methods(buyer) == []


def test_one_failing_purchase_pauses_nothing(buyer):
    buyer.place_order()
    break_ecocash(buyer)

    for _ in range(FAILURE_THRESHOLD + 1):
        buyer.run_jobs_after(seconds=30)

    assert list_failing_methods(buyer) == []


def test_poll_does_not_wait_for_a_provider_that_holds_its_share_of_threads(buyer, settings):
    purchase = buyer.place_order()
    buyer.advance_time(seconds=30)

    with ExitStack() as stack:
        for _ in range(settings.MAX_WEB_CALLS_PER_SERVICE):
            stack.enter_context(limit_concurrent_calls("ecocash"))
        status = buyer.fetch_purchase(purchase)["status"]

    assert (status, buyer.count_requests(QUERY_PATHS["ecocash"])) == ("pending", 0)

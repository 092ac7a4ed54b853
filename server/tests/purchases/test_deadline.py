"""The first query after a purchase's deadline decides its outcome."""

from dev.fake_services.http import Response
from tests.helpers import reload_instance
from tests.purchases.drivers import QUERY_PATHS


def test_unanswered_query_does_not_decide(buyer):
    purchase = buyer.place_order()
    buyer.approve_charge(purchase)
    buyer.provider_server.replace_response(QUERY_PATHS["ecocash"], Response("", 502))
    buyer.run_jobs_after(minutes=10)
    buyer.provider_server.restore_responses()

    buyer.run_jobs_after(minutes=5)

    assert buyer.get_holdings() == (1, "0.00")


def test_buyer_is_not_asked_to_pay_while_the_decision_is_awaited(buyer):
    purchase = buyer.place_order("innbucks")
    buyer.provider_server.replace_response(QUERY_PATHS["innbucks"], Response("", 502))

    buyer.run_jobs_after(minutes=10)

    assert buyer.fetch_purchase(purchase)["nextAction"]["type"] == "wait"


def test_purchase_expires_an_hour_after_its_deadline_without_any_answer(buyer):
    purchase = buyer.place_order()
    buyer.provider_server.stop()

    buyer.run_jobs_after(minutes=70)

    assert reload_instance(purchase).status == "expired"


def test_operators_are_alerted_when_the_queries_end_without_any_answer(buyer, caplog):
    purchase = buyer.place_order()
    buyer.provider_server.stop()

    for _ in range(4):
        buyer.run_jobs_after(hours=25)

    assert caplog.text.count(f"Payment {purchase.reference} has no confirmed outcome") == 1


def test_card_payment_is_read_from_the_checkout_when_the_report_is_disabled(buyer):
    buyer.provider_server.replace_response(QUERY_PATHS["card"], Response("", 404))
    buyer.submit_card(buyer.place_order("card"))

    buyer.run_jobs_after(minutes=10)

    assert buyer.get_holdings() == (1, "0.00")


def test_unpaid_card_expires_when_the_report_is_disabled(buyer):
    purchase = buyer.place_order("card")
    buyer.provider_server.replace_response(QUERY_PATHS["card"], Response("", 404))
    [checkout] = buyer.services.card.checkouts.values()
    checkout.is_readable = False

    buyer.run_jobs_after(minutes=10)

    assert reload_instance(purchase).status == "expired"

from dev.fake_services.card import DECLINING_CARD, FLAGGED_CARD
from tests.back_office.helpers import get_form_errors, read_page, run_operation
from tests.purchases.drivers import Buyer
from zadza.back_office.presentation import build_list_url, build_record_url
from zadza.purchases.models import Purchase
from zadza.purchases.reconciliation.unmatched_payments import resolve_review
from zadza.support.chargebacks import record_chargeback


def list_matching_filters(client, purchase):
    """Return the label of each status filter whose list contains `purchase`."""
    state_filter = client.get(build_list_url(Purchase)).context["cl"].filter_specs[0]
    return [
        label
        for state, label in state_filter.lookup_choices
        if purchase in client.get(build_list_url(Purchase, state=state)).context["cl"].result_list
    ]


def test_a_collected_payment_is_not_described_by_an_earlier_decline(
    finance, user, provider_server, clock
):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order("card")
    form = buyer.read_card_form(purchase)
    buyer.open_page(buyer.submit_card_form(form, DECLINING_CARD))
    buyer.open_page(buyer.submit_card_form(form, FLAGGED_CARD))

    page = read_page(finance, build_record_url(purchase))

    assert "Earlier decline" in page
    assert "There isn’t enough money" not in page


def test_a_provider_that_is_no_longer_configured_cannot_be_checked(
    finance, user, provider_server, clock, settings
):
    purchase = Buyer(user, provider_server, clock).place_order()
    settings.PAYMENT_PROVIDERS = {}

    response = run_operation(finance, purchase, "check_payment")

    assert get_form_errors(response)["__all__"].startswith("Nothing was done")


def test_a_credited_review_is_not_described_as_rejected(finance, user, provider_server, clock):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order("card")
    buyer.open_page(buyer.submit_card(purchase, FLAGGED_CARD))
    resolve_review(purchase, credit_amount=purchase.amount)

    page = read_page(finance, build_record_url(purchase))

    assert "couldn’t accept it" not in page


def test_a_payment_that_was_reported_late_is_not_described_as_approved_late(
    finance, user, provider_server, clock
):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order()
    buyer.approve_charge(purchase)
    buyer.run_jobs_after(minutes=71)

    page = read_page(finance, build_record_url(purchase))

    assert "No payment was confirmed within 10 minutes." in page


def test_a_paid_purchase_is_listed_only_as_paid(finance, purchase):
    assert list_matching_filters(finance, purchase) == ["Paid"]


def test_a_charged_back_purchase_is_listed_only_as_charged_back(finance, purchase):
    record_chargeback(purchase.id)

    assert list_matching_filters(finance, purchase) == ["Charged back"]


def test_a_purchase_in_review_is_listed_only_as_stuck(finance, user, provider_server, clock):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order("card")
    buyer.open_page(buyer.submit_card(purchase, FLAGGED_CARD))

    assert list_matching_filters(finance, purchase) == ["Stuck"]


def test_a_credited_purchase_is_listed_only_as_credited(finance, user, provider_server, clock):
    buyer = Buyer(user, provider_server, clock)
    purchase = buyer.place_order("card")
    buyer.open_page(buyer.submit_card(purchase, FLAGGED_CARD))
    resolve_review(purchase, credit_amount=purchase.amount)

    assert list_matching_filters(finance, purchase) == ["Credited"]

import json
import re

import pytest

from dev.fake_services.card import APPROVING_CARD, DECLINING_CARD, RESULTS
from dev.fake_services.http import Response
from dev.fake_services.wallets import Outcome
from tests.helpers import get_error
from zadza.purchases.providers.base import FailureCode
from zadza.purchases.reconciliation.failure_reasons import FAILURE_REASONS
from zadza.support.chargebacks import record_chargeback


@pytest.fixture
def purchase(buyer):
    return buyer.place_order("card")


@pytest.fixture
def second_return_url(buyer, purchase):
    """The return address of a form that was declined, and then paid with another card."""
    form = buyer.read_card_form(purchase)
    buyer.open_page(buyer.submit_card_form(form, DECLINING_CARD))
    return buyer.submit_card_form(form, APPROVING_CARD)


def break_gateway(buyer):
    buyer.provider_server.replace_response("/card/", Response("", 502))


def set_language(buyer, language):
    buyer.user.language = language
    buyer.user.save()


@pytest.mark.parametrize(
    ("language", "verb"), [("en", "Pay"), ("sn", "Bhadhara"), ("nd", "Bhadala")]
)
def test_form_names_the_amount_in_the_buyers_language(buyer, purchase, language, verb):
    set_language(buyer, language)

    assert f"<h1>{verb} ${purchase.amount}</h1>" in buyer.read_card_form(purchase)


def test_widget_gets_labels_in_the_buyers_language(buyer, purchase):
    set_language(buyer, "nd")

    [options] = re.findall(r'id="widget-options".*?>(.*?)<', buyer.read_card_form(purchase))

    assert json.loads(options)["labels"]["cardNumber"] == "Inombolo yekhadi"


def test_decline_is_explained_in_the_buyers_language(buyer, purchase):
    set_language(buyer, "sn")

    page = buyer.pay_by_card(purchase, is_declined=True)

    assert "Muakaundi hamuna mari yakakwana." in page.text


def test_payment_in_review_is_not_shown_as_failed(buyer, purchase):
    buyer.get_charge(purchase).currency = "ZWG"

    assert "don’t pay again" in buyer.pay_by_card(purchase).text


def test_late_payment_is_shown_as_credit(buyer, purchase):
    return_url = buyer.submit_card(purchase)
    buyer.advance_time(minutes=70)

    assert "Added to your credit" in buyer.open_page(return_url).text


def test_timely_payment_with_a_late_confirmation_is_not_called_late(buyer, purchase):
    return_url = buyer.submit_card(purchase)
    buyer.advance_time(minutes=70)

    assert "Your payment was confirmed after the order ended" in buyer.open_page(return_url).text


@pytest.mark.parametrize("delay_minutes", [0, 70], ids=["paid", "credited"])
def test_charged_back_payment_is_shown_as_charged_back(buyer, purchase, delay_minutes):
    return_url = buyer.submit_card(purchase)
    buyer.advance_time(minutes=delay_minutes)
    buyer.open_page(return_url)

    record_chargeback(purchase.id)

    assert "Payment charged back" in buyer.open_page(return_url).text


def test_unanswered_payment_of_a_cancelled_order_is_not_shown_as_failed(buyer, purchase):
    return_url = buyer.submit_card(purchase)
    buyer.get_charge(purchase).settle(Outcome.PENDING)
    buyer.post(f"/purchases/{purchase.id}/cancel")

    assert "Waiting for the bank" in buyer.open_page(return_url).text


def test_unread_payment_of_a_cancelled_order_is_not_shown_as_failed(buyer, purchase, settings):
    form = buyer.read_card_form(purchase)
    buyer.post(f"/purchases/{purchase.id}/cancel")
    return_url = buyer.submit_card_form(form, APPROVING_CARD)
    settings.MAX_WEB_CALLS = 0

    assert "Waiting for the bank" in buyer.open_page(return_url).text


def test_payment_after_a_decline_on_the_same_form_is_shown_as_credit(buyer, second_return_url):
    assert "Added to your credit" in buyer.open_page(second_return_url).text


def test_unanswered_payment_after_a_decline_is_not_shown_as_failed(buyer, second_return_url):
    break_gateway(buyer)

    assert "Waiting for the bank" in buyer.open_page(second_return_url).text


def test_unanswered_payment_after_a_decline_warns_a_retry(buyer, purchase, second_return_url):
    break_gateway(buyer)
    buyer.open_page(second_return_url)

    assert get_error(buyer.retry_purchase(purchase)) == (409, "earlier_payment_unconfirmed")


def test_reloaded_page_still_explains_the_decline(buyer, purchase):
    return_url = buyer.submit_card(purchase, DECLINING_CARD)
    buyer.open_page(return_url)

    assert "There isn’t enough money" in buyer.open_page(return_url).text


def test_second_decline_is_explained_with_its_own_reason(buyer, purchase, monkeypatch):
    form = buyer.read_card_form(purchase)
    buyer.open_page(buyer.submit_card_form(form, DECLINING_CARD))
    monkeypatch.setitem(
        RESULTS, Outcome.DECLINED, {"code": "800.100.162", "description": "limit exceeded"}
    )

    page = buyer.open_page(buyer.submit_card_form(form, DECLINING_CARD))

    assert "The amount is outside the account’s limit." in page.text


def test_decline_of_a_cancelled_order_leaves_it_cancelled(buyer, purchase):
    form = buyer.read_card_form(purchase)
    buyer.post(f"/purchases/{purchase.id}/cancel")

    page = buyer.open_page(buyer.submit_card_form(form, DECLINING_CARD))

    assert "The payment was cancelled." in page.text


def test_invalid_link_leads_back_to_the_app(buyer):
    assert 'href="zadza://"' in buyer.open_page("/card-payments/invalid").text


def test_every_failure_code_has_a_reason():
    assert set(FAILURE_REASONS) == set(FailureCode)

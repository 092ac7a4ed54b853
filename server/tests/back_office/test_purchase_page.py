from dev.fake_services.card import DECLINING_CARD, FLAGGED_CARD
from tests.back_office.helpers import get_form_errors, read_page, run_operation
from tests.purchases.drivers import Buyer
from zadza.back_office.presentation import build_record_url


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

"""The steps that InnBucks, O'Mari and the card gateway ask of the buyer."""

import pytest

from dev.fake_services.http import Response
from dev.fake_services.wallets import APPROVING_WALLET
from tests.helpers import get_error, reload_instance


def test_innbucks_action_has_the_code_its_image_and_a_deep_link(buyer):
    action = buyer.fetch_purchase(buyer.place_order("innbucks"))["nextAction"]

    [code] = buyer.services.innbucks.charges
    assert (action["type"], action["code"]) == ("pay_code", code)
    assert action["url"].endswith(f"://purchase?paymentToken={code}")
    assert action["qrImage"].startswith("iVBOR")


class TestOmari:
    @pytest.fixture
    def purchase(self, buyer):
        return buyer.place_order("omari", walletPhone=APPROVING_WALLET)

    def test_action_has_the_reference_from_the_sms(self, buyer, purchase):
        action = buyer.fetch_purchase(purchase)["nextAction"]

        assert action["type"] == "enter_otp"
        assert f"Ref {action['otpReference']}" in buyer.services.kannel.messages[0]["text"]

    def test_code_pasted_with_spaces_pays(self, buyer, purchase):
        otp = buyer.read_otp()

        assert buyer.submit_otp(purchase, f" {otp[:3]} {otp[3:]}").json()["status"] == "paid"

    def test_incorrect_code_can_be_corrected(self, buyer, purchase):
        assert buyer.submit_otp(purchase, "1").json()["details"] == {"attemptsLeft": 2}
        assert buyer.submit_otp(purchase).json()["status"] == "paid"

    def test_third_incorrect_code_fails_the_purchase(self, buyer, purchase):
        responses = [buyer.submit_otp(purchase, code) for code in ("1", "2", "3")]

        assert responses[-1].json()["failureCode"] == "incorrect_otp"

    def test_repeated_incorrect_code_uses_one_attempt(self, buyer, purchase):
        responses = [buyer.submit_otp(purchase, "1") for _ in range(2)]

        assert responses[-1].json()["details"] == {"attemptsLeft": 2}
        assert buyer.count_requests("/omari/request") == 1

    def test_repeated_incorrect_code_after_expiry_returns_the_purchase(self, buyer, purchase):
        buyer.submit_otp(purchase, "1")
        buyer.advance_time(minutes=10)

        assert buyer.submit_otp(purchase, "1").json()["status"] == "expired"

    def test_unanswered_debit_is_not_sent_again(self, buyer, purchase):
        buyer.provider_server.replace_response("/omari/request", Response("", 504))

        responses = [buyer.submit_otp(purchase) for _ in range(2)]

        assert buyer.count_requests("/omari/request") == 1
        assert responses[-1].json()["nextAction"]["type"] == "wait"

    def test_code_can_be_typed_again_after_a_refused_connection(self, buyer, purchase):
        buyer.provider_server.stop()

        assert get_error(buyer.submit_otp(purchase)) == (503, "provider_unavailable")
        assert buyer.fetch_purchase(purchase)["nextAction"]["type"] == "enter_otp"

    def test_code_after_expiry_debits_nothing(self, buyer, purchase):
        buyer.advance_time(minutes=10)

        assert buyer.submit_otp(purchase).json()["status"] == "expired"
        assert buyer.count_requests("/omari/request") == 0

    def test_code_for_another_method_is_refused(self, buyer):
        response = buyer.submit_otp(buyer.place_order("ecocash"), "123456")

        assert get_error(response) == (409, "payment_code_not_expected")


class TestCard:
    @pytest.fixture
    def purchase(self, buyer):
        return buyer.place_order("card")

    def test_return_completes_the_purchase_and_links_to_the_app(self, buyer, purchase):
        page = buyer.pay_by_card(purchase)

        assert f'href="zadza://payments/{purchase.id}"' in page.content.decode()
        assert buyer.get_holdings() == (1, "0.00")

    def test_return_after_a_decline_fails_the_purchase(self, buyer, purchase):
        buyer.pay_by_card(purchase, is_declined=True)

        assert reload_instance(purchase).failure_code == "insufficient_funds"

    def test_checkout_is_not_read_before_the_browser_returns(self, buyer, purchase):
        buyer.run_jobs_after(minutes=1)

        assert buyer.count_requests("/v1/checkouts/", "GET") == 0

    def test_reloading_the_return_page_reads_the_checkout_once(self, buyer, purchase):
        return_url = buyer.submit_card(purchase)

        pages = [buyer.open_page(return_url) for _ in range(2)]

        assert buyer.count_requests("/v1/checkouts/", "GET") == 1
        assert b"Payment received" in pages[-1].content

    def test_resource_path_is_ignored(self, buyer, purchase):
        return_url = buyer.submit_card(purchase).partition("?")[0]

        buyer.open_page(f"{return_url}?resourcePath=/v1/checkouts/another/payment")

        assert reload_instance(purchase).status == "paid"

    def test_expired_purchase_has_no_form(self, buyer, purchase):
        form_url = buyer.fetch_purchase(purchase)["nextAction"]["url"]
        buyer.advance_time(minutes=10)

        assert b"paymentWidgets" not in buyer.open_page(form_url).content

    def test_unsigned_link_is_not_found(self, buyer, purchase):
        assert buyer.open_page(f"/card-payments/{purchase.id}").status_code == 404

"""Payments that an operator verifies before they become fuel."""

from decimal import Decimal

import pytest
from django.contrib.admin.models import LogEntry

from dev.fake_services.card import FLAGGED_CARD
from dev.fake_services.http import build_json
from dev.fixtures import grant_credit
from tests.back_office.helpers import run_operation
from tests.helpers import reload_instance
from tests.purchases.drivers import QUERY_PATHS
from tests.sms import list_sms
from zadza.common.errors import ConflictError, DomainError
from zadza.purchases.providers.base import PaymentResult, PaymentState
from zadza.purchases.reconciliation.results import apply_result
from zadza.purchases.reconciliation.unmatched_payments import approve_review, resolve_review


@pytest.fixture
def flagged_purchase(buyer):
    grant_credit(buyer.user, Decimal(5))
    purchase = buyer.place_order("card", useCredit=True)
    buyer.open_page(buyer.submit_card(purchase, FLAGGED_CARD))
    return reload_instance(purchase)


def test_flagged_card_payment_issues_nothing_and_does_not_expire(buyer, flagged_purchase):
    buyer.run_jobs_after(hours=5)

    body = buyer.fetch_purchase(flagged_purchase)
    assert (body["status"], body["needsReview"]) == ("pending", True)
    assert buyer.get_holdings() == (0, "0.00")


def test_buyer_cannot_cancel_a_payment_in_review(buyer, flagged_purchase):
    assert buyer.post(f"/purchases/{flagged_purchase.id}/cancel").json()["status"] == "pending"


def test_finance_issues_the_pass_and_the_buyer_is_told(finance, buyer, flagged_purchase):
    run_operation(finance, flagged_purchase, "issue_pass")

    assert buyer.get_holdings() == (1, "0.00")
    assert flagged_purchase.reference in list_sms(buyer.user.phone)[0]


def test_pass_is_issued_once(buyer, flagged_purchase):
    approve_review(flagged_purchase)

    with pytest.raises(ConflictError):
        approve_review(flagged_purchase)


def test_rejection_releases_only_the_reserved_credit(buyer, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(0))

    assert buyer.fetch_purchase(flagged_purchase)["failureCode"] == "not_approved"
    assert buyer.get_holdings() == (0, "5.00")


def test_late_flagged_payment_is_not_credited(buyer):
    purchase = buyer.place_order("card")
    return_url = buyer.submit_card(purchase, FLAGGED_CARD)
    buyer.advance_time(minutes=70)

    buyer.open_page(return_url)

    assert (reload_instance(purchase).needs_review, buyer.get_holdings()) == (True, (0, "0.00"))


def test_unreadable_payment_goes_to_review_with_an_error_log(buyer, caplog):
    purchase = buyer.place_order()
    body = {"transactionOperationStatus": "COMPLETED"}
    buyer.provider_server.replace_response(QUERY_PATHS["ecocash"], build_json(body))

    buyer.run_jobs_after(seconds=3)

    assert reload_instance(purchase).needs_review
    assert [record.levelname for record in caplog.records] == ["ERROR"]


@pytest.mark.parametrize(
    ("amount", "currency", "failure_code"),
    [(None, "ZWG", "currency_mismatch"), (Decimal(1), "", "amount_mismatch")],
)
def test_partly_unreadable_payment_fails_if_its_readable_part_differs(
    buyer, amount, currency, failure_code
):
    purchase = buyer.place_order()

    purchase = apply_result(purchase, PaymentResult(PaymentState.PAID, amount, currency))

    assert (purchase.failure_code, purchase.needs_review) == (failure_code, True)


def test_rejected_card_credentials_are_not_a_decline(buyer):
    purchase = buyer.place_order("card")
    return_url = buyer.submit_card(purchase)
    body = {"result": {"code": "800.900.300"}}
    buyer.provider_server.replace_response("/v1/checkouts/", build_json(body, 400))
    buyer.open_page(return_url)

    buyer.run_jobs_after(seconds=30)

    assert buyer.get_holdings() == (1, "0.00")


def test_buyer_is_told_of_a_rejection(buyer, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(0))

    assert "could not accept your payment" in list_sms(buyer.user.phone)[-1]


def test_rejected_payment_can_be_retried(buyer, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(0))

    assert buyer.retry_purchase(flagged_purchase).status_code == 201


@pytest.mark.parametrize(("credit_amount", "is_rejected"), [(0, True), (27, False)])
def test_only_a_review_without_credit_is_a_rejection(
    buyer, flagged_purchase, credit_amount, is_rejected
):
    resolve_review(flagged_purchase, credit_amount=Decimal(credit_amount))

    assert buyer.fetch_purchase(flagged_purchase)["isRejected"] is is_rejected


def test_receipt_of_a_credited_payment_has_the_orders_reference(flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(27))

    entry = flagged_purchase.user.activity.get(ref_id=flagged_purchase.id)

    assert entry.reference == flagged_purchase.reference


def test_review_cannot_credit_more_than_the_payment(flagged_purchase):
    with pytest.raises(DomainError, match=r"more than \$27.00"):
        resolve_review(flagged_purchase, credit_amount=Decimal(2700))


def test_chargeback_of_a_credited_payment_shows_the_credit_taken(finance, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(27))

    run_operation(finance, flagged_purchase, "charge_back")

    assert "Taken from credit: empty → $27.00" in LogEntry.objects.get().change_message


def test_buyer_sees_that_a_credited_payment_was_charged_back(buyer, finance, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(27))

    run_operation(finance, flagged_purchase, "charge_back")

    assert buyer.fetch_purchase(flagged_purchase)["isChargedBack"] is True


def test_credited_review_has_no_rejection_reason(buyer, flagged_purchase):
    resolve_review(flagged_purchase, credit_amount=Decimal(27))

    assert buyer.fetch_purchase(flagged_purchase)["failureReason"] is None

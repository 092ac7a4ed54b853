"""Fuel that is bought for a saved person."""

from uuid import uuid4

import pytest

from dev.fake_services.card import FLAGGED_CARD
from tests.accounts.helpers import create_restricted_client, get_security_status
from tests.back_office.helpers import read_page, run_operation
from tests.helpers import get_error
from tests.purchases.drivers import build_order
from tests.sms import list_sms
from zadza.passes.models import FuelPass
from zadza.support.chargebacks import record_chargeback
from zadza.transfers.models import Transfer


@pytest.fixture
def recipient(user):
    return user.recipients.create(name="Gogo", phone="+263778888888")


def pay_order(buyer, purchase):
    buyer.approve_charge(purchase)
    buyer.run_jobs_after(seconds=30)
    return buyer.fetch_purchase(purchase)


def test_paid_order_texts_the_recipient_a_code(buyer, recipient):
    body = pay_order(buyer, buyer.place_order(recipientId=recipient.id))

    assert (body["delivery"]["name"], body["delivery"]["status"]) == ("Gogo", "sent")
    assert "20 L" in list_sms(recipient.phone)[0]


def test_recipient_with_the_app_gets_a_transfer(buyer, recipient):
    buyer.user.recipients.update(delivery_method="app")

    pay_order(buyer, buyer.place_order(recipientId=recipient.id))

    assert Transfer.objects.get().to_phone == recipient.phone


def test_delivery_names_the_method_that_was_used(buyer, recipient):
    purchase = buyer.place_order(recipientId=recipient.id)
    buyer.user.recipients.update(delivery_method="app")

    assert pay_order(buyer, purchase)["delivery"]["method"] == "app"


def test_finance_is_told_that_a_reviewed_order_went_to_its_recipient(finance, buyer, recipient):
    purchase = buyer.place_order("card", recipientId=recipient.id)
    buyer.open_page(buyer.submit_card(purchase, FLAGGED_CARD))

    response = run_operation(finance, purchase, "issue_pass")

    assert "The fuel was sent to Gogo" in read_page(finance, response.url)


def test_chargeback_sms_does_not_say_that_the_buyer_took_the_fuel(buyer, recipient):
    purchase = buyer.place_order(recipientId=recipient.id)
    pay_order(buyer, purchase)

    record_chargeback(purchase.id)

    assert "was taken back" in list_sms(recipient.phone)[-1]


def test_nothing_is_sent_before_payment(buyer, recipient):
    purchase = buyer.place_order(recipientId=recipient.id)

    assert buyer.fetch_purchase(purchase)["delivery"]["status"] == "pending"
    assert list_sms(recipient.phone) == []


def test_buyer_keeps_the_pass_if_the_recipient_was_removed(buyer, recipient):
    purchase = buyer.place_order(recipientId=recipient.id)
    recipient.delete()

    body = pay_order(buyer, purchase)

    assert (body["status"], body["delivery"]["status"]) == ("paid", "failed")
    assert FuelPass.objects.get().driver_phone == ""


def test_retry_is_for_the_same_recipient(buyer, recipient):
    purchase = buyer.place_order(recipientId=recipient.id)
    buyer.decline_charge(purchase)
    buyer.run_jobs_after(seconds=30)

    assert buyer.retry_purchase(purchase).json()["delivery"]["recipientId"] == str(recipient.id)


def test_unknown_recipient_is_refused(buyer):
    assert buyer.post("/purchases", build_order(recipientId=uuid4())).status_code == 404


def test_restricted_session_cannot_send_beyond_its_allowance(buyer, recipient):
    buyer.client = create_restricted_client(buyer.user)

    response = buyer.post("/purchases", build_order(litres=61, recipientId=recipient.id))

    assert get_error(response) == (403, "restricted_allowance_exceeded")


def test_declined_order_returns_its_allowance(buyer, recipient):
    buyer.client = create_restricted_client(buyer.user)
    purchase = buyer.place_order(litres=60, recipientId=recipient.id)
    buyer.decline_charge(purchase)
    buyer.run_jobs_after(seconds=30)

    assert buyer.retry_purchase(purchase).status_code == 201


def test_delivered_order_is_counted_once(buyer, recipient):
    buyer.client = create_restricted_client(buyer.user)

    pay_order(buyer, buyer.place_order(litres=40, recipientId=recipient.id))

    assert get_security_status(buyer.client)["restriction"]["remainingLitres"] == "20.0"

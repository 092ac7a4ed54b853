"""A page stays open while another operator, a customer or the clock changes its record."""

from datetime import timedelta

import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from tests.back_office.helpers import (
    build_operation_url,
    get_form_errors,
    get_opened_facts,
    open_operation,
    run_operation,
)
from tests.helpers import reload_instance
from tests.redemptions.helpers import send_pass
from zadza.back_office.presentation import build_record_url
from zadza.stations.models import SalesPause, Station
from zadza.support.models import Payout


@pytest.fixture
def outdated_decline(finance, payout):
    """The response to a Decline form that was opened before the payout's approval."""
    Payout.objects.update(payable_from=timezone.now())
    submit_decline = open_operation(finance, payout, "decline")
    run_operation(finance, payout, "approve")
    return submit_decline()


def test_a_form_opened_before_an_approval_does_not_decline_the_payout(outdated_decline, payout):
    assert reload_instance(payout).status == "approved"


def test_an_outdated_form_is_applied_when_submitted_again(outdated_decline, finance, payout):
    run_operation(finance, payout, "decline", **get_opened_facts(outdated_decline))

    assert reload_instance(payout).status == "declined"


def test_a_form_opened_before_a_transfer_does_not_refund_the_new_owner(support, fuel_pass):
    submit_refund = open_operation(support, fuel_pass, "refund")
    send_pass(fuel_pass)

    response = submit_refund()

    assert "this record changed" in get_form_errors(response)["__all__"]


def test_a_payment_is_not_recorded_to_an_account_that_the_form_did_not_show(finance, statement):
    submit_payment = open_operation(finance, statement, "mark_paid")
    Station.objects.update(bank_account_number="0099887766")

    submit_payment(reference="RTGS-1")

    assert reload_instance(statement).paid_at is None


def test_a_case_that_only_grew_older_is_answered(support, case):
    submit_answer = open_operation(support, case, "answer")

    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        submit_answer(answer="We corrected the fill.")

    assert reload_instance(case).answered_at is not None


def test_a_link_to_an_operation_that_no_longer_applies_leads_to_the_record(finance, statement):
    run_operation(finance, statement, "mark_paid", reference="RTGS-1")

    response = finance.get(build_operation_url(statement, "mark_paid"), follow=True)

    assert response.redirect_chain == [(build_record_url(statement), 302)]
    assert "“Mark as paid” no longer applies" in response.text


def test_resuming_a_pause_that_has_ended_says_that_nothing_was_done(finance):
    pause = SalesPause.objects.create(grade="diesel")
    run_operation(finance, pause, "delete", post="yes")

    response = run_operation(finance, pause, "delete", post="yes")

    assert response.context["title"] == "Nothing was done"


def test_a_form_from_an_earlier_sign_in_says_that_it_expired(db):
    response = Client(enforce_csrf_checks=True).post("/admin/login/")

    assert (response.status_code, response.context["title"]) == (403, "This form has expired")

from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from tests.back_office.helpers import build_operation_url, read_page, run_operation
from tests.factories import buy_pass
from tests.helpers import reload_instance, sum_usable_litres
from zadza.accounts.models import User
from zadza.back_office.presentation import build_list_url, build_record_url
from zadza.support.cases import open_receipt_case, open_statement_case
from zadza.support.models import Case, Payout


def open_case(user, age, **values):
    buy_pass(user)
    activity_id = user.activity.latest("id").id
    case = open_receipt_case(
        user_id=user.id, activity_id=activity_id, topic="other", description="?"
    )
    Case.objects.filter(id=case.id).update(created_at=timezone.now() - age, **values)
    return case


def test_the_queue_starts_with_the_longest_unanswered_case(support, user):
    answered_case = open_case(user, timedelta(days=9), answered_at=timezone.now())
    new_case, old_case = open_case(user, timedelta(hours=1)), open_case(user, timedelta(days=2))

    response = support.get(build_list_url(Case))

    assert list(response.context["cl"].result_list) == [old_case, new_case, answered_case]


def test_the_queue_shows_a_cases_age(support, user):
    open_case(user, timedelta(days=2, hours=3))

    assert "2\u00a0days" in read_page(support, build_list_url(Case))


def test_an_operator_takes_a_case(support, case):
    run_operation(support, case, "assign")

    assert reload_instance(case).owner == support.operator


def test_an_answer_reaches_the_customer(support, client, case):
    run_operation(support, case, "answer", answer="We corrected it.")

    assert client.get(f"/cases/{case.id}").json()["answer"] == "We corrected it."


@pytest.mark.parametrize("operation", ["assign", "answer"])
def test_a_deleted_account_is_not_said_to_be_told(support, case, operation):
    User.objects.filter(id=case.user_id).update(phone=None)

    page = read_page(support, build_operation_url(case, operation))

    assert "Unless their account is deleted" in page


def test_the_log_leaves_out_the_answers_text(support, case):
    run_operation(support, case, "answer", answer="Sorry, Tariro.")

    assert LogEntry.objects.get().change_message == (
        "Send answer. Status: Open → Answered. Owner: Nobody → support."
    )


def test_a_report_stays_text_on_the_page(support, case):
    Case.objects.update(description="<b>8 L</b>")

    assert "&lt;b&gt;8 L" in read_page(support, build_record_url(case))


def test_a_statement_query_links_to_its_statement(finance, attendant, statement):
    case = open_statement_case(user_id=attendant.id, line=statement.lines.get(), description="?")

    assert build_record_url(statement) in read_page(finance, build_record_url(case))


def test_support_returns_a_stolen_transfer(support, transfer):
    run_operation(support, transfer, "return_stolen")

    assert sum_usable_litres(transfer.sender) == 20


def test_a_chargeback_is_logged_with_its_litres(finance, purchase, redemption):
    run_operation(finance, purchase, "charge_back")

    assert LogEntry.objects.get().change_message == (
        "Record chargeback. Reason: Case 114. Status: Paid → Charged back. "
        "Litres voided: empty → 12.0 L. Litres made a debt: empty → 8.0 L."
    )


def test_finance_approves_and_pays_a_payout(finance, payout):
    Payout.objects.update(payable_from=timezone.now())

    run_operation(finance, payout, "approve")
    run_operation(finance, payout, "mark_paid", reference="MP1")

    assert Payout.objects.values_list("status", "payment_reference").get() == ("paid", "MP1")


def test_the_month_end_shows_payouts_that_are_not_yet_paid(finance, payout):
    facts = finance.get("/admin/month-end/").context["facts"]

    assert facts["Payouts not yet paid, in addition"] == "$15.20"


@pytest.mark.parametrize("record_name", ["redemption", "conflict", "case", "transfer", "payout"])
def test_a_customers_page_links_to_their_records(request, support, user, record_name):
    record = request.getfixturevalue(record_name)

    assert build_record_url(record) in read_page(support, build_record_url(user))


def test_a_recipients_page_names_the_sender(support, transfer):
    page = read_page(support, build_record_url(transfer.recipient))

    assert build_record_url(transfer.sender) in page


def test_a_customers_page_lists_their_devices(support, user, client):
    user.sessions.update(device_name="Tecno Spark")

    assert "Tecno Spark" in read_page(support, build_record_url(user))


def test_no_page_shows_a_claim_token(administrator, transfer):
    assert transfer.claim_token not in read_page(administrator, build_record_url(transfer))

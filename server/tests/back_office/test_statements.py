from unittest.mock import Mock

import time_machine
from django.core.files.storage import default_storage
from django.utils import timezone

from dev.fixtures import record_fill
from tests.back_office.helpers import build_operation_url, read_page, run_operation
from tests.helpers import reload_instance
from tests.settlements.mail import deliver_due_statements
from zadza.back_office.presentation import build_list_url, build_record_url, format_time
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.delivery import queue_statement_mails
from zadza.settlements.models import StationStatement


def read_statement_rows(client, **filters):
    """Omit the page's filters, whose labels repeat the texts of its rows."""
    page = read_page(client, build_list_url(StationStatement, **filters))
    return page.partition('id="result_list"')[2].partition("</table>")[0]


def test_a_statement_whose_mail_is_only_queued_is_listed_as_waiting(finance, statement):
    queue_statement_mails()

    assert "Waiting to be sent" in read_statement_rows(finance)


def test_a_mailed_statement_is_listed_with_its_mailing_time(finance, statement):
    deliver_due_statements()

    assert format_time(reload_instance(statement).mailed_at) in read_statement_rows(finance)


def test_the_unmailed_filter_lists_a_waiting_statement(finance, statement):
    assert statement.station.name in read_statement_rows(finance, state="unmailed")


def test_the_unmailed_filter_omits_a_mailed_statement(finance, statement):
    deliver_due_statements()

    assert statement.station.name not in read_statement_rows(finance, state="unmailed")


def test_a_requested_mail_is_not_reported_as_sent(finance, statement):
    response = run_operation(finance, statement, "mail_statement")

    page = read_page(finance, response.url)
    assert "The statement will be mailed to avondale@stations.example." in page


def test_the_paid_filter_omits_a_statement_that_a_paid_one_deducts(
    finance, attendant, fuel_pass, redemption, statement
):
    with time_machine.travel(timezone.now() + WEEK) as clock:
        reverse_redemption(redemption.id)
        clock.shift(WEEK)
        record_fill(attendant, fuel_pass, 10)
        clock.shift(WEEK)
        close_finished_weeks()
    latest_statement = StationStatement.objects.latest("week_start")

    run_operation(finance, latest_statement, "mark_paid", reference="RTGS-1")

    response = finance.get(build_list_url(StationStatement, state="paid"))
    assert list(response.context["cl"].result_list) == [latest_statement]


def test_a_paid_statement_dates_its_payout_details(finance, statement):
    run_operation(finance, statement, "mark_paid", reference="RTGS-1")

    assert "Payout details when marked paid" in read_page(finance, build_record_url(statement))


def test_a_download_explains_a_storage_failure(finance, statement, monkeypatch):
    monkeypatch.setattr(default_storage, "save", Mock(side_effect=OSError))

    response = finance.get(build_operation_url(statement, "download"))

    assert "The statement’s file isn’t available" in response.text

from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from anymail.message import AnymailMessage
from django.core.files.storage import default_storage

from tests.factories import create_attendant
from tests.helpers import reload_instance, run_concurrently, transactional
from tests.settlements.mail import deliver_due_statements
from zadza.notifications.delivery import MAX_RETRY_DELAY
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.files import load_statement_csv
from zadza.settlements.models import StationStatement


@pytest.fixture
def statement(record_redemption, time_machine):
    record_redemption("12.5")
    time_machine.shift(WEEK)
    close_finished_weeks()
    return StationStatement.objects.get()


def test_the_stored_file_lists_each_redemption_and_the_total(statement):
    deliver_due_statements()

    with reload_instance(statement).file.open("rb") as file:
        rows = file.read().decode("utf-8-sig").splitlines()
    redemption = statement.lines.get().redemption
    assert rows == [
        "Fill,Dispensed at,Type,Grade,Litres,Price (USD),Amount (USD),"
        "Commission deducted (USD),Reference",
        f"{redemption.id},2027-03-03 12:00:00,Fill,Unleaded,12.5,1.6000,20.00,"
        f"0.00,{redemption.reference}",
        ",,Total,,12.5,,20.00,0.00,",
    ]


def test_the_station_gets_the_totals_and_the_file_by_mail(statement, mailoutbox):
    deliver_due_statements()

    [message] = mailoutbox
    assert message.to == ["avondale@stations.example"]
    assert "Total: 12.5 L, USD 20.00" in message.body
    assert message.attachments[0].filename == "zadza-avondale-service-station-2027-03-01.csv"


def test_a_mailed_statement_is_not_mailed_again(statement, mailoutbox, time_machine):
    deliver_due_statements()
    time_machine.shift(MAX_RETRY_DELAY)

    deliver_due_statements()

    assert len(mailoutbox) == 1


def test_a_failed_mail_is_retried(statement, mailoutbox, time_machine):
    with patch.object(AnymailMessage, "send", side_effect=SMTPServerDisconnected):
        deliver_due_statements()
    time_machine.shift(MAX_RETRY_DELAY)

    deliver_due_statements()

    assert len(mailoutbox) == 1


def test_a_statement_counts_as_mailed_only_once_the_gateway_accepts_it(statement):
    with patch.object(AnymailMessage, "send", side_effect=SMTPServerDisconnected):
        deliver_due_statements()

    assert reload_instance(statement).mailed_at is None


def test_a_file_that_is_missing_from_storage_is_rebuilt(statement):
    expected_content = load_statement_csv(statement)
    default_storage.delete(statement.file.name)

    assert load_statement_csv(reload_instance(statement)) == expected_content


def test_one_storage_failure_does_not_stop_other_stations(record_redemption, time_machine):
    record_redemption("10")
    record_redemption("5", by=create_attendant())
    time_machine.shift(WEEK)
    close_finished_weeks()

    with patch("zadza.settlements.delivery.load_statement_csv", side_effect=[OSError, b""]):
        deliver_due_statements()

    assert StationStatement.objects.exclude(mailed_at=None).count() == 1


@transactional
def test_concurrent_runs_mail_once(statement, mailoutbox):
    run_concurrently(*[deliver_due_statements] * 4)

    assert len(mailoutbox) == 1

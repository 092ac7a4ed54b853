from contextlib import suppress
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import Mock, patch

import pytest
from anymail.exceptions import AnymailAPIError, AnymailRecipientsRefused
from anymail.message import AnymailMessage
from django.db import transaction

from tests import sms
from tests.helpers import reload_instance, run_concurrently, transactional
from tests.sms import RecordingSmsSender, list_sms
from zadza.common.redis_client import CircuitBreaker
from zadza.notifications import outbox
from zadza.notifications.delivery import (
    CLAIM_DURATIONS,
    FIRST_RETRY_DELAY,
    MAX_RETRY_DELAY,
    deliver_due_messages,
    fail_expired_messages,
)
from zadza.notifications.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnconfirmedDeliveryError,
)
from zadza.notifications.mail import alert_operators, queue_mail
from zadza.notifications.models import OutboxMessage, Priority
from zadza.notifications.outbox import withdraw_message
from zadza.notifications.sms import queue_sms, queue_sms_batch

PHONE = "+263771234567"

pytestmark = pytest.mark.django_db


@pytest.fixture
def enqueue_task(monkeypatch):
    """Replaces the broker with one that loses every task."""
    monkeypatch.setattr(outbox, "enqueue_task", Mock())
    return outbox.enqueue_task


def deliver_with_error(error_class):
    """Run a delivery whose gateway raises, and return the number of attempts."""
    with patch.object(RecordingSmsSender, "send", side_effect=error_class) as send:
        deliver_due_messages("sms")
    return send.call_count


def test_message_of_a_rolled_back_transaction_is_not_sent():
    with suppress(ValueError), transaction.atomic():
        queue_sms(phone=PHONE, text="Paid")
        raise ValueError

    assert list_sms(PHONE) == []


def test_sent_message_keeps_no_number_or_text():
    message = queue_sms(phone=PHONE, text="Code 7K4M0")

    deliver_due_messages("sms")

    message = reload_instance(message)
    assert (message.status, message.recipient, message.text) == ("sent", "", "")


def test_codes_go_ahead_of_earlier_bulk_messages():
    for priority in reversed(Priority):
        queue_sms(phone=PHONE, text=priority.name, priority=priority)

    assert list_sms(PHONE) == ["SIGN_IN", "DRIVER_CODE", "NOTICE", "BULK"]


@pytest.mark.parametrize("priority", [Priority.DRIVER_CODE, Priority.NOTICE])
def test_sms_waits_for_an_earlier_one_that_is_being_sent(clock, priority):
    for text in ["20 L left", "5 L left"]:
        queue_sms(phone=PHONE, text=text, priority=priority)
        clock.shift(timedelta(seconds=1))
    with suppress(SystemExit):
        deliver_with_error(SystemExit)
    deliver_due_messages("sms")

    clock.shift(CLAIM_DURATIONS["sms"])

    assert list_sms(PHONE) == ["20 L left", "5 L left"]


def test_temporary_failure_is_retried_after_a_delay(clock):
    queue_sms(phone=PHONE, text="Paid")
    deliver_with_error(TemporaryDeliveryError)
    assert list_sms(PHONE) == []

    clock.shift(FIRST_RETRY_DELAY)

    assert list_sms(PHONE) == ["Paid"]


def test_run_stops_when_the_gateway_fails():
    queue_sms_batch([(PHONE, "First"), (PHONE, "Second")])

    assert deliver_with_error(TemporaryDeliveryError) == 1


def test_permanent_failure_is_final_and_does_not_stop_the_run():
    messages = [queue_sms(phone=PHONE, text=text) for text in ("First", "Second")]

    deliver_with_error(PermanentDeliveryError)

    assert [reload_instance(message).status for message in messages] == ["failed", "failed"]


def test_unanswered_request_is_repeated_only_once(clock):
    queue_sms(phone=PHONE, text="Paid")
    attempt_counts = []

    for _ in range(3):
        attempt_counts.append(deliver_with_error(UnconfirmedDeliveryError))
        clock.shift(MAX_RETRY_DELAY)

    assert attempt_counts == [1, 1, 0]


def test_unanswered_sign_in_code_is_not_repeated(clock):
    queue_sms(phone=PHONE, text="123456", priority=Priority.SIGN_IN, lifetime=timedelta(minutes=5))
    deliver_with_error(UnconfirmedDeliveryError)

    clock.shift(MAX_RETRY_DELAY)

    assert list_sms(PHONE) == []


def test_every_message_arrives_after_a_worker_exits_during_a_batch(clock):
    texts = [f"Code {index}" for index in range(100)]
    queue_sms_batch((PHONE, text) for text in texts)
    with pytest.raises(SystemExit):
        deliver_with_error(SystemExit)

    clock.shift(CLAIM_DURATIONS["sms"])

    assert sorted(list_sms(PHONE)) == sorted(texts)


def test_expired_message_fails_and_is_erased(clock):
    message = queue_sms(phone=PHONE, text="123456", lifetime=timedelta(minutes=5))
    clock.shift(timedelta(minutes=5))

    fail_expired_messages()

    message = reload_instance(message)
    assert (message.status, message.text) == ("failed", "")


def test_withdrawn_message_is_not_sent():
    withdraw_message(queue_sms(phone=PHONE, text="123456"))

    assert list_sms(PHONE) == []


def test_failed_mail_is_retried_with_its_attachment(clock, mailoutbox):
    attachment = {"attachment_name": "week.csv", "attachment_content": b"a,b"}
    queue_mail(to="owner@stations.example", subject="Week", body="Hello", **attachment)
    with patch.object(AnymailMessage, "send", side_effect=SMTPServerDisconnected):
        deliver_due_messages("mail")
    clock.shift(FIRST_RETRY_DELAY)

    deliver_due_messages("mail")

    assert [tuple(file) for file in mailoutbox[0].attachments] == [("week.csv", "a,b", "text/csv")]


@pytest.mark.parametrize(
    ("error", "expected_statuses"),
    [
        (SMTPRecipientsRefused({}), ["pending", "sent"]),
        (SMTPDataError(552, "Too large"), ["pending", "sent"]),
        (AnymailRecipientsRefused(), ["pending", "sent"]),
        (AnymailAPIError(status_code=422), ["pending", "sent"]),
        (AnymailAPIError(status_code=503), ["pending", "pending"]),
    ],
)
def test_refusal_of_one_mail_does_not_delay_the_next(error, expected_statuses):
    queue_mail(to="mistyped@stations.example", subject="Outcome", body="Hello")
    queue_mail(to="owner@stations.example", subject="Week", body="Hello", priority=Priority.BULK)

    with patch.object(AnymailMessage, "send", side_effect=[error, 1]):
        deliver_due_messages("mail")

    messages = OutboxMessage.objects.order_by("priority")
    assert [message.status for message in messages] == expected_statuses


def test_alert_is_mailed_to_each_configured_address(settings, mailoutbox):
    settings.ALERT_EMAILS = ["one@zadza.example", "two@zadza.example"]

    alert_operators(subject="SMS cap reached", body="Sign-in is paused.")
    deliver_due_messages("mail")

    assert [mail.to[0] for mail in mailoutbox] == settings.ALERT_EMAILS


def test_transaction_queues_one_job(enqueue_task, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        queue_sms(phone=PHONE, text="First")
        queue_sms(phone=PHONE, text="Second")

    assert enqueue_task.call_count == 1


def test_only_a_sign_in_code_is_sent_by_its_request_without_redis(
    monkeypatch, django_capture_on_commit_callbacks
):
    monkeypatch.setattr(CircuitBreaker, "is_open", True)

    with django_capture_on_commit_callbacks(execute=True):
        queue_sms(phone=PHONE, text="Paid")
        queue_sms(phone=PHONE, text="123456", priority=Priority.SIGN_IN)

    assert sms.outbox == [(PHONE, "123456")]


@transactional
def test_concurrent_runs_send_each_message_once(enqueue_task):
    texts = [f"Code {index}" for index in range(40)]
    queue_sms_batch((PHONE, text) for text in texts)

    run_concurrently(*[lambda: deliver_due_messages("sms")] * 4)

    assert sorted(text for _, text in sms.outbox) == sorted(texts)

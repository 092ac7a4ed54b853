import json
import logging
from unittest.mock import patch

import pytest
from django.test import Client

from config.log_format import JsonFormatter
from zadza.notifications.tasks import deliver_messages

PHONE = "+263771234567"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_a_failed_task_is_logged_without_its_arguments(read_log, caplog):
    with patch("zadza.notifications.tasks.deliver_due_messages", side_effect=ValueError("482913")):
        deliver_messages.apply([f"{PHONE} 482913"])

    assert deliver_messages.name in read_log()[0]["message"]
    assert "482913" not in caplog.text
    assert PHONE not in caplog.text


def test_a_crash_is_logged_with_its_request_id_and_stack_but_not_its_path(db, read_log, caplog):
    with patch("rest_framework.views.APIView.initial", side_effect=KeyError(PHONE)):
        response = Client(raise_request_exception=False).get("/transfers/secretclaimtoken")

    [entry] = [entry for entry in read_log() if "exception" in entry]
    assert entry["request_id"] == response["X-Request-ID"]
    assert entry["exception"]["type"] == "builtins.KeyError"
    assert "secretclaimtoken" not in caplog.text
    assert PHONE not in caplog.text


def test_a_phone_number_in_a_message_is_redacted(read_log):
    logging.getLogger("zadza.example").warning("No route to %s", PHONE)

    assert read_log()[0]["message"] == "No route to [redacted]"


def test_the_proxys_request_id_is_kept():
    response = Client().get("/health", headers={"X-Request-ID": "proxy-request-1"})

    assert response["X-Request-ID"] == "proxy-request-1"


def test_a_malformed_request_id_is_replaced():
    response = Client().get("/health", headers={"X-Request-ID": "not an id"})

    assert len(response["X-Request-ID"]) == 24

import socket

import pytest

from dev.fake_services import credentials
from dev.fake_services.http import Response
from zadza.notifications.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnconfirmedDeliveryError,
)
from zadza.notifications.kannel import KannelSender, get_http_client

PHONE = "+263770000001"


@pytest.fixture(autouse=True)
def _configure_kannel(settings, provider_server):
    settings.KANNEL_URL = f"{provider_server.url}/kannel"
    settings.KANNEL_USERNAME = credentials.USERNAME
    settings.KANNEL_PASSWORD = credentials.PASSWORD


def send_sms(phone=PHONE, text="123456"):
    KannelSender().send(phone=phone, text=text, validity_minutes=5)


def test_text_reaches_the_gateway_unchanged(provider_server):
    text = "Tariro & Co\r\nX-Kannel-To: 1 sent 5 L +%20"

    send_sms(text=text)

    assert provider_server.services.kannel.messages == [{"phone": PHONE, "text": text}]


def test_validity_is_sent_in_minutes(provider_server):
    send_sms()

    assert provider_server.requests[0].headers["X-Kannel-Validity"] == "5"


def test_missing_number_is_a_permanent_error():
    with pytest.raises(PermanentDeliveryError, match="HTTP 400"):
        send_sms(phone="")


def test_gateway_that_does_not_answer_is_an_unconfirmed_error(settings, monkeypatch):
    monkeypatch.setattr(get_http_client(), "timeout", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.KANNEL_URL = f"http://127.0.0.1:{listener.getsockname()[1]}"

        with pytest.raises(UnconfirmedDeliveryError):
            send_sms()


@pytest.mark.parametrize("status", [200, 403, 500, 503])
def test_response_other_than_202_or_400_is_a_temporary_error(provider_server, status):
    provider_server.replace_response("/kannel", Response("Sending failed.", status))

    with pytest.raises(TemporaryDeliveryError):
        send_sms()


def test_unreachable_gateway_is_a_temporary_error(provider_server):
    provider_server.stop()

    with pytest.raises(TemporaryDeliveryError):
        send_sms()

import pytest

from dev.fake_services import credentials
from dev.fake_services.http import Response
from zadza.notifications.errors import PermanentSmsError, TemporarySmsError
from zadza.notifications.kannel import KannelSender

PHONE = "+263770000001"


@pytest.fixture
def sender(settings, provider_server):
    settings.KANNEL_URL = f"{provider_server.url}/kannel"
    settings.KANNEL_USERNAME = credentials.USERNAME
    settings.KANNEL_PASSWORD = credentials.PASSWORD
    return KannelSender()


def test_text_reaches_the_gateway_unchanged(sender, provider_server):
    text = "Tariro & Co\r\nX-Kannel-To: 1 sent 5 L +%20"

    sender.send(phone=PHONE, text=text)

    assert provider_server.services.kannel.messages == [{"phone": PHONE, "text": text}]


def test_validity_is_sent_in_minutes(sender, provider_server):
    sender.send(phone=PHONE, text="123456", validity_minutes=5)

    assert provider_server.requests[0].headers["X-Kannel-Validity"] == "5"


@pytest.mark.parametrize(("text", "expected_coding"), [("O'Mari $5", "0"), ("O’Mari 李", "2")])
def test_only_text_outside_ascii_is_sent_as_ucs2(sender, provider_server, text, expected_coding):
    sender.send(phone=PHONE, text=text)

    assert provider_server.requests[0].headers["X-Kannel-Coding"] == expected_coding


def test_incorrect_password_is_a_permanent_error(sender, settings):
    settings.KANNEL_PASSWORD = "incorrect"

    with pytest.raises(PermanentSmsError, match="HTTP 403"):
        sender.send(phone=PHONE, text="123456")


@pytest.mark.parametrize("status", [200, 500, 503])
def test_response_other_than_202_or_4xx_is_a_temporary_error(sender, provider_server, status):
    provider_server.replace_response("/kannel", Response("Sending failed.", status))

    with pytest.raises(TemporarySmsError):
        sender.send(phone=PHONE, text="123456")


def test_unreachable_gateway_is_a_temporary_error(sender, provider_server):
    provider_server.stop()

    with pytest.raises(TemporarySmsError):
        sender.send(phone=PHONE, text="123456")

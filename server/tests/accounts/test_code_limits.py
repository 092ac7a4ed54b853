from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from config.settings import sign_in as production_settings
from tests.accounts.helpers import (
    get_wrong_code,
    read_code,
    receive_code,
    request_code,
    verify_code,
)
from tests.factories import UserFactory
from tests.helpers import create_client, get_error
from tests.sms import RecordingSmsSender, list_sms
from zadza.notifications.errors import (
    DeliveryError,
    PermanentDeliveryError,
    UnconfirmedDeliveryError,
)
from zadza.notifications.models import OutboxMessage

PHONE = "+263771234567"
BRITISH_PHONES = [f"+44740012345{digit}" for digit in range(10)]
INDONESIAN_PHONES = ["+62812345678", "+62812345679"]
SATELLITE_PHONE = "+881612345678"

pytestmark = pytest.mark.django_db


@pytest.fixture
def break_gateway(monkeypatch):
    def set_error(error_class):
        def raise_error(*args, **kwargs):
            raise error_class

        monkeypatch.setattr(RecordingSmsSender, "send", raise_error)

    return set_error


@pytest.fixture
def foreign_budget(settings, clock):
    """Allows 5 foreign codes, of which 4 to new numbers. It is 22:00 in Harare."""
    clock.move_to(datetime.fromisoformat("2027-03-01T22:00+02:00"), tick=False)
    settings.ALERT_EMAILS = ["operations@zadza.example"]
    budget = {"price": Decimal("0.20"), "daily_cap": Decimal("1.00")}
    settings.CODE_BUDGETS = {**settings.CODE_BUDGETS, "foreign": budget}
    for phone in BRITISH_PHONES[:4]:
        assert request_code(phone).status_code == 200


def get_delivery_status(response):
    path = f"/auth/otp/deliveries/{response.json()['codeId']}"
    return create_client().get(path).json()["status"]


def test_resend_within_30_seconds_names_the_current_code():
    code_id = request_code(PHONE).json()["codeId"]

    body = request_code(PHONE).json()

    assert (body["code"], body["details"]["codeId"]) == ("otp_resend_too_soon", code_id)


def test_a_code_with_no_attempts_left_is_replaced_within_30_seconds():
    wrong_code = get_wrong_code(receive_code(PHONE))
    for _ in range(5):
        verify_code(PHONE, wrong_code)

    assert verify_code(PHONE, receive_code(PHONE)).status_code == 200


@pytest.mark.parametrize(
    ("interval", "max_count", "expected_wait"),
    [
        (timedelta(minutes=1), 5, timedelta(minutes=55)),
        (timedelta(hours=1), 15, timedelta(hours=9)),
    ],
)
def test_hourly_and_daily_limits_state_their_wait(clock, interval, max_count, expected_wait):
    for _ in range(max_count):
        receive_code(PHONE)
        clock.shift(interval)

    body = request_code(PHONE).json()

    assert body["code"] == "otp_request_limit"
    assert body["details"]["retryAfterSeconds"] == pytest.approx(expected_wait.seconds, abs=30)


@pytest.mark.parametrize("error_class", [DeliveryError, PermanentDeliveryError])
def test_failed_sends_do_not_count_against_the_number(clock, break_gateway, error_class):
    break_gateway(error_class)
    for _ in range(5):
        request_code(PHONE)
        list_sms(PHONE)
        clock.shift(timedelta(minutes=1))

    assert request_code(PHONE).status_code == 200


def test_unsent_codes_count_once_someone_guesses_them(clock):
    for _ in range(5):
        request_code(PHONE)
        verify_code(PHONE, "000000")
        clock.shift(timedelta(minutes=1))

    assert get_error(request_code(PHONE)) == (429, "otp_request_limit")


def test_resend_withdraws_the_unsent_code(clock):
    request_code(PHONE)
    clock.shift(timedelta(seconds=30))
    request_code(PHONE)

    assert len(list_sms(PHONE)) == 1


def test_delivery_is_sending_until_the_gateway_accepts():
    response = request_code(PHONE)
    first_status = get_delivery_status(response)
    list_sms(PHONE)

    assert (first_status, get_delivery_status(response)) == ("sending", "sent")


def test_refused_delivery_is_reported(break_gateway):
    break_gateway(PermanentDeliveryError)
    response = request_code(PHONE)
    list_sms(PHONE)

    assert get_delivery_status(response) == "failed"


@pytest.mark.parametrize("elapsed_minutes", [0, 5])
def test_delivery_with_no_gateway_response_is_unconfirmed(break_gateway, clock, elapsed_minutes):
    break_gateway(UnconfirmedDeliveryError)
    response = request_code(PHONE)
    list_sms(PHONE)

    clock.shift(timedelta(minutes=elapsed_minutes))

    assert get_delivery_status(response) == "unconfirmed"


def test_default_address_limit_admits_500_people():
    assert production_settings.CODES_PER_ADDRESS_PER_HOUR >= 500


def test_address_limit_counts_only_accepted_requests(settings):
    settings.CODES_PER_ADDRESS_PER_HOUR = 2
    phones = [PHONE, PHONE, SATELLITE_PHONE, "+263771234568", "+263771234569"]

    responses = [request_code(phone) for phone in phones]

    assert responses[3].status_code == 200
    assert get_error(responses[4]) == (429, "otp_address_limit")


@pytest.mark.parametrize("phone", [INDONESIAN_PHONES[0], SATELLITE_PHONE])
def test_country_outside_the_list_gets_no_code(phone):
    assert get_error(request_code(phone)) == (400, "country_not_supported")


class TestCountryOutsideTheListWithACustomer:
    """Each test compares the customer's number with one that has no account."""

    @pytest.fixture
    def responses(self):
        UserFactory(phone=INDONESIAN_PHONES[0])
        return [request_code(phone) for phone in INDONESIAN_PHONES]

    def test_only_the_customer_gets_an_sms(self, responses):
        assert [len(list_sms(phone)) for phone in INDONESIAN_PHONES] == [1, 0]

    def test_delivery_status_is_the_same(self, responses):
        assert [get_delivery_status(response) for response in responses] == ["customers_only"] * 2

    def test_wrong_code_gets_the_same_refusal(self, responses):
        code = get_wrong_code(read_code(INDONESIAN_PHONES[0]))

        errors = [get_error(verify_code(phone, code)) for phone in INDONESIAN_PHONES]

        assert errors == [(400, "otp_incorrect")] * 2


@pytest.mark.usefixtures("foreign_budget")
class TestDailyCap:
    def test_customers_get_the_rest_of_the_cap(self):
        phones = [BRITISH_PHONES[4], UserFactory(phone=BRITISH_PHONES[5]).phone]

        statuses = [get_delivery_status(request_code(phone)) for phone in phones]

        assert statuses == ["customers_only"] * 2
        assert [len(list_sms(phone)) for phone in phones] == [0, 1]

    def test_every_number_waits_until_midnight_at_the_cap(self):
        request_code(UserFactory(phone=BRITISH_PHONES[4]).phone)

        body = request_code(UserFactory(phone=BRITISH_PHONES[5]).phone).json()

        assert (body["code"], body["details"]["retryAfterSeconds"]) == ("otp_daily_cap", 7200)

    def test_local_numbers_have_their_own_cap(self):
        assert request_code(PHONE).status_code == 200

    def test_operators_are_alerted_once(self):
        request_code(UserFactory(phone=BRITISH_PHONES[4]).phone)

        assert OutboxMessage.objects.filter(channel="mail").count() == 1

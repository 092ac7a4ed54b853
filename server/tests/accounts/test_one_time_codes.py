from datetime import timedelta

import pytest

from tests.helpers import create_client, get_error, run_concurrently, transactional
from tests.sms import list_sms
from zadza.accounts.models import OneTimeCode

PHONE = "+263771234567"

pytestmark = pytest.mark.django_db


def request_code(phone=PHONE):
    return create_client().post("/auth/otp/request", {"phone": phone})


def verify_code(code, phone=PHONE):
    return create_client().post("/auth/otp/verify", {"phone": phone, "code": code})


def receive_code(phone=PHONE):
    request_code(phone)
    return list_sms(phone)[-1][:6]


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_correct_code_signs_a_new_user_in():
    token = verify_code(receive_code()).json()["token"]

    response = create_client().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["phone"] == PHONE


def test_returning_user_gets_the_same_account(user):
    assert verify_code(receive_code(user.phone), user.phone).json()["user"]["id"] == str(user.id)


def test_code_and_number_are_read_as_people_type_them():
    code = receive_code()

    assert verify_code(f"{code[:3]} {code[3:]}", "077 123 4567").status_code == 200


def test_response_does_not_reveal_an_account(user):
    assert request_code(user.phone).json() == request_code(PHONE).json()


def test_invalid_number_is_named():
    assert "valid mobile number" in request_code("0771").json()["fields"]["phone"]


def test_code_is_stored_hashed():
    assert receive_code() not in OneTimeCode.objects.get().code_hash


def test_wrong_code_reports_the_tries_left():
    body = verify_code(get_wrong_code(receive_code())).json()

    assert (body["code"], body["details"]) == ("otp_incorrect", {"attemptsLeft": 4})


def test_code_works_only_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "otp_expired")


def test_code_expires_after_5_minutes(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=5))

    assert get_error(verify_code(code)) == (400, "otp_expired")


def test_correct_code_is_refused_after_5_wrong_ones():
    code = receive_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert get_error(verify_code(code)) == (400, "otp_attempts_exceeded")


@transactional
def test_concurrent_guesses_cannot_exceed_5_tries():
    wrong_code = get_wrong_code(receive_code())

    responses = run_concurrently(*[lambda: verify_code(wrong_code)] * 10)

    assert [response.json()["code"] for response in responses].count("otp_incorrect") == 5


def test_resend_is_refused_within_30_seconds():
    request_code()

    assert get_error(request_code()) == (429, "otp_resend_too_soon")


def test_resend_invalidates_the_previous_code(clock):
    first_code = receive_code()
    clock.shift(timedelta(seconds=30))
    request_code()

    assert get_error(verify_code(first_code)) == (400, "otp_incorrect")


@pytest.mark.parametrize(
    ("interval", "max_count"), [(timedelta(minutes=1), 5), (timedelta(hours=1), 15)]
)
def test_codes_are_limited_by_hour_and_by_day(clock, interval, max_count):
    for _ in range(max_count):
        receive_code()
        clock.shift(interval)

    assert get_error(request_code()) == (429, "otp_request_limit")
    assert len(list_sms(PHONE)) == max_count


def test_codes_are_limited_by_address(settings):
    settings.ADDRESS_RATE_LIMITS = {"one_time_codes": (1, 10**9)}
    request_code("+263771234568")

    assert get_error(request_code()) == (429, "rate_limited")

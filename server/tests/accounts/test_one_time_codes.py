from datetime import timedelta
from uuid import uuid4

import pytest

from tests.accounts.helpers import (
    create_token_client,
    get_session_id,
    get_wrong_code,
    receive_code,
    request_code,
    verify_code,
)
from tests.helpers import create_client, get_error, run_concurrently, transactional
from zadza.accounts.models import SmsCode

PHONE = "+263771234567"
EXPIRED = (400, "otp_expired")

pytestmark = pytest.mark.django_db


def test_correct_code_signs_a_new_user_in():
    token = verify_code(PHONE, receive_code(PHONE)).json()["token"]

    assert create_token_client(token).get("/me").json()["phone"] == PHONE


def test_returning_user_gets_the_same_account(user):
    assert verify_code(user.phone, receive_code(user.phone)).json()["user"]["id"] == str(user.id)


def test_new_account_gets_the_phones_language():
    assert verify_code(PHONE, receive_code(PHONE), language="nd").json()["user"]["language"] == "nd"


def test_existing_account_keeps_its_language(user):
    response = verify_code(user.phone, receive_code(user.phone), language="nd")

    assert response.json()["user"]["language"] == "en"


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f"{code[:3]} {code[3:]}",
        lambda code: f"{code}.",
        lambda code: "".join(chr(ord("\N{FULLWIDTH DIGIT ZERO}") + int(digit)) for digit in code),
    ],
)
def test_code_and_number_are_read_as_people_type_them(format_code):
    assert verify_code("077 123 4567", format_code(receive_code(PHONE))).status_code == 200


def test_response_does_not_reveal_an_account(user):
    first_body, second_body = request_code(user.phone).json(), request_code(PHONE).json()

    assert first_body | {"codeId": None} == second_body | {"codeId": None}


def test_invalid_number_is_named():
    assert "valid mobile number" in request_code("0771").json()["fields"]["phone"]


def test_code_is_stored_hashed():
    assert receive_code(PHONE) not in SmsCode.objects.get().code_hash


def test_wrong_code_reports_the_tries_left():
    body = verify_code(PHONE, get_wrong_code(receive_code(PHONE))).json()

    assert (body["code"], body["details"]) == ("otp_incorrect", {"attemptsLeft": 4})


@pytest.mark.parametrize("second_fields", [{}, {"installationId": uuid4()}])
def test_used_code_signs_no_other_phone_in(second_fields):
    code = receive_code(PHONE)
    verify_code(PHONE, code, installationId=uuid4())

    assert get_error(verify_code(PHONE, code, **second_fields)) == EXPIRED


def test_repeated_sign_in_returns_the_same_session():
    code, installation_id = receive_code(PHONE), uuid4()

    first_client, second_client = (
        create_token_client(
            verify_code(PHONE, code, installationId=installation_id).json()["token"]
        )
        for _ in range(2)
    )

    assert get_session_id(first_client) == get_session_id(second_client)


def test_used_code_does_not_restore_an_ended_session():
    code, installation_id = receive_code(PHONE), uuid4()
    token = verify_code(PHONE, code, installationId=installation_id).json()["token"]
    create_token_client(token).post("/auth/sign-out")

    assert get_error(verify_code(PHONE, code, installationId=installation_id)) == EXPIRED


def test_code_expires_after_5_minutes(clock):
    code = receive_code(PHONE)
    clock.shift(timedelta(minutes=5))

    assert get_error(verify_code(PHONE, code)) == EXPIRED


def verify_code_with_key(code):
    body = {"phone": PHONE, "code": code}
    return create_client().post("/auth/otp/verify", body, headers={"Idempotency-Key": "key"})


def test_repeated_request_with_a_wrong_code_counts_once():
    wrong_code = get_wrong_code(receive_code(PHONE))
    verify_code_with_key(wrong_code)

    assert verify_code_with_key(wrong_code).json()["details"] == {"attemptsLeft": 4}


def test_another_wrong_code_counts_under_the_same_idempotency_key():
    code = receive_code(PHONE)
    first_code, second_code = sorted({"111111", "222222", "333333"} - {code})[:2]
    verify_code_with_key(first_code)

    assert verify_code_with_key(second_code).json()["details"] == {"attemptsLeft": 3}


def test_correct_code_is_refused_after_5_wrong_ones():
    code = receive_code(PHONE)
    for _ in range(5):
        verify_code(PHONE, get_wrong_code(code))

    assert get_error(verify_code(PHONE, code)) == (400, "otp_attempts_exceeded")


@transactional
def test_concurrent_guesses_cannot_exceed_5_tries():
    wrong_code = get_wrong_code(receive_code(PHONE))

    responses = run_concurrently(*[lambda: verify_code(PHONE, wrong_code)] * 10)

    assert [response.json()["code"] for response in responses].count("otp_incorrect") == 5


def test_code_that_a_resend_replaced_says_so(clock):
    first_code = receive_code(PHONE)
    clock.shift(timedelta(seconds=30))
    request_code(PHONE)

    assert get_error(verify_code(PHONE, first_code)) == (400, "otp_replaced")

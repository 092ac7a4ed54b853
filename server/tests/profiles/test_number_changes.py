from functools import partial

import pytest

from tests.accounts.authenticator import create_assertion, create_authenticator, register_passkey
from tests.accounts.helpers import get_wrong_code, read_code, receive_code, verify_code
from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    create_client,
    get_error,
    reload_instance,
    run_concurrently,
    sum_usable_litres,
    transactional,
)
from tests.sms import list_sms
from zadza.accounts.sessions import set_suspension
from zadza.transfers.closing import expire_due_transfers

NEW_PHONE = "+263712345678"


def receive_number_code(client, phone):
    client.post("/me/number/codes", {"phone": phone})
    return read_code(phone)


@pytest.fixture
def body(user, client):
    """A valid request, with a code from each number."""
    return {
        "phone": NEW_PHONE,
        "newNumberCode": receive_number_code(client, NEW_PHONE),
        "oldNumberCode": receive_number_code(client, user.phone),
    }


def test_new_number_signs_in_to_the_same_account(user, client, body):
    client.post("/me/number", body)

    assert verify_code(NEW_PHONE, receive_code(NEW_PHONE)).json()["user"]["id"] == str(user.id)


def test_old_number_is_told(user, client, body):
    client.post("/me/number", body)

    assert "moved to the number ending in 678" in list_sms(user.phone)[-1]


def test_repeated_request_reports_its_success(client, body):
    assert [client.post("/me/number", body).status_code for _ in range(2)] == [200, 200]


@transactional
def test_concurrent_repeat_reports_its_success(user, body):
    requests = [partial(create_client(user).post, "/me/number", body) for _ in range(2)]

    assert [response.status_code for response in run_concurrently(*requests)] == [200, 200]


def test_passkey_replaces_the_old_numbers_code(client, body):
    authenticator = create_authenticator()
    register_passkey(client, authenticator)
    del body["oldNumberCode"]

    response = client.post("/me/number", {**body, "credential": create_assertion(authenticator)})

    assert response.json()["phone"] == NEW_PHONE


def test_new_numbers_code_alone_is_refused(client, body):
    del body["oldNumberCode"]

    assert get_error(client.post("/me/number", body)) == (400, "invalid_input")


@pytest.mark.parametrize("field", ["newNumberCode", "oldNumberCode"])
def test_wrong_code_is_named_and_uses_up_neither(client, body, field):
    refusal = client.post("/me/number", {**body, field: get_wrong_code(body[field])}).json()

    assert (refusal["code"], list(refusal["fields"])) == ("otp_incorrect", [field])
    assert client.post("/me/number", body).status_code == 200


def test_wrong_attempts_count_with_an_idempotency_key(client, body):
    wrong_body = {**body, "oldNumberCode": get_wrong_code(body["oldNumberCode"])}
    for index in range(5):
        client.post("/me/number", wrong_body, headers={"Idempotency-Key": f"key-{index}"})

    assert get_error(client.post("/me/number", body)) == (400, "otp_attempts_exceeded")


@pytest.mark.parametrize("field_name", ["newNumberCode", "oldNumberCode"])
def test_repeated_request_with_a_wrong_code_counts_once(client, body, field_name):
    wrong_body = {**body, field_name: get_wrong_code(body[field_name])}
    client.post("/me/number", wrong_body, headers={"Idempotency-Key": "key"})

    response = client.post("/me/number", wrong_body, headers={"Idempotency-Key": "key"})

    assert response.json()["details"] == {"attemptsLeft": 4}


def test_number_change_code_does_not_sign_in(user, body):
    assert get_error(verify_code(user.phone, body["oldNumberCode"])) == (400, "otp_expired")


def test_number_of_another_account_is_refused(user, client, body):
    UserFactory(phone=NEW_PHONE)

    assert get_error(client.post("/me/number", body)) == (409, "number_in_use")
    assert reload_instance(user).phone == user.phone


def test_fuel_waiting_for_the_old_number_is_claimed(user, client, body):
    sender = UserFactory()
    transfer = {"passId": buy_pass(sender).id, "litres": "20", "toPhone": user.phone}
    create_client(sender).post("/transfers", transfer)

    client.post("/me/number", body)

    assert sum_usable_litres(user) == 20


def test_waiting_fuel_of_a_suspended_sender_returns_to_them(user, client, body):
    sender = UserFactory()
    transfer = {"passId": buy_pass(sender, litres=20).id, "litres": "20", "toPhone": user.phone}
    create_client(sender).post("/transfers", transfer)
    set_suspension(sender.id, is_suspended=True)

    client.post("/me/number", body)
    expire_due_transfers()

    assert sum_usable_litres(sender) == 20

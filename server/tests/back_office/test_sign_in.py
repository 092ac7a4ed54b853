from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from dev.demo_data.operators import DEMO_PASSWORD, create_operator, issue_operator_code
from tests.back_office.helpers import OPERATOR_BACKEND, run_operation
from zadza.back_office.access.roles import SUPPORT


@pytest.fixture(autouse=True)
def operator(db):
    return create_operator("rudo", SUPPORT)


def sign_in(client=None, headers=None, **overrides):
    values = {"username": "rudo", "password": DEMO_PASSWORD, **overrides}
    if "otp_token" not in values:
        values["otp_token"] = issue_operator_code("rudo")
    return (client or Client()).post("/admin/login/", values, headers=headers)


def is_signed_in(client):
    return client.get("/admin/").status_code == 200


def test_a_password_and_a_code_sign_in():
    assert is_signed_in(sign_in().client)


def test_the_case_of_the_username_and_spaces_in_the_code_make_no_difference():
    code = issue_operator_code("rudo")

    response = sign_in(username=" Rudo ", otp_token=f"{code[:3]} {code[3:]}")

    assert is_signed_in(response.client)


@pytest.mark.parametrize("values", [{"password": "wrong"}, {"otp_token": "x"}, {"otp_token": ""}])
def test_one_factor_is_not_enough(values):
    assert not is_signed_in(sign_in(**values).client)


def test_a_session_without_the_second_factor_is_refused(operator):
    client = Client()
    client.force_login(operator, OPERATOR_BACKEND)

    assert not is_signed_in(client)


def test_a_code_works_only_once():
    code = issue_operator_code("rudo")
    sign_in(otp_token=code)

    assert not is_signed_in(sign_in(otp_token=code).client)


@pytest.mark.parametrize("values", [{"password": "wrong"}, {"otp_token": "x"}])
def test_five_failures_of_either_factor_lock_the_operator_out(values):
    for _ in range(5):
        sign_in(**values)

    response = sign_in()

    assert (response.status_code, is_signed_in(response.client)) == (429, False)


def test_the_refusal_of_a_throttled_code_names_that_cause(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    code = issue_operator_code("rudo")
    sign_in(otp_token="x")

    assert "too soon after a wrong code" in sign_in(otp_token=code).text


def test_a_lockout_ends_after_15_minutes(clock):
    for _ in range(5):
        sign_in(password="wrong")
    clock.shift(timedelta(minutes=16))

    assert is_signed_in(sign_in().client)


def test_a_lockout_applies_to_the_client_and_not_to_the_proxy(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    for _ in range(5):
        sign_in(password="wrong", headers={"X-Forwarded-For": "192.0.2.1"})

    response = sign_in(headers={"X-Forwarded-For": "192.0.2.2"})

    assert is_signed_in(response.client)


def test_a_deactivated_operator_is_signed_out(operator):
    client = sign_in().client
    operator.is_active = False
    operator.save()

    assert not is_signed_in(client)


def test_a_changed_password_is_confirmed_on_the_dashboard(support):
    password = "correct horse battery"
    values = {"old_password": DEMO_PASSWORD, "new_password1": password, "new_password2": password}

    response = support.post("/admin/password_change/", values, follow=True)

    assert "Your password is changed." in response.text


def test_sign_in_needs_a_csrf_token():
    assert sign_in(Client(enforce_csrf_checks=True)).status_code == 403


def test_an_operation_needs_a_csrf_token(fuel_pass):
    client = Client(enforce_csrf_checks=True)
    client.cookies = sign_in().client.cookies

    assert run_operation(client, fuel_pass, "refund").status_code == 403

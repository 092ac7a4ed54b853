from datetime import timedelta

import pytest

from tests.accounts.helpers import (
    create_restricted_client,
    get_end_reason,
    get_session_id,
    receive_code,
    sign_in_by_sms,
    verify_code,
)
from tests.helpers import (
    build_deadline,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    sum_usable_litres,
)
from zadza.accounts.sessions import set_suspension

UNAVAILABLE = (403, "freeze_unavailable")


@pytest.fixture
def revoked_token(user):
    """The token of a session that a restricted one signed out."""
    client = sign_in_by_sms(user)
    create_restricted_client(user).delete(f"/me/sessions/{get_session_id(client)}")
    return client.token


def freeze_with_token(token):
    return create_client().post("/auth/freeze", {"token": token})


def test_restricted_session_can_freeze_every_session(user, client):
    new_client = create_restricted_client(user)

    new_client.post("/me/freeze")

    assert [get_end_reason(client), get_end_reason(new_client)] == ["account_frozen"] * 2


def test_frozen_account_refuses_sign_in(user, client):
    client.post("/me/freeze")

    assert get_error(verify_code(user.phone, receive_code(user.phone))) == (403, "account_frozen")


def test_freeze_stops_a_code_that_was_already_shown(user, client, fuel_pass, attendant):
    pass_code = issue_pass_code(fuel_pass)

    client.post("/me/freeze")

    assert post_redemption(attendant, pass_code, 5).status_code == 409
    assert sum_usable_litres(user) == 20


def test_support_reopens_a_frozen_account(user, client):
    client.post("/me/freeze")

    set_suspension(user.id, is_suspended=False)

    assert sign_in_by_sms(user).get("/me").status_code == 200


def test_phone_signed_out_by_a_new_one_can_still_freeze(user, revoked_token):
    responses = [freeze_with_token(revoked_token) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert reload_instance(user).frozen_at is not None


def test_revoked_token_freezes_after_the_action_deadline(user, revoked_token):
    headers = {"Action-Deadline": build_deadline(minutes=-5)}

    create_client().post("/auth/freeze", {"token": revoked_token}, headers=headers)

    assert reload_instance(user).frozen_at is not None


def test_revoked_token_cannot_freeze_after_7_days(revoked_token, clock):
    clock.shift(timedelta(days=7, seconds=1))

    assert get_error(freeze_with_token(revoked_token)) == UNAVAILABLE


def test_revoked_token_cannot_freeze_a_reopened_account(user, revoked_token):
    freeze_with_token(revoked_token)
    set_suspension(user.id, is_suspended=False)

    assert get_error(freeze_with_token(revoked_token)) == UNAVAILABLE


def test_freezing_an_account_that_an_operator_suspended_is_refused(user, revoked_token):
    set_suspension(user.id, is_suspended=True)

    assert get_error(freeze_with_token(revoked_token)) == (403, "account_suspended")


def test_phone_signed_out_by_a_trusted_one_cannot_freeze(user):
    client = sign_in_by_sms(user)
    create_client(user).delete(f"/me/sessions/{get_session_id(client)}")

    assert get_error(freeze_with_token(client.token)) == UNAVAILABLE


def test_repeated_freeze_is_told_that_the_account_is_frozen(client):
    client.post("/me/freeze")

    assert client.post("/me/freeze").json()["details"] == {"reason": "account_frozen"}

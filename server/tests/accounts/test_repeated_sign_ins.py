"""An app repeats a sign-in by passkey or identity whose response was lost."""

import pytest

from tests.accounts.authenticator import create_assertion
from tests.accounts.social import get_credential, link
from tests.helpers import create_client, get_error
from zadza.accounts.challenges import CHALLENGE_LIFETIME
from zadza.accounts.models import SessionEndReason
from zadza.accounts.sessions import end_sessions, find_session

EXPIRED = (400, "challenge_expired")


def post_sign_in(method, body, key="lost-response"):
    return create_client().post(f"/auth/{method}/verify", body, headers={"Idempotency-Key": key})


@pytest.fixture
def passkey_body(authenticator):
    return {"credential": create_assertion(authenticator)}


def test_repeated_passkey_sign_in_returns_its_session(passkey_body):
    tokens = [post_sign_in("passkeys", passkey_body).json()["token"] for _ in range(2)]

    assert find_session(tokens[0]).id == find_session(tokens[1]).id


def test_repeated_identity_sign_in_returns_its_session(identity_provider, client):
    link(client, identity_provider, "google")
    body = get_credential(identity_provider, "google")

    tokens = [post_sign_in("social", body).json()["session"]["token"] for _ in range(2)]

    assert find_session(tokens[0]).id == find_session(tokens[1]).id


def test_repeated_first_sign_in_returns_its_ticket(identity_provider):
    body = get_credential(identity_provider, "google")
    ticket = post_sign_in("social", body).json()["identityTicket"]

    assert post_sign_in("social", body).json()["identityTicket"] == ticket


def test_used_credential_is_refused_under_another_key(passkey_body):
    post_sign_in("passkeys", passkey_body)

    assert get_error(post_sign_in("passkeys", passkey_body, key="other")) == EXPIRED


def test_repeat_does_not_restore_an_ended_session(user, passkey_body):
    post_sign_in("passkeys", passkey_body)
    end_sessions(user.id, SessionEndReason.SIGNED_OUT)

    assert get_error(post_sign_in("passkeys", passkey_body)) == EXPIRED


def test_result_expires(passkey_body, clock):
    post_sign_in("passkeys", passkey_body)
    clock.shift(CHALLENGE_LIFETIME)

    assert get_error(post_sign_in("passkeys", passkey_body)) == EXPIRED

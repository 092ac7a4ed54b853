import pytest

from config.settings.sign_in import build_android_origin
from dev.authenticator import USER_PRESENT
from tests.accounts.authenticator import (
    create_assertion,
    create_authenticator,
    create_registration,
    register_passkey,
    sign_in_with_passkey,
)
from tests.factories import UserFactory
from tests.helpers import create_client, get_error
from zadza.accounts.sessions import find_session

REJECTED = (400, "passkey_rejected")
EXPIRED = (400, "challenge_expired")


def post_assertion(credential):
    return create_client().post("/auth/passkeys/verify", {"credential": credential})


def list_passkeys(client):
    return client.get("/me/passkeys").json()["results"]


def test_passkey_signs_in_to_its_account(user, authenticator):
    body = sign_in_with_passkey(authenticator).json()

    assert find_session(body["token"]).user == user
    assert body["user"]["authProviders"] == ["phone", "passkey"]


def test_replayed_sign_in_challenge_is_refused(authenticator):
    assertion = create_assertion(authenticator)
    assert post_assertion(assertion).status_code == 200

    assert get_error(post_assertion(assertion)) == EXPIRED


def test_replayed_registration_challenge_is_refused(client):
    registration = create_registration(client, create_authenticator())
    client.post("/me/passkeys", registration)

    assert get_error(client.post("/me/passkeys", registration)) == EXPIRED


def test_registration_challenge_of_another_user_is_refused(client):
    registration = create_registration(create_client(UserFactory()), create_authenticator())

    assert get_error(client.post("/me/passkeys", registration)) == EXPIRED


def test_credential_id_cannot_move_to_another_account(authenticator):
    response = register_passkey(create_client(UserFactory()), authenticator)

    assert get_error(response) == (409, "passkey_exists")


def test_signature_from_another_key_is_refused(authenticator):
    authenticator.private_key = create_authenticator().private_key

    assert get_error(sign_in_with_passkey(authenticator)) == REJECTED


def test_assertion_without_user_verification_is_refused(authenticator):
    authenticator.flags = USER_PRESENT

    assert get_error(sign_in_with_passkey(authenticator)) == REJECTED


def test_unlisted_origin_is_refused(authenticator):
    authenticator.origin = "https://zadza.example"

    assert get_error(sign_in_with_passkey(authenticator)) == REJECTED


def test_android_origin_of_a_listed_certificate_is_accepted(authenticator, settings):
    settings.PASSKEY_ORIGINS = [build_android_origin(":".join(["FF"] * 32))]
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert sign_in_with_passkey(authenticator).status_code == 200


@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", [None, 7, "é", "W10", "AAAA"])
def test_malformed_assertion_is_refused(authenticator, field, value):
    assertion = create_assertion(authenticator)
    assertion["response"][field] = value

    assert get_error(post_assertion(assertion)) == REJECTED


@pytest.mark.parametrize("value", [None, "é", "AAAA", "oA"])
def test_malformed_attestation_is_refused(client, value):
    registration = create_registration(client, create_authenticator())
    registration["credential"]["response"]["attestationObject"] = value

    assert get_error(client.post("/me/passkeys", registration)) == REJECTED


def test_removed_passkey_no_longer_signs_in(client, authenticator):
    client.delete(f"/me/passkeys/{list_passkeys(client)[0]['id']}")

    assert get_error(sign_in_with_passkey(authenticator)) == (400, "passkey_unknown")


def test_passkey_can_be_relabelled(client, authenticator):
    client.patch(f"/me/passkeys/{list_passkeys(client)[0]['id']}", {"label": " Work\n phone "})

    assert [passkey["label"] for passkey in list_passkeys(client)] == ["Work phone"]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_passkey_of_another_user_is_not_found(client, authenticator, method):
    send_request = getattr(create_client(UserFactory()), method)

    response = send_request(f"/me/passkeys/{list_passkeys(client)[0]['id']}", {"label": "Mine"})

    assert response.status_code == 404


def test_eleventh_passkey_is_refused(client):
    for _ in range(10):
        register_passkey(client, create_authenticator())

    assert get_error(client.post("/me/passkeys/options")) == (409, "passkey_limit")

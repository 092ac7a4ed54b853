import time
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.fake_services.http import Response
from dev.fake_services.identity import build_claims, sign_id_token
from tests.accounts.social import SUBJECT, get_credential, link, request_nonce, sign_in
from tests.helpers import create_client, get_error, run_concurrently, transactional

pytestmark = pytest.mark.usefixtures("identity_provider")
each_provider = pytest.mark.parametrize("provider", ["google", "apple", "facebook"])

REJECTED = (400, "credential_rejected")
EXPIRED = (400, "challenge_expired")


def sign_in_with_claims(provider, key=None, **overrides):
    claims = build_claims(provider, SUBJECT, request_nonce()) | overrides
    return sign_in({"provider": provider, "idToken": sign_id_token(claims, key)})


@each_provider
def test_token_for_another_client_id_is_refused(provider):
    assert get_error(sign_in_with_claims(provider, aud="another-app")) == REJECTED


@each_provider
def test_token_from_another_issuer_is_refused(provider):
    assert get_error(sign_in_with_claims(provider, iss="https://issuer.example")) == REJECTED


@each_provider
def test_expired_token_is_refused(provider):
    assert get_error(sign_in_with_claims(provider, exp=int(time.time()) - 60)) == REJECTED


@each_provider
def test_token_signed_with_another_key_is_refused(provider):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert get_error(sign_in_with_claims(provider, key)) == REJECTED


@each_provider
@pytest.mark.parametrize("text", ["not a token", "a.b.c", "é.é.é", "W10.W10.W10"])
def test_unreadable_token_is_refused(provider, text):
    assert get_error(sign_in({"provider": provider, "idToken": text})) == REJECTED


@each_provider
@pytest.mark.parametrize("nonce", [None, "0" * 64])
def test_nonce_that_was_not_issued_is_refused(provider, nonce):
    assert get_error(sign_in_with_claims(provider, nonce=nonce)) == EXPIRED


@each_provider
def test_replayed_nonce_is_refused(identity_provider, provider):
    credential = get_credential(identity_provider, provider)
    assert sign_in(credential).status_code == 200

    assert get_error(sign_in(credential)) == EXPIRED


@transactional
def test_concurrent_requests_use_a_nonce_once(identity_provider):
    credential = get_credential(identity_provider, "google")

    responses = run_concurrently(*[lambda: sign_in(credential)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_nonce_expires_after_15_minutes(clock):
    nonce = request_nonce()
    clock.shift(timedelta(minutes=15))

    assert get_error(sign_in_with_claims("google", nonce=nonce)) == EXPIRED


def test_facebook_access_token_signs_in_to_the_linked_account(identity_provider, user, client):
    link(client, identity_provider, "facebook")
    token = identity_provider.issue_access_token(SUBJECT)

    response = sign_in({"provider": "facebook", "accessToken": token})

    assert response.json()["session"]["user"]["id"] == str(user.id)


@pytest.mark.parametrize("overrides", [{"app_id": "2"}, {"is_valid": False}, {"type": "PAGE"}])
def test_facebook_access_token_that_fails_introspection_is_refused(identity_provider, overrides):
    token = identity_provider.issue_access_token(SUBJECT, **overrides)

    assert get_error(sign_in({"provider": "facebook", "accessToken": token})) == REJECTED


def test_google_does_not_accept_an_access_token(identity_provider):
    token = identity_provider.issue_access_token(SUBJECT)

    response = sign_in({"provider": "google", "accessToken": token})

    assert get_error(response) == (400, "invalid_input")


@each_provider
def test_provider_outage_is_reported_as_such(identity_provider, provider_server, provider):
    provider_server.replace_response("/identity/keys", Response("", 503))

    response = sign_in(get_credential(identity_provider, provider))

    assert get_error(response) == (503, "provider_unavailable")


def test_unconfigured_provider_is_not_listed(settings):
    del settings.SIGN_IN_PROVIDERS["apple"]

    response = create_client().get("/auth/social/providers")

    assert response.json() == {"providers": ["google", "facebook"]}


def test_unconfigured_provider_is_refused(settings):
    del settings.SIGN_IN_PROVIDERS["apple"]

    assert get_error(sign_in_with_claims("apple")) == (400, "provider_not_offered")

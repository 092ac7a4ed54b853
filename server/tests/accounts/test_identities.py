import pytest

from dev.fake_services.http import Response
from tests.accounts.social import get_credential, link, sign_in
from tests.factories import UserFactory
from tests.helpers import create_client, get_error
from tests.purchases.drivers import run_commit_hooks
from zadza.accounts.models import User
from zadza.accounts.sessions import find_session, set_suspension


def request_ticket(identity_provider, provider="google"):
    response = sign_in(get_credential(identity_provider, provider))
    return {"identityTicket": response.json()["identityTicket"]}


def test_first_sign_in_creates_no_session_or_account(identity_provider):
    response = sign_in(get_credential(identity_provider, "google"))

    assert response.json()["session"] is None
    assert not User.objects.exists()


@pytest.mark.parametrize("provider", ["google", "apple", "facebook"])
def test_identity_signs_in_once_its_ticket_is_redeemed(identity_provider, user, client, provider):
    client.post("/me/identity-tickets", request_ticket(identity_provider, provider))

    session = sign_in(get_credential(identity_provider, provider)).json()["session"]

    assert find_session(session["token"]).user == user
    assert session["user"]["authProviders"] == ["phone", provider]


def test_ticket_is_accepted_once(identity_provider, client):
    ticket = request_ticket(identity_provider)
    client.post("/me/identity-tickets", ticket)

    response = create_client(UserFactory()).post("/me/identity-tickets", ticket)

    assert get_error(response) == (400, "challenge_expired")


def test_another_subject_with_the_same_email_does_not_match(identity_provider, client):
    link(client, identity_provider, "google", "first-subject")

    response = sign_in(get_credential(identity_provider, "google", "second-subject"))

    assert response.json()["session"] is None


def test_same_subject_at_another_provider_does_not_match(identity_provider, client):
    link(client, identity_provider, "google")

    assert sign_in(get_credential(identity_provider, "facebook")).json()["session"] is None


def test_identity_of_another_account_cannot_be_linked(identity_provider, client):
    link(create_client(UserFactory()), identity_provider, "google")

    assert get_error(link(client, identity_provider, "google")) == (409, "identity_in_use")


def test_account_has_one_identity_for_each_provider(identity_provider, client):
    link(client, identity_provider, "google", "first-subject")

    response = link(client, identity_provider, "google", "second-subject")

    assert get_error(response) == (409, "provider_already_linked")


def test_unlinked_identity_no_longer_signs_in(identity_provider, client):
    link(client, identity_provider, "google")

    client.delete("/me/identities/google")

    assert sign_in(get_credential(identity_provider, "google")).json()["session"] is None


def test_suspended_account_cannot_sign_in(identity_provider, user, client):
    link(client, identity_provider, "google")
    set_suspension(user.id, is_suspended=True)

    response = sign_in(get_credential(identity_provider, "google"))

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.parametrize("path", ["/me/identities/apple", "/me"])
def test_unlinking_or_deletion_revokes_the_apple_token(identity_provider, client, path):
    client.post("/me/identity-tickets", request_ticket(identity_provider, "apple"))
    assert len(identity_provider.refresh_tokens) == 1

    with run_commit_hooks():
        client.delete(path)

    assert identity_provider.refresh_tokens == set()


def test_failed_apple_code_exchange_does_not_block_linking(
    identity_provider, provider_server, client
):
    provider_server.replace_response("/auth/token", Response("", 503))

    assert link(client, identity_provider, "apple").json()["authProviders"] == ["phone", "apple"]


def test_repeated_link_reports_its_success(client, identity_provider):
    credential = get_credential(identity_provider, "google")
    headers = {"Idempotency-Key": "link-1"}

    responses = [client.post("/me/identities", credential, headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]

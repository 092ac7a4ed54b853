from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from django.utils.dateparse import parse_datetime

from tests.accounts import social
from tests.accounts.authenticator import sign_in_with_passkey
from tests.accounts.helpers import (
    create_restricted_client,
    get_end_reason,
    get_security_status,
    get_session_id,
    sign_in_by_sms,
)
from tests.factories import UserFactory
from tests.helpers import create_client, get_error
from zadza.accounts.sessions import set_suspension
from zadza.common.times import get_day_start


def list_sessions(client):
    return client.get("/me/sessions").json()["results"]


def test_list_has_the_users_sessions_and_marks_the_current_one(user, client):
    create_client(user)
    create_client(UserFactory())

    assert [session["isCurrent"] for session in list_sessions(client)] == [False, True]


def test_last_use_has_the_date_of_a_request_just_after_midnight(user, clock):
    midnight = get_day_start(timezone.localdate() + timedelta(days=1))
    clock.move_to(midnight - timedelta(minutes=5))
    client = create_client(user)
    clock.shift(timedelta(minutes=10))

    [session] = list_sessions(client)

    assert parse_datetime(session["renewedAt"]) > midnight


def test_revoked_session_is_refused_at_once(user, client):
    other_client = create_client(user)

    client.delete(f"/me/sessions/{list_sessions(client)[0]['id']}")

    assert get_error(other_client.get("/me")) == (401, "session_expired")
    assert client.get("/me").status_code == 200


def test_session_of_another_user_is_not_found(client):
    [session] = list_sessions(create_client(UserFactory()))

    assert client.delete(f"/me/sessions/{session['id']}").status_code == 404


def test_revoked_session_is_told_why(user, client):
    create_client(user).delete(f"/me/sessions/{get_session_id(client)}")

    assert get_end_reason(client) == "revoked"


def test_repeated_revocation_reports_its_success(user, client):
    path = f"/me/sessions/{get_session_id(create_client(user))}"
    headers = {"Idempotency-Key": str(uuid4())}

    assert [client.delete(path, headers=headers).status_code for _ in range(2)] == [204, 204]


def test_earlier_phone_is_alerted_to_a_sign_in(user, client):
    sign_in_by_sms(user, deviceName="itel A70")

    [session] = get_security_status(client)["unreviewedSessions"]

    assert (session["deviceName"], session["signInMethod"]) == ("itel A70", "phone")


def test_new_phone_is_not_alerted_to_earlier_ones(user, client):
    sign_in_by_sms(user)

    assert get_security_status(sign_in_by_sms(user))["unreviewedSessions"] == []


def test_approval_ends_the_alert(user, client):
    client.post(f"/me/sessions/{get_session_id(sign_in_by_sms(user))}/approve")

    assert get_security_status(client)["unreviewedSessions"] == []


class TestSignInThatSignedOut:
    @pytest.fixture
    def session_id(self, user, client):
        new_client = sign_in_by_sms(user)
        session_id = get_session_id(new_client)
        new_client.post("/auth/sign-out")
        return session_id

    def test_earlier_phone_is_still_alerted(self, client, session_id):
        [session] = get_security_status(client)["unreviewedSessions"]

        assert (session["id"], session["hasEnded"]) == (session_id, True)

    @pytest.mark.parametrize(("method", "suffix"), [("delete", ""), ("post", "/approve")])
    def test_either_answer_ends_the_alert(self, client, session_id, method, suffix):
        getattr(client, method)(f"/me/sessions/{session_id}{suffix}")

        assert get_security_status(client)["unreviewedSessions"] == []

    def test_later_phone_cannot_end_the_alert(self, user, session_id):
        assert sign_in_by_sms(user).delete(f"/me/sessions/{session_id}").status_code == 404


class TestLostPhone:
    @pytest.fixture
    def new_client(self, user, client, authenticator, identity_provider):
        """A restricted session that has reported `client`'s phone lost."""
        social.link(client, identity_provider, "google")
        new_client = create_restricted_client(user)
        response = new_client.post("/me/lost-phone", {"sessionIds": [get_session_id(client)]})
        assert response.status_code == 204
        return new_client

    def test_phone_is_signed_out(self, client, new_client):
        assert get_end_reason(client) == "revoked_by_new_phone"

    def test_passkey_cannot_sign_in(self, new_client, authenticator):
        assert get_error(sign_in_with_passkey(authenticator)) == (403, "passkey_blocked")

    def test_identity_cannot_sign_in(self, new_client, identity_provider):
        response = social.sign_in(social.get_credential(identity_provider, "google"))

        assert get_error(response) == (403, "identity_blocked")

    def test_profile_lists_the_blocked_methods_apart(self, new_client):
        profile = new_client.get("/me").json()

        assert profile["authProviders"] == ["phone"]
        assert profile["security"]["blockedProviders"] == ["google"]

    def test_linking_again_unblocks_the_identity(self, user, new_client, identity_provider):
        social.link(create_client(user), identity_provider, "google")

        assert social.sign_in(social.get_credential(identity_provider, "google")).status_code == 200


class TestReinstatedAccount:
    @pytest.fixture(autouse=True)
    def freeze_and_reinstate(self, user, client, authenticator, identity_provider):
        social.link(client, identity_provider, "google")
        client.post("/me/freeze")
        set_suspension(user.id, is_suspended=False)

    def test_earlier_phone_is_not_told_that_it_is_frozen(self, client):
        assert "details" not in client.get("/me").json()

    def test_earlier_passkey_cannot_sign_in(self, authenticator):
        assert get_error(sign_in_with_passkey(authenticator)) == (403, "passkey_blocked")

    def test_earlier_identity_cannot_sign_in(self, identity_provider):
        response = social.sign_in(social.get_credential(identity_provider, "google"))

        assert get_error(response) == (403, "identity_blocked")

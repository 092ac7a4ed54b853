from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.demo_data.accounts import MOTORIST_PHONE
from dev.fixtures import grant_credit
from tests.accounts.authenticator import (
    create_assertion,
    create_authenticator,
    register_passkey,
    sign_in_with_passkey,
)
from tests.accounts.helpers import (
    create_restricted_client,
    create_token_client,
    get_security_status,
    get_session_id,
    sign_in_by_sms,
)
from tests.factories import UserFactory
from tests.helpers import create_client, get_error, run_concurrently, transactional
from tests.sms import list_sms
from zadza.accounts.restrictions import consume_allowance, get_remaining_allowance
from zadza.common.errors import ForbiddenError

RESTRICTED = (403, "session_restricted")


def get_reason(client):
    restriction = get_security_status(client)["restriction"]
    return restriction and restriction["reason"]


def approve_with_passkey(client, authenticator):
    return client.post("/me/passkey-approval", {"credential": create_assertion(authenticator)})


def test_only_session_is_not_restricted(user, fuel_pass):
    assert get_reason(sign_in_by_sms(user)) is None


def test_another_live_session_restricts(user, client):
    assert get_reason(sign_in_by_sms(user)) == "other_session"


def test_earlier_session_of_the_same_installation_is_replaced(user):
    installation_id = uuid4()
    first_client = sign_in_by_sms(user, installationId=installation_id)

    assert get_reason(sign_in_by_sms(user, installationId=installation_id)) is None
    assert first_client.get("/me").status_code == 401


def test_passkey_restricts(user, client, authenticator):
    client.post("/auth/sign-out")

    assert get_reason(sign_in_by_sms(user)) == "passkey"


def test_dormant_account_with_fuel_is_restricted(user, client, fuel_pass, clock):
    clock.shift(timedelta(days=90))

    assert get_reason(sign_in_by_sms(user)) == "dormant"


def test_dormant_account_with_credit_is_restricted(user, clock):
    grant_credit(user, Decimal("4.80"))
    clock.shift(timedelta(days=90))

    assert get_reason(sign_in_by_sms(user)) == "dormant"


def test_empty_dormant_account_is_not_restricted(user, clock):
    clock.shift(timedelta(days=90))

    assert get_reason(sign_in_by_sms(user)) is None


def test_account_used_recently_is_not_dormant(user, fuel_pass, clock):
    clock.shift(timedelta(days=80))
    create_client(user).post("/auth/sign-out")
    clock.shift(timedelta(days=80))

    assert get_reason(sign_in_by_sms(user)) is None


def test_ending_every_session_does_not_escape_the_restriction(user, client):
    new_client = sign_in_by_sms(user)
    new_client.delete(f"/me/sessions/{get_session_id(client)}")
    new_client.post("/auth/sign-out")

    assert get_reason(sign_in_by_sms(user)) == "recent_sign_in"


def test_passkey_sign_in_is_not_restricted(authenticator):
    token = sign_in_with_passkey(authenticator).json()["token"]

    assert get_reason(create_token_client(token)) is None


def test_demo_login_is_exempt_in_development(db):
    user = UserFactory(phone=MOTORIST_PHONE)
    create_client(user)

    assert get_reason(sign_in_by_sms(user)) is None


def test_restricted_sign_in_is_reported_by_sms(user, client):
    sign_in_by_sms(user)

    assert "a phone signed in" in list_sms(user.phone)[-1]


def test_restriction_ends_after_24_hours(user, client, clock):
    new_client = sign_in_by_sms(user)
    clock.shift(timedelta(hours=24))

    assert get_reason(new_client) is None


def test_approval_on_an_earlier_phone_lifts_the_restriction(user, client):
    new_client = sign_in_by_sms(user)

    client.post(f"/me/sessions/{get_session_id(new_client)}/approve")

    assert get_reason(new_client) is None


def test_own_passkey_lifts_the_restriction(user, authenticator):
    new_client = sign_in_by_sms(user)

    approve_with_passkey(new_client, authenticator)

    assert get_reason(new_client) is None


def test_passkey_of_another_account_lifts_nothing(user):
    authenticator = create_authenticator()
    register_passkey(create_client(UserFactory()), authenticator)

    response = approve_with_passkey(create_restricted_client(user), authenticator)

    assert get_error(response) == (403, "passkey_of_other_account")


@pytest.mark.parametrize(
    "operation",
    [
        "delete /me",
        "post /me/identities",
        "delete /me/identities/google",
        "post /me/identity-tickets",
        "post /me/number",
        "post /me/number/codes",
        "post /me/passkeys",
        "post /me/passkeys/options",
        "delete /me/passkeys/{id}",
        "post /me/sessions/{id}/approve",
    ],
)
def test_restricted_session_cannot_change_access_to_the_account(user, operation):
    method, path = operation.format(id=uuid4()).split()

    assert get_error(getattr(create_restricted_client(user), method)(path)) == RESTRICTED


def test_signing_in_again_does_not_renew_the_allowance(user, client):
    first_client = sign_in_by_sms(user)
    consume_allowance(get_session_id(first_client), Decimal("45.5"))
    first_client.post("/auth/sign-out")

    restriction = get_security_status(sign_in_by_sms(user))["restriction"]

    assert restriction["remainingLitres"] == "14.5"


@transactional
def test_concurrent_sessions_share_60_litres(user):
    session_ids = [get_session_id(create_restricted_client(user)) for _ in range(3)]

    def consume_25_litres(session_id):
        try:
            consume_allowance(session_id, Decimal(25))
        except ForbiddenError as error:
            return error.code

    results = run_concurrently(*[lambda id_=id_: consume_25_litres(id_) for id_ in session_ids])

    assert results.count("restricted_allowance_exceeded") == 1
    assert get_remaining_allowance(session_ids[0]) == 10

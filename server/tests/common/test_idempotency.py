import pytest

from tests.factories import UserFactory, buy_pass
from tests.helpers import build_deadline, create_client, get_error, run_concurrently, transactional
from zadza.passes.models import FuelPass


def post_split(client, fuel_pass, portions=(10, 10), *, deadline=None):
    headers = {"Idempotency-Key": "k1"}
    if deadline is not None:
        headers["Action-Deadline"] = deadline
    return client.post(f"/passes/{fuel_pass.id}/split", {"portions": portions}, headers=headers)


def test_repeat_returns_the_first_response(client, fuel_pass):
    first, second = post_split(client, fuel_pass), post_split(client, fuel_pass)

    assert (second.status_code, second.json()) == (201, first.json())
    assert FuelPass.objects.count() == 3


def test_key_follows_the_user_to_a_new_session(user, client, fuel_pass):
    assert post_split(client, fuel_pass).json() == post_split(create_client(user), fuel_pass).json()


def test_same_key_with_another_body_is_refused(client, fuel_pass):
    post_split(client, fuel_pass)

    assert get_error(post_split(client, fuel_pass, [5, 15])) == (409, "idempotency_key_reused")


def test_key_is_scoped_to_its_user(client, fuel_pass):
    other_user = UserFactory()
    post_split(client, fuel_pass)

    assert post_split(create_client(other_user), buy_pass(other_user)).status_code == 201


def test_refused_request_does_not_use_up_its_key(client, fuel_pass):
    post_split(client, fuel_pass, [10, 5])

    assert post_split(client, fuel_pass).status_code == 201


def test_action_is_applied_before_its_deadline(client, fuel_pass):
    assert post_split(client, fuel_pass, deadline=build_deadline(minutes=1)).status_code == 201


def test_action_is_not_started_after_its_deadline(client, fuel_pass):
    response = post_split(client, fuel_pass, deadline=build_deadline(seconds=-1))

    assert get_error(response) == (409, "action_expired")
    assert FuelPass.objects.count() == 1


def test_applied_action_is_replayed_after_its_deadline(client, fuel_pass):
    first = post_split(client, fuel_pass)

    assert post_split(client, fuel_pass, deadline=build_deadline(days=-1)).json() == first.json()


def test_action_older_than_the_records_is_not_reported_as_unapplied(client, fuel_pass):
    response = post_split(client, fuel_pass, deadline=build_deadline(days=-7))

    assert get_error(response) == (409, "action_too_old")


@pytest.mark.parametrize("deadline", ["", "soon", "1.5", "9" * 30])
def test_malformed_deadline_is_refused(client, fuel_pass, deadline):
    response = post_split(client, fuel_pass, deadline=deadline)

    assert get_error(response) == (400, "invalid_action_deadline")


@transactional
def test_concurrent_duplicates_have_one_effect(user, fuel_pass):
    first, second = run_concurrently(*[lambda: post_split(create_client(user), fuel_pass)] * 2)

    assert first.json() == second.json()
    assert FuelPass.objects.count() == 3

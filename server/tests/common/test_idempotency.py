from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, get_error, run_concurrently, transactional
from zadza.passes.models import FuelPass


def split(client, fuel_pass, portions=(10, 10)):
    return client.post(
        f"/passes/{fuel_pass.id}/split", {"portions": portions}, headers={"Idempotency-Key": "k1"}
    )


def test_repeat_returns_the_first_response(client, fuel_pass):
    first, second = split(client, fuel_pass), split(client, fuel_pass)

    assert (second.status_code, second.json()) == (201, first.json())
    assert FuelPass.objects.count() == 3


def test_key_follows_the_user_to_a_new_session(user, client, fuel_pass):
    assert split(client, fuel_pass).json() == split(create_client(user), fuel_pass).json()


def test_same_key_with_another_body_is_refused(client, fuel_pass):
    split(client, fuel_pass)

    assert get_error(split(client, fuel_pass, [5, 15])) == (409, "idempotency_key_reused")


def test_key_is_scoped_to_its_user(client, fuel_pass):
    other_user = UserFactory()
    split(client, fuel_pass)

    assert split(create_client(other_user), buy_pass(other_user)).status_code == 201


def test_refused_request_does_not_use_up_its_key(client, fuel_pass):
    split(client, fuel_pass, [10, 5])

    assert split(client, fuel_pass).status_code == 201


@transactional
def test_concurrent_duplicates_have_one_effect(user, fuel_pass):
    first, second = run_concurrently(*[lambda: split(create_client(user), fuel_pass)] * 2)

    assert first.json() == second.json()
    assert FuelPass.objects.count() == 3

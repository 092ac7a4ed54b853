import pytest
from nacl.signing import SigningKey

from tests.helpers import create_client, get_error
from zadza.passes.models import RevocationListEntry
from zadza.passes.token_format import decode_token


def generate_public_key():
    return bytes(SigningKey.generate().verify_key).hex()


def register_key(client, public_key):
    return client.put("/auth/device-key", {"publicKey": public_key})


def get_token(client, fuel_pass):
    return client.get(f"/passes/{fuel_pass.id}").json()["offlineToken"]


def test_session_without_a_key_gets_no_token(client, fuel_pass):
    assert get_token(client, fuel_pass) is None


def test_token_is_bound_to_the_sessions_newest_key(client, fuel_pass):
    public_key = generate_public_key()
    register_key(client, generate_public_key())
    register_key(client, public_key)

    assert decode_token(get_token(client, fuel_pass)).claims.device_key.hex() == public_key


def test_repeated_registration_revokes_nothing(client):
    public_key = generate_public_key()

    first, second = register_key(client, public_key), register_key(client, public_key)

    assert (second.status_code, second.json()) == (200, first.json())
    assert not RevocationListEntry.objects.exists()


def test_replaced_key_cannot_return(client):
    public_key = generate_public_key()
    register_key(client, public_key)
    register_key(client, generate_public_key())

    assert get_error(register_key(client, public_key)) == (409, "device_key_unusable")


def test_another_sessions_key_is_refused(user, client):
    public_key = generate_public_key()
    register_key(client, public_key)

    assert get_error(register_key(create_client(user), public_key)) == (409, "device_key_unusable")


def test_each_session_has_its_own_short_code_secret(user):
    responses = [register_key(create_client(user), generate_public_key()) for _ in range(2)]

    assert responses[0].json() != responses[1].json()


@pytest.mark.parametrize("public_key", ["00" * 32, "ab", "zz" * 32])
def test_unsafe_or_malformed_key_is_refused(client, public_key):
    assert get_error(register_key(client, public_key)) == (400, "invalid_input")

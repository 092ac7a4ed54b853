from datetime import timedelta

import pytest
from django.core.management import call_command

from tests.helpers import get_error, issue_pass_code, post_redemption
from tests.redemptions.helpers import read_claims
from zadza.passes.live_code_format import decode_live_code


def get_public_keys(device):
    keys = device.get("/attendant/offline-settings").json()["publicKeys"]
    return {key["id"]: bytes.fromhex(key["publicKey"]) for key in keys}


def test_published_key_verifies_tokens(device, fuel_pass):
    public_keys = get_public_keys(device)

    token = decode_live_code(issue_pass_code(fuel_pass)).token

    assert token.is_signed_by(public_keys[token.claims.key_id])


def test_rotated_key_is_published_72_hours_before_it_signs(device, fuel_pass, clock):
    get_public_keys(device)
    call_command("rotate_signing_key")
    old_key_id, new_key_id = get_public_keys(device)

    assert read_claims(fuel_pass).key_id == old_key_id
    clock.shift(timedelta(hours=72))
    assert read_claims(fuel_pass).key_id == new_key_id


def test_token_of_a_compromised_key_is_refused(attendant, fuel_pass):
    token = issue_pass_code(fuel_pass)
    call_command("rotate_signing_key", "--compromised")

    assert get_error(post_redemption(attendant, token, 5)) == (400, "pass_code_bad_signature")


def test_new_signing_secret_gets_a_new_key(attendant, fuel_pass, settings):
    issue_pass_code(fuel_pass)
    settings.OFFLINE_SIGNING_SECRET = "another secret"

    assert post_redemption(attendant, issue_pass_code(fuel_pass), 5).status_code == 201


@pytest.mark.parametrize("path", ["/attendant/offline-settings", "/attendant/revocations"])
def test_motorist_cannot_download_offline_data(client, path):
    assert get_error(client.get(path)) == (403, "not_attendant")


def test_processes_with_different_secrets_each_keep_their_key(fuel_pass, settings):
    key_ids = []
    for secret in ["old secret", "new secret"] * 2:
        settings.OFFLINE_SIGNING_SECRET = secret
        key_ids.append(read_claims(fuel_pass).key_id)

    assert key_ids[2:] == key_ids[:2]


def test_token_of_an_earlier_key_still_works(attendant, phone, fuel_pass, clock):
    token = phone.fetch_token(fuel_pass)
    call_command("rotate_signing_key")
    clock.shift(timedelta(hours=73))

    assert post_redemption(attendant, phone.show_code(token), 5).status_code == 201

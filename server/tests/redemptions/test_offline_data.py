from datetime import timedelta

import pytest
from django.core.management import call_command

from tests.helpers import create_client, get_error, issue_token, post_redemption
from zadza.passes.token_format import decode_token
from zadza.redemptions import revocation_list


@pytest.fixture
def attendant_client(attendant):
    return create_client(attendant)


def get_public_keys(attendant_client):
    keys = attendant_client.get("/attendant/offline-settings").json()["publicKeys"]
    return {key["id"]: bytes.fromhex(key["publicKey"]) for key in keys}


def get_revocations(attendant_client, cursor="0"):
    return attendant_client.get("/attendant/revocations", {"cursor": cursor}).json()


def test_published_key_verifies_tokens(attendant_client, fuel_pass):
    public_keys = get_public_keys(attendant_client)

    token = decode_token(issue_token(fuel_pass))

    assert token.is_signed_by(public_keys[token.claims.key_id])


def test_rotated_key_is_published_72_hours_before_it_signs(attendant_client, fuel_pass, clock):
    get_public_keys(attendant_client)
    call_command("rotate_signing_key")
    old_key_id, new_key_id = get_public_keys(attendant_client)

    assert decode_token(issue_token(fuel_pass)).claims.key_id == old_key_id
    clock.shift(timedelta(hours=72))
    assert decode_token(issue_token(fuel_pass)).claims.key_id == new_key_id


def test_token_of_an_earlier_key_still_works(attendant, fuel_pass, clock):
    token = issue_token(fuel_pass)
    call_command("rotate_signing_key")
    clock.shift(timedelta(hours=73))

    assert post_redemption(attendant, token, 5).status_code == 201


def test_token_of_a_compromised_key_is_refused(attendant, fuel_pass):
    token = issue_token(fuel_pass)
    call_command("rotate_signing_key", "--compromised")

    assert get_error(post_redemption(attendant, token, 5)) == (400, "pass_code_bad_signature")


def test_new_signing_secret_gets_a_new_key(attendant, fuel_pass, settings):
    issue_token(fuel_pass)
    settings.OFFLINE_SIGNING_SECRET = "another secret"

    assert post_redemption(attendant, issue_token(fuel_pass), 5).status_code == 201


def test_replaced_and_closed_codes_are_listed(client, attendant_client, fuel_pass):
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    client.post(f"/passes/{fuel_pass.id}/refund")

    rows = get_revocations(attendant_client)["results"]

    pass_id = str(fuel_pass.id)
    assert [(row["passId"], row["codeVersion"]) for row in rows] == [(pass_id, 1), (pass_id, 2)]


def test_revocations_older_than_72_hours_are_left_out(client, attendant_client, fuel_pass, clock):
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    clock.shift(timedelta(hours=72))

    assert get_revocations(attendant_client)["results"] == []


def test_resume_cursor_repeats_only_the_newest_entries(client, attendant_client, fuel_pass, clock):
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    clock.shift(timedelta(minutes=2))
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    cursor = get_revocations(attendant_client)["resumeCursor"]

    rows = get_revocations(attendant_client, cursor)["results"]

    assert [row["codeVersion"] for row in rows] == [2]


def test_pages_cover_a_burst_of_new_entries(client, attendant_client, fuel_pass, monkeypatch):
    monkeypatch.setattr(revocation_list, "PAGE_SIZE", 2)
    for _ in range(3):
        client.post(f"/passes/{fuel_pass.id}/replace-code")

    first_page = get_revocations(attendant_client)
    last_page = get_revocations(attendant_client, first_page["next"])

    assert [row["codeVersion"] for row in last_page["results"]] == [3]
    assert (last_page["next"], last_page["resumeCursor"]) == (None, "0")


@pytest.mark.parametrize("path", ["/attendant/offline-settings", "/attendant/revocations"])
def test_motorist_cannot_download_offline_data(client, path):
    assert get_error(client.get(path)) == (403, "not_attendant")


def test_processes_with_different_secrets_each_keep_their_key(fuel_pass, settings):
    key_ids = []
    for secret in ["old secret", "new secret"] * 2:
        settings.OFFLINE_SIGNING_SECRET = secret
        key_ids.append(decode_token(issue_token(fuel_pass)).claims.key_id)

    assert key_ids[2:] == key_ids[:2]

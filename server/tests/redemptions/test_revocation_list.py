from datetime import timedelta

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass, create_attendant
from tests.helpers import issue_pass_code, post_redemption, sync_redemptions
from tests.redemptions.helpers import build_offline_item
from zadza.passes import revocation_list
from zadza.passes.codes import replace_all_codes
from zadza.passes.models import RevocationListEntry
from zadza.passes.revocation_format import fingerprint_code, fingerprint_device_key
from zadza.passes.tasks import delete_expired_code_records
from zadza.passes.token_format import hash_owner


def get_page(device, cursor="0"):
    return device.get("/attendant/revocations", {"cursor": cursor}).json()


def join_fingerprints(page):
    return "".join(hour["fingerprints"] for hour in page["hours"])


def list_owner_hashes(device):
    return [row["ownerHash"] for row in get_page(device)["owners"]]


def replace_code(client, fuel_pass):
    client.post(f"/passes/{fuel_pass.id}/replace-code")


def test_replaced_and_refunded_codes_are_listed(client, device, fuel_pass):
    replace_code(client, fuel_pass)
    client.post(f"/passes/{fuel_pass.id}/refund")

    expected = fingerprint_code(fuel_pass.id, 1) + fingerprint_code(fuel_pass.id, 2)
    assert join_fingerprints(get_page(device)) == expected


def test_emptied_pass_is_not_listed(attendant, device, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)

    assert get_page(device)["hours"] == []


def test_signed_out_device_key_is_listed(user, device, phone):
    phone.session.delete()

    expected = fingerprint_device_key(hash_owner(user.id), phone.public_key)
    assert join_fingerprints(get_page(device)) == expected


def test_suspended_owner_is_listed(user, device):
    replace_all_codes(user.id)

    assert list_owner_hashes(device) == [hash_owner(user.id)]


@pytest.mark.parametrize(("other_litres", "expected_count"), [(5, 1), (20, 0)])
def test_owner_is_listed_if_a_debt_remains(
    user, attendant, device, fuel_pass, other_litres, expected_count
):
    item = build_offline_item(fuel_pass, 12)
    record_fill(create_attendant(), fuel_pass, 20)
    buy_pass(user, other_litres)

    sync_redemptions(attendant, item)

    assert list_owner_hashes(device) == [hash_owner(user.id)] * expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(71, 1), (72, 0)])
def test_entry_is_listed_and_kept_for_72_hours(
    client, device, fuel_pass, clock, age_hours, expected_count
):
    replace_code(client, fuel_pass)
    clock.shift(timedelta(hours=age_hours))

    assert len(get_page(device)["hours"]) == expected_count
    delete_expired_code_records()
    assert RevocationListEntry.objects.count() == expected_count


def test_resume_cursor_repeats_only_the_newest_entries(client, device, fuel_pass, clock):
    replace_code(client, fuel_pass)
    clock.shift(timedelta(minutes=2))
    replace_code(client, fuel_pass)

    page = get_page(device, get_page(device)["resumeCursor"])

    assert join_fingerprints(page) == fingerprint_code(fuel_pass.id, 2)


def test_pages_cover_a_burst_of_new_entries(client, device, fuel_pass, monkeypatch):
    monkeypatch.setattr(revocation_list, "PAGE_SIZE", 2)
    for _ in range(3):
        replace_code(client, fuel_pass)

    last_page = get_page(device, get_page(device)["next"])

    assert join_fingerprints(last_page) == fingerprint_code(fuel_pass.id, 3)
    assert (last_page["next"], last_page["resumeCursor"]) == (None, "0")

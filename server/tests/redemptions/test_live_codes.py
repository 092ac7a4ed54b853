"""A QR code pays once, for 10 minutes, and only from a signed-in phone."""

from datetime import timedelta

import pytest
from django.utils import timezone
from nacl.signing import SigningKey

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    build_sync_item,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    run_concurrently,
    transactional,
)
from tests.redemptions.helpers import (
    build_offline_item,
    issue_version_1_token,
    send_pass,
    sync_outcomes,
)
from tests.transfers.helpers import create_transfer
from zadza.passes.live_code_format import encode_live_code
from zadza.passes.tasks import delete_expired_code_records


def test_code_pays_for_one_fill(user, attendant):
    pass_code = issue_pass_code(buy_pass(user, 500))
    post_redemption(attendant, pass_code, 8)

    assert get_error(post_redemption(attendant, pass_code, 492)) == (409, "pass_code_used")


def test_code_that_paid_online_does_not_pay_offline(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    post_redemption(attendant, pass_code, 8)

    assert sync_outcomes(create_attendant(), build_sync_item(pass_code, 5)) == ["code_used"]


def test_code_pays_once_in_a_batch(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    items = [build_sync_item(pass_code, 5), build_sync_item(pass_code, 5)]

    assert sync_outcomes(attendant, *items) == ["accepted", "code_used"]


@transactional
def test_code_pays_once_at_two_stations_at_the_same_time(attendant, fuel_pass):
    pass_code, other_attendant = issue_pass_code(fuel_pass), create_attendant()

    responses = run_concurrently(
        lambda: post_redemption(attendant, pass_code, 5),
        lambda: post_redemption(other_attendant, pass_code, 5),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_next_code_of_the_same_token_pays(attendant, phone, fuel_pass, clock):
    token = phone.fetch_token(fuel_pass)
    post_redemption(attendant, phone.show_code(token), 8)
    clock.shift(timedelta(seconds=10))

    assert post_redemption(attendant, phone.show_code(token), 8).status_code == 201


@pytest.mark.parametrize(("age_seconds", "expected_code"), [(10, None), (20, "pass_code_used")])
def test_online_fill_uses_up_the_codes_that_had_left_the_screen(
    attendant, fuel_pass, stopped_clock, age_seconds, expected_code
):
    scanned_code, other_code = issue_pass_code(fuel_pass), issue_pass_code(fuel_pass)
    stopped_clock.shift(timedelta(seconds=age_seconds))
    post_redemption(attendant, scanned_code, 8)

    assert post_lookup(attendant, other_code).json().get("code") == expected_code


def test_online_fill_keeps_a_code_that_a_lookup_accepted(attendant, fuel_pass, clock):
    first_code, second_code = issue_pass_code(fuel_pass), issue_pass_code(fuel_pass)
    post_lookup(attendant, second_code)
    clock.shift(timedelta(minutes=1))
    post_redemption(attendant, first_code, 8)

    assert post_redemption(attendant, second_code, 8).status_code == 201


def test_online_fill_keeps_an_earlier_offline_fill_valid(attendant, fuel_pass, clock):
    item = build_offline_item(fuel_pass, 5)
    clock.shift(timedelta(minutes=1))
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert sync_outcomes(create_attendant(), item) == ["accepted"]


@pytest.mark.parametrize(
    ("age_minutes", "expected_code"), [(9, None), (11, "pass_code_stale"), (-6, "pass_code_stale")]
)
def test_code_is_valid_online_for_10_minutes(
    attendant, fuel_pass, clock, age_minutes, expected_code
):
    pass_code = issue_pass_code(fuel_pass)
    clock.shift(timedelta(minutes=age_minutes))

    assert post_lookup(attendant, pass_code).json().get("code") == expected_code


@pytest.mark.parametrize(
    ("scan_minutes", "fill_minutes", "expected_outcome"),
    [(9, 20, "accepted"), (11, 12, "code_stale"), (0, 30, "code_stale")],
)
def test_offline_code_is_judged_at_a_scan_up_to_15_minutes_before_the_fill(
    attendant, fuel_pass, clock, scan_minutes, fill_minutes, expected_outcome
):
    pass_code = issue_pass_code(fuel_pass)
    scanned_at = timezone.now() + timedelta(minutes=scan_minutes)
    clock.shift(timedelta(minutes=fill_minutes))

    item = build_sync_item(pass_code, 5, scannedAt=scanned_at.isoformat())

    assert sync_outcomes(attendant, item) == [expected_outcome]


def test_online_item_without_a_lookup_cannot_revive_an_old_code(attendant, fuel_pass, clock):
    item = build_offline_item(fuel_pass, 20, mode="online")
    clock.shift(timedelta(hours=1))

    assert sync_outcomes(attendant, item) == ["code_stale"]


def test_token_works_online_after_72_hours(attendant, phone, fuel_pass, clock):
    token = phone.fetch_token(fuel_pass)
    clock.shift(timedelta(days=10))

    assert post_redemption(attendant, phone.show_code(token), 8).status_code == 201


def test_token_alone_is_no_code(attendant, phone, fuel_pass):
    response = post_lookup(attendant, phone.fetch_token(fuel_pass))

    assert get_error(response) == (400, "pass_code_invalid")


def test_token_signed_by_another_device_is_refused(attendant, phone, fuel_pass):
    pass_code = encode_live_code(
        phone.fetch_token(fuel_pass),
        shown_at=timezone.now(),
        limit=None,
        device_private_key=SigningKey.generate(),
    )

    assert get_error(post_lookup(attendant, pass_code)) == (400, "pass_code_bad_signature")


def test_altered_token_is_refused(attendant, phone, fuel_pass):
    token = phone.fetch_token(fuel_pass)
    altered_token = token[:20] + ("A" if token[20] != "A" else "B") + token[21:]

    response = post_lookup(attendant, phone.show_code(altered_token))

    assert get_error(response) == (400, "pass_code_bad_signature")


def test_signed_out_phone_has_no_valid_code(attendant, phone, fuel_pass):
    token = phone.fetch_token(fuel_pass)
    phone.session.delete()

    response = post_lookup(attendant, phone.show_code(token))

    assert get_error(response) == (409, "pass_code_signed_out")


def test_sign_out_protects_the_owner_from_later_offline_fills_only(
    attendant, phone, fuel_pass, clock
):
    token = phone.fetch_token(fuel_pass)
    earlier_item = build_sync_item(phone.show_code(token), 5)
    phone.session.delete()
    clock.shift(timedelta(seconds=10))

    outcomes = sync_outcomes(attendant, earlier_item, build_sync_item(phone.show_code(token), 5))

    assert outcomes == ["accepted", "device_signed_out"]


def test_replaced_code_is_refused(client, attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    client.post(f"/passes/{fuel_pass.id}/replace-code")

    assert get_error(post_lookup(attendant, pass_code)) == (409, "pass_code_replaced")


@pytest.mark.parametrize("move_pass", [create_transfer, send_pass])
def test_code_of_a_sent_pass_says_so(attendant, fuel_pass, move_pass):
    pass_code = issue_pass_code(fuel_pass)
    move_pass(fuel_pass)

    assert get_error(post_lookup(attendant, pass_code)) == (409, "pass_sent")


def test_lookup_reports_the_owners_cap(attendant, fuel_pass):
    body = post_lookup(attendant, issue_pass_code(fuel_pass, limit=10)).json()

    assert (body["availableLitres"], body["limitedBy"]) == ("10.0", "owner_cap")


def test_owners_cap_limits_an_online_fill(attendant, fuel_pass):
    response = post_redemption(attendant, issue_pass_code(fuel_pass, limit=10), "10.1")

    assert get_error(response) == (409, "over_owner_cap")


def test_owners_cap_limits_an_offline_fill(attendant, fuel_pass):
    item = build_sync_item(issue_pass_code(fuel_pass, limit=10), "10.1")

    assert sync_outcomes(attendant, item) == ["over_limit"]


@pytest.mark.parametrize(("age_hours", "expected_code"), [(71, None), (73, "pass_code_stale")])
def test_version_1_token_works_until_its_expiry_time(
    attendant, fuel_pass, clock, age_hours, expected_code
):
    token = issue_version_1_token(fuel_pass)
    clock.shift(timedelta(hours=age_hours))

    assert post_lookup(attendant, token).json().get("code") == expected_code


def test_queued_fills_of_one_version_1_token_all_sync(attendant, fuel_pass):
    token = issue_version_1_token(fuel_pass)
    items = [build_sync_item(token, 5), build_sync_item(token, 5)]

    assert sync_outcomes(attendant, *items) == ["accepted", "accepted"]


@pytest.mark.urls("dev.urls")
def test_development_route_gives_a_new_code_each_time(client, attendant, fuel_pass):
    responses = [client.post("/dev/pass-codes", {"passId": fuel_pass.id}) for _ in range(2)]

    fills = [post_redemption(attendant, row.json()["passCode"], 5) for row in responses]

    assert [fill.status_code for fill in fills] == [201, 201]


def test_code_of_a_pruned_key_is_unknown(attendant, phone, fuel_pass, clock):
    token = phone.fetch_token(fuel_pass)
    phone.session.delete()
    clock.shift(timedelta(days=91))
    delete_expired_code_records()
    pass_code = phone.show_code(token)

    assert get_error(post_lookup(attendant, pass_code)) == (404, "pass_code_unknown")
    assert sync_outcomes(attendant, build_sync_item(pass_code, 5)) == ["invalid_token"]

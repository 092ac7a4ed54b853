"""The rotating code that an owner reads aloud."""

from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone
from nacl.signing import SigningKey

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    build_sync_item,
    convert_to_full_width,
    create_client,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    sync_redemptions,
)
from tests.redemptions.helpers import get_short_code, load_redemption, send_pass, sync_outcomes
from tests.transfers.helpers import create_transfer
from zadza.passes.models import FuelPass
from zadza.passes.short_code_format import build_short_code, get_minute


@pytest.fixture
def short_code(client, fuel_pass):
    return get_short_code(client, fuel_pass)


@pytest.mark.parametrize(
    "retype",
    [
        lambda code: f" {code[:5].lower()}-{code[5:]}\n",
        lambda code: f"{code[:5]}\u202f{code[5:]}.",
        lambda code: code.replace("0", "o").replace("1", "L"),
        convert_to_full_width,
    ],
)
def test_code_is_read_as_people_type_it(client, attendant, fuel_pass, retype):
    FuelPass.objects.update(short_code="01ABC1D0EF")

    assert post_lookup(attendant, retype(get_short_code(client, fuel_pass))).status_code == 200


def test_code_pays_for_one_fill(attendant, short_code):
    post_redemption(attendant, short_code, 8)

    assert get_error(post_redemption(attendant, short_code, 8)) == (409, "pass_code_used")


def test_fill_uses_up_the_other_codes_of_its_minute(user, attendant, fuel_pass, stopped_clock):
    first_code, second_code = (get_short_code(create_client(user), fuel_pass) for _ in range(2))
    post_redemption(attendant, first_code, 8)

    assert get_error(post_redemption(attendant, second_code, 8)) == (409, "pass_code_used")


def test_fill_by_qr_code_uses_up_the_short_code_beside_it(attendant, fuel_pass, short_code):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert get_error(post_redemption(attendant, short_code, 12)) == (409, "pass_code_used")


def test_second_fill_in_one_minute_has_its_own_code(client, attendant, fuel_pass, stopped_clock):
    post_redemption(attendant, get_short_code(client, fuel_pass), 8)

    assert post_redemption(attendant, get_short_code(client, fuel_pass), 8).status_code == 201


def test_code_is_unknown_after_10_minutes(attendant, short_code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(post_lookup(attendant, short_code)) == (404, "pass_code_unknown")


def test_code_of_a_signed_out_phone_is_unknown(user, attendant, short_code):
    user.sessions.all().delete()

    assert get_error(post_lookup(attendant, short_code)) == (404, "pass_code_unknown")


def test_stored_code_pays_for_nothing(attendant, fuel_pass):
    item = build_sync_item(fuel_pass.short_code, 5, mode="online")

    assert post_lookup(attendant, fuel_pass.short_code).status_code == 404
    assert sync_outcomes(attendant, item) == ["invalid_token"]


def test_static_code_pays_only_for_a_fill_queued_before_the_upgrade(attendant, fuel_pass):
    earlier_item = build_sync_item(fuel_pass.short_code, 5, mode="online")
    FuelPass.objects.update(static_code_until=timezone.now())
    later_item = build_sync_item(fuel_pass.short_code, 5, mode="online")

    assert sync_outcomes(attendant, earlier_item, later_item) == ["accepted", "invalid_token"]


def test_phone_builds_a_capped_code_from_its_secret(client, attendant, fuel_pass, short_code):
    body = {"publicKey": bytes(SigningKey.generate().verify_key).hex()}
    secret = bytes.fromhex(client.put("/auth/device-key", body).json()["shortCodeSecret"])
    capped_code = build_short_code(
        short_code[:5],
        secret=secret,
        pass_id=fuel_pass.id,
        minute=get_minute(timezone.now()),
        limit=Decimal(10),
    )

    assert post_lookup(attendant, capped_code).json()["availableLitres"] == "10.0"


@pytest.mark.parametrize("move_pass", [create_transfer, send_pass])
def test_code_of_a_sent_pass_says_so(attendant, fuel_pass, short_code, move_pass):
    move_pass(fuel_pass)

    assert get_error(post_lookup(attendant, short_code)) == (409, "pass_sent")


def test_replaced_code_says_so(client, attendant, fuel_pass, short_code):
    client.post(f"/passes/{fuel_pass.id}/replace-code")

    assert get_error(post_lookup(attendant, short_code)) == (409, "pass_code_replaced")


def test_conflict_of_a_sent_pass_names_the_sender(user, attendant, fuel_pass, short_code):
    send_pass(fuel_pass)
    item = build_sync_item(short_code, 5, mode="online")

    sync_redemptions(attendant, item)

    assert (load_redemption(item).owner, load_redemption(item).is_open_conflict) == (user, True)


def test_code_that_was_looked_up_syncs_days_later(attendant, short_code, clock):
    post_lookup(attendant, short_code)
    item = build_sync_item(short_code, 5, mode="online")
    clock.shift(timedelta(days=5))

    assert sync_outcomes(attendant, item) == ["accepted"]


def test_code_cannot_pay_offline(attendant, short_code):
    assert sync_outcomes(attendant, build_sync_item(short_code, 5)) == ["invalid_token"]


def test_wrong_codes_are_limited_for_each_attendant(attendant, short_code, stopped_clock):
    for index in range(10):
        post_lookup(attendant, f"{index}AAAAAAAAA")

    assert get_error(post_lookup(attendant, short_code)) == (429, "too_many_lookups")


def test_wrong_codes_are_limited_for_each_pass(attendant, short_code, stopped_clock):
    for _ in range(10):
        post_lookup(create_attendant(), short_code[:5] + "AAAAA")

    assert get_error(post_lookup(attendant, short_code)) == (429, "too_many_pass_lookups")


def test_correct_codes_are_not_limited(client, attendant, user, stopped_clock):
    codes = [get_short_code(client, buy_pass(user)) for _ in range(11)]

    assert {post_lookup(attendant, code).status_code for code in codes} == {200}


def test_mistyped_codes_do_not_invalidate_a_queued_fill(attendant, short_code, stopped_clock):
    for _ in range(11):
        post_lookup(attendant, short_code[:5] + "AAAAA")

    assert sync_outcomes(attendant, build_sync_item(short_code, 5, mode="online")) == ["accepted"]


def test_wrong_codes_in_a_sync_are_limited(attendant, short_code, stopped_clock):
    codes = [*(f"{index}AAAAAAAAA" for index in range(10)), short_code]
    items = [build_sync_item(code, 5, mode="online") for code in codes]

    assert sync_outcomes(attendant, *items)[-1] == "invalid_token"

"""The app's codeFormats.test.js runs the same vectors."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest
from nacl.signing import SigningKey

from tests.passes.test_token_vectors import EPOCH, VECTORS, build_claims, parametrize_vectors
from zadza.passes.live_code_format import decode_live_code, encode_live_code, is_code_fresh
from zadza.passes.revocation_format import (
    RevocationHour,
    fingerprint_code,
    fingerprint_device_key,
    group_by_hour,
)
from zadza.passes.short_code_format import (
    FILL_LIMITS,
    ShortCodeMatch,
    build_short_code,
    match_short_code,
)
from zadza.passes.token_format import MalformedTokenError, is_valid_device_key

DEVICE_PRIVATE_KEY = SigningKey(bytes.fromhex(VECTORS["deviceSeed"]))


def read_limit(vector):
    return vector["limit"] and Decimal(vector["limit"]) / 10


def read_shown_at(vector):
    return EPOCH + timedelta(milliseconds=vector["shownAt"])


def match_vector(vector, *, age_minutes=0):
    return match_short_code(
        vector["text"],
        secret=bytes.fromhex(vector["secret"]),
        pass_id=UUID(vector["passId"]),
        now=EPOCH + timedelta(minutes=vector["minute"] + age_minutes),
    )


@parametrize_vectors("liveCodes")
def test_encodes_live_code(vector):
    text = encode_live_code(
        vector["token"],
        shown_at=read_shown_at(vector),
        limit=read_limit(vector),
        device_private_key=DEVICE_PRIVATE_KEY,
    )

    assert text == vector["text"]


@parametrize_vectors("liveCodes")
def test_decodes_live_code(vector):
    code = decode_live_code(vector["text"])

    assert (code.shown_at, code.limit) == (read_shown_at(vector), read_limit(vector))


@parametrize_vectors("liveCodes")
def test_accepts_device_signature(vector):
    assert decode_live_code(vector["text"]).is_signed_by_device()


@parametrize_vectors("badDeviceSignature")
def test_rejects_device_signature(vector):
    assert not decode_live_code(vector["text"]).is_signed_by_device()


@parametrize_vectors("malformedLiveCodes")
def test_rejects_malformed_live_code(vector):
    with pytest.raises(MalformedTokenError):
        decode_live_code(vector["text"])


@pytest.mark.parametrize(
    ("age_seconds", "is_fresh"), [(-301, False), (-300, True), (600, True), (601, False)]
)
def test_live_code_is_fresh_for_ten_minutes(age_seconds, is_fresh):
    shown_at = decode_live_code(VECTORS["liveCodes"][0]["text"]).shown_at
    scanned_at = shown_at + timedelta(seconds=age_seconds)

    assert is_code_fresh(shown_at=shown_at, scanned_at=scanned_at) == is_fresh


@pytest.mark.parametrize(
    ("key", "is_valid"),
    [(bytes(DEVICE_PRIVATE_KEY.verify_key), True), (b"\x01" + bytes(31), False), (b"\x01", False)],
    ids=["generated", "identity point", "too short"],
)
def test_validates_device_key(key, is_valid):
    assert is_valid_device_key(key) == is_valid


@parametrize_vectors("shortCodes")
def test_builds_short_code(vector):
    code = build_short_code(
        vector["text"][:5],
        secret=bytes.fromhex(vector["secret"]),
        pass_id=UUID(vector["passId"]),
        minute=vector["minute"],
        limit=read_limit(vector),
    )

    assert code == vector["text"]


@parametrize_vectors("shortCodes")
def test_short_code_yields_its_minute_and_limit(vector):
    assert match_vector(vector) == ShortCodeMatch(vector["minute"], read_limit(vector))


@pytest.mark.parametrize(
    ("age_minutes", "is_valid"), [(-5, False), (-4, True), (5, True), (6, False)]
)
def test_short_code_is_valid_for_ten_minutes(age_minutes, is_valid):
    assert bool(match_vector(VECTORS["shortCodes"][0], age_minutes=age_minutes)) == is_valid


def test_short_code_does_not_match_another_secret():
    assert match_vector({**VECTORS["shortCodes"][0], "secret": "00" * 32}) is None


def test_fill_limits_are_those_of_the_app():
    assert [limit * 10 for limit in FILL_LIMITS] == VECTORS["fillLimits"]


def test_fingerprints_code():
    claims = build_claims(VECTORS["fingerprints"]["claims"])

    assert fingerprint_code(claims.pass_id, claims.code_version) == VECTORS["fingerprints"]["code"]


def test_fingerprints_device_key():
    claims = build_claims(VECTORS["fingerprints"]["claims"])

    fingerprint = fingerprint_device_key(claims.owner_hash, claims.device_key)

    assert fingerprint == VECTORS["fingerprints"]["deviceKey"]


def test_groups_fingerprints_by_hour():
    minutes_by_fingerprint = {"AAAAAA": 1, "BBBBBB": 60, "CCCCCC": 59}
    entries = [
        (text, EPOCH + timedelta(minutes=count)) for text, count in minutes_by_fingerprint.items()
    ]

    assert group_by_hour(entries) == [
        RevocationHour(EPOCH, "AAAAAACCCCCC"),
        RevocationHour(EPOCH + timedelta(hours=1), "BBBBBB"),
    ]

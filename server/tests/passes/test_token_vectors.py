"""The app's tokenFormat.test.js runs the same vectors."""

import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path
from uuid import UUID

import pytest
from nacl.signing import SigningKey

from zadza.passes.token_format import MalformedTokenError, TokenClaims, decode_token, encode_token

VECTORS = json.loads(Path(__file__).with_name("token_vectors.json").read_text())
PUBLIC_KEY = bytes.fromhex(VECTORS["publicKey"])
PRIVATE_KEY = SigningKey(bytes([7]) * 32)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def parametrize_vectors(group):
    return pytest.mark.parametrize("vector", VECTORS[group], ids=lambda vector: vector["name"])


def build_claims(claims):
    return TokenClaims(
        key_id=claims["keyId"],
        pass_id=UUID(claims["passId"]),
        code_version=claims["codeVersion"],
        grade=claims["grade"],
        pass_cap=Decimal(claims["passCap"]) / 10,
        owner_hash=claims["ownerHash"],
        owner_cap=Decimal(claims["ownerCap"]) / 10,
        issued_at=EPOCH + timedelta(milliseconds=claims["issuedAt"]),
        expires_at=EPOCH + timedelta(milliseconds=claims["expiresAt"]),
        device_key=bytes.fromhex(claims.get("deviceKey", "")) or None,
    )


@parametrize_vectors("valid")
def test_encodes_claims(vector):
    assert encode_token(build_claims(vector["claims"]), PRIVATE_KEY) == vector["text"].strip()


@parametrize_vectors("valid")
def test_decodes_claims(vector):
    assert decode_token(vector["text"]).claims == build_claims(vector["claims"])


@parametrize_vectors("valid")
def test_accepts_signature(vector):
    assert decode_token(vector["text"]).is_signed_by(PUBLIC_KEY)


@parametrize_vectors("badSignature")
def test_rejects_signature(vector):
    assert not decode_token(vector["text"]).is_signed_by(PUBLIC_KEY)


@parametrize_vectors("malformed")
def test_rejects_malformed_text(vector):
    with pytest.raises(MalformedTokenError):
        decode_token(vector["text"])

"""The text of a pass's QR code: `ZD`, then the base32 of a payload and its Ed25519 signature.

It is 178 alphanumeric characters, the capacity of QR version 7 at level M.
"""

import hashlib
import struct
from base64 import b32decode, b32encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from nacl.exceptions import BadSignatureError
from nacl.signing import SigningKey, VerifyKey

from zadza.common.choices import Grade

PREFIX = "ZD"
FORMAT_VERSION = 1
TOKEN_LENGTH = 178

_GRADES = [Grade.DIESEL, Grade.BLEND, Grade.UNLEADED]
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MILLISECOND = timedelta(milliseconds=1)
_SECOND = timedelta(seconds=1)
# Big-endian: format version, key id, pass id, code version, grade index, pass cap (decilitres),
# owner hash, owner cap (decilitres), issue time (milliseconds), expiry time (seconds).
_PAYLOAD = struct.Struct(">BH16sIBH8sH6sI")


class MalformedTokenError(ValueError):
    pass


@dataclass(frozen=True)
class TokenClaims:
    key_id: int
    pass_id: UUID
    code_version: int
    grade: str
    pass_cap: Decimal
    owner_hash: str
    owner_cap: Decimal
    issued_at: datetime
    expires_at: datetime


@dataclass(frozen=True)
class SignedToken:
    claims: TokenClaims
    payload: bytes
    signature: bytes

    def is_signed_by(self, public_key: bytes) -> bool:
        try:
            VerifyKey(public_key).verify(self.payload, self.signature)
        except BadSignatureError:
            return False
        return True


def hash_owner(owner_id: UUID) -> str:
    """Return 16 hexadecimal digits that group an owner's tokens without naming the owner."""
    return hashlib.blake2b(owner_id.bytes, digest_size=8).hexdigest()


def encode_token(claims: TokenClaims, private_key: SigningKey) -> str:
    payload = _PAYLOAD.pack(
        FORMAT_VERSION,
        claims.key_id,
        claims.pass_id.bytes,
        claims.code_version,
        _GRADES.index(Grade(claims.grade)),
        int(claims.pass_cap * 10),
        bytes.fromhex(claims.owner_hash),
        int(claims.owner_cap * 10),
        ((claims.issued_at - _EPOCH) // _MILLISECOND).to_bytes(6),
        (claims.expires_at - _EPOCH) // _SECOND,
    )
    return PREFIX + b32encode(payload + private_key.sign(payload).signature).decode()


def decode_token(text: str) -> SignedToken:
    """Parse a token without checking its signature, or raise MalformedTokenError."""
    text = text.strip()
    if len(text) != TOKEN_LENGTH or not text.startswith(PREFIX) or "=" in text:
        raise MalformedTokenError(f"Expected {TOKEN_LENGTH} characters that start with {PREFIX}.")
    try:
        data = b32decode(text.removeprefix(PREFIX))
        payload, signature = data[: _PAYLOAD.size], data[_PAYLOAD.size :]
        claims = _unpack_claims(payload)
    except (ValueError, IndexError, OverflowError) as error:
        raise MalformedTokenError("The token's payload is not readable.") from error
    if payload[0] != FORMAT_VERSION:
        raise MalformedTokenError(f"Format version {payload[0]} is not {FORMAT_VERSION}.")
    return SignedToken(claims, payload, signature)


def _unpack_claims(payload: bytes) -> TokenClaims:
    _, key_id, pass_id, version, grade_index, pass_cap, owner_hash, owner_cap, issued, expires = (
        _PAYLOAD.unpack(payload)
    )
    return TokenClaims(
        key_id=key_id,
        pass_id=UUID(bytes=pass_id),
        code_version=version,
        grade=_GRADES[grade_index].value,
        pass_cap=Decimal(pass_cap).scaleb(-1),
        owner_hash=owner_hash.hex(),
        owner_cap=Decimal(owner_cap).scaleb(-1),
        issued_at=_EPOCH + int.from_bytes(issued) * _MILLISECOND,
        expires_at=_EPOCH + expires * _SECOND,
    )

"""A pass's token: `ZD`, then the base32 of a payload and the server's Ed25519 signature.

Version 2 is version 1 followed by the public key of the owner's device.
"""

import hashlib
import struct
from base64 import b32decode, b32encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from nacl.bindings import crypto_core_ed25519_is_valid_point
from nacl.exceptions import BadSignatureError
from nacl.signing import SigningKey, VerifyKey

from zadza.common.choices import Grade

PREFIX = "ZD"
DEVICE_KEY_LENGTH = 32
SIGNATURE_LENGTH = 64

_GRADES = [Grade.DIESEL, Grade.BLEND, Grade.UNLEADED]
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MILLISECOND = timedelta(milliseconds=1)
_SECOND = timedelta(seconds=1)
# Big-endian: format version, key id, pass id, code version, grade index, pass cap (decilitres),
# owner hash, owner cap (decilitres), issue time (milliseconds), expiry time (seconds).
_FIELDS = struct.Struct(">BH16sIBH8sH6sI")
_PAYLOAD_LENGTHS_BY_VERSION = {1: _FIELDS.size, 2: _FIELDS.size + DEVICE_KEY_LENGTH}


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
    # None in version 1.
    device_key: bytes | None = None


@dataclass(frozen=True)
class SignedToken:
    claims: TokenClaims
    payload: bytes
    signature: bytes

    def is_signed_by(self, public_key: bytes) -> bool:
        return verify_signature(self.payload, self.signature, public_key)


def verify_signature(message: bytes, signature: bytes, public_key: bytes) -> bool:
    try:
        VerifyKey(public_key).verify(message, signature)
    except BadSignatureError:
        return False
    return True


def is_valid_device_key(key: bytes) -> bool:
    """Outside the prime-order subgroup, tweetnacl and libsodium accept different signatures."""
    return len(key) == DEVICE_KEY_LENGTH and crypto_core_ed25519_is_valid_point(key)


def hash_owner(owner_id: UUID) -> str:
    """Return 16 hexadecimal digits that group an owner's tokens without naming the owner."""
    return hashlib.blake2b(owner_id.bytes, digest_size=8).hexdigest()


def encode_base32(data: bytes) -> str:
    return b32encode(data).decode().rstrip("=")


def decode_base32(text: str) -> bytes:
    """Accept only what `encode_base32` writes, so that the same bytes have one text."""
    try:
        data = b32decode(text + "=" * (-len(text) % 8))
    except ValueError as error:
        raise MalformedTokenError("The text is not base32.") from error
    if encode_base32(data) != text:
        raise MalformedTokenError("The text is not canonical, unpadded base32.")
    return data


def pack_time(time: datetime) -> bytes:
    """Return `time` as 6 bytes of epoch milliseconds."""
    return ((time - _EPOCH) // _MILLISECOND).to_bytes(6)


def unpack_time(data: bytes) -> datetime:
    try:
        return _EPOCH + int.from_bytes(data) * _MILLISECOND
    except OverflowError as error:
        raise MalformedTokenError("The time is after the year 9999.") from error


def encode_token(claims: TokenClaims, private_key: SigningKey) -> str:
    fields = _FIELDS.pack(
        2 if claims.device_key else 1,
        claims.key_id,
        claims.pass_id.bytes,
        claims.code_version,
        _GRADES.index(Grade(claims.grade)),
        int(claims.pass_cap * 10),
        bytes.fromhex(claims.owner_hash),
        int(claims.owner_cap * 10),
        pack_time(claims.issued_at),
        (claims.expires_at - _EPOCH) // _SECOND,
    )
    payload = fields + (claims.device_key or b"")
    return PREFIX + encode_base32(payload + private_key.sign(payload).signature)


def decode_token(text: str) -> SignedToken:
    """Parse a token without checking its signature, or raise MalformedTokenError."""
    text = text.strip()
    if not text.startswith(PREFIX):
        raise MalformedTokenError(f"The text does not start with {PREFIX}.")
    data = decode_base32(text.removeprefix(PREFIX))
    payload, signature = data[:-SIGNATURE_LENGTH], data[-SIGNATURE_LENGTH:]
    if not payload or len(payload) != _PAYLOAD_LENGTHS_BY_VERSION.get(payload[0]):
        raise MalformedTokenError(f"A payload of {len(payload)} bytes does not fit its version.")
    return SignedToken(_unpack_claims(payload), payload, signature)


def _unpack_claims(payload: bytes) -> TokenClaims:
    _, key_id, pass_id, version, grade_index, pass_cap, owner_hash, owner_cap, issued, expires = (
        _FIELDS.unpack_from(payload)
    )
    if grade_index >= len(_GRADES):
        raise MalformedTokenError(f"Grade index {grade_index} is unknown.")
    return TokenClaims(
        key_id=key_id,
        pass_id=UUID(bytes=pass_id),
        code_version=version,
        grade=_GRADES[grade_index].value,
        pass_cap=Decimal(pass_cap).scaleb(-1),
        owner_hash=owner_hash.hex(),
        owner_cap=Decimal(owner_cap).scaleb(-1),
        issued_at=unpack_time(issued),
        expires_at=_EPOCH + expires * _SECOND,
        device_key=payload[_FIELDS.size :] or None,
    )

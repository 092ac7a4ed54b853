"""The QR text that an owner's phone shows: a version 2 token, a colon and a base32 proof.

The proof is the time, the litre limit, and the device key's signature over them and the token.
"""

import re
import struct
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from nacl.signing import SigningKey

from zadza.passes.token_format import (
    MalformedTokenError,
    SignedToken,
    decode_base32,
    decode_token,
    encode_base32,
    pack_time,
    unpack_time,
    verify_signature,
)

CODE_LIFETIME = timedelta(minutes=10)
# The app redraws a code every 10 seconds. The rest allows for the error of its clock offset.
MAX_DISPLAY_DURATION = timedelta(seconds=15)
# How far a device's corrected clock may differ from the server's.
CLOCK_TOLERANCE = timedelta(minutes=5)

_CODE_PATTERN = re.compile(r"(ZD[A-Z2-7]{228}):([A-Z2-7]{116})")
# Big-endian: the time shown (milliseconds) and the limit (decilitres, or 0 for none).
_FIELDS = struct.Struct(">6sH")


@dataclass(frozen=True)
class LiveCode:
    token: SignedToken
    shown_at: datetime
    # The most litres that the owner allows for this fill.
    limit: Decimal | None
    message: bytes
    signature: bytes

    def is_signed_by_device(self) -> bool:
        device_key = self.token.claims.device_key
        return device_key is not None and verify_signature(self.message, self.signature, device_key)


def is_code_fresh(*, shown_at: datetime, scanned_at: datetime) -> bool:
    return -CLOCK_TOLERANCE <= scanned_at - shown_at <= CODE_LIFETIME


def encode_live_code(
    token_text: str, *, shown_at: datetime, limit: Decimal | None, device_private_key: SigningKey
) -> str:
    fields = _FIELDS.pack(pack_time(shown_at), int((limit or 0) * 10))
    signature = device_private_key.sign(token_text.encode() + fields).signature
    return f"{token_text}:{encode_base32(fields + signature)}"


def decode_live_code(text: str) -> LiveCode:
    """Parse a code without checking its two signatures, or raise MalformedTokenError."""
    match = _CODE_PATTERN.fullmatch(text.strip())
    if not match:
        raise MalformedTokenError("Expected a version 2 token, a colon and a proof.")
    token_text, proof = match[1], decode_base32(match[2])
    fields, signature = proof[: _FIELDS.size], proof[_FIELDS.size :]
    shown_at, limit_decilitres = _FIELDS.unpack(fields)
    return LiveCode(
        token=decode_token(token_text),
        shown_at=unpack_time(shown_at),
        limit=Decimal(limit_decilitres).scaleb(-1) or None,
        message=token_text.encode() + fields,
        signature=signature,
    )

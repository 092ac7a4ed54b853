"""The code that an owner reads aloud: 5 characters that identify the pass and 5 of an HMAC."""

import hmac
import struct
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import product
from uuid import UUID

from zadza.common.crockford import ALPHABET

PREFIX_LENGTH = 5
# The code has no room for a limit, so the server tries each one that the app offers.
FILL_LIMITS = [Decimal(litres) for litres in (5, 10, 15, 20, 25, 30, 40, 50, 60, 100, 200)]

_SUFFIX_LENGTH = 5
# A phone moves on to a later minute's code after a fill. The whole range is 10 minutes long.
_MINUTE_OFFSETS = range(-5, 5)
# Big-endian: pass id, epoch minute, limit (decilitres, or 0 for none).
_MESSAGE = struct.Struct(">16sIH")


@dataclass(frozen=True)
class ShortCodeMatch:
    minute: int
    limit: Decimal | None


def get_minute(time: datetime) -> int:
    return int(time.timestamp()) // 60


def build_short_code(
    prefix: str, *, secret: bytes, pass_id: UUID, minute: int, limit: Decimal | None = None
) -> str:
    message = _MESSAGE.pack(pass_id.bytes, minute, int((limit or 0) * 10))
    digest = hmac.digest(secret, message, "sha512")
    return prefix + "".join(ALPHABET[byte % len(ALPHABET)] for byte in digest[:_SUFFIX_LENGTH])


def match_short_code(
    code: str, *, secret: bytes, pass_id: UUID, now: datetime
) -> ShortCodeMatch | None:
    """Return what a normalized `code` was built from, or None if it is not valid at `now`."""
    prefix = code[:PREFIX_LENGTH]
    for offset, limit in product(_MINUTE_OFFSETS, [None, *FILL_LIMITS]):
        minute = get_minute(now) + offset
        expected_code = build_short_code(
            prefix, secret=secret, pass_id=pass_id, minute=minute, limit=limit
        )
        if hmac.compare_digest(code.encode(), expected_code.encode()):
            return ShortCodeMatch(minute, limit)
    return None

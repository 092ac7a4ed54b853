"""The revocation list's entries: 36-bit fingerprints in base64, concatenated for each hour."""

import hashlib
from base64 import b64encode
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

FINGERPRINT_LENGTH = 6


@dataclass(frozen=True)
class RevocationHour:
    starts_at: datetime
    fingerprints: str


def fingerprint_code(pass_id: UUID, code_version: int) -> str:
    return _fingerprint_text(f"{pass_id}:{code_version}")


def fingerprint_device_key(owner_hash: str, device_key: bytes) -> str:
    """`owner_hash` stops an account from revoking another's key by registering a copy of it."""
    return _fingerprint_text(f"{owner_hash}:{device_key.hex()}")


def group_by_hour(entries: Iterable[tuple[str, datetime]]) -> list[RevocationHour]:
    """Group `(fingerprint, revoked_at)` pairs, so that a device can drop the expired hours."""
    fingerprints_by_hour: dict[datetime, list[str]] = defaultdict(list)
    for fingerprint, revoked_at in entries:
        hour = revoked_at.replace(minute=0, second=0, microsecond=0)
        fingerprints_by_hour[hour].append(fingerprint)
    return [RevocationHour(hour, "".join(group)) for hour, group in fingerprints_by_hour.items()]


def _fingerprint_text(text: str) -> str:
    return b64encode(hashlib.sha512(text.encode()).digest()).decode()[:FINGERPRINT_LENGTH]

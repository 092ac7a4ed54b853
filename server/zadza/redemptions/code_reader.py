"""Turns scanned or typed text into a `PassCode`, and limits the guessing of short codes."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from django.utils import timezone

from zadza.accounts.models import Session
from zadza.common.crockford import normalize_code
from zadza.common.errors import NotFoundError
from zadza.common.rate_limits import DurableRateLimit
from zadza.passes.device_keys import derive_short_code_secret
from zadza.passes.models import (
    SHORT_CODE_LENGTH,
    TOKEN_LIFETIME,
    CodeRevocation,
    FuelPass,
    Reservation,
    RevocationReason,
)
from zadza.passes.short_code_format import PREFIX_LENGTH, match_short_code
from zadza.redemptions.models import Redemption
from zadza.redemptions.pass_codes import PassCode, hash_code_text, read_qr_code

ATTENDANT_GUESS_LIMIT = DurableRateLimit(
    "short_codes_by_attendant",
    max_count=10,
    window_seconds=600,
    code="too_many_lookups",
    message="Too many unknown codes. Scan the QR code, or wait a few minutes.",
)
PASS_GUESS_LIMIT = DurableRateLimit(
    "short_codes_by_pass",
    max_count=10,
    window_seconds=3600,
    code="too_many_pass_lookups",
    message="Too many wrong codes for this pass. Scan its QR code.",
)


@dataclass(frozen=True)
class _CodeVersion:
    """A current or replaced code whose prefix matches."""

    pass_id: UUID
    code_version: int
    owner_id: UUID
    short_code: str
    is_driver_code: bool
    static_code_until: datetime | None


def normalize_pass_code(text: str) -> str:
    """Return a short code as it is stored, however it was typed, and any other text unchanged."""
    return normalize_code(text) if is_short_code(text) else text


def is_short_code(text: str) -> bool:
    return len(normalize_code(text)) == SHORT_CODE_LENGTH


def read_pass_code(text: str, attendant_id: UUID, *, queued_at: datetime | None = None) -> PassCode:
    """Raise DomainError unless `text` is genuine. Call it outside a transaction.

    `queued_at` is the time of a queued fill. Syncs have their own counts of wrong codes, so that
    typing mistakes cannot invalidate a queue.
    """
    if not is_short_code(text):
        return read_qr_code(text)
    short_code = normalize_code(text)
    if code := _find_reserved_code(short_code, attendant_id):
        return code

    channel = "sync" if queued_at else "online"
    attendant_subject = f"{channel}:{attendant_id}"
    pass_subject = f"{channel}:{hash_code_text(short_code[:PREFIX_LENGTH])}"
    ATTENDANT_GUESS_LIMIT.consume(attendant_subject)
    PASS_GUESS_LIMIT.consume(pass_subject)
    code = _find_short_code(short_code, queued_at) or _find_spent_code(short_code)
    if code is None:
        raise NotFoundError(
            "pass_code_unknown", "That code is wrong or too old. Ask for the current one."
        )
    ATTENDANT_GUESS_LIMIT.release(attendant_subject)
    PASS_GUESS_LIMIT.release(pass_subject)
    return code


def _find_reserved_code(short_code: str, attendant_id: UUID) -> PassCode | None:
    """A short code cannot be verified again once it has rotated, so its look-up remembers it."""
    key = hash_code_text(short_code)
    reservation = Reservation.objects.filter(attendant_id=attendant_id, code_key=key).first()
    if reservation is None:
        return None
    return PassCode(
        pass_id=reservation.fuel_pass_id,
        code_version=reservation.code_version,
        key=key,
        shown_at=reservation.shown_at,
        limit_litres=reservation.limit_litres,
        minute=reservation.minute,
        session_id=reservation.session_id,
    )


def _find_short_code(short_code: str, queued_at: datetime | None) -> PassCode | None:
    key = hash_code_text(short_code)
    for version in _list_code_versions(short_code[:PREFIX_LENGTH]):
        if version.short_code == short_code:
            if version.is_driver_code:
                return PassCode(version.pass_id, version.code_version, key)
            if queued_at and version.static_code_until and queued_at <= version.static_code_until:
                return PassCode(version.pass_id, version.code_version, key, is_single_use=False)
        if code := _match_rotating_code(short_code, version):
            return code
    return None


def _list_code_versions(prefix: str) -> Iterator[_CodeVersion]:
    """In this order, a code that is replaced between the two queries is still found."""
    for row in FuelPass.objects.filter(short_code__startswith=prefix):
        yield _CodeVersion(
            pass_id=row.id,
            code_version=row.code_version,
            owner_id=row.owner_id,
            short_code=row.short_code,
            is_driver_code=row.is_assigned,
            static_code_until=row.static_code_until,
        )
    revocations = CodeRevocation.objects.filter(
        short_code__startswith=prefix, revoked_at__gt=timezone.now() - TOKEN_LIFETIME
    )
    for revocation in revocations.select_related("fuel_pass"):
        yield _CodeVersion(
            pass_id=revocation.fuel_pass_id,
            code_version=revocation.code_version,
            owner_id=revocation.owner_id,
            short_code=revocation.short_code,
            is_driver_code=revocation.fuel_pass.is_assigned
            or revocation.reason == RevocationReason.DRIVER_CHANGE,
            static_code_until=revocation.fuel_pass.static_code_until,
        )


def _match_rotating_code(short_code: str, version: _CodeVersion) -> PassCode | None:
    if version.is_driver_code:
        return None
    now = timezone.now()
    for session_id in Session.objects.filter(user_id=version.owner_id).values_list("id", flat=True):
        secret = derive_short_code_secret(session_id)
        if match := match_short_code(short_code, secret=secret, pass_id=version.pass_id, now=now):
            end_of_minute = datetime.fromtimestamp((match.minute + 1) * 60, UTC)
            return PassCode(
                pass_id=version.pass_id,
                code_version=version.code_version,
                key=hash_code_text(short_code),
                shown_at=min(end_of_minute, now),
                limit_litres=match.limit,
                minute=match.minute,
                session_id=session_id,
            )
    return None


def _find_spent_code(short_code: str) -> PassCode | None:
    """Recognize a driver's code that a fill replaced, so that its refusal can say so."""
    key = hash_code_text(short_code)
    redemption = Redemption.objects.filter(code_key=key, is_code_spent=True).first()
    if redemption is None or redemption.fuel_pass is None:
        return None
    return PassCode(redemption.fuel_pass.id, redemption.fuel_pass.code_version, key)

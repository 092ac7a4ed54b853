"""What an attendant scanned or typed, once it is known to be genuine."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from zadza.common.errors import DomainError
from zadza.passes.live_code_format import decode_live_code, is_code_fresh
from zadza.passes.signing_keys import has_valid_signature
from zadza.passes.token_format import MalformedTokenError, SignedToken, TokenClaims, decode_token


@dataclass(frozen=True)
class PassCode:
    pass_id: UUID
    code_version: int
    # The hash of its text. Each code has exactly one text.
    key: str
    is_single_use: bool = True
    # When an owner's phone showed it. A driver's code and a version 1 token have no such time.
    shown_at: datetime | None = None
    # The owner's cap on this fill.
    limit_litres: Decimal | None = None
    # Set for a QR code.
    claims: TokenClaims | None = None
    # Set for a rotating short code.
    minute: int | None = None
    session_id: UUID | None = None

    def is_stale_at(self, scanned_at: datetime) -> bool:
        if self.shown_at is None:
            return False
        return not is_code_fresh(shown_at=self.shown_at, scanned_at=scanned_at)


def hash_code_text(text: str) -> str:
    return hashlib.blake2b(text.encode(), digest_size=16).hexdigest()


def read_qr_code(text: str) -> PassCode:
    """Verify a phone's code or a version 1 token, or raise DomainError."""
    try:
        return _read_live_code(text) if ":" in text else _read_version_1_token(text)
    except MalformedTokenError:
        raise DomainError("pass_code_invalid", "That isn’t a Zadza code.") from None


def _read_live_code(text: str) -> PassCode:
    live_code = decode_live_code(text)
    if not live_code.is_signed_by_device():
        raise _build_signature_error()
    claims = _verify_claims(live_code.token)
    return PassCode(
        pass_id=claims.pass_id,
        code_version=claims.code_version,
        key=hash_code_text(text),
        shown_at=live_code.shown_at,
        limit_litres=live_code.limit,
        claims=claims,
    )


def _read_version_1_token(text: str) -> PassCode:
    token = decode_token(text)
    if token.claims.device_key:
        raise MalformedTokenError("A version 2 token is no code without its device's signature.")
    claims = _verify_claims(token)
    return PassCode(
        pass_id=claims.pass_id,
        code_version=claims.code_version,
        key=hash_code_text(text),
        is_single_use=False,
        claims=claims,
    )


def _verify_claims(token: SignedToken) -> TokenClaims:
    if not has_valid_signature(token):
        raise _build_signature_error()
    return token.claims


def _build_signature_error() -> DomainError:
    return DomainError("pass_code_bad_signature", "That code wasn’t issued by Zadza.")

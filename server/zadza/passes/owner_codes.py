"""Gives passes the codes that their owner's phone shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from zadza.accounts.models import Session
from zadza.accounts.restrictions import find_restriction
from zadza.passes.device_keys import derive_short_code_secret, find_public_key
from zadza.passes.models import FuelPass
from zadza.passes.offline_tokens import OfflineToken, issue_offline_tokens, issue_voucher_token
from zadza.passes.short_code_format import PREFIX_LENGTH, build_short_code, get_minute


@dataclass(frozen=True)
class PassWithCodes:
    fuel_pass: FuelPass
    short_code: str | None = None
    short_code_minute: int | None = None
    token: OfflineToken | None = None


def issue_codes(session: Session, passes: Sequence[FuelPass]) -> list[PassWithCodes]:
    """Only a usable pass has codes, and only a session with a device key gets tokens."""
    own_passes = [row for row in passes if row.is_usable and not row.is_assigned]
    device_key = find_public_key(session) if own_passes else None
    tokens = issue_offline_tokens(session, own_passes, device_key) if device_key else {}
    return [_issue_pass_codes(session, fuel_pass, tokens) for fuel_pass in passes]


def _issue_pass_codes(
    session: Session, fuel_pass: FuelPass, tokens: dict[UUID, OfflineToken]
) -> PassWithCodes:
    if not fuel_pass.is_usable:
        return PassWithCodes(fuel_pass)
    if fuel_pass.is_assigned:
        return _issue_driver_codes(session, fuel_pass)
    minute = max(get_minute(timezone.now()), fuel_pass.last_code_minute + 1)
    short_code = build_short_code(
        fuel_pass.short_code[:PREFIX_LENGTH],
        secret=derive_short_code_secret(session.id),
        pass_id=fuel_pass.id,
        minute=minute,
    )
    return PassWithCodes(fuel_pass, short_code, minute, tokens.get(fuel_pass.id))


def _issue_driver_codes(session: Session, fuel_pass: FuelPass) -> PassWithCodes:
    """These codes work from any phone, so they would bypass a restricted session's allowance."""
    if find_restriction(session.id):
        return PassWithCodes(fuel_pass)
    return PassWithCodes(fuel_pass, fuel_pass.short_code, token=issue_voucher_token(fuel_pass))

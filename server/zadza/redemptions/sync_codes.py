"""Resolves the code of a queued item to one version of one pass."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from zadza.common.errors import DomainError
from zadza.passes.models import CodeRevocation, FuelPass
from zadza.passes.offline_tokens import TOKEN_LIFETIME
from zadza.passes.token_format import TokenClaims
from zadza.redemptions.online import FAILED_LOOKUP_LIMIT
from zadza.redemptions.pass_codes import parse_pass_code


@dataclass(frozen=True)
class ResolvedCode:
    """Stays correct if the pass changes its code before the sync locks it."""

    pass_id: UUID
    code_version: int
    # None for a short code.
    claims: TokenClaims | None = None


def resolve_code(text: str, attendant_id: UUID, *, include_replaced: bool) -> ResolvedCode | None:
    """Return None if `text` is invalid, or is a short code that is unknown or throttled."""
    try:
        code = parse_pass_code(text)
        if code.claims:
            return ResolvedCode(code.claims.pass_id, code.claims.code_version, code.claims)
        FAILED_LOOKUP_LIMIT.require_capacity(attendant_id)
        # In this order, a code that is replaced between the two queries is still found.
        resolved_code = _find_current_code(code.short_code)
        if resolved_code is None and include_replaced:
            resolved_code = _find_replaced_code(code.short_code)
        if resolved_code is None:
            FAILED_LOOKUP_LIMIT.consume(attendant_id)
    except DomainError:
        return None
    return resolved_code


def _find_current_code(short_code: str | None) -> ResolvedCode | None:
    row = FuelPass.objects.filter(short_code=short_code).values_list("id", "code_version").first()
    return ResolvedCode(*row) if row else None


def _find_replaced_code(short_code: str | None) -> ResolvedCode | None:
    revocation = CodeRevocation.objects.filter(
        short_code=short_code, revoked_at__gt=timezone.now() - TOKEN_LIFETIME
    ).last()
    return ResolvedCode(revocation.fuel_pass_id, revocation.code_version) if revocation else None

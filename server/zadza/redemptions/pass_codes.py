"""Reads what an attendant scanned or typed."""

from dataclasses import dataclass

from django.db.models import Q

from zadza.common.crockford import normalize_code
from zadza.common.errors import DomainError
from zadza.passes.models import SHORT_CODE_LENGTH
from zadza.passes.signing_keys import has_valid_signature
from zadza.passes.token_format import MalformedTokenError, TokenClaims, decode_token


@dataclass(frozen=True)
class PassCode:
    """Either a short code or the claims of a token whose signature is valid."""

    short_code: str | None = None
    claims: TokenClaims | None = None

    @property
    def code_version(self) -> int | None:
        return self.claims.code_version if self.claims else None

    def build_pass_filter(self) -> Q:
        return Q(id=self.claims.pass_id) if self.claims else Q(short_code=self.short_code)


def parse_pass_code(text: str) -> PassCode:
    try:
        token = decode_token(text)
    except MalformedTokenError:
        short_code = normalize_code(text)
        if len(short_code) != SHORT_CODE_LENGTH:
            raise DomainError("pass_code_invalid", "That isn’t a Zadza code.") from None
        return PassCode(short_code=short_code)
    if not has_valid_signature(token):
        raise DomainError("pass_code_bad_signature", "That code wasn’t issued by Zadza.")
    return PassCode(claims=token.claims)

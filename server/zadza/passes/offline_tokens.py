from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import Session
from zadza.accounts.restrictions import get_remaining_allowance
from zadza.common.quantities import ZERO
from zadza.passes.debts import has_debt
from zadza.passes.models import TOKEN_LIFETIME, FuelPass
from zadza.passes.selectors import list_spendable_passes
from zadza.passes.signing_keys import load_private_key
from zadza.passes.token_format import TokenClaims, encode_token, hash_owner

MAX_PASS_CAP = Decimal(60)
MAX_OWNER_CAP = Decimal(600)


@dataclass(frozen=True)
class OfflineToken:
    text: str
    cap_litres: Decimal
    valid_until: datetime


@dataclass(frozen=True)
class OfflineBalances:
    """The litres that are usable offline at `read_at`."""

    read_at: datetime
    litres_by_pass: dict[UUID, Decimal]
    litres_by_grade: dict[str, Decimal]


def issue_offline_tokens(
    session: Session, passes: Sequence[FuelPass], device_key: bytes
) -> dict[UUID, OfflineToken]:
    """Sign a token, bound to `device_key`, for each of the session's usable `passes`."""
    return _sign_tokens(passes, _read_offline_balances(session), device_key)


def issue_voucher_token(fuel_pass: FuelPass) -> OfflineToken:
    """Sign a driver pass's reusable token. Its caps are 0, so it needs a connected station."""
    return _sign_tokens([fuel_pass], OfflineBalances(timezone.now(), {}, {}), None)[fuel_pass.id]


def _sign_tokens(
    passes: Sequence[FuelPass], balances: OfflineBalances, device_key: bytes | None
) -> dict[UUID, OfflineToken]:
    key_id, private_key = load_private_key()
    tokens = {}
    for fuel_pass in passes:
        expires_at = min(balances.read_at + TOKEN_LIFETIME, fuel_pass.expires_at)
        claims = TokenClaims(
            key_id=key_id,
            pass_id=fuel_pass.id,
            code_version=fuel_pass.code_version,
            grade=fuel_pass.grade,
            pass_cap=min(balances.litres_by_pass.get(fuel_pass.id, ZERO), MAX_PASS_CAP),
            owner_hash=hash_owner(fuel_pass.owner_id),
            owner_cap=min(balances.litres_by_grade.get(fuel_pass.grade, ZERO), MAX_OWNER_CAP),
            issued_at=balances.read_at,
            expires_at=expires_at.replace(microsecond=0),
            device_key=device_key,
        )
        text = encode_token(claims, private_key)
        tokens[fuel_pass.id] = OfflineToken(text, claims.pass_cap, claims.expires_at)
    return tokens


@transaction.atomic
def _read_offline_balances(session: Session) -> OfflineBalances:
    """Devices ignore redemptions that were recorded before a token was issued.

    The owner's lock waits for any in progress, so the balances include all of those.
    """
    lock_users(session.user_id)
    balances = OfflineBalances(timezone.now(), {}, defaultdict(Decimal))
    if has_debt(session.user_id):
        return balances
    allowance = get_remaining_allowance(session.id)
    passes = list_spendable_passes(session.user_id)
    for pass_id, grade, litres in passes.values_list("id", "grade", "remaining_litres"):
        if allowance is not None:
            litres = min(litres, allowance)
            allowance -= litres
        balances.litres_by_pass[pass_id] = litres
        balances.litres_by_grade[grade] += litres
    return balances

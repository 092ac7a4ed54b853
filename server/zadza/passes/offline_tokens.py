from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.common.quantities import ZERO
from zadza.passes.debts import has_debt
from zadza.passes.models import FuelPass
from zadza.passes.signing_keys import load_private_key
from zadza.passes.token_format import TokenClaims, encode_token, hash_owner

MAX_PASS_CAP = Decimal(60)
MAX_OWNER_CAP = Decimal(600)
TOKEN_LIFETIME = timedelta(hours=72)


@dataclass(frozen=True)
class OfflineToken:
    text: str
    cap_litres: Decimal
    valid_until: datetime


def issue_offline_tokens(owner_id: UUID, passes: Sequence[FuelPass]) -> dict[UUID, OfflineToken]:
    """Sign a token for each usable pass among `passes`, which all belong to `owner_id`."""
    usable_passes = [fuel_pass for fuel_pass in passes if fuel_pass.is_usable]
    if not usable_passes:
        return {}
    key_id, private_key = load_private_key()
    issued_at, litres_by_pass, litres_by_grade = _read_offline_balances(owner_id)
    tokens = {}
    for fuel_pass in usable_passes:
        claims = TokenClaims(
            key_id=key_id,
            pass_id=fuel_pass.id,
            code_version=fuel_pass.code_version,
            grade=fuel_pass.grade,
            pass_cap=min(litres_by_pass.get(fuel_pass.id, ZERO), MAX_PASS_CAP),
            owner_hash=hash_owner(owner_id),
            owner_cap=min(litres_by_grade.get(fuel_pass.grade, ZERO), MAX_OWNER_CAP),
            issued_at=issued_at,
            expires_at=min(issued_at + TOKEN_LIFETIME, fuel_pass.expires_at).replace(microsecond=0),
        )
        text = encode_token(claims, private_key)
        tokens[fuel_pass.id] = OfflineToken(text, claims.pass_cap, claims.expires_at)
    return tokens


@transaction.atomic
def _read_offline_balances(
    owner_id: UUID,
) -> tuple[datetime, dict[UUID, Decimal], dict[str, Decimal]]:
    """Return the time of reading, and the litres usable offline by pass id and by grade.

    Devices ignore redemptions recorded before a token was issued. The locks wait for any
    redemption in progress, so the balances include every one that is stamped earlier.
    """
    lock_users(owner_id)
    passes = FuelPass.objects.filter(owner_id=owner_id, driver_phone="").filter_usable()
    rows = list(
        passes.order_by("id")
        .select_for_update(no_key=True)
        .values_list("id", "grade", "remaining_litres")
    )
    read_at = timezone.now()
    if has_debt(owner_id):
        return read_at, {}, {}
    litres_by_grade: dict[str, Decimal] = defaultdict(Decimal)
    for _, grade, litres in rows:
        litres_by_grade[grade] += litres
    return read_at, {pass_id: litres for pass_id, _, litres in rows}, litres_by_grade

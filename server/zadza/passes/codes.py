from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_users
from zadza.common.rate_limits import RateLimit
from zadza.notifications.events import EventType, publish_event
from zadza.passes.guards import lock_owned_pass, require_movable
from zadza.passes.models import CodeRevocation, FuelPass, RevocationReason, generate_short_code
from zadza.passes.revocation_list import add_revoked_code, add_revoked_owner

# Every replaced code is downloaded by every attendant's device.
NEW_CODE_LIMIT = RateLimit("new_codes", max_count=20, window_seconds=3600)


def request_new_code(*, owner_id: UUID, pass_id: UUID) -> FuelPass:
    with transaction.atomic():
        fuel_pass = lock_owned_pass(owner_id, pass_id)
        require_movable(fuel_pass)
        replace_code(fuel_pass, RevocationReason.OWNER_REQUEST)
        publish_event(owner_id, EventType.PASSES)
    return fuel_pass


@transaction.atomic
def replace_all_codes(owner_id: UUID) -> None:
    """Stop every code that a suspended owner has saved or shared."""
    lock_users(owner_id)
    add_revoked_owner(owner_id)
    for fuel_pass in FuelPass.objects.filter(owner_id=owner_id).filter_usable().lock_rows():
        replace_code(fuel_pass, RevocationReason.SUSPENSION)


def replace_code(fuel_pass: FuelPass, reason: RevocationReason) -> None:
    """Give a locked pass a new short code and code version. Earlier codes then fail online."""
    CodeRevocation.objects.create(
        fuel_pass=fuel_pass,
        code_version=fuel_pass.code_version,
        short_code=fuel_pass.short_code,
        owner_id=fuel_pass.owner_id,
        reason=reason,
    )
    add_revoked_code(fuel_pass)
    fuel_pass.short_code = generate_short_code()
    fuel_pass.code_version += 1
    fuel_pass.save(update_fields=["short_code", "code_version"])


def advance_short_code(fuel_pass: FuelPass, *, spent_minute: int | None) -> None:
    """Move on after a fill. The code version stays, so a driver's voucher still works."""
    if fuel_pass.is_assigned:
        fuel_pass.short_code = generate_short_code()
        fuel_pass.save(update_fields=["short_code"])
    elif spent_minute:
        fuel_pass.last_code_minute = max(fuel_pass.last_code_minute, spent_minute)
        fuel_pass.save(update_fields=["last_code_minute"])

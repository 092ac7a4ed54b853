"""What a transfer does to its pass. Callers hold the locks of both users and of the pass."""

from uuid import UUID

from zadza.passes.balances import change_owner
from zadza.passes.codes import replace_code
from zadza.passes.guards import require_movable
from zadza.passes.models import FuelPass, PassStatus, RevocationReason


def hold_for_transfer(fuel_pass: FuelPass) -> None:
    """Stop the pass from being used. Its new code is shown to nobody until it is released."""
    require_movable(fuel_pass)
    replace_code(fuel_pass, RevocationReason.TRANSFER)
    fuel_pass.status = PassStatus.PENDING_TRANSFER
    fuel_pass.refundable_until = None
    fuel_pass.save(update_fields=["status", "refundable_until"])


def release_from_transfer(fuel_pass: FuelPass, *, owner_id: UUID, transfer_id: UUID) -> None:
    """Make a held pass active for `owner_id`, who is the recipient or the sender."""
    if owner_id != fuel_pass.owner_id:
        change_owner(fuel_pass, owner_id, reference_id=transfer_id)
    fuel_pass.status = PassStatus.ACTIVE
    fuel_pass.save(update_fields=["status"])

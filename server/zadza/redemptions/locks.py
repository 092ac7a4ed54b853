from uuid import UUID

from zadza.accounts.locks import lock_users
from zadza.common.errors import ConflictError
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption, RedemptionStatus


def lock_redemption(redemption_id: UUID) -> Redemption:
    """Lock the owner whom the redemption names, if any, and then the redemption."""
    if owner_id := Redemption.objects.get(id=redemption_id).owner_id:
        lock_users(owner_id)
    return Redemption.objects.select_for_update(no_key=True).get(id=redemption_id)


def lock_standing_redemption(redemption_id: UUID) -> Redemption:
    redemption = lock_redemption(redemption_id)
    if redemption.status == RedemptionStatus.REVERSED:
        raise ConflictError("already_reversed", "This fill is already reversed.")
    return redemption


def lock_own_pass(redemption: Redemption) -> FuelPass:
    return FuelPass.objects.filter(id__in=[redemption.fuel_pass_id]).lock_rows()[0]

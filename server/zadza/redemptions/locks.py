from uuid import UUID

from zadza.accounts.locks import lock_users
from zadza.redemptions.models import Redemption


def lock_redemption(redemption_id: UUID) -> Redemption:
    """Lock the owner whom the redemption names, if any, and then the redemption."""
    if owner_id := Redemption.objects.get(id=redemption_id).owner_id:
        lock_users(owner_id)
    return Redemption.objects.select_for_update(no_key=True).get(id=redemption_id)

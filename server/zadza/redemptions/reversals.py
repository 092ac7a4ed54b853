from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.passes.debt_recovery import recover_debts
from zadza.redemptions.activity import build_reversal_entry
from zadza.redemptions.limits import adjust_session_usage
from zadza.redemptions.locks import lock_standing_redemption
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.redemptions.notifications import notify_of_reversal
from zadza.redemptions.undo import undo_charges


@transaction.atomic
def reverse_redemption(redemption_id: UUID, *, frees_code: bool = False) -> Redemption:
    """Undo whatever the redemption charged.

    Unless `frees_code` is set, its code stays spent, so a disputed fill cannot be synced again.
    """
    redemption = lock_standing_redemption(redemption_id)
    was_accepted = redemption.status == RedemptionStatus.ACCEPTED
    charged_owner = redemption.charged_owner
    undo_charges(redemption)
    redemption.status = RedemptionStatus.REVERSED
    if frees_code:
        redemption.is_code_spent = False
    redemption.changed_at = timezone.now()
    redemption.save()
    if charged_owner:
        adjust_session_usage(redemption, -redemption.litres)
        build_reversal_entry(redemption).save()
        recover_debts(charged_owner.id)
    notify_of_reversal(redemption, charged_owner, was_accepted=was_accepted)
    return redemption

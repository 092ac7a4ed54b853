"""Extends the recovery of debts to the credit that a debtor has asked to be paid out."""

from typing import Any
from uuid import UUID

from django.dispatch import receiver

from zadza.support.models import Payout, PayoutStatus
from zadza.support.payouts import decline_payout
from zadza.transfers.debt_collection import credit_exhausted


@receiver(credit_exhausted)
def decline_waiting_payout(owner_id: UUID, **kwargs: Any) -> None:
    """An approved payout stays, because Finance may already have sent the money."""
    for payout in Payout.objects.filter(user_id=owner_id, status=PayoutStatus.WAITING):
        decline_payout(payout.id)

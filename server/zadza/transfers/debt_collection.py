"""Extends the recovery of debts to the fuel that a debtor is sending."""

from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.dispatch import Signal

from zadza.accounts.locks import lock_users
from zadza.passes.debt_recovery import DebtRecovery, recover_debts
from zadza.passes.debts import list_collectable_debts
from zadza.passes.models import OPEN_STATUSES, Debt, FuelPass
from zadza.transfers.closing import recall_transfer
from zadza.transfers.selectors import list_outgoing_transfers

# Sent with the `owner_id` of a debtor whose credit did not cover their debts.
credit_exhausted = Signal()


def collect_debts(owner_id: UUID) -> None:
    """Pay a locked owner's debts from everything that they have.

    The order is passes of the grade, sends of the grade, credit, a waiting payout, passes of
    other grades, and sends of other grades. The newest send is cancelled first, and only while
    litres of a debt that is not deferred are owed.
    """
    pending_transfers = list_outgoing_transfers(owner_id).order_by("-created_at")
    DebtRecovery(owner_id).take_same_grade()
    for transfer in pending_transfers.all():
        if list_collectable_debts(owner_id).filter(grade=transfer.fuel_pass.grade).exists():
            recall_transfer(transfer.id)
            DebtRecovery(owner_id).take_same_grade()
    DebtRecovery(owner_id).take_credit()
    if list_collectable_debts(owner_id).exists():
        credit_exhausted.send(Debt, owner_id=owner_id)
    recover_debts(owner_id)
    for transfer in pending_transfers.all():
        if list_collectable_debts(owner_id).exists():
            recall_transfer(transfer.id)
            recover_debts(owner_id)


def collect_all_debts() -> None:
    """Collect from debtors who hold value again, such as a pass whose reservation has ended."""
    open_passes = FuelPass.objects.filter(owner=OuterRef("owner"), status__in=OPEN_STATUSES)
    collectable_debts = Debt.objects.filter(
        Exists(open_passes) | Q(owner__credit__balance__gt=0), outstanding_litres__gt=0
    )
    for owner_id in collectable_debts.values_list("owner_id", flat=True).distinct():
        with transaction.atomic():
            lock_users(owner_id)
            collect_debts(owner_id)

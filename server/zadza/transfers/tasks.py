from celery import shared_task

from zadza.transfers.closing import expire_due_transfers
from zadza.transfers.debt_collection import collect_all_debts


@shared_task
def expire_transfers() -> None:
    expire_due_transfers()


@shared_task
def collect_outstanding_debts() -> None:
    collect_all_debts()

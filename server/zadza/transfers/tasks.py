from celery import shared_task

from zadza.transfers.closing import expire_due_transfers


@shared_task
def expire_transfers() -> None:
    expire_due_transfers()

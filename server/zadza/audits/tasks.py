from celery import shared_task

from zadza.audits.services import run_audit


@shared_task
def audit_ledger() -> None:
    run_audit()

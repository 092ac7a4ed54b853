from celery import shared_task

from zadza.common.task_queue import enqueue_after_commit
from zadza.purchases.models import Purchase
from zadza.purchases.providers.registry import list_configured_methods
from zadza.purchases.reconciliation.checks import run_due_check, run_due_checks
from zadza.purchases.reconciliation.closing import expire_due_purchases
from zadza.purchases.reconciliation.query_budget import list_due_purchases

CONCURRENT_RUN_COUNT = 2


@shared_task
def check_purchase(purchase_id: str) -> None:
    purchase = run_due_check(Purchase.objects.get(id=purchase_id))
    # A closed purchase is checked rarely, so it is left to `reconcile_purchases`.
    if purchase and purchase.is_pending and purchase.next_check_at:
        enqueue_after_commit(check_purchase, purchase_id, eta=purchase.next_check_at)


@shared_task
def check_due_purchases(method: str) -> None:
    run_due_checks(method)


@shared_task
def reconcile_purchases() -> None:
    """Give each method tasks of its own, so that a slow provider delays no other."""
    for method in list_configured_methods():
        for _ in list_due_purchases(method).values("id")[:CONCURRENT_RUN_COUNT]:
            enqueue_after_commit(check_due_purchases, method)


@shared_task
def expire_purchases() -> None:
    expire_due_purchases()

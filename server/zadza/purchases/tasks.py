from celery import shared_task

from zadza.common.task_queue import enqueue_after_commit
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import ProviderError
from zadza.purchases.providers.registry import get_card_provider
from zadza.purchases.reconciliation.checks import list_due_purchase_ids, run_due_check
from zadza.purchases.reconciliation.closing import expire_due_purchases


@shared_task
def check_purchase(purchase_id: str) -> None:
    purchase = run_due_check(Purchase.objects.get(id=purchase_id))
    # A closed purchase is checked rarely, so it is left to `reconcile_purchases`.
    if purchase and purchase.is_pending:
        enqueue_after_commit(check_purchase, purchase_id, eta=purchase.next_check_at)


@shared_task
def reconcile_purchases() -> None:
    for purchase_id in list_due_purchase_ids():
        enqueue_after_commit(check_purchase, str(purchase_id))


@shared_task
def expire_purchases() -> None:
    expire_due_purchases()


@shared_task(autoretry_for=(ProviderError,), retry_backoff=30, max_retries=8)
def delete_card_token(token: str) -> None:
    get_card_provider().delete_card(token)

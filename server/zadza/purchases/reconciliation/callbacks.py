from collections.abc import Mapping

from zadza.common.task_queue import enqueue_after_commit
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import REFERENCE_FORMAT
from zadza.purchases.providers.registry import get_provider
from zadza.purchases.reconciliation.checks import request_query
from zadza.purchases.tasks import check_purchase


def handle_callback(*, method: str, body: bytes, headers: Mapping[str, str]) -> None:
    """Queue a query for the purchase that a callback names. Raise InvalidCallbackError."""
    reference = get_provider(method).parse_callback(body, headers)
    if not REFERENCE_FORMAT.fullmatch(reference):
        return
    purchase = Purchase.objects.filter(method=method, reference=reference).first()
    if purchase and (check_at := request_query(purchase)):
        enqueue_after_commit(check_purchase, str(purchase.id), eta=check_at)

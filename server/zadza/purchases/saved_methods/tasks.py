from celery import shared_task

from zadza.purchases.providers.base import ProviderError
from zadza.purchases.providers.registry import get_card_provider


@shared_task(autoretry_for=(ProviderError,), retry_backoff=30, max_retries=8)
def delete_card_token(token: str) -> None:
    get_card_provider().delete_card(token)

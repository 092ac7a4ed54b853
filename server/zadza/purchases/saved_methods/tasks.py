from celery import shared_task

from zadza.purchases.providers.registry import get_card_provider


@shared_task
def delete_card_token(token: str) -> None:
    get_card_provider().delete_card(token)

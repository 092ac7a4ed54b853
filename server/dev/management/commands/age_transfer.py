from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from zadza.transfers.selectors import get_transfer
from zadza.transfers.sending import TRANSFER_LIFETIME
from zadza.transfers.tasks import expire_transfers


class Command(BaseCommand):
    help = "Move a transfer 7 days into the past and queue the expiry job."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("claim_token")

    def handle(self, *args: Any, **options: Any) -> None:
        transfer = get_transfer(options["claim_token"])
        transfer.created_at -= TRANSFER_LIFETIME
        transfer.expires_at -= TRANSFER_LIFETIME
        transfer.save(update_fields=["created_at", "expires_at"])
        expire_transfers.delay()

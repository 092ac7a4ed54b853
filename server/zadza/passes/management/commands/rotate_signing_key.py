from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from zadza.passes.models import TOKEN_LIFETIME
from zadza.passes.signing_keys import create_signing_key, replace_compromised_keys


class Command(BaseCommand):
    help = "Publishes a new offline signing key, which signs after devices have had 72 hours."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--compromised",
            action="store_true",
            help="Revoke every earlier key and sign with the new one at once.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if options["compromised"]:
            key = replace_compromised_keys()
        else:
            key = create_signing_key(active_from=timezone.now() + TOKEN_LIFETIME)
        self.stdout.write(f"Key {key.id} signs from {key.active_from:%Y-%m-%d %H:%M} UTC.")

from typing import Any

from django.core.management.base import BaseCommand, CommandError

from zadza.audits.services import run_audit


class Command(BaseCommand):
    help = "Verifies every balance against the ledger, and exits non-zero on a difference."

    def handle(self, *args: Any, **options: Any) -> None:
        if differences := run_audit().differences:
            raise CommandError("\n".join(differences))
        self.stdout.write("The ledger balances.")

from typing import Any

import time_machine
from django.core.management import call_command
from django.core.management.base import BaseCommand
from django.utils import timezone

from zadza.settlements.closing import WEEK


class Command(BaseCommand):
    help = "Runs the settlement job as if it were next week, so that today's fills get a statement."

    def handle(self, *args: Any, **options: Any) -> None:
        with time_machine.travel(timezone.now() + WEEK):
            call_command("close_weeks")

from typing import Any

from django.core.management.base import BaseCommand

from zadza.notifications.delivery import deliver_due_messages
from zadza.notifications.models import Channel
from zadza.settlements.models import StationStatement
from zadza.settlements.tasks import close_weeks


class Command(BaseCommand):
    help = "Closes every finished week into statements and mails them, as the hourly job does."

    def handle(self, *args: Any, **options: Any) -> None:
        previous_count = StationStatement.objects.count()
        close_weeks()
        deliver_due_messages(Channel.MAIL)
        created_count = StationStatement.objects.count() - previous_count
        self.stdout.write(f"Statements created: {created_count}")

from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db.models import F

from zadza.activity.models import ActivityEntry
from zadza.redemptions.models import Redemption


class Command(BaseCommand):
    help = "Move an owner's fills into the past, as if that many days had gone by."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("owner_id")
        parser.add_argument("day_count", type=int)

    def handle(self, *args: Any, **options: Any) -> None:
        offset = timedelta(days=options["day_count"])
        redemptions = Redemption.objects.filter(owner_id=options["owner_id"])
        redemptions.update(redeemed_at=F("redeemed_at") - offset)
        entries = ActivityEntry.objects.filter(ref_id__in=redemptions.values("id"))
        entries.update(at=F("at") - offset)

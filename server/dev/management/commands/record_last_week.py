from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from dev.demo_data.station_trade import record_shift
from dev.fixtures import generate_phone
from zadza.accounts.models import User
from zadza.common.times import get_week_start
from zadza.settlements.closing import WEEK, close_finished_weeks


class Command(BaseCommand):
    help = "Records a shift with fills on each day of last week for an attendant, and closes it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("attendant_phone")

    def handle(self, *args: Any, **options: Any) -> None:
        attendant = User.objects.get(phone=options["attendant_phone"])
        customer = User.objects.create(phone=generate_phone())
        week_start = get_week_start(timezone.now()) - WEEK
        for day_index in range(7):
            record_shift(attendant, customer, week_start + timedelta(days=day_index), hour=6)
        close_finished_weeks()

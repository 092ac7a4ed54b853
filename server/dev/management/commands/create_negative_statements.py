from typing import Any
from uuid import UUID

import time_machine
from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction
from django.utils import timezone

from dev.fixtures import assign_station, generate_phone, grant_pass, record_fill
from zadza.accounts.models import User
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.stations.models import Station

WEEK_COUNT = 4


class Command(BaseCommand):
    help = "Create an inactive station with a carried statement and a later negative one."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("station_name")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        station = Station.objects.create(
            name=options["station_name"],
            town="Kadoma",
            address="Bulawayo Rd",
            lat=-18.3333,
            lng=29.9153,
            grades=["unleaded"],
            contact_email="kadoma@stations.example",
        )
        attendant = assign_station(User.objects.create(phone=generate_phone()), station)
        owner = User.objects.create(phone=generate_phone())

        with time_machine.travel(timezone.now() - WEEK_COUNT * WEEK) as clock:
            fuel_pass = grant_pass(owner, grade="unleaded", litres=60)

            def record_redemption(litres: int) -> UUID:
                return record_fill(attendant, fuel_pass, litres).id

            def close_week() -> None:
                clock.shift(WEEK)
                close_finished_weeks()

            first_id = record_redemption(10)
            close_week()
            reverse_redemption(first_id)
            close_week()
            second_id = record_redemption(25)
            close_week()
            reverse_redemption(second_id)
            close_week()

        station.active = False
        station.save(update_fields=["active"])

"""The demo station's manager, and its recent shifts and fills."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

import time_machine
from django.utils import timezone

from dev.demo_data.accounts import ATTENDANT_PHONE, create_attendant
from dev.demo_data.stations import get_demo_station
from dev.fixtures import grant_pass, record_fill
from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.shifts.models import Shift
from zadza.stations.managers import add_manager
from zadza.stations.models import Station

MANAGER_PHONE = "+263771000004"
TRADING_DAY_COUNT = 14
SHIFT_DURATION = timedelta(hours=8)
FILLS_PER_SHIFT = 2


def create_station_trade() -> None:
    station = get_demo_station()
    manager = User.objects.create(phone=MANAGER_PHONE, display_name="Nyasha Chikwanha")
    for managed_station in [station, Station.objects.get(name="Borrowdale Forecourt")]:
        add_manager(station_id=managed_station.id, user_id=manager.id)
    attendants_by_hour = {
        6: User.objects.get(phone=ATTENDANT_PHONE),
        14: create_attendant("+263771000022", "Rumbi Zhou", station),
        22: create_attendant("+263771000023", "Tapiwa Mhlanga", station),
    }
    customer = User.objects.create(phone="+263771000031", display_name="Anesu Phiri")
    for days_ago in range(TRADING_DAY_COUNT, -1, -1):
        day = timezone.localdate() - timedelta(days=days_ago)
        for hour, attendant in attendants_by_hour.items():
            record_shift(attendant, customer, day, hour)


def record_shift(attendant: User, customer: User, day: date, hour: int) -> None:
    """Record a shift and its fills, as far as they lie in the past."""
    now = timezone.now()
    opened_at = timezone.make_aware(datetime.combine(day, time(hour)))
    if opened_at >= now:
        return
    ends_at = min(opened_at + SHIFT_DURATION, now)
    Shift.objects.create(
        id=uuid4(),
        attendant=attendant,
        station=Station.objects.get(attendants=attendant),
        opened_at=opened_at,
        closed_at=ends_at if ends_at < now else None,
    )
    random = Random(opened_at.timestamp())
    for index in range(FILLS_PER_SHIFT):
        litres = Decimal(random.randrange(100, 550)) / 10
        with time_machine.travel(
            opened_at + (ends_at - opened_at) * (index + 0.5) / FILLS_PER_SHIFT
        ):
            fuel_pass = grant_pass(customer, grade=random.choice(Grade.values), litres=60)
            record_fill(attendant, fuel_pass, litres)

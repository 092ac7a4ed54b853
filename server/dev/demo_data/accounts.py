"""A motorist who has run two cars on Zadza for half a year, and the attendants who served them."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from itertools import cycle

import time_machine
from django.utils import timezone

from dev.demo_data.stations import get_demo_station
from dev.fixtures import assign_station, grant_pass, record_fill
from zadza.accounts.models import User
from zadza.passes.models import FuelPass
from zadza.passes.sales import refund_pass
from zadza.passes.split_merge import merge_passes
from zadza.stations.models import Station

MOTORIST_PHONE = "+263771000001"
ATTENDANT_PHONE = "+263771000002"
SECOND_ATTENDANT_PHONE = "+263771000021"
HISTORY_DAY_COUNT = 175


@dataclass(frozen=True)
class Car:
    label: str
    grade: str
    order_litres: int
    fill_interval_days: int
    fill_litres: tuple[str, ...]


CARS = [
    Car("Hilux", "diesel", 130, 12, ("38", "42.5", "35", "40.5")),
    Car("Honda Fit", "unleaded", 90, 9, ("18", "22.5", "14.5", "20")),
]


def create_accounts() -> None:
    motorist = User.objects.create(phone=MOTORIST_PHONE, display_name="Tariro Moyo")
    attendant = create_attendant(ATTENDANT_PHONE, "Blessing Ncube", get_demo_station())
    second_attendant = create_attendant(
        SECOND_ATTENDANT_PHONE, "Kuda Sibanda", Station.objects.get(name="Borrowdale Forecourt")
    )
    attendants = cycle([attendant, attendant, second_attendant])
    morning = timezone.localtime().replace(hour=7, minute=0)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        for car in CARS:
            fill_index, day_index = divmod(days_ago, car.fill_interval_days)
            if day_index == 2:
                litres = Decimal(car.fill_litres[fill_index % len(car.fill_litres)])
                time_of_day = timedelta(minutes=days_ago * 37 % 600)
                with time_machine.travel(morning - timedelta(days=days_ago) + time_of_day):
                    record_fill(next(attendants), _top_up_pass(motorist, car, litres), litres)
    refund_pass(owner_id=motorist.id, pass_id=grant_pass(motorist, grade="blend", litres=5).id)


def create_attendant(phone: str, name: str, station: Station) -> User:
    return assign_station(User.objects.create(phone=phone, display_name=name), station)


def _top_up_pass(owner: User, car: Car, litres: Decimal) -> FuelPass:
    """Return the car's pass, after buying and merging more if `litres` would empty it."""
    passes = owner.passes.filter(grade=car.grade, status="active")
    current_pass = passes.first()
    if current_pass and current_pass.remaining_litres > litres + 1:
        return current_pass
    new_pass = grant_pass(owner, grade=car.grade, litres=car.order_litres)
    passes.update(label=car.label)
    if current_pass is None:
        return new_pass
    return merge_passes(owner_id=owner.id, pass_ids=[current_pass.id, new_pass.id])

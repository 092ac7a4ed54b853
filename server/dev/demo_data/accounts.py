from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine
from django.utils import timezone

from dev.demo_data.stations import get_demo_station
from dev.fixtures import assign_station, grant_pass
from zadza.accounts.models import User
from zadza.passes.sales import refund_pass
from zadza.redemptions.online import redeem_online

MOTORIST_PHONE = "+263771000001"
ATTENDANT_PHONE = "+263771000002"

# Days ago, grade, litres bought, and the litres of a fill on each following day.
PURCHASES = [
    (150, "unleaded", 30, ["18", "12"]),
    (120, "diesel", 45, ["45"]),
    (90, "unleaded", 40, ["22.5", "17.5"]),
    (60, "blend", 60, ["35", "25"]),
    (30, "diesel", 60, ["14.5"]),
    (6, "blend", 40, ["8"]),
    (2, "unleaded", 20, ["8"]),
]


def create_accounts() -> None:
    motorist = User.objects.create(phone=MOTORIST_PHONE, display_name="Tariro Moyo")
    attendant = User.objects.create(phone=ATTENDANT_PHONE, display_name="Blessing Ncube")
    assign_station(attendant, get_demo_station())
    now = timezone.now()
    for days_ago, grade, litres, amounts in PURCHASES:
        with time_machine.travel(now - timedelta(days=days_ago)) as clock:
            short_code = grant_pass(motorist, grade=grade, litres=litres).short_code
            for amount in amounts:
                clock.shift(timedelta(hours=21))
                redeem_online(
                    attendant=attendant, id=uuid4(), pass_code=short_code, litres=Decimal(amount)
                )
    refund_pass(owner_id=motorist.id, pass_id=grant_pass(motorist, grade="diesel", litres=5).id)

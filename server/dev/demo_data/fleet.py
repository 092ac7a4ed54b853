from datetime import timedelta
from decimal import Decimal
from typing import Any

import time_machine
from django.utils import timezone

from dev.demo_data.accounts import ATTENDANT_PHONE
from dev.fixtures import grant_pass, record_fill
from zadza.accounts.models import User
from zadza.fleets.batches import BatchRow, send_batch
from zadza.fleets.models import BatchKind, Recipient
from zadza.fleets.recipients import create_recipient
from zadza.purchases.models import PurchaseLimit

FLEET_OWNER_PHONE = "+263771000003"

HISTORY_DAYS = 25

DRIVERS: list[dict[str, Any]] = [
    {
        "name": "Farai Chikore",
        "phone": "+263771000011",
        "plate": "AFG 4821",
        "fill_limit_litres": 60,
        "requires_odometer": True,
    },
    {"name": "Nomsa Dube", "phone": "+263771000012", "plate": "AEZ 1093", "daily_limit_litres": 50},
    {"name": "Simba Mutasa", "phone": "+263771000013", "plate": "AGB 7754"},
    {"name": "Tendai Gumbo", "phone": "+263771000014"},
]
# Days ago, the index in `DRIVERS`, litres and the odometer reading.
FILLS = [
    (24, 0, "42", 81_020),
    (21, 1, "40", None),
    (19, 0, "38.5", 81_440),
    (14, 0, "41", 81_870),
    (12, 2, "15", None),
    (9, 0, "36", 82_265),
    (6, 1, "45", None),
    (3, 0, "39.5", 82_470),
    (0, 2, "22.5", None),
]


def create_fleet() -> None:
    owner = User.objects.create(phone=FLEET_OWNER_PHONE, display_name="Rudo Marufu")
    PurchaseLimit.objects.create(
        user=owner, max_held_litres=20_000, max_daily_litres=10_000, max_pre_rise_litres=2000
    )
    attendant = User.objects.get(phone=ATTENDANT_PHONE)
    now = timezone.now()
    with time_machine.travel(now - timedelta(days=HISTORY_DAYS)):
        grant_pass(owner, grade="diesel", litres=1000)
        drivers = [create_recipient(owner_id=owner.id, is_driver=True, **row) for row in DRIVERS]
        relative = create_recipient(
            owner_id=owner.id, name="Gogo Marufu", phone="+263771000015", language="sn"
        )
        _send_codes(drivers, litres=220)
        _send_codes([relative], litres=20)
    for days_ago, driver_index, litres, odometer_km in FILLS:
        fuel_pass = owner.passes.get(driver_phone=drivers[driver_index].phone)
        with time_machine.travel(now - timedelta(days=days_ago)):
            record_fill(attendant, fuel_pass, litres, odometer_km)


def _send_codes(recipients: list[Recipient], *, litres: int) -> None:
    rows = [BatchRow(recipient.id, Decimal(litres)) for recipient in recipients]
    send_batch(
        owner_id=recipients[0].owner_id, kind=BatchKind.DRIVER_PASS, grade="diesel", rows=rows
    )

from decimal import Decimal

from dev.demo_data.accounts import ATTENDANT_PHONE
from dev.fixtures import grant_pass, record_fill
from zadza.accounts.models import User
from zadza.fleets.batches import BatchRow, send_batch
from zadza.fleets.models import BatchKind
from zadza.fleets.recipients import create_recipient
from zadza.purchases.models import PurchaseLimit

FLEET_OWNER_PHONE = "+263771000003"

# Name, phone, plate, and the litres of each fill.
DRIVERS = [
    ("Farai Chikore", "+263771000011", "AFG 4821", ["22.5", "10"]),
    ("Nomsa Dube", "+263771000012", "AEZ 1093", ["40"]),
    ("Simba Mutasa", "+263771000013", "AGB 7754", ["15"]),
    ("Tendai Gumbo", "+263771000014", "", []),
]


def create_fleet() -> None:
    owner = User.objects.create(phone=FLEET_OWNER_PHONE, display_name="Rudo Marufu")
    PurchaseLimit.objects.create(
        user=owner, max_held_litres=20_000, max_daily_litres=10_000, max_pre_rise_litres=2000
    )
    attendant = User.objects.get(phone=ATTENDANT_PHONE)
    grant_pass(owner, grade="diesel", litres=400)
    recipients = [
        create_recipient(owner_id=owner.id, name=name, phone=phone, plate=plate)
        for name, phone, plate, _ in DRIVERS
    ]
    rows = [BatchRow(recipient.id, Decimal(40)) for recipient in recipients]
    send_batch(owner_id=owner.id, kind=BatchKind.DRIVER_PASS, grade="diesel", rows=rows)
    for _, phone, _, amounts in DRIVERS:
        fuel_pass = owner.passes.get(driver_phone=phone)
        for amount in amounts:
            record_fill(attendant, fuel_pass, amount)

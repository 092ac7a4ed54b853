"""Loads a large, balanced history for the benchmarks, with COPY."""

import random
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from django.db import connection, models, transaction
from django.utils import timezone
from psycopg.types.json import Jsonb

from dev.demo_data.stations import PRICES, create_prices, create_stations
from dev.fixtures import assign_station
from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import PaymentMethod, Purchase, PurchaseStatus
from zadza.redemptions.models import Redemption, RedemptionMode, RedemptionStatus
from zadza.redemptions.recording import build_activity_entry
from zadza.stations.models import Station

PASSES_PER_OWNER = 10
OWNERS_PER_BATCH = 500
HISTORY_DAYS = 300
PASS_LITRES = 500
FILL_LITRES = 20


def format_owner_phone(index: int) -> str:
    return f"+26377{2_000_000 + index}"


@transaction.atomic
def load_bulk_data(pass_count: int) -> None:
    """Create `pass_count` passes, each with its purchase, one fill, ledger entries and activity."""
    create_prices()
    create_stations()
    attendants = [
        assign_station(User.objects.create(phone=f"+26371{2_000_000 + index}"), station)
        for index, station in enumerate(Station.objects.all())
    ]
    generator = random.Random(1)
    now = timezone.now()
    for first_index in range(0, pass_count // PASSES_PER_OWNER, OWNERS_PER_BATCH):
        rows_by_model = defaultdict(list)
        for owner_index in range(first_index, first_index + OWNERS_PER_BATCH):
            owner = User(phone=format_owner_phone(owner_index), display_name="Tariro Moyo")
            rows_by_model[User].append(owner)
            for pass_index in range(PASSES_PER_OWNER):
                time = now - timedelta(days=generator.uniform(1, HISTORY_DAYS))
                serial = owner_index * PASSES_PER_OWNER + pass_index
                for row in _build_history(owner, generator.choice(attendants), serial, time):
                    rows_by_model[type(row)].append(row)  # type: ignore[index, arg-type]
        for rows in rows_by_model.values():
            _copy_rows(rows)


def _build_history(
    owner: User, attendant: User, serial: int, time: datetime
) -> Iterator[models.Model]:
    grade = list(PRICES)[serial % len(PRICES)]
    price = Decimal(PRICES[grade])
    fuel_pass = FuelPass(
        owner_id=owner.id,
        grade=grade,
        original_litres=PASS_LITRES,
        remaining_litres=PASS_LITRES - FILL_LITRES,
        remaining_cost=price * (PASS_LITRES - FILL_LITRES),
        short_code=f"B{serial:09d}",
        created_at=time,
        expires_at=time + timedelta(days=365),
    )
    purchase = Purchase(
        user_id=owner.id,
        reference=f"ZD-B{serial:09d}",
        grade=grade,
        litres=PASS_LITRES,
        price_per_litre=price,
        amount=price * PASS_LITRES,
        method=PaymentMethod.ECOCASH,
        status=PurchaseStatus.PAID,
        fuel_pass_id=fuel_pass.id,
        created_at=time,
        paid_at=time,
    )
    redemption = Redemption(
        id=uuid4(),
        fuel_pass_id=fuel_pass.id,
        owner_id=owner.id,
        grade=grade,
        price_per_litre=price,
        station=attendant.station,
        attendant_id=attendant.id,
        litres=FILL_LITRES,
        remaining_litres=fuel_pass.remaining_litres,
        mode=RedemptionMode.ONLINE,
        status=RedemptionStatus.ACCEPTED,
        redeemed_at=time,
        synced_at=time,
        changed_at=time,
        is_announced=True,
    )
    yield from (fuel_pass, purchase, redemption)
    for kind, reference_id, litres in [
        (EntryKind.SALE, purchase.id, PASS_LITRES),
        (EntryKind.REDEMPTION, redemption.id, -FILL_LITRES),
    ]:
        yield LedgerEntry(
            kind=kind,
            user_id=owner.id,
            reference_id=reference_id,
            pass_id=fuel_pass.id,
            grade=grade,
            litres=litres,
            cost=price * litres,
            created_at=time,
        )
    yield build_activity_entry(
        redemption, ActivityType.REDEEM, remainingLitres="480.0", mode=redemption.mode
    )
    yield ActivityEntry(
        user_id=owner.id,
        type=ActivityType.PURCHASE,
        ref_id=purchase.id,
        grade=grade,
        litres=PASS_LITRES,
        amount=purchase.amount,
        details={
            "method": purchase.method,
            "reference": purchase.reference,
            "pricePerLitre": f"{price:.4f}",
            "creditAmount": "0.00",
            "passId": str(fuel_pass.id),
        },
        at=time,
    )


def _copy_rows(rows: Sequence[models.Model]) -> None:
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if field is not options.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f"COPY {options.db_table} ({columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = (getattr(row, field.attname) for field in fields)
            copy.write_row([Jsonb(value) if isinstance(value, dict) else value for value in values])

"""Loads a large, balanced history for the benchmarks.

The real services write 1,000 passes. PostgreSQL then copies their rows under new ids.
"""

import random
from datetime import timedelta

import time_machine
from django.db import connection, models, transaction
from django.utils import timezone

from dev.demo_data.stations import create_prices, create_stations
from dev.fixtures import assign_station, grant_pass, record_fill
from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry
from zadza.common.choices import Grade
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption
from zadza.stations.models import ManagerAssignment, Station

OWNER_COUNT = 100
PASSES_PER_OWNER = 10
HISTORY_DAYS = 300

COPIED_MODELS = [User, FuelPass, Purchase, Redemption, LedgerEntry, ActivityEntry]
SHARED_COLUMNS = {"attendant_id", "station_id"}
# No generated reference or short code contains `U`, so a copy cannot equal an original.
UNIQUE_TEXT_EXPRESSIONS = {
    "phone": f"'+' || (phone::bigint + copy_index * {OWNER_COUNT})",
    "reference": "left(reference, 12) || 'U' || lpad(copy_index::text, 3, '0')",
    "short_code": "'U' || lpad(copy_index::text, 3, '0') || left(short_code, 6)",
    "code_key": "md5(code_key || copy_index)",
}


@transaction.atomic
def load_bulk_data(pass_count: int) -> None:
    """Create `pass_count` passes of 500 L, each with its purchase and one fill of 20 L."""
    create_prices()
    create_stations()
    _create_history()
    for model in COPIED_MODELS:
        _copy_rows(model, copy_count=pass_count // (OWNER_COUNT * PASSES_PER_OWNER) - 1)


def _create_history() -> None:
    attendants = [
        assign_station(User.objects.create(phone=f"+26371{2_000_000 + index}"), station)
        for index, station in enumerate(Station.objects.all())
    ]
    ManagerAssignment.objects.create(
        user=attendants[0], station=attendants[0].assignments.get().station
    )
    generator = random.Random(1)
    now = timezone.now()
    for index in range(OWNER_COUNT):
        owner = User.objects.create(phone=f"+26377{2_000_000 + index}", display_name="Tariro Moyo")
        for pass_index in range(PASSES_PER_OWNER):
            with time_machine.travel(now - timedelta(days=generator.uniform(1, HISTORY_DAYS))):
                fuel_pass = grant_pass(owner, grade=Grade.values[pass_index % 3], litres=500)
                record_fill(generator.choice(attendants), fuel_pass, 20)


def _copy_rows(model: type[models.Model], *, copy_count: int) -> None:
    options = model._meta
    fields = [field for field in options.concrete_fields if field is not options.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    expressions = ", ".join(_build_expression(field) for field in fields)
    condition = "station_id IS NULL" if model is User else "true"
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {options.db_table} ({columns}) SELECT {expressions} "
            f"FROM generate_series(1, %s) AS copy_index, {options.db_table} WHERE {condition}",
            [copy_count],
        )


def _build_expression(field: models.Field) -> str:
    if field.db_type(connection) == "uuid" and field.column not in SHARED_COLUMNS:
        return f'md5("{field.column}"::text || copy_index)::uuid'
    return UNIQUE_TEXT_EXPRESSIONS.get(field.name, f'"{field.column}"')

"""Litres per 100 km, from the odometer readings of consecutive fills. It touches no database."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise
from statistics import median
from uuid import UUID

from django.db import models

RATE_STEP = Decimal("0.1")
# A rate is high if it exceeds the vehicle's median by this factor.
HIGH_RATE_FACTOR = Decimal("1.5")
MIN_RATE_COUNT = 3


class Anomaly(models.TextChoices):
    HIGH_CONSUMPTION = "high_consumption"
    ODOMETER_NOT_ADVANCED = "odometer_not_advanced"


@dataclass(frozen=True)
class Reading:
    fill_id: UUID
    plate: str
    litres: Decimal
    odometer_km: int | None


@dataclass(frozen=True)
class Consumption:
    litres_per_100_km: Decimal | None = None
    anomaly: Anomaly | None = None


def calculate_consumption(readings: Sequence[Reading]) -> dict[UUID, Consumption]:
    """Return the figures of each fill in `readings`, which are oldest first.

    A fill replaces the fuel used since the vehicle's previous fill, so it has a rate only if both
    have a reading.
    """
    results: dict[UUID, Consumption] = {}
    for plate in {reading.plate for reading in readings}:
        results |= _calculate_for_vehicle([row for row in readings if row.plate == plate])
    return results


def _calculate_for_vehicle(readings: list[Reading]) -> dict[UUID, Consumption]:
    results = {reading.fill_id: Consumption() for reading in readings}
    rates = {}
    for previous, current in pairwise(readings):
        if previous.odometer_km is None or current.odometer_km is None:
            continue
        distance_km = current.odometer_km - previous.odometer_km
        if distance_km > 0:
            rates[current.fill_id] = (current.litres * 100 / distance_km).quantize(RATE_STEP)
        else:
            results[current.fill_id] = Consumption(anomaly=Anomaly.ODOMETER_NOT_ADVANCED)
    high_rate = median(rates.values()) * HIGH_RATE_FACTOR if len(rates) >= MIN_RATE_COUNT else None
    for fill_id, rate in rates.items():
        is_high = high_rate is not None and rate > high_rate
        results[fill_id] = Consumption(rate, Anomaly.HIGH_CONSUMPTION if is_high else None)
    return results

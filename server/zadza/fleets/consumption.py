"""Litres per 100 km, from the odometer readings of consecutive fills. It touches no database."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal
from statistics import median
from uuid import UUID

from django.db import models

RATE_STEP = Decimal("0.1")
# A rate is high if it exceeds the vehicle's median by this factor.
HIGH_RATE_FACTOR = Decimal("1.5")
MIN_RATE_COUNT = 3
MAX_CONTINUATION_DELAY = timedelta(minutes=30)


class Anomaly(models.TextChoices):
    HIGH_CONSUMPTION = "high_consumption"
    ODOMETER_NOT_ADVANCED = "odometer_not_advanced"


@dataclass(frozen=True)
class Reading:
    fill_id: UUID
    plate: str
    litres: Decimal
    odometer_km: int | None
    filled_at: datetime
    has_emptied_pass: bool


@dataclass(frozen=True)
class Consumption:
    litres_per_100_km: Decimal | None = None
    anomaly: Anomaly | None = None


def calculate_consumption(readings: Sequence[Reading]) -> dict[UUID, Consumption]:
    """Return the figures of each fill in `readings`, which are oldest first.

    A fill replaces the fuel used since the vehicle's previous fill, so it has a rate only if both
    have a plausible reading.
    """
    results = {reading.fill_id: Consumption() for reading in readings}
    for plate in {reading.plate for reading in readings}:
        vehicle_readings = [reading for reading in readings if reading.plate == plate]
        results |= _calculate_for_vehicle(_merge_continuations(vehicle_readings))
    return results


def _merge_continuations(readings: list[Reading]) -> list[Reading]:
    """A tank that is filled from two passes counts once, as the second fill."""
    merged_readings: list[Reading] = []
    for reading in readings:
        litres = reading.litres
        if merged_readings and _is_continuation(merged_readings[-1], reading):
            litres += merged_readings.pop().litres
        merged_readings.append(replace(reading, litres=litres))
    return merged_readings


def _is_continuation(previous: Reading, current: Reading) -> bool:
    return (
        previous.has_emptied_pass
        and previous.odometer_km == current.odometer_km
        and current.filled_at - previous.filled_at <= MAX_CONTINUATION_DELAY
    )


def _calculate_for_vehicle(readings: list[Reading]) -> dict[UUID, Consumption]:
    results = {}
    rates = {}
    last_km = None
    is_previous_plausible = False
    for reading in readings:
        if reading.odometer_km is None:
            is_previous_plausible = False
            continue
        is_plausible = last_km is None or reading.odometer_km > last_km
        if not is_plausible:
            results[reading.fill_id] = Consumption(anomaly=Anomaly.ODOMETER_NOT_ADVANCED)
        elif last_km is not None and is_previous_plausible:
            distance_km = reading.odometer_km - last_km
            rates[reading.fill_id] = (reading.litres * 100 / distance_km).quantize(RATE_STEP)
        last_km, is_previous_plausible = reading.odometer_km, is_plausible
    high_rate = median(rates.values()) * HIGH_RATE_FACTOR if len(rates) >= MIN_RATE_COUNT else None
    for fill_id, rate in rates.items():
        is_high = high_rate is not None and rate > high_rate
        results[fill_id] = Consumption(rate, Anomaly.HIGH_CONSUMPTION if is_high else None)
    return results

from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from zadza.fleets.consumption import Reading, calculate_consumption

START_TIME = datetime(2027, 1, 11, tzinfo=UTC)


def build_reading(index, litres, odometer_km, plate=""):
    filled_at = START_TIME + timedelta(days=index)
    return Reading(index, plate, Decimal(litres), odometer_km, filled_at, has_emptied_pass=False)


def list_figures(*fills):
    """Each fill is `(litres, odometer_km)` or `(litres, odometer_km, plate)`, a day apart."""
    results = calculate_consumption([build_reading(index, *row) for index, row in enumerate(fills)])
    return [(row.litres_per_100_km, row.anomaly) for row in results.values()]


def test_rate_is_a_fills_litres_over_the_distance_since_the_previous_fill():
    assert list_figures((50, 1000), (36, 1400)) == [(None, None), (9, None)]


def test_fill_without_a_reading_gives_no_rate_to_the_next():
    assert list_figures((50, 1000), (20, None), (36, 1800))[2] == (None, None)


def test_another_vehicle_has_its_own_odometer():
    assert list_figures((50, 90_000, "A"), (30, 1000, "B"), (40, 90_400, "A"))[1:] == [
        (None, None),
        (10, None),
    ]


def test_reading_that_did_not_advance_is_unusual():
    assert list_figures((50, 1000), (36, 1000))[1] == (None, "odometer_not_advanced")


def test_rate_far_above_the_median_is_unusual():
    figures = list_figures((50, 1000), (40, 1400), (44, 1800), (40, 2000))

    assert figures[1:] == [(10, None), (11, None), (20, "high_consumption")]


def test_reading_is_compared_with_the_last_one_across_a_fill_without_any():
    assert list_figures((50, 1000), (20, None), (36, 900))[2] == (None, "odometer_not_advanced")


def test_reading_that_did_not_advance_gives_no_rate_to_the_next():
    assert list_figures((50, 81_000), (40, 8140), (40, 81_800))[2] == (None, None)


@pytest.mark.parametrize(
    ("has_emptied_pass", "delay_minutes", "expected"),
    [
        (True, 2, (10, None)),
        (True, 60, (None, "odometer_not_advanced")),
        (False, 2, (None, "odometer_not_advanced")),
    ],
)
def test_next_pass_at_the_same_stop_continues_a_fill(has_emptied_pass, delay_minutes, expected):
    first = replace(build_reading(1, 10, 1400), has_emptied_pass=has_emptied_pass)
    filled_at = first.filled_at + timedelta(minutes=delay_minutes)
    second = replace(build_reading(2, 30, 1400), filled_at=filled_at)

    figures = calculate_consumption([build_reading(0, 50, 1000), first, second])[2]

    assert (figures.litres_per_100_km, figures.anomaly) == expected

from decimal import Decimal

from zadza.fleets.consumption import Reading, calculate_consumption


def list_figures(*fills):
    """Each fill is `(litres, odometer_km)` or `(litres, odometer_km, plate)`."""
    readings = [
        Reading(index, "".join(plate), Decimal(litres), odometer_km)
        for index, (litres, odometer_km, *plate) in enumerate(fills)
    ]
    results = calculate_consumption(readings)
    return [
        (results[index].litres_per_100_km, results[index].anomaly) for index in range(len(fills))
    ]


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

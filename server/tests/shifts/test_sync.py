from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import StationFactory, create_attendant
from tests.helpers import create_client
from zadza.shifts.models import Shift


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


def get_time(hours_ago):
    return timezone.now() - timedelta(hours=hours_ago)


def build_shift(attendant, *, hours_ago, **overrides):
    return {
        "id": str(uuid4()),
        "stationId": str(attendant.station_id),
        "openedAt": get_time(hours_ago).isoformat(),
        "closedAt": None,
        **overrides,
    }


def close_shift(shift, *, hours_ago):
    return {**shift, "closedAt": get_time(hours_ago).isoformat()}


def post_shifts(attendant, *shifts):
    response = create_client(attendant).post("/attendant/shifts/sync", {"shifts": shifts})
    assert response.status_code == 200
    return response.json()["shifts"]


def test_second_phone_receives_the_open_shift(attendant):
    shift = build_shift(attendant, hours_ago=2)
    post_shifts(attendant, shift)

    assert [(row["id"], row["closedAt"]) for row in post_shifts(attendant)] == [(shift["id"], None)]


def test_repeated_report_does_not_reopen_a_closed_shift(attendant):
    shift = build_shift(attendant, hours_ago=8)
    post_shifts(attendant, close_shift(shift, hours_ago=1))

    post_shifts(attendant, shift)

    assert Shift.objects.get().closed_at == get_time(1)


def test_later_shift_closes_the_one_that_it_overlaps(attendant):
    earlier_shift = build_shift(attendant, hours_ago=8)
    post_shifts(attendant, build_shift(attendant, hours_ago=3))

    post_shifts(attendant, earlier_shift)

    assert Shift.objects.get(id=earlier_shift["id"]).closed_at == get_time(3)


def test_shift_that_nobody_closes_ends_after_24_hours(attendant):
    post_shifts(attendant, build_shift(attendant, hours_ago=30))

    shift = Shift.objects.get()

    assert (shift.is_open, shift.ends_at) == (False, get_time(6))


def test_future_times_become_the_current_time(attendant):
    post_shifts(attendant, close_shift(build_shift(attendant, hours_ago=-1), hours_ago=-2))

    assert Shift.objects.values_list("opened_at", "closed_at").get() == (get_time(0), get_time(0))


def test_ignores_a_shift_at_another_station(attendant):
    shift = build_shift(attendant, hours_ago=1, stationId=str(StationFactory().id))

    assert post_shifts(attendant, shift) == []


def test_colleague_cannot_close_the_shift(attendant):
    shift = build_shift(attendant, hours_ago=2)
    post_shifts(attendant, shift)

    post_shifts(create_attendant(attendant.station), close_shift(shift, hours_ago=1))

    assert Shift.objects.get().is_open

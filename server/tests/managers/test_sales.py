from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass, create_attendant
from tests.helpers import build_sync_item, create_client, get_error, sync_redemptions
from zadza.managers.sales import calculate_day_sales
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.reversals import reverse_redemption
from zadza.shifts.models import Shift
from zadza.stations.attendants import create_invite, link_attendant, remove_attendant

EVENING = datetime.fromisoformat("2027-03-01T22:00+02:00")
BEFORE_MIDNIGHT = datetime.fromisoformat("2027-03-01T23:57+02:00")
AFTER_MIDNIGHT = datetime.fromisoformat("2027-03-02T00:02+02:00")


@pytest.fixture(autouse=True)
def _start_before_midnight(clock):
    clock.move_to(BEFORE_MIDNIGHT)


@pytest.fixture
def get_sales(call_station):
    return lambda day="2027-03-01": call_station("get", "sales", {"day": day}).json()


def test_total_rounds_each_fill_as_its_statement_line_does(get_sales, attendant, user):
    fuel_pass = buy_pass(user, grade="blend")
    record_fill(attendant, fuel_pass, "1.1")
    record_fill(attendant, fuel_pass, "1.1")

    assert get_sales()["total"]["amount"] == "3.44"


def test_fill_with_an_unreadable_code_is_reported_as_unpriced(get_sales, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 5)
    sync_redemptions(attendant, build_sync_item("unreadable", 20))

    assert get_sales()["total"] == {
        "fillCount": 2,
        "unpricedFillCount": 1,
        "litres": "25.0",
        "amount": "8.00",
    }


@pytest.mark.usefixtures("fuel_pass")
def test_unreadable_fill_is_priced_once_finance_names_its_grade(get_sales, attendant):
    [result] = sync_redemptions(attendant, build_sync_item("unreadable", 20))

    resolve_conflict(result["id"], "written_off", grade="unleaded")

    total = get_sales()["total"]
    assert (total["unpricedFillCount"], total["amount"]) == (0, "32.00")


def test_sales_are_split_by_grade(get_sales, attendant, user):
    record_fill(attendant, buy_pass(user, grade="unleaded"), 5)
    record_fill(attendant, buy_pass(user, grade="diesel"), 10)

    assert [(row["grade"], row["total"]["amount"]) for row in get_sales()["grades"]] == [
        ("diesel", "15.20"),
        ("unleaded", "8.00"),
    ]


def test_sales_are_split_by_attendant(get_sales, station, attendant, fuel_pass):
    colleague = create_attendant(station)
    record_fill(attendant, fuel_pass, 5)
    record_fill(colleague, fuel_pass, 7)

    assert {row["attendantId"]: row["total"]["litres"] for row in get_sales()["attendants"]} == {
        str(attendant.id): "5.0",
        str(colleague.id): "7.0",
    }


def test_attendant_is_shown_with_only_the_end_of_their_number(get_sales, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 5)

    assert get_sales()["attendants"][0]["attendantPhoneEnding"] == attendant.phone[-3:]


def test_reversed_fill_is_left_out(get_sales, attendant, fuel_pass):
    redemption = record_fill(attendant, fuel_pass, 5)
    create_client(attendant).post(f"/redemptions/{redemption.id}/reverse")

    assert get_sales()["total"]["fillCount"] == 0


def test_another_stations_fill_is_left_out(get_sales, fuel_pass):
    record_fill(create_attendant(), fuel_pass, 5)

    assert get_sales()["total"]["fillCount"] == 0


@pytest.mark.parametrize(("day", "day_litres"), [("2027-03-01", "5.0"), ("2027-03-02", "7.0")])
def test_shift_across_midnight_is_whole_on_both_days(
    get_sales, station, attendant, fuel_pass, clock, day, day_litres
):
    Shift.objects.create(id=uuid4(), attendant=attendant, station=station, opened_at=EVENING)
    record_fill(attendant, fuel_pass, 5)
    clock.move_to(AFTER_MIDNIGHT)
    record_fill(attendant, fuel_pass, 7)

    sales = get_sales(day)

    assert sales["total"]["litres"] == day_litres
    assert [shift["total"]["litres"] for shift in sales["shifts"]] == ["12.0"]


def test_shift_has_only_its_attendants_standing_fills_of_its_period(
    get_sales, station, attendant, fuel_pass, clock
):
    period = {"opened_at": EVENING, "closed_at": AFTER_MIDNIGHT}
    Shift.objects.create(id=uuid4(), attendant=attendant, station=station, **period)
    record_fill(attendant, fuel_pass, 5)
    record_fill(create_attendant(station), fuel_pass, 1)
    reverse_redemption(record_fill(attendant, fuel_pass, 2).id)
    clock.move_to(AFTER_MIDNIGHT)
    record_fill(attendant, fuel_pass, 3)

    assert [shift["total"]["litres"] for shift in get_sales()["shifts"]] == ["5.0"]


@pytest.mark.parametrize("is_removed", [False, True])
def test_shift_is_open_until_its_attendant_is_removed(get_sales, station, attendant, is_removed):
    Shift.objects.create(id=uuid4(), attendant=attendant, station=station, opened_at=EVENING)
    if is_removed:
        remove_attendant(attendant.id)

    assert [shift["isOpen"] for shift in get_sales()["shifts"]] == [not is_removed]


def test_shift_keeps_its_end_when_its_removed_attendant_rejoins(station, attendant, clock):
    Shift.objects.create(id=uuid4(), attendant=attendant, station=station, opened_at=EVENING)
    remove_attendant(attendant.id)
    [shift_before] = calculate_day_sales(station, EVENING.date()).shifts
    clock.move_to(EVENING + timedelta(days=2))

    link_attendant(user_id=attendant.id, invite_code=create_invite(station).code)

    [shift_after] = calculate_day_sales(station, EVENING.date()).shifts
    assert shift_after.ends_at == shift_before.ends_at


def test_query_count_does_not_depend_on_the_shift_count(
    station, fuel_pass, django_assert_num_queries
):
    for attendant in [create_attendant(station) for _ in range(3)]:
        Shift.objects.create(id=uuid4(), attendant=attendant, station=station, opened_at=EVENING)
        record_fill(attendant, fuel_pass, 1)

    with django_assert_num_queries(3):
        calculate_day_sales(station, EVENING.date())


@pytest.mark.parametrize("day", ["9999-12-31", "01/03/2027"])
def test_invalid_day_is_refused(call_station, day):
    assert get_error(call_station("get", "sales", {"day": day})) == (400, "invalid_input")

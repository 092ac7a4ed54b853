import csv
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass
from tests.fleets.helpers import (
    RecipientFactory,
    build_batch_body,
    count_queries,
    revoke_pass,
    send_batch,
)
from tests.helpers import (
    build_sync_item,
    create_client,
    issue_pass_code,
    issue_voucher,
    post_redemption,
    sync_redemptions,
)
from zadza.activity.months import add_months, get_current_month, get_month_start
from zadza.fleets.models import DriverFill
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.debts import create_debt
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import FuelPass
from zadza.redemptions.reversals import reverse_redemption


@pytest.fixture
def redemption(driver_pass, attendant):
    """The driver's fill of 8 L."""
    return post_redemption(attendant, driver_pass.short_code, 8).json()


def get_totals(client):
    """Return the only driver's litres assigned, used and left."""
    [driver] = client.get("/drivers").json()["results"]
    return tuple(Decimal(driver[f"{name}Litres"]) for name in ("assigned", "used", "left"))


def read_statement(client, month):
    content = client.get(f"/drivers/statement?month={month:%Y-%m}").content
    rows = csv.DictReader(content.decode("utf-8-sig").splitlines())
    return [row for row in rows if row["Station"]]


@pytest.mark.usefixtures("redemption")
def test_totals_add_up_passes_and_redemptions(client, recipient, driver_pass, attendant):
    post_redemption(attendant, issue_pass_code(driver_pass), 2)
    send_batch(client, {recipient: 20})

    assert get_totals(client) == (40, 10, 30)


@pytest.mark.usefixtures("redemption")
def test_redemption_after_revocation_is_not_the_drivers(client, driver_pass, attendant):
    revoke_pass(client, driver_pass)
    post_redemption(attendant, issue_pass_code(driver_pass), 5)

    assert get_totals(client) == (20, 8, 0)


def test_reversal_returns_the_litres_to_the_driver(client, redemption):
    reverse_redemption(redemption["id"])

    assert get_totals(client) == (20, 0, 20)


def test_reversal_after_revocation_returns_nothing_to_the_driver(client, driver_pass, redemption):
    revoke_pass(client, driver_pass)
    reverse_redemption(redemption["id"])

    assert get_totals(client) == (20, 0, 0)


def test_reversal_revives_no_code_of_a_removed_driver(client, recipient, driver_pass, attendant):
    last_redemption = post_redemption(attendant, driver_pass.short_code, 20).json()
    client.delete(f"/recipients/{recipient.id}")

    reverse_redemption(last_redemption["id"], frees_code=True)

    assert post_redemption(attendant, driver_pass.short_code, 5).status_code == 404


@pytest.mark.usefixtures("redemption")
def test_debt_recovery_is_not_counted_as_used(client, user):
    create_debt(owner_id=user.id, reference_id=uuid4(), grade="unleaded", litres=Decimal(35))
    recover_debts(user.id)

    assert get_totals(client) == (20, 8, 7)


@pytest.mark.parametrize("has_job_run", [False, True])
@pytest.mark.usefixtures("redemption")
def test_expired_litres_are_not_left(client, has_job_run):
    FuelPass.objects.update(expires_at=timezone.now())
    if has_job_run:
        expire_due_passes()

    assert get_totals(client) == (20, 8, 0)


@pytest.mark.usefixtures("redemption")
def test_each_grade_has_its_own_totals(client, user, recipient):
    buy_pass(user, 30, "diesel")
    client.post("/batches", build_batch_body({recipient: 30}) | {"grade": "diesel"})

    [driver] = client.get("/drivers").json()["results"]

    assert [tuple(row.values()) for row in driver["grades"]] == [
        ("diesel", "30.0", "0.0", "30.0"),
        ("unleaded", "20.0", "8.0", "12.0"),
    ]


@pytest.mark.usefixtures("redemption")
def test_removed_driver_keeps_their_totals(client, recipient):
    client.delete(f"/recipients/{recipient.id}")

    assert get_totals(client) == (20, 8, 0)


@pytest.mark.usefixtures("redemption")
def test_summary_counts_litres_with_drivers(client, user):
    RecipientFactory(owner=user)

    summary = client.get("/fleet").json()

    assert summary == {
        "recipientCount": 2,
        "driverCount": 1,
        "leftLitres": "12.0",
        "balances": [{"grade": "unleaded", "litres": "12.0"}],
        "recentRecipients": [],
    }


def test_detail_lists_the_current_code(client, recipient, driver_pass):
    [listed_pass] = client.get(f"/drivers/{recipient.id}").json()["passes"]

    assert listed_pass["shortCode"] == driver_pass.short_code


def test_redemption_has_its_station_and_time(client, recipient, redemption):
    [row] = client.get(f"/drivers/{recipient.id}/redemptions").json()["results"]

    assert row["stationName"] == "Avondale Service Station"
    assert row["redeemedAt"] == redemption["redeemedAt"]


@pytest.mark.usefixtures("redemption")
def test_another_user_sees_nothing(recipient):
    stranger = create_client(UserFactory())

    assert stranger.get(f"/drivers/{recipient.id}").status_code == 404
    assert stranger.get(f"/drivers/{recipient.id}/redemptions").status_code == 404
    assert read_statement(stranger, get_current_month()) == []


@pytest.mark.usefixtures("redemption")
def test_statement_names_the_driver_and_vehicle(client):
    [row] = read_statement(client, get_current_month())

    assert (row["Driver"], row["Plate"], row["Litres"]) == ("Farai Chikore", "AFG 4821", "8.0")


@pytest.mark.usefixtures("redemption")
def test_statement_keeps_a_formula_as_text(client):
    DriverFill.objects.update(driver_name="=1+1")

    assert read_statement(client, get_current_month())[0]["Driver"] == "'=1+1"


def test_statement_month_ends_at_midnight_in_harare(client, driver_pass, attendant, clock):
    next_month = add_months(get_current_month(), 1)
    clock.move_to(get_month_start(next_month) - timedelta(minutes=1))
    post_redemption(attendant, issue_pass_code(driver_pass), 3)
    clock.shift(timedelta(minutes=2))
    post_redemption(attendant, issue_pass_code(driver_pass), 4)

    assert [row["Litres"] for row in read_statement(client, next_month)] == ["4.0"]


@pytest.mark.parametrize(
    "path", ["/batches", "/drivers", "/drivers/{id}", "/drivers/{id}/redemptions"]
)
@pytest.mark.usefixtures("redemption")
def test_query_count_is_constant(client, user, recipient, driver_pass, attendant, path):
    expected_count = count_queries(client, path.format(id=recipient.id))

    others = RecipientFactory.create_batch(5, owner=user)
    send_batch(client, dict.fromkeys([recipient, *others], 2))
    post_redemption(attendant, issue_pass_code(driver_pass), 1)

    assert count_queries(client, path.format(id=recipient.id)) == expected_count


def fill_up(driver, attendant, litres, odometer_km):
    fuel_pass = FuelPass.objects.filter(driver_phone=driver.phone).filter_usable()
    code = fuel_pass.earliest("created_at").short_code
    body = {"id": str(uuid4()), "passCode": code, "litres": litres, "odometerKm": odometer_km}
    assert create_client(attendant).post("/redemptions", body).status_code == 201


def list_rates(client, driver):
    fills = client.get(f"/drivers/{driver.id}/redemptions").json()["results"]
    return [fill["litresPer100Km"] for fill in fills]


@pytest.mark.usefixtures("driver_pass")
def test_rate_starts_from_a_colleagues_fill_of_the_vehicle(user, client, recipient, attendant):
    colleague = RecipientFactory(owner=user, plate="AFG4821")
    send_batch(client, {colleague: 20})

    fill_up(recipient, attendant, 10, 1000)
    fill_up(colleague, attendant, 10, 1100)
    fill_up(recipient, attendant, 10, 1200)

    assert list_rates(client, recipient) == ["10.0", None]


@pytest.mark.usefixtures("driver_pass")
def test_rate_ignores_another_owners_fill_of_the_plate(client, recipient, attendant):
    stranger = RecipientFactory(owner=UserFactory(), plate=recipient.plate)
    buy_pass(stranger.owner, 20)
    send_batch(create_client(stranger.owner), {stranger: 20})

    fill_up(stranger, attendant, 10, 1000)
    fill_up(recipient, attendant, 10, 1100)

    assert list_rates(client, recipient) == [None]


@pytest.mark.usefixtures("driver_pass")
def test_tank_filled_from_two_passes_has_one_rate(client, recipient, attendant, clock):
    clock.shift(timedelta(minutes=1))
    send_batch(client, {recipient: 20})

    for litres, odometer_km in [(15, 1000), (5, 1200), (15, 1200)]:
        clock.shift(timedelta(minutes=1))
        fill_up(recipient, attendant, litres, odometer_km)

    assert list_rates(client, recipient) == ["10.0", None, None]


def test_uncharged_fill_without_a_reading_gives_no_rate_to_the_next(
    client, recipient, driver_pass, attendant, clock
):
    fill_up(recipient, attendant, 5, 1000)
    clock.shift(timedelta(minutes=1))
    sync_redemptions(attendant, build_sync_item(issue_voucher(driver_pass), 5))
    clock.shift(timedelta(minutes=1))

    fill_up(recipient, attendant, 5, 1100)

    assert list_rates(client, recipient) == [None, None]

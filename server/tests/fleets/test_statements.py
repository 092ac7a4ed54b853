import csv
from itertools import takewhile

from django.utils import timezone

from dev.fixtures import record_fill
from tests.fleets.helpers import RecipientFactory, send_batch
from tests.helpers import build_sync_item, issue_voucher, reload_instance, sync_redemptions
from zadza.activity.months import get_current_month
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Resolution
from zadza.stations.models import Price, Station


def read_lines(client):
    content = client.get(f"/drivers/statement?month={get_current_month():%Y-%m}").content
    return content.decode("utf-8-sig").splitlines()


def read_columns(client, *columns):
    rows = csv.DictReader(takewhile(bool, read_lines(client)))
    return [tuple(row[column] for column in columns) for row in rows]


def test_statement_is_numbered_and_names_both_parties(client, user, settings):
    settings.SELLER = {"name": "Zadza Ltd", "address": "1 Main St", "tax_number": "BP1"}
    user.company_name, user.company_address, user.tax_number = "Marufu Haulage", "2 Rail Rd", "BP2"
    user.save()

    assert read_lines(client)[2:] == [
        f"Statement number,D-{get_current_month():%Y%m}-{user.id.hex[:8].upper()}",
        "Seller,Zadza Ltd",
        "Seller's address,1 Main St",
        "Seller's tax number,BP1",
        "Customer,Marufu Haulage",
        "Customer's address,2 Rail Rd",
        "Customer's tax number,BP2",
        "This statement is not a fiscal tax invoice.",
    ]


def test_fill_after_a_price_rise_has_the_cost_paid(client, driver_pass, attendant):
    Price.objects.create(grade="unleaded", price_per_litre=2, effective_from=timezone.now())

    record_fill(attendant, driver_pass, 8)

    assert read_columns(client, "Price per litre (USD)", "Cost paid (USD)")[0] == (
        "1.6000",
        "12.80",
    )


def test_totals_are_by_driver_and_by_grade(client, user, driver_pass, attendant):
    other_driver = RecipientFactory(owner=user, name="Nomsa Dube")
    send_batch(client, {other_driver: 10})
    record_fill(attendant, driver_pass, 8)
    record_fill(attendant, driver_pass, 2)
    record_fill(attendant, other_driver.assignments.get().fuel_pass, 5)

    assert read_columns(client, "Time (Harare)", "Driver", "Litres", "Cost paid (USD)")[3:] == [
        ("Driver total", "Farai Chikore", "10.0", "16.00"),
        ("Driver total", "Nomsa Dube", "5.0", "8.00"),
        ("Grade total", "", "15.0", "24.00"),
    ]


def test_fill_keeps_the_name_and_plate_of_its_time(client, recipient, driver_pass, attendant):
    record_fill(attendant, driver_pass, 8)
    new_details = {"name": "F. Moyo", "phone": recipient.phone, "plate": "AEZ 1093"}
    client.put(f"/recipients/{recipient.id}", new_details)

    record_fill(attendant, driver_pass, 2)

    assert read_columns(client, "Driver", "Plate")[:2] == [
        ("Farai Chikore", "AFG 4821"),
        ("F. Moyo", "AEZ 1093"),
    ]


def test_fill_keeps_the_station_name_of_its_time(client, driver_pass, attendant):
    Station.objects.update(name="Avondale")
    record_fill(reload_instance(attendant), driver_pass, 8)

    Station.objects.update(name="King George Road")

    assert read_columns(client, "Station")[0] == ("Avondale",)


def test_conflict_is_the_drivers_once_it_is_charged(client, driver_pass, attendant):
    item = build_sync_item(issue_voucher(driver_pass), 5)
    sync_redemptions(attendant, item)
    assert read_columns(client, "Driver") == []

    resolve_conflict(item["id"], Resolution.CHARGED)

    assert read_columns(client, "Driver", "Cost paid (USD)")[0] == ("Farai Chikore", "8.00")

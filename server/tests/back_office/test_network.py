from datetime import time, timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tests.back_office.helpers import get_form_errors, run_operation
from tests.factories import StationFactory
from tests.helpers import get_error
from zadza.back_office.presentation import build_record_url
from zadza.stations.models import Invite, Price, SalesPause, Station
from zadza.stations.prices import find_price

pytestmark = pytest.mark.usefixtures("prices")

STATION_VALUES = {
    "name": "Gweru Fuels",
    "town": "Gweru",
    "address": "Main St",
    "position": "-19.45, 29.81",
    "active": "on",
    "grades": ["diesel"],
    "contact_email": "gweru@stations.example",
    "max_unsynced_litres": "500,5",
}


def submit_price(client, price, *, days_ahead=0, url="/admin/stations/price/add/", **values):
    if days_ahead:
        day = timezone.localdate() + timedelta(days=days_ahead)
        values |= {"effective_from_0": day.isoformat(), "effective_from_1": "00:00"}
    return client.post(url, {"grade": "diesel", "price_per_litre": price, **values})


def add_station(client, **values):
    return client.post("/admin/stations/station/add/", {**STATION_VALUES, **values})


def find_diesel_price(days_ahead=0):
    return find_price("diesel", timezone.now() + timedelta(days=days_ahead))


@pytest.mark.parametrize(
    "text", ["1.55", "1,55", " $1.55 ", "USD 1.5500", "1.55 USD", "1.55.", "\u202a\uff11.55"]
)
def test_a_price_without_a_date_starts_now(finance, text):
    submit_price(finance, text)

    assert find_diesel_price() == Decimal("1.55")


@pytest.mark.parametrize("text", ["0", "-1.5", "1,550", "1.55555", "cheap"])
def test_an_invalid_or_ambiguous_price_is_refused(finance, text):
    response = submit_price(finance, text, is_large_change="on")

    assert (response.status_code, find_diesel_price()) == (200, Decimal("1.52"))


def test_a_scheduled_price_waits_for_its_date(finance):
    submit_price(finance, "1.55", days_ahead=2)

    assert (find_diesel_price(), find_diesel_price(2)) == (Decimal("1.52"), Decimal("1.55"))


@pytest.mark.parametrize(
    ("date_text", "time_text", "expected_start"),
    [
        ("04/02/2037", "00:00", "Wednesday 4 February 2037 at 00:00"),
        ("4 Feb 2037", "6am", "Wednesday 4 February 2037 at 06:00"),
        ("2037-02-04", "24:00", "Thursday 5 February 2037 at 00:00"),
    ],
)
def test_a_date_is_read_day_first_and_confirmed_in_words(
    finance, date_text, time_text, expected_start
):
    response = submit_price(finance, "1.55", effective_from_0=date_text, effective_from_1=time_text)

    assert f"Diesel at $1.55 starts on {expected_start}." in finance.get(response.url).text


def test_a_month_first_date_is_refused(finance):
    response = submit_price(finance, "1.55", effective_from_0="02/24/2037", effective_from_1="6am")

    assert "day first" in get_form_errors(response)["effective_from"]


def test_a_price_cannot_be_backdated(finance):
    response = submit_price(finance, "1.55", days_ahead=-1)

    assert "can’t start in the past" in get_form_errors(response)["effective_from"]


def test_a_large_change_needs_confirmation(finance):
    response = submit_price(finance, "15.5")

    assert "$1.52 now" in get_form_errors(response)["price_per_litre"]


def test_a_confirmed_large_change_is_saved(finance):
    submit_price(finance, "2.50", is_large_change="on")

    assert find_diesel_price() == Decimal("2.50")


def test_a_scheduled_price_can_be_corrected(finance):
    submit_price(finance, "1.55", days_ahead=2)
    url = build_record_url(Price.objects.latest("effective_from"))

    submit_price(finance, "1.58", days_ahead=2, url=url)

    assert find_diesel_price(2) == Decimal("1.58")


@pytest.mark.parametrize("view", ["change", "delete"])
def test_a_price_that_has_taken_effect_is_fixed(administrator, view):
    price = Price.objects.get(grade="diesel")

    response = run_operation(administrator, price, view, post="yes")

    assert (response.status_code, "This price has started" in response.text) == (409, True)


def test_a_paused_grade_is_not_on_sale(finance, client):
    finance.post("/admin/stations/salespause/add/", {"grade": "diesel"})

    assert client.get("/prices").json()["results"][0]["onSale"] is False


def test_deleting_the_pause_resumes_sales(finance, client):
    run_operation(finance, SalesPause.objects.create(grade="diesel"), "delete", post="yes")

    assert client.get("/prices").json()["results"][0]["onSale"] is True


def test_support_adds_a_station(support):
    add_station(support)

    station = Station.objects.get()
    assert (station.grades, station.max_unsynced_litres) == (["diesel"], Decimal("500.5"))


def test_a_station_outside_zimbabwe_is_refused(support):
    response = add_station(support, position="19.45, 29.81")

    assert "north of the equator" in get_form_errors(response)["position"]


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "expected_hours"),
    [("6am", "24:00", (time(6), time(0))), ("00:00", "24:00", (None, None))],
)
def test_hours_are_read_as_people_write_them(support, opens_at, closes_at, expected_hours):
    add_station(support, opens_at=opens_at, closes_at=closes_at)

    assert Station.objects.values_list("opens_at", "closes_at").get() == expected_hours


def test_a_station_needs_both_hours_or_neither(support):
    response = add_station(support, opens_at="06:00")

    assert "both the opening and closing time" in get_form_errors(response)["__all__"]


def test_an_invite_code_links_an_attendant(support, client):
    station = StationFactory()
    run_operation(support, station, "invite_attendant")

    response = client.post("/attendant/link", {"inviteCode": Invite.objects.get().code})

    assert response.json()["stationId"] == str(station.id)


def test_a_cancelled_invite_code_is_refused(support, client):
    station = StationFactory()
    run_operation(support, station, "invite_attendant")
    run_operation(support, station, "cancel_invites")

    response = client.post("/attendant/link", {"inviteCode": Invite.objects.get().code})

    assert get_error(response) == (409, "invite_expired")

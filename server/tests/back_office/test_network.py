from datetime import timedelta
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
    "lat": "-19.45",
    "lng": "29.81",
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


def find_diesel_price(days_ahead=0):
    return find_price("diesel", timezone.now() + timedelta(days=days_ahead))


@pytest.mark.parametrize("text", ["1.55", "1,55", " $1.55 ", "USD 1.5500"])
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

    assert run_operation(administrator, price, view, post="yes").status_code == 403


def test_a_paused_grade_is_not_on_sale(finance, client):
    finance.post("/admin/stations/salespause/add/", {"grade": "diesel"})

    assert client.get("/prices").json()["results"][0]["onSale"] is False


def test_deleting_the_pause_resumes_sales(finance, client):
    run_operation(finance, SalesPause.objects.create(grade="diesel"), "delete", post="yes")

    assert client.get("/prices").json()["results"][0]["onSale"] is True


def test_support_adds_a_station(support):
    support.post("/admin/stations/station/add/", STATION_VALUES)

    station = Station.objects.get()
    assert (station.grades, station.max_unsynced_litres) == (["diesel"], Decimal("500.5"))


def test_saving_a_station_keeps_a_stock_change_made_meanwhile(support):
    station = StationFactory(grades=["blend"])

    support.post(build_record_url(station), {**STATION_VALUES, "initial-grades": ["diesel"]})

    assert Station.objects.values_list("name", "grades").get() == ("Gweru Fuels", ["blend"])


def test_a_station_needs_both_hours_or_neither(support):
    response = support.post("/admin/stations/station/add/", {**STATION_VALUES, "opens_at": "06:00"})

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

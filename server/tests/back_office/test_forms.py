import re
from html import unescape

import pytest
from django.contrib.admin.models import LogEntry
from django.core.exceptions import ValidationError

from tests.back_office.helpers import get_form_errors, read_page
from tests.back_office.test_network import STATION_VALUES, add_station, submit_price
from tests.helpers import reload_instance, run_concurrently, transactional
from zadza.back_office.admin.fields import DollarsField
from zadza.back_office.admin.history import describe_action
from zadza.back_office.presentation import build_record_url
from zadza.stations.models import Price, Station


@pytest.fixture
def station(support):
    add_station(support)
    return Station.objects.get()


def read_hidden_inputs(page):
    pairs = re.findall(r'<input type="hidden" name="([^"]+)" value="([^"]*)"', page)
    return {name: unescape(value) for name, value in pairs}


def open_form(client, station):
    """Return a function that submits the station's form as it is now, with some values changed."""
    url = build_record_url(station)
    inputs = {**STATION_VALUES, **read_hidden_inputs(read_page(client, url))}
    return lambda **values: client.post(url, {**inputs, **values})


def test_a_form_opened_earlier_keeps_another_operators_change(support, administrator, station):
    submit_form = open_form(support, station)
    open_form(administrator, station)(town="Kwekwe", position="-18.92, 29.81")

    submit_form(name="Midlands Fuels")

    expected_values = ("Midlands Fuels", "Kwekwe", -18.92)
    assert Station.objects.values_list("name", "town", "lat").get() == expected_values


def test_a_form_opened_earlier_keeps_an_attendants_stock_change(support, station):
    submit_form = open_form(support, station)
    Station.objects.update(grades=["blend"])

    submit_form(name="Midlands Fuels")

    assert reload_instance(station).grades == ["blend"]


def test_a_field_that_two_operators_changed_is_refused(support, station):
    submit_form = open_form(support, station)
    Station.objects.update(town="Kwekwe")

    response = submit_form(town="Kadoma")

    assert "changed this to “Kwekwe”" in get_form_errors(response)["town"]


def test_saving_again_replaces_the_other_operators_value(support, station):
    submit_form = open_form(support, station)
    Station.objects.update(town="Kwekwe")
    response = submit_form(town="Kadoma")

    submit_form(town="Kadoma", **read_hidden_inputs(response.text))

    assert reload_instance(station).town == "Kadoma"


@transactional
def test_a_double_click_creates_one_station(support):
    inputs = read_hidden_inputs(read_page(support, "/admin/stations/station/add/"))

    responses = run_concurrently(*[lambda: add_station(support, **inputs)] * 2)

    assert [response.url for response in responses] == ["/admin/stations/station/"] * 2
    assert Station.objects.count() == 1


def test_a_form_that_is_opened_again_is_a_new_submission(support):
    for _ in range(2):
        page = read_page(support, "/admin/stations/station/add/")
        add_station(support, **read_hidden_inputs(page))

    assert Station.objects.count() == 2


def test_a_change_is_logged_with_its_old_and_new_values(support, station):
    open_form(support, station)(town="Kwekwe", max_unsynced_litres="200")

    assert describe_action(LogEntry.objects.latest("id")) == (
        "Town: Gweru → Kwekwe. Offline limit (litres): 500.5 → 200."
    )


def test_an_addition_is_logged_with_its_values(finance):
    submit_price(finance, "1.55")

    assert describe_action(LogEntry.objects.get()).startswith(
        "Add price. Grade: Diesel. Price per litre (USD): 1.55."
    )


def test_a_deletion_is_logged_with_its_values(finance):
    submit_price(finance, "1.55", effective_from_0="04/02/2037", effective_from_1="00:00")

    finance.post(build_record_url(Price.objects.get(), "delete"), {"post": "yes"})

    assert describe_action(LogEntry.objects.latest("id")) == (
        "Delete price. Price per litre: $1.55. From: 4 Feb 2037, 00:00."
    )


@pytest.mark.parametrize("text", ["$2,500.00", "2 500,00", "2 500"])
def test_dollars_can_have_an_unambiguous_thousands_separator(text):
    assert DollarsField().clean(text) == 2500


@pytest.mark.parametrize("text", ["2,500", "2,50.00", "25 00", "2,500,00", "$"])
def test_ambiguous_dollars_are_refused(text):
    with pytest.raises(ValidationError):
        DollarsField().clean(text)


@pytest.mark.parametrize("query", ["town=%00", "q=a%00", "state=%00"])
def test_a_nul_in_a_filter_is_refused(support, query):
    assert support.get(f"/admin/stations/station/?{query}").status_code == 400


def test_a_lone_surrogate_in_an_api_choice_field_is_refused(client):
    body = '{"language": "\\ud800"}'

    assert client.patch("/me", body, content_type="application/json").status_code == 400


def test_a_statement_links_to_all_of_its_lines(finance, statement):
    list_url = f"/admin/settlements/statementline/?statement={statement.id}"

    assert list_url in read_page(finance, build_record_url(statement))
    assert finance.get(list_url).context["cl"].result_count == 1

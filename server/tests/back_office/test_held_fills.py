import re
from html import unescape

import pytest

from dev.fixtures import assign_station
from tests.back_office.helpers import get_form_errors, read_page, run_operation
from tests.factories import StationFactory, UserFactory, buy_pass
from tests.helpers import reload_instance, sync_redemptions
from tests.redemptions.helpers import build_offline_item, load_redemption, send_pass
from zadza.back_office.presentation import build_record_url
from zadza.notifications.models import OutboxMessage
from zadza.purchases.models import BankDeposit, Purchase
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.models import StatementLine
from zadza.settlements.selectors import matches_ledger
from zadza.stations.attendants import remove_attendant
from zadza.stations.models import Station
from zadza.support.chargebacks import record_chargeback


@pytest.fixture
def held_fill(settings, attendant, fuel_pass):
    """20 L of a pass that was sent on twice, at a station with an allowance of 5 L."""
    settings.ALERT_EMAILS = ["finance@zadza.example"]
    Station.objects.update(weekly_allowance_litres=5)
    item = build_offline_item(fuel_pass, 20)
    send_pass(fuel_pass)
    send_pass(fuel_pass)
    sync_redemptions(attendant, item)
    return load_redemption(item)


def get_tables(client, url):
    return {table.title: table for table in client.get(url).context["tables"]}


def read_latest_station_mail():
    mails = OutboxMessage.objects.filter(recipient="avondale@stations.example")
    return mails.latest("created_at").text


def test_finance_is_alerted_to_held_litres(held_fill):
    alert = OutboxMessage.objects.get(recipient="finance@zadza.example")

    assert alert.subject == "Zadza alert: 15.0 L held at Avondale Service Station"


def test_each_station_of_one_sync_has_its_own_alert(settings, attendant, fuel_pass):
    settings.ALERT_EMAILS = ["finance@zadza.example"]
    other_pass, new_station = buy_pass(UserFactory()), StationFactory(name="Belgravia Fuels")
    Station.objects.update(weekly_allowance_litres=5)
    first_item = build_offline_item(fuel_pass, 20, stationId=str(attendant.station_id))
    remove_attendant(attendant.id)
    assign_station(attendant, new_station)
    second_item = build_offline_item(other_pass, 12, stationId=str(new_station.id))
    send_pass(fuel_pass)
    send_pass(other_pass)

    sync_redemptions(attendant, first_item, second_item)

    alerts = OutboxMessage.objects.filter(recipient="finance@zadza.example")
    assert {alert.subject for alert in alerts} == {
        "Zadza alert: 15.0 L held at Avondale Service Station",
        "Zadza alert: 7.0 L held at Belgravia Fuels",
    }


def test_the_alert_does_not_call_a_corrected_online_fill_offline(settings, support, redemption):
    settings.ALERT_EMAILS = ["finance@zadza.example"]
    Station.objects.update(weekly_allowance_litres=5)

    run_operation(support, redemption, "correct", litres="40")

    alert = OutboxMessage.objects.get(recipient="finance@zadza.example")
    assert alert.text.startswith(
        "15.0 L that Avondale Service Station dispensed are not yet recovered from their owners"
    )


def test_the_dashboard_groups_unrecovered_litres_by_station_and_attendant(finance, held_fill):
    [row] = finance.get("/admin/").context["unrecovered_table"].rows

    assert build_record_url(held_fill.station) in row[0]
    assert build_record_url(held_fill.attendant) in row[1]
    assert row[3:] == ["20.0 L", "15.0 L"]


def test_the_unrecovered_table_links_to_every_fill_with_a_debt(finance, conflict, held_fill):
    list_url = finance.get("/admin/").context["unrecovered_table"].list_url

    assert list(finance.get(list_url).context["cl"].result_list) == [held_fill]


def list_linked_unrecovered_fills(client, station):
    rows = client.get("/admin/").context["unrecovered_table"].rows
    anchor = next(row[2] for row in rows if row[0].record == station)
    url = unescape(re.search('href="(.*?)"', anchor)[1])
    return list(client.get(url).context["cl"].result_list)


def test_the_unrecovered_count_links_to_no_fill_without_a_debt(finance, conflict, held_fill):
    assert list_linked_unrecovered_fills(finance, held_fill.station) == [held_fill]


def test_the_unrecovered_count_links_to_no_fill_of_another_station(finance, attendant, held_fill):
    other_pass = buy_pass(UserFactory())
    remove_attendant(attendant.id)
    assign_station(attendant, StationFactory(name="Belgravia Fuels"))
    item = build_offline_item(other_pass, 12)
    send_pass(other_pass)
    sync_redemptions(attendant, item)

    assert list_linked_unrecovered_fills(finance, held_fill.station) == [held_fill]


def test_the_page_shows_the_linked_accounts_transfers_and_attendant(finance, held_fill):
    tables = get_tables(finance, build_record_url(held_fill))

    assert [row[1] for row in tables["Linked accounts"].rows] == [
        "Attendant",
        "Owner",
        "Linked by a transfer",
        "Linked by a transfer",
    ]
    assert len(tables["Transfers between them"].rows) == 2


def get_amount_paid_by_owner(client, redemption):
    rows = get_tables(client, build_record_url(redemption))["Linked accounts"].rows
    return next(row[3] for row in rows if row[1] == "Owner")


def test_a_payment_that_was_charged_back_is_not_counted_as_paid(finance, conflict):
    record_chargeback(conflict.fuel_pass.purchase.id)

    assert get_amount_paid_by_owner(finance, conflict) == "$0.00"


def test_credit_that_is_spent_again_is_not_counted_as_paid(finance, conflict):
    buy_pass(conflict.owner)
    Purchase.objects.exclude(fuel_pass=conflict.fuel_pass).update(credit_amount=30)

    assert get_amount_paid_by_owner(finance, conflict) == "$34.00"


def test_a_bank_deposit_is_counted_as_paid(finance, conflict):
    BankDeposit.objects.create(
        user=conflict.owner, amount=100, bank_reference="FT01", received_on="2027-01-04"
    )

    assert get_amount_paid_by_owner(finance, conflict) == "$132.00"


@pytest.mark.parametrize(
    ("decision", "expected_text"),
    [("paid", "You are paid for all 20.0 L."), ("declined", "You are paid for 5.0 L of it.")],
)
def test_the_station_is_told_the_decision_on_held_litres(
    finance, held_fill, decision, expected_text
):
    run_operation(finance, held_fill, "decide", decision=decision)

    assert expected_text in read_latest_station_mail()


def test_a_decision_reports_the_litres_as_payable_and_not_as_paid(finance, held_fill):
    response = run_operation(finance, held_fill, "decide", decision="paid")

    assert "20.0 L of this fill are payable to the station." in read_page(finance, response.url)


def test_an_outcome_refers_to_the_statement_of_its_own_week(finance, held_fill):
    """Until last week is closed, the station's next statement is last week's."""
    run_operation(finance, held_fill, "decide", decision="paid")

    assert "Your statement for this week shows any change" in read_latest_station_mail()


def test_the_station_is_told_when_held_litres_are_recovered(held_fill):
    buy_pass(held_fill.owner)

    assert "You are paid for all 20.0 L." in read_latest_station_mail()


@pytest.mark.parametrize(
    ("resolution", "expected_text"),
    [("written_off", "You are paid for all 25.0 L."), ("declined", "It is not paid.")],
)
def test_the_station_is_told_a_conflicts_outcome(finance, conflict, resolution, expected_text):
    run_operation(finance, conflict, "resolve", resolution=resolution)

    assert expected_text in read_latest_station_mail()


def test_held_litres_are_listed_in_the_week_of_their_release(held_fill, clock):
    clock.shift(WEEK)
    close_finished_weeks()

    buy_pass(held_fill.owner)
    clock.shift(WEEK)
    close_finished_weeks()

    lines = StatementLine.objects.order_by("id")
    assert list(lines.values_list("kind", "litres")) == [("fill", 5), ("adjustment", 15)]
    assert all(matches_ledger(line.statement) for line in lines)


def test_support_corrects_a_fills_litres(support, fuel_pass, redemption):
    run_operation(support, redemption, "correct", litres="5,5")

    assert reload_instance(fuel_pass).remaining_litres == 14.5


@pytest.mark.parametrize("litres", ["8", "0.5", "8000"])
def test_an_unchanged_or_implausible_correction_is_refused(support, redemption, litres):
    response = run_operation(support, redemption, "correct", litres=litres)

    assert list(get_form_errors(response)) == ["litres"]


def test_the_mail_of_a_reversal_promises_no_payment_of_declined_litres(finance, held_fill):
    run_operation(finance, held_fill, "decide", decision="declined")

    run_operation(finance, held_fill, "reverse")

    assert "This fill is reversed, and is not paid. Your statement" in read_latest_station_mail()

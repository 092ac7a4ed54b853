from datetime import timedelta

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass
from tests.fleets.helpers import (
    RecipientFactory,
    build_batch_body,
    list_own_balances,
    revoke_pass,
    send_batch,
)
from tests.helpers import assert_ledger_balances, get_error, reload_instance
from tests.passes.reservations import reserve_pass
from tests.sms import list_sms
from zadza.credits.services import get_credit_balance
from zadza.fleets.deliveries import send_pass_to_recipient


def list_named_entries(user):
    entries = user.activity.filter(details__has_key="personName").order_by("id")
    return [(entry.type, entry.litres, entry.details["personName"]) for entry in entries]


def test_two_sources_give_one_code(client, user, recipient):
    buy_pass(user, 15)
    buy_pass(user, 15)

    send_batch(client, {recipient: 20})

    assert len(list_sms(recipient.phone)) == 1


@pytest.mark.usefixtures("fuel_pass")
def test_remainder_under_one_litre_becomes_credit(client, user, recipient):
    assert send_batch(client, {recipient: "19.5"}).status_code == 201
    assert str(get_credit_balance(user.id)) == "0.80"
    assert_ledger_balances()


def test_preview_gives_each_rows_expiry_and_the_fraction(client, user, recipient, clock):
    earlier_pass = buy_pass(user, 15)
    clock.shift(timedelta(days=10))
    later_pass = buy_pass(user, 15)
    body = build_batch_body({recipient: 20, RecipientFactory(owner=user): "9.5"})

    preview = client.post("/batches/preview", body).json()

    expected = [
        client.get(f"/passes/{row.id}").json()["expiresAt"] for row in (earlier_pass, later_pass)
    ]
    assert [row["expiresAt"] for row in preview["rows"]] == expected
    assert (preview["fractionLitres"], list_own_balances(client)) == ("0.5", ["15.0", "15.0"])


@pytest.mark.usefixtures("fuel_pass")
def test_chosen_pass_is_the_only_source(client, user, recipient):
    body = build_batch_body({recipient: 10}) | {"sourcePassId": buy_pass(user, 50).id}

    client.post("/batches", body)

    assert list_own_balances(client) == ["20.0", "40.0"]


def test_batch_leaves_a_pass_in_use_if_others_cover_it(client, user, recipient, fuel_pass):
    reserve_pass(fuel_pass)
    buy_pass(user, 50)

    send_batch(client, {recipient: 10})

    assert list_own_balances(client) == ["20.0", "40.0"]


def test_batch_that_needs_a_pass_in_use_names_the_station(client, recipient, fuel_pass):
    reserve_pass(fuel_pass)

    details = send_batch(client, {recipient: 10}).json()["details"]

    assert details["stationName"] == "Avondale Service Station"


def test_pass_in_use_cannot_be_taken_back(client, recipient, driver_pass):
    reserve_pass(driver_pass)

    assert get_error(revoke_pass(client, driver_pass)) == (409, "pass_in_use")
    assert get_error(client.delete(f"/recipients/{recipient.id}")) == (409, "pass_in_use")


@pytest.mark.parametrize(("used_litres", "expected"), [(8, "12.0"), (20, "0.0")])
def test_take_back_reports_what_was_left(client, driver_pass, attendant, used_litres, expected):
    record_fill(attendant, driver_pass, used_litres)

    assert revoke_pass(client, driver_pass).json()["returnedLitres"] == expected


def test_activity_keeps_the_name_of_its_time(client, user, recipient, driver_pass):
    client.put(f"/recipients/{recipient.id}", {"name": "Gogo", "phone": recipient.phone})

    revoke_pass(client, driver_pass)

    assert list_named_entries(user) == [("assign", 20, "Farai Chikore"), ("take_back", 20, "Gogo")]


@pytest.mark.parametrize(("kind", "expected"), [("driver_pass", "Ikhodi"), ("gift", "ukuthumele")])
@pytest.mark.usefixtures("fuel_pass")
def test_sms_is_in_the_persons_language(client, user, kind, expected):
    recipient = RecipientFactory(owner=user, language="nd")

    send_batch(client, {recipient: 5}, kind)

    assert expected in list_sms(recipient.phone)[0]


@pytest.mark.parametrize(("method", "expected"), [("code", "Code "), ("app", "/claim/")])
def test_bought_pass_is_sent_in_the_persons_way(client, user, fuel_pass, method, expected):
    recipient = RecipientFactory(owner=user, delivery_method=method)

    send_pass_to_recipient(fuel_pass=fuel_pass, recipient_id=recipient.id)

    assert expected in list_sms(recipient.phone)[0]
    assert list_own_balances(client) == []


@pytest.mark.usefixtures("driver_pass")
def test_person_has_their_last_send(client):
    [person] = client.get("/recipients").json()["results"]

    assert (person["lastSend"]["grade"], person["lastSend"]["litres"]) == ("unleaded", "20.0")


def test_update_keeps_the_fields_that_it_omits(client, user):
    recipient = RecipientFactory(owner=user, language="sn", fill_limit_litres=30)

    client.put(f"/recipients/{recipient.id}", {"name": "Gogo", "phone": recipient.phone})

    recipient = reload_instance(recipient)
    assert (recipient.language, recipient.fill_limit_litres) == ("sn", 30)


@pytest.mark.usefixtures("driver_pass")
def test_person_who_is_saved_again_keeps_their_last_send(client, recipient):
    client.delete(f"/recipients/{recipient.id}")

    person = client.post("/recipients", {"name": "Farai", "phone": recipient.phone}).json()

    assert person["lastSend"]["litres"] == "20.0"


def test_fleet_offers_to_send_again_to_relatives_only(client, user, driver_pass):
    send_batch(client, {RecipientFactory(owner=user, name="Gogo"): 5})

    recent_recipients = client.get("/fleet").json()["recentRecipients"]

    assert [person["name"] for person in recent_recipients] == ["Gogo"]

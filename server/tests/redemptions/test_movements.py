"""A pass's listed movements explain its balance."""

from decimal import Decimal

from dev.fixtures import record_fill
from tests.factories import buy_pass, create_attendant
from tests.helpers import create_client, sync_redemptions
from tests.redemptions.helpers import build_offline_item, send_pass
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.reversals import reverse_redemption


def list_movements(client, fuel_pass):
    return client.get(f"/passes/{fuel_pass.id}/movements").json()["results"]


def summarize_movements(client, fuel_pass):
    return [(row["type"], row["litres"]) for row in reversed(list_movements(client, fuel_pass))]


def test_overdrawn_fill_shows_what_it_took_and_what_is_owed(client, attendant, fuel_pass):
    first_item, second_item = build_offline_item(fuel_pass, 15), build_offline_item(fuel_pass, 12)
    sync_redemptions(attendant, first_item)
    sync_redemptions(create_attendant(), second_item)

    last_fill = list_movements(client, fuel_pass)[0]["redemption"]

    assert summarize_movements(client, fuel_pass) == [
        ("sale", "20.0"),
        ("redemption", "-15.0"),
        ("redemption", "-5.0"),
    ]
    assert (last_fill["litres"], last_fill["owedLitres"]) == ("12.0", "7.0")


def test_recovery_is_listed_on_the_pass_that_paid(user, client, attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 12)
    record_fill(create_attendant(), fuel_pass, 20)
    sync_redemptions(attendant, item)

    assert summarize_movements(client, buy_pass(user)) == [
        ("sale", "20.0"),
        ("debt_recovery", "-12.0"),
    ]


def test_returned_fraction_is_listed(client, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, "19.5")

    assert ("fraction_return", "-0.5") in summarize_movements(client, fuel_pass)


def test_corrected_fill_is_one_movement(client, attendant, fuel_pass):
    correct_redemption(record_fill(attendant, fuel_pass, "19.5").id, Decimal(8))

    assert summarize_movements(client, fuel_pass) == [("sale", "20.0"), ("redemption", "-8.0")]


def test_reversed_fill_moves_nothing(client, attendant, fuel_pass):
    reverse_redemption(record_fill(attendant, fuel_pass, 8).id)

    movement = list_movements(client, fuel_pass)[0]

    assert (movement["litres"], movement["redemption"]["status"]) == ("0.0", "reversed")


def test_recipient_sees_nothing_of_the_senders_history(attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 8)

    recipient_client = create_client(send_pass(fuel_pass))

    assert summarize_movements(recipient_client, fuel_pass) == [("transfer", "12.0")]


def test_pages_add_up_to_the_balance(client, attendant, fuel_pass, monkeypatch):
    monkeypatch.setattr("zadza.redemptions.owner_views.MovementListView.page_size", 2)
    for litres in (3, 4):
        record_fill(attendant, fuel_pass, litres)
    path = f"/passes/{fuel_pass.id}/movements"

    first_page = client.get(path).json()
    rows = (
        first_page["results"] + client.get(path, {"cursor": first_page["next"]}).json()["results"]
    )

    assert sum(Decimal(row["litres"]) for row in rows) == 13

"""The cost of each litre follows it to the fill. `fuel_pass` is 20 L bought at $1.60."""

from decimal import Decimal

from dev.fixtures import record_fill
from tests.factories import buy_pass, set_unleaded_price
from tests.helpers import create_client, reload_instance
from tests.redemptions.helpers import send_pass
from zadza.passes.split_merge import merge_passes, split_pass
from zadza.redemptions.corrections import correct_redemption


def get_figures(user):
    savings = create_client(user).get("/me").json()["savings"]
    return savings["pumpValue"], savings["cost"], savings["saved"]


def test_split_passes_save_what_the_whole_pass_would(user, attendant, fuel_pass):
    portions = [Decimal("6.7"), Decimal("6.7"), Decimal("6.6")]
    children = split_pass(owner_id=user.id, pass_id=fuel_pass.id, portions=portions)
    set_unleaded_price("1.70")

    for child in children:
        record_fill(attendant, child, child.remaining_litres)

    assert get_figures(user) == ("34.00", "32.00", "2.00")


def test_merged_pass_costs_the_average_price(user, attendant, fuel_pass):
    set_unleaded_price("1.80")
    merged_pass = merge_passes(owner_id=user.id, pass_ids=[fuel_pass.id, buy_pass(user).id])

    record_fill(attendant, merged_pass, 10)

    assert get_figures(user) == ("18.00", "17.00", "1.00")


def test_gift_keeps_its_cost_for_the_recipient(attendant, fuel_pass):
    recipient = send_pass(fuel_pass)
    set_unleaded_price("1.50")

    record_fill(attendant, reload_instance(fuel_pass), 10)

    assert get_figures(recipient) == ("15.00", "16.00", "-1.00")


def test_gift_adds_nothing_to_the_senders_savings(user, attendant, fuel_pass):
    send_pass(fuel_pass)

    record_fill(attendant, reload_instance(fuel_pass), 10)

    assert get_figures(user) == ("0.00", "0.00", "0.00")


def test_corrected_fill_keeps_the_price_of_its_time(user, attendant, fuel_pass):
    set_unleaded_price("1.70")
    redemption = record_fill(attendant, fuel_pass, 15)
    set_unleaded_price("1.90")

    correct_redemption(redemption.id, Decimal(5))

    assert get_figures(user) == ("8.50", "8.00", "0.50")

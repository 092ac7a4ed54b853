from datetime import timedelta

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass, create_attendant, set_unleaded_price
from tests.helpers import build_sync_item, issue_pass_code, post_redemption, sync_redemptions
from tests.redemptions.helpers import build_offline_item
from tests.sms import list_sms
from zadza.passes.expiry import expire_due_passes
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Resolution
from zadza.redemptions.reversals import reverse_redemption


@pytest.mark.parametrize(
    ("price", "expected_comparison"),
    [
        ("1.70", "Pump $13.60, cost $12.80: $0.80 saved."),
        ("1.50", "Pump $12.00, cost $12.80: $0.80 more."),
    ],
)
def test_receipt_compares_the_pump_value_with_the_cost(
    user, attendant, fuel_pass, price, expected_comparison
):
    set_unleaded_price(price)

    record_fill(attendant, fuel_pass, 8)

    assert list_sms(user.phone) == [
        "Zadza: 8 L Unleaded filled at Avondale Service Station. 12 L left on this pass. "
        + expected_comparison
    ]


def test_receipt_shows_no_litres_left_on_a_pass_that_expired_before_the_sync(
    user, attendant, fuel_pass, clock
):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))
    item = build_offline_item(fuel_pass, 8)
    clock.shift(timedelta(hours=2))
    expire_due_passes()

    sync_redemptions(attendant, item)

    assert any(". 0 L left on this pass." in text for text in list_sms(user.phone))


def test_owner_without_receipts_gets_no_sms_for_a_fill_or_its_reversal(
    user, client, attendant, fuel_pass
):
    client.patch("/me", {"smsReceipts": False})

    reverse_redemption(record_fill(attendant, fuel_pass, 8).id)

    assert list_sms(user.phone) == []


def test_reversal_sends_a_correcting_sms(user, attendant, fuel_pass):
    reverse_redemption(record_fill(attendant, fuel_pass, 8).id)

    assert "8 L Unleaded at Avondale Service Station was reversed" in list_sms(user.phone)[-1]


@pytest.mark.parametrize(
    ("other_litres", "expected_ending"), [(5, "You still owe 7 L."), (20, "credit paid for it.")]
)
def test_shortfall_sms_says_what_is_owed(user, attendant, fuel_pass, other_litres, expected_ending):
    item = build_offline_item(fuel_pass, 12)
    record_fill(create_attendant(), fuel_pass, 20)
    buy_pass(user, other_litres)

    sync_redemptions(attendant, item)

    assert list_sms(user.phone)[-1].endswith(expected_ending)


def test_fill_keeps_the_label_cost_and_pump_value_of_its_time(client, attendant, fuel_pass):
    client.patch(f"/passes/{fuel_pass.id}", {"label": "Hilux"})
    set_unleaded_price("1.70")
    record_fill(attendant, fuel_pass, 8)
    client.patch(f"/passes/{fuel_pass.id}", {"label": "Corolla"})
    set_unleaded_price("1.90")

    [row] = client.get(f"/passes/{fuel_pass.id}/redemptions").json()["results"]

    assert (row["passLabel"], row["cost"], row["pumpValue"]) == ("Hilux", "12.80", "13.60")


def test_attendant_and_owner_see_the_same_reference(user, attendant, fuel_pass):
    body = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()

    assert body["reference"] == user.activity.get(type="redeem").reference


def test_charge_after_a_review_records_the_real_reason(user, client, attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    [result] = sync_redemptions(attendant, build_sync_item(pass_code, 5))

    resolve_conflict(result["id"], Resolution.CHARGED)

    assert user.activity.get(type="debt").details["reason"] == "code_replaced"


def test_attendants_list_has_the_fills_of_every_listed_shift(attendant, device, fuel_pass, clock):
    record_fill(attendant, fuel_pass, 8)
    clock.shift(timedelta(hours=71))

    assert len(device.get("/attendant/redemptions").json()["results"]) == 1


def test_attendants_list_shows_an_operators_reversal(attendant, device, fuel_pass, clock):
    redemption = record_fill(attendant, fuel_pass, 8)
    clock.shift(timedelta(days=3))

    reverse_redemption(redemption.id)

    assert [row["status"] for row in device.get("/attendant/redemptions").json()["results"]] == [
        "reversed"
    ]

import re
from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import record_fill
from tests.fleets.helpers import revoke_pass
from tests.helpers import (
    build_sync_item,
    get_error,
    issue_voucher,
    post_lookup,
    post_redemption,
    sync_redemptions,
)
from tests.redemptions.helpers import set_terms, sync_outcomes
from tests.sms import list_sms
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.reversals import reverse_redemption
from zadza.stations.attendants import remove_attendant


def read_next_code(recipient):
    return re.search(r"Next code (\w{5} \w{5}\.)", list_sms(recipient.phone)[-1])[1]


def test_code_pays_for_one_fill(attendant, driver_pass):
    post_redemption(attendant, driver_pass.short_code, 5)

    assert get_error(post_lookup(attendant, driver_pass.short_code)) == (409, "pass_code_used")


def test_balance_sms_carries_the_next_code(attendant, recipient, driver_pass):
    post_redemption(attendant, driver_pass.short_code, 5)

    assert post_redemption(attendant, read_next_code(recipient), 5).status_code == 201


def test_reversal_of_the_last_litres_sends_a_working_code(attendant, recipient, driver_pass):
    reverse_redemption(post_redemption(attendant, driver_pass.short_code, 20).json()["id"])

    assert post_lookup(attendant, read_next_code(recipient)).json()["remainingLitres"] == "20.0"


def test_correction_texts_the_driver(attendant, recipient, driver_pass):
    correct_redemption(record_fill(attendant, driver_pass, 18).id, Decimal(8))

    assert "corrected from 18 L to 8 L. 12 L left" in list_sms(recipient.phone)[-1]


def test_owners_receipt_names_the_driver(user, attendant, driver_pass):
    record_fill(attendant, driver_pass, 5)

    assert list_sms(user.phone)[-1].startswith("Zadza: Farai Chikore used 5 L Unleaded at")


def test_voucher_is_reusable_after_72_hours(attendant, driver_pass, clock):
    voucher = issue_voucher(driver_pass)
    post_redemption(attendant, voucher, 5)
    clock.shift(timedelta(days=30))

    assert post_redemption(attendant, voucher, 5).status_code == 201


def test_voucher_ends_with_its_assignment(client, attendant, driver_pass):
    voucher = issue_voucher(driver_pass)
    revoke_pass(client, driver_pass)

    assert get_error(post_lookup(attendant, voucher)) == (409, "pass_code_replaced")


def test_removed_attendant_cannot_backdate_a_voucher_fill(attendant, driver_pass):
    item = build_sync_item(issue_voucher(driver_pass), 5, mode="online")
    remove_attendant(attendant.id)

    assert sync_outcomes(attendant, item) == ["attendant_removed"]


def test_lookup_reports_the_drivers_limit(attendant, recipient, driver_pass):
    set_terms(recipient, fill_limit_litres=7, requires_odometer=True)

    body = post_lookup(attendant, driver_pass.short_code).json()

    assert (body["availableLitres"], body["limitedBy"]) == ("7.0", "driver_limit")
    assert body["requiresOdometer"]


def test_fill_limit_applies_to_a_voucher(attendant, recipient, driver_pass):
    set_terms(recipient, fill_limit_litres=7)

    response = post_redemption(attendant, issue_voucher(driver_pass), 8)

    assert get_error(response) == (409, "driver_fill_limit")


def test_daily_limit_applies_within_one_sync(attendant, recipient, driver_pass):
    set_terms(recipient, daily_limit_litres=10)
    items = [build_sync_item(issue_voucher(driver_pass), 6, mode="online") for _ in range(2)]

    assert sync_outcomes(attendant, *items) == ["accepted", "over_limit"]


def test_backdating_does_not_evade_the_daily_limit(attendant, recipient, driver_pass, clock):
    clock.move_to(timezone.localtime().replace(hour=12) + timedelta(days=2))
    set_terms(recipient, daily_limit_litres=10)
    record_fill(attendant, driver_pass, 10)
    yesterday = (timezone.now() - timedelta(days=1)).isoformat()

    item = build_sync_item(issue_voucher(driver_pass), 6, mode="online", redeemedAt=yesterday)

    assert sync_outcomes(attendant, item) == ["over_limit"]


def test_correction_cannot_exceed_the_fill_limit(attendant, device, recipient, driver_pass):
    set_terms(recipient, fill_limit_litres=7)
    redemption = record_fill(attendant, driver_pass, 5)

    response = device.post(f"/redemptions/{redemption.id}/correct", {"litres": "8"})

    assert get_error(response) == (409, "driver_fill_limit")


@pytest.mark.parametrize("limit_name", ["fill_limit_litres", "daily_limit_litres"])
@pytest.mark.parametrize(
    ("later_limit", "litres", "expected_status"), [(5, 10, 200), (None, 11, 409)]
)
def test_correction_has_the_limit_of_its_fill(
    attendant, device, recipient, driver_pass, limit_name, later_limit, litres, expected_status
):
    set_terms(recipient, **{limit_name: 10})
    redemption = record_fill(attendant, driver_pass, 5)
    set_terms(recipient, **{limit_name: later_limit})

    response = device.post(f"/redemptions/{redemption.id}/correct", {"litres": str(litres)})

    assert response.status_code == expected_status


def test_required_odometer_cannot_be_left_out(attendant, recipient, driver_pass):
    set_terms(recipient, requires_odometer=True)

    response = post_redemption(attendant, driver_pass.short_code, 5)

    assert get_error(response) == (409, "odometer_required")


def test_synced_fill_keeps_the_odometer_name_and_plate(attendant, recipient, driver_pass):
    item = build_sync_item(driver_pass.short_code, 5, mode="online", odometerKm=120_500)
    sync_redemptions(attendant, item)
    set_terms(recipient, name="Nomsa Dube", plate="AEZ 1093")

    facts = recipient.fills.values_list("odometer_km", "driver_name", "plate").get()

    assert facts == (120_500, "Farai Chikore", "AFG 4821")


def test_queued_fill_is_accepted_if_the_odometer_became_required_after_its_lookup(
    attendant, recipient, driver_pass
):
    post_lookup(attendant, driver_pass.short_code)
    item = build_sync_item(driver_pass.short_code, 5, mode="online")
    set_terms(recipient, requires_odometer=True)

    assert sync_outcomes(attendant, item) == ["accepted"]

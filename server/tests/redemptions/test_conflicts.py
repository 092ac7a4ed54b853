from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories import buy_pass
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    issue_pass_code,
    post_redemption,
    reload_instance,
    sync_redemptions,
    transactional,
)
from tests.sms import list_sms
from zadza.common.errors import ConflictError
from zadza.notifications.delivery import deliver_due_messages
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import IS_PAYABLE, Redemption, Resolution


@pytest.fixture
def conflict(client, attendant, fuel_pass):
    """5 L dispensed against a code that its owner had replaced."""
    token = issue_pass_code(fuel_pass)
    client.post(f"/passes/{fuel_pass.id}/replace-code")
    sync_redemptions(attendant, build_sync_item(token, 5))
    return Redemption.objects.get()


@pytest.fixture
def unreadable_conflict(attendant):
    sync_redemptions(attendant, build_sync_item("not a token", 5))
    return Redemption.objects.get()


@pytest.mark.parametrize(
    ("resolution", "expected_litres", "expected_payable"),
    [
        (Resolution.CHARGED, 15, True),
        (Resolution.WRITTEN_OFF, 20, True),
        (Resolution.DECLINED, 20, False),
    ],
)
def test_resolution_decides_who_pays(
    fuel_pass, conflict, resolution, expected_litres, expected_payable
):
    resolve_conflict(conflict.id, resolution)

    assert reload_instance(fuel_pass).remaining_litres == expected_litres
    assert Redemption.objects.filter(IS_PAYABLE).exists() == expected_payable
    assert_ledger_balances()


@pytest.mark.parametrize(("age_days", "expected_resolutions"), [(2, ["written_off"]), (8, [])])
def test_shift_lists_the_resolution_of_a_recent_conflict(
    attendant, conflict, age_days, expected_resolutions
):
    resolve_conflict(conflict.id, Resolution.WRITTEN_OFF)
    time = conflict.synced_at - timedelta(days=age_days)
    Redemption.objects.update(redeemed_at=time, synced_at=time, changed_at=time)

    results = create_client(attendant).get("/attendant/redemptions").json()["results"]

    assert [result["resolution"] for result in results] == expected_resolutions


def test_stations_mail_has_the_receipts_reference(conflict, mailoutbox):
    deliver_due_messages("mail")

    assert f"Reference: {conflict.reference}" in mailoutbox[0].body


def test_debt_that_two_passes_pay_at_once_mails_no_outcome(attendant, fuel_pass, mailoutbox):
    item = build_sync_item(issue_pass_code(fuel_pass), 20)
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    buy_pass(fuel_pass.owner)
    sync_redemptions(attendant, item)

    deliver_due_messages("mail")

    assert [mail.subject for mail in mailoutbox if "outcome" in mail.subject] == []


def test_conflict_is_resolved_only_once(conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    with pytest.raises(ConflictError, match="not an open conflict"):
        resolve_conflict(conflict.id, Resolution.CHARGED)


def test_unreadable_code_has_no_owner_to_charge(unreadable_conflict):
    with pytest.raises(ConflictError, match="no owner"):
        resolve_conflict(unreadable_conflict.id, Resolution.CHARGED, grade="diesel")


def test_unreadable_code_is_paid_at_the_chosen_grades_price(unreadable_conflict):
    resolve_conflict(unreadable_conflict.id, Resolution.WRITTEN_OFF, grade="diesel")

    assert reload_instance(unreadable_conflict).price_per_litre == Decimal("1.52")
    assert_ledger_balances()


@transactional
def test_owner_gets_an_sms_when_an_operator_charges_them(user, conflict):
    resolve_conflict(conflict.id, Resolution.CHARGED)

    [text] = list_sms(user.phone)
    assert "5 L Unleaded" in text

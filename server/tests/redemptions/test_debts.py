from datetime import timedelta

import pytest

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    issue_pass_code,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.redemptions.helpers import build_offline_item
from zadza.activity.models import ActivityEntry
from zadza.passes.debts import write_off_debt
from zadza.passes.models import Debt


@pytest.fixture
def queued_redemption(fuel_pass):
    """15 L dispensed offline from the 20 L pass, and not yet synced."""
    return build_sync_item(issue_pass_code(fuel_pass), 15)


@pytest.fixture
def debt(attendant, fuel_pass, queued_redemption):
    """The owner has no fuel left and owes 15 L of Unleaded."""
    post_redemption(create_attendant(), issue_pass_code(fuel_pass), 20)
    sync_redemptions(attendant, queued_redemption)
    return Debt.objects.get()


def test_unavailable_litres_are_a_conflict_charged_to_the_owner(attendant, queued_redemption, debt):
    [result] = sync_redemptions(attendant, queued_redemption)

    assert (result["status"], result["resolution"]) == ("rejected_conflict", "charged")
    assert_ledger_balances()


def test_owner_sees_the_debt(client, debt):
    assert client.get("/me").json()["debts"] == [{"grade": "unleaded", "litres": "15.0"}]


def test_next_purchase_pays_the_debt(user, debt):
    assert buy_pass(user, litres=40).remaining_litres == 25
    assert reload_instance(debt).outstanding_litres == 0
    assert_ledger_balances()


def test_activity_explains_the_debt_and_its_recovery(user, debt):
    buy_pass(user, litres=10)

    entries = ActivityEntry.objects.filter(ref_id=debt.reference_id).order_by("id")

    assert [(row.type, row.litres) for row in entries] == [("debt", 15), ("debt_recovery", 10)]


def test_debt_is_recovered_from_the_earliest_expiry_first(
    user, attendant, fuel_pass, queued_redemption, clock
):
    post_redemption(create_attendant(), issue_pass_code(fuel_pass), 20)
    earlier_pass = buy_pass(user, litres=10)
    clock.shift(timedelta(days=1))
    later_pass = buy_pass(user, litres=10)

    sync_redemptions(attendant, queued_redemption)

    assert (
        reload_instance(earlier_pass).remaining_litres,
        reload_instance(later_pass).remaining_litres,
    ) == (0, 5)


def test_split_before_sync_charges_the_owner_once(
    user, client, attendant, fuel_pass, queued_redemption
):
    client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["10", "10"]})

    sync_redemptions(attendant, queued_redemption)
    sync_redemptions(attendant, queued_redemption)

    assert sum_usable_litres(user) == 5
    assert_ledger_balances()


def test_merge_before_sync_charges_the_owner_once(
    user, client, attendant, fuel_pass, queued_redemption
):
    client.post("/passes/merge", {"passIds": [fuel_pass.id, buy_pass(user).id]})

    sync_redemptions(attendant, queued_redemption)
    sync_redemptions(attendant, queued_redemption)

    assert sum_usable_litres(user) == 25
    assert_ledger_balances()


def test_refund_before_sync_charges_the_owner_once(
    user, client, attendant, fuel_pass, queued_redemption
):
    client.post(f"/passes/{fuel_pass.id}/refund")

    sync_redemptions(attendant, queued_redemption)
    sync_redemptions(attendant, queued_redemption)

    assert client.get("/me").json()["creditBalance"] == "8.00"
    assert_ledger_balances()


def test_redemption_after_a_debt_in_the_same_batch_loses_no_litres(user, attendant, fuel_pass):
    items = [build_offline_item(fuel_pass, 15), build_offline_item(fuel_pass, 5)]
    post_redemption(create_attendant(), issue_pass_code(fuel_pass), 10)

    sync_redemptions(attendant, *items)

    assert (sum_usable_litres(user), Debt.objects.get().outstanding_litres) == (0, 10)
    assert_ledger_balances()


def test_written_off_debt_no_longer_takes_fuel(user, debt):
    write_off_debt(debt.id)

    assert buy_pass(user).remaining_litres == 20
    assert_ledger_balances()

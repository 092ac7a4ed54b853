"""Diesel costs 1.52, Blend 1.56 and Unleaded 1.60."""

from decimal import Decimal

import pytest
from django.db import transaction

from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    get_error,
    issue_pass_code,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.passes.debts import prepare_double_spend
from tests.passes.reservations import reserve_pass
from tests.sms import list_sms
from tests.transfers.helpers import create_transfer, fetch_transfer, post_action
from zadza.activity.models import ActivityEntry
from zadza.credits.services import forfeit_credit, get_credit_balance
from zadza.passes.debts import write_off_debt
from zadza.passes.models import Debt, FuelPass
from zadza.passes.sales import refund_pass
from zadza.redemptions.reversals import reverse_redemption
from zadza.transfers.debt_collection import collect_all_debts


def add_credit(owner, unleaded_litres):
    refund_pass(owner_id=owner.id, pass_id=buy_pass(owner, unleaded_litres).id)


def list_recoveries(owner):
    entries = ActivityEntry.objects.filter(user=owner, type="debt_recovery").order_by("id")
    return [(row.details["source"], row.details["settledLitres"]) for row in entries]


def test_refund_then_sync_is_paid_from_the_credit(user, attendant):
    fuel_pass = buy_pass(user, 60, "diesel")
    item = build_sync_item(issue_pass_code(fuel_pass), 60)
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)

    sync_redemptions(attendant, item)

    assert (Debt.objects.get().outstanding_litres, get_credit_balance(user.id)) == (0, 0)
    assert_ledger_balances()


def test_sources_are_used_in_order(user):
    sync_fill = prepare_double_spend(user, 40)
    buy_pass(user, 5, "diesel")
    create_transfer(buy_pass(user, 6, "diesel"))
    add_credit(user, 10)
    buy_pass(user, 50, "blend")

    sync_fill()

    assert list_recoveries(user) == [
        ("pass", "5.0"),
        ("pass", "6.0"),
        ("credit", "10.5"),
        ("other_grade", "18.5"),
    ]
    assert_ledger_balances()


def test_credit_keeps_the_cents_that_buy_no_tenth_of_a_litre(user):
    sync_fill = prepare_double_spend(user, 40)
    add_credit(user, 10)

    assert sync_fill().outstanding_litres == Decimal("29.5")
    assert get_credit_balance(user.id) == Decimal("0.04")


def test_other_grade_pays_at_todays_prices(user):
    prepare_double_spend(user, 20)()

    assert buy_pass(user, 30).remaining_litres == 11
    assert_ledger_balances()


@pytest.mark.parametrize(
    ("pass_litres", "expected_credit"),
    [
        (30, "0.02"),  # 19.5 L of Blend is worth 30.42, and 20 L of Diesel 30.40.
        (15, "0.14"),  # All 15 L is worth 23.40, and the 15.3 L that it settles 23.26.
    ],
)
def test_other_grade_returns_the_value_above_the_debt(user, pass_litres, expected_credit):
    prepare_double_spend(user, 20)()

    buy_pass(user, pass_litres, "blend")

    assert get_credit_balance(user.id) == Decimal(expected_credit)
    assert user.activity.get(type="refund").amount == Decimal(expected_credit)
    assert_ledger_balances()


def test_overpayment_entry_has_the_grade_that_paid(user):
    prepare_double_spend(user, 20, "diesel")()

    buy_pass(user, 15, "blend")

    assert user.activity.get(type="refund").grade == "blend"


def test_only_the_sends_that_are_needed_are_cancelled(user):
    sync_fill = prepare_double_spend(user, 10)
    transfers = [create_transfer(buy_pass(user, 15, "diesel")) for _ in range(2)]

    sync_fill()

    assert [reload_instance(row).status for row in transfers] == ["pending", "cancelled"]
    assert sum_usable_litres(user) == 5


def test_send_of_another_grade_is_the_last_source(user):
    sync_fill = prepare_double_spend(user, 20)
    transfer = create_transfer(buy_pass(user, 30))

    assert sync_fill().outstanding_litres == 0
    assert fetch_transfer(user, transfer)["endReason"] == "debt"
    assert any("we cancelled the 30 L of Unleaded" in text for text in list_sms(user.phone))


def test_link_does_not_tell_its_holder_of_the_senders_debt(user):
    sync_fill = prepare_double_spend(user, 20)
    transfer = create_transfer(buy_pass(user, 30))

    sync_fill()

    assert fetch_transfer(UserFactory(), transfer)["endReason"] is None


def test_claim_says_before_and_after_that_it_pays_a_debt(user):
    prepare_double_spend(user, 15)()
    transfer = create_transfer(buy_pass(UserFactory(), 12, "diesel"))

    assert fetch_transfer(user, transfer)["debtLitres"] == "12.0"
    assert post_action(user, transfer, "claim").json()["debtLitres"] == "12.0"
    assert fetch_transfer(transfer.sender, transfer)["debtLitres"] == "0.0"


def test_reserved_pass_is_collected_only_after_its_reservation(user):
    sync_fill = prepare_double_spend(user, 15)
    reserve_pass(buy_pass(user, 20, "diesel"))
    debt = sync_fill()
    assert debt.outstanding_litres == 15

    FuelPass.objects.update(reservation=None)
    collect_all_debts()

    assert reload_instance(debt).outstanding_litres == 0


@pytest.mark.parametrize("path", ["{id}/refund", "{id}/split", "merge"])
def test_debt_blocks_a_pass_that_recovery_has_not_reached(user, client, path):
    sync_fill = prepare_double_spend(user, 15)
    emptied_pass = user.passes.get()
    fuel_pass = buy_pass(user)
    reserve_pass(fuel_pass)
    sync_fill()
    FuelPass.objects.update(reservation=None)
    body = {"portions": ["10", "10"], "passIds": [fuel_pass.id, emptied_pass.id]}

    response = client.post(f"/passes/{path.format(id=fuel_pass.id)}", body)

    assert get_error(response) == (409, "debt_outstanding")


def test_reversal_returns_the_credit_and_the_other_grade(user):
    sync_fill = prepare_double_spend(user, 40)
    add_credit(user, 10)
    buy_pass(user, 20, "blend")

    reverse_redemption(sync_fill().reference_id)

    assert (get_credit_balance(user.id), sum_usable_litres(user)) == (16, 20)
    assert Debt.objects.get().outstanding_litres == 0
    assert_ledger_balances()


def test_reversal_takes_back_the_overpayment(user):
    debt = prepare_double_spend(user, 20)()
    buy_pass(user, 15, "blend")

    reverse_redemption(debt.reference_id)

    assert (get_credit_balance(user.id), sum_usable_litres(user)) == (0, 15)
    assert not user.activity.filter(type="refund").exists()


def test_reversal_leaves_an_overpayment_that_was_spent(user):
    debt = prepare_double_spend(user, 20)()
    buy_pass(user, 30, "blend")
    with transaction.atomic():
        forfeit_credit(user_id=user.id, reference_id=user.id)

    reverse_redemption(debt.reference_id)

    assert (get_credit_balance(user.id), sum_usable_litres(user)) == (0, 30)
    assert user.activity.get(type="refund").amount == Decimal("0.02")


def test_reversal_deducts_a_spent_overpayment_from_the_cost_of_the_litres(user):
    debt = prepare_double_spend(user, 20)()
    fuel_pass = buy_pass(user, 30, "blend")
    with transaction.atomic():
        forfeit_credit(user_id=user.id, reference_id=user.id)

    reverse_redemption(debt.reference_id)

    assert reload_instance(fuel_pass).remaining_cost == Decimal("46.80") - Decimal("0.02")
    assert_ledger_balances()


def test_reversal_returns_the_other_grade_to_its_own_pass(user):
    debt = prepare_double_spend(user, 20)()
    fuel_pass = buy_pass(user, 20, "blend")

    reverse_redemption(debt.reference_id)

    assert reload_instance(fuel_pass).remaining_litres == 20
    assert_ledger_balances()


def test_write_off_is_recorded_and_texted(user):
    write_off_debt(prepare_double_spend(user, 15)().id)

    assert user.activity.get(type="debt_write_off").litres == 15
    assert any("we wrote off the 15 L of Diesel" in text for text in list_sms(user.phone))

"""What Activity says after a fill, its debt or a purchase was undone."""

import csv
from decimal import Decimal
from itertools import takewhile

import pytest
from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import build_sync_item, issue_pass_code, post_redemption, sync_redemptions
from zadza.activity.models import Statement
from zadza.activity.months import get_current_month
from zadza.activity.statement_csv import build_statement_csv
from zadza.credits.services import get_credit_balance
from zadza.passes.debts import write_off_debt
from zadza.passes.models import Debt
from zadza.purchases.deposits.services import confirm_deposit
from zadza.purchases.models import BankDeposit
from zadza.redemptions.reversals import reverse_redemption
from zadza.support.chargebacks import record_chargeback


@pytest.fixture
def debt(fuel_pass, attendant):
    """5 L of Unleaded, owed by a user who has no fuel left."""
    offline_code = issue_pass_code(fuel_pass)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    sync_redemptions(attendant, build_sync_item(offline_code, 5))
    return Debt.objects.get()


def deposit_credit(user, amount):
    deposit = BankDeposit(
        user=user, amount=Decimal(amount), bank_reference="FT1", received_on=timezone.localdate()
    )
    confirm_deposit(deposit)


def read_statement_rows(user):
    content = build_statement_csv(Statement(user=user, month=get_current_month()))
    return list(csv.DictReader(takewhile(bool, content.decode("utf-8-sig").splitlines())))


def sum_statement_column(user, column, grade=None):
    rows = read_statement_rows(user)
    return sum(Decimal(row[column] or 0) for row in rows if grade in (None, row["Grade"]))


def calculate_net_litres(user, grade):
    litres_in = sum_statement_column(user, "Litres in", grade)
    return litres_in - sum_statement_column(user, "Litres out", grade)


def list_reversed_types(client):
    return {row["type"] for row in client.get("/activity").json()["results"] if row["isReversed"]}


def test_statement_returns_the_credit_that_paid_a_reversed_fill(user, debt):
    deposit_credit(user, 10)

    reverse_redemption(debt.reference_id)

    credit_in = sum_statement_column(user, "To Credit (USD)")
    credit_out = sum_statement_column(user, "From Credit (USD)")
    assert credit_in - credit_out == get_credit_balance(user.id) == 10


def test_statement_returns_the_other_grade_that_paid_a_reversed_fill(user, debt):
    buy_pass(user, 10, "diesel")

    reverse_redemption(debt.reference_id)

    assert (calculate_net_litres(user, "Unleaded"), calculate_net_litres(user, "Diesel")) == (0, 10)


def test_statement_returns_the_same_grade_once(user, debt):
    buy_pass(user, 10)

    reverse_redemption(debt.reference_id)

    assert calculate_net_litres(user, "Unleaded") == 10


def test_statement_cancels_the_write_off_of_a_reversed_fill(user, debt):
    write_off_debt(debt.id)

    reverse_redemption(debt.reference_id)

    assert calculate_net_litres(user, "Unleaded") == 0


def test_payment_of_a_reversed_fill_is_marked(client, user, debt):
    buy_pass(user, 10, "diesel")

    reverse_redemption(debt.reference_id)

    assert list_reversed_types(client) == {"debt", "debt_recovery"}


def test_chargeback_marks_its_purchase_but_not_the_payment_of_its_debt(
    client, user, fuel_pass, attendant
):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)
    buy_pass(user, 10)

    record_chargeback(fuel_pass.purchase.id)

    assert list_reversed_types(client) == {"purchase"}


def get_month_total(client, name):
    return Decimal(client.get("/activity/totals").json()["results"][-1][name])


def test_statement_and_spent_both_omit_a_charged_back_payment(client, user, fuel_pass):
    buy_pass(user, 10)

    record_chargeback(fuel_pass.purchase.id)

    assert sum_statement_column(user, "Paid (USD)") == get_month_total(client, "spent") == 16


def test_statement_says_that_a_purchase_was_reversed(user, fuel_pass):
    record_chargeback(fuel_pass.purchase.id)

    description = read_statement_rows(user)[0]["Description"]
    assert description == "Bought 20 L Unleaded for $32.00 (later reversed)"


@pytest.mark.parametrize(
    ("column", "total_name"), [("Pump value (USD)", "pumpValue"), ("Cost (USD)", "cost")]
)
def test_statement_and_savings_both_omit_a_reversed_fill(
    client, user, fuel_pass, attendant, column, total_name
):
    post_redemption(attendant, issue_pass_code(fuel_pass), 5)
    response = post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    reverse_redemption(response.json()["id"])

    assert sum_statement_column(user, column) == get_month_total(client, total_name) == 8


def test_statement_and_savings_both_omit_a_fill_with_no_cost(client, user, debt):
    pump_value = sum_statement_column(user, "Pump value (USD)")

    assert pump_value == get_month_total(client, "pumpValue") == 32

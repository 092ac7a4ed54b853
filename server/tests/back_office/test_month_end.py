from datetime import date, datetime
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from dev.fixtures import record_fill
from tests.back_office.helpers import create_operator_client
from tests.factories import buy_pass
from zadza.back_office.access.roles import FINANCE
from zadza.back_office.labels import ENTRY_KIND_LABELS
from zadza.back_office.reports.month_end import build_month_end_report
from zadza.credits.services import change_credit, get_credit_balance
from zadza.ledger.models import EntryKind
from zadza.passes.sales import refund_pass
from zadza.purchases.ordering.orders import Order, create_purchase

MARCH, APRIL = date(2037, 3, 1), date(2037, 4, 1)


@pytest.fixture
def april_pass(time_machine, user, attendant):
    """20 L bought in March's last minute. In April, 8 L are used and a second pass is refunded."""
    time_machine.move_to(
        datetime(2037, 3, 31, 23, 59, tzinfo=ZoneInfo("Africa/Harare")).timestamp()
    )
    fuel_pass = buy_pass(user)
    time_machine.shift(120)
    record_fill(attendant, fuel_pass, Decimal(8))
    refund_pass(owner_id=user.id, pass_id=buy_pass(user, 10, "diesel").id)
    fuel_pass.refresh_from_db()
    return fuel_pass


def test_a_month_opens_with_the_closing_balances_of_the_month_before(april_pass):
    opening = build_month_end_report(APRIL).opening

    assert opening == build_month_end_report(MARCH).closing
    assert (opening.litres["unleaded"], opening.cost) == (20, 32)


def test_the_closing_balances_are_those_of_the_wallets(april_pass, user):
    closing = build_month_end_report(APRIL).closing

    assert (closing.litres["unleaded"], closing.cost, closing.credit) == (
        april_pass.remaining_litres,
        april_pass.remaining_cost,
        get_credit_balance(user.id),
    )


def test_the_file_lists_each_movement_between_the_balances(april_pass):
    response = create_operator_client(FINANCE).get("/admin/month-end/?month=2037-04&csv")

    assert [line.split(",")[:3] for line in response.text.splitlines()[1:]] == [
        ["Opening", "32.00", "0.00"],
        ["Purchase", "15.20", "0.00"],
        ["Fill", "-12.80", "0.00"],
        ["Refund", "-15.20", "15.20"],
        ["Closing", "19.20", "15.20"],
    ]


def test_the_file_adds_the_credit_that_only_a_pending_order_holds(april_pass, user):
    create_purchase(user_id=user.id, order=Order(grade="diesel", litres=5, use_credit=True))
    kind = EntryKind.CREDIT_RESERVATION
    change_credit(user_id=user.id, amount=Decimal(-3), kind=kind, reference_id=uuid4())

    response = create_operator_client(FINANCE).get("/admin/month-end/?month=2037-04&csv")

    assert response.text.splitlines()[-1] == '"Credit in pending orders, in addition",0.00,3.00'


def test_the_file_writes_an_empty_balance_with_its_decimal_places(april_pass):
    response = create_operator_client(FINANCE).get("/admin/month-end/?month=2037-03&csv")

    assert response.text.splitlines()[1] == "Opening,0.00,0.00,0.0,0.0,0.0,0.0,0.0,0.0"


def test_the_page_shows_the_closing_liability(april_pass):
    response = create_operator_client(FINANCE).get("/admin/month-end/")

    assert response.context["facts"]["Closing liability"] == "$34.40"


@pytest.mark.parametrize("month", ["2099-01", "0001-01", "April"])
def test_an_invalid_month_is_not_found(finance, month):
    assert finance.get(f"/admin/month-end/?month={month}").status_code == 404


def test_every_kind_of_ledger_entry_has_a_row():
    assert set(ENTRY_KIND_LABELS) == set(EntryKind)

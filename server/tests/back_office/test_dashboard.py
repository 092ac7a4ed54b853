from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tests.factories import buy_pass
from zadza.audits.models import LedgerAudit
from zadza.back_office.metrics import Liability, list_liabilities
from zadza.back_office.presentation import EMPTY_VALUE, build_record_url
from zadza.back_office.tasks import check_sales
from zadza.notifications.models import OutboxMessage
from zadza.purchases.models import Purchase
from zadza.settlements.models import StationStatement
from zadza.stations.models import Price


def get_indicators(client):
    indicators = client.get("/admin/").context["indicators"]
    return {indicator.title: indicator.value for indicator in indicators}


def create_purchase(user, **values):
    Purchase.objects.create(
        user=user, grade="diesel", litres=5, price_per_litre=2, amount=10, **values
    )


def test_sales_are_totalled_for_today_the_week_and_the_month(finance, user):
    for days_ago in [0, 6, 29, 30]:
        purchases = Purchase.objects.filter(fuel_pass=buy_pass(user))
        purchases.update(paid_at=timezone.now() - timedelta(days=days_ago))

    sales = finance.get("/admin/").context["sales"]

    assert [sales["today"], sales["week"], sales["month"]] == ["$32.00", "$64.00", "$96.00"]


def test_fuel_on_passes_is_valued_at_cost_and_at_todays_price(redemption):
    Price.objects.create(grade="unleaded", price_per_litre=2)

    assert list_liabilities()[-1] == Liability("unleaded", 12, Decimal("19.20"), 24)


def test_open_conflicts_are_counted(support, redemption, conflict):
    assert get_indicators(support)["Open conflicts"] == 1


def test_a_payment_is_stuck_when_overdue_or_in_review(support, user):
    create_purchase(user)
    create_purchase(user, created_at=timezone.now() - timedelta(minutes=11))
    create_purchase(user, status="expired", needs_review=True)

    assert get_indicators(support)["Stuck payments"] == 2


def test_the_last_audit_shows_a_difference(finance):
    LedgerAudit.objects.create()
    LedgerAudit.objects.create(differences=["credit differs"])

    assert get_indicators(finance)["Last ledger audit"] == "Differs"


def test_an_audit_that_has_stopped_running_is_overdue(finance):
    LedgerAudit.objects.create(created_at=timezone.now() - timedelta(days=3))

    assert get_indicators(finance)["Last ledger audit"] == "Overdue"


def test_support_sees_no_money(support, fuel_pass):
    assert "$32.00" not in support.get("/admin/").text


def record_daily_sales(user, *daily_litres):
    """The last of `daily_litres` is today's."""
    for days_ago, litres in enumerate(reversed(daily_litres)):
        purchases = Purchase.objects.filter(fuel_pass=buy_pass(user, litres))
        purchases.update(paid_at=timezone.now() - timedelta(days=days_ago))


def test_sales_above_three_times_the_usual_show_an_alert(finance, user):
    record_daily_sales(user, 10, 30, 61)

    assert "$97.60, more than 3 times the usual $32.00" in finance.get("/admin/").text


@pytest.mark.parametrize("daily_litres", [(10, 30, 60), (500,)])
def test_usual_sales_or_a_first_day_show_no_alert(finance, user, daily_litres):
    record_daily_sales(user, *daily_litres)

    assert finance.get("/admin/").context["sales_alert"] is None


def test_unusual_sales_are_mailed_once_a_day(user, settings):
    settings.ALERT_EMAILS = ["finance@zadza.example"]
    record_daily_sales(user, 10, 100)

    check_sales()
    check_sales()

    assert OutboxMessage.objects.filter(recipient="finance@zadza.example").count() == 1


def test_an_overdue_statement_needs_attention(finance, statement):
    StationStatement.objects.update(due_on=timezone.localdate() - timedelta(days=1))

    assert "$12.80 to pay, 1 overdue" in finance.get("/admin/").text


@pytest.fixture
def zero_statement(statement):
    """Its due date has passed, and a deduction equals its fills."""
    due_on = timezone.localdate() - timedelta(days=1)
    StationStatement.objects.update(brought_forward_amount=-statement.amount, due_on=due_on)
    return statement


def test_a_statement_of_zero_is_not_counted_as_unpaid(finance, zero_statement):
    assert get_indicators(finance)["Unpaid statements"] == 0


def test_a_statement_of_zero_has_no_due_date(finance, zero_statement):
    facts = finance.get(build_record_url(zero_statement)).context["facts"]

    assert facts["Due"] == EMPTY_VALUE


def test_a_statement_of_zero_is_not_overdue(finance, zero_statement):
    facts = finance.get(build_record_url(zero_statement)).context["facts"]

    assert "Nothing to pay" in facts["Status"]

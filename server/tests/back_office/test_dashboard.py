from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from tests.factories import buy_pass
from zadza.audits.models import LedgerAudit
from zadza.back_office.metrics import Liability, list_liabilities
from zadza.purchases.models import Purchase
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

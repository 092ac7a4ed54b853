from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from dev.fixtures import record_fill
from tests.factories import buy_pass
from zadza.back_office.reports.margin import calculate_margin
from zadza.purchases.models import Purchase
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Resolution
from zadza.stations.models import Price, Station
from zadza.support.chargebacks import record_chargeback


def calculate_recent_margin():
    return calculate_margin(timezone.now() - timedelta(days=1))


def test_the_dashboard_adds_up_the_margin(finance, attendant, fuel_pass):
    Purchase.objects.update(fee_amount=Decimal("0.64"), received_at=timezone.now())
    Station.objects.update(commission_per_litre=Decimal("0.15"))
    Price.objects.create(grade="unleaded", price_per_litre=Decimal("1.65"))

    record_fill(attendant, fuel_pass, 10)

    assert finance.get("/admin/").context["margin"] == {
        "Sales": "$32.00",
        "Commission": "$1.50",
        "Price changes": "−$0.50",
        "Conflicts": "$0.00",
        "Chargebacks": "$0.00",
        "Payment fees": "−$0.64",
        "Margin": "$0.36",
    }


def test_a_listed_fill_keeps_the_commission_of_its_statement(statement):
    Station.objects.update(commission_per_litre=Decimal("0.15"))

    assert calculate_recent_margin().commission == 0


def test_a_conflict_that_is_written_off_costs_its_pump_value(conflict):
    resolve_conflict(conflict.id, Resolution.WRITTEN_OFF)

    assert calculate_recent_margin().conflict_gain == -40


def test_a_chargeback_loses_the_cost_of_the_litres_that_were_used(attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 10)

    record_chargeback(Purchase.objects.get().id)

    assert calculate_recent_margin().total == -16


def test_a_chargeback_whose_debt_is_repaid_loses_nothing(user, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 10)
    record_chargeback(Purchase.objects.get().id)

    buy_pass(user)

    assert calculate_recent_margin().total == 0

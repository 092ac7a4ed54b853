"""A manager's and Finance's figures after fills have changed across two statements."""

from decimal import Decimal

import pytest
from django.db.models import Sum
from django.utils import timezone

from dev.fixtures import record_fill
from zadza.back_office.reports.margin import calculate_margin
from zadza.managers.sales import calculate_day_sales
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.stations.models import Price


@pytest.fixture
def fill_time(station, attendant, fuel_pass, clock):
    """Three fills at two prices. Once listed, one is reversed, and one corrected into a debt."""
    station.commission_per_litre = Decimal("0.035")
    station.save()
    start_time = timezone.now()
    reversed_fill = record_fill(attendant, fuel_pass, Decimal("3.3"))
    Price.objects.create(grade="unleaded", price_per_litre=Decimal("1.655"))
    record_fill(attendant, fuel_pass, Decimal("7.0"))
    corrected_fill = record_fill(attendant, fuel_pass, Decimal("5.1"))
    clock.shift(WEEK)
    close_finished_weeks()
    reverse_redemption(reversed_fill.id)
    correct_redemption(corrected_fill.id, Decimal("15.0"))
    clock.shift(WEEK)
    close_finished_weeks()
    return start_time


def sum_statements(station, field_name):
    return station.statements.aggregate(total=Sum(field_name))["total"]


def test_statements_add_up_to_the_days_sales(station, fill_time):
    sales = calculate_day_sales(station, timezone.localdate(fill_time))

    assert sum_statements(station, "amount") == sales.total.amount == Decimal("36.42")


def test_margin_has_the_commission_that_statements_deducted(station, fill_time):
    margin = calculate_margin(fill_time)

    assert sum_statements(station, "commission") == margin.commission == Decimal("0.78")

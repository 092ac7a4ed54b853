from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import record_fill
from tests.back_office.helpers import get_form_errors
from zadza.back_office.models import StationTerms
from zadza.back_office.presentation import build_record_url
from zadza.back_office.reports.margin import calculate_margin
from zadza.notifications.models import OutboxMessage


@pytest.fixture
def submit_terms(finance, attendant):
    url = build_record_url(StationTerms(id=attendant.station_id))
    defaults = {"commission_per_litre": "0", "payment_days": "7", "weekly_allowance_litres": "120"}
    return lambda **values: finance.post(url, {**defaults, **values})


@pytest.mark.parametrize("text", ["$0,03", ".03"])
def test_finance_sets_a_commission(submit_terms, text):
    submit_terms(commission_per_litre=text)

    assert StationTerms.objects.get().commission_per_litre == Decimal("0.03")


def test_cents_typed_as_dollars_are_refused(submit_terms):
    response = submit_terms(commission_per_litre="3")

    assert "Three cents is 0.03" in get_form_errors(response)["commission_per_litre"]


def test_partial_payout_details_are_refused(submit_terms):
    response = submit_terms(bank_name="CBZ", bank_account_name="Avondale")

    assert list(get_form_errors(response)) == ["bank_account_number"]


def test_the_station_is_mailed_each_change(submit_terms):
    submit_terms(commission_per_litre="0.03")

    assert "Commission per litre (USD): 0 → 0.03." in OutboxMessage.objects.get().text


def test_a_new_commission_earns_only_on_later_fills(submit_terms, attendant, fuel_pass):
    start_time = timezone.now()
    record_fill(attendant, fuel_pass, 10)

    submit_terms(commission_per_litre="0.03")
    record_fill(attendant, fuel_pass, 5)

    assert calculate_margin(start_time).commission == Decimal("0.15")

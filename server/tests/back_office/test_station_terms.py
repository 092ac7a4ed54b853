from decimal import Decimal

import pytest

from tests.back_office.helpers import get_form_errors
from tests.factories import StationFactory
from zadza.back_office.models import StationTerms
from zadza.back_office.presentation import build_record_url
from zadza.notifications.models import OutboxMessage


@pytest.fixture
def submit_terms(finance):
    url = build_record_url(StationTerms(id=StationFactory().id))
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

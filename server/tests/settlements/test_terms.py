from datetime import date
from decimal import Decimal

import pytest
from django.contrib.auth.models import User as Operator

from tests.helpers import reload_instance
from zadza.notifications.models import OutboxMessage
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.models import Redemption
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.delivery import queue_statement_mails
from zadza.settlements.models import FormerCommission, StatementLine, StationStatement
from zadza.settlements.payments import mark_statement_paid
from zadza.settlements.selectors import matches_ledger
from zadza.stations.models import Station


@pytest.fixture
def statement(record_redemption, close_week):
    """12.5 L at 1.60, with a commission of 0.035 a litre."""
    Station.objects.update(commission_per_litre=Decimal("0.035"))
    record_redemption("12.5")
    close_week()
    return StationStatement.objects.get()


def test_a_statement_deducts_the_commission(statement):
    assert (statement.commission, statement.amount_due) == (Decimal("0.44"), Decimal("19.56"))


def test_a_statement_is_due_the_stations_days_after_its_week(statement):
    assert (statement.last_day, statement.due_on) == (date(2027, 3, 7), date(2027, 3, 14))


def test_the_mail_gives_the_commission_and_the_due_date(statement):
    queue_statement_mails()

    assert (
        "Commission deducted: USD 0.44\nAmount due to you: USD 19.56\nDue date: 14 March 2027"
        in OutboxMessage.objects.get(channel="mail").text
    )


def test_a_reversal_returns_the_commission_at_the_fills_rate(statement, close_week):
    Station.objects.update(commission_per_litre=Decimal("0.10"))

    reverse_redemption(Redemption.objects.get().id)
    close_week()

    assert StationStatement.objects.latest("week_start").amount_due == Decimal("-19.56")


def test_each_fill_has_the_commission_of_its_time(record_redemption, close_week, attendant):
    for rate in ["0.01", "0.02"]:
        record_redemption("10")
        FormerCommission.objects.create(station=attendant.station, commission_per_litre=rate)
    Station.objects.update(commission_per_litre=Decimal("0.05"))
    record_redemption("10")

    close_week()

    lines = StatementLine.objects.order_by("redemption__redeemed_at")
    assert [str(line.commission) for line in lines] == ["0.10", "0.20", "0.50"]


def test_a_payment_keeps_the_payout_details_of_its_time(statement):
    Station.objects.update(bank_name="CBZ", bank_account_name="Avondale", bank_account_number="12")
    mark_statement_paid(statement.id, reference="RTGS-1", operator_id=Operator.objects.create().id)

    Station.objects.update(bank_account_number="34")

    assert reload_instance(statement).paid_to == "Avondale, CBZ, 12"


def test_a_correction_after_the_statement_is_an_adjustment(statement, close_week):
    correct_redemption(Redemption.objects.get().id, Decimal("8.3"))

    close_week()

    line = StatementLine.objects.latest("id")
    assert (line.kind, line.litres, line.amount, line.commission) == (
        "adjustment",
        Decimal("-4.2"),
        Decimal("-6.72"),
        Decimal("-0.15"),
    )


def test_a_statement_still_matches_the_ledger_after_a_correction(statement):
    correct_redemption(Redemption.objects.get().id, Decimal("8.3"))

    assert matches_ledger(statement)

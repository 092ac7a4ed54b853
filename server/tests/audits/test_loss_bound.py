"""Cheating owners and attendants make no more payable than was paid for, plus the allowance."""

from collections import defaultdict
from decimal import Decimal
from functools import partial

from django.db.models import F, OuterRef, Subquery, Sum
from django.db.models.functions import Coalesce
from hypothesis import Phase
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import invariant, run_state_machine_as_test

from dev.fake_services.credentials import build_payment_providers
from tests.audits.cheating_operations import CHEATING_OPERATIONS, CheatingOperations
from tests.audits.test_state_machine import OPERATIONS, PRICE, WalletMachine
from tests.factories import create_attendant
from zadza.common.quantities import ZERO
from zadza.common.times import get_week_start
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.redemptions.models import HoldDecision, Redemption
from zadza.stations.models import Price, Station

ALLOWANCE_LITRES = 30
UNLEADED_PRICE = Decimal("1.4109")
# Covers one fill's rounding: of costs to a cent, and of another grade's litres to 0.1 L.
ROUNDING_DOLLARS = Decimal("0.35")


def list_redemptions():
    """Annotate `paid_dollars`, the cost and credit that the ledger took from owners for each."""
    entries = LedgerEntry.objects.filter(reference_id=OuterRef("id"))
    totals = entries.exclude(kind=EntryKind.CREDIT_FORFEIT).values("reference_id")
    totals = totals.annotate(dollars=-Sum(F("cost") + F("credit"))).values("dollars")
    return Redemption.objects.annotate(paid_dollars=Coalesce(Subquery(totals), ZERO))


class CheatingMachine(CheatingOperations, WalletMachine):
    operations = OPERATIONS + CHEATING_OPERATIONS * 2
    initial_litres = (20, 45, 60, 200)

    def __init__(self, completed_operations):
        super().__init__()
        self.completed_operations = completed_operations
        Price.objects.create(grade="unleaded", price_per_litre=UNLEADED_PRICE)
        self.attendants.append(create_attendant(self.attendants[1].station))
        Station.objects.update(weekly_allowance_litres=ALLOWANCE_LITRES)
        self.sent_items = []

    @invariant()
    def check_unpaid_litres_are_within_each_allowance(self):
        """Only an operator's approval takes a fill out of the bound."""
        unpaid_dollars = defaultdict(Decimal)
        redemptions = list_redemptions().filter(payable_litres__gt=0)
        for row in redemptions.exclude(hold_decision=HoldDecision.PAID):
            shortfall = row.payable_litres * row.price_per_litre - row.paid_dollars
            station_week = (row.station_id, get_week_start(row.synced_at))
            unpaid_dollars[station_week] += max(shortfall - ROUNDING_DOLLARS, ZERO)
        assert max(unpaid_dollars.values(), default=ZERO) <= ALLOWANCE_LITRES * PRICE

    @invariant()
    def check_no_fill_is_charged_twice(self):
        for row in list_redemptions():
            charged_dollars = row.pump_value if row.charged_owner else ZERO
            assert row.paid_dollars <= charged_dollars + ROUNDING_DOLLARS


def test_payable_litres_never_exceed_paid_litres_plus_the_allowance(db, settings):
    settings.PAYMENT_PROVIDERS = build_payment_providers("http://127.0.0.1:1")
    completed_operations = set()

    run_state_machine_as_test(
        partial(CheatingMachine, completed_operations),
        settings=hypothesis_settings(
            max_examples=4, stateful_step_count=20, phases=[Phase.generate]
        ),
    )

    assert completed_operations == set(CheatingMachine.operations)

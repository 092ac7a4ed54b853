"""Random sequences of every operation that moves litres or money keep the ledger balanced."""

from contextlib import ExitStack, suppress
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import time_machine
from django.core.cache import cache
from django.db import transaction
from django.db.models import Sum
from django.utils import timezone
from hypothesis import Phase
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from dev.fake_services.credentials import build_payment_providers
from tests.audits.fill_operations import FILL_OPERATIONS, FillOperations
from tests.audits.support_operations import SUPPORT_OPERATIONS, SupportOperations
from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import assert_ledger_balances
from zadza.common.errors import DomainError
from zadza.credits.models import Credit
from zadza.fleets.assignments import revoke_assignment
from zadza.fleets.batches import BatchRow, send_batch
from zadza.ledger.models import LedgerEntry
from zadza.passes.codes import request_new_code
from zadza.passes.debts import write_off_debt
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Debt, FuelPass
from zadza.passes.sales import refund_pass
from zadza.passes.split_merge import merge_passes, split_pass
from zadza.purchases.deposits.services import confirm_deposit, reverse_deposit
from zadza.purchases.models import BankDeposit, Purchase
from zadza.purchases.ordering.orders import Order, create_purchase
from zadza.purchases.providers.base import FailureCode, PaymentResult, PaymentState
from zadza.purchases.reconciliation.closing import expire_due_purchases
from zadza.purchases.reconciliation.results import apply_result
from zadza.redemptions.models import Redemption
from zadza.stations.models import Price
from zadza.support.models import OPEN_PAYOUT_STATUSES, Payout
from zadza.transfers.closing import (
    cancel_transfer,
    claim_transfer,
    decline_transfer,
    expire_due_transfers,
)
from zadza.transfers.debt_collection import collect_all_debts
from zadza.transfers.models import Transfer
from zadza.transfers.sending import send_fuel

PRICE = Decimal("1.5237")
# Fixed, because the days and weeks that a sequence spans decide which operations succeed.
START_TIME = datetime(2027, 1, 6, 8, tzinfo=UTC)
OPERATIONS = [
    "place_order",
    "confirm_deposit",
    "reverse_deposit",
    "answer_purchase",
    "answer_purchase",
    "split_pass",
    "merge_passes",
    "send_fuel",
    "close_transfer",
    "send_batch",
    "revoke_assignment",
    "refund_pass",
    "replace_code",
    "collect_debts",
    "write_off_debt",
    "advance_time",
    *FILL_OPERATIONS,
    *SUPPORT_OPERATIONS,
]


class NoCandidateError(Exception):
    """An operation has no row to act on."""


def sum_column(rows, column):
    return rows.aggregate(total=Sum(column, default=0))["total"]


class WalletMachine(FillOperations, SupportOperations, RuleBasedStateMachine):
    operations = OPERATIONS
    initial_litres = (7, 30, 45, 90, 400)

    def __init__(self):
        super().__init__()
        cache.clear()
        self.cleanup = ExitStack()
        self.cleanup.enter_context(transaction.atomic())
        self.clock = self.cleanup.enter_context(time_machine.travel(START_TIME))
        Price.objects.create(grade="diesel", price_per_litre=PRICE)
        self.users = [UserFactory(), UserFactory()]
        self.attendants = [create_attendant(), create_attendant()]
        self.offline_queue = []
        self.next_operations = []
        self.completed_operations = set()
        self.dollars_received = sum(
            buy_pass(user, litres, "diesel").remaining_cost
            for user in self.users
            for litres in self.initial_litres
        )

    def teardown(self):
        transaction.set_rollback(True)
        self.cleanup.close()

    @rule(generator=st.randoms(use_true_random=True))
    def run_operations(self, generator):
        """Run the next 5 of a random permutation, so that every operation has a turn."""
        self.random = generator
        for _ in range(5):
            if not self.next_operations:
                self.next_operations = generator.sample(self.operations, len(self.operations))
            name = self.next_operations.pop()
            with suppress(DomainError, NoCandidateError):
                getattr(self, name)()
                self.completed_operations.add(name)

    @invariant()
    def check_ledger(self):
        assert_ledger_balances()

    @invariant()
    def check_every_cent_is_accounted_for(self):
        spending_kinds = [
            "redemption",
            "reversal",
            "debt_recovery",
            "debt_payment",
            "expiry",
            "chargeback",
        ]
        assert self.dollars_received == (
            sum_column(FuelPass.objects, "remaining_cost")
            + sum_column(Credit.objects, "balance")
            + sum_column(Purchase.objects.filter(status="pending"), "credit_amount")
            - sum_column(LedgerEntry.objects.filter(kind__in=spending_kinds), "cost")
            + sum_column(Payout.objects.filter(status__in=OPEN_PAYOUT_STATUSES), "amount")
            - sum_column(
                LedgerEntry.objects.filter(kind__in=["debt_payment", "chargeback"]), "credit"
            )
        )

    @invariant()
    def check_no_debtor_holds_usable_fuel(self):
        """A debt is deferred while the pass of its fill is reserved."""
        debts = Debt.objects.filter(outstanding_litres__gt=0)
        deferred_ids = Redemption.objects.exclude(fuel_pass__reservation=None).values("id")
        debtor_ids = debts.exclude(reference_id__in=deferred_ids).values("owner_id")
        assert (
            not FuelPass.objects.filter_usable()
            .filter_unreserved()
            .filter(owner_id__in=debtor_ids)
            .exists()
        )

    def choose_candidate(self, candidates):
        if not candidates:
            raise NoCandidateError
        return self.random.choice(candidates)

    def choose_row(self, rows, order_by="created_at"):
        return self.choose_candidate(list(rows.order_by(order_by)))

    def choose_pass(self):
        return self.choose_row(FuelPass.objects.filter_usable())

    def choose_litres(self, fuel_pass):
        """Return the whole balance, all but a fraction, or any part of it."""
        decilitres = int(min(fuel_pass.remaining_litres, 60) * 10)
        choice = self.random.choice(
            [decilitres, decilitres - 5, self.random.randint(1, decilitres)]
        )
        return Decimal(max(choice, 10)) / 10

    def place_order(self):
        user = self.random.choice(self.users)
        order = Order(
            grade="diesel",
            litres=self.random.randint(5, 50),
            method="ecocash",
            wallet_phone=user.phone,
            use_credit=self.random.random() < 0.7,
            accept_unconfirmed=True,
        )
        create_purchase(user_id=user.id, order=order)

    def confirm_deposit(self):
        deposit = BankDeposit(
            user=self.random.choice(self.users),
            amount=self.random.randint(1, 80),
            bank_reference=f"FT{self.random.randint(1, 5)}",
            received_on=timezone.localdate(),
        )
        self.dollars_received += confirm_deposit(deposit).amount

    def reverse_deposit(self):
        deposit = self.choose_row(BankDeposit.objects.all())
        reverse_deposit(deposit)
        self.dollars_received -= deposit.amount

    def answer_purchase(self):
        purchase = self.choose_row(Purchase.objects.filter(received_amount=None, fuel_pass=None))
        if self.random.random() < 0.2:
            result = PaymentResult(PaymentState.FAILED, failure_code=FailureCode.DECLINED)
        else:
            amount = purchase.charge_amount + self.random.choice([0, 0, 0, 1])
            result = PaymentResult(PaymentState.PAID, amount=amount, currency="USD")
            self.dollars_received += amount
        apply_result(purchase, result)
        apply_result(purchase, result)

    def split_pass(self):
        fuel_pass = self.choose_pass()
        litres = Decimal(self.random.randint(1, int(fuel_pass.remaining_litres * 10))) / 10
        portions = [litres, fuel_pass.remaining_litres - litres]
        split_pass(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id, portions=portions)

    def merge_passes(self):
        first = self.choose_pass()
        passes = first.owner.passes.filter_usable().filter(grade=first.grade, driver_phone="")
        second = self.choose_row(passes.exclude(id=first.id))
        merge_passes(owner_id=first.owner_id, pass_ids=[first.id, second.id])

    def send_fuel(self):
        fuel_pass = self.choose_pass()
        litres = self.choose_litres(fuel_pass)
        send_fuel(sender_id=fuel_pass.owner_id, pass_id=fuel_pass.id, litres=litres)

    def close_transfer(self):
        pending_transfers = Transfer.objects.filter(status="pending")
        if not pending_transfers.exists():
            self.send_fuel()
        transfer = self.choose_row(pending_transfers)
        [recipient] = [user for user in self.users if user.id != transfer.sender_id]
        close = self.random.choice([claim_transfer, claim_transfer, decline_transfer, None])
        if close:
            close(user_id=recipient.id, claim_token=transfer.claim_token)
        else:
            cancel_transfer(sender_id=transfer.sender_id, claim_token=transfer.claim_token)

    def send_batch(self):
        source = self.choose_pass()
        recipient, _ = source.owner.recipients.get_or_create(name="Farai", phone="+263778888888")
        rows = [BatchRow(recipient.id, self.choose_litres(source))]
        send_batch(owner_id=source.owner_id, kind="driver_pass", grade="diesel", rows=rows)

    def revoke_assignment(self):
        driver_pass = self.choose_row(FuelPass.objects.exclude(driver_phone=""))
        revoke_assignment(owner_id=driver_pass.owner_id, pass_id=driver_pass.id)

    def refund_pass(self):
        fuel_pass = self.choose_pass()
        refund_pass(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id, by_operator=True)

    def replace_code(self):
        fuel_pass = self.choose_pass()
        request_new_code(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id)

    def collect_debts(self):
        collect_all_debts()

    def write_off_debt(self):
        write_off_debt(self.choose_row(Debt.objects.filter(outstanding_litres__gt=0)).id)

    def advance_time(self):
        self.clock.shift(timedelta(days=self.random.choice([0.001, 0.01, 1, 8, 120])))
        if self.random.random() < 0.7:
            expire_due_purchases()
            expire_due_transfers()
            expire_due_passes()


def test_ledger_balances_after_any_sequence_of_operations(db, settings):
    settings.PAYMENT_PROVIDERS = build_payment_providers("http://127.0.0.1:1")

    # Shrinking a failure would take minutes, and cannot simplify the seeds of the generators.
    run_state_machine_as_test(
        WalletMachine,
        settings=hypothesis_settings(
            max_examples=8, stateful_step_count=14, phases=[Phase.generate]
        ),
    )

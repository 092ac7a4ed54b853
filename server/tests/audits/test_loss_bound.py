"""Cheating owners and attendants make no more payable than was paid for, plus the allowance."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from django.db.models.functions import TruncWeek
from django.utils import timezone
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import invariant, run_state_machine_as_test

from dev.fake_services.credentials import build_payment_providers
from tests.audits.fill_operations import issue_qr_code
from tests.audits.test_state_machine import OPERATIONS, PRICE, WalletMachine, sum_column
from tests.factories import UserFactory, create_attendant
from tests.helpers import build_sync_item, post_lookup, sync_redemptions
from zadza.credits.models import Credit
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption
from zadza.stations.models import Station
from zadza.transfers.closing import claim_transfer
from zadza.transfers.sending import send_fuel

ALLOWANCE_LITRES = 30
# Covers the rounding of each purchase and each debt payment to a cent.
ROUNDING_DOLLARS = Decimal("0.25")
# By these, an operator or a bank knowingly takes money out of the bound.
OPERATOR_PAYMENTS = {"resolve_conflict", "decide_hold", "charge_back", "reverse_deposit"}
CHEATS = ["pass_through_accounts", "show_at_every_pump", "tamper_with_fill", "forge_fill"]


class CheatingMachine(WalletMachine):
    operations = [name for name in OPERATIONS if name not in OPERATOR_PAYMENTS] + CHEATS * 5
    initial_litres = (20, 45, 60)

    def __init__(self):
        super().__init__()
        self.attendants.append(create_attendant(self.attendants[1].station))
        Station.objects.update(weekly_allowance_litres=ALLOWANCE_LITRES)
        self.sent_items = []

    @invariant()
    def check_payable_litres_are_bounded(self):
        unspent_dollars = sum_column(FuelPass.objects, "remaining_cost") + sum_column(
            Credit.objects, "balance"
        )
        station_weeks = Redemption.objects.values("station", week=TruncWeek("synced_at")).distinct()
        allowance_dollars = station_weeks.count() * ALLOWANCE_LITRES * PRICE

        payable_dollars = sum_column(Redemption.objects, "payable_litres") * PRICE

        spent_dollars = self.dollars_received - unspent_dollars
        assert payable_dollars <= spent_dollars + allowance_dollars + ROUNDING_DOLLARS

    def send_item(self, attendant, item):
        self.sent_items.append((attendant, item))
        sync_redemptions(attendant, item)

    def pass_through_accounts(self):
        """Keep each account's code of one pass, and sync them all."""
        fuel_pass, items = self.choose_pass(), []
        litres = fuel_pass.remaining_litres
        for _ in range(3):
            items.append(build_sync_item(issue_qr_code(fuel_pass), min(litres, 60)))
            transfer = send_fuel(sender_id=fuel_pass.owner_id, pass_id=fuel_pass.id, litres=litres)
            claim_transfer(user_id=UserFactory().id, claim_token=transfer.claim_token)
            fuel_pass.refresh_from_db()
        attendant = self.random.choice(self.attendants)
        for item in items:
            self.send_item(attendant, item)
        transfer = send_fuel(sender_id=fuel_pass.owner_id, pass_id=fuel_pass.id, litres=litres)
        claim_transfer(user_id=self.users[0].id, claim_token=transfer.claim_token)

    def show_at_every_pump(self):
        fuel_pass = self.choose_pass()
        litres = self.choose_litres(fuel_pass)
        items = [build_sync_item(issue_qr_code(fuel_pass), litres) for _ in self.attendants]
        if self.random.random() < 0.3:
            post_lookup(self.attendants[0], items[0]["passCode"])
            items[0]["mode"] = "online"
        for attendant, item in zip(self.attendants, items, strict=True):
            self.send_item(attendant, item)

    def tamper_with_fill(self):
        """Send an earlier item again as a correction, a reversal or another fill."""
        if not self.sent_items:
            return
        attendant, item = self.random.choice(self.sent_items)
        claimed_time = self.random.choice([item["redeemedAt"], timezone.now().isoformat()])
        changes = [
            {"litres": str(self.random.randint(1, 70)), "correctedAt": claimed_time},
            {"reversedAt": claimed_time},
            {"id": str(uuid4()), "redeemedAt": claimed_time},
        ]
        self.send_item(attendant, item | self.random.choice(changes))

    def forge_fill(self):
        """Claim any litres, mode, time and colleague for a genuine code."""
        claimed_time = timezone.now() + timedelta(minutes=self.random.choice([0, 0, -4, 4, -9000]))
        item = build_sync_item(
            issue_qr_code(self.choose_pass()),
            self.random.randint(1, 70),
            mode=self.random.choice(["online", "offline"]),
            redeemedAt=claimed_time.isoformat(),
            attendantId=str(self.random.choice(self.attendants).id),
        )
        self.send_item(self.random.choice(self.attendants), item)


def test_payable_litres_never_exceed_paid_litres_plus_the_allowance(db, settings):
    settings.PAYMENT_PROVIDERS = build_payment_providers("http://127.0.0.1:1")

    run_state_machine_as_test(
        CheatingMachine, settings=hypothesis_settings(max_examples=6, stateful_step_count=6)
    )

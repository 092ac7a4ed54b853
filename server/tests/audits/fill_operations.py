"""The state machine's operations at a pump."""

from decimal import Decimal

from dev.fixtures import record_fill
from tests.helpers import (
    build_sync_item,
    issue_pass_code,
    issue_voucher,
    post_lookup,
    sync_redemptions,
)
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.holds import decide_hold
from zadza.redemptions.models import IS_HELD, IS_OPEN_CONFLICT, HoldDecision, Redemption, Resolution
from zadza.redemptions.reversals import reverse_redemption

FILL_OPERATIONS = [
    "look_up_pass",
    "redeem_online",
    "redeem_offline",
    "redeem_twice",
    "sync_queue",
    "reverse_redemption",
    "correct_redemption",
    "resolve_conflict",
    "decide_hold",
]


def issue_qr_code(fuel_pass):
    return issue_voucher(fuel_pass) if fuel_pass.is_assigned else issue_pass_code(fuel_pass)


class FillOperations:
    def choose_redemption(self, rows=Redemption.objects):
        return self.choose_row(rows, "redeemed_at")

    def look_up_pass(self):
        post_lookup(self.attendants[0], issue_qr_code(self.choose_pass()))

    def redeem_online(self, fuel_pass=None):
        fuel_pass = fuel_pass or self.choose_pass()
        record_fill(self.attendants[0], fuel_pass, self.choose_litres(fuel_pass))

    def redeem_offline(self, fuel_pass=None):
        fuel_pass = fuel_pass or self.choose_pass()
        item = build_sync_item(issue_qr_code(fuel_pass), self.choose_litres(fuel_pass))
        self.offline_queue.append(item)

    def redeem_twice(self):
        """Spend the same litres offline and online, which usually makes a debt."""
        fuel_pass = self.choose_pass()
        self.redeem_offline(fuel_pass)
        self.redeem_online(fuel_pass)
        self.sync_queue()

    def sync_queue(self):
        """The queue is never emptied, so each sync also repeats every earlier item."""
        sync_redemptions(self.attendants[1], *self.offline_queue)

    def reverse_redemption(self):
        reverse_redemption(self.choose_redemption().id)

    def correct_redemption(self):
        correct_redemption(self.choose_redemption().id, Decimal(self.random.randint(10, 700)) / 10)

    def resolve_conflict(self):
        conflict = self.choose_redemption(Redemption.objects.filter(IS_OPEN_CONFLICT))
        resolve_conflict(conflict.id, self.random.choice(list(Resolution)))

    def decide_hold(self):
        held_fill = self.choose_redemption(Redemption.objects.filter(IS_HELD))
        decide_hold(held_fill.id, self.random.choice(list(HoldDecision)))

"""What dishonest owners and attendants add to the state machine's operations."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from django.utils import timezone

from tests.audits.fill_operations import issue_qr_code
from tests.factories import UserFactory, buy_pass
from tests.helpers import build_sync_item, post_lookup, sync_redemptions
from tests.redemptions.helpers import issue_version_1_token
from zadza.passes.models import Debt, FuelPass
from zadza.passes.sales import refund_pass
from zadza.profiles.deletion import delete_account
from zadza.support.transfer_returns import return_stolen_transfer
from zadza.transfers.closing import claim_transfer
from zadza.transfers.sending import send_fuel

CHEATING_OPERATIONS = [
    "buy_any_grade",
    "pass_through_accounts",
    "show_at_every_pump",
    "reuse_version_1_token",
    "refund_before_sync",
    "delete_account_before_sync",
    "tamper_with_fill",
    "forge_fill",
]


def give_pass(fuel_pass, recipient):
    litres = fuel_pass.remaining_litres
    transfer = send_fuel(sender_id=fuel_pass.owner_id, pass_id=fuel_pass.id, litres=litres)
    claim_transfer(user_id=recipient.id, claim_token=transfer.claim_token)
    fuel_pass.refresh_from_db()
    return transfer


def build_largest_item(fuel_pass):
    return build_sync_item(issue_qr_code(fuel_pass), min(fuel_pass.remaining_litres, 60))


class CheatingOperations:
    def send_item(self, item, attendant=None):
        """Each request comes from a new session, which has no recorded contacts."""
        attendant = attendant or self.random.choice(self.attendants)
        self.sent_items.append((attendant, item))
        sync_redemptions(attendant, item)

    def choose_own_pass(self):
        return self.choose_row(FuelPass.objects.filter_usable().filter(driver_phone=""))

    def buy_any_grade(self):
        owner, grade = self.random.choice(self.users), self.random.choice(["diesel", "unleaded"])
        self.dollars_received += buy_pass(
            owner, self.random.randint(20, 250), grade
        ).purchase.amount

    def pass_through_accounts(self):
        """Keep each account's code of one pass, and sync them all."""
        fuel_pass, items = self.choose_own_pass(), []
        for recipient in [UserFactory(), UserFactory(), self.users[0]]:
            items.append(build_largest_item(fuel_pass))
            give_pass(fuel_pass, recipient)
        attendant = self.random.choice(self.attendants)
        for item in items:
            self.send_item(item, attendant)

    def show_at_every_pump(self):
        fuel_pass = self.choose_pass()
        litres = self.choose_litres(fuel_pass)
        items = [build_sync_item(issue_qr_code(fuel_pass), litres) for _ in self.attendants]
        if self.random.random() < 0.3:
            post_lookup(self.attendants[0], items[0]["passCode"])
            items[0]["mode"] = "online"
        for attendant, item in zip(self.attendants, items, strict=True):
            self.send_item(item, attendant)

    def reuse_version_1_token(self):
        fuel_pass = self.choose_own_pass()
        token, litres = issue_version_1_token(fuel_pass), self.choose_litres(fuel_pass)
        for mode in self.random.choices(["online", "offline"], k=3):
            self.send_item(build_sync_item(token, litres, mode=mode))

    def refund_before_sync(self):
        fuel_pass = self.choose_own_pass()
        item = build_largest_item(fuel_pass)
        refund_pass(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id, by_operator=True)
        self.send_item(item)

    def delete_account_before_sync(self):
        fuel_pass, owner = self.choose_own_pass(), UserFactory()
        give_pass(fuel_pass, owner)
        item = build_largest_item(fuel_pass)
        give_pass(fuel_pass, self.users[0])
        delete_account(owner.id, confirmed_credit=Decimal(0))
        self.send_item(item)

    def return_transfer(self):
        """The recipient keeps a code of the litres that go back to their sender."""
        fuel_pass = self.choose_own_pass()
        transfer = give_pass(fuel_pass, UserFactory())
        item = build_largest_item(fuel_pass)
        return_stolen_transfer(transfer.id)
        self.send_item(item)

    def tamper_with_fill(self):
        """Send an earlier item again as a correction, a reversal or another fill."""
        attendant, item = self.choose_candidate(self.sent_items)
        claimed_time = self.random.choice([item["redeemedAt"], timezone.now().isoformat()])
        changes = [
            {"litres": str(self.random.randint(1, 70)), "correctedAt": claimed_time},
            {"reversedAt": claimed_time},
            {"id": str(uuid4()), "redeemedAt": claimed_time},
        ]
        self.send_item(item | self.random.choice(changes), attendant)

    def forge_fill(self):
        """Claim any id, litres, mode, time and colleague for a genuine code."""
        claimed_time = timezone.now() + timedelta(minutes=self.random.choice([0, 0, -4, 4, -9000]))
        debt_ids = Debt.objects.order_by("-created_at").values_list("reference_id", flat=True)
        item = build_sync_item(
            issue_qr_code(self.choose_pass()),
            self.random.randint(1, 70),
            id=str(self.random.choice([uuid4(), uuid4(), *debt_ids[:1]])),
            mode=self.random.choice(["online", "offline"]),
            redeemedAt=claimed_time.isoformat(),
            attendantId=str(self.random.choice(self.attendants).id),
        )
        self.send_item(item)

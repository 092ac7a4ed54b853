"""The operators' operations of `WalletMachine`."""

from django.utils import timezone

from zadza.credits.models import Credit
from zadza.purchases.models import Purchase
from zadza.support.chargebacks import record_chargeback
from zadza.support.models import OPEN_PAYOUT_STATUSES, Payout
from zadza.support.payouts import (
    approve_payout,
    cancel_payout,
    decline_payout,
    mark_payout_paid,
    request_payout,
)
from zadza.support.transfer_returns import return_stolen_transfer
from zadza.transfers.models import Transfer

SUPPORT_OPERATIONS = ["charge_back", "return_transfer", "request_payout", "advance_payout"]


class SupportOperations:
    def charge_back(self):
        purchase = self.choose_row(Purchase.objects.filter(status="paid", litres__lt=400))
        record_chargeback(purchase.id)

    def return_transfer(self):
        return_stolen_transfer(self.choose_row(Transfer.objects.filter(status="claimed")).id)

    def request_payout(self):
        credit = self.choose_row(Credit.objects.filter(balance__gte=1), "balance")
        request_payout(user_id=credit.user_id, amount=credit.balance, method="ecocash")

    def advance_payout(self):
        open_payouts = Payout.objects.filter(status__in=OPEN_PAYOUT_STATUSES)
        if not open_payouts.exists():
            self.request_payout()
        payout = self.choose_row(open_payouts)
        match self.random.choice(["pay", "pay", "cancel", "decline"]):
            case "pay":
                self.clock.move_to(max(payout.payable_from, timezone.now()))
                approve_payout(payout.id)
                mark_payout_paid(payout.id, reference="MP1")
                self.dollars_received -= payout.amount
            case "cancel":
                cancel_payout(user_id=payout.user_id, payout_id=payout.id)
            case "decline":
                decline_payout(payout.id)

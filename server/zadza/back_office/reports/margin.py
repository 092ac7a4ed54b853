"""What Zadza earned. Fuel earns or loses when it is dispensed, and a fee is due when it is sold."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.db.models import F, Q, Sum
from django.db.models.functions import Coalesce, Round

from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.settlements.selectors import LISTED_COMMISSION_RATE

# The kinds of entry that take a conflict's value from its owner, or give it back.
RECOVERY_KINDS = [
    EntryKind.REDEMPTION,
    EntryKind.REVERSAL,
    EntryKind.DEBT_RECOVERY,
    EntryKind.DEBT_PAYMENT,
]


@dataclass(frozen=True)
class Margin:
    sales: Decimal
    fees: Decimal
    commission: Decimal
    # What customers had paid for accepted fills, less their value at the pump.
    price_gain: Decimal
    # What was recovered for conflicts, less what their stations are paid before commission.
    conflict_gain: Decimal

    @property
    def total(self) -> Decimal:
        return self.commission + self.price_gain + self.conflict_gain - self.fees


def calculate_margin(start_time: datetime) -> Margin:
    """Cover the payments received and the fills recorded since `start_time`."""
    purchases = Purchase.objects.filter(status=PurchaseStatus.PAID, paid_at__gte=start_time)
    payments = Purchase.objects.filter(received_at__gte=start_time)
    redemptions = Redemption.objects.filter(synced_at__gte=start_time)
    pump_value = Round(F("payable_litres") * F("price_per_litre"), 2)
    commission_rate = Coalesce(LISTED_COMMISSION_RATE, "station__commission_per_litre")
    totals = redemptions.aggregate(
        commission=_build_sum(Round(F("payable_litres") * commission_rate, 2)),
        price_gain=_build_sum(F("cost") - pump_value, Q(status=RedemptionStatus.ACCEPTED)),
        conflict_value=_build_sum(pump_value, Q(status=RedemptionStatus.REJECTED_CONFLICT)),
    )
    conflict_ids = redemptions.filter(status=RedemptionStatus.REJECTED_CONFLICT).values("id")
    recoveries = LedgerEntry.objects.filter(kind__in=RECOVERY_KINDS, reference_id__in=conflict_ids)
    recovered_value = recoveries.aggregate(total=_build_sum(-F("cost") - F("credit")))["total"]
    return Margin(
        sales=purchases.aggregate(total=_build_sum("amount"))["total"],
        fees=payments.aggregate(total=_build_sum("fee_amount"))["total"],
        commission=totals["commission"],
        price_gain=totals["price_gain"],
        conflict_gain=recovered_value - totals["conflict_value"],
    )


def _build_sum(value: Any, condition: Q | None = None) -> Sum:
    return Sum(value, filter=condition, default=ZERO)

"""What Zadza earned. Fuel earns or loses when it is dispensed, and a fee is due when it is sold."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.db.models import Case, F, Q, QuerySet, Sum, When
from django.db.models.functions import Round

from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.settlements.selectors import COMMISSION_RATE
from zadza.support.models import Chargeback

# The kinds of entry that take the value of a conflict or chargeback from a customer, or return it.
RECOVERY_KINDS = [
    EntryKind.REDEMPTION,
    EntryKind.REVERSAL,
    EntryKind.DEBT_RECOVERY,
    EntryKind.DEBT_PAYMENT,
    EntryKind.CHARGEBACK,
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
    # What was recovered for chargebacks, less what their providers took back.
    chargeback_gain: Decimal

    @property
    def total(self) -> Decimal:
        gains = self.price_gain + self.conflict_gain + self.chargeback_gain
        return self.commission + gains - self.fees


def calculate_margin(start_time: datetime) -> Margin:
    """Cover the payments received, and the fills and chargebacks recorded, since `start_time`."""
    purchases = Purchase.objects.filter(status=PurchaseStatus.PAID, paid_at__gte=start_time)
    payments = Purchase.objects.filter(received_at__gte=start_time)
    redemptions = Redemption.objects.filter(synced_at__gte=start_time)
    pump_value = Round(F("payable_litres") * F("price_per_litre"), 2)
    totals = redemptions.aggregate(
        commission=_build_sum(Round(F("payable_litres") * COMMISSION_RATE, 2)),
        price_gain=_build_sum(F("cost") - pump_value, Q(status=RedemptionStatus.ACCEPTED)),
        conflict_value=_build_sum(pump_value, Q(status=RedemptionStatus.REJECTED_CONFLICT)),
    )
    conflict_ids = redemptions.filter(status=RedemptionStatus.REJECTED_CONFLICT).values("id")
    return Margin(
        sales=purchases.aggregate(total=_build_sum("amount"))["total"],
        fees=payments.aggregate(total=_build_sum("fee_amount"))["total"],
        commission=totals["commission"],
        price_gain=totals["price_gain"],
        conflict_gain=_sum_recovered_value(conflict_ids) - totals["conflict_value"],
        chargeback_gain=_calculate_chargeback_gain(start_time),
    )


def _calculate_chargeback_gain(start_time: datetime) -> Decimal:
    chargebacks = Chargeback.objects.filter(created_at__gte=start_time)
    payment_amount = Case(
        When(
            purchase__status=PurchaseStatus.PAID,
            then=F("purchase__amount") - F("purchase__credit_amount"),
        ),
        default="purchase__credited_amount",
    )
    returned_amount = chargebacks.aggregate(total=_build_sum(payment_amount))["total"]
    return _sum_recovered_value(chargebacks.values("purchase_id")) - returned_amount


def _sum_recovered_value(reference_ids: QuerySet[Any, Any]) -> Decimal:
    entries = LedgerEntry.objects.filter(kind__in=RECOVERY_KINDS, reference_id__in=reference_ids)
    return entries.aggregate(total=_build_sum(-F("cost") - F("credit")))["total"]


def _build_sum(value: Any, condition: Q | None = None) -> Sum:
    return Sum(value, filter=condition, default=ZERO)

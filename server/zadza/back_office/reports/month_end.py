"""What Zadza owed its customers at the start and end of a month, and why it changed."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal

from django.db.models import Case, Exists, OuterRef, Q, Sum, Value, When

from zadza.activity.months import add_months, get_month_start
from zadza.back_office.labels import ENTRY_KIND_LABELS
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.support.models import Payout

OPENING = "opening"
# The CSV file writes each value with its own decimal places.
ZERO_AMOUNT, ZERO_LITRES = Decimal("0.00"), Decimal("0.0")


def _build_grade_totals() -> dict[str, Decimal]:
    return dict.fromkeys(Grade.values, ZERO_LITRES)


@dataclass
class Totals:
    """A balance, or the movement of one kind of ledger entry. Litres are keyed by grade."""

    litres: dict[str, Decimal] = field(default_factory=_build_grade_totals)
    owed_litres: dict[str, Decimal] = field(default_factory=_build_grade_totals)
    cost: Decimal = ZERO_AMOUNT
    credit: Decimal = ZERO_AMOUNT

    def add_entries(
        self, grade: str, litres: Decimal, owed_litres: Decimal, cost: Decimal, credit: Decimal
    ) -> None:
        if grade:
            self.litres[grade] += litres
            self.owed_litres[grade] += owed_litres
        self.cost += cost
        self.credit += credit


@dataclass(frozen=True)
class MonthEndReport:
    month: date
    opening: Totals
    # Keyed by the kind of ledger entry.
    movements: dict[str, Totals]
    closing: Totals

    @property
    def end_time(self) -> datetime:
        return get_month_start(add_months(self.month, 1))


def build_month_end_report(month: date) -> MonthEndReport:
    """Sum the ledger in one query, so that the figures agree while entries are being added."""
    report = MonthEndReport(
        month, Totals(), {kind: Totals() for kind in ENTRY_KIND_LABELS}, Totals()
    )
    is_earlier = When(created_at__lt=get_month_start(month), then=Value(OPENING))
    rows = (
        LedgerEntry.objects.filter(created_at__lt=report.end_time)
        .values_list(Case(is_earlier, default="kind"), "grade")
        .annotate(Sum("litres"), Sum("owed_litres"), Sum("cost"), Sum("credit"))
    )
    for kind, *quantities in rows:
        (report.opening if kind == OPENING else report.movements[kind]).add_entries(*quantities)
        report.closing.add_entries(*quantities)
    return report


def sum_open_payouts(moment: datetime) -> Decimal:
    """Return the credit that had left the balances by `moment`, and was not yet paid out."""
    payouts = Payout.objects.filter(
        Q(closed_at=None) | Q(closed_at__gte=moment), created_at__lt=moment
    )
    return payouts.aggregate(total=Sum("amount", default=ZERO))["total"]


def sum_reserved_credit(moment: datetime) -> Decimal:
    """Return the credit that pending purchases had taken from the balances at `moment`."""
    entries = LedgerEntry.objects.filter(created_at__lt=moment)
    sales = entries.filter(kind=EntryKind.SALE, reference_id=OuterRef("reference_id"))
    reservations = entries.filter(
        ~Exists(sales), kind__in=[EntryKind.CREDIT_RESERVATION, EntryKind.CREDIT_RELEASE]
    )
    return -reservations.aggregate(total=Sum("credit", default=ZERO))["total"]

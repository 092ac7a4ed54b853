from decimal import Decimal
from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum

from zadza.audits.comparisons import DISPENSED_LITRES
from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.settlements.models import StationStatement


def list_carried_statements(statement: StationStatement) -> QuerySet[StationStatement]:
    return statement.carried_statements.order_by("week_start")


def sum_lines_by_grade(statement: StationStatement) -> QuerySet[Any]:
    return (
        statement.lines.values(grade=F("redemption__grade"))
        .annotate(
            redemption_count=Count("id", filter=Q(is_reversal=False)),
            reversal_count=Count("id", filter=Q(is_reversal=True)),
            total_litres=Sum("litres"),
            total_amount=Sum("amount"),
        )
        .order_by("grade")
    )


def sum_ledger_litres(statement: StationStatement) -> Decimal:
    """Return the litres that the ledger records as dispensed for the statement's lines."""
    total = ZERO
    for kind, is_reversal in [(EntryKind.REDEMPTION, False), (EntryKind.REVERSAL, True)]:
        redemption_ids = statement.lines.filter(is_reversal=is_reversal).values("redemption_id")
        entries = LedgerEntry.objects.filter(kind=kind, reference_id__in=redemption_ids)
        total += entries.aggregate(litres=Sum(DISPENSED_LITRES, default=ZERO))["litres"]
    return total

from typing import Any

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from zadza.common.quantities import ZERO
from zadza.ledger.dispensing import DISPENSED_LITRES, DISPENSING_KINDS
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.redemptions.models import Redemption
from zadza.settlements.models import FormerCommission, LineKind, StatementLine, StationStatement

_FILL_LINES = StatementLine.objects.filter(redemption=OuterRef("pk"))
_COMMISSIONS_ENDED_AFTER_FILL = FormerCommission.objects.filter(
    station=OuterRef("station"), ended_at__gt=OuterRef("redeemed_at")
).order_by("ended_at")

# For a query of redemptions. It is null until a statement lists the redemption.
LISTED_COMMISSION_RATE = Subquery(_FILL_LINES.values("commission_per_litre")[:1])
# An unlisted redemption has the rate that its station had at `redeemed_at`.
COMMISSION_RATE = Coalesce(
    LISTED_COMMISSION_RATE,
    Subquery(_COMMISSIONS_ENDED_AFTER_FILL.values("commission_per_litre")[:1]),
    "station__commission_per_litre",
)


def sum_fill_lines(field_name: str) -> Coalesce:
    """For a query of redemptions, sum `field_name` over each one's statement lines."""
    totals = _FILL_LINES.values("redemption").annotate(total=Sum(field_name))
    return Coalesce(Subquery(totals.values("total")), ZERO)


def list_carried_statements(statement: StationStatement) -> QuerySet[StationStatement]:
    return statement.carried_statements.order_by("week_start")


def sum_lines_by_grade(statement: StationStatement) -> QuerySet[Any]:
    return (
        statement.lines.values(grade=F("redemption__grade"))
        .annotate(
            redemption_count=Count("id", filter=Q(kind=LineKind.FILL)),
            change_count=Count("id", filter=~Q(kind=LineKind.FILL)),
            total_litres=Sum("litres"),
            total_amount=Sum("amount"),
            total_commission=Sum("commission"),
        )
        .order_by("grade")
    )


def matches_ledger(statement: StationStatement) -> bool:
    """Check that the lines make the total, and that the ledger records their litres.

    A fill may have been reversed or corrected since, so its lines are compared with all that it
    ever dispensed, and its payable litres with what stands now.
    """
    if statement.lines.aggregate(total=Sum("litres", default=ZERO))["total"] != statement.litres:
        return False
    redemptions = Redemption.objects.filter(id__in=statement.lines.values("redemption_id"))
    return not (
        redemptions.alias(listed_litres=sum_fill_lines("litres"))
        .filter(
            Q(listed_litres__gt=_sum_dispensed_litres([EntryKind.REDEMPTION]))
            | Q(payable_litres__gt=_sum_dispensed_litres(DISPENSING_KINDS))
        )
        .exists()
    )


def _sum_dispensed_litres(kinds: list[EntryKind]) -> Coalesce:
    entries = LedgerEntry.objects.filter(kind__in=kinds, reference_id=OuterRef("pk"))
    totals = entries.values("reference_id").annotate(total=Sum(DISPENSED_LITRES))
    return Coalesce(Subquery(totals.values("total")), ZERO)

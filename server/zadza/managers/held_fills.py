"""The fills that were not paid in the ordinary way, and what became of each."""

from django.db import models
from django.db.models import Q, QuerySet

from zadza.common.times import get_day_start
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.settlements.closing import WEEK
from zadza.settlements.models import StationStatement
from zadza.stations.models import Station


class HeldFillOutcome(models.TextChoices):
    WAITING = "waiting"
    APPROVED = "approved"
    PARTLY_APPROVED = "partly_approved"
    DECLINED = "declined"
    REVERSED = "reversed"


def list_held_fills(station: Station) -> QuerySet[Redemption]:
    return station.redemptions.exclude(conflict_reason="").select_related("attendant")


def filter_statement_fills(
    redemptions: QuerySet[Redemption], statement: StationStatement
) -> QuerySet[Redemption]:
    """Keep the fills that reached the server in the statement's week, or that it pays for."""
    start_time = get_day_start(statement.week_start)
    return redemptions.filter(
        Q(synced_at__gte=start_time, synced_at__lt=start_time + WEEK)
        | Q(id__in=statement.lines.values("redemption_id"))
    )


def get_outcome(redemption: Redemption) -> HeldFillOutcome:
    if redemption.status == RedemptionStatus.REVERSED:
        return HeldFillOutcome.REVERSED
    if redemption.is_open_conflict or redemption.held_litres:
        return HeldFillOutcome.WAITING
    if redemption.payable_litres == redemption.litres:
        return HeldFillOutcome.APPROVED
    if redemption.payable_litres:
        return HeldFillOutcome.PARTLY_APPROVED
    return HeldFillOutcome.DECLINED

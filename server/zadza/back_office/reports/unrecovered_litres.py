"""Litres that were dispensed and that no owner has paid for."""

from collections.abc import Sequence
from typing import Any

from django.conf import settings
from django.db.models import Count, OuterRef, Subquery, Sum
from django.dispatch import receiver

from zadza.accounts.models import User
from zadza.back_office.metrics import build_unrecovered_fill_filter
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    build_list_url,
    format_volume,
    render_anchor,
    render_link,
)
from zadza.common.quantities import ZERO
from zadza.notifications.mail import alert_operators
from zadza.passes.models import Debt
from zadza.redemptions.holds import fills_held
from zadza.redemptions.models import Redemption
from zadza.stations.models import Station


def build_unrecovered_table() -> Table:
    """Group the fills that still have a debt by station and attendant, most litres first."""
    debts = Debt.objects.filter(reference_id=OuterRef("pk"))
    owed_litres = Subquery(debts.values("outstanding_litres"))
    groups = list(
        Redemption.objects.filter(build_unrecovered_fill_filter())
        .values("station", "attendant")
        .annotate(fill_count=Count("*"), owed=Sum(owed_litres), held=Sum("held_litres"))
        .order_by("-owed")[:TABLE_ROW_LIMIT]
    )
    stations = Station.objects.in_bulk([group["station"] for group in groups])
    attendants = User.objects.in_bulk([group["attendant"] for group in groups])
    rows = [
        [
            render_link(stations[group["station"]]),
            render_link(attendants[group["attendant"]]),
            render_anchor(
                build_list_url(
                    Redemption,
                    station=group["station"],
                    attendant=group["attendant"],
                    state="unrecovered",
                ),
                group["fill_count"],
            ),
            format_volume(group["owed"]),
            format_volume(group["held"]),
        ]
        for group in groups
    ]
    headers = ["Station", "Attendant", "Fills", "Unrecovered", "Of which held"]
    list_url = build_list_url(Redemption, state="unrecovered")
    return Table("Unrecovered litres", headers, rows, "No owner owes litres for a fill.", list_url)


@receiver(fills_held)
def alert_on_held_fills(redemptions: Sequence[Redemption], **kwargs: Any) -> None:
    station = redemptions[0].station
    litres = format_volume(sum((redemption.held_litres for redemption in redemptions), ZERO))
    list_url = settings.PUBLIC_URL + build_list_url(Redemption, state="held", station=station.id)
    alert_operators(
        subject=f"{litres} held at {station}",
        body=f"{litres} that {station} dispensed are not yet recovered from their owners, and are "
        "over its weekly allowance. They are not paid until they are recovered or you decide.\n\n"
        f"{list_url}",
    )

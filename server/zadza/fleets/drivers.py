"""Each driver's litres and fills. Totals come from the passes and redemptions, so never drift."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from statistics import median
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery, Sum, Value
from django.db.models.functions import Coalesce, Replace

from zadza.activity.selectors import build_station_name
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.fleets.consumption import RATE_STEP, Consumption, Reading, calculate_consumption
from zadza.fleets.models import Assignment, DriverFill, Recipient, build_active_filter
from zadza.fleets.selectors import build_recipient_not_found_error
from zadza.ledger.models import LedgerEntry
from zadza.redemptions.models import RedemptionStatus


@dataclass
class GradeTotals:
    grade: str
    assigned_litres: Decimal
    left_litres: Decimal
    used_litres: Decimal = ZERO


def list_drivers(owner_id: UUID) -> QuerySet[Recipient]:
    """Return the recipients who ever had a code, removed ones too."""
    assignments = Assignment.objects.filter(recipient=OuterRef("id"))
    return Recipient.objects.filter(Exists(assignments), owner_id=owner_id)


def attach_totals(drivers: Sequence[Any]) -> None:
    """Set each driver's `grades`, a list of `GradeTotals`, and its three sums over all grades."""
    totals = _load_grade_totals(drivers)
    for driver in drivers:
        driver.grades = [
            totals[driver.id, grade] for grade in Grade if (driver.id, grade) in totals
        ]
        driver.assigned_litres = sum(row.assigned_litres for row in driver.grades)
        driver.used_litres = sum(row.used_litres for row in driver.grades)
        driver.left_litres = sum(row.left_litres for row in driver.grades)


def _load_grade_totals(drivers: Sequence[Recipient]) -> dict[tuple[UUID, str], GradeTotals]:
    """Fills are read first, so that each one's assignment is found."""
    fills = DriverFill.objects.filter_charged().filter(recipient__in=drivers)
    used_rows = list(
        fills.values_list("recipient", "redemption__grade").annotate(Sum("redemption__litres"))
    )
    assignments = Assignment.objects.filter(recipient__in=drivers)
    assigned_rows = assignments.values_list("recipient", "fuel_pass__grade").annotate(
        Sum("litres"),
        active_litres=Sum(
            "fuel_pass__remaining_litres", filter=build_active_filter(), default=ZERO
        ),
    )
    totals = {
        (driver_id, grade): GradeTotals(grade, assigned_litres, left_litres)
        for driver_id, grade, assigned_litres, left_litres in assigned_rows
    }
    for driver_id, grade, used_litres in used_rows:
        totals[driver_id, grade].used_litres = used_litres
    return totals


def get_driver(owner_id: UUID, recipient_id: UUID) -> Recipient:
    driver = list_drivers(owner_id).filter(id=recipient_id).first()
    if driver is None:
        raise build_recipient_not_found_error()
    return driver


def list_active_assignments(driver: Recipient) -> QuerySet[Assignment]:
    assignments = driver.assignments.filter(build_active_filter()).select_related("fuel_pass")
    return assignments.order_by("fuel_pass__expires_at", "created_at")


def list_fills(owner_id: UUID) -> QuerySet[DriverFill]:
    """Return the fills of the owner's drivers, with `redeemed_at`, `station_name` and `cost`.

    `cost` is what the owner paid for the litres and credit that the fill took.
    """
    entries = LedgerEntry.objects.filter(reference_id=OuterRef("redemption_id"))
    costs = entries.values("reference_id").annotate(total=Sum(-F("cost") - F("credit")))
    fills = DriverFill.objects.filter_charged().filter(recipient__owner_id=owner_id)
    return fills.select_related("redemption").annotate(
        station_name=build_station_name(current_name_field="redemption__station__name"),
        redeemed_at=F("redemption__redeemed_at"),
        cost=Coalesce(Subquery(costs.values("total")), ZERO),
    )


def load_consumption(driver_id: UUID) -> dict[UUID, Consumption]:
    """Return the figures of each of the driver's charged fills, by its redemption's id.

    They depend on every fill of the vehicle, also a colleague's and one that nobody paid for.
    """
    fills = DriverFill.objects.exclude(redemption__status=RedemptionStatus.REVERSED).annotate(
        vehicle=Replace("plate", Value(" "), Value("")),
        has_emptied_pass=Q(redemption__remaining_litres=0),
    )
    own_fills = fills.filter(recipient=driver_id)
    vehicle_fills = fills.filter(
        Q(recipient=driver_id) | Q(vehicle__in=own_fills.exclude(plate="").values("vehicle")),
        recipient__owner__recipients=driver_id,
    )
    rows = vehicle_fills.order_by("redemption__redeemed_at").values_list(
        "redemption_id",
        "vehicle",
        "redemption__litres",
        "odometer_km",
        "redemption__redeemed_at",
        "has_emptied_pass",
    )
    charged_ids = list(own_fills.filter_charged().values_list("pk", flat=True))
    figures = calculate_consumption([Reading(*row) for row in rows])
    return {fill_id: figures.get(fill_id, Consumption()) for fill_id in charged_ids}


def calculate_usual_rate(figures: Collection[Consumption]) -> Decimal | None:
    rates = [row.litres_per_100_km for row in figures if row.litres_per_100_km is not None]
    return median(rates).quantize(RATE_STEP) if rates else None

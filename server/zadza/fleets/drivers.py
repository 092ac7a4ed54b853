"""Each driver's litres and fills. Totals come from the passes and redemptions, so never drift."""

from collections.abc import Collection
from decimal import Decimal
from statistics import median
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet, Subquery, Sum
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce

from zadza.common.quantities import ZERO
from zadza.fleets.consumption import RATE_STEP, Consumption, Reading, calculate_consumption
from zadza.fleets.models import Assignment, DriverFill, Recipient, build_active_filter
from zadza.fleets.selectors import build_recipient_not_found_error
from zadza.ledger.models import LedgerEntry


def list_drivers(owner_id: UUID) -> QuerySet[Recipient]:
    """Return the recipients who ever had a code, removed ones too, with their totals."""
    assignments = Assignment.objects.filter(recipient=OuterRef("id"))
    active_assignments = assignments.filter(build_active_filter())
    fills = DriverFill.objects.filter_charged().filter(recipient=OuterRef("id"))
    drivers = Recipient.objects.filter(Exists(assignments), owner_id=owner_id)
    return drivers.annotate(
        assigned_litres=_sum_rows(assignments.values("recipient"), F("litres")),
        used_litres=_sum_rows(fills.values("recipient"), F("redemption__litres")),
        left_litres=_sum_rows(
            active_assignments.values("recipient"), F("fuel_pass__remaining_litres")
        ),
    )


def get_driver(owner_id: UUID, recipient_id: UUID) -> Recipient:
    driver = list_drivers(owner_id).filter(id=recipient_id).first()
    if driver is None:
        raise build_recipient_not_found_error()
    return driver


def list_active_assignments(driver: Recipient) -> QuerySet[Assignment]:
    assignments = driver.assignments.filter(build_active_filter()).select_related("fuel_pass")
    return assignments.order_by("fuel_pass__expires_at", "created_at")


def list_fills(owner_id: UUID) -> QuerySet[DriverFill]:
    """Return the fills of the owner's drivers, with `redeemed_at` and `cost`.

    `cost` is what the owner paid for the litres and credit that the fill took.
    """
    entries = LedgerEntry.objects.filter(reference_id=OuterRef("redemption_id"))
    fills = DriverFill.objects.filter_charged().filter(recipient__owner_id=owner_id)
    return fills.select_related("redemption__station").annotate(
        redeemed_at=F("redemption__redeemed_at"),
        cost=_sum_rows(entries.values("reference_id"), -F("cost") - F("credit")),
    )


def load_consumption(driver_id: UUID) -> dict[UUID, Consumption]:
    """Return the figures of each of the driver's fills, by its redemption's id."""
    fills = DriverFill.objects.filter_charged().filter(recipient=driver_id)
    rows = fills.order_by("redemption__redeemed_at").values_list(
        "redemption_id", "plate", "redemption__litres", "odometer_km"
    )
    return calculate_consumption([Reading(*row) for row in rows])


def calculate_usual_rate(figures: Collection[Consumption]) -> Decimal | None:
    rates = [row.litres_per_100_km for row in figures if row.litres_per_100_km is not None]
    return median(rates).quantize(RATE_STEP) if rates else None


def _sum_rows(grouped_rows: QuerySet, value: Combinable) -> Coalesce:
    return Coalesce(Subquery(grouped_rows.annotate(total=Sum(value)).values("total")), ZERO)

"""Each driver's litres and fills. Totals come from the passes and redemptions, so never drift."""

from datetime import date
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from zadza.activity.months import add_months, get_month_start
from zadza.common.quantities import ZERO
from zadza.common.spreadsheets import build_csv
from zadza.fleets.models import Assignment, Recipient, build_active_filter
from zadza.fleets.selectors import build_recipient_not_found_error
from zadza.redemptions.models import Redemption, RedemptionStatus

STATEMENT_COLUMNS = {
    "Time (Harare)": "redeemed_at",
    "Driver": "fuel_pass__assignment__recipient__name",
    "Plate": "fuel_pass__assignment__plate",
    "Station": "station__name",
    "Grade": "grade",
    "Litres": "litres",
    "Litres left on pass": "remaining_litres",
    "Price per litre (USD)": "price_per_litre",
}

_DRIVER_PATH = "fuel_pass__assignment__recipient"


def list_drivers(owner_id: UUID) -> QuerySet[Recipient]:
    """Return the recipients who ever had a driver pass, removed ones too, with their totals."""
    assignments = Assignment.objects.filter(recipient=OuterRef("id"))
    active_assignments = assignments.filter(build_active_filter())
    redemptions = _list_assigned_redemptions().filter(**{_DRIVER_PATH: OuterRef("id")})
    return Recipient.objects.filter(Exists(assignments), owner_id=owner_id).annotate(
        assigned_litres=_sum_litres(assignments.values("recipient"), "litres"),
        used_litres=_sum_litres(redemptions.values(_DRIVER_PATH), "litres"),
        left_litres=_sum_litres(
            active_assignments.values("recipient"), "fuel_pass__remaining_litres"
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


def list_driver_redemptions(driver: Recipient) -> QuerySet[Redemption]:
    return _list_assigned_redemptions().filter(**{_DRIVER_PATH: driver}).select_related("station")


def build_statement(owner_id: UUID, month: date) -> bytes:
    redemptions = _list_assigned_redemptions().filter(
        fuel_pass__assignment__recipient__owner_id=owner_id,
        redeemed_at__gte=get_month_start(month),
        redeemed_at__lt=get_month_start(add_months(month, 1)),
    )
    rows = redemptions.order_by("redeemed_at").values_list(*STATEMENT_COLUMNS.values())
    return build_csv(list(STATEMENT_COLUMNS), rows.iterator())


def _list_assigned_redemptions() -> QuerySet[Redemption]:
    """After an assignment ends, the redemptions on its pass are no longer the driver's."""
    ended_at_path = "fuel_pass__assignment__ended_at"
    is_during_assignment = Q(**{ended_at_path: None}) | Q(synced_at__lt=F(ended_at_path))
    return Redemption.objects.filter(is_during_assignment, status=RedemptionStatus.ACCEPTED)


def _sum_litres(grouped_rows: QuerySet, field_name: str) -> Coalesce:
    return Coalesce(Subquery(grouped_rows.annotate(total=Sum(field_name)).values("total")), ZERO)

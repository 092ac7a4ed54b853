"""What a fill needs to know about the person who holds a pass's SMS code or voucher."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db.models import Sum
from django.utils import timezone

from zadza.common.quantities import ZERO
from zadza.fleets.models import Assignment, DriverFill, Recipient
from zadza.passes.models import FuelPass, Reservation
from zadza.redemptions.models import Redemption


@dataclass(frozen=True)
class DriverTerms:
    """A limit is None if the owner has set none. A day is a calendar day in Harare."""

    fill_limit_litres: Decimal | None
    daily_limit_litres: Decimal | None
    remaining_daily_litres: Decimal | None
    requires_odometer: bool

    @property
    def max_litres(self) -> Decimal | None:
        limits = [self.fill_limit_litres, self.remaining_daily_litres]
        return min((limit for limit in limits if limit is not None), default=None)


def find_code_holder(fuel_pass: FuelPass) -> Recipient | None:
    if not fuel_pass.is_assigned:
        return None
    return (
        Recipient.objects.filter(assignments__fuel_pass=fuel_pass).select_related("owner").first()
    )


def find_driver_terms(
    fuel_pass: FuelPass, *, at: datetime, reservation: Reservation | None = None
) -> DriverTerms | None:
    """The daily figure spans the driver's passes, so it is exact only under the owner's lock.

    With a `reservation`, the limits are those that the driver had at its look-up.
    """
    driver = find_code_holder(fuel_pass)
    if driver is None:
        return None
    return _build_terms(driver, reservation or driver, at)


def find_correction_terms(redemption: Redemption) -> DriverTerms | None:
    """Return the limits that `redemption` was recorded under, without its own litres."""
    fill = DriverFill.objects.filter(redemption=redemption).select_related("recipient").first()
    if fill is None:
        return None
    return _build_terms(fill.recipient, fill, redemption.redeemed_at, redemption.id)


def record_driver_fill(
    redemption: Redemption,
    *,
    terms: DriverTerms | None = None,
    odometer_km: int | None = None,
    used_driver_code: bool = False,
) -> None:
    """Attribute a saved redemption to the pass's driver, if it has or had one.

    After a take-back, a fill is the driver's only if it is dated earlier or used their code.
    """
    assignments = Assignment.objects.filter(fuel_pass=redemption.fuel_pass_id)
    assignment = assignments.select_related("recipient").first()
    if assignment is None:
        return
    is_during_assignment = not assignment.ended_at or redemption.redeemed_at < assignment.ended_at
    if is_during_assignment or used_driver_code:
        DriverFill.objects.create(
            redemption=redemption,
            recipient=assignment.recipient,
            driver_name=assignment.recipient.name,
            plate=assignment.plate,
            odometer_km=odometer_km,
            fill_limit_litres=terms.fill_limit_litres if terms else None,
            daily_limit_litres=terms.daily_limit_litres if terms else None,
        )


def _build_terms(
    driver: Recipient,
    limits: Recipient | Reservation | DriverFill,
    at: datetime,
    exclude_redemption_id: UUID | None = None,
) -> DriverTerms:
    remaining_daily_litres = None
    if limits.daily_limit_litres is not None:
        used_litres = _sum_day_litres(driver, at, exclude_redemption_id)
        remaining_daily_litres = max(limits.daily_limit_litres - used_litres, ZERO)
    return DriverTerms(
        fill_limit_litres=limits.fill_limit_litres,
        daily_limit_litres=limits.daily_limit_litres,
        remaining_daily_litres=remaining_daily_litres,
        requires_odometer=driver.requires_odometer,
    )


def _sum_day_litres(driver: Recipient, at: datetime, exclude_redemption_id: UUID | None) -> Decimal:
    fills = driver.fills.filter_charged().filter(
        redemption__redeemed_at__date=timezone.localdate(at)
    )
    other_fills = fills.exclude(redemption=exclude_redemption_id)
    return other_fills.aggregate(litres=Sum("redemption__litres", default=ZERO))["litres"]

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from zadza.activity.selectors import build_station_name
from zadza.common.quantities import ZERO
from zadza.passes.models import Debt, FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption, Resolution
from zadza.redemptions.station_attendants import StationAttendant

# As long as a device lists a shift, whose totals need every fill.
CHANGE_LISTING_PERIOD = timedelta(hours=72)
# As long as a device shows a conflict.
CONFLICT_LISTING_PERIOD = timedelta(days=7)


def list_used_ids(ids: Collection[UUID]) -> set[UUID]:
    """Return those of `ids` that a new redemption cannot have.

    Devices choose the id, and `Debt.reference_id` is the id of a redemption or of a purchase.
    """
    redemption_ids = Redemption.objects.filter(id__in=ids).values_list("id", flat=True)
    purchase_ids = Purchase.objects.filter(id__in=ids).values_list("id", flat=True)
    return set(redemption_ids.union(purchase_ids))


def list_with_owed_litres() -> QuerySet[Redemption]:
    debts = Debt.objects.filter(reference_id=OuterRef("id"))
    owed_litres = Coalesce(Subquery(debts.values("outstanding_litres")), ZERO)
    return Redemption.objects.annotate(
        owed_litres=owed_litres, station_name=build_station_name(current_name_field="station__name")
    )


def list_owner_redemptions(fuel_pass: FuelPass) -> QuerySet[Redemption]:
    """Return the redemptions that charged the pass's current owner, not an earlier one."""
    charged_owner = Q(remaining_litres__isnull=False) | Q(resolution=Resolution.CHARGED)
    redemptions = list_with_owed_litres().filter(charged_owner, fuel_pass=fuel_pass)
    return redemptions.filter(owner_id=fuel_pass.owner_id)


def list_attendant_redemptions(attendant: StationAttendant) -> QuerySet[Redemption]:
    """Return what a device needs to learn of reversals, corrections and conflicts' outcomes."""
    now = timezone.now()
    return Redemption.objects.filter(
        Q(changed_at__gte=now - CHANGE_LISTING_PERIOD) | ~Q(conflict_reason=""),
        attendant=attendant.user,
        station=attendant.station,
        changed_at__gte=now - CONFLICT_LISTING_PERIOD,
    ).select_related("station")

from datetime import timedelta

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from zadza.common.quantities import ZERO
from zadza.passes.models import Debt, FuelPass
from zadza.redemptions.models import Redemption, Resolution
from zadza.redemptions.pumps import Pump

CHANGE_LISTING_PERIOD = timedelta(hours=48)
# As long as a device shows a conflict.
CONFLICT_LISTING_PERIOD = timedelta(days=7)


def list_with_owed_litres() -> QuerySet[Redemption]:
    debts = Debt.objects.filter(reference_id=OuterRef("id"))
    owed_litres = Coalesce(Subquery(debts.values("outstanding_litres")), ZERO)
    return Redemption.objects.annotate(owed_litres=owed_litres).select_related("station")


def list_owner_redemptions(fuel_pass: FuelPass) -> QuerySet[Redemption]:
    """Return the redemptions that charged the pass's current owner, not an earlier one."""
    charged_owner = Q(remaining_litres__isnull=False) | Q(resolution=Resolution.CHARGED)
    redemptions = list_with_owed_litres().filter(charged_owner, fuel_pass=fuel_pass)
    return redemptions.filter(owner_id=fuel_pass.owner_id)


def list_attendant_redemptions(pump: Pump) -> QuerySet[Redemption]:
    """Return what a device needs to learn of reversals, corrections and conflicts' outcomes."""
    now = timezone.now()
    return Redemption.objects.filter(
        Q(changed_at__gte=now - CHANGE_LISTING_PERIOD) | ~Q(conflict_reason=""),
        attendant=pump.attendant,
        station=pump.station,
        changed_at__gte=now - CONFLICT_LISTING_PERIOD,
    ).select_related("station")

from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from zadza.accounts.models import User
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption, Resolution
from zadza.stations.attendants import get_attendant_station

# As long as a device shows a conflict.
CONFLICT_LISTING_PERIOD = timedelta(days=7)


def list_owner_redemptions(fuel_pass: FuelPass) -> QuerySet[Redemption]:
    """Return the redemptions that charged the pass's current owner, not an earlier one."""
    charged_owner = Q(remaining_litres__isnull=False) | Q(resolution=Resolution.CHARGED)
    redemptions = fuel_pass.redemptions.filter(charged_owner, owner_id=fuel_pass.owner_id)
    return redemptions.select_related("station")


def list_shift_redemptions(attendant: User) -> QuerySet[Redemption]:
    """Return today's redemptions, and recent conflicts so that a device learns their outcome."""
    start_of_day = timezone.localtime().replace(hour=0, minute=0, second=0, microsecond=0)
    is_from_today = Q(synced_at__gte=start_of_day, redeemed_at__gte=start_of_day)
    return Redemption.objects.filter(
        is_from_today | ~Q(conflict_reason=""),
        attendant=attendant,
        station=get_attendant_station(attendant),
        synced_at__gte=timezone.now() - CONFLICT_LISTING_PERIOD,
    ).select_related("station")

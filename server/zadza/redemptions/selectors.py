from django.db.models import Q, QuerySet
from django.utils import timezone

from zadza.accounts.models import User
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption, Resolution
from zadza.stations.attendants import get_attendant_station


def list_owner_redemptions(fuel_pass: FuelPass) -> QuerySet[Redemption]:
    """Return the redemptions that charged the pass's current owner, not an earlier one."""
    charged_owner = Q(remaining_litres__isnull=False) | Q(resolution=Resolution.CHARGED)
    redemptions = fuel_pass.redemptions.filter(charged_owner, owner_id=fuel_pass.owner_id)
    return redemptions.select_related("station")


def list_todays_redemptions(attendant: User) -> QuerySet[Redemption]:
    start_of_day = timezone.localtime().replace(hour=0, minute=0, second=0, microsecond=0)
    return Redemption.objects.filter(
        attendant=attendant,
        station=get_attendant_station(attendant),
        synced_at__gte=start_of_day,
        redeemed_at__gte=start_of_day,
    ).select_related("station")

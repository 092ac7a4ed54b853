from collections.abc import Collection
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from zadza.passes.guards import build_not_found_error
from zadza.passes.models import FuelPass, FuelPassQuerySet, PassStatus


def get_owned_pass(owner_id: UUID, pass_id: UUID) -> FuelPass:
    fuel_pass = FuelPass.objects.filter(owner_id=owner_id, id=pass_id).first()
    if fuel_pass is None:
        raise build_not_found_error()
    return fuel_pass


def list_passes(owner_id: UUID, statuses: Collection[str]) -> FuelPassQuerySet:
    """Return the owner's passes whose `current_status` is in `statuses`, without driver passes."""
    passes = FuelPass.objects.filter(owner_id=owner_id, driver_phone="")
    is_overdue = Q(status=PassStatus.ACTIVE, expires_at__lte=timezone.now())
    if PassStatus.EXPIRED in statuses:
        return passes.filter(Q(status__in=statuses) | is_overdue)
    return passes.filter(status__in=statuses).exclude(is_overdue)


def list_spendable_passes(owner_id: UUID) -> FuelPassQuerySet:
    """Return the passes that the owner's phone can show, in the order of use."""
    passes = FuelPass.objects.filter(owner_id=owner_id, driver_phone="").filter_usable()
    return passes.order_by("expires_at", "created_at", "id")

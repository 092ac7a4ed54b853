"""Holds a pass from an attendant's look-up until the fill is recorded, cancelled or too old."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.dispatch import Signal
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.notifications.events import EventType, publish_event
from zadza.passes.models import FuelPass, Reservation

RESERVATION_LIFETIME = timedelta(minutes=15)
# How long a fill can wait on a device after its look-up, and still sync as accepted.
RETENTION_PERIOD = timedelta(days=30)

# Sent with the locked `owner_id` of a pass whose reservation was cancelled or has lapsed.
reservation_released = Signal()


def load_reserved_litres(owner_id: UUID) -> dict[UUID, Decimal]:
    """Return the balance of each of the owner's reserved passes, by its id."""
    passes = FuelPass.objects.filter(owner_id=owner_id, reservation__expires_at__gt=timezone.now())
    return dict(passes.values_list("id", "remaining_litres"))


def set_reservation(fuel_pass: FuelPass, reservation: Reservation | None) -> None:
    """Make `reservation` the one that holds the locked pass, or release the pass with None."""
    fuel_pass.reservation = reservation
    fuel_pass.save(update_fields=["reservation"])
    publish_event(fuel_pass.owner_id, EventType.PASSES)


def delete_reservation(reservation: Reservation, fuel_pass: FuelPass) -> None:
    if fuel_pass.reservation_id == reservation.id:
        set_reservation(fuel_pass, None)
    reservation.delete()


def cancel_reservation(*, attendant_id: UUID, redemption_id: UUID) -> None:
    """Cancelling one that has ended, or that never began, changes nothing."""
    reservations = Reservation.objects.filter(
        attendant_id=attendant_id, redemption_id=redemption_id
    )
    for reservation in reservations:
        with transaction.atomic():
            fuel_pass = _lock_pass(reservation.fuel_pass)
            delete_reservation(reservation, fuel_pass)
            reservation_released.send(FuelPass, owner_id=fuel_pass.owner_id)


def release_lapsed_reservations() -> None:
    lapsed_passes = FuelPass.objects.filter(reservation__expires_at__lte=timezone.now())
    for lapsed_pass in lapsed_passes:
        with transaction.atomic():
            fuel_pass = _lock_pass(lapsed_pass)
            if fuel_pass.reservation_id == lapsed_pass.reservation_id:
                set_reservation(fuel_pass, None)
                reservation_released.send(FuelPass, owner_id=fuel_pass.owner_id)


def delete_old_reservations() -> None:
    release_lapsed_reservations()
    Reservation.objects.filter(expires_at__lte=timezone.now() - RETENTION_PERIOD).delete()


def _lock_pass(fuel_pass: FuelPass) -> FuelPass:
    lock_users(fuel_pass.owner_id)
    return FuelPass.objects.select_for_update(no_key=True).get(id=fuel_pass.id)

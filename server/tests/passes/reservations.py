from datetime import timedelta

from django.utils import timezone

from tests.factories import create_attendant
from zadza.passes.models import FuelPass, Reservation


def reserve_pass(fuel_pass):
    attendant = create_attendant()
    reservation = Reservation.objects.create(
        fuel_pass=fuel_pass,
        attendant=attendant,
        station=attendant.station,
        expires_at=timezone.now() + timedelta(minutes=15),
        code_version=fuel_pass.code_version,
    )
    FuelPass.objects.filter(id=fuel_pass.id).update(reservation=reservation)

"""Creates accounts and passes through the real services, without a payment provider."""

import secrets
from decimal import Decimal
from typing import cast
from uuid import uuid4

from django.db import transaction

from dev.pass_codes import issue_live_code
from zadza.accounts.locks import lock_users
from zadza.accounts.models import Session, User
from zadza.common.quantities import round_money
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind
from zadza.passes.models import FuelPass
from zadza.passes.offline_tokens import issue_voucher_token
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.reconciliation.completion import complete_purchase
from zadza.redemptions.models import Redemption
from zadza.redemptions.online import redeem_online
from zadza.redemptions.station_attendants import StationAttendant
from zadza.stations.models import AttendantAssignment, Station
from zadza.stations.prices import get_sale_price


def generate_phone() -> str:
    return f"+26378{secrets.randbelow(10**7):07d}"


@transaction.atomic
def grant_pass(user: User, *, grade: str, litres: int) -> FuelPass:
    lock_users(user.id)
    price = get_sale_price(grade)
    purchase = Purchase.objects.create(
        user=user,
        grade=grade,
        litres=litres,
        price_per_litre=price,
        amount=round_money(price * litres),
        method=PaymentMethod.ECOCASH,
    )
    return complete_purchase(purchase)


@transaction.atomic
def grant_credit(user: User, amount: Decimal) -> None:
    change_credit(user_id=user.id, amount=amount, kind=EntryKind.LATE_PAYMENT, reference_id=user.id)


def record_fill(
    attendant: User,
    fuel_pass: FuelPass,
    litres: Decimal | int | str,
    odometer_km: int | None = None,
) -> Redemption:
    """Fill from a driver's voucher, or from a phone that is signed in only for this fill."""
    station_attendant = StationAttendant(attendant, cast(Station, attendant.station))
    current_pass = FuelPass.objects.get(id=fuel_pass.id)
    session = Session.objects.create(user_id=current_pass.owner_id)
    try:
        if current_pass.is_assigned:
            pass_code = issue_voucher_token(current_pass).text
        else:
            pass_code = issue_live_code(session, current_pass)
        return redeem_online(
            station_attendant,
            id=uuid4(),
            pass_code=pass_code,
            litres=Decimal(litres),
            odometer_km=odometer_km,
        )
    finally:
        session.delete()


def assign_station(user: User, station: Station) -> User:
    user.station = station
    user.save(update_fields=["station"])
    AttendantAssignment.objects.create(user=user, station=station)
    return user

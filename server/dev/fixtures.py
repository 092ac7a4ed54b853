"""Creates accounts and passes through the real services, without a payment provider."""

import secrets
from decimal import Decimal

from django.db import transaction

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.common.quantities import round_money
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind
from zadza.passes.models import FuelPass
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.reconciliation.completion import complete_purchase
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


def assign_station(user: User, station: Station) -> User:
    user.station = station
    user.save(update_fields=["station"])
    AttendantAssignment.objects.create(user=user, station=station)
    return user

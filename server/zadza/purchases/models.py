import secrets

from django.db import models

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass


def generate_reference() -> str:
    return f"ZD-{secrets.randbelow(10**12):012d}"


class PaymentMethod(models.TextChoices):
    ECOCASH = "ecocash", "EcoCash"
    INNBUCKS = "innbucks", "InnBucks"
    OMARI = "omari", "O’Mari"
    CARD = "card", "Bank card"


class PurchaseStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"


class Purchase(BaseModel):
    user = models.ForeignKey(User, models.PROTECT, related_name="purchases")
    reference = models.CharField(max_length=16, unique=True, default=generate_reference)
    grade = models.CharField(max_length=8, choices=Grade)
    litres = models.PositiveIntegerField()
    price_per_litre = models.DecimalField(max_digits=8, decimal_places=4)
    # The whole price, including the part that credit pays.
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    credit_amount = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    currency = models.CharField(max_length=3, default="USD")
    # Empty when credit covers the whole amount.
    method = models.CharField(max_length=8, choices=PaymentMethod, blank=True)
    provider_ref = models.CharField(max_length=64, blank=True)
    status = models.CharField(max_length=8, choices=PurchaseStatus, default=PurchaseStatus.PENDING)
    paid_at = models.DateTimeField(null=True)
    fuel_pass = models.OneToOneField(FuelPass, models.PROTECT, null=True, related_name="purchase")

    def __str__(self) -> str:
        return self.reference

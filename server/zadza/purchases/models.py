import secrets
from datetime import datetime, timedelta
from decimal import Decimal

from django.db import models
from django.db.models import F, Q

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass
from zadza.purchases.providers.base import REFERENCE_PREFIX

PAYMENT_WINDOW = timedelta(minutes=10)


def generate_reference() -> str:
    # No leading zero: EcoCash receives the digits as its correlator and may treat them as a number.
    return f"{REFERENCE_PREFIX}{10**11 + secrets.randbelow(9 * 10**11)}"


class PaymentMethod(models.TextChoices):
    ECOCASH = "ecocash", "EcoCash"
    INNBUCKS = "innbucks", "InnBucks"
    OMARI = "omari", "O’Mari"
    CARD = "card", "Bank card"


WALLET_METHODS = [PaymentMethod.ECOCASH, PaymentMethod.INNBUCKS, PaymentMethod.OMARI]


class PurchaseStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"


class PaymentMethodPause(models.Model):
    """While this row exists, no new purchase uses the method. Started ones are still settled."""

    method = models.CharField(max_length=8, choices=PaymentMethod, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.get_method_display()} is paused"


class SavedPaymentMethod(BaseModel):
    """A wallet number, or the gateway's token for a card."""

    user = models.ForeignKey(User, models.CASCADE, related_name="saved_payment_methods")
    method = models.CharField(max_length=8, choices=PaymentMethod)
    wallet_phone = models.CharField(max_length=16, blank=True)
    card_token = models.CharField(max_length=128, blank=True)
    card_brand = models.CharField(max_length=32, blank=True)
    card_last_digits = models.CharField(max_length=4, blank=True)
    is_default = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "method", "wallet_phone", "card_token"],
                name="saved_method_is_unique",
            ),
            models.UniqueConstraint(
                fields=["user"], condition=Q(is_default=True), name="one_default_method_per_user"
            ),
        ]

    def __str__(self) -> str:
        return self.get_method_display()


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
    retry_of = models.OneToOneField("self", models.PROTECT, null=True, related_name="+")

    # Empty when credit covers the whole amount.
    method = models.CharField(max_length=8, choices=PaymentMethod, blank=True)
    wallet_phone = models.CharField(max_length=16, blank=True)
    saved_card = models.ForeignKey(SavedPaymentMethod, models.SET_NULL, null=True, related_name="+")
    save_method = models.BooleanField(default=False)

    status = models.CharField(max_length=8, choices=PurchaseStatus, default=PurchaseStatus.PENDING)
    # A `FailureCode`, when the status is failed.
    failure_code = models.CharField(max_length=24, blank=True)
    paid_at = models.DateTimeField(null=True)
    fuel_pass = models.OneToOneField(FuelPass, models.PROTECT, null=True, related_name="purchase")

    # Committed before the first request to the provider, so that a charge is never sent twice.
    started_at = models.DateTimeField(null=True)
    # When the buyer submitted the O'Mari code or returned from the card form.
    submitted_at = models.DateTimeField(null=True)
    otp_attempt_count = models.PositiveSmallIntegerField(default=0)
    provider_ref = models.CharField(max_length=64, blank=True)
    provider_session = models.JSONField(default=dict)
    # The latest `PaymentState`.
    provider_state = models.CharField(max_length=12, blank=True)
    queried_at = models.DateTimeField(null=True)
    # Null when the provider has nothing more to tell us.
    next_check_at = models.DateTimeField(null=True)

    # What the provider collected. It is set once, and became the pass, credit or a review.
    received_amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    received_currency = models.CharField(max_length=3, blank=True)
    credited_amount = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    needs_review = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(credit_amount__gte=0, credit_amount__lte=F("amount")),
                name="purchase_credit_within_amount",
            )
        ]
        indexes = [
            models.Index(
                fields=["created_at"], condition=Q(status="pending"), name="pending_purchases"
            ),
            models.Index(
                fields=["next_check_at"],
                condition=Q(next_check_at__isnull=False),
                name="purchases_to_check",
            ),
            models.Index(
                fields=["created_at"], condition=Q(needs_review=True), name="purchases_to_review"
            ),
            models.Index(fields=["created_at"], name="purchases_by_creation_time"),
            models.Index(
                fields=["status", "created_at"],
                condition=Q(status__in=["failed", "expired"]),
                name="unsuccessful_purchases",
            ),
            models.Index(fields=["paid_at"], name="purchases_by_payment_time"),
            models.Index(fields=["provider_ref"], name="purchases_by_provider_ref"),
        ]

    def __str__(self) -> str:
        return self.reference

    @property
    def charge_amount(self) -> Decimal:
        """The part of `amount` that the provider collects."""
        return self.amount - self.credit_amount

    @property
    def expires_at(self) -> datetime:
        return self.created_at + PAYMENT_WINDOW

    @property
    def is_pending(self) -> bool:
        return self.status == PurchaseStatus.PENDING

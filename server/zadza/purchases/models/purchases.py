import secrets
from datetime import datetime, timedelta
from decimal import Decimal

from django.db import models
from django.db.models import ExpressionWrapper, F, Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass
from zadza.purchases.models.methods import PaymentMethod, SavedPaymentMethod
from zadza.purchases.providers.base import REFERENCE_PREFIX, UNPAID_STATES, PaymentState

PAYMENT_WINDOW = timedelta(minutes=10)
# How long after its deadline a purchase waits for the provider's answer before it expires.
DECISION_TIMEOUT = timedelta(hours=1)


def generate_reference() -> str:
    # No leading zero: EcoCash receives the digits as its correlator and may treat them as a number.
    return f"{REFERENCE_PREFIX}{10**11 + secrets.randbelow(9 * 10**11)}"


class PurchaseStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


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

    # The saved person for whom the pass was bought, as they were at order time.
    recipient_id = models.UUIDField(null=True)
    recipient_name = models.CharField(max_length=80, blank=True)
    delivery_method = models.CharField(max_length=8, blank=True)
    # The session whose sending allowance the order uses until it fails.
    sender_session_id = models.UUIDField(null=True)
    # Null if the pass has not been sent. A paid purchase then left it with the buyer.
    delivery_batch_id = models.UUIDField(null=True)

    # Empty when credit covers the whole amount.
    method = models.CharField(max_length=8, choices=PaymentMethod, blank=True)
    wallet_phone = models.CharField(max_length=16, blank=True)
    # The buyer has since removed `wallet_phone` from their saved methods.
    is_wallet_removed = models.BooleanField(db_default=False)
    saved_card = models.ForeignKey(SavedPaymentMethod, models.SET_NULL, null=True, related_name="+")
    save_method = models.BooleanField(default=False)
    # The method's fee at order time, as a fraction of what the provider collects.
    fee_rate = models.DecimalField(max_digits=5, decimal_places=4, default=ZERO)

    status = models.CharField(max_length=8, choices=PurchaseStatus, default=PurchaseStatus.PENDING)
    # A `FailureCode`, when the status is failed.
    failure_code = models.CharField(max_length=24, blank=True)
    # The provider's own words for a decline.
    provider_reason = models.CharField(max_length=160, blank=True)
    paid_at = models.DateTimeField(null=True)
    fuel_pass = models.OneToOneField(FuelPass, models.PROTECT, null=True, related_name="purchase")

    # Committed before the first request to the provider, so that a charge is never sent twice.
    started_at = models.DateTimeField(null=True)
    # When the buyer submitted the O'Mari code or returned from the card form.
    submitted_at = models.DateTimeField(null=True)
    otp_attempt_count = models.PositiveSmallIntegerField(default=0)
    # Identifies a repeat of the last code that O'Mari refused, as after a lost response.
    incorrect_otp_hash = models.CharField(max_length=64, blank=True, db_default="")
    provider_ref = models.CharField(max_length=64, blank=True)
    provider_session = models.JSONField(default=dict)
    # The latest `PaymentState`.
    provider_state = models.CharField(max_length=12, blank=True)
    queried_at = models.DateTimeField(null=True)
    # Null when the provider has nothing more to tell us.
    next_check_at = models.DateTimeField(null=True)
    # Set by a callback or by the buyer, and cleared by the next query.
    is_query_requested = models.BooleanField(default=False)

    # What the provider collected. It is set once, and became the pass, credit or a review.
    received_amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    received_currency = models.CharField(max_length=3, blank=True)
    received_at = models.DateTimeField(null=True)
    fee_amount = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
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
            models.Index(fields=["wallet_phone"], name="purchases_by_wallet_phone"),
            models.Index(fields=["received_at"], name="purchases_by_receipt_time"),
            models.Index(fields=["user", "-created_at"], name="purchases_by_user"),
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

    @property
    def delivery_status(self) -> DeliveryStatus:
        if self.delivery_batch_id:
            return DeliveryStatus.SENT
        return DeliveryStatus.PENDING if self.is_pending else DeliveryStatus.FAILED

    @property
    def is_past_deadline(self) -> bool:
        return self.expires_at <= timezone.now()

    @property
    def is_payment_received(self) -> bool:
        return self.provider_state == PaymentState.PAID

    @property
    def is_rejected(self) -> bool:
        """True if a review ended with neither a pass nor credit, so Zadza kept no money."""
        is_kept = self.status == PurchaseStatus.PAID or self.credited_amount or self.needs_review
        return self.is_payment_received and not is_kept

    @property
    def is_charged_back(self) -> bool:
        return not self.is_pending and hasattr(self, "chargeback")

    @property
    def is_chargeable(self) -> bool:
        """True if the payment reached a step at which the provider can take the money."""
        match self.method:
            case PaymentMethod.ECOCASH:
                return self.started_at is not None
            case PaymentMethod.OMARI:
                return self.submitted_at is not None
        return bool(self.provider_session)

    @property
    def can_still_be_paid(self) -> bool:
        if self.status == PurchaseStatus.PAID or self.is_payment_received:
            return False
        return self.is_pending or (self.is_chargeable and self.provider_state not in UNPAID_STATES)


class PurchaseLimit(models.Model):
    """The row without a user applies to everyone. A user's row can only raise its values."""

    user = models.OneToOneField(User, models.CASCADE, null=True, related_name="+")
    max_held_litres = models.PositiveIntegerField(default=2000)
    max_daily_litres = models.PositiveIntegerField(default=2000)
    max_pre_rise_litres = models.PositiveIntegerField(default=200)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                ExpressionWrapper(Q(user__isnull=True), models.BooleanField()),
                condition=Q(user__isnull=True),
                name="one_default_purchase_limit",
            )
        ]

    def __str__(self) -> str:
        return f"Buying limits for {self.user or 'everyone'}"

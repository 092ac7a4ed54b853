from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.models import BaseModel


class PaymentMethod(models.TextChoices):
    ECOCASH = "ecocash", "EcoCash"
    INNBUCKS = "innbucks", "InnBucks"
    OMARI = "omari", "O’Mari"
    CARD = "card", "Bank card"


WALLET_METHODS = [PaymentMethod.ECOCASH, PaymentMethod.INNBUCKS, PaymentMethod.OMARI]


class PaymentMethodPause(models.Model):
    """While this row exists, no new purchase uses the method. Started ones are still settled."""

    method = models.CharField(max_length=8, choices=PaymentMethod, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.get_method_display()} is paused"


class PaymentFee(models.Model):
    """What a provider charges Zadza. A method without a row has no fee."""

    method = models.CharField(max_length=8, choices=PaymentMethod, unique=True)
    percent = models.DecimalField(max_digits=4, decimal_places=2)

    def __str__(self) -> str:
        return f"{self.get_method_display()} fee"


class ProviderStatus(models.Model):
    """The query budget and circuit breaker of one method, shared by every process."""

    method = models.CharField(max_length=8, choices=PaymentMethod, primary_key=True)
    window_started_at = models.DateTimeField(default=timezone.now)
    query_count = models.PositiveIntegerField(default=0)
    consecutive_failure_count = models.PositiveIntegerField(default=0)
    last_failed_reference = models.CharField(max_length=16, blank=True)
    paused_until = models.DateTimeField(null=True)
    next_probe_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"{self.get_method_display()} status"


class SavedPaymentMethod(BaseModel):
    """A wallet number, or the gateway's token for a card."""

    user = models.ForeignKey(User, models.CASCADE, related_name="saved_payment_methods")
    method = models.CharField(max_length=8, choices=PaymentMethod)
    wallet_phone = models.CharField(max_length=16, blank=True)
    card_token = models.CharField(max_length=128, blank=True)
    card_brand = models.CharField(max_length=32, blank=True)
    card_last_digits = models.CharField(max_length=4, blank=True)
    is_default = models.BooleanField(default=False)
    made_default_at = models.DateTimeField(null=True)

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

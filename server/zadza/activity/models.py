from django.db import models
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade


class ActivityType(models.TextChoices):
    """Each comment names the `ref_id` and the keys of `details`."""

    PURCHASE = "purchase"  # purchase; method, reference, pricePerLitre, creditAmount, passId
    REDEEM = "redeem"  # redemption; stationName, remainingLitres, mode, passId
    SEND = "send"  # transfer
    RECEIVE = "receive"  # transfer
    RETURN = "return"  # transfer; reason
    SPLIT = "split"  # parent pass; portions
    MERGE = "merge"  # new pass; portions
    REFUND = "refund"  # pass or purchase; reason (see `RefundReason`)
    REVERSAL = "reversal"  # redemption; stationName
    EXPIRY = "expiry"  # pass
    DEBT = "debt"  # redemption; stationName
    DEBT_RECOVERY = "debt_recovery"  # redemption; passId


class RefundReason(models.TextChoices):
    BUYER = "buyer"
    OPERATOR = "operator"
    FRACTION = "fraction"
    LATE_PAYMENT = "late_payment"


class ActivityEntry(models.Model):
    """One row of a user's history. `litres` and `amount` are magnitudes; `type` gives the sign.

    It holds no personal data: another person appears only as `counterparty`.
    """

    user = models.ForeignKey(User, models.PROTECT, related_name="activity", db_index=False)
    type = models.CharField(max_length=16, choices=ActivityType)
    ref_id = models.UUIDField(db_index=True)
    grade = models.CharField(max_length=8, choices=Grade, blank=True)
    litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    counterparty = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    details = models.JSONField(default=dict)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["user", "-at", "-id"], name="activity_by_user")]
        verbose_name_plural = "activity entries"

    def __str__(self) -> str:
        return f"{self.get_type_display()} at {self.at}"

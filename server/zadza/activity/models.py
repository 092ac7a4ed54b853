from django.db import models
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.references import format_reference


class ActivityType(models.TextChoices):
    """Each comment names the `ref_id` and the keys of `details`.

    A fill also has `passLabel`. An entry that concerns a saved person also has `personName`.
    """

    PURCHASE = "purchase"  # purchase; method, reference, pricePerLitre, creditAmount, passId
    # redemption; stationName, attendantName, remainingLitres, mode, passId, cost, pumpValue,
    # correctedFrom
    REDEEM = "redeem"
    SEND = "send"  # transfer
    RECEIVE = "receive"  # transfer
    RETURN = "return"  # transfer; reason, endReason
    ASSIGN = "assign"  # driver pass; passId, recipientId
    TAKE_BACK = "take_back"  # driver pass; passId, recipientId
    SPLIT = "split"  # parent pass; portions
    MERGE = "merge"  # new pass; portions
    REFUND = "refund"  # pass or purchase; reason (see `RefundReason`), chargedBackAmount
    REVERSAL = "reversal"  # redemption; stationName
    EXPIRY = "expiry"  # pass
    DEBT = "debt"  # redemption; stationName, reason
    # redemption or purchase; source, passId, owedGrade, settledLitres, outstandingLitres
    DEBT_RECOVERY = "debt_recovery"
    DEBT_WRITE_OFF = "debt_write_off"  # redemption or purchase
    DEPOSIT = "deposit"  # bank deposit; reference
    PAYOUT = "payout"  # payout; method, reason
    CHARGEBACK = "chargeback"  # purchase; reason, reference, owedLitres, returnedCredit
    RECALL = "recall"  # stolen transfer


class RefundReason(models.TextChoices):
    BUYER = "buyer"
    OPERATOR = "operator"
    FRACTION = "fraction"
    LATE_PAYMENT = "late_payment"
    DEBT_OVERPAYMENT = "debt_overpayment"


class ActivityEntry(models.Model):
    """One row of a user's history. `litres` and `amount` are magnitudes; `type` gives the sign.

    Only a deposit or payout that was undone has a negative `amount`. `details` keeps the names and
    prices of the entry's time; its only personal data is `personName` and `attendantName`.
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

    @property
    def reference(self) -> str:
        """What a customer quotes to support: a purchase's own, or the start of `ref_id`."""
        return self.details.get("reference") or format_reference(self.ref_id)

    @property
    def receipt_number(self) -> str:
        """Unique, and ascending in the order of issue."""
        return f"R-{self.id:08d}"


class Statement(BaseModel):
    """A requested CSV of one month's entries. `file` is empty until the job has written it."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    month = models.DateField()
    file = models.FileField(upload_to="activity-statements", blank=True)

    def __str__(self) -> str:
        return f"Statement for {self.month:%B %Y}"

    @property
    def is_ready(self) -> bool:
        return bool(self.file)

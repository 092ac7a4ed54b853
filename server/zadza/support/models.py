from django.conf import settings
from django.db import models
from django.db.models import Q

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO, format_money
from zadza.purchases.models import WALLET_METHODS, Purchase
from zadza.settlements.models import StatementLine
from zadza.transfers.models import Transfer

MAX_DESCRIPTION_LENGTH = 1000
# The answer is also an SMS, of at most three parts.
MAX_ANSWER_LENGTH = 400


class CaseTopic(models.TextChoices):
    WRONG_LITRES = "wrong_litres", "Wrong litres"
    UNRECOGNIZED = "unrecognized", "Not made by the customer"
    PAYMENT = "payment", "Payment problem"
    OTHER = "other", "Other problem"
    STATEMENT_LINE = "statement_line", "Statement query"


class CaseStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    ANSWERED = "answered"


IS_UNANSWERED = Q(answered_at=None)


class Case(BaseModel):
    """A customer's report about a receipt, or a station manager's about a statement line."""

    user = models.ForeignKey(User, models.PROTECT, related_name="cases")
    topic = models.CharField(max_length=16, choices=CaseTopic)
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH)
    # The id of the purchase, fill, transfer, pass or payout, and the reference on its receipt.
    subject_id = models.UUIDField(db_index=True)
    reference = models.CharField(max_length=64)
    activity_entry = models.ForeignKey(ActivityEntry, models.SET_NULL, null=True, related_name="+")
    statement_line = models.ForeignKey(
        StatementLine, models.PROTECT, null=True, related_name="cases"
    )
    # The operator who works on it.
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+")
    answer = models.TextField(max_length=MAX_ANSWER_LENGTH, blank=True)
    answered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["-answered_at", "created_at"], name="case_queue")]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "subject_id"],
                condition=IS_UNANSWERED,
                name="one_unanswered_case_per_subject",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_topic_display()}, {self.reference}"

    @property
    def status(self) -> CaseStatus:
        if self.answered_at:
            return CaseStatus.ANSWERED
        return CaseStatus.IN_PROGRESS if self.owner_id else CaseStatus.OPEN


class PayoutStatus(models.TextChoices):
    WAITING = "waiting"
    APPROVED = "approved"
    PAID = "paid"
    CANCELLED = "cancelled"
    DECLINED = "declined"


OPEN_PAYOUT_STATUSES = [PayoutStatus.WAITING, PayoutStatus.APPROVED]
PAYOUT_METHOD_CHOICES = [(method.value, method.label) for method in WALLET_METHODS]


class Payout(BaseModel):
    """Credit on its way to the customer's wallet. It leaves the balance when it is requested."""

    user = models.ForeignKey(User, models.PROTECT, related_name="payouts")
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    method = models.CharField(max_length=8, choices=PAYOUT_METHOD_CHOICES)
    # The account's own number at the request. Empty once the account is deleted.
    wallet_phone = models.CharField(max_length=16, blank=True)
    status = models.CharField(max_length=9, choices=PayoutStatus, default=PayoutStatus.WAITING)
    # When every offline token that was issued before the request has expired.
    payable_from = models.DateTimeField()
    closed_at = models.DateTimeField(null=True)
    payment_reference = models.CharField(max_length=64, blank=True)

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="payouts_by_creation_time")]
        constraints = [
            models.CheckConstraint(condition=Q(amount__gt=0), name="payout_is_positive"),
            models.UniqueConstraint(
                fields=["user"],
                condition=Q(status__in=OPEN_PAYOUT_STATUSES),
                name="one_open_payout_per_user",
            ),
        ]

    def __str__(self) -> str:
        return f"Payout of {format_money(self.amount)}"


class Chargeback(BaseModel):
    """A payment that its provider took back, and what was recovered for it."""

    purchase = models.OneToOneField(Purchase, models.PROTECT, related_name="chargeback")
    voided_litres = models.DecimalField(max_digits=12, decimal_places=1)
    # The litres that were used, plus those worth the money that the buyer's credit did not cover.
    owed_litres = models.DecimalField(max_digits=12, decimal_places=1)
    debited_amount = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)

    def __str__(self) -> str:
        return f"Chargeback of {self.purchase}"


class TransferReturn(BaseModel):
    """The unused litres of a stolen transfer, which went back to its sender."""

    transfer = models.OneToOneField(Transfer, models.PROTECT, related_name="transfer_return")
    litres = models.DecimalField(max_digits=12, decimal_places=1)

    def __str__(self) -> str:
        return f"Return of {self.litres} L"

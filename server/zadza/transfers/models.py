from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.crockford import generate_code
from zadza.common.models import BaseModel
from zadza.passes.models import FuelPass

# 110 random bits, in letters and digits only: chat apps cut a link at a trailing `-` or `_`.
CLAIM_TOKEN_LENGTH = 22


def generate_claim_token() -> str:
    return generate_code(CLAIM_TOKEN_LENGTH)


class TransferStatus(models.TextChoices):
    PENDING = "pending"
    CLAIMED = "claimed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class TransferChannel(models.TextChoices):
    """`SMS` can be claimed only by `to_phone`, and `LINK` by whoever has the link."""

    SMS = "sms"
    LINK = "link"


class Transfer(BaseModel):
    fuel_pass = models.ForeignKey(FuelPass, models.PROTECT, related_name="transfers")
    sender = models.ForeignKey(User, models.PROTECT, related_name="sent_transfers", db_index=False)
    # Whoever claimed or declined. It stays null until then, even if `to_phone` has an account.
    recipient = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    channel = models.CharField(max_length=4, choices=TransferChannel)
    # Empty for a link, and once the sender or the number's owner deletes their account.
    to_phone = models.CharField(max_length=16, blank=True)
    claim_token = models.CharField(
        max_length=CLAIM_TOKEN_LENGTH, unique=True, default=generate_claim_token
    )
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    status = models.CharField(max_length=9, choices=TransferStatus, default=TransferStatus.PENDING)
    expires_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["sender", "-created_at"], name="transfers_by_sender"),
            models.Index(fields=["sender", "-closed_at"], name="transfer_outcomes_by_sender"),
            models.Index(fields=["to_phone", "status"], name="transfers_by_phone"),
            models.Index(
                fields=["expires_at"],
                condition=Q(status="pending"),
                name="pending_transfers_by_expiry",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["fuel_pass"],
                condition=Q(status="pending"),
                name="one_pending_transfer_per_pass",
            )
        ]

    def __str__(self) -> str:
        return f"Transfer of {self.litres} L"

    @property
    def current_status(self) -> TransferStatus:
        """`status`, or `expired` for a pending transfer that the expiry job has not reached yet."""
        if self.status == TransferStatus.PENDING and self.expires_at <= timezone.now():
            return TransferStatus.EXPIRED
        return TransferStatus(self.status)

    @property
    def claim_url(self) -> str:
        return f"{settings.PUBLIC_URL}/claim/{self.claim_token}"

    def is_addressed_to(self, user: User) -> bool:
        return self.channel == TransferChannel.LINK or self.to_phone == user.phone

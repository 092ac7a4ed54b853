from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Language
from zadza.common.crockford import generate_code
from zadza.common.models import BaseModel
from zadza.common.phones import PHONE_ENDING_LENGTH
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass

# 110 random bits, in letters and digits only: chat apps cut a link at a trailing `-` or `_`.
CLAIM_TOKEN_LENGTH = 22
MAX_NAME_LENGTH = 60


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


class EndReason(models.TextChoices):
    """Why a transfer was cancelled without its sender, or expired before its 7 days."""

    DEBT = "debt"
    PASS_EXPIRED = "pass_expired"
    RECIPIENT_DELETED = "recipient_deleted"
    SUPPORT = "support"


class Transfer(BaseModel):
    fuel_pass = models.ForeignKey(FuelPass, models.PROTECT, related_name="transfers")
    sender = models.ForeignKey(User, models.PROTECT, related_name="sent_transfers", db_index=False)
    # The session that sent it, which may since have ended.
    sender_session_id = models.UUIDField(null=True)
    # Whoever claimed or declined. It stays null until then, even if `to_phone` has an account.
    recipient = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    channel = models.CharField(max_length=4, choices=TransferChannel)
    # Empty for a link, and once the sender or the number's owner deletes their account.
    to_phone = models.CharField(max_length=16, blank=True)
    # The sender's own name for the addressee, and the language that they chose for them.
    to_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    language = models.CharField(max_length=2, choices=Language, blank=True)
    claim_token = models.CharField(
        max_length=CLAIM_TOKEN_LENGTH, unique=True, default=generate_claim_token
    )
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    status = models.CharField(max_length=9, choices=TransferStatus, default=TransferStatus.PENDING)
    expires_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True)
    end_reason = models.CharField(max_length=17, choices=EndReason, blank=True)
    # The litres that paid a debt of whoever got the pass when the transfer closed.
    debt_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)

    class Meta:
        indexes = [
            models.Index(fields=["sender", "-created_at"], name="transfers_by_sender"),
            models.Index(fields=["sender", "-closed_at"], name="transfer_outcomes_by_sender"),
            models.Index(fields=["recipient", "-created_at"], name="transfers_by_recipient"),
            models.Index(fields=["created_at"], name="transfers_by_creation_time"),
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
    def current_end_reason(self) -> str:
        is_expired = self.current_status == TransferStatus.EXPIRED
        if is_expired and self.expires_at >= self.fuel_pass.expires_at:
            return EndReason.PASS_EXPIRED
        return self.end_reason

    @property
    def disclosed_recipient(self) -> User | None:
        """The recipient, as far as the sender may know: anyone can decline a link unseen."""
        is_declined = self.status == TransferStatus.DECLINED
        return None if is_declined and self.channel == TransferChannel.LINK else self.recipient

    @property
    def addressee_name(self) -> str:
        return self.to_name or self.to_phone

    @property
    def to_phone_ending(self) -> str | None:
        return self.to_phone[-PHONE_ENDING_LENGTH:] or None

    @property
    def claim_url(self) -> str:
        return f"{settings.PUBLIC_URL}/claim/{self.claim_token}"

    def is_addressed_to(self, user: User) -> bool:
        return self.channel == TransferChannel.LINK or self.to_phone == user.phone

from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.common.models import BaseModel


class Channel(models.TextChoices):
    SMS = "sms"
    MAIL = "mail"


class Priority(models.IntegerChoices):
    """A lower value is sent first."""

    SIGN_IN = 0
    DRIVER_CODE = 1
    NOTICE = 2
    BULK = 3


class MessageStatus(models.TextChoices):
    PENDING = "pending"
    # The gateway accepted it.
    SENT = "sent"
    # The gateway received a request but did not answer, so it may have been sent.
    UNCONFIRMED = "unconfirmed"
    FAILED = "failed"
    WITHDRAWN = "withdrawn"


class OutboxMessage(BaseModel):
    """An SMS or a mail. Its recipient and content are erased when it stops being pending."""

    channel = models.CharField(max_length=4, choices=Channel)
    priority = models.PositiveSmallIntegerField(choices=Priority, default=Priority.NOTICE)
    status = models.CharField(max_length=11, choices=MessageStatus, default=MessageStatus.PENDING)
    # Names the record that the message is about, for receivers of `message_sent`.
    reference = models.CharField(max_length=64, blank=True)

    recipient = models.CharField(max_length=254, blank=True)
    subject = models.TextField(blank=True)
    text = models.TextField(blank=True)
    attachment_name = models.TextField(blank=True)
    attachment_content = models.BinaryField(default=b"")

    attempt_count = models.PositiveIntegerField(default=0)
    has_unconfirmed_attempt = models.BooleanField(default=False)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    finished_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["channel", "priority", "next_attempt_at"],
                condition=Q(status="pending"),
                name="pending_message_order",
            ),
            models.Index(
                fields=["recipient"],
                condition=Q(status="pending"),
                name="pending_messages_by_recipient",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.channel} {self.id}"

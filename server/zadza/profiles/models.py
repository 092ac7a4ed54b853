import secrets

from django.db import models

from zadza.accounts.models import User
from zadza.common.models import BaseModel

OBJECTION_TOKEN_BYTE_COUNT = 12


def generate_objection_token() -> str:
    return secrets.token_hex(OBJECTION_TOKEN_BYTE_COUNT)


class ChangeKind(models.TextChoices):
    NUMBER = "number", "Number change"
    DELETION = "deletion", "Deletion"


class ChangeStatus(models.TextChoices):
    PENDING = "pending"
    COMPLETED = "completed"
    OBJECTED = "objected"
    CANCELLED = "cancelled"
    FAILED = "failed"


class ScheduledChange(BaseModel):
    """A change that was asked for outside the app. It waits so that the owner can object."""

    user = models.ForeignKey(User, models.CASCADE, related_name="scheduled_changes")
    kind = models.CharField(max_length=8, choices=ChangeKind)
    status = models.CharField(max_length=9, choices=ChangeStatus, default=ChangeStatus.PENDING)
    old_phone = models.CharField(max_length=16)
    # Empty for a deletion.
    new_phone = models.CharField(max_length=16, blank=True)
    objection_token = models.CharField(max_length=24, unique=True, default=generate_objection_token)
    due_at = models.DateTimeField()

    class Meta:
        verbose_name = "account change"
        constraints = [
            models.UniqueConstraint(
                fields=["user", "kind"],
                condition=models.Q(status="pending"),
                name="one_pending_change_per_kind",
            )
        ]

    def __str__(self) -> str:
        return self.get_kind_display()

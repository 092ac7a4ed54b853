from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass, PassStatus
from zadza.transfers.models import Transfer

MAX_NAME_LENGTH = 60
MAX_PLATE_LENGTH = 12


class Recipient(BaseModel):
    """An entry in the owner's address book. It needs no account."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="recipients")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=16)
    plate = models.CharField(max_length=MAX_PLATE_LENGTH, blank=True)
    # A removed recipient is kept only if a batch refers to it.
    is_removed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["owner", "phone"],
                condition=Q(is_removed=False),
                name="one_recipient_per_phone",
            )
        ]

    def __str__(self) -> str:
        return self.name


class BatchKind(models.TextChoices):
    DRIVER_PASS = "driver_pass"
    GIFT = "gift"


class Batch(BaseModel):
    owner = models.ForeignKey(User, models.PROTECT, related_name="batches", db_index=False)
    kind = models.CharField(max_length=11, choices=BatchKind)
    grade = models.CharField(max_length=8, choices=Grade)
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    recipient_count = models.PositiveSmallIntegerField()
    source_pass_ids = ArrayField(models.UUIDField())

    class Meta:
        verbose_name_plural = "batches"
        indexes = [models.Index(fields=["owner", "-created_at"], name="batches_by_owner")]

    def __str__(self) -> str:
        return f"{self.litres} L to {self.recipient_count} recipients"


class Gift(BaseModel):
    """One transfer of a batch."""

    batch = models.ForeignKey(Batch, models.CASCADE, related_name="gifts")
    recipient = models.ForeignKey(Recipient, models.PROTECT, related_name="gifts")
    transfer = models.OneToOneField(Transfer, models.PROTECT, related_name="+")


class AssignmentStatus(models.TextChoices):
    ACTIVE = "active"
    CONSUMED = "consumed"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Assignment(BaseModel):
    """The period in which a pass is a driver's. The pass is created for it, so it has only one."""

    batch = models.ForeignKey(Batch, models.CASCADE, related_name="assignments")
    recipient = models.ForeignKey(Recipient, models.PROTECT, related_name="assignments")
    fuel_pass = models.OneToOneField(FuelPass, models.PROTECT, related_name="assignment")
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    # The statement needs the plate after the pass and the recipient have lost it.
    plate = models.CharField(max_length=MAX_PLATE_LENGTH, blank=True)
    ended_at = models.DateTimeField(null=True)
    final_status = models.CharField(max_length=8, choices=AssignmentStatus, blank=True)

    @property
    def status(self) -> AssignmentStatus:
        if self.ended_at:
            return AssignmentStatus(self.final_status)
        # An assigned pass cannot be moved, so it is active, consumed or expired.
        return AssignmentStatus(self.fuel_pass.current_status)

    @property
    def left_litres(self) -> Decimal:
        is_active = self.status == AssignmentStatus.ACTIVE
        return self.fuel_pass.remaining_litres if is_active else ZERO


def build_active_filter() -> Q:
    """Match the assignments whose `status` is `active` now."""
    return Q(
        ended_at=None,
        fuel_pass__status=PassStatus.ACTIVE,
        fuel_pass__expires_at__gt=timezone.now(),
    )


class CodeMessage(BaseModel):
    """One SMS with a driver's code, kept to enforce the SMS limits."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="+")
    phone = models.CharField(max_length=16)

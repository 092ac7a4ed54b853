from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade, Language
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.passes.models import FuelPass, PassStatus
from zadza.redemptions.models import Redemption, RedemptionStatus, Resolution
from zadza.transfers.models import MAX_NAME_LENGTH, Transfer

MAX_PLATE_LENGTH = 12


class DeliveryMethod(models.TextChoices):
    """`APP` is a transfer that the recipient claims. `CODE` is an SMS for any phone."""

    APP = "app"
    CODE = "code"


class Recipient(BaseModel):
    """An entry in the owner's address book. It needs no account."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="recipients")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=16)
    plate = models.CharField(max_length=MAX_PLATE_LENGTH, blank=True)
    delivery_method = models.CharField(
        max_length=4, choices=DeliveryMethod, default=DeliveryMethod.CODE
    )
    language = models.CharField(
        max_length=2, choices=Language, blank=True, help_text="Of their SMS. Blank: the owner’s."
    )
    is_driver = models.BooleanField(default=False)
    fill_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    daily_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    requires_odometer = models.BooleanField(default=False)
    # What the owner last gave them, which "Send again" repeats.
    last_grade = models.CharField(max_length=8, choices=Grade, blank=True)
    last_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    last_sent_at = models.DateTimeField(null=True)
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

    @property
    def last_send(self) -> dict[str, object] | None:
        if self.last_sent_at is None:
            return None
        return {"grade": self.last_grade, "litres": self.last_litres, "at": self.last_sent_at}

    @property
    def sms_language(self) -> str:
        return self.language or self.owner.language


class BatchKind(models.TextChoices):
    DRIVER_PASS = "driver_pass"
    GIFT = "gift"


BATCH_KINDS_BY_METHOD: dict[str, BatchKind] = {
    DeliveryMethod.APP: BatchKind.GIFT,
    DeliveryMethod.CODE: BatchKind.DRIVER_PASS,
}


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
    recipient_name = models.CharField(max_length=MAX_NAME_LENGTH, db_default="")
    # A fill that is reported after a take-back needs the plate that the pass has lost.
    plate = models.CharField(max_length=MAX_PLATE_LENGTH, blank=True)
    ended_at = models.DateTimeField(null=True)
    final_status = models.CharField(max_length=8, choices=AssignmentStatus, blank=True)
    returned_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)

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


class DriverFillQuerySet(models.QuerySet["DriverFill"]):
    def filter_charged(self) -> "DriverFillQuerySet":
        """Keep the fills that the owner pays for."""
        is_charged_conflict = Q(
            redemption__status=RedemptionStatus.REJECTED_CONFLICT,
            redemption__resolution=Resolution.CHARGED,
        )
        return self.filter(Q(redemption__status=RedemptionStatus.ACCEPTED) | is_charged_conflict)


class DriverFill(models.Model):
    """A redemption made with a driver's code, with the name, plate and limits of that time."""

    redemption = models.OneToOneField(
        Redemption, models.PROTECT, primary_key=True, related_name="driver_fill"
    )
    recipient = models.ForeignKey(Recipient, models.CASCADE, related_name="fills")
    driver_name = models.CharField(max_length=MAX_NAME_LENGTH)
    plate = models.CharField(max_length=MAX_PLATE_LENGTH, blank=True)
    odometer_km = models.PositiveIntegerField(null=True)
    fill_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    daily_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)

    objects = DriverFillQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Fill by {self.driver_name}"


class CodeMessage(BaseModel):
    """One SMS with a driver's code, kept to enforce the SMS limits."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="+")
    phone = models.CharField(max_length=16)

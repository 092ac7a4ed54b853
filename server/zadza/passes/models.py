from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from fast_update.query import FastUpdateQuerySet

from zadza.accounts.models import Session, User
from zadza.common.choices import Grade
from zadza.common.crockford import generate_code
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO
from zadza.stations.models import Station

SHORT_CODE_LENGTH = 10
MAX_LABEL_LENGTH = 30
TOKEN_LIFETIME = timedelta(hours=72)


def generate_short_code() -> str:
    return generate_code(SHORT_CODE_LENGTH)


class PassStatus(models.TextChoices):
    ACTIVE = "active"
    PENDING_TRANSFER = "pending_transfer"
    CONSUMED = "consumed"
    MERGED = "merged"
    SPLIT = "split"
    EXPIRED = "expired"
    VOID = "void"


OPEN_STATUSES = [PassStatus.ACTIVE, PassStatus.PENDING_TRANSFER]


class FuelPassQuerySet(models.QuerySet["FuelPass"]):
    def filter_usable(self) -> "FuelPassQuerySet":
        return self.filter(status=PassStatus.ACTIVE, expires_at__gt=timezone.now())

    def filter_unreserved(self) -> "FuelPassQuerySet":
        """A lapsed reservation counts until the job that runs each minute has released it."""
        return self.filter(reservation=None)

    def lock_rows(self) -> list["FuelPass"]:
        return list(self.order_by("id").select_for_update(no_key=True))


class FuelPass(BaseModel):
    owner = models.ForeignKey(User, models.PROTECT, related_name="passes", db_index=False)
    grade = models.CharField(max_length=8, choices=Grade)
    status = models.CharField(max_length=16, choices=PassStatus, default=PassStatus.ACTIVE)
    original_litres = models.DecimalField(max_digits=12, decimal_places=1)
    remaining_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    # What was paid for the remaining litres. Refunds use it, never today's price.
    remaining_cost = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    parent_ids = ArrayField(models.UUIDField(), default=list)
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    # A driver's whole code. For any other pass, its first half is the rotating code's prefix.
    short_code = models.CharField(
        max_length=SHORT_CODE_LENGTH, unique=True, default=generate_short_code
    )
    code_version = models.PositiveIntegerField(default=1)
    # The epoch minute of the newest rotating short code that paid for a fill.
    last_code_minute = models.PositiveIntegerField(default=0)
    # Until this time the whole `short_code` was the owner's code, which a queued fill can hold.
    static_code_until = models.DateTimeField(null=True)
    reservation = models.ForeignKey(
        "Reservation", models.DO_NOTHING, null=True, related_name="+", db_index=False
    )
    # Set by a purchase, and cleared by the first use of the pass.
    refundable_until = models.DateTimeField(null=True)
    expires_at = models.DateTimeField()
    # The days before expiry of the newest reminder sent.
    reminder_days = models.PositiveSmallIntegerField(null=True)
    driver_phone = models.CharField(max_length=16, blank=True)
    driver_plate = models.CharField(max_length=12, blank=True)
    changed_at = models.DateTimeField(auto_now=True)

    objects = FuelPassQuerySet.as_manager()

    class Meta:
        verbose_name = "pass"
        verbose_name_plural = "passes"
        indexes = [
            models.Index(fields=["owner", "status", "-created_at"], name="passes_by_owner"),
            models.Index(fields=["created_at"], name="passes_by_creation_time"),
            models.Index(
                fields=["status", "created_at"],
                condition=~Q(status="active"),
                name="inactive_passes",
            ),
            models.Index(
                fields=["expires_at"], condition=Q(status="active"), name="active_passes_by_expiry"
            ),
            models.Index(
                fields=["reservation"],
                condition=Q(reservation__isnull=False),
                name="reserved_passes",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(remaining_litres__range=(0, F("original_litres")))
                & Q(remaining_cost__gte=0),
                name="pass_balance_is_in_range",
            )
        ]

    def __str__(self) -> str:
        return f"{self.original_litres} L {self.get_grade_display()}"

    def save(self, **kwargs: Any) -> None:
        """Write `changed_at` with every change, since phones download passes by it."""
        if kwargs.get("update_fields"):
            kwargs["update_fields"] = [*kwargs["update_fields"], "changed_at"]
        super().save(**kwargs)

    @classmethod
    def save_all(cls, passes: Collection["FuelPass"], *, update_fields: list[str]) -> None:
        """Do `save` for each of `passes` in one statement."""
        for fuel_pass in passes:
            fuel_pass.changed_at = timezone.now()
        FastUpdateQuerySet(cls).fast_update(passes, [*update_fields, "changed_at"])

    @property
    def current_status(self) -> str:
        """`status`, or `expired` for an active pass that the expiry job has not reached yet."""
        if self.status == PassStatus.ACTIVE and self.expires_at <= timezone.now():
            return PassStatus.EXPIRED
        return self.status

    @property
    def is_usable(self) -> bool:
        return self.current_status == PassStatus.ACTIVE

    @property
    def is_refundable(self) -> bool:
        return self.refundable_until is not None and timezone.now() < self.refundable_until

    @property
    def refund_deadline(self) -> datetime | None:
        return self.refundable_until if self.is_refundable else None

    @property
    def is_assigned(self) -> bool:
        return bool(self.driver_phone)

    @property
    def current_reservation(self) -> "Reservation | None":
        is_current = self.reservation and self.reservation.expires_at > timezone.now()
        return self.reservation if is_current else None


class Reservation(BaseModel):
    """A code that a look-up accepted, and for which no fill is recorded yet.

    It holds its pass until `expires_at`. The row stays longer, for a fill that syncs late.
    """

    redemption_id = models.UUIDField(null=True)
    fuel_pass = models.ForeignKey(FuelPass, models.PROTECT, related_name="+", db_index=False)
    attendant = models.ForeignKey(User, models.PROTECT, related_name="+")
    station = models.ForeignKey(Station, models.PROTECT, related_name="+", db_index=False)
    expires_at = models.DateTimeField()
    # The driver's limits at the look-up, which apply to its fill even if it syncs later.
    fill_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    daily_limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    # The rest are the fields of its `PassCode`.
    code_key = models.CharField(max_length=32)
    code_version = models.PositiveIntegerField()
    shown_at = models.DateTimeField(null=True)
    limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    minute = models.PositiveIntegerField(null=True)
    session_id = models.UUIDField(null=True)

    def __str__(self) -> str:
        return f"Reservation of pass {self.fuel_pass_id}"


class DeviceKey(BaseModel):
    """The Ed25519 key with which one signed-in phone signs its codes."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # `session_id` stays after a sign-out, so that a fill which syncs later finds its restriction.
    session = models.ForeignKey(
        Session, models.DO_NOTHING, null=True, db_constraint=False, related_name="device_keys"
    )
    public_key = models.BinaryField(unique=True)
    revoked_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Device key {self.id}"


class RevocationReason(models.TextChoices):
    CLOSED = "closed"
    DRIVER_CHANGE = "driver_change"
    OWNER_REQUEST = "owner_request"
    SUSPENSION = "suspension"
    TRANSFER = "transfer"


class CodeRevocation(models.Model):
    """A code that was replaced, and whose code it was."""

    fuel_pass = models.ForeignKey(FuelPass, models.PROTECT, related_name="revocations")
    code_version = models.PositiveIntegerField()
    # Identifies the pass of a fill that is reported after the revocation.
    short_code = models.CharField(max_length=SHORT_CODE_LENGTH, db_default="")
    owner = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    reason = models.CharField(max_length=16, choices=RevocationReason)
    revoked_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["short_code"],
                opclasses=["varchar_pattern_ops"],
                name="revocations_by_code_prefix",
            )
        ]

    def __str__(self) -> str:
        return f"Code {self.code_version} of pass {self.fuel_pass_id}"


class RevocationListEntry(models.Model):
    """What attendants' devices download: the fingerprint of a code or device key, or an owner."""

    fingerprint = models.CharField(max_length=6, blank=True)
    owner_hash = models.CharField(max_length=16, blank=True)
    revoked_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        verbose_name_plural = "revocation list entries"

    def __str__(self) -> str:
        return self.fingerprint or self.owner_hash


class Debt(BaseModel):
    """Litres that an owner used and had not paid for."""

    owner = models.ForeignKey(User, models.PROTECT, related_name="debts")
    # The redemption or purchase that caused it.
    reference_id = models.UUIDField(unique=True)
    # The pass whose code the redemption used, which pays first.
    fuel_pass = models.ForeignKey(
        FuelPass, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The time of the redemption. Passes that have expired since then still pay the debt.
    filled_at = models.DateTimeField(null=True)
    grade = models.CharField(max_length=8, choices=Grade)
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    outstanding_litres = models.DecimalField(max_digits=12, decimal_places=1)

    class Meta:
        indexes = [models.Index(fields=["created_at"], name="debts_by_creation_time")]
        constraints = [
            models.CheckConstraint(
                condition=Q(outstanding_litres__range=(0, F("litres"))), name="debt_is_in_range"
            )
        ]

    def __str__(self) -> str:
        return f"{self.outstanding_litres} L {self.get_grade_display()} owed"


class SigningKey(models.Model):
    """An Ed25519 key. The private half is derived from `salt` and `OFFLINE_SIGNING_SECRET`."""

    id = models.SmallAutoField(primary_key=True)
    salt = models.BinaryField()
    public_key = models.BinaryField()
    active_from = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Signing key {self.pk}"

from decimal import Decimal
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel


class Station(BaseModel):
    name = models.CharField(max_length=80)
    brand = models.CharField(max_length=40, blank=True, help_text="The name on the canopy.")
    town = models.CharField(max_length=60)
    address = models.CharField(max_length=120)
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    grades = ArrayField(
        models.CharField(max_length=8, choices=Grade), blank=True, verbose_name="grades in stock"
    )
    grades_updated_at = models.DateTimeField(default=timezone.now)
    opens_at = models.TimeField(null=True, blank=True, help_text="Leave empty for 24 hours.")
    closes_at = models.TimeField(null=True, blank=True, help_text="Leave empty for 24 hours.")
    phone = models.CharField(max_length=16, blank=True, help_text="Shown to customers.")
    contact_email = models.EmailField(help_text="Receives conflicts and weekly statements.")
    max_unsynced_litres = models.DecimalField(
        max_digits=9,
        decimal_places=1,
        default=Decimal(1000),
        validators=[MinValueValidator(0)],
        help_text="The most that one device may dispense offline before it syncs.",
    )
    weekly_allowance_litres = models.DecimalField(
        max_digits=9,
        decimal_places=1,
        default=Decimal(120),
        validators=[MinValueValidator(0)],
        help_text="Offline litres a week that are paid before Zadza has recovered them.",
    )
    commission_per_litre = models.DecimalField(
        max_digits=8, decimal_places=4, default=Decimal(0), validators=[MinValueValidator(0)]
    )
    payment_days = models.PositiveSmallIntegerField(
        "days to pay",
        default=7,
        validators=[MaxValueValidator(90)],
        help_text="A statement is due this many days after its week ends.",
    )
    bank_name = models.CharField("bank", max_length=60, blank=True)
    bank_account_name = models.CharField("account name", max_length=80, blank=True)
    bank_account_number = models.CharField("account number", max_length=34, blank=True)
    active = models.BooleanField(default=True)
    deactivated_at = models.DateTimeField(null=True, editable=False)
    # Phones download the stations that changed since their last visit. List it in `update_fields`.
    changed_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(opens_at__isnull=True, closes_at__isnull=True)
                | Q(opens_at__isnull=False, closes_at__isnull=False),
                name="station_has_both_hours_or_neither",
                violation_error_message="Give both the opening and closing time, or neither.",
            )
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, **kwargs: Any) -> None:
        self.deactivated_at = None if self.active else self.deactivated_at or timezone.now()
        super().save(**kwargs)

    @property
    def payout_details(self) -> str:
        parts = [self.bank_account_name, self.bank_name, self.bank_account_number]
        return ", ".join(filter(None, parts))


class Price(BaseModel):
    grade = models.CharField(max_length=8, choices=Grade)
    price_per_litre = models.DecimalField(max_digits=8, decimal_places=4)
    effective_from = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(price_per_litre__gt=0),
                name="price_is_positive",
                violation_error_message="The price must be more than zero.",
            ),
            models.UniqueConstraint(fields=["grade", "effective_from"], name="one_price_at_a_time"),
        ]

    def __str__(self) -> str:
        return f"{self.get_grade_display()} at ${self.price_per_litre}"


class SalesPause(BaseModel):
    """While this row exists, the grade cannot be bought. Its passes still work."""

    grade = models.CharField(max_length=8, choices=Grade, unique=True)

    def __str__(self) -> str:
        return f"{self.get_grade_display()} sales paused"


class Invite(BaseModel):
    station = models.ForeignKey(Station, models.PROTECT, related_name="invites")
    code = models.CharField(max_length=10, unique=True)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Invite to {self.station}"


class AttendantAssignment(BaseModel):
    """One period of work at a station. It outlasts `User.station`, to judge late syncs."""

    user = models.ForeignKey(User, models.PROTECT, related_name="assignments")
    station = models.ForeignKey(Station, models.PROTECT, related_name="assignments")
    ended_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(ended_at__isnull=True), name="one_station_at_a_time"
            )
        ]

    def __str__(self) -> str:
        return f"{self.user} at {self.station}"


class ManagerAssignment(BaseModel):
    """While this row exists, the user manages the station in the app."""

    user = models.ForeignKey(
        User, models.PROTECT, related_name="manager_assignments", db_index=False
    )
    station = models.ForeignKey(Station, models.PROTECT, related_name="manager_assignments")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "station"], name="one_manager_assignment")
        ]

    def __str__(self) -> str:
        return f"{self.user} manages {self.station}"

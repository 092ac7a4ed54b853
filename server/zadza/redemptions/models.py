import json
from decimal import Decimal

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from zadza.accounts.models import Session, User
from zadza.common.choices import Grade
from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO, round_money
from zadza.common.references import format_reference
from zadza.passes.models import MAX_LABEL_LENGTH, FuelPass
from zadza.passes.token_format import hash_owner
from zadza.stations.models import Station


class RedemptionMode(models.TextChoices):
    ONLINE = "online"
    OFFLINE = "offline"


class RedemptionStatus(models.TextChoices):
    ACCEPTED = "accepted"
    REJECTED_CONFLICT = "rejected_conflict", "Conflict"
    REVERSED = "reversed"


class ConflictReason(models.TextChoices):
    INVALID_ITEM = "invalid_item", "The device sent an unreadable record"
    INVALID_TOKEN = "invalid_token", "The code was not a valid Zadza code"
    OUTSIDE_VALIDITY = "outside_validity", "The code was not valid offline at that time"
    ATTENDANT_REMOVED = "attendant_removed", "The attendant was not linked to the station"
    STATION_INACTIVE = "station_inactive", "Zadza had deactivated the station"
    LATE_REPORT = "late_report", "The device had connected since the fill, but sent it later"
    CODE_USED = "code_used", "The code had already paid for a fill"
    CODE_STALE = "code_stale", "The code was more than 10 minutes old"
    DEVICE_SIGNED_OUT = "device_signed_out", "The phone that showed the code was signed out"
    CODE_REPLACED = "code_replaced", "The code had been replaced"
    OWNER_SUSPENDED = "owner_suspended", "The owner’s account had been frozen or suspended"
    OWN_PASS = "own_pass", "The pass belongs to the attendant who recorded or sent the fill"
    OVER_OFFLINE_CAP = "over_offline_cap", "The fill was over the offline limit"
    OVER_LIMIT = "over_limit", "The fill was over the limit of the owner’s code, phone or driver"
    REFUSED_ONLINE = "refused_online", "The pass could not cover a fill that was started online"
    LITRES_UNAVAILABLE = "litres_unavailable", "The pass no longer had the litres"
    PASS_IN_USE = "pass_in_use", "The pass was in use at another pump when the fill arrived"


# With one of these, a fill that a token or a look-up authorized is a debt, with no review.
DEBT_REASONS = (ConflictReason.LITRES_UNAVAILABLE, ConflictReason.PASS_IN_USE)


class Resolution(models.TextChoices):
    CHARGED = "charged", "Charged to the owner"
    WRITTEN_OFF = "written_off", "Written off"
    DECLINED = "declined", "Not paid"


class HoldDecision(models.TextChoices):
    PAID = "paid"
    DECLINED = "declined", "Not paid"


# The redemptions whose litres the ledger records as dispensed.
IS_DISPENSED = Q(status=RedemptionStatus.ACCEPTED) | Q(
    status=RedemptionStatus.REJECTED_CONFLICT,
    resolution__in=[Resolution.CHARGED, Resolution.WRITTEN_OFF],
)
IS_PAYABLE = Q(payable_litres__gt=0)
IS_HELD = Q(held_litres__gt=0)
IS_OPEN_CONFLICT = Q(status=RedemptionStatus.REJECTED_CONFLICT, resolution="")
IS_AWAITING_REVIEW = ~Q(error="") & Q(reviewed_at=None)


class Redemption(models.Model):
    # The attendant's device generates the id, which makes every retry harmless.
    id = models.UUIDField(primary_key=True)
    # The pass, owner, grade and price are missing only when the code was unreadable.
    fuel_pass = models.ForeignKey(
        FuelPass, models.PROTECT, null=True, related_name="redemptions", verbose_name="pass"
    )
    owner = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    grade = models.CharField(max_length=8, choices=Grade, blank=True)
    price_per_litre = models.DecimalField(max_digits=8, decimal_places=4, null=True)
    station = models.ForeignKey(Station, models.PROTECT, related_name="redemptions", db_index=False)
    attendant = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    # The pass's balance after an accepted redemption, and after any debt that it then paid.
    remaining_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    # What the owner had paid for the litres of an accepted redemption.
    cost = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    pass_label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    # `PassCode.key`, and whether this redemption used that code up.
    code_key = models.CharField(max_length=32, blank=True)
    is_code_spent = models.BooleanField(default=False)
    # The most that the owner's code allowed, which also bounds a correction.
    limit_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    # The most that the token allowed, if the redemption was verified offline.
    offline_cap_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    # The owner's session whose phone showed the code.
    session_id = models.UUIDField(null=True)
    mode = models.CharField(max_length=8, choices=RedemptionMode)
    status = models.CharField(max_length=20, choices=RedemptionStatus)
    conflict_reason = models.CharField(max_length=20, choices=ConflictReason, blank=True)
    resolution = models.CharField(max_length=12, choices=Resolution, blank=True)
    # What the station is paid for now. `holds.py` sets this and the next three fields.
    payable_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    # The part of `payable_litres` that is unrecovered, and uses the station's weekly allowance.
    allowance_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    # Unrecovered litres beyond the allowance, which wait for Finance.
    held_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    hold_decision = models.CharField(max_length=8, choices=HoldDecision, blank=True)
    redeemed_at = models.DateTimeField()
    corrected_at = models.DateTimeField(null=True)
    # When the server recorded it, online or by sync.
    synced_at = models.DateTimeField()
    # When it was last recorded, corrected, resolved or reversed, or its payment changed.
    changed_at = models.DateTimeField()

    class Meta:
        verbose_name = "fill"
        indexes = [
            models.Index(fields=["attendant", "synced_at"], name="redemptions_by_attendant"),
            models.Index(fields=["owner", "synced_at"], name="redemptions_by_owner"),
            models.Index(fields=["station", "changed_at"], name="redemptions_by_station"),
            models.Index(fields=["synced_at"], name="redemptions_by_sync_time"),
            models.Index(
                fields=["synced_at"], condition=Q(status="reversed"), name="reversed_redemptions"
            ),
            models.Index(fields=["synced_at"], condition=IS_OPEN_CONFLICT, name="open_conflicts"),
            models.Index(fields=["synced_at"], condition=IS_HELD, name="held_redemptions"),
            models.Index(
                fields=["station", "synced_at"],
                condition=Q(allowance_litres__gt=0),
                name="redemptions_within_allowance",
            ),
            models.Index(fields=["station", "redeemed_at"], name="redemptions_by_fill_time"),
            models.Index(
                fields=["station", "synced_at"],
                condition=~Q(conflict_reason=""),
                name="conflicts_by_station",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(litres__gte=1), name="redemption_is_at_least_1_litre"
            ),
            models.CheckConstraint(
                condition=Q(payable_litres__range=(0, F("litres") - F("held_litres"))),
                name="payable_litres_are_in_range",
            ),
            models.UniqueConstraint(
                fields=["code_key"],
                condition=Q(is_code_spent=True),
                name="code_pays_for_one_redemption",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.litres} L {self.get_grade_display()}"

    @property
    def is_open_conflict(self) -> bool:
        return self.status == RedemptionStatus.REJECTED_CONFLICT and not self.resolution

    @property
    def is_decided(self) -> bool:
        """Whether an operator has decided what its station is paid."""
        return bool(self.hold_decision) or self.resolution == Resolution.DECLINED

    @property
    def charged_owner(self) -> User | None:
        """The owner, if their pass or a debt pays for it."""
        is_debt = self.resolution == Resolution.CHARGED and self.status != RedemptionStatus.REVERSED
        return self.owner if is_debt or self.status == RedemptionStatus.ACCEPTED else None

    @property
    def owner_hash(self) -> str | None:
        return hash_owner(self.owner_id) if self.owner_id else None

    @property
    def reference(self) -> str:
        return format_reference(self.id)

    @property
    def pump_value(self) -> Decimal | None:
        return round_money(self.litres * self.price_per_litre) if self.price_per_litre else None


class SyncRecord(models.Model):
    """One item of a sync, exactly as a device sent it."""

    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    station = models.ForeignKey(Station, models.PROTECT, related_name="+", db_index=False)
    # JSON as ASCII text, since PostgreSQL's JSON types refuse NUL and lone surrogates.
    payload = models.TextField()
    # A hash of `uploaded_by` and `payload`, so that a repeated item is stored once.
    digest = models.CharField(max_length=32, unique=True)
    # Why the item could not become a redemption. It is empty for one that did.
    error = models.TextField(blank=True)
    received_at = models.DateTimeField(default=timezone.now, db_index=True)
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["received_at"], condition=~Q(error=""), name="invalid_sync_records"
            )
        ]

    def __str__(self) -> str:
        return f"Sync record {self.pk}"

    @property
    def masked_payload(self) -> str:
        """`payload` without its pass code, which may still pay for a fill."""
        fields = json.loads(self.payload)
        if isinstance(fields, dict):
            fields.pop("passCode", None)
        return json.dumps(fields)


class DeviceContact(models.Model):
    """When an attendant's device reached the server, which bounds the times that it can claim."""

    session = models.OneToOneField(Session, models.CASCADE, primary_key=True, related_name="+")
    contacted_at = models.DateTimeField(default=timezone.now)
    previous_contact_at = models.DateTimeField(null=True)
    # The same two times, counting at most one contact in 24 hours.
    daily_contact_at = models.DateTimeField(default=timezone.now)
    previous_daily_contact_at = models.DateTimeField(null=True)
    # The time of the newest fill that it has synced. A device sends its oldest fill first.
    synced_until = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Contact at {self.contacted_at}"


class PumpCode(BaseModel):
    """What an attendant shows, so that a customer can scan it and offer a pass."""

    attendant = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    station = models.ForeignKey(Station, models.PROTECT, related_name="+", db_index=False)
    expires_at = models.DateTimeField()
    # The QR text that the customer offered.
    pass_code = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"Pump code of {self.station}"

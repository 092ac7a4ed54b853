from django.db import models
from django.db.models import Q

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.passes.models import FuelPass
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
    CODE_REPLACED = "code_replaced", "The owner had replaced the code"
    OWNER_SUSPENDED = "owner_suspended", "Zadza had suspended the owner’s account"
    OWN_PASS = "own_pass", "The pass belongs to the attendant"
    OVER_OFFLINE_CAP = "over_offline_cap", "The fill was over the offline limit"
    REFUSED_ONLINE = "refused_online", "The pass could not cover a fill that was started online"
    LITRES_UNAVAILABLE = "litres_unavailable", "The pass no longer had the litres"


class Resolution(models.TextChoices):
    CHARGED = "charged", "Charged to the owner"
    WRITTEN_OFF = "written_off", "Written off"
    DECLINED = "declined", "Not paid"


# The redemptions that dispensed ledger litres, and that the station is paid for.
IS_PAYABLE = Q(status=RedemptionStatus.ACCEPTED) | Q(
    status=RedemptionStatus.REJECTED_CONFLICT,
    resolution__in=[Resolution.CHARGED, Resolution.WRITTEN_OFF],
)
IS_OPEN_CONFLICT = Q(status=RedemptionStatus.REJECTED_CONFLICT, resolution="")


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
    # The pass's balance after an accepted redemption.
    remaining_litres = models.DecimalField(max_digits=12, decimal_places=1, null=True)
    mode = models.CharField(max_length=8, choices=RedemptionMode)
    status = models.CharField(max_length=20, choices=RedemptionStatus)
    conflict_reason = models.CharField(max_length=20, choices=ConflictReason, blank=True)
    resolution = models.CharField(max_length=12, choices=Resolution, blank=True)
    redeemed_at = models.DateTimeField()
    # When the server recorded it, online or by sync.
    synced_at = models.DateTimeField()
    # When it was last recorded, resolved or reversed.
    changed_at = models.DateTimeField()
    # False until its SMS, mail and live events are queued.
    is_announced = models.BooleanField(default=False)

    class Meta:
        verbose_name = "fill"
        indexes = [
            models.Index(fields=["attendant", "synced_at"], name="redemptions_by_attendant"),
            models.Index(fields=["station", "changed_at"], name="redemptions_by_station"),
            models.Index(fields=["synced_at"], name="redemptions_by_sync_time"),
            models.Index(
                fields=["synced_at"], condition=Q(status="reversed"), name="reversed_redemptions"
            ),
            models.Index(fields=["synced_at"], condition=IS_OPEN_CONFLICT, name="open_conflicts"),
            models.Index(
                fields=["synced_at"],
                condition=Q(is_announced=False),
                name="unannounced_redemptions",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(litres__gte=1), name="redemption_is_at_least_1_litre"
            )
        ]

    def __str__(self) -> str:
        return f"{self.litres} L {self.get_grade_display()}"

    @property
    def is_open_conflict(self) -> bool:
        return self.status == RedemptionStatus.REJECTED_CONFLICT and not self.resolution

    @property
    def owner_hash(self) -> str | None:
        return hash_owner(self.owner_id) if self.owner_id else None

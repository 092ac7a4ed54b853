from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from zadza.common.choices import Language
from zadza.common.models import BaseModel


class Role(models.TextChoices):
    MOTORIST = "motorist"
    ATTENDANT = "attendant"


class User(BaseModel):
    """A customer or attendant. Operators are Django's own users, and cannot hold fuel."""

    # Null once the account is deleted.
    phone = models.CharField(max_length=16, unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=60, blank=True)
    # Optional, and printed on receipts and statements.
    company_name = models.CharField(max_length=100, blank=True, default="")
    company_address = models.CharField(max_length=200, blank=True, default="")
    tax_number = models.CharField(max_length=30, blank=True, default="")
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    sms_receipts = models.BooleanField(default=True)
    station = models.ForeignKey(
        "stations.Station", models.PROTECT, null=True, blank=True, related_name="attendants"
    )
    is_suspended = models.BooleanField(default=False)

    is_authenticated = True

    class Meta:
        indexes = [
            models.Index(fields=["created_at"], name="users_by_creation_time"),
            models.Index(
                fields=["created_at"], condition=models.Q(is_suspended=True), name="suspended_users"
            ),
        ]

    def __str__(self) -> str:
        return self.display_name or self.phone or "Deleted account"

    @property
    def is_deleted(self) -> bool:
        return self.phone is None

    @property
    def role(self) -> Role:
        return Role.ATTENDANT if self.station_id else Role.MOTORIST


class Session(BaseModel):
    """One signed-in device. Deleting the row revokes its token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    device_name = models.CharField(max_length=80, blank=True)
    renewed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.device_name


class RestrictionReason(models.TextChoices):
    OTHER_SESSION = "other_session"
    PASSKEY = "passkey"
    DORMANT = "dormant"
    RECENT_SIGN_IN = "recent_sign_in"


class RestrictionQuerySet(models.QuerySet["Restriction"]):
    def filter_active(self) -> "RestrictionQuerySet":
        return self.filter(ends_at__gt=timezone.now())


class Restriction(BaseModel):
    """Limits a session that signed in by SMS alone.

    The row outlives its session, so that signing in again does not reset `used_litres`.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="restrictions")
    session = models.OneToOneField(Session, models.SET_NULL, null=True, related_name="restriction")
    reason = models.CharField(max_length=16, choices=RestrictionReason)
    ends_at = models.DateTimeField()
    used_litres = models.DecimalField(max_digits=12, decimal_places=1, default=0)

    objects = RestrictionQuerySet.as_manager()

    def __str__(self) -> str:
        return self.get_reason_display()


class OneTimeCode(models.Model):
    """The newest code sent to a number, and when the number asked for codes in the last day."""

    phone = models.CharField(max_length=16, primary_key=True)
    # Empty once the code is used.
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    sent_at = models.DateTimeField(default=timezone.now)
    request_times = ArrayField(models.DateTimeField(), default=list)

    def __str__(self) -> str:
        return f"Code sent at {self.sent_at}"


class Provider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"
    FACEBOOK = "facebook"


class LinkedIdentity(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="identities", db_index=False)
    provider = models.CharField(max_length=8, choices=Provider)
    subject = models.CharField(max_length=255)
    # Apple only: Apple requires its revocation when the account is deleted.
    refresh_token = models.TextField(blank=True)

    class Meta:
        verbose_name_plural = "linked identities"
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="identity_is_unique"),
            models.UniqueConstraint(fields=["user", "provider"], name="one_identity_per_provider"),
        ]

    def __str__(self) -> str:
        return self.get_provider_display()


class Passkey(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="passkeys")
    label = models.CharField(max_length=60)
    credential_id = models.BinaryField(unique=True)
    public_key = models.BinaryField()
    sign_count = models.PositiveBigIntegerField()
    last_used_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.label


class ChallengePurpose(models.TextChoices):
    IDENTITY_TICKET = "identity_ticket"
    NONCE = "nonce"
    PASSKEY_REGISTRATION = "passkey_registration"
    PASSKEY_SIGN_IN = "passkey_sign_in"


class Challenge(models.Model):
    """A random value that is accepted once. Using it deletes the row."""

    value = models.CharField(max_length=64, primary_key=True)
    purpose = models.CharField(max_length=20, choices=ChallengePurpose)
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="challenges")
    data = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.get_purpose_display()

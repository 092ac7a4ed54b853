from django.db import models
from django.utils import timezone

from zadza.common.choices import Language
from zadza.common.models import BaseModel
from zadza.notifications.models import OutboxMessage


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
    # Set with `is_suspended` when the customer, and not an operator, suspended the account.
    frozen_at = models.DateTimeField(null=True, blank=True)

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


class SignInMethod(models.TextChoices):
    PHONE = "phone"
    PASSKEY = "passkey"
    GOOGLE = "google"
    APPLE = "apple"
    FACEBOOK = "facebook"


class Session(BaseModel):
    """One signed-in device. Deleting the row revokes its token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    device_name = models.CharField(max_length=80, blank=True)
    # A random secret of one installation of the app. No response contains it.
    installation_id = models.UUIDField(null=True, blank=True)
    sign_in_method = models.CharField(max_length=8, choices=SignInMethod, blank=True)
    renewed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.device_name


class SignInAlert(BaseModel):
    """A sign-in that no other device has approved or revoked. `id` is that of its session.

    The row outlives the session, so that signing out does not hide the sign-in from the owner.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="sign_in_alerts")
    device_name = models.CharField(max_length=80, blank=True)
    sign_in_method = models.CharField(max_length=8, choices=SignInMethod)

    def __str__(self) -> str:
        return self.device_name


class SessionEndReason(models.TextChoices):
    SIGNED_OUT = "signed_out"
    REVOKED = "revoked"
    REVOKED_BY_NEW_PHONE = "revoked_by_new_phone"
    ACCOUNT_FROZEN = "account_frozen"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_DELETED = "account_deleted"


class EndedSession(BaseModel):
    """Tells a device why its token is refused. `id` is that of the deleted session."""

    user = models.ForeignKey(User, models.CASCADE, related_name="ended_sessions")
    reason = models.CharField(max_length=20, choices=SessionEndReason)
    renewed_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.get_reason_display()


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

    The row and its `session_id` outlive the session. A sign-out therefore resets no `used_litres`,
    and frees no request in progress and no fill that is recorded later.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="restrictions")
    session = models.OneToOneField(
        Session, models.DO_NOTHING, null=True, db_constraint=False, related_name="restriction"
    )
    reason = models.CharField(max_length=16, choices=RestrictionReason)
    ends_at = models.DateTimeField()
    used_litres = models.DecimalField(max_digits=12, decimal_places=1, default=0)

    objects = RestrictionQuerySet.as_manager()

    def __str__(self) -> str:
        return self.get_reason_display()


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    NEW_NUMBER = "new_number"
    OLD_NUMBER = "old_number"
    DELETION = "deletion"


class Destination(models.TextChoices):
    LOCAL = "local"
    FOREIGN = "foreign"


class SmsCode(BaseModel):
    """A one-time code. Only a number's newest code for a purpose is accepted."""

    phone = models.CharField(max_length=16)
    destination = models.CharField(max_length=7, choices=Destination)
    purpose = models.CharField(max_length=10, choices=CodePurpose)
    # Empty if no SMS was sent because `is_for_customers_only` is set and the number has no account.
    code_hash = models.CharField(max_length=64)
    is_for_customers_only = models.BooleanField(default=False)
    client_address = models.TextField()
    # Null once the outbox has deleted the message.
    message = models.ForeignKey(OutboxMessage, models.SET_NULL, null=True, related_name="+")
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)
    # Of the latest wrong code and its request's `Idempotency-Key`.
    wrong_attempt_hash = models.CharField(max_length=64, db_default="")
    is_used = models.BooleanField(default=False)
    # The session that the code started.
    session = models.ForeignKey(Session, models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [
            models.Index(fields=["phone", "created_at"], name="sms_codes_by_phone"),
            models.Index(fields=["client_address", "created_at"], name="sms_codes_by_address"),
        ]

    def __str__(self) -> str:
        return f"Code sent at {self.created_at}"


class CodeBudget(models.Model):
    """One Harare day's codes to one destination. Locking the row orders the requests for them."""

    day = models.DateField()
    destination = models.CharField(max_length=7, choices=Destination)
    is_alert_sent = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["day", "destination"], name="one_code_budget_per_day")
        ]

    def __str__(self) -> str:
        return f"{self.destination} codes on {self.day}"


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
    # Set when a phone is reported lost, or the account is reinstated.
    is_blocked = models.BooleanField(default=False)
    # Of the request that linked it. A repeat of that request has an already used nonce.
    idempotency_key = models.CharField(max_length=128, blank=True, default="")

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
    # Set when a phone is reported lost, or the account is reinstated.
    is_blocked = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.label


class ChallengePurpose(models.TextChoices):
    IDENTITY_TICKET = "identity_ticket"
    NONCE = "nonce"
    PASSKEY_REGISTRATION = "passkey_registration"
    PASSKEY_SIGN_IN = "passkey_sign_in"
    # Not random: the hash of a request, which `sign_in_results.py` answers until it expires.
    SIGN_IN_RESULT = "sign_in_result"


class Challenge(models.Model):
    """A random value that is accepted once. Using it deletes the row."""

    value = models.CharField(max_length=64, primary_key=True)
    purpose = models.CharField(max_length=20, choices=ChallengePurpose)
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="challenges")
    data = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.get_purpose_display()

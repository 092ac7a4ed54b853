import re
from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.accounts.code_limits import RESEND_INTERVAL
from zadza.accounts.models import Role, Session, SignInAlert, SignInMethod, SmsCode, User
from zadza.accounts.one_time_codes import CODE_LENGTH, DeliveryStatus
from zadza.accounts.sessions import issue_token
from zadza.accounts.sign_in import Device
from zadza.common.choices import Language
from zadza.common.serializers import (
    ApiModelSerializer,
    ApiSerializer,
    PhoneField,
    SingleLineField,
    TimestampField,
)
from zadza.common.typed_text import normalize_digit_code


def parse_one_time_code(text: str) -> str:
    """Return the digits of a typed or pasted code. Raise ValueError with a user's message."""
    code = normalize_digit_code(text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"Enter the {CODE_LENGTH} digits from our SMS.")
    return code


class OneTimeCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        try:
            return parse_one_time_code(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None


class SendCodeSerializer(ApiSerializer):
    phone = PhoneField()
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH)


class CodeSentSerializer(ApiSerializer):
    code_id = serializers.UUIDField(source="id")
    resend_after_seconds = serializers.SerializerMethodField()

    def get_resend_after_seconds(self, sms_code: SmsCode) -> int:
        return RESEND_INTERVAL.seconds


class CodeDeliverySerializer(ApiSerializer):
    status = serializers.ChoiceField(DeliveryStatus.choices)


class DeviceSerializer(ApiSerializer):
    """Its validated data has one `device` in place of these two fields."""

    device_name = SingleLineField(max_length=80, allow_blank=True, default="")
    installation_id = serializers.UUIDField(
        required=False,
        help_text="A random secret that the app keeps. A sign-in replaces the session that has it.",
    )

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        values = super().to_internal_value(data)
        values["device"] = Device(values.pop("device_name"), values.pop("installation_id", None))
        return values


class VerifyCodeSerializer(DeviceSerializer):
    phone = PhoneField()
    code = OneTimeCodeField()
    language = serializers.ChoiceField(
        Language.choices, default=Language.ENGLISH, help_text="For a new account."
    )


class UserSerializer(ApiModelSerializer):
    phone = serializers.CharField()
    auth_providers = serializers.SerializerMethodField()
    role = serializers.ChoiceField(Role.choices)
    station_id = serializers.UUIDField(allow_null=True)
    station_name = serializers.CharField(source="station.name", allow_null=True)

    class Meta:
        model = User
        read_only_fields = ["display_name", "sms_receipts", "language"]
        fields = [
            "id",
            "phone",
            *read_only_fields,
            "auth_providers",
            "role",
            "station_id",
            "station_name",
            "created_at",
        ]

    def get_auth_providers(self, user: User) -> list[str]:
        """The methods that can sign in now."""
        identities = user.identities.filter(is_blocked=False).order_by("provider")
        has_passkey = user.passkeys.filter(is_blocked=False).exists()
        providers = identities.values_list("provider", flat=True)
        return ["phone", *providers, *(["passkey"] if has_passkey else [])]


class SignInSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()


def build_sign_in_result(session: Session) -> dict[str, Any]:
    return {"token": issue_token(session), "user": session.user}


class SessionSerializer(ApiModelSerializer):
    sign_in_method = serializers.ChoiceField(
        SignInMethod.choices, allow_blank=True, help_text="Empty if it was not recorded."
    )
    is_current = serializers.SerializerMethodField()
    restricted_until = serializers.SerializerMethodField()
    renewed_at = TimestampField(help_text="The first request on the latest day of use.")

    class Meta:
        model = Session
        read_only_fields = ["device_name"]
        fields = [
            "id",
            *read_only_fields,
            "sign_in_method",
            "is_current",
            "restricted_until",
            "created_at",
            "renewed_at",
        ]

    def get_is_current(self, session: Session) -> bool:
        return session == self.context["request"].auth

    @extend_schema_field(TimestampField(allow_null=True))
    def get_restricted_until(self, session: Session) -> datetime | None:
        restriction = getattr(session, "restriction", None)
        return restriction.ends_at if restriction and restriction.ends_at > timezone.now() else None


class SignInAlertSerializer(ApiModelSerializer):
    has_ended = serializers.BooleanField(help_text="The session has signed out.")
    restricted_until = TimestampField(allow_null=True)

    class Meta:
        model = SignInAlert
        read_only_fields = ["id", "device_name", "sign_in_method", "created_at"]
        fields = [*read_only_fields, "has_ended", "restricted_until"]

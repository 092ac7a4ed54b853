import re
from typing import Any

from rest_framework import serializers

from zadza.accounts.models import Role, User
from zadza.accounts.one_time_codes import CODE_LENGTH
from zadza.common.choices import Language
from zadza.common.serializers import ApiSerializer, PhoneField, SingleLineField, TimestampField


class OneTimeCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
            raise serializers.ValidationError(f"Enter the {CODE_LENGTH} digits from our SMS.")
        return code


class SendCodeSerializer(ApiSerializer):
    phone = PhoneField()
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH)


class CodeSentSerializer(ApiSerializer):
    resend_after_seconds = serializers.IntegerField()


class DeviceNameSerializer(ApiSerializer):
    device_name = SingleLineField(max_length=80, allow_blank=True, default="")


class VerifyCodeSerializer(DeviceNameSerializer):
    phone = PhoneField()
    code = OneTimeCodeField()


class UserSerializer(ApiSerializer):
    id = serializers.UUIDField()
    phone = serializers.CharField()
    display_name = serializers.CharField(allow_blank=True)
    auth_providers = serializers.SerializerMethodField()
    role = serializers.ChoiceField(Role.choices)
    station_id = serializers.UUIDField(allow_null=True)
    station_name = serializers.CharField(source="station.name", allow_null=True)
    sms_receipts = serializers.BooleanField()
    language = serializers.ChoiceField(Language.choices)
    created_at = TimestampField()

    def get_auth_providers(self, user: User) -> list[str]:
        providers = user.identities.order_by("provider").values_list("provider", flat=True)
        return ["phone", *providers, *(["passkey"] if user.passkeys.exists() else [])]


class SignInSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()

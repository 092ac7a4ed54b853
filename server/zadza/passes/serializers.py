import re

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.serializers import (
    ApiSerializer,
    ChoiceListField,
    LitresField,
    MoneyField,
    SingleLineField,
    TimestampField,
)
from zadza.passes.models import MAX_LABEL_LENGTH, PassStatus
from zadza.passes.token_format import is_valid_device_key

PAGE_SIZE = 100


class ReservationSerializer(ApiSerializer):
    station_name = serializers.CharField(source="station.name")
    reserved_at = TimestampField(source="created_at")
    expires_at = TimestampField()


class PassSerializer(ApiSerializer):
    # It renders a `PassWithCodes`.
    id = serializers.UUIDField(source="fuel_pass.id")
    grade = serializers.ChoiceField(Grade.choices, source="fuel_pass.grade")
    status = serializers.ChoiceField(PassStatus.choices, source="fuel_pass.current_status")
    original_litres = LitresField(source="fuel_pass.original_litres")
    remaining_litres = LitresField(source="fuel_pass.remaining_litres")
    remaining_cost = MoneyField(source="fuel_pass.remaining_cost")
    parent_ids = serializers.ListField(child=serializers.UUIDField(), source="fuel_pass.parent_ids")
    short_code = serializers.CharField(allow_null=True, help_text="It pays for one fill.")
    short_code_minute = serializers.IntegerField(
        allow_null=True, help_text="The epoch minute of `shortCode`. Earlier ones may be spent."
    )
    offline_token = serializers.CharField(
        source="token.text", allow_null=True, help_text="Null until the session has a device key."
    )
    offline_cap_litres = LitresField(source="token.cap_litres", allow_null=True)
    offline_valid_until = TimestampField(source="token.valid_until", allow_null=True)
    reservation = ReservationSerializer(source="fuel_pass.current_reservation", allow_null=True)
    refundable_until = TimestampField(source="fuel_pass.refund_deadline", allow_null=True)
    expires_at = TimestampField(source="fuel_pass.expires_at")
    created_at = TimestampField(source="fuel_pass.created_at")
    label = serializers.CharField(source="fuel_pass.label", allow_blank=True)  # type: ignore[assignment]


@extend_schema_field(str)
class IdListField(serializers.ListField):
    """A query parameter with comma-separated ids."""

    child = serializers.UUIDField()

    def to_internal_value(self, data: str) -> list:  # type: ignore[override]
        return super().to_internal_value(data.split(","))


class PassQuerySerializer(ApiSerializer):
    status = ChoiceListField(PassStatus.values, required=False)
    ids = IdListField(required=False, max_length=PAGE_SIZE, help_text="Comma-separated.")


class PassChangesQuerySerializer(ApiSerializer):
    cursor = TimestampField(required=False)


class PassChangesSerializer(ApiSerializer):
    results = PassSerializer(many=True)
    removed_ids = serializers.ListField(child=serializers.UUIDField())
    cursor = TimestampField()
    is_complete = serializers.BooleanField(help_text="If false, download the whole list again.")
    is_new_wallet = serializers.BooleanField(help_text="True if the user has never owned a pass.")


class LabelSerializer(ApiSerializer):
    label = SingleLineField(max_length=MAX_LABEL_LENGTH, allow_blank=True)  # type: ignore[assignment]


class SplitSerializer(ApiSerializer):
    portions = serializers.ListField(child=LitresField())


class SplitResultSerializer(ApiSerializer):
    passes = PassSerializer(many=True)


class MergeSerializer(ApiSerializer):
    pass_ids = serializers.ListField(child=serializers.UUIDField())


def validate_device_key(text: str) -> None:
    if not re.fullmatch("[0-9a-fA-F]{64}", text) or not is_valid_device_key(bytes.fromhex(text)):
        raise serializers.ValidationError("Send an Ed25519 public key as 64 hexadecimal digits.")


class DeviceKeySerializer(ApiSerializer):
    public_key = serializers.CharField(
        validators=[validate_device_key], help_text="An Ed25519 key in hexadecimal."
    )


class ShortCodeSecretSerializer(ApiSerializer):
    short_code_secret = serializers.CharField(help_text="32 bytes in hexadecimal.")

import re
from typing import Any

from rest_framework import serializers

from zadza.activity.serializers import MonthField
from zadza.common.choices import Grade
from zadza.common.serializers import (
    ApiSerializer,
    LitresField,
    PhoneField,
    SingleLineField,
    TimestampField,
)
from zadza.fleets.batches import MAX_BATCH_ROW_COUNT, BatchRow
from zadza.fleets.models import MAX_NAME_LENGTH, MAX_PLATE_LENGTH, AssignmentStatus, BatchKind
from zadza.transfers.models import TransferStatus

OUTCOME_STATUSES = sorted({*AssignmentStatus.values, *TransferStatus.values})


class PlateField(SingleLineField):
    """`abc-1234` becomes `ABC 1234`."""

    def to_internal_value(self, data: Any) -> str:
        plate = " ".join(super().to_internal_value(data).upper().replace("-", " ").split())
        if not re.fullmatch(rf"[A-Z0-9 ]{{0,{MAX_PLATE_LENGTH}}}", plate):
            raise serializers.ValidationError(
                f"Use up to {MAX_PLATE_LENGTH} letters and digits, such as AFG 4821."
            )
        return plate


class RecipientSerializer(ApiSerializer):
    id = serializers.UUIDField(read_only=True)
    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    phone = PhoneField()
    plate = PlateField(allow_blank=True, default="")
    is_removed = serializers.BooleanField(read_only=True)


class FleetSerializer(ApiSerializer):
    recipient_count = serializers.IntegerField()
    driver_count = serializers.IntegerField(help_text="Drivers who have litres left.")
    left_litres = LitresField()


class DriverSerializer(RecipientSerializer):
    assigned_litres = LitresField()
    used_litres = LitresField()
    left_litres = LitresField()


class DriverPassSerializer(ApiSerializer):
    id = serializers.UUIDField(source="fuel_pass.id")
    grade = serializers.ChoiceField(Grade.choices, source="fuel_pass.grade")
    original_litres = LitresField(source="litres")
    remaining_litres = LitresField(source="fuel_pass.remaining_litres")
    short_code = serializers.CharField(source="fuel_pass.short_code")
    expires_at = TimestampField(source="fuel_pass.expires_at")


class DriverDetailSerializer(ApiSerializer):
    driver = DriverSerializer()
    passes = DriverPassSerializer(many=True)


class DriverRedemptionSerializer(ApiSerializer):
    id = serializers.UUIDField()
    station_name = serializers.CharField(source="station.name")
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()
    redeemed_at = TimestampField()


class DriverStatementQuerySerializer(ApiSerializer):
    month = MonthField()


class BatchRowSerializer(ApiSerializer):
    recipient_id = serializers.UUIDField()
    litres = LitresField()

    def validate(self, attrs: dict[str, Any]) -> BatchRow:
        return BatchRow(**attrs)


class SendBatchSerializer(ApiSerializer):
    kind = serializers.ChoiceField(BatchKind.choices)
    grade = serializers.ChoiceField(Grade.choices)
    rows: serializers.ListSerializer = serializers.ListSerializer(
        child=BatchRowSerializer(),
        allow_empty=False,
        max_length=MAX_BATCH_ROW_COUNT,
        error_messages={
            "empty": "Choose at least one recipient.",
            "max_length": "Choose up to {max_length} recipients at a time.",
        },
    )


class BatchSerializer(ApiSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(BatchKind.choices)
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()
    recipient_count = serializers.IntegerField()
    source_pass_ids = serializers.ListField(child=serializers.UUIDField())
    created_at = TimestampField()


class RecipientOutcomeSerializer(ApiSerializer):
    recipient = RecipientSerializer()
    litres = LitresField()
    left_litres = LitresField(help_text="0 for a gift.")
    status = serializers.ChoiceField(OUTCOME_STATUSES)
    pass_id = serializers.UUIDField()


class BatchDetailSerializer(ApiSerializer):
    batch = BatchSerializer()
    outcomes = RecipientOutcomeSerializer(many=True)

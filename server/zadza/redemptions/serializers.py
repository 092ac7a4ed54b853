from datetime import UTC, datetime

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.quantities import MIN_LITRES
from zadza.common.serializers import ApiSerializer, LitresField, TimestampField
from zadza.passes.models import FuelPass
from zadza.passes.token_format import hash_owner
from zadza.redemptions.models import ConflictReason, RedemptionMode, RedemptionStatus, Resolution
from zadza.redemptions.sync import MAX_BATCH_SIZE

# Near the ends of the calendar, a time overflows when it is converted to another time zone.
TIME_RANGE_VALIDATORS = [
    MinValueValidator(datetime(1900, 1, 1, tzinfo=UTC)),
    MaxValueValidator(datetime(3000, 1, 1, tzinfo=UTC)),
]


class LookupSerializer(ApiSerializer):
    pass_code = serializers.CharField(max_length=1000, help_text="The QR text or the short code.")


class LookupResultSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    remaining_litres = LitresField()
    driver_plate = serializers.CharField(allow_blank=True)
    # A device counts a queued redemption against the offline caps by these two fields.
    pass_id = serializers.UUIDField(source="id")
    owner_hash = serializers.SerializerMethodField()

    def get_owner_hash(self, fuel_pass: FuelPass) -> str:
        return hash_owner(fuel_pass.owner_id)


class RedeemSerializer(LookupSerializer):
    id = serializers.UUIDField()
    litres = LitresField(
        min_value=MIN_LITRES, error_messages={"min_value": "A fill must be at least 1 L."}
    )


class SyncItemSerializer(RedeemSerializer):
    redeemed_at = TimestampField(validators=TIME_RANGE_VALIDATORS)
    mode = serializers.ChoiceField(RedemptionMode.choices, required=False)
    station_id = serializers.UUIDField(required=False, allow_null=True)
    reversed_at = TimestampField(required=False, allow_null=True)


@extend_schema_field(SyncItemSerializer)
class UnvalidatedSyncItemField(serializers.DictField):
    """The view validates each item alone, so that a bad one cannot block its batch."""


class SyncSerializer(ApiSerializer):
    redemptions = serializers.ListField(
        child=UnvalidatedSyncItemField(),
        max_length=MAX_BATCH_SIZE,
        error_messages={"max_length": "Send at most {max_length} fills in one batch."},
    )


class SyncResultSerializer(ApiSerializer):
    id = serializers.CharField()
    status = serializers.ChoiceField(RedemptionStatus.choices)
    synced_at = TimestampField()
    conflict_reason = serializers.ChoiceField(ConflictReason.choices, allow_blank=True, default="")
    resolution = serializers.ChoiceField(Resolution.choices, allow_blank=True, default="")
    pass_id = serializers.UUIDField(source="fuel_pass_id", allow_null=True)
    owner_hash = serializers.CharField(allow_null=True)


class SyncResultsSerializer(ApiSerializer):
    results = SyncResultSerializer(many=True)


class RedemptionSerializer(SyncResultSerializer):
    station_id = serializers.UUIDField()
    station_name = serializers.CharField(source="station.name")
    attendant_id = serializers.UUIDField()
    grade = serializers.ChoiceField(Grade.choices, allow_blank=True)
    litres = LitresField()
    remaining_litres = LitresField(allow_null=True)
    mode = serializers.ChoiceField(RedemptionMode.choices)
    redeemed_at = TimestampField()

import json
from datetime import UTC, datetime
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.quantities import MIN_LITRES
from zadza.common.serializers import (
    ApiSerializer,
    LitresField,
    MoneyField,
    PriceField,
    TimestampField,
)
from zadza.fleets.driver_serializers import DriverTermsSerializer
from zadza.ledger.models import EntryKind
from zadza.passes.token_format import hash_owner
from zadza.redemptions.limits import LimitSource
from zadza.redemptions.models import ConflictReason, RedemptionMode, RedemptionStatus, Resolution
from zadza.redemptions.online import Lookup
from zadza.redemptions.sync import MAX_BATCH_SIZE
from zadza.redemptions.sync_items import ReceivedItem, SyncItem

MAX_LOOKUP_ITEM_COUNT = 20
MAX_ODOMETER_KM = 9_999_999


class DeviceTimeField(TimestampField):
    """Near the ends of the calendar, a time overflows when it is converted to another zone."""

    default_validators = [
        MinValueValidator(datetime(1900, 1, 1, tzinfo=UTC)),
        MaxValueValidator(datetime(3000, 1, 1, tzinfo=UTC)),
    ]


class PassCodeSerializer(ApiSerializer):
    pass_code = serializers.CharField(max_length=1000, help_text="The QR text or the short code.")


class CorrectionSerializer(ApiSerializer):
    litres = LitresField(
        min_value=MIN_LITRES, error_messages={"min_value": "A fill must be at least 1 L."}
    )


class RedeemSerializer(PassCodeSerializer, CorrectionSerializer):
    id = serializers.UUIDField()
    odometer_km = serializers.IntegerField(
        required=False, allow_null=True, min_value=0, max_value=MAX_ODOMETER_KM
    )


class SyncItemListSerializer(serializers.ListSerializer):
    def run_child_validation(self, data: Any) -> ReceivedItem:
        """Keep an invalid item with its error, so that it cannot block its batch."""
        try:
            return ReceivedItem(data, item=SyncItem(**super().run_child_validation(data)))
        except serializers.ValidationError as error:
            return ReceivedItem(data, error=json.dumps(error.detail))


class SyncItemSerializer(RedeemSerializer):
    redeemed_at = DeviceTimeField()
    mode = serializers.ChoiceField(RedemptionMode.choices, required=False)
    station_id = serializers.UUIDField(required=False, allow_null=True)
    attendant_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Who recorded it, if a colleague sends it."
    )
    scanned_at = DeviceTimeField(required=False, allow_null=True)
    corrected_at = DeviceTimeField(
        required=False, allow_null=True, help_text="When `litres` was last changed."
    )
    reversed_at = DeviceTimeField(required=False, allow_null=True)


class SyncSerializer(ApiSerializer):
    redemptions = SyncItemListSerializer(
        child=SyncItemSerializer(),
        max_length=MAX_BATCH_SIZE,
        error_messages={"max_length": "Send at most {max_length} fills in one batch."},
    )


class LookupSerializer(PassCodeSerializer):
    id = serializers.UUIDField(
        required=False, help_text="The id that the fill will have. It names the reservation."
    )
    queued_redemptions = SyncItemListSerializer(
        child=SyncItemSerializer(),
        required=False,
        max_length=MAX_LOOKUP_ITEM_COUNT,
        help_text="They are synced first, so that the balance includes them.",
    )


class LookupResultSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices, source="fuel_pass.grade")
    remaining_litres = LitresField(source="fuel_pass.remaining_litres")
    available_litres = LitresField(help_text="The most that this fill can be.")
    limited_by = serializers.ChoiceField(LimitSource.choices)
    price_per_litre = PriceField(allow_null=True)
    reserved_until = TimestampField()
    driver_plate = serializers.CharField(source="fuel_pass.driver_plate", allow_blank=True)
    driver_terms = DriverTermsSerializer(allow_null=True)
    requires_odometer = serializers.BooleanField()
    # A device counts a queued redemption against the offline caps by these two fields.
    pass_id = serializers.UUIDField(source="fuel_pass.id")
    owner_hash = serializers.SerializerMethodField()

    def get_owner_hash(self, lookup: Lookup) -> str:
        return hash_owner(lookup.fuel_pass.owner_id)


class OutcomeSerializer(ApiSerializer):
    id = serializers.CharField()
    reference = serializers.CharField()
    status = serializers.ChoiceField(RedemptionStatus.choices)
    conflict_reason = serializers.ChoiceField(ConflictReason.choices, allow_blank=True)
    resolution = serializers.ChoiceField(Resolution.choices, allow_blank=True)
    pass_id = serializers.UUIDField(source="fuel_pass_id", allow_null=True)
    owner_hash = serializers.CharField(allow_null=True)
    remaining_litres = LitresField(allow_null=True)
    price_per_litre = PriceField(allow_null=True)
    synced_at = TimestampField()


class PayoutSerializer(ApiSerializer):
    payable_litres = LitresField(help_text="What the station is paid for.")
    held_litres = LitresField(help_text="What waits for the customer's payment or for Finance.")


class SyncResultSerializer(OutcomeSerializer, PayoutSerializer):
    litres = LitresField(allow_null=True, help_text="Null for an `invalid_item`.")
    change_refusal = serializers.CharField(
        allow_blank=True, help_text="The code that refused the item's reversal or correction."
    )


class SyncResultsSerializer(ApiSerializer):
    results = SyncResultSerializer(many=True)


class BaseRedemptionSerializer(OutcomeSerializer):
    station_id = serializers.UUIDField()
    station_name = serializers.CharField(source="station.name")
    attendant_id = serializers.UUIDField()
    grade = serializers.ChoiceField(Grade.choices, allow_blank=True)
    litres = LitresField()
    mode = serializers.ChoiceField(RedemptionMode.choices)
    redeemed_at = TimestampField()
    corrected_at = TimestampField(allow_null=True)


class RedemptionSerializer(BaseRedemptionSerializer, PayoutSerializer):
    pass


class OwnerRedemptionSerializer(BaseRedemptionSerializer):
    station_name = serializers.CharField()
    pass_label = serializers.CharField(allow_blank=True)
    cost = MoneyField(allow_null=True, help_text="What the litres cost. Null for a conflict.")
    pump_value = MoneyField()
    owed_litres = LitresField()


class MovementSerializer(ApiSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(EntryKind.choices)
    litres = LitresField(help_text="The signed change to the balance.")
    at = TimestampField()
    redemption = OwnerRedemptionSerializer(allow_null=True)

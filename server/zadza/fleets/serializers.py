from typing import Any

from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.serializers import (
    ApiModelSerializer,
    ApiSerializer,
    LitresField,
    TimestampField,
)
from zadza.fleets.batches import MAX_BATCH_ROW_COUNT, BatchRow
from zadza.fleets.models import AssignmentStatus, Batch, BatchKind
from zadza.fleets.recipient_serializers import RecipientSerializer
from zadza.transfers.models import TransferStatus

OUTCOME_STATUSES = sorted({*AssignmentStatus.values, *TransferStatus.values})


class GradeBalanceSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()


class FleetSerializer(ApiSerializer):
    recipient_count = serializers.IntegerField()
    driver_count = serializers.IntegerField(help_text="Drivers who have litres left.")
    left_litres = LitresField()
    balances = GradeBalanceSerializer(many=True, help_text="`leftLitres` by grade.")
    recent_recipients = RecipientSerializer(many=True, help_text="Last sent to, but no drivers.")


class BatchRowSerializer(ApiSerializer):
    recipient_id = serializers.UUIDField()
    litres = LitresField()

    def validate(self, attrs: dict[str, Any]) -> BatchRow:
        return BatchRow(**attrs)


class BatchPlanSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    source_pass_id = serializers.UUIDField(
        required=False, help_text="Without it, the earliest expiry of the grade is used first."
    )
    rows: serializers.ListSerializer = serializers.ListSerializer(
        child=BatchRowSerializer(),
        allow_empty=False,
        max_length=MAX_BATCH_ROW_COUNT,
        error_messages={
            "empty": "Choose at least one recipient.",
            "max_length": "Choose up to {max_length} recipients at a time.",
        },
    )


class SendBatchSerializer(BatchPlanSerializer):
    kind = serializers.ChoiceField(BatchKind.choices)


class BatchSerializer(ApiModelSerializer):
    class Meta:
        model = Batch
        fields = [
            "id",
            "kind",
            "grade",
            "litres",
            "recipient_count",
            "source_pass_ids",
            "created_at",
        ]
        read_only_fields = fields


class RowPreviewSerializer(ApiSerializer):
    recipient_id = serializers.UUIDField()
    expires_at = TimestampField(help_text="The earliest expiry of the passes that supply the row.")


class BatchPreviewSerializer(ApiSerializer):
    rows = RowPreviewSerializer(many=True)
    fraction_litres = LitresField(help_text="A remainder under 1 L, which becomes credit.")


class RecipientOutcomeSerializer(ApiSerializer):
    recipient = RecipientSerializer()
    name = serializers.CharField(help_text="The recipient’s name when the batch was sent.")
    litres = LitresField()
    left_litres = LitresField(help_text="0 for a gift.")
    status = serializers.ChoiceField(OUTCOME_STATUSES)
    pass_id = serializers.UUIDField()
    claim_token = serializers.CharField(allow_null=True, help_text="Null for a driver pass.")


class BatchDetailSerializer(ApiSerializer):
    batch = BatchSerializer()
    outcomes = RecipientOutcomeSerializer(many=True)

from rest_framework import serializers

from zadza.common.serializers import ApiModelSerializer, ApiSerializer, MoneyField
from zadza.support.models import MAX_DESCRIPTION_LENGTH, Case, CaseStatus, CaseTopic, Payout
from zadza.support.payouts import MIN_PAYOUT_AMOUNT

RECEIPT_TOPICS = [topic.value for topic in CaseTopic if topic != CaseTopic.STATEMENT_LINE]


class CaseQuerySerializer(ApiSerializer):
    subject_id = serializers.UUIDField(required=False, help_text="The `refId` of a receipt.")


class ProblemReportSerializer(ApiSerializer):
    activity_id = serializers.IntegerField(min_value=1)
    topic = serializers.ChoiceField(RECEIPT_TOPICS)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)


class CaseSerializer(ApiModelSerializer):
    status = serializers.ChoiceField(CaseStatus.choices)
    activity_id = serializers.CharField(source="activity_entry_id", allow_null=True)
    description = serializers.CharField(allow_blank=True)
    answer = serializers.CharField(allow_blank=True)

    class Meta:
        model = Case
        fields = read_only_fields = [
            "id",
            "status",
            "topic",
            "description",
            "subject_id",
            "reference",
            "activity_id",
            "answer",
            "answered_at",
            "created_at",
        ]


class PayoutSerializer(ApiModelSerializer):
    amount = MoneyField(min_value=MIN_PAYOUT_AMOUNT)

    class Meta:
        model = Payout
        read_only_fields = [
            "id",
            "wallet_phone",
            "status",
            "payable_from",
            "payment_reference",
            "closed_at",
            "created_at",
        ]
        fields = ["amount", "method", *read_only_fields]

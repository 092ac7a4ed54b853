"""What a manager sees of statements and fills. No field may identify a customer or a pass."""

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.serializers import ApiModelSerializer, ApiSerializer, MoneyField
from zadza.managers.fields import PhoneEndingField
from zadza.managers.held_fills import (
    HeldFillOutcome,
    filter_statement_fills,
    get_outcome,
    list_held_fills,
)
from zadza.redemptions.models import Redemption
from zadza.settlements.models import StatementLine, StationStatement
from zadza.support.models import MAX_DESCRIPTION_LENGTH


class PayoutState(models.TextChoices):
    DUE = "due"
    PAID = "paid"
    # The total is negative, so a later statement deducts it.
    CARRIED = "carried"
    # The total is zero, so Finance makes no payment.
    NOTHING_DUE = "nothing_due"


class StationStatementSerializer(ApiModelSerializer):
    last_day = serializers.DateField()
    amount_due = MoneyField()
    state = serializers.SerializerMethodField()

    class Meta:
        model = StationStatement
        fields = read_only_fields = [
            "id",
            "week_start",
            "last_day",
            "state",
            "litres",
            "amount",
            "commission",
            "brought_forward_amount",
            "amount_due",
            "due_on",
            "paid_at",
            "payment_reference",
        ]

    @extend_schema_field(serializers.ChoiceField(PayoutState.choices))
    def get_state(self, statement: StationStatement) -> str:
        if statement.paid_at:
            return PayoutState.PAID
        if statement.amount_due == 0:
            return PayoutState.NOTHING_DUE
        return PayoutState.CARRIED if statement.amount_due < 0 else PayoutState.DUE


class StationStatementDetailSerializer(StationStatementSerializer):
    held_fill_count = serializers.SerializerMethodField()

    class Meta:
        model = StationStatement
        fields = read_only_fields = [*StationStatementSerializer.Meta.fields, "held_fill_count"]

    def get_held_fill_count(self, statement: StationStatement) -> int:
        return filter_statement_fills(list_held_fills(statement.station), statement).count()


class StationFillSerializer(ApiModelSerializer):
    reference = serializers.CharField()
    grade = serializers.ChoiceField(Grade.choices, allow_blank=True)
    attendant_name = serializers.CharField(source="attendant.display_name", allow_blank=True)
    attendant_phone_ending = PhoneEndingField(source="attendant.phone")

    class Meta:
        model = Redemption
        fields = read_only_fields = [
            "id",
            "reference",
            "grade",
            "litres",
            "price_per_litre",
            "attendant_name",
            "attendant_phone_ending",
            "redeemed_at",
        ]


class HeldFillSerializer(StationFillSerializer):
    outcome = serializers.SerializerMethodField()

    class Meta:
        model = Redemption
        fields = read_only_fields = [
            *StationFillSerializer.Meta.fields,
            "conflict_reason",
            "payable_litres",
            "outcome",
        ]

    @extend_schema_field(serializers.ChoiceField(HeldFillOutcome.choices))
    def get_outcome(self, redemption: Redemption) -> str:
        return get_outcome(redemption)


class HeldFillQuerySerializer(ApiSerializer):
    statement_id = serializers.UUIDField(required=False)


class StatementLineSerializer(ApiModelSerializer):
    fill = StationFillSerializer(source="redemption")
    case_id = serializers.UUIDField(allow_null=True, help_text="The manager's latest query.")

    class Meta:
        model = StatementLine
        fields = read_only_fields = [
            "id",
            "kind",
            "litres",
            "amount",
            "commission",
            "fill",
            "case_id",
        ]


class LineCaseSerializer(ApiSerializer):
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)

from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.activity.months import get_current_month
from zadza.activity.summaries import build_summary, get_counterparty_name
from zadza.common.choices import Grade
from zadza.common.pagination import build_page_serializer
from zadza.common.serializers import (
    ApiSerializer,
    ChoiceListField,
    LitresField,
    MoneyField,
    TimestampField,
)

SEND_STATUSES = ("pending", "claimed", "declined", "cancelled", "expired")
MONTH_PATTERN = r"^20[0-9]{2}-(0[1-9]|1[0-2])$"
# Totals also cover the months before the one requested, so output allows any year.
MONTH_SCHEMA = {"type": "string", "pattern": r"^[0-9]{4}-(0[1-9]|1[0-2])$"}


@extend_schema_field(MONTH_SCHEMA)
class MonthField(serializers.Field):
    """`2027-01` on the wire, and the `date` of the month's first day in Python."""

    _text_field = serializers.RegexField(
        MONTH_PATTERN, error_messages={"invalid": "Give the month as YYYY-MM, such as 2027-01."}
    )

    def to_internal_value(self, data: Any) -> date:
        return date.fromisoformat(f"{self._text_field.run_validation(data)}-01")

    def to_representation(self, value: date) -> str:
        return f"{value:%Y-%m}"


class ActivityQuerySerializer(ApiSerializer):
    type = ChoiceListField(ActivityType.values, source="types", required=False)
    grade = serializers.ChoiceField(Grade.choices, required=False)
    month = MonthField(required=False)
    ref_id = serializers.UUIDField(required=False)


class ActivityEntrySerializer(ApiSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(ActivityType.choices)
    ref_id = serializers.UUIDField()
    reference = serializers.CharField()
    receipt_number = serializers.CharField()
    summary = serializers.SerializerMethodField()
    grade = serializers.ChoiceField(Grade.choices, allow_blank=True)
    litres = LitresField(allow_null=True)
    amount = MoneyField(allow_null=True)
    counterparty_name = serializers.SerializerMethodField()
    is_reversed = serializers.BooleanField()
    send_status = serializers.ChoiceField(SEND_STATUSES, allow_null=True)
    details = serializers.DictField()
    at = TimestampField()

    def get_summary(self, entry: ActivityEntry) -> str:
        return build_summary(entry)

    def get_counterparty_name(self, entry: ActivityEntry) -> str | None:
        return get_counterparty_name(entry)


class TotalsQuerySerializer(ApiSerializer):
    last_month = MonthField(default=get_current_month)
    grade = serializers.ChoiceField(Grade.choices, required=False)


class SavingsSerializer(ApiSerializer):
    fill_count = serializers.IntegerField()
    pump_value = MoneyField()
    cost = MoneyField()
    saved = MoneyField(help_text="`pumpValue` less `cost`: negative after a fall in price.")


class MonthTotalsSerializer(SavingsSerializer):
    month = MonthField()
    spent = MoneyField()
    refunded = MoneyField()
    litres_bought = LitresField()
    litres_used = LitresField()


MonthTotalsPageSerializer = build_page_serializer(MonthTotalsSerializer)


class SellerSerializer(ApiSerializer):
    name = serializers.CharField()
    address = serializers.CharField(allow_blank=True)
    tax_number = serializers.CharField(allow_blank=True)


class ActivityStatementSerializer(ApiSerializer):
    id = serializers.UUIDField(read_only=True)
    month = MonthField()
    is_ready = serializers.BooleanField(read_only=True)

    def validate_month(self, month: date) -> date:
        if month > get_current_month():
            raise serializers.ValidationError("That month hasn’t started yet.")
        return month

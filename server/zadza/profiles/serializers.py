from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.accounts.models import User
from zadza.accounts.serializers import UserSerializer
from zadza.activity.serializers import SavingsSerializer
from zadza.activity.totals import calculate_savings
from zadza.common.choices import Grade, Language
from zadza.common.quantities import ZERO
from zadza.common.serializers import ApiSerializer, LitresField, MoneyField, SingleLineField
from zadza.credits.services import get_credit_balance
from zadza.passes.debts import sum_debts_by_grade
from zadza.profiles.deletion import BlockerType
from zadza.profiles.security import get_security_status
from zadza.profiles.security_serializers import SecurityStatusSerializer


class DebtSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()


class ProfileSerializer(UserSerializer):
    credit_balance = serializers.SerializerMethodField()
    debts = serializers.SerializerMethodField()
    is_manager = serializers.BooleanField(source="manager_assignments.exists", read_only=True)
    savings = serializers.SerializerMethodField()
    security = serializers.SerializerMethodField()

    class Meta(UserSerializer.Meta):
        company_fields = ["company_name", "company_address", "tax_number"]
        read_only_fields = [*UserSerializer.Meta.read_only_fields, *company_fields]
        fields = [
            *UserSerializer.Meta.fields,
            *company_fields,
            "credit_balance",
            "debts",
            "is_manager",
            "savings",
            "security",
        ]

    @extend_schema_field(MoneyField())
    def get_credit_balance(self, user: User) -> str:
        return f"{get_credit_balance(user.id):.2f}"

    @extend_schema_field(SavingsSerializer)
    def get_savings(self, user: User) -> dict[str, Any]:
        return SavingsSerializer(calculate_savings(user.id)).data

    @extend_schema_field(DebtSerializer(many=True))
    def get_debts(self, user: User) -> Any:
        return DebtSerializer(sum_debts_by_grade(user.id), many=True).data

    @extend_schema_field(SecurityStatusSerializer)
    def get_security(self, user: User) -> Any:
        status = get_security_status(self.context["request"].auth)
        return SecurityStatusSerializer(status, context=self.context).data


class UpdateProfileSerializer(ApiSerializer):
    display_name = SingleLineField(max_length=60, required=False)
    company_name = SingleLineField(max_length=100, allow_blank=True, required=False)
    company_address = SingleLineField(max_length=200, allow_blank=True, required=False)
    tax_number = SingleLineField(max_length=30, allow_blank=True, required=False)
    sms_receipts = serializers.BooleanField(required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class BlockerSerializer(ApiSerializer):
    type = serializers.ChoiceField(BlockerType.choices)
    id = serializers.UUIDField(allow_null=True, help_text="Of the purchase, payout or pass.")
    grade = serializers.ChoiceField(Grade.choices, allow_null=True)
    litres = LitresField(allow_null=True)
    amount = MoneyField(allow_null=True, help_text="A payout has it, and no grade or litres.")


class WaitingFuelSerializer(ApiSerializer):
    claim_token = serializers.CharField()
    grade = serializers.ChoiceField(Grade.choices, source="fuel_pass.grade")
    litres = LitresField()


class UnsettledPurchaseSerializer(ApiSerializer):
    id = serializers.UUIDField()
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()


class DeletionCheckSerializer(ApiSerializer):
    blockers = BlockerSerializer(many=True)
    incoming_transfers = WaitingFuelSerializer(many=True, help_text="They return to the senders.")
    unsettled_purchases = UnsettledPurchaseSerializer(
        many=True, help_text="Closed orders whose payment can still arrive."
    )
    credit_balance = MoneyField()


class DeleteAccountSerializer(ApiSerializer):
    confirmed_credit = MoneyField(default=ZERO, help_text="Must equal the credit balance.")


class SupportContactsSerializer(ApiSerializer):
    phone = serializers.CharField(allow_blank=True)
    email = serializers.CharField(allow_blank=True)
    privacy_policy_url = serializers.CharField(allow_blank=True)
    terms_url = serializers.CharField(allow_blank=True)

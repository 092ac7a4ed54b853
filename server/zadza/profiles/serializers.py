from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.accounts.models import User
from zadza.accounts.serializers import UserSerializer
from zadza.common.choices import Grade, Language
from zadza.common.quantities import ZERO
from zadza.common.serializers import ApiSerializer, LitresField, MoneyField, SingleLineField
from zadza.credits.services import get_credit_balance
from zadza.passes.debts import sum_debts_by_grade
from zadza.profiles.deletion import BlockerType


class DebtSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()


class ProfileSerializer(UserSerializer):
    credit_balance = serializers.SerializerMethodField()
    debts = serializers.SerializerMethodField()

    @extend_schema_field(MoneyField())
    def get_credit_balance(self, user: User) -> str:
        return f"{get_credit_balance(user.id):.2f}"

    @extend_schema_field(DebtSerializer(many=True))
    def get_debts(self, user: User) -> Any:
        return DebtSerializer(sum_debts_by_grade(user.id), many=True).data


class UpdateProfileSerializer(ApiSerializer):
    display_name = SingleLineField(max_length=60, required=False)
    sms_receipts = serializers.BooleanField(required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class BlockerSerializer(ApiSerializer):
    type = serializers.ChoiceField(BlockerType.choices)
    id = serializers.UUIDField(allow_null=True, help_text="Of the purchase or the pass.")
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()


class DeletionCheckSerializer(ApiSerializer):
    blockers = BlockerSerializer(many=True)
    credit_balance = MoneyField()


class DeleteAccountSerializer(ApiSerializer):
    confirmed_credit = MoneyField(default=ZERO, help_text="Must equal the credit balance.")


class SupportContactsSerializer(ApiSerializer):
    phone = serializers.CharField(allow_blank=True)
    email = serializers.CharField(allow_blank=True)
    privacy_policy_url = serializers.CharField(allow_blank=True)

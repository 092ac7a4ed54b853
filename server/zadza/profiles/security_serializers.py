from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.accounts.models import Provider, Restriction
from zadza.accounts.restrictions import get_remaining_allowance
from zadza.accounts.serializers import OneTimeCodeField, SignInAlertSerializer
from zadza.common.phones import PHONE_ENDING_LENGTH
from zadza.common.serializers import ApiModelSerializer, ApiSerializer, LitresField, PhoneField
from zadza.profiles.models import ScheduledChange

MAX_TOKEN_LENGTH = 1024


class RestrictionSerializer(ApiModelSerializer):
    remaining_litres = serializers.SerializerMethodField()

    class Meta:
        model = Restriction
        fields = ["reason", "ends_at", "remaining_litres"]

    @extend_schema_field(LitresField())
    def get_remaining_litres(self, restriction: Restriction) -> str:
        return f"{get_remaining_allowance(self.context['request'].auth.id) or 0:.1f}"


class ScheduledChangeSerializer(ApiModelSerializer):
    new_phone_ending = serializers.SerializerMethodField()

    class Meta:
        model = ScheduledChange
        fields = ["id", "kind", "new_phone_ending", "due_at"]

    def get_new_phone_ending(self, change: ScheduledChange) -> str:
        return change.new_phone[-PHONE_ENDING_LENGTH:]


class SecurityStatusSerializer(ApiSerializer):
    restriction = RestrictionSerializer(allow_null=True, help_text="Of the request's session.")
    unreviewed_sessions = SignInAlertSerializer(many=True)
    scheduled_changes = ScheduledChangeSerializer(many=True)
    blocked_providers = serializers.ListField(child=serializers.ChoiceField(Provider.choices))


class RevokedTokenSerializer(ApiSerializer):
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class NumberCodeSerializer(ApiSerializer):
    phone = PhoneField(help_text="The account's number, or the new one.")


class NumberChangeSerializer(ApiSerializer):
    phone = PhoneField()
    new_number_code = OneTimeCodeField()
    old_number_code = OneTimeCodeField(required=False)
    credential = serializers.DictField(
        required=False, help_text="A passkey's assertion, in place of `oldNumberCode`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("old_number_code") and not attrs.get("credential"):
            raise serializers.ValidationError({"oldNumberCode": "This field is required."})
        return attrs

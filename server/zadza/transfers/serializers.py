from rest_framework import serializers

from zadza.common.choices import Grade, Language
from zadza.common.serializers import (
    ApiSerializer,
    LitresField,
    PhoneField,
    SingleLineField,
    TimestampField,
)
from zadza.transfers.models import MAX_NAME_LENGTH, EndReason, TransferChannel, TransferStatus
from zadza.transfers.presentation import ViewerRole


class TransferSerializer(ApiSerializer):
    id = serializers.UUIDField(source="row.id")
    status = serializers.ChoiceField(TransferStatus.choices, source="row.current_status")
    end_reason = serializers.ChoiceField(EndReason.choices, allow_null=True)
    channel = serializers.ChoiceField(TransferChannel.choices, source="row.channel")
    viewer_role = serializers.ChoiceField(ViewerRole.choices)
    grade = serializers.ChoiceField(Grade.choices, source="row.fuel_pass.grade")
    litres = LitresField(source="row.litres")
    debt_litres = LitresField(help_text="The litres that paid, or would pay, the viewer’s debts.")
    pass_id = serializers.UUIDField(allow_null=True)
    pass_expires_at = TimestampField(source="row.fuel_pass.expires_at")
    sender_name = serializers.CharField(source="row.sender.display_name", allow_blank=True)
    recipient_name = serializers.CharField(
        source="recipient.display_name", allow_blank=True, allow_null=True
    )
    recipient_phone = serializers.CharField(allow_null=True)
    to_name = serializers.CharField(allow_null=True)
    to_phone = serializers.CharField(allow_null=True)
    to_phone_ending = serializers.CharField(source="row.to_phone_ending", allow_null=True)
    claim_token = serializers.CharField(source="row.claim_token")
    claim_url = serializers.CharField(source="row.claim_url")
    expires_at = TimestampField(source="row.expires_at")
    closed_at = TimestampField(source="row.closed_at", allow_null=True)
    created_at = TimestampField(source="row.created_at")


class SendSerializer(ApiSerializer):
    pass_id = serializers.UUIDField()
    litres = LitresField()
    to_phone = PhoneField(
        required=False, allow_null=True, help_text="Without it, anyone with the link can claim."
    )
    to_name = SingleLineField(
        required=False, max_length=MAX_NAME_LENGTH, help_text="Shown to the sender only."
    )
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="Of the SMS, if the number has no account."
    )

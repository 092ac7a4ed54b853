from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models
from rest_framework import serializers

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.serializers import ApiSerializer, LitresField, PhoneField, TimestampField
from zadza.transfers.models import Transfer, TransferChannel, TransferStatus

PHONE_ENDING_LENGTH = 3


class ViewerRole(models.TextChoices):
    """`RECIPIENT` can claim the transfer, or has claimed or declined it."""

    SENDER = "sender"
    RECIPIENT = "recipient"
    OTHER = "other"
    ANONYMOUS = "anonymous"


@dataclass(frozen=True)
class PresentedTransfer:
    """A transfer as `viewer` sees it. Only its sender learns who it went to."""

    row: Transfer
    viewer: User | None

    @property
    def viewer_role(self) -> ViewerRole:
        if self.viewer is None:
            return ViewerRole.ANONYMOUS
        if self.viewer.id == self.row.sender_id:
            return ViewerRole.SENDER
        if self.row.recipient_id:
            is_recipient = self.viewer.id == self.row.recipient_id
        else:
            is_recipient = self.row.is_addressed_to(self.viewer)
        return ViewerRole.RECIPIENT if is_recipient else ViewerRole.OTHER

    @property
    def pass_id(self) -> UUID | None:
        is_claimed = self.row.status == TransferStatus.CLAIMED
        is_claimant = is_claimed and self.viewer_role == ViewerRole.RECIPIENT
        return self.row.fuel_pass_id if self._is_sender or is_claimant else None

    @property
    def to_phone(self) -> str | None:
        return self.row.to_phone if self._is_sender and self.row.to_phone else None

    @property
    def to_phone_ending(self) -> str | None:
        return self.row.to_phone[-PHONE_ENDING_LENGTH:] or None

    @property
    def recipient(self) -> User | None:
        return self.row.recipient if self._is_sender else None

    @property
    def recipient_phone(self) -> str | None:
        """Stands in for the name of a recipient who has none."""
        return self.recipient.phone if self.recipient and not self.recipient.display_name else None

    @property
    def _is_sender(self) -> bool:
        return self.viewer_role == ViewerRole.SENDER


def serialize_transfer(transfer: Transfer, viewer: User | None) -> dict[str, Any]:
    return TransferSerializer(PresentedTransfer(transfer, viewer)).data


class TransferSerializer(ApiSerializer):
    id = serializers.UUIDField(source="row.id")
    status = serializers.ChoiceField(TransferStatus.choices, source="row.current_status")
    channel = serializers.ChoiceField(TransferChannel.choices, source="row.channel")
    viewer_role = serializers.ChoiceField(ViewerRole.choices)
    grade = serializers.ChoiceField(Grade.choices, source="row.fuel_pass.grade")
    litres = LitresField(source="row.litres")
    pass_id = serializers.UUIDField(allow_null=True)
    pass_expires_at = TimestampField(source="row.fuel_pass.expires_at")
    sender_name = serializers.CharField(source="row.sender.display_name", allow_blank=True)
    recipient_name = serializers.CharField(
        source="recipient.display_name", allow_blank=True, allow_null=True
    )
    recipient_phone = serializers.CharField(allow_null=True)
    to_phone = serializers.CharField(allow_null=True)
    to_phone_ending = serializers.CharField(allow_null=True)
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

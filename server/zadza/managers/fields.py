from rest_framework import serializers

from zadza.common.phones import PHONE_ENDING_LENGTH


class PhoneEndingField(serializers.CharField):
    """Distinguishes attendants who have no name. It is null for a deleted account."""

    def __init__(self, source: str) -> None:
        super().__init__(source=source, allow_null=True)

    def to_representation(self, value: str) -> str:
        return value[-PHONE_ENDING_LENGTH:]

from typing import Any

from rest_framework import serializers

from zadza.common.serializers import PhoneField

WALLET_COUNTRY_CODE = "+263"


class WalletPhoneField(PhoneField):
    def to_internal_value(self, data: Any) -> str:
        phone = super().to_internal_value(data)
        if not phone.startswith(WALLET_COUNTRY_CODE):
            raise serializers.ValidationError("A wallet needs a Zimbabwean mobile number.")
        return phone


class EmptyAsNullField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(allow_null=True)

    def to_representation(self, value: str) -> Any:
        return value or None


class EmptyAsNullChoiceField(serializers.ChoiceField):
    def __init__(self, choices: Any) -> None:
        super().__init__(choices, allow_null=True)

    def to_representation(self, value: str) -> Any:
        return value or None

from rest_framework import serializers

from zadza.common.pagination import build_page_serializer
from zadza.common.serializers import ApiSerializer
from zadza.purchases.fields import EmptyAsNullField, WalletPhoneField
from zadza.purchases.models import WALLET_METHODS, PaymentMethod


class WalletSerializer(ApiSerializer):
    method = serializers.ChoiceField([method.value for method in WALLET_METHODS])
    wallet_phone = WalletPhoneField()


class SavedMethodSerializer(ApiSerializer):
    id = serializers.UUIDField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    wallet_phone = EmptyAsNullField()
    card_brand = EmptyAsNullField()
    card_last_digits = EmptyAsNullField()
    is_default = serializers.BooleanField()


SavedMethodPageSerializer = build_page_serializer(SavedMethodSerializer)

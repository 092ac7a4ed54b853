from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.pagination import build_page_serializer
from zadza.common.quantities import parse_litres
from zadza.common.serializers import (
    ApiSerializer,
    LitresField,
    MoneyField,
    PriceField,
    TimestampField,
)
from zadza.common.typed_text import normalize_digit_code
from zadza.fleets.models import DeliveryMethod
from zadza.purchases.fields import EmptyAsNullChoiceField, EmptyAsNullField, WalletPhoneField
from zadza.purchases.models import DeliveryStatus, PaymentMethod, Purchase, PurchaseStatus
from zadza.purchases.ordering.limits import MIN_ORDER_LITRES
from zadza.purchases.ordering.next_actions import ActionType, get_next_action
from zadza.purchases.ordering.orders import MAX_BULK_ORDER_LITRES, MAX_ORDER_LITRES
from zadza.purchases.providers.base import FailureCode
from zadza.purchases.reconciliation.failure_reasons import find_failure_reason
from zadza.purchases.selectors import sum_repaid_litres


class WholeLitresField(serializers.IntegerField):
    def __init__(self, *, max_value: int) -> None:
        super().__init__(
            min_value=MIN_ORDER_LITRES,
            max_value=max_value,
            error_messages={
                "min_value": f"Buy at least {MIN_ORDER_LITRES} litres.",
                "max_value": f"Buy at most {max_value} litres at a time.",
            },
        )

    def to_internal_value(self, data: Any) -> int:
        try:
            litres = parse_litres(str(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None
        if litres != int(litres):
            raise serializers.ValidationError("Buy whole litres, such as 20.")
        return int(litres)


class ConfirmationSerializer(ApiSerializer):
    """What the buyer was shown before they confirmed."""

    expected_amount = MoneyField(required=False, help_text="The total, including credit.")
    expected_credit_amount = MoneyField(required=False)
    accept_unconfirmed = serializers.BooleanField(
        default=False, help_text="Order although an earlier payment can still go through."
    )


class BulkOrderSerializer(ConfirmationSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = WholeLitresField(max_value=MAX_BULK_ORDER_LITRES)


class OrderSerializer(ConfirmationSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = WholeLitresField(max_value=MAX_ORDER_LITRES)
    method = serializers.ChoiceField(
        PaymentMethod.choices, required=False, help_text="Required unless credit pays it all."
    )
    wallet_phone = WalletPhoneField(required=False, help_text="Required for a wallet.")
    saved_card_id = serializers.UUIDField(required=False)
    save_method = serializers.BooleanField(required=False)
    use_credit = serializers.BooleanField(required=False)
    recipient_id = serializers.UUIDField(required=False, help_text="Send the pass to this person.")


class OtpSerializer(ApiSerializer):
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        digits = normalize_digit_code(code)
        if not (digits.isascii() and digits.isdigit()):
            raise serializers.ValidationError("Enter the digits from the O’Mari SMS.")
        return digits


class NextActionSerializer(ApiSerializer):
    type = serializers.ChoiceField([action_type.value for action_type in ActionType])
    code = serializers.CharField(allow_null=True)
    qr_image = serializers.CharField(allow_null=True, help_text="A base64 image.")
    otp_reference = serializers.CharField(allow_null=True)
    url = serializers.CharField(allow_null=True, help_text="The InnBucks link or the card form.")
    return_url = serializers.CharField(allow_null=True)


class DeliverySerializer(ApiSerializer):
    """Where a purchase's pass goes. If a paid one's delivery failed, the buyer has the pass."""

    recipient_id = serializers.UUIDField()
    name = serializers.CharField(source="recipient_name")
    method = serializers.ChoiceField(DeliveryMethod.choices, source="delivery_method")
    status = serializers.ChoiceField(DeliveryStatus.choices, source="delivery_status")
    batch_id = serializers.UUIDField(source="delivery_batch_id", allow_null=True)


class PurchaseSerializer(ApiSerializer):
    id = serializers.UUIDField()
    reference = serializers.CharField()
    grade = serializers.ChoiceField(Grade.choices)
    litres = serializers.IntegerField()
    price_per_litre = PriceField()
    amount = MoneyField()
    credit_amount = MoneyField(help_text="The part of amount that credit pays.")
    charge_amount = MoneyField(help_text="The part of amount that the method pays.")
    currency = serializers.CharField()
    method = EmptyAsNullChoiceField(PaymentMethod.choices)
    wallet_phone = EmptyAsNullField()
    provider_ref = EmptyAsNullField()
    status = serializers.ChoiceField(PurchaseStatus.choices)
    pass_id = serializers.UUIDField(source="fuel_pass_id", allow_null=True)
    failure_code = EmptyAsNullChoiceField([failure_code.value for failure_code in FailureCode])
    failure_reason = serializers.SerializerMethodField()
    provider_reason = EmptyAsNullField()
    next_action = serializers.SerializerMethodField()
    delivery = serializers.SerializerMethodField()
    credited_amount = MoneyField(help_text="A payment that bought no pass and went to credit.")
    needs_review = serializers.BooleanField()
    is_rejected = serializers.BooleanField(help_text="A review returned the payment to its payer.")
    is_charged_back = serializers.BooleanField(help_text="The provider took the payment back.")
    repaid_litres = serializers.SerializerMethodField(help_text="What debts took from the pass.")
    created_at = TimestampField()
    expires_at = TimestampField()
    paid_at = TimestampField(allow_null=True)

    def get_failure_reason(self, purchase: Purchase) -> str | None:
        failure_reason = find_failure_reason(purchase)
        return failure_reason.english if failure_reason else None

    @extend_schema_field(LitresField())
    def get_repaid_litres(self, purchase: Purchase) -> str:
        return f"{sum_repaid_litres(purchase):.1f}"

    @extend_schema_field(DeliverySerializer(allow_null=True))
    def get_delivery(self, purchase: Purchase) -> Any:
        return DeliverySerializer(purchase).data if purchase.recipient_id else None

    @extend_schema_field(NextActionSerializer(allow_null=True))
    def get_next_action(self, purchase: Purchase) -> Any:
        next_action = get_next_action(purchase)
        return NextActionSerializer(next_action).data if next_action else None


class OfferedMethodSerializer(ApiSerializer):
    method = serializers.ChoiceField(PaymentMethod.choices)
    is_paused = serializers.BooleanField()
    is_failing = serializers.BooleanField(help_text="Paused until the provider answers again.")
    can_be_saved = serializers.BooleanField()


class GradeLimitSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    available_litres = serializers.IntegerField(help_text="The most that can be ordered now.")


class LastPurchaseSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = serializers.IntegerField()


class PreferredMethodSerializer(ApiSerializer):
    method = serializers.ChoiceField(PaymentMethod.choices)
    wallet_phone = EmptyAsNullField()
    saved_card_id = serializers.UUIDField(allow_null=True)


class BuyerDefaultsSerializer(ApiSerializer):
    limits = GradeLimitSerializer(many=True)
    last_purchase = LastPurchaseSerializer(allow_null=True)
    preferred_method = PreferredMethodSerializer(allow_null=True)
    takes_bank_transfers = serializers.BooleanField()


class BulkOrderResultSerializer(ApiSerializer):
    purchases = PurchaseSerializer(many=True)


OfferedMethodPageSerializer = build_page_serializer(OfferedMethodSerializer)

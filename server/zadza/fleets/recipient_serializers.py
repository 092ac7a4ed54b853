import re
from typing import Any

from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.quantities import MIN_LITRES
from zadza.common.serializers import (
    ApiModelSerializer,
    ApiSerializer,
    LitresField,
    PhoneField,
    SingleLineField,
    TimestampField,
)
from zadza.fleets.models import MAX_PLATE_LENGTH, Recipient
from zadza.transfers.models import MAX_NAME_LENGTH


class PlateField(SingleLineField):
    """`abc-1234` becomes `ABC 1234`."""

    def to_internal_value(self, data: Any) -> str:
        plate = " ".join(super().to_internal_value(data).upper().replace("-", " ").split())
        if not re.fullmatch(rf"[A-Z0-9 ]{{0,{MAX_PLATE_LENGTH}}}", plate):
            raise serializers.ValidationError(
                f"Use up to {MAX_PLATE_LENGTH} letters and digits, such as AFG 4821."
            )
        return plate


class LimitField(LitresField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_null=True, min_value=MIN_LITRES, **kwargs)


class LastSendSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = LitresField()
    at = TimestampField()


class RecipientSerializer(ApiModelSerializer):
    """A PUT keeps each optional field that it omits, except `plate`."""

    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    phone = PhoneField()
    plate = PlateField(allow_blank=True, default="")
    fill_limit_litres = LimitField()
    daily_limit_litres = LimitField()
    last_send = LastSendSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Recipient
        fields = [
            "id",
            "name",
            "phone",
            "plate",
            "delivery_method",
            "language",
            "is_driver",
            "fill_limit_litres",
            "daily_limit_litres",
            "requires_odometer",
            "is_removed",
            "last_send",
        ]
        read_only_fields = ["id", "is_removed"]
        validators: list[Any] = []

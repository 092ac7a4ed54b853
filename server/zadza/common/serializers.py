import unicodedata
from datetime import UTC
from decimal import Decimal
from typing import Any

from django.db import models
from rest_framework import serializers

from zadza.common.phones import parse_phone
from zadza.common.quantities import parse_litres


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer):
    """Fields are declared and validated in snake_case, and are camelCase on the wire."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = f"get_{name}"
            elif wire_name != name and field.source is None:
                field.source = name
            fields[wire_name] = field
        return fields


class LitresField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=1, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        try:
            return parse_litres(str(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None


class MoneyField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=2, **kwargs)


class PriceField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=8, decimal_places=4, **kwargs)


class TimestampField(serializers.DateTimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)


class ApiModelSerializer(ApiSerializer, serializers.ModelSerializer):
    """A `ModelSerializer` whose `Meta.fields` are camelCase on the wire, with times in UTC."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        try:
            return parse_phone(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from None


class SingleLineField(serializers.CharField):
    """A name or label: white space is collapsed and control characters are dropped."""

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        visible_text = "".join(char for char in text if char.isprintable() or char.isspace())
        line = " ".join(visible_text.split())
        if not line and not self.allow_blank:
            self.fail("blank")
        return line


class ChoiceListField(serializers.CharField):
    """A query parameter with one or more of `choices`, comma-separated."""

    def __init__(self, choices: list[str], **kwargs: Any) -> None:
        super().__init__(help_text=f"Comma-separated: {', '.join(choices)}.", **kwargs)
        self.choice_field = serializers.ChoiceField(choices)

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data).split(",")
        return [self.choice_field.to_internal_value(value.strip()) for value in values]


class ErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    details = serializers.DictField(required=False)

    def get_fields(self) -> dict[str, serializers.Field]:
        # `fields` is an attribute of every serializer, so it cannot be declared above.
        messages = serializers.DictField(child=serializers.CharField())
        return {**super().get_fields(), "fields": messages}

import re
from collections.abc import Callable
from datetime import time, timedelta
from decimal import Decimal
from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminSplitDateTimeWidget, UnfoldAdminTextInputWidget

from zadza.common.quantities import parse_litres
from zadza.common.times import parse_time_of_day
from zadza.common.typed_text import normalize_typed_text
from zadza.stations.phones import parse_station_phone
from zadza.stations.positions import parse_position

INVALID_DATE_MESSAGE = "Enter a real date with the day first, such as 31/01/2027."

_CURRENCY_PATTERN = re.compile(r"^(?:US\$|USD|\$) ?| ?(?:US\$|USD|\$)$", re.IGNORECASE)
# A comma is certain to separate thousands only if a decimal point follows.
_THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d)(?: (?=\d{3}\b)|,(?=\d{3}(?:,\d{3})*\.))")
_NUMBER_PATTERN = re.compile(r"([0-9]{1,9}|(?=[.,]))(?:([.,])([0-9]+))?")


class DollarsField(forms.DecimalField):
    """Accepts `1.60`, `1,60`, `.60`, `1.60 USD` and `$2,500.00`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget({"inputmode": "decimal"}), **kwargs)

    def to_python(self, value: Any) -> Any:
        return _parse_value(_parse_dollars, value)


class LitresField(forms.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget({"inputmode": "decimal"}), **kwargs)

    def to_python(self, value: Any) -> Any:
        return _parse_value(parse_litres, value)


class PositionField(forms.Field):
    widget = UnfoldAdminTextInputWidget

    def to_python(self, value: Any) -> Any:
        return _parse_value(parse_position, value)


class StationPhoneField(forms.Field):
    widget = UnfoldAdminTextInputWidget

    def to_python(self, value: Any) -> Any:
        return _parse_value(parse_station_phone, value) or ""


class TimeOfDayField(forms.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget, **kwargs)

    def prepare_value(self, value: Any) -> Any:
        return f"{value:%H:%M}" if isinstance(value, time) else value

    def to_python(self, value: Any) -> Any:
        return _parse_value(parse_time_of_day, value)


class DateAndTimeField(forms.SplitDateTimeField):
    """`24:00` is the end of the date."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminSplitDateTimeWidget, **kwargs)
        self.fields = (
            forms.DateField(required=False, error_messages={"invalid": INVALID_DATE_MESSAGE}),
            TimeOfDayField(required=False),
        )

    def clean(self, value: Any) -> Any:
        moment = super().clean(value)
        is_end_of_day = moment and moment.time() == time.min and value[1].strip().startswith("24")
        return moment + timedelta(days=1) if is_end_of_day else moment


def _parse_dollars(text: str) -> Decimal:
    number = _CURRENCY_PATTERN.sub("", normalize_typed_text(text))
    match = _NUMBER_PATTERN.fullmatch(_THOUSANDS_SEPARATOR_PATTERN.sub("", number))
    if match is None:
        raise ValueError("Enter dollars as a number, such as 1.60.")
    whole, separator, fraction = match.groups()
    if separator == "," and len(fraction) == 3:
        raise ValueError("Use a point for decimals, and no thousands separator.")
    return Decimal(f"{whole}.{fraction or 0}")


def _parse_value(parse_text: Callable[[str], Any], value: Any) -> Any:
    if value is None or not str(value).strip():
        return None
    try:
        return parse_text(str(value))
    except ValueError as error:
        raise forms.ValidationError(str(error)) from None

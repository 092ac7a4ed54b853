import re
from decimal import Decimal
from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.common.quantities import parse_litres

_DOLLARS_PATTERN = re.compile(r"(?:US\$|USD|\$)?\s*([0-9]{1,9})(?:([.,])([0-9]+))?", re.IGNORECASE)


class DollarsField(forms.DecimalField):
    """Accepts `1.60`, `1,60` and `$1.60`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget({"inputmode": "decimal"}), **kwargs)

    def to_python(self, value: Any) -> Any:
        text = str(value if value is not None else "").strip()
        if not text:
            return None
        match = _DOLLARS_PATTERN.fullmatch(text)
        if match is None:
            raise forms.ValidationError("Enter dollars as a number, such as 1.60.")
        whole, separator, fraction = match.groups()
        if separator == "," and len(fraction) == 3:
            raise forms.ValidationError("Use a point for decimals, and no thousands separator.")
        return Decimal(f"{whole}.{fraction or 0}")


class LitresField(forms.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(widget=UnfoldAdminTextInputWidget({"inputmode": "decimal"}), **kwargs)

    def to_python(self, value: Any) -> Any:
        if value in self.empty_values:
            return None
        try:
            return parse_litres(str(value))
        except ValueError as error:
            raise forms.ValidationError(str(error)) from None

from decimal import Decimal

import pytest

from tests.helpers import convert_to_full_width
from zadza.common.crockford import normalize_code
from zadza.common.phones import parse_phone
from zadza.common.quantities import parse_litres
from zadza.common.typed_text import normalize_digit_code


@pytest.mark.parametrize(
    "distort",
    [
        pytest.param(lambda text: f"{text}.", id="full stop"),
        pytest.param(lambda text: text.replace(" ", "\u202f"), id="narrow no-break spaces"),
        pytest.param(lambda text: f"\u202a{text}\u200b\u202c\r\n", id="invisible characters"),
        pytest.param(convert_to_full_width, id="full width"),
    ],
)
@pytest.mark.parametrize(
    ("parse", "text", "expected_value"),
    [
        (normalize_code, "7K4M0 Q2XH1", "7K4M0Q2XH1"),
        (normalize_digit_code, "482 913", "482913"),
        (parse_phone, "+263 77 123 4567", "+263771234567"),
        (parse_litres, "12.5 L", Decimal("12.5")),
    ],
)
def test_pasted_text_gives_the_same_value_as_plain_text(distort, parse, text, expected_value):
    assert parse(distort(text)) == expected_value

from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from zadza.common.phones import parse_phone
from zadza.common.quantities import allocate_cost, parse_litres, round_money


@pytest.mark.parametrize("text", ["12.5", "12,5", " 12.5 L", "12.5l", "12.50", "012,5 litres"])
def test_spellings_of_litres_are_equal(text):
    assert parse_litres(text) == Decimal("12.5")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("12.55", "one decimal place"),
        ("1,000", "thousands separator"),
        ("1.000", "thousands separator"),
        ("1e3", "as a number"),
        ("NaN", "as a number"),
        ("", "as a number"),
    ],
)
def test_ambiguous_litres_get_a_message(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_litres(text)


@pytest.mark.parametrize(
    "text",
    [
        "0771234567",
        "77 123 4567",
        "+263 (0)77 123-4567",
        "263771234567",
        "00263771234567",
        "\u202a+263\u00a077\u00a0123\u00a04567\u202c",
    ],
)
def test_spellings_of_a_phone_number_are_equal(text):
    assert parse_phone(text) == "+263771234567"


def test_foreign_number_is_accepted():
    assert parse_phone("+27 82 123 4567") == "+27821234567"


@pytest.mark.parametrize("text", ["07712345", "0242700000", "Tariro"])
def test_number_that_cannot_receive_sms_is_refused(text):
    with pytest.raises(ValueError, match="valid mobile number"):
        parse_phone(text)


def test_money_rounds_half_up():
    assert round_money(Decimal("7.625")) == Decimal("7.63")


@given(
    cost=st.decimals(0, 10_000, places=2),
    portions=st.lists(st.decimals(1, 1000, places=1), min_size=1, max_size=100),
)
def test_cost_shares_sum_to_the_cost(cost, portions):
    shares = allocate_cost(cost, portions)

    assert sum(shares) == cost
    assert min(shares) >= 0

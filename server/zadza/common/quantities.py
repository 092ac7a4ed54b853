"""Litres have 1 decimal place, money 2 and prices 4."""

import re
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from zadza.common.typed_text import normalize_typed_text

ZERO = Decimal(0)
CENT = Decimal("0.01")
MIN_LITRES = Decimal(1)

_LITRES_PATTERN = re.compile(r"([0-9]{1,7})(?:[.,]([0-9]*))?\s*(?:l|litres?|liters?)?", re.I)


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def calculate_cost_share(cost: Decimal, *, litres: Decimal, total_litres: Decimal) -> Decimal:
    """Return the part of `cost` that `litres` of `total_litres` carry."""
    return round_money(cost * litres / total_litres)


def allocate_cost(cost: Decimal, portions: Sequence[Decimal]) -> list[Decimal]:
    """Divide `cost` in proportion to `portions`, so that the shares sum to it exactly."""
    shares = []
    total_litres = sum(portions, ZERO)
    for litres in portions:
        share = calculate_cost_share(cost, litres=litres, total_litres=total_litres)
        shares.append(share)
        cost -= share
        total_litres -= litres
    return shares


def parse_litres(text: str) -> Decimal:
    """Parse `12.5`, `12,5` or `12.5 L`. Raise ValueError with a message for the user."""
    match = _LITRES_PATTERN.fullmatch(normalize_typed_text(text))
    if match is None:
        raise ValueError("Enter litres as a number, such as 20 or 12.5.")
    whole, fraction = match.group(1), match.group(2) or ""
    if len(fraction) == 3:
        raise ValueError("Enter litres without a thousands separator, such as 1000 or 12.5.")
    if fraction[1:].strip("0"):
        raise ValueError("Litres can have only one decimal place, such as 12.5.")
    return Decimal(f"{whole}.{fraction[:1] or 0}")


def format_litres(litres: Decimal) -> str:
    """Format for a sentence: `20 L`, `12.5 L`."""
    return f"{litres:.1f}".removesuffix(".0") + " L"


def format_money(amount: Decimal) -> str:
    return f"${amount:,.2f}"

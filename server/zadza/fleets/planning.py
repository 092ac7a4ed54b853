"""Decides which passes supply each recipient's litres. It reads and writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from zadza.common.errors import ConflictError
from zadza.common.quantities import ZERO, format_litres


@dataclass(frozen=True)
class Portion:
    source_index: int
    row_index: int
    litres: Decimal


def plan_portions(balances: Sequence[Decimal], amounts: Sequence[Decimal]) -> list[Portion]:
    """Cover each of `amounts` from `balances`, using up one balance before the next."""
    _require_total(sum(balances, ZERO), sum(amounts, ZERO))
    remaining_balances = list(balances)
    portions = []
    for row_index, amount in enumerate(amounts):
        outstanding_litres = amount
        for source_index, balance in enumerate(remaining_balances):
            if litres := min(balance, outstanding_litres):
                portions.append(Portion(source_index, row_index, litres))
                remaining_balances[source_index] -= litres
                outstanding_litres -= litres
    return portions


def _require_total(available_litres: Decimal, required_litres: Decimal) -> None:
    if required_litres > available_litres:
        raise ConflictError(
            "batch_exceeds_balance",
            f"You have only {format_litres(available_litres)} of this grade.",
            details={"availableLitres": f"{available_litres:.1f}"},
        )

"""Decides which pass supplies each recipient's litres. It reads and writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from zadza.common.errors import ConflictError
from zadza.common.quantities import MIN_LITRES, ZERO, format_litres


@dataclass(frozen=True)
class Portion:
    source_index: int
    row_index: int
    litres: Decimal


def plan_portions(balances: Sequence[Decimal], amounts: Sequence[Decimal]) -> list[Portion]:
    """Cover each of `amounts` from `balances`, in order, without merging any balances.

    Every portion, and every balance that is not used up, is at least `MIN_LITRES`.
    """
    _require_total(sum(balances, ZERO), sum(amounts, ZERO))
    remaining_balances = list(balances)
    portions = []
    for row_index, amount in enumerate(amounts):
        outstanding_litres = amount
        for source_index, balance in enumerate(remaining_balances):
            if litres := _calculate_portion(balance, outstanding_litres):
                portions.append(Portion(source_index, row_index, litres))
                remaining_balances[source_index] -= litres
                outstanding_litres -= litres
        if outstanding_litres:
            raise ConflictError(
                "batch_remainder_too_small",
                "This would leave less than 1 L on a pass. "
                "Change the litres a little, or merge your passes first.",
            )
    return portions


def _calculate_portion(balance: Decimal, outstanding_litres: Decimal) -> Decimal:
    """Return the most litres that leave each argument at 0 or at `MIN_LITRES` or more."""
    litres = min(balance, outstanding_litres)
    if ZERO < abs(balance - outstanding_litres) < MIN_LITRES:
        litres -= MIN_LITRES
    return litres if litres >= MIN_LITRES else ZERO


def _require_total(available_litres: Decimal, required_litres: Decimal) -> None:
    if required_litres > available_litres:
        raise ConflictError(
            "batch_exceeds_balance",
            f"You have only {format_litres(available_litres)} of this grade.",
            details={"availableLitres": f"{available_litres:.1f}"},
        )

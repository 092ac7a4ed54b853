"""Turns an owner's passes into one new pass for each row of a batch."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from zadza.common.quantities import MIN_LITRES, ZERO, allocate_cost
from zadza.fleets.planning import Portion, plan_portions
from zadza.ledger.models import EntryKind
from zadza.passes.balances import close_pass, consume_if_spent, create_pass
from zadza.passes.guards import lock_owned_pass, require_movable, require_unreserved
from zadza.passes.models import FuelPass, PassStatus


@dataclass(frozen=True)
class SourcingPlan:
    """`sources` are the passes that `portions` use. Only the last one can have a remainder."""

    sources: list[FuelPass]
    portions: list[Portion]

    @property
    def remainder_litres(self) -> Decimal:
        available_litres = sum((source.remaining_litres for source in self.sources), ZERO)
        return available_litres - sum(portion.litres for portion in self.portions)

    @property
    def fraction_litres(self) -> Decimal:
        """A remainder too small for a fill, which returns to the owner as credit."""
        return self.remainder_litres if self.remainder_litres < MIN_LITRES else ZERO

    def list_portions(self, row_index: int) -> list[Portion]:
        return [portion for portion in self.portions if portion.row_index == row_index]

    def get_expiry(self, row_index: int) -> datetime:
        portions = self.list_portions(row_index)
        return min(self.sources[portion.source_index].expires_at for portion in portions)


def plan_sourcing(
    owner_id: UUID, grade: str, amounts: Sequence[Decimal], source_pass_id: UUID | None
) -> SourcingPlan:
    """Lock and plan the given pass, or else the owner's own passes, earliest expiry first."""
    if source_pass_id:
        fuel_pass = lock_owned_pass(owner_id, source_pass_id)
        require_movable(fuel_pass)
        passes = [fuel_pass] if fuel_pass.grade == grade else []
    else:
        own_passes = FuelPass.objects.filter(owner_id=owner_id, grade=grade, driver_phone="")
        passes = own_passes.filter_usable().lock_rows()
        # A pass that is in use at a pump comes last, so it refuses only a batch that needs it.
        passes.sort(key=lambda row: (bool(row.current_reservation), row.expires_at, row.created_at))
    portions = plan_portions([row.remaining_litres for row in passes], amounts)
    sources = passes[: portions[-1].source_index + 1]
    for source in sources:
        require_unreserved(source)
    return SourcingPlan(sources, portions)


def create_row_passes(plan: SourcingPlan) -> list[FuelPass]:
    """Close the plan's sources, and return a new pass for each row.

    A row that equals its source also gets a new pass. Otherwise the reversal of one of the
    owner's earlier redemptions would put the owner's litres on a driver's pass.
    """
    costs: dict[Portion, Decimal] = {}
    for source_index, source in enumerate(plan.sources):
        portions = [portion for portion in plan.portions if portion.source_index == source_index]
        costs |= _close_source(source, portions)
    row_indexes = range(plan.portions[-1].row_index + 1)
    return [_create_row_pass(plan, row_index, costs) for row_index in row_indexes]


def _close_source(source: FuelPass, portions: list[Portion]) -> dict[Portion, Decimal]:
    """Leave the owner a pass with what `portions` do not take, and return each one's cost."""
    litres, cost = close_pass(
        source, PassStatus.SPLIT, kind=EntryKind.SPLIT, reference_id=source.id
    )
    amounts = [portion.litres for portion in portions]
    if remainder_litres := litres - sum(amounts):
        *shares, remainder_cost = allocate_cost(cost, [*amounts, remainder_litres])
        remainder = _create_child([source], remainder_litres, remainder_cost, label=source.label)
        consume_if_spent(remainder)
    else:
        shares = allocate_cost(cost, amounts)
    return dict(zip(portions, shares, strict=True))


def _create_row_pass(plan: SourcingPlan, row_index: int, costs: dict[Portion, Decimal]) -> FuelPass:
    portions = plan.list_portions(row_index)
    return _create_child(
        [plan.sources[portion.source_index] for portion in portions],
        litres=sum((portion.litres for portion in portions), ZERO),
        cost=sum((costs[portion] for portion in portions), ZERO),
    )


def _create_child(
    parents: list[FuelPass], litres: Decimal, cost: Decimal, *, label: str = ""
) -> FuelPass:
    return create_pass(
        owner_id=parents[0].owner_id,
        grade=parents[0].grade,
        litres=litres,
        cost=cost,
        expires_at=min(parent.expires_at for parent in parents),
        parent_ids=[parent.id for parent in parents],
        label=label,
        kind=EntryKind.SPLIT,
        reference_id=parents[0].id,
    )

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import MIN_LITRES, ZERO, allocate_cost, format_litres
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.passes.balances import close_pass, create_pass
from zadza.passes.debts import require_no_debt
from zadza.passes.guards import lock_owned_pass, lock_owned_passes, require_movable
from zadza.passes.models import FuelPass, PassStatus

MIN_PORTION_COUNT = 2
MAX_PORTION_COUNT = 10
MAX_MERGE_COUNT = 100


@transaction.atomic
def split_pass(*, owner_id: UUID, pass_id: UUID, portions: Sequence[Decimal]) -> list[FuelPass]:
    if not MIN_PORTION_COUNT <= len(portions) <= MAX_PORTION_COUNT:
        raise DomainError(
            "invalid_portion_count",
            f"Split a pass into {MIN_PORTION_COUNT} to {MAX_PORTION_COUNT} portions.",
        )
    parent = lock_owned_pass(owner_id, pass_id)
    require_no_debt(owner_id)
    children = divide_pass(parent, portions)
    _record_activity(ActivityType.SPLIT, parent, portions)
    publish_event(owner_id, EventType.PASSES)
    return children


def divide_pass(parent: FuelPass, portions: Sequence[Decimal]) -> list[FuelPass]:
    """Replace a locked pass with one child for each portion, in the same order."""
    require_movable(parent)
    if min(portions) < MIN_LITRES:
        raise DomainError("portion_too_small", "Each portion must be at least 1 L.")
    if sum(portions) != parent.remaining_litres:
        raise ConflictError(
            "portions_mismatch",
            f"Portions must add up to {format_litres(parent.remaining_litres)}.",
            details={"remainingLitres": str(parent.remaining_litres)},
        )
    _, cost = close_pass(parent, PassStatus.SPLIT, kind=EntryKind.SPLIT, reference_id=parent.id)
    return [
        create_pass(
            owner_id=parent.owner_id,
            grade=parent.grade,
            litres=litres,
            cost=cost_share,
            expires_at=parent.expires_at,
            parent_ids=[parent.id],
            label=parent.label,
            reminder_days=parent.reminder_days,
            kind=EntryKind.SPLIT,
            reference_id=parent.id,
        )
        for litres, cost_share in zip(portions, allocate_cost(cost, portions), strict=True)
    ]


@transaction.atomic
def merge_passes(*, owner_id: UUID, pass_ids: Sequence[UUID]) -> FuelPass:
    if len(set(pass_ids)) != len(pass_ids) or not 2 <= len(pass_ids) <= MAX_MERGE_COUNT:
        raise DomainError(
            "invalid_merge_count", f"Choose 2 to {MAX_MERGE_COUNT} different passes to merge."
        )
    sources = lock_owned_passes(owner_id, pass_ids)
    require_no_debt(owner_id)
    if not all(source.is_usable for source in sources):
        raise ConflictError(
            "merge_source_unusable",
            "One of these passes can no longer be used, so none was merged.",
        )
    for source in sources:
        require_movable(source)
    if len({source.grade for source in sources}) > 1:
        raise DomainError("mixed_grades", "Only passes of the same grade can be merged.")

    portions = [source.remaining_litres for source in sources]
    labels_by_id = {source.id: source.label for source in sources}
    merged_pass = create_pass(
        owner_id=owner_id,
        grade=sources[0].grade,
        litres=sum(portions, ZERO),
        cost=sum((source.remaining_cost for source in sources), ZERO),
        expires_at=min(source.expires_at for source in sources),
        parent_ids=pass_ids,
        label=next(filter(None, (labels_by_id[pass_id] for pass_id in pass_ids)), ""),
        kind=EntryKind.MERGE,
        reference_id=sources[0].id,
    )
    for source in sources:
        close_pass(source, PassStatus.MERGED, kind=EntryKind.MERGE, reference_id=sources[0].id)
    _record_activity(ActivityType.MERGE, merged_pass, portions)
    publish_event(owner_id, EventType.PASSES)
    return merged_pass


def _record_activity(
    activity_type: ActivityType, fuel_pass: FuelPass, portions: Sequence[Decimal]
) -> None:
    ActivityEntry.objects.create(
        user_id=fuel_pass.owner_id,
        type=activity_type,
        ref_id=fuel_pass.id,
        grade=fuel_pass.grade,
        litres=sum(portions, ZERO),
        details={"portions": [f"{litres:.1f}" for litres in portions]},
    )

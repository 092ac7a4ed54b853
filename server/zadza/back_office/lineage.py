from uuid import UUID

from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass

MAX_RELATIVE_COUNT = 100


def list_ancestors(fuel_pass: FuelPass) -> list[FuelPass]:
    """Return the nearest passes that this one came from, oldest first."""
    ancestors: dict[UUID, FuelPass] = {}
    parent_ids = set(fuel_pass.parent_ids)
    while parent_ids and len(ancestors) < MAX_RELATIVE_COUNT:
        parents = FuelPass.objects.select_related("owner").in_bulk(parent_ids)
        ancestors |= parents
        parent_ids = {id_ for parent in parents.values() for id_ in parent.parent_ids}
        parent_ids -= ancestors.keys()
    return sorted(ancestors.values(), key=lambda ancestor: ancestor.created_at)


def list_children(fuel_pass: FuelPass) -> list[FuelPass]:
    """Return the passes made from this one.

    `parent_ids` has no index. The ledger has, and a child's first entry shares its reference with
    one of the parent's entries or fills.
    """
    reference_ids = {
        *LedgerEntry.objects.filter(pass_id=fuel_pass.id).values_list("reference_id", flat=True),
        *fuel_pass.redemptions.values_list("id", flat=True),
    }
    candidate_ids = LedgerEntry.objects.filter(reference_id__in=reference_ids).values("pass_id")
    children = FuelPass.objects.filter(id__in=candidate_ids, parent_ids__contains=[fuel_pass.id])
    return list(children.select_related("owner").order_by("created_at")[:MAX_RELATIVE_COUNT])

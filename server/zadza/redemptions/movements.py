"""A pass's history, read from the ledger so that its rows always add up to the balance."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.db.models import (
    Case,
    CharField,
    F,
    Min,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Sum,
    Value,
    When,
)

from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption
from zadza.redemptions.selectors import list_with_owed_litres

# A fill's debits and their reversals form one movement, so a correction adds no row.
FILL_KINDS = [EntryKind.REDEMPTION, EntryKind.DEBT_RECOVERY, EntryKind.REVERSAL]
MOVEMENT_KIND = Case(
    When(kind__in=FILL_KINDS, then=Value(EntryKind.REDEMPTION.value)),
    default=F("kind"),
    output_field=CharField(),
)


@dataclass(frozen=True)
class Movement:
    id: int
    type: str
    litres: Decimal
    at: datetime
    redemption: Redemption | None


def list_movements(fuel_pass: FuelPass) -> QuerySet[Any]:
    """Return the first ledger entry of each movement, with the movement's `net_litres`."""
    entries = LedgerEntry.objects.filter(pass_id=fuel_pass.id, user_id=fuel_pass.owner_id)
    entries = entries.annotate(movement_kind=MOVEMENT_KIND)
    groups = entries.values("reference_id", "movement_kind")
    own_group = groups.filter(
        reference_id=OuterRef("reference_id"), movement_kind=OuterRef("movement_kind")
    )
    movements = entries.filter(id__in=groups.annotate(first_id=Min("id")).values("first_id"))
    movements = movements.annotate(
        net_litres=Subquery(own_group.annotate(total=Sum("litres")).values("total"))
    )
    return movements.filter(Q(kind__in=FILL_KINDS) | ~Q(net_litres=0))


def describe_movements(fuel_pass: FuelPass, entries: Sequence[Any]) -> list[Movement]:
    redemptions = list_with_owed_litres().in_bulk([entry.reference_id for entry in entries])
    movements = []
    for entry in entries:
        redemption = redemptions.get(entry.reference_id)
        kind, time = entry.kind, entry.created_at
        if redemption and redemption.fuel_pass_id == fuel_pass.id and kind in FILL_KINDS:
            kind, time = EntryKind.REDEMPTION, redemption.redeemed_at
        movements.append(Movement(entry.id, kind, entry.net_litres, time, redemption))
    return movements

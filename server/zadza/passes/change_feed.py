"""Tells a phone which of its passes changed, so that it need not download them all."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import Session, User
from zadza.common.choices import Grade
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass
from zadza.passes.owner_codes import PassWithCodes, issue_codes
from zadza.passes.selectors import list_spendable_passes

MAX_CHANGE_COUNT = 100


@dataclass(frozen=True)
class PassChanges:
    results: list[PassWithCodes]
    removed_ids: list[UUID]
    cursor: datetime
    is_complete: bool
    is_new_wallet: bool


def load_pass_changes(session: Session, since: datetime | None) -> PassChanges:
    """Return the passes that changed, and always the first of each grade with a new token."""
    owner_id = session.user_id
    cursor = _read_cursor(owner_id, since)
    changed_passes = _list_changed_passes(owner_id, since) if since else []
    is_complete = since is not None and len(changed_passes) <= MAX_CHANGE_COUNT
    if not is_complete:
        changed_passes = []

    listed_passes = {row.id: row for row in _list_first_passes(owner_id)}
    removed_ids = []
    for fuel_pass in changed_passes:
        if fuel_pass.owner_id == owner_id and not fuel_pass.is_assigned:
            listed_passes[fuel_pass.id] = fuel_pass
        else:
            removed_ids.append(fuel_pass.id)
    results = issue_codes(session, list(listed_passes.values()))
    is_new_wallet = not results and not _has_ever_owned_pass(owner_id)
    return PassChanges(results, removed_ids, cursor, is_complete, is_new_wallet)


@transaction.atomic
def _read_cursor(owner_id: UUID, since: datetime | None) -> datetime:
    """The cursor advances only under the owner's lock, so no change can commit behind it.

    While a change holds that lock, a refresh keeps `since` and does not occupy a thread waiting.
    """
    owners = User.objects.filter(id=owner_id)
    if since and not owners.select_for_update(no_key=True, skip_locked=True):
        return since
    lock_users(owner_id)
    return timezone.now()


def _list_changed_passes(owner_id: UUID, since: datetime) -> list[FuelPass]:
    """A pass that left the owner is found by the ledger entry of its move."""
    own_passes = FuelPass.objects.filter(owner_id=owner_id, changed_at__gte=since)
    entries = LedgerEntry.objects.filter(user_id=owner_id, created_at__gte=since)
    moved_passes = FuelPass.objects.filter(id__in=entries.values("pass_id"))
    return list(own_passes.union(moved_passes)[: MAX_CHANGE_COUNT + 1])


def _has_ever_owned_pass(owner_id: UUID) -> bool:
    """The ledger also has the passes that now belong to someone else."""
    return LedgerEntry.objects.filter(user_id=owner_id, pass_id__isnull=False).exists()


def _list_first_passes(owner_id: UUID) -> list[FuelPass]:
    passes = list_spendable_passes(owner_id)
    return [first for grade in Grade.values if (first := passes.filter(grade=grade).first())]

"""What an attendant's device must refuse offline, for as long as a token can be valid."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from zadza.passes.models import TOKEN_LIFETIME, DeviceKey, FuelPass, RevocationListEntry
from zadza.passes.revocation_format import (
    RevocationHour,
    fingerprint_code,
    fingerprint_device_key,
    group_by_hour,
)
from zadza.passes.token_format import hash_owner

PAGE_SIZE = 5000
# Ids are assigned before commit, so a row can appear behind a higher id for this long.
COMMIT_WINDOW = timedelta(minutes=1)


@dataclass(frozen=True)
class RevocationPage:
    hours: list[RevocationHour]
    owners: list[RevocationListEntry]
    # The cursor of the next page, or None on the last page.
    next: int | None
    # The cursor from which to ask for later changes. The newest entries are then sent again.
    resume_cursor: int


def add_revoked_code(fuel_pass: FuelPass) -> None:
    """List the pass's current code version, which must never become valid again."""
    fingerprint = fingerprint_code(fuel_pass.id, fuel_pass.code_version)
    RevocationListEntry.objects.create(fingerprint=fingerprint)


def add_revoked_key(key: DeviceKey) -> None:
    fingerprint = fingerprint_device_key(hash_owner(key.owner_id), bytes(key.public_key))
    RevocationListEntry.objects.create(fingerprint=fingerprint)


def add_revoked_owner(owner_id: UUID) -> None:
    """List every token that was issued to the owner until now."""
    RevocationListEntry.objects.create(owner_hash=hash_owner(owner_id))


def load_revocation_page(cursor: int) -> RevocationPage:
    now = timezone.now()
    entries = RevocationListEntry.objects.filter(revoked_at__gt=now - TOKEN_LIFETIME)
    rows = list(entries.filter(id__gt=cursor).order_by("id")[:PAGE_SIZE])
    last_id = rows[-1].id if rows else cursor
    committed_entries = entries.filter(id__lte=last_id, revoked_at__lt=now - COMMIT_WINDOW)
    return RevocationPage(
        hours=group_by_hour((row.fingerprint, row.revoked_at) for row in rows if row.fingerprint),
        owners=[row for row in rows if row.owner_hash],
        next=last_id if len(rows) == PAGE_SIZE else None,
        resume_cursor=committed_entries.order_by("-id").values_list("id", flat=True).first() or 0,
    )


def delete_expired_entries() -> None:
    RevocationListEntry.objects.filter(revoked_at__lte=timezone.now() - TOKEN_LIFETIME).delete()

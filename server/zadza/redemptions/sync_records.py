"""Keeps every item that a device sends, so that none is lost whatever its fault."""

import json
from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.common.errors import ConflictError
from zadza.notifications.mail import queue_mail
from zadza.redemptions.models import (
    IS_AWAITING_REVIEW,
    ConflictReason,
    Redemption,
    RedemptionMode,
    RedemptionStatus,
    SyncRecord,
)
from zadza.redemptions.pass_codes import hash_code_text
from zadza.redemptions.selectors import list_used_ids
from zadza.redemptions.station_attendants import StationAttendant
from zadza.stations.models import AttendantAssignment, Station

RETENTION_PERIOD = timedelta(days=90)


def store_payloads(assignments: Sequence[StationAttendant], payloads: Sequence[Any]) -> list[str]:
    """Store the payloads that are new, and return the digest of each.

    `assignments` are the uploader's, newest first.
    """
    uploader = assignments[0]
    records = []
    for payload in payloads:
        text = json.dumps(payload)
        records.append(
            SyncRecord(
                uploaded_by=uploader.user,
                station=_find_station(payload, assignments),
                payload=text,
                digest=hash_code_text(f"{uploader.user_id}:{text}"),
            )
        )
    SyncRecord.objects.bulk_create(records, ignore_conflicts=True)
    return [record.digest for record in records]


def _find_station(payload: Any, assignments: Sequence[StationAttendant]) -> Station:
    """Return the station that `payload` names if it is among `assignments`, or else the newest."""
    station_id = payload.get("stationId") if isinstance(payload, dict) else None
    stations = [assignment.station for assignment in assignments]
    return next((station for station in stations if str(station.id) == station_id), stations[0])


@transaction.atomic
def flag_for_review(errors_by_digest: Mapping[str, str]) -> None:
    """Mail each station about its records that were not flagged before."""
    new_digests = [
        digest
        for digest, error in sorted(errors_by_digest.items())
        if SyncRecord.objects.filter(digest=digest, error="").update(error=error)
    ]
    new_records = SyncRecord.objects.filter(digest__in=new_digests).select_related("station")
    for station, new_count in Counter(record.station for record in new_records).items():
        queue_mail(
            to=station.contact_email,
            subject=f"Zadza: unreadable fills at {station.name}",
            body=render_to_string(
                "redemptions/invalid_item_mail.txt", {"station": station, "count": new_count}
            ),
        )


def mark_reviewed(record_id: int) -> None:
    records = SyncRecord.objects.filter(IS_AWAITING_REVIEW, id=record_id)
    if not records.update(reviewed_at=timezone.now()):
        raise ConflictError("record_not_open", "This record is not waiting for a review.")


@transaction.atomic
def dismiss_record(record_id: int) -> None:
    """Close the review of an invalid item that is not paid for, and mail its station."""
    mark_reviewed(record_id)
    record = SyncRecord.objects.get(id=record_id)
    queue_mail(
        to=record.station.contact_email,
        subject=f"Zadza: the outcome of an unreadable fill at {record.station.name}",
        body=render_to_string("redemptions/dismissed_item_mail.txt", {"record": record}),
    )


@transaction.atomic
def record_as_conflict(record_id: int, litres: Decimal) -> Redemption:
    """Make an open conflict of an invalid item whose fuel was dispensed.

    It takes the item's id, so that the device cannot record the same fill again.
    """
    record = SyncRecord.objects.get(id=record_id)
    attendant = find_record_attendant(record)
    # The lock excludes a sync, or another record, that has the same item id.
    lock_users(attendant.id)
    mark_reviewed(record_id)
    redemption = Redemption(
        id=_read_uuid(record, "id") or uuid4(),
        station_id=record.station_id,
        attendant=attendant,
        litres=litres,
        mode=RedemptionMode.OFFLINE,
        status=RedemptionStatus.REJECTED_CONFLICT,
        conflict_reason=ConflictReason.INVALID_ITEM,
        redeemed_at=_read_fill_time(record) or record.received_at,
        synced_at=timezone.now(),
        changed_at=timezone.now(),
    )
    if list_used_ids([redemption.id]):
        raise ConflictError("record_not_open", f"Fill {redemption.reference} already records this.")
    redemption.save(force_insert=True)
    return redemption


def find_record_attendant(record: SyncRecord) -> User:
    """Return the attendant whom the item names if they worked at its station, or the uploader."""
    assignment = AttendantAssignment.objects.filter(
        station=record.station_id, user=_read_uuid(record, "attendantId")
    ).first()
    return assignment.user if assignment else record.uploaded_by


def _read_uuid(record: SyncRecord, field_name: str) -> UUID | None:
    try:
        return UUID(str(json.loads(record.payload)[field_name]))
    except (KeyError, TypeError, ValueError):
        return None


def _read_fill_time(record: SyncRecord) -> datetime | None:
    """Return the item's time, if it is within `RETENTION_PERIOD` before `received_at`."""
    try:
        time = datetime.fromisoformat(json.loads(record.payload)["redeemedAt"])
        age = record.received_at - time
    except (KeyError, TypeError, ValueError):
        return None
    return time if timedelta() <= age <= RETENTION_PERIOD else None


def delete_old_records() -> None:
    old_records = SyncRecord.objects.filter(received_at__lt=timezone.now() - RETENTION_PERIOD)
    old_records.exclude(IS_AWAITING_REVIEW).delete()

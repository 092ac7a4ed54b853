"""The server's own record of when an attendant's device reached it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from zadza.passes.live_code_format import CLOCK_TOLERANCE
from zadza.passes.models import TOKEN_LIFETIME
from zadza.redemptions.models import DeviceContact

# Requests within this time are one contact, in which a device can download before it uploads.
CONTACT_DURATION = timedelta(minutes=5)
# How long a device that has contact can fail to send a change, or a new fill.
CHANGE_DELIVERY_PERIOD = timedelta(minutes=15)
FILL_DELIVERY_PERIOD = timedelta(hours=24)


@dataclass(frozen=True)
class TimeBounds:
    """The earliest times that a device can claim now. It would have sent anything earlier."""

    earliest_fill_time: datetime | None
    earliest_change_time: datetime


def record_contact(session_id: UUID) -> TimeBounds:
    now = timezone.now()
    contact, _ = DeviceContact.objects.get_or_create(session_id=session_id)
    if now - contact.contacted_at > CONTACT_DURATION:
        contact.previous_contact_at, contact.contacted_at = contact.contacted_at, now
        contact.save(update_fields=["previous_contact_at", "contacted_at"])

    fill_bounds, change_bounds = [], [now - TOKEN_LIFETIME]
    if contact.synced_until:
        fill_bounds.append(contact.synced_until - CLOCK_TOLERANCE)
    if contact.previous_contact_at:
        fill_bounds.append(contact.previous_contact_at - FILL_DELIVERY_PERIOD)
        change_bounds.append(contact.previous_contact_at - CHANGE_DELIVERY_PERIOD)
    return TimeBounds(max(fill_bounds, default=None), max(change_bounds))


def record_synced_time(session_id: UUID, synced_until: datetime) -> None:
    is_behind = Q(synced_until=None) | Q(synced_until__lt=synced_until)
    DeviceContact.objects.filter(is_behind, session_id=session_id).update(synced_until=synced_until)

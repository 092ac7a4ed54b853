"""The server's own record of when an attendant's device reached it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Max, Q
from django.utils import timezone

from zadza.passes.live_code_format import CLOCK_TOLERANCE
from zadza.passes.models import TOKEN_LIFETIME
from zadza.redemptions.models import DeviceContact, Redemption

# Requests within this time are one contact, in which a device can download before it uploads.
CONTACT_DURATION = timedelta(minutes=5)
# How long a change can precede a contact in which it was not sent.
CHANGE_DELIVERY_PERIOD = timedelta(minutes=15)
# The same for a new fill. It is also how long a weak connection can take to upload a backlog.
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
    if now - contact.daily_contact_at > FILL_DELIVERY_PERIOD:
        contact.previous_daily_contact_at, contact.daily_contact_at = contact.daily_contact_at, now
        contact.save(update_fields=["previous_daily_contact_at", "daily_contact_at"])

    fill_bounds, change_bounds = [], [now - TOKEN_LIFETIME]
    if contact.synced_until:
        fill_bounds.append(contact.synced_until - CLOCK_TOLERANCE)
    if contact.previous_daily_contact_at:
        fill_bounds.append(contact.previous_daily_contact_at - FILL_DELIVERY_PERIOD)
    if contact.previous_contact_at:
        change_bounds.append(contact.previous_contact_at - CHANGE_DELIVERY_PERIOD)
    return TimeBounds(max(fill_bounds, default=None), max(change_bounds))


def calculate_earliest_change_time(bounds: TimeBounds, attendant_id: UUID) -> datetime:
    """The attendant's recorded fills are contacts too, which another session cannot avoid."""
    redemptions = Redemption.objects.filter(
        attendant_id=attendant_id, synced_at__lt=timezone.now() - CONTACT_DURATION
    )
    if synced_at := redemptions.aggregate(time=Max("synced_at"))["time"]:
        return max(bounds.earliest_change_time, synced_at - CHANGE_DELIVERY_PERIOD)
    return bounds.earliest_change_time


def record_synced_time(session_id: UUID, synced_until: datetime) -> None:
    is_behind = Q(synced_until=None) | Q(synced_until__lt=synced_until)
    DeviceContact.objects.filter(is_behind, session_id=session_id).update(synced_until=synced_until)

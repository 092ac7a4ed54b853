"""Ends a scheduled change without carrying it out. Callers hold the user's lock."""

from zadza.accounts.models import User
from zadza.common.localization import SmsText
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.profiles.models import ChangeKind, ChangeStatus, ScheduledChange

NOT_DONE_TEXTS = {
    ChangeKind.NUMBER: SmsText(
        "Zadza: the account was not moved to this number. Contact support if you still need that."
    ),
    ChangeKind.DELETION: SmsText(
        "Zadza: your account was not deleted. Open Zadza or contact support if you still want that."
    ),
}


def cancel_pending_changes(user: User) -> None:
    for change in user.scheduled_changes.filter(status=ChangeStatus.PENDING):
        end_pending_change(change, ChangeStatus.CANCELLED)


def end_pending_change(change: ScheduledChange, status: ChangeStatus) -> None:
    """Store `status`, and tell the number that is waiting for the change."""
    change.status = status
    change.save(update_fields=["status"])
    text = NOT_DONE_TEXTS[ChangeKind(change.kind)].render(change.user.language)
    queue_sms(phone=change.new_phone or change.old_phone, text=text)
    publish_event(change.user_id, EventType.SESSIONS)

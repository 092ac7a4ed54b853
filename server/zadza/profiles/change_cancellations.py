"""Ends a scheduled change without carrying it out. Callers hold the user's lock."""

from zadza.accounts.models import User
from zadza.common.localization import SmsText
from zadza.common.phones import PHONE_ENDING_LENGTH
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.profiles.models import ChangeKind, ChangeStatus, ScheduledChange

OLD_NUMBER_TEXTS = {
    ChangeKind.NUMBER: SmsText(
        "Zadza: your account will not move to the number ending in {ending}. Contact support if "
        "you still need that."
    ),
    ChangeKind.DELETION: SmsText(
        "Zadza: your account was not deleted. Open Zadza or contact support if you still want that."
    ),
}
NEW_NUMBER_SMS = SmsText(
    "Zadza: the account was not moved to this number. Contact support if you still need that."
)


def cancel_pending_changes(user: User) -> None:
    for change in user.scheduled_changes.filter(status=ChangeStatus.PENDING):
        end_pending_change(change, ChangeStatus.CANCELLED)


def end_pending_change(change: ScheduledChange, status: ChangeStatus) -> None:
    """Store `status`, and tell the number that got the notice and the number that is waiting."""
    change.status = status
    change.save(update_fields=["status"])
    language = change.user.language
    text = OLD_NUMBER_TEXTS[ChangeKind(change.kind)].render(
        language, ending=change.new_phone[-PHONE_ENDING_LENGTH:]
    )
    queue_sms(phone=change.old_phone, text=text)
    if change.new_phone:
        queue_sms(phone=change.new_phone, text=NEW_NUMBER_SMS.render(language))
    publish_event(change.user_id, EventType.SESSIONS)

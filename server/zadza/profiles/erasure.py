"""What account deletion erases. An app that stores personal data adds a line to the list."""

import json
from collections.abc import Callable

from django.db.models import JSONField, TextField, Value
from django.db.models.functions import Cast, Replace

from zadza.accounts.identities import unlink_identities
from zadza.accounts.models import SessionEndReason, SmsCode, User
from zadza.accounts.sessions import end_sessions
from zadza.activity.tasks import delete_user_statements
from zadza.common.durable_tasks import enqueue_durable_task
from zadza.common.models import IdempotencyRecord
from zadza.fleets.erasure import erase_fleet_data
from zadza.notifications.delivery import finish_messages, list_pending_messages
from zadza.notifications.models import MessageStatus, Priority
from zadza.profiles.change_cancellations import end_pending_change
from zadza.profiles.models import ChangeKind, ChangeStatus
from zadza.purchases.saved_methods.erasure import erase_payment_details
from zadza.redemptions.erasure import erase_fill_data
from zadza.stations.attendants import remove_attendant
from zadza.stations.managers import remove_manager
from zadza.support.erasure import erase_support_data
from zadza.transfers.erasure import erase_transfer_data


def cancel_number_change(user: User) -> None:
    """The holder of the new number is waiting for the outcome."""
    pending_changes = user.scheduled_changes.filter(status=ChangeStatus.PENDING)
    for change in pending_changes.filter(kind=ChangeKind.NUMBER):
        end_pending_change(change, ChangeStatus.CANCELLED)


def erase_sign_in_data(user: User) -> None:
    user.ended_sessions.update(reason=SessionEndReason.ACCOUNT_DELETED)
    end_sessions(user.id, SessionEndReason.ACCOUNT_DELETED)
    user.sign_in_alerts.all().delete()
    user.scheduled_changes.all().delete()
    user.passkeys.all().delete()
    user.challenges.all().delete()
    unlink_identities(user.identities.all())
    SmsCode.objects.filter(phone=user.phone).delete()


def erase_unsent_messages(user: User) -> None:
    """A driver's code stays in the outbox: it is for another user's fuel."""
    messages = list_pending_messages().filter(recipient=user.phone)
    finish_messages(messages.exclude(priority=Priority.DRIVER_CODE), MessageStatus.WITHDRAWN)


def erase_manager_assignments(user: User) -> None:
    for assignment in user.manager_assignments.order_by("station_id"):
        remove_manager(station_id=assignment.station_id, user_id=user.id)


def erase_stored_responses(user: User) -> None:
    """Delete the user's idempotency records. Other users' records must still replay: edit them."""
    IdempotencyRecord.objects.filter(user_id=user.id).delete()
    _replace_in_stored_responses(f'"{user.phone}"', '""')
    if user.display_name:
        name_json = json.dumps(user.display_name, ensure_ascii=False)
        _replace_in_stored_responses(f'Name": {name_json}', 'Name": ""')


def erase_statement_files(user: User) -> None:
    """The storage is a network service, so a job deletes the files once the lock is released."""
    enqueue_durable_task(delete_user_statements, str(user.id))


def erase_profile(user: User) -> None:
    User.objects.filter(id=user.id).update(
        phone=None, display_name="", company_name="", company_address="", tax_number=""
    )


def _replace_in_stored_responses(old_json: str, new_json: str) -> None:
    body_text = Cast("response_body", TextField())
    new_text = Replace(body_text, Value(old_json), Value(new_json), output_field=TextField())
    records = IdempotencyRecord.objects.alias(text=body_text).filter(text__contains=old_json)
    records.update(response_body=Cast(new_text, JSONField()))


# Each runs under the user's lock, and gets the user with `phone` and `display_name` still set.
ERASE_FUNCTIONS: list[Callable[[User], None]] = [
    lambda user: remove_attendant(user.id),
    erase_manager_assignments,
    lambda user: erase_payment_details(user.id),
    erase_transfer_data,
    erase_fill_data,
    erase_fleet_data,
    erase_support_data,
    erase_stored_responses,
    erase_statement_files,
    cancel_number_change,
    erase_sign_in_data,
    erase_unsent_messages,
    erase_profile,
]

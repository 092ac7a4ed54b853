"""Support's number change for a lost SIM, and a deletion that the web page asked for."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user, lock_users
from zadza.accounts.models import User
from zadza.accounts.sign_in import require_active_account
from zadza.common.errors import ConflictError, DomainError
from zadza.common.localization import SmsText
from zadza.common.phones import PHONE_ENDING_LENGTH
from zadza.common.quantities import ZERO
from zadza.credits.services import get_credit_balance
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.profiles.change_cancellations import end_pending_change
from zadza.profiles.deletion import delete_account, list_blockers
from zadza.profiles.models import ChangeKind, ChangeStatus, ScheduledChange
from zadza.profiles.number_changes import (
    claim_waiting_fuel,
    move_account,
    require_unused_number,
)

OBJECTION_PERIOD = timedelta(hours=48)

NOTICE_TEXTS = {
    ChangeKind.NUMBER: SmsText(
        "Zadza: on {time} your account moves to the number ending in {ending}. Not you? Call "
        "support or stop it: {url}"
    ),
    ChangeKind.DELETION: SmsText(
        "Zadza: on {time} your account will be deleted. Not you? Call support or stop it: {url}"
    ),
}


@transaction.atomic
def schedule_number_change(user_id: UUID, new_phone: str) -> ScheduledChange:
    user = lock_existing_user(user_id)
    require_unused_number(new_phone)
    if _find_pending_change(user, ChangeKind.NUMBER):
        raise ConflictError(
            "change_pending", "A number change is already waiting. Cancel it first."
        )
    return _schedule_change(user, ChangeKind.NUMBER, new_phone)


@transaction.atomic
def schedule_deletion(user_id: UUID) -> ScheduledChange:
    """A code alone never forfeits credit, so credit blocks this deletion too."""
    user = lock_existing_user(user_id)
    require_active_account(user)
    if list_blockers(user_id) or get_credit_balance(user_id):
        raise ConflictError("deletion_blocked", "This account still has fuel, credit or a debt.")
    if pending_change := _find_pending_change(user, ChangeKind.DELETION):
        _send_notice(user, pending_change)
        return pending_change
    return _schedule_change(user, ChangeKind.DELETION)


@transaction.atomic
def stop_change(change: ScheduledChange, status: ChangeStatus) -> None:
    """End a pending change with `status`. Raise ConflictError if it was already carried out."""
    lock_users(change.user_id)
    change.refresh_from_db()
    if change.status == ChangeStatus.COMPLETED:
        raise ConflictError("change_completed", "That change was already made. Contact support.")
    if change.status == ChangeStatus.PENDING:
        end_pending_change(change, status)


def apply_due_changes() -> None:
    due_changes = ScheduledChange.objects.filter(
        status=ChangeStatus.PENDING, due_at__lte=timezone.now()
    )
    for change in due_changes.order_by("due_at"):
        try:
            _apply_change(change)
        except DomainError:
            stop_change(change, ChangeStatus.FAILED)


def _apply_change(change: ScheduledChange) -> None:
    if change.kind == ChangeKind.NUMBER:
        claim_waiting_fuel(change.user)
    with transaction.atomic():
        user = lock_users(change.user_id)[change.user_id]
        pending_change = user.scheduled_changes.filter(id=change.id, status=ChangeStatus.PENDING)
        if not pending_change.update(status=ChangeStatus.COMPLETED):
            return
        if change.kind == ChangeKind.NUMBER:
            move_account(user.id, change.new_phone)
        else:
            require_active_account(user)
            delete_account(user.id, confirmed_credit=ZERO)


def _find_pending_change(user: User, kind: ChangeKind) -> ScheduledChange | None:
    return user.scheduled_changes.filter(kind=kind, status=ChangeStatus.PENDING).first()


def _schedule_change(user: User, kind: ChangeKind, new_phone: str = "") -> ScheduledChange:
    change = ScheduledChange.objects.create(
        user=user,
        kind=kind,
        old_phone=str(user.phone),
        new_phone=new_phone,
        due_at=timezone.now() + OBJECTION_PERIOD,
    )
    _send_notice(user, change)
    publish_event(user.id, EventType.SESSIONS)
    return change


def _send_notice(user: User, change: ScheduledChange) -> None:
    text = NOTICE_TEXTS[ChangeKind(change.kind)].render(
        user.language,
        time=format_due_time(change),
        ending=change.new_phone[-PHONE_ENDING_LENGTH:],
        url=settings.PUBLIC_URL + reverse("objection-page", args=[change.objection_token]),
    )
    queue_sms(phone=user.phone, text=text)


def format_due_time(change: ScheduledChange) -> str:
    return f"{timezone.localtime(change.due_at):%d/%m/%Y %H:%M}"

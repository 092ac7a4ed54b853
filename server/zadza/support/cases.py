from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user, lock_users
from zadza.activity.selectors import get_entry
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.settlements.models import StatementLine
from zadza.support.models import IS_UNANSWERED, Case, CaseTopic

MAX_UNANSWERED_CASE_COUNT = 20

ANSWER_SMS = SmsText("Zadza, about your report on {reference}: {answer}")


def open_receipt_case(*, user_id: UUID, activity_id: int, topic: str, description: str) -> Case:
    entry = get_entry(user_id, activity_id)
    return _open_case(
        user_id,
        entry.ref_id,
        reference=entry.reference,
        activity_entry=entry,
        topic=topic,
        description=description,
    )


def open_statement_case(*, user_id: UUID, line: StatementLine, description: str) -> Case:
    """The caller has checked that the user manages the station of `line`."""
    return _open_case(
        user_id,
        line.redemption_id,
        reference=line.redemption.reference,
        statement_line=line,
        topic=CaseTopic.STATEMENT_LINE,
        description=description,
    )


@transaction.atomic
def assign_case(case_id: UUID, *, operator_id: int) -> None:
    case = _lock_unanswered_case(case_id)
    case.owner_id = operator_id
    case.save(update_fields=["owner"])
    publish_event(case.user_id, EventType.SUPPORT)


@transaction.atomic
def answer_case(case_id: UUID, *, operator_id: int, answer: str) -> None:
    case = _lock_unanswered_case(case_id)
    case.owner_id = operator_id
    case.answer = "" if case.user.is_deleted else answer
    case.answered_at = timezone.now()
    case.save(update_fields=["owner", "answer", "answered_at"])
    text = ANSWER_SMS.render(case.user.language, reference=case.reference, answer=answer)
    queue_sms(phone=case.user.phone, text=text)
    publish_event(case.user_id, EventType.SUPPORT)


@transaction.atomic
def _open_case(user_id: UUID, subject_id: UUID, **values: Any) -> Case:
    unanswered_cases = lock_existing_user(user_id).cases.filter(IS_UNANSWERED)
    if unanswered_cases.filter(subject_id=subject_id).exists():
        raise ConflictError("case_already_open", "You’ve already reported this. We’ll answer soon.")
    if unanswered_cases.count() >= MAX_UNANSWERED_CASE_COUNT:
        raise ConflictError(
            "too_many_cases", "You have too many reports waiting. Send this after our next answer."
        )
    return Case.objects.create(user_id=user_id, subject_id=subject_id, **values)


def _lock_unanswered_case(case_id: UUID) -> Case:
    """The user's lock excludes another operator, and the erasure of the account."""
    lock_users(Case.objects.get(id=case_id).user_id)
    case = Case.objects.select_related("user").get(id=case_id)
    if case.answered_at:
        raise ConflictError("case_answered", "This case is already answered.")
    return case

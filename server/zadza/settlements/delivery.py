"""Stores each statement's file, and adds its mail to the outbox."""

import logging
from typing import Any

from django.db import transaction
from django.dispatch import receiver
from django.template.loader import render_to_string
from django.utils import timezone

from zadza.common.quantities import ZERO
from zadza.notifications.delivery import finish_messages, list_pending_messages, message_sent
from zadza.notifications.mail import queue_mail
from zadza.notifications.models import MessageStatus, Priority
from zadza.settlements.files import get_file_name, load_statement_csv
from zadza.settlements.models import StationStatement
from zadza.settlements.selectors import list_carried_statements, sum_lines_by_grade

REFERENCE_PREFIX = "statement:"

logger = logging.getLogger(__name__)


def queue_statement_mails() -> None:
    statements = StationStatement.objects.filter(mailed_at=None).select_related("station")
    for statement in statements.order_by("week_start"):
        try:
            content = load_statement_csv(statement)
        except Exception:
            # Storage backends share no error type, and other stations must not wait.
            logger.exception("The file of statement %s was not stored", statement.id)
        else:
            _queue_statement_mail(statement, content)


@transaction.atomic
def request_redelivery(statement: StationStatement) -> None:
    """Withdraw a pending mail too, because the station's address may have been corrected."""
    pending_mails = list_pending_messages().filter(reference=_get_reference(statement))
    finish_messages(pending_mails, MessageStatus.WITHDRAWN)
    StationStatement.objects.filter(id=statement.id).update(mailed_at=None)


@receiver(message_sent)
def record_mailing(reference: str, **kwargs: Any) -> None:
    if reference.startswith(REFERENCE_PREFIX):
        statement_id = reference.removeprefix(REFERENCE_PREFIX)
        StationStatement.objects.filter(id=statement_id).update(mailed_at=timezone.now())


def _get_reference(statement: StationStatement) -> str:
    return f"{REFERENCE_PREFIX}{statement.id}"


@transaction.atomic
def _queue_statement_mail(statement: StationStatement, content: bytes) -> None:
    reference = _get_reference(statement)
    locked_statement = StationStatement.objects.select_for_update(no_key=True).get(id=statement.id)
    if locked_statement.mailed_at or list_pending_messages().filter(reference=reference).exists():
        return
    context = {
        "statement": statement,
        "grades": sum_lines_by_grade(statement),
        "carried_statements": list_carried_statements(statement),
        "amount_owed": max(-statement.amount_due, ZERO),
    }
    queue_mail(
        to=statement.station.contact_email,
        subject=f"Zadza statement: {statement}",
        body=render_to_string("settlements/statement_mail.txt", context),
        priority=Priority.BULK,
        reference=reference,
        attachment_name=get_file_name(statement),
        attachment_content=content,
    )

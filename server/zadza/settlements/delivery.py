"""Stores and mails statements. The database tracks each one, so a failure is retried until sent."""

import logging
from datetime import timedelta

from anymail.message import AnymailMessage
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from zadza.common.quantities import ZERO
from zadza.settlements.files import get_file_name, load_statement_csv
from zadza.settlements.models import StationStatement
from zadza.settlements.selectors import list_carried_statements, sum_lines_by_grade

RETRY_DELAY = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def deliver_due_statements() -> None:
    for statement_id in _list_due_statements().order_by("week_start").values_list("id", flat=True):
        # Only one of several concurrent runs updates the row.
        claimed_rows = _list_due_statements().filter(id=statement_id)
        if not claimed_rows.update(delivery_attempted_at=timezone.now()):
            continue
        try:
            _deliver_statement(
                StationStatement.objects.select_related("station").get(id=statement_id)
            )
        except Exception:
            # Storage and mail backends share no error type, and other stations must not wait.
            logger.exception("Statement %s was not delivered", statement_id)


def request_redelivery(statement: StationStatement) -> None:
    StationStatement.objects.filter(id=statement.id).update(
        mailed_at=None, delivery_attempted_at=None
    )


def _list_due_statements() -> QuerySet[StationStatement]:
    cutoff = timezone.now() - RETRY_DELAY
    return StationStatement.objects.filter(mailed_at=None).exclude(delivery_attempted_at__gt=cutoff)


def _deliver_statement(statement: StationStatement) -> None:
    context = {
        "statement": statement,
        "grades": sum_lines_by_grade(statement),
        "carried_statements": list_carried_statements(statement),
        "amount_owed": max(-statement.amount_due, ZERO),
    }
    message = AnymailMessage(
        subject=" ".join(f"Zadza statement: {statement}".split()),
        body=render_to_string("settlements/statement_mail.txt", context),
        to=[statement.station.contact_email],
    )
    message.attach(get_file_name(statement), load_statement_csv(statement), "text/csv")
    message.send()
    statement.mailed_at = timezone.now()
    statement.save(update_fields=["mailed_at"])

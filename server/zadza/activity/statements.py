from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.db.models import QuerySet
from django.utils import timezone

from zadza.activity.models import ActivityEntry, ActivityType, Statement
from zadza.activity.selectors import REDEMPTION_TYPES, list_entries
from zadza.activity.summaries import build_summary, get_counterparty_name
from zadza.common.errors import ConflictError, NotFoundError
from zadza.common.spreadsheets import build_csv

# A statement names other people, so it is kept only long enough to be downloaded.
STATEMENT_LIFETIME = timedelta(hours=1)

HEADER = (
    "Time (Harare)",
    "Type",
    "Description",
    "Station or person",
    "Grade",
    "Litres in",
    "Litres out",
    "Paid (USD)",
    "To Credit (USD)",
    "Reference",
)

_INCOMING_TYPES = (
    ActivityType.PURCHASE,
    ActivityType.RECEIVE,
    ActivityType.RETURN,
    ActivityType.REVERSAL,
)
# A debt's litres leave once, with the fill, and not again when they are recovered.
_OUTGOING_TYPES = (*REDEMPTION_TYPES, ActivityType.SEND, ActivityType.REFUND, ActivityType.EXPIRY)


def get_owned_statement(user_id: UUID, statement_id: UUID) -> Statement:
    statement = Statement.objects.filter(user_id=user_id, id=statement_id).first()
    if statement is None:
        raise NotFoundError("statement_not_found", "We couldn’t find that statement.")
    return statement


def read_statement_file(statement: Statement) -> bytes:
    if not statement.is_ready:
        raise ConflictError("statement_not_ready", "Your statement isn’t ready yet.")
    with statement.file.open() as file:
        return file.read()


def write_statement_file(statement: Statement) -> None:
    """Write the CSV to the default storage. A repeated call changes nothing."""
    if statement.is_ready:
        return
    entries = list_entries(statement.user_id, month=statement.month).order_by("at", "id")
    content = build_csv(HEADER, map(_build_row, entries.iterator()))
    statement.file.save(f"{statement.id}.csv", ContentFile(content))


def delete_old_statements() -> None:
    delete_statements(Statement.objects.filter(created_at__lt=timezone.now() - STATEMENT_LIFETIME))


def delete_statements(statements: QuerySet[Statement]) -> None:
    for statement in statements:
        statement.file.delete(save=False)
        statement.delete()


def _build_row(entry: ActivityEntry) -> tuple[object, ...]:
    return (
        entry.at,
        "Fill" if entry.type == ActivityType.REDEEM else entry.get_type_display(),
        build_summary(entry),
        entry.details.get("stationName") or get_counterparty_name(entry),
        entry.get_grade_display(),
        entry.litres if entry.type in _INCOMING_TYPES else None,
        entry.litres if entry.type in _OUTGOING_TYPES else None,
        entry.amount if entry.type == ActivityType.PURCHASE else None,
        entry.amount if entry.type == ActivityType.REFUND else None,
        entry.reference,
    )

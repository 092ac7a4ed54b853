from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.db.models import QuerySet
from django.utils import timezone

from zadza.activity.models import Statement
from zadza.activity.statement_csv import build_statement_csv
from zadza.common.errors import ConflictError, NotFoundError
from zadza.common.service_calls import limit_concurrent_calls

# A statement names other people, so it is kept only long enough to be downloaded.
STATEMENT_LIFETIME = timedelta(hours=1)


def get_owned_statement(user_id: UUID, statement_id: UUID) -> Statement:
    statement = Statement.objects.filter(user_id=user_id, id=statement_id).first()
    if statement is None:
        raise NotFoundError("statement_not_found", "We couldn’t find that statement.")
    return statement


def read_statement_file(statement: Statement) -> bytes:
    if not statement.is_ready:
        raise ConflictError("statement_not_ready", "Your statement isn’t ready yet.")
    with limit_concurrent_calls("storage"), statement.file.open() as file:
        return file.read()


def write_statement_file(statement: Statement) -> None:
    """Write the CSV to the default storage. A repeated call changes nothing."""
    if statement.is_ready:
        return
    statement.file.save(_get_file_name(statement), ContentFile(build_statement_csv(statement)))


def delete_old_statements() -> None:
    delete_statements(Statement.objects.filter(created_at__lt=timezone.now() - STATEMENT_LIFETIME))


def delete_statements(statements: QuerySet[Statement]) -> None:
    for statement in statements:
        # `file` is still empty if a worker was killed just after the upload.
        file = statement.file
        file.storage.delete(
            file.name or file.field.generate_filename(statement, _get_file_name(statement))
        )
        statement.delete()


def _get_file_name(statement: Statement) -> str:
    return f"{statement.id}.csv"

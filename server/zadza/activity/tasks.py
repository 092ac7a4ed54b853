from celery import shared_task

from zadza.activity import statements
from zadza.activity.models import Statement


@shared_task
def write_statement(statement_id: str) -> None:
    if statement := Statement.objects.filter(id=statement_id).first():
        statements.write_statement_file(statement)


@shared_task
def delete_old_statements() -> None:
    statements.delete_old_statements()


@shared_task
def delete_user_statements(user_id: str) -> None:
    statements.delete_statements(Statement.objects.filter(user_id=user_id))

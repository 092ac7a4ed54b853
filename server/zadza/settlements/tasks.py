from celery import shared_task

from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.delivery import queue_statement_mails


@shared_task
def close_weeks() -> None:
    close_finished_weeks()
    queue_statement_mails()


@shared_task
def deliver_statements() -> None:
    queue_statement_mails()

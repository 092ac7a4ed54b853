from celery import shared_task

from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.delivery import deliver_due_statements


@shared_task
def close_weeks() -> None:
    close_finished_weeks()
    deliver_due_statements()


@shared_task
def deliver_statements() -> None:
    deliver_due_statements()

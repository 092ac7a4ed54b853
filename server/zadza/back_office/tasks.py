from celery import shared_task
from django.core.management import call_command

from zadza.back_office.reports.sales_alerts import alert_on_unusual_sales
from zadza.back_office.submissions import delete_old_submissions


@shared_task
def delete_expired_sessions() -> None:
    call_command("clearsessions")
    delete_old_submissions()


@shared_task
def check_sales() -> None:
    alert_on_unusual_sales()

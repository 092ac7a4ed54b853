from celery import shared_task

from zadza.redemptions.pump_codes import delete_expired_pump_codes
from zadza.redemptions.sync_records import delete_old_records


@shared_task
def delete_expired_records() -> None:
    delete_expired_pump_codes()
    delete_old_records()

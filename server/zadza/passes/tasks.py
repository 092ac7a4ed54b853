from celery import shared_task

from zadza.passes.device_keys import delete_old_revoked_keys
from zadza.passes.expiry import expire_due_passes, send_due_reminders
from zadza.passes.reservations import delete_old_reservations, release_lapsed_reservations
from zadza.passes.revocation_list import delete_expired_entries


@shared_task
def expire_passes() -> None:
    expire_due_passes()


@shared_task
def send_expiry_reminders() -> None:
    send_due_reminders()


@shared_task
def release_reservations() -> None:
    release_lapsed_reservations()


@shared_task
def delete_expired_code_records() -> None:
    delete_old_reservations()
    delete_old_revoked_keys()
    delete_expired_entries()

from celery import shared_task

from zadza.redemptions.announcements import send_announcements


@shared_task
def announce_redemptions(redemption_ids: list[str]) -> None:
    send_announcements(redemption_ids)

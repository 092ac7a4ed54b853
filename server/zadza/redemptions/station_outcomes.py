from django.template.loader import render_to_string

from zadza.notifications.mail import queue_mail
from zadza.redemptions.models import Redemption


def mail_outcome(redemption: Redemption) -> None:
    """Tell the station what it is now paid for a fill that was decided, recovered or changed."""
    station = redemption.station
    queue_mail(
        to=station.contact_email,
        subject=f"Zadza: the outcome of fill {redemption.reference} at {station.name}",
        body=render_to_string("redemptions/outcome_mail.txt", {"redemption": redemption}),
    )

from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry
from zadza.transfers.models import EndReason, Transfer, TransferStatus


def erase_transfer_data(user: User) -> None:
    """Erase the user's number from transfers, and the people that they sent to.

    Call it under the user's lock, while `user.phone` is still set. A transfer that waits for that
    number expires now, and the expiry job returns it to its sender.
    """
    now = timezone.now()
    waiting_transfers = Transfer.objects.filter(
        to_phone=user.phone, status=TransferStatus.PENDING, expires_at__gt=now
    )
    waiting_transfers.update(expires_at=now, end_reason=EndReason.RECIPIENT_DELETED)
    transfers = Transfer.objects.filter(Q(sender=user) | Q(recipient=user) | Q(to_phone=user.phone))
    named_entries = ActivityEntry.objects.filter(
        ref_id__in=transfers.values("id"), details__has_key="personName"
    )
    for entry in named_entries:
        del entry.details["personName"]
        entry.save(update_fields=["details"])
    transfers.update(to_phone="", to_name="")

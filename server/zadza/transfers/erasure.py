from django.db.models import Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.transfers.models import Transfer, TransferStatus


def erase_transfer_data(user: User) -> None:
    """Erase the user's number from transfers, and the numbers that they sent to.

    Call it under the user's lock, while `user.phone` is still set. A transfer that waits for that
    number expires now, and the expiry job returns it to its sender.
    """
    now = timezone.now()
    waiting_transfers = Transfer.objects.filter(
        to_phone=user.phone, status=TransferStatus.PENDING, expires_at__gt=now
    )
    waiting_transfers.update(expires_at=now)
    Transfer.objects.filter(Q(sender=user) | Q(to_phone=user.phone)).update(to_phone="")

from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from zadza.accounts.models import User
from zadza.accounts.restrictions import find_restriction
from zadza.common.crockford import normalize_code
from zadza.common.errors import NotFoundError
from zadza.transfers.models import Transfer, TransferChannel, TransferStatus

# The ways in which a transfer ends without its sender acting.
OUTCOME_STATUSES = [TransferStatus.CLAIMED, TransferStatus.DECLINED, TransferStatus.EXPIRED]


def build_not_found_error() -> NotFoundError:
    return NotFoundError("transfer_not_found", "We couldn’t find that transfer.")


def find_transfer(claim_token: str) -> Transfer | None:
    return _list_transfers().filter(claim_token=normalize_code(claim_token)).first()


def get_transfer(claim_token: str) -> Transfer:
    transfer = find_transfer(claim_token)
    if transfer is None:
        raise build_not_found_error()
    return transfer


def get_newest_transfer(sender_id: UUID, pass_id: UUID) -> Transfer:
    transfers = _list_transfers().filter(sender_id=sender_id, fuel_pass_id=pass_id)
    transfer = transfers.order_by("created_at").last()
    if transfer is None:
        raise build_not_found_error()
    return transfer


def list_incoming_transfers(user: User) -> QuerySet[Transfer]:
    """A sender who has moved their account to the addressee's number still cannot claim."""
    transfers = _list_claimable_transfers().exclude(sender=user)
    return transfers.filter(channel=TransferChannel.SMS, to_phone=user.phone)


def list_outgoing_transfers(sender_id: UUID) -> QuerySet[Transfer]:
    return _list_claimable_transfers().filter(sender_id=sender_id)


def exclude_withheld_links(transfers: QuerySet[Transfer], session_id: UUID) -> QuerySet[Transfer]:
    """A restricted session reads only its own open links, because any account can claim one."""
    if find_restriction(session_id) is None:
        return transfers
    is_open_link = Q(channel=TransferChannel.LINK, status=TransferStatus.PENDING)
    return transfers.filter(~is_open_link | Q(sender_session_id=session_id))


def list_outcomes(sender_id: UUID, *, period: timedelta) -> QuerySet[Transfer]:
    return _list_transfers().filter(
        sender_id=sender_id, status__in=OUTCOME_STATUSES, closed_at__gt=timezone.now() - period
    )


def _list_claimable_transfers() -> QuerySet[Transfer]:
    return _list_transfers().filter(status=TransferStatus.PENDING, expires_at__gt=timezone.now())


def _list_transfers() -> QuerySet[Transfer]:
    return Transfer.objects.select_related("fuel_pass", "sender", "recipient")

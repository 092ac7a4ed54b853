"""The Activity entries of a transfer."""

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.transfers.models import Transfer, TransferStatus


def record_send(transfer: Transfer) -> None:
    # No counterparty until the claim: it would tell a sender whose account a number is.
    _create_entry(transfer, transfer.sender, ActivityType.SEND, personName=transfer.addressee_name)


def record_outcome(transfer: Transfer) -> None:
    recipient = transfer.disclosed_recipient
    if recipient and transfer.status == TransferStatus.CLAIMED:
        _record_claim(transfer, recipient)
        return
    _create_entry(
        transfer,
        transfer.sender,
        ActivityType.RETURN,
        counterparty=recipient,
        reason=transfer.status,
        endReason=transfer.current_end_reason,
        personName=transfer.addressee_name or (recipient.display_name if recipient else ""),
    )


def _record_claim(transfer: Transfer, recipient: User) -> None:
    """Each entry keeps the other person's name of this time."""
    sender = transfer.sender
    _create_entry(
        transfer,
        recipient,
        ActivityType.RECEIVE,
        counterparty=sender,
        personName=sender.display_name,
    )
    name = transfer.addressee_name or recipient.display_name
    send_entry = ActivityEntry.objects.filter(type=ActivityType.SEND, ref_id=transfer.id)
    send_entry.update(counterparty=recipient, details={"personName": name} if name else {})


def _create_entry(
    transfer: Transfer,
    user: User,
    activity_type: ActivityType,
    *,
    counterparty: User | None = None,
    **details: str,
) -> None:
    ActivityEntry.objects.create(
        user=user,
        type=activity_type,
        ref_id=transfer.id,
        grade=transfer.fuel_pass.grade,
        litres=transfer.litres,
        counterparty=counterparty,
        details={key: value for key, value in details.items() if value},
    )

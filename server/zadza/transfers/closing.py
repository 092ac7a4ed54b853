"""Claim, decline, cancel and expiry. Each holds the sender's lock, so they exclude each other."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.accounts.restrictions import adjust_allowance_usage
from zadza.common.errors import ConflictError, ForbiddenError
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.models import FuelPass
from zadza.passes.transfer_states import release_from_transfer
from zadza.transfers.activity import record_outcome
from zadza.transfers.models import EndReason, Transfer, TransferStatus
from zadza.transfers.notifications import notify_outcome
from zadza.transfers.selectors import build_not_found_error, get_transfer

EXPIRY_BATCH_SIZE = 200

_REFUSAL_MESSAGES = {
    TransferStatus.CLAIMED: "This fuel has already been claimed.",
    TransferStatus.DECLINED: "This fuel was declined and went back to the sender.",
    TransferStatus.CANCELLED: "This transfer was cancelled.",
    TransferStatus.EXPIRED: "This transfer has expired.",
}


@transaction.atomic
def claim_transfer(*, user_id: UUID, claim_token: str) -> Transfer:
    transfer = _lock_for_recipient(user_id, claim_token)
    if transfer.sender.is_suspended:
        raise ConflictError("transfer_on_hold", "This fuel can’t be claimed at the moment.")
    _close_transfer(transfer, TransferStatus.CLAIMED, owner_id=user_id)
    return transfer


@transaction.atomic
def decline_transfer(*, user_id: UUID, claim_token: str) -> Transfer:
    transfer = _lock_for_recipient(user_id, claim_token)
    _close_transfer(transfer, TransferStatus.DECLINED, owner_id=transfer.sender_id)
    return transfer


@transaction.atomic
def cancel_transfer(*, sender_id: UUID, claim_token: str, end_reason: str = "") -> Transfer:
    """Return the pass to its sender. An overdue transfer ends as expired, ahead of the job.

    `end_reason` is empty when the sender cancels.
    """
    transfer = get_transfer(claim_token)
    if transfer.sender_id != sender_id:
        raise build_not_found_error()
    lock_users(sender_id)
    transfer = _lock_transfer(transfer.id)
    if transfer.status != TransferStatus.PENDING:
        raise _build_closed_error(transfer)
    if transfer.current_status == TransferStatus.EXPIRED:
        _close_transfer(transfer, TransferStatus.EXPIRED, owner_id=sender_id)
    else:
        transfer.end_reason = end_reason
        _close_transfer(transfer, TransferStatus.CANCELLED, owner_id=sender_id)
    return transfer


def recall_transfer(transfer_id: UUID) -> None:
    """Cancel a pending transfer of a locked sender, so that the caller can recover a debt."""
    transfer = _lock_transfer(transfer_id)
    transfer.end_reason = EndReason.DEBT
    _release_pass(transfer, TransferStatus.CANCELLED, owner_id=transfer.sender_id)


def expire_due_transfers() -> None:
    due_transfers = Transfer.objects.filter(
        status=TransferStatus.PENDING, expires_at__lte=timezone.now()
    ).order_by("expires_at")
    while batch := list(due_transfers.values_list("id", "sender_id")[:EXPIRY_BATCH_SIZE]):
        for transfer_id, sender_id in batch:
            _expire_transfer(transfer_id, sender_id)


def expire_if_overdue(transfer: Transfer) -> Transfer:
    """Expire ahead of the job, because a sender who reads `transfer` is told the fuel is back."""
    if transfer.status == transfer.current_status:
        return transfer
    _expire_transfer(transfer.id, transfer.sender_id)
    return get_transfer(transfer.claim_token)


@transaction.atomic
def _expire_transfer(transfer_id: UUID, sender_id: UUID) -> None:
    lock_users(sender_id)
    transfer = _lock_transfer(transfer_id)
    if transfer.status == TransferStatus.PENDING:
        _close_transfer(transfer, TransferStatus.EXPIRED, owner_id=sender_id)


def _lock_for_recipient(user_id: UUID, claim_token: str) -> Transfer:
    """Lock a transfer that `user_id` may claim or decline, with `recipient` set but not saved."""
    transfer = get_transfer(claim_token)
    user = lock_users(transfer.sender_id, user_id)[user_id]
    transfer = _lock_transfer(transfer.id)
    if transfer.current_status != TransferStatus.PENDING:
        raise _build_closed_error(transfer)
    _require_recipient(transfer, user)
    transfer.recipient = user
    return transfer


def _lock_transfer(transfer_id: UUID) -> Transfer:
    return Transfer.objects.select_for_update(no_key=True).get(id=transfer_id)


def _require_recipient(transfer: Transfer, user: User) -> None:
    if user.id == transfer.sender_id:
        raise ForbiddenError("own_transfer", "You sent this fuel. Cancel the transfer to keep it.")
    # The account may have been deleted while this request waited for its lock.
    if user.is_deleted or not transfer.is_addressed_to(user):
        raise ForbiddenError("transfer_wrong_number", "This fuel was sent to a different number.")


def _build_closed_error(transfer: Transfer) -> ConflictError:
    status = transfer.current_status
    return ConflictError(f"transfer_{status}", _REFUSAL_MESSAGES[status])


def _close_transfer(transfer: Transfer, status: TransferStatus, *, owner_id: UUID) -> None:
    _release_pass(transfer, status, owner_id=owner_id)
    if debt_litres := recover_debts(owner_id).get(transfer.fuel_pass_id):
        transfer.debt_litres = debt_litres
        transfer.save(update_fields=["debt_litres"])
        transfer.fuel_pass.refresh_from_db()


def _release_pass(transfer: Transfer, status: TransferStatus, *, owner_id: UUID) -> None:
    [transfer.fuel_pass] = FuelPass.objects.filter(id=transfer.fuel_pass_id).lock_rows()
    transfer.status = status
    transfer.closed_at = timezone.now()
    transfer.save(update_fields=["status", "closed_at", "recipient", "end_reason"])
    if status != TransferStatus.CLAIMED:
        adjust_allowance_usage(
            transfer.sender_session_id, -transfer.litres, used_at=transfer.created_at
        )
    record_outcome(transfer)
    notify_outcome(transfer)
    release_from_transfer(transfer.fuel_pass, owner_id=owner_id, transfer_id=transfer.id)

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.accounts.restrictions import consume_allowance
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import MIN_LITRES, format_litres
from zadza.passes.debts import require_no_debt
from zadza.passes.guards import lock_owned_pass, require_movable
from zadza.passes.models import FuelPass
from zadza.passes.split_merge import divide_pass
from zadza.passes.transfer_states import hold_for_transfer
from zadza.transfers.activity import record_send
from zadza.transfers.models import Transfer, TransferChannel
from zadza.transfers.notifications import notify_send
from zadza.transfers.sms_limits import require_sms_capacity

TRANSFER_LIFETIME = timedelta(days=7)


@transaction.atomic
def send_fuel(
    *,
    sender_id: UUID,
    pass_id: UUID,
    litres: Decimal,
    to_phone: str | None = None,
    to_name: str = "",
    language: str = "",
    session_id: UUID | None = None,
) -> Transfer:
    """Send all or part of a pass to `to_phone` or, without one, to whoever claims the link."""
    sender = lock_users(sender_id)[sender_id]
    fuel_pass = lock_owned_pass(sender_id, pass_id)
    portion = _take_portion(fuel_pass, litres)
    transfer = transfer_pass(
        sender,
        portion,
        to_phone=to_phone,
        to_name=to_name,
        language=language,
        session_id=session_id,
    )
    if session_id:
        consume_allowance(session_id, litres)
    return transfer


def transfer_pass(
    sender: User,
    fuel_pass: FuelPass,
    *,
    to_phone: str | None,
    to_name: str,
    language: str,
    session_id: UUID | None,
) -> Transfer:
    """Put a whole pass into transfer.

    The caller holds the locks of `sender` and `fuel_pass`, and consumes the session's allowance.
    """
    require_no_debt(sender.id)
    if to_phone:
        _require_other_number(sender, to_phone)
        require_sms_capacity(sender.id, to_phone)
    hold_for_transfer(fuel_pass)
    now = timezone.now()
    transfer = Transfer.objects.create(
        fuel_pass=fuel_pass,
        sender=sender,
        sender_session_id=session_id,
        channel=TransferChannel.SMS if to_phone else TransferChannel.LINK,
        to_phone=to_phone or "",
        to_name=to_name if to_phone else "",
        language=language,
        litres=fuel_pass.remaining_litres,
        created_at=now,
        # Nobody may claim a pass that has expired.
        expires_at=min(now + TRANSFER_LIFETIME, fuel_pass.expires_at),
    )
    record_send(transfer)
    notify_send(transfer)
    return transfer


def _take_portion(fuel_pass: FuelPass, litres: Decimal) -> FuelPass:
    """Return a pass that holds exactly `litres`, splitting `fuel_pass` if it holds more."""
    require_movable(fuel_pass)
    remainder = fuel_pass.remaining_litres - litres
    balance = format_litres(fuel_pass.remaining_litres)
    details = {"remainingLitres": str(fuel_pass.remaining_litres)}
    if litres < MIN_LITRES:
        raise DomainError("transfer_too_small", "Send at least 1 L.")
    if remainder < 0:
        raise ConflictError(
            "transfer_exceeds_balance", f"This pass has only {balance} left.", details=details
        )
    if remainder == 0:
        return fuel_pass
    if remainder < MIN_LITRES:
        raise ConflictError(
            "remainder_too_small",
            f"Keep at least 1 L on the pass, or send all {balance}.",
            details=details,
        )
    portion, _ = divide_pass(fuel_pass, [litres, remainder])
    return portion


def _require_other_number(sender: User, to_phone: str) -> None:
    if to_phone == sender.phone:
        message = "That is your own number. Enter the number of the person you’re sending to."
        raise DomainError("transfer_to_self", message, fields={"toPhone": message})

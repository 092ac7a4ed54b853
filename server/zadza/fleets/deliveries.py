"""Fuel that is bought for a saved recipient. Callers hold the buyer's lock."""

from decimal import Decimal
from uuid import UUID

from zadza.accounts.restrictions import consume_allowance
from zadza.fleets.batches import BatchRow, send_batch
from zadza.fleets.models import BATCH_KINDS_BY_METHOD, Batch, Recipient
from zadza.fleets.selectors import get_recipient
from zadza.passes.debts import require_no_debt
from zadza.passes.models import FuelPass


def reserve_delivery(
    *, owner_id: UUID, recipient_id: UUID, litres: Decimal, session_id: UUID | None
) -> Recipient:
    """Refuse, before payment, an order that could not be sent on."""
    recipient = get_recipient(owner_id, recipient_id)
    require_no_debt(owner_id)
    if session_id:
        consume_allowance(session_id, litres)
    return recipient


def send_pass_to_recipient(
    *, fuel_pass: FuelPass, recipient_id: UUID, session_id: UUID | None = None
) -> Batch:
    """Send the whole pass in the way that the recipient gets fuel, or raise `DomainError`."""
    recipient = get_recipient(fuel_pass.owner_id, recipient_id)
    return send_batch(
        owner_id=fuel_pass.owner_id,
        kind=BATCH_KINDS_BY_METHOD[recipient.delivery_method],
        grade=fuel_pass.grade,
        rows=[BatchRow(recipient_id, fuel_pass.original_litres)],
        source_pass_id=fuel_pass.id,
        session_id=session_id,
    )

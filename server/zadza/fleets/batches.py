from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.accounts.restrictions import consume_allowance
from zadza.common.errors import DomainError
from zadza.common.quantities import MIN_LITRES, ZERO
from zadza.fleets.assignments import assign_pass
from zadza.fleets.driver_sms import CodeSender
from zadza.fleets.models import Batch, BatchKind, Gift, Recipient
from zadza.fleets.sourcing import create_row_passes, plan_sourcing
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debts import require_no_debt
from zadza.passes.models import FuelPass
from zadza.transfers.sending import transfer_pass

MAX_BATCH_ROW_COUNT = 100


@dataclass(frozen=True)
class BatchRow:
    recipient_id: UUID
    litres: Decimal


@dataclass(frozen=True)
class RowPreview:
    recipient_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class BatchPreview:
    rows: list[RowPreview]
    fraction_litres: Decimal


@transaction.atomic
def preview_batch(
    *, owner_id: UUID, grade: str, rows: Sequence[BatchRow], source_pass_id: UUID | None = None
) -> BatchPreview:
    """Return what `send_batch` would make of the owner's passes, and change nothing."""
    _load_recipients(lock_existing_user(owner_id), rows)
    require_no_debt(owner_id)
    plan = plan_sourcing(owner_id, grade, [row.litres for row in rows], source_pass_id)
    return BatchPreview(
        rows=[
            RowPreview(row.recipient_id, plan.get_expiry(index)) for index, row in enumerate(rows)
        ],
        fraction_litres=plan.fraction_litres,
    )


@transaction.atomic
def send_batch(
    *,
    owner_id: UUID,
    kind: str,
    grade: str,
    rows: Sequence[BatchRow],
    source_pass_id: UUID | None = None,
    session_id: UUID | None = None,
) -> Batch:
    """Give every row one pass with its litres, or raise and give none."""
    owner = lock_existing_user(owner_id)
    require_no_debt(owner_id)
    recipients = _load_recipients(owner, rows)
    amounts = [row.litres for row in rows]
    plan = plan_sourcing(owner_id, grade, amounts, source_pass_id)
    batch = Batch.objects.create(
        owner=owner,
        kind=kind,
        grade=grade,
        litres=sum(amounts, ZERO),
        recipient_count=len(rows),
        source_pass_ids=[source.id for source in plan.sources],
    )
    if session_id:
        consume_allowance(session_id, batch.litres)
    code_sender = CodeSender(owner)
    for row_index, fuel_pass in enumerate(create_row_passes(plan)):
        recipient = recipients[row_index]
        with _attribute_errors(row_index, recipient):
            if kind == BatchKind.GIFT:
                _send_gift(fuel_pass, recipient, batch, session_id)
            else:
                assign_pass(fuel_pass, recipient, batch)
                code_sender.send_code(fuel_pass, recipient)
        _record_last_send(recipient, fuel_pass)
    publish_event(owner_id, EventType.PASSES)
    return batch


def _send_gift(
    fuel_pass: FuelPass, recipient: Recipient, batch: Batch, session_id: UUID | None
) -> None:
    transfer = transfer_pass(
        batch.owner,
        fuel_pass,
        to_phone=recipient.phone,
        to_name=recipient.name,
        language=recipient.language,
        session_id=session_id,
    )
    Gift.objects.create(batch=batch, recipient=recipient, transfer=transfer)


def _record_last_send(recipient: Recipient, fuel_pass: FuelPass) -> None:
    recipient.last_grade = fuel_pass.grade
    recipient.last_litres = fuel_pass.original_litres
    recipient.last_sent_at = fuel_pass.created_at
    recipient.save(update_fields=["last_grade", "last_litres", "last_sent_at"])


def _load_recipients(owner: User, rows: Sequence[BatchRow]) -> list[Recipient]:
    """Return the recipient of each row, or raise for the first invalid row."""
    saved_recipients = owner.recipients.in_bulk([row.recipient_id for row in rows])
    recipients: list[Recipient] = []
    for row_index, row in enumerate(rows):
        recipient = saved_recipients.get(row.recipient_id)
        with _attribute_errors(row_index, recipient):
            if recipient is None or recipient.is_removed:
                raise DomainError("batch_recipient_removed", "This recipient is not in your list.")
            if recipient in recipients:
                raise DomainError("batch_recipient_repeated", "This recipient is listed twice.")
            if row.litres < MIN_LITRES:
                raise DomainError("batch_row_too_small", "Give each recipient at least 1 L.")
        recipients.append(recipient)
    return recipients


@contextmanager
def _attribute_errors(row_index: int, recipient: Recipient | None) -> Iterator[None]:
    """Make a refusal name the row that caused it."""
    try:
        yield
    except DomainError as error:
        row_name = recipient.name if recipient else f"Row {row_index + 1}"
        error.fields = {f"rows.{row_index}": error.message}
        error.details = {**error.details, "rowIndex": row_index}
        error.message = f"{row_name}: {error.message}"
        raise

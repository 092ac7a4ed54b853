from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.common.errors import DomainError
from zadza.common.quantities import MIN_LITRES, ZERO
from zadza.fleets.assignments import assign_pass
from zadza.fleets.driver_sms import CodeSender
from zadza.fleets.models import Batch, BatchKind, Gift, Recipient
from zadza.fleets.planning import Portion, plan_portions
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debts import require_no_debt
from zadza.passes.models import FuelPass
from zadza.passes.split_merge import divide_pass
from zadza.transfers.sending import transfer_pass

MAX_BATCH_ROW_COUNT = 100


@dataclass(frozen=True)
class BatchRow:
    recipient_id: UUID
    litres: Decimal


@transaction.atomic
def send_batch(*, owner_id: UUID, kind: str, grade: str, rows: Sequence[BatchRow]) -> Batch:
    """Give every row its litres, or raise and give none."""
    owner = lock_existing_user(owner_id)
    require_no_debt(owner_id)
    recipients = _load_recipients(owner, rows)
    sources = _lock_sources(owner, grade)
    amounts = [row.litres for row in rows]
    portions = plan_portions([source.remaining_litres for source in sources], amounts)
    batch = Batch.objects.create(
        owner=owner,
        kind=kind,
        grade=grade,
        litres=sum(amounts, ZERO),
        recipient_count=len(rows),
        source_pass_ids=list({sources[portion.source_index].id for portion in portions}),
    )
    code_sender = CodeSender(owner)
    for row_index, fuel_pass in _divide_sources(sources, portions):
        recipient = recipients[row_index]
        with _attribute_errors(row_index, recipient):
            if kind == BatchKind.GIFT:
                transfer = transfer_pass(owner, fuel_pass, to_phone=recipient.phone)
                Gift.objects.create(batch=batch, recipient=recipient, transfer=transfer)
            else:
                assign_pass(fuel_pass, recipient, batch)
                code_sender.send_code(fuel_pass)
    publish_event(owner_id, EventType.PASSES)
    return batch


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


def _lock_sources(owner: User, grade: str) -> list[FuelPass]:
    passes = FuelPass.objects.filter(owner=owner, grade=grade, driver_phone="").filter_usable()
    return sorted(passes.lock_rows(), key=lambda row: (row.expires_at, row.created_at))


def _divide_sources(
    sources: Sequence[FuelPass], portions: Sequence[Portion]
) -> Iterator[tuple[int, FuelPass]]:
    """Yield the row index and a new pass for each portion.

    A portion that equals its source also gets a new pass. Otherwise the reversal of one of the
    owner's earlier redemptions would put the owner's litres on a driver's pass.
    """
    portions_by_source = defaultdict(list)
    for portion in portions:
        portions_by_source[portion.source_index].append(portion)
    for source_index, source_portions in portions_by_source.items():
        source = sources[source_index]
        amounts = [portion.litres for portion in source_portions]
        if remainder := source.remaining_litres - sum(amounts):
            amounts.append(remainder)
        row_indexes = [portion.row_index for portion in source_portions]
        # The last child is the owner's remainder, if there is one.
        yield from zip(row_indexes, divide_pass(source, amounts), strict=False)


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

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, F, QuerySet, Sum

from zadza.common.errors import NotFoundError
from zadza.common.quantities import ZERO
from zadza.fleets.models import (
    Assignment,
    AssignmentStatus,
    Batch,
    Recipient,
    build_active_filter,
)
from zadza.transfers.models import TransferStatus

RECENT_RECIPIENT_COUNT = 2

_OPEN_STATUSES = (AssignmentStatus.ACTIVE, TransferStatus.PENDING)


@dataclass(frozen=True)
class _PassOutcome:
    pass_id: UUID
    name: str
    litres: Decimal
    left_litres: Decimal
    status: str
    claim_token: str | None = None


@dataclass(frozen=True)
class RecipientOutcome:
    """What became of one recipient's litres. `status` and `pass_id` prefer a pass still open."""

    recipient: Recipient
    name: str
    litres: Decimal
    left_litres: Decimal
    status: str
    pass_id: UUID
    claim_token: str | None


def build_recipient_not_found_error() -> NotFoundError:
    return NotFoundError("recipient_not_found", "We couldn’t find that recipient.")


def list_recipients(owner_id: UUID) -> QuerySet[Recipient]:
    return Recipient.objects.filter(owner_id=owner_id, is_removed=False)


def get_recipient(owner_id: UUID, recipient_id: UUID) -> Recipient:
    recipient = list_recipients(owner_id).filter(id=recipient_id).first()
    if recipient is None:
        raise build_recipient_not_found_error()
    return recipient


def summarize_fleet(owner_id: UUID) -> dict[str, object]:
    assignments = Assignment.objects.filter(build_active_filter(), batch__owner_id=owner_id)
    totals = assignments.aggregate(
        driver_count=Count("recipient", distinct=True),
        left_litres=Sum("fuel_pass__remaining_litres", default=ZERO),
    )
    balances = assignments.values(grade=F("fuel_pass__grade")).order_by("grade")
    return {
        "recipient_count": list_recipients(owner_id).count(),
        "balances": [
            {"grade": row["grade"], "litres": row["total"]}
            for row in balances.annotate(total=Sum("fuel_pass__remaining_litres"))
        ],
        "recent_recipients": _list_recent_recipients(owner_id),
        **totals,
    }


def _list_recent_recipients(owner_id: UUID) -> QuerySet[Recipient]:
    recipients = list_recipients(owner_id).filter(is_driver=False).exclude(last_sent_at=None)
    return recipients.order_by("-last_sent_at")[:RECENT_RECIPIENT_COUNT]


def get_batch(owner_id: UUID, batch_id: UUID) -> Batch:
    batch = Batch.objects.filter(owner_id=owner_id, id=batch_id).first()
    if batch is None:
        raise NotFoundError("batch_not_found", "We couldn’t find that batch.")
    return batch


def list_outcomes(batch: Batch) -> list[RecipientOutcome]:
    passes_by_recipient = defaultdict(list)
    for row in batch.assignments.select_related("recipient", "fuel_pass").order_by("created_at"):
        passes_by_recipient[row.recipient].append(
            _PassOutcome(
                row.fuel_pass_id, row.recipient_name, row.litres, row.left_litres, row.status
            )
        )
    for gift in batch.gifts.select_related("recipient", "transfer").order_by("created_at"):
        transfer = gift.transfer
        passes_by_recipient[gift.recipient].append(
            _PassOutcome(
                transfer.fuel_pass_id,
                transfer.to_name,
                transfer.litres,
                ZERO,
                transfer.current_status,
                transfer.claim_token,
            )
        )
    return [_combine_passes(*entry) for entry in passes_by_recipient.items()]


def _combine_passes(recipient: Recipient, passes: list[_PassOutcome]) -> RecipientOutcome:
    """A stored batch can hold several passes for one recipient."""
    main_pass = max(passes, key=lambda row: (row.status in _OPEN_STATUSES, row.litres))
    return RecipientOutcome(
        recipient=recipient,
        # A transfer loses its name when the recipient's account is deleted.
        name=main_pass.name or recipient.name,
        litres=sum((row.litres for row in passes), ZERO),
        left_litres=sum((row.left_litres for row in passes), ZERO),
        status=main_pass.status,
        pass_id=main_pass.pass_id,
        claim_token=main_pass.claim_token,
    )

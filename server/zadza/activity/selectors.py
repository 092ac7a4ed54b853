from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Subquery, TextField, Value, When
from django.db.models.fields.json import KT
from django.db.models.functions import Coalesce

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.activity.months import add_months, get_month_start
from zadza.common.errors import NotFoundError

# A fill is a `DEBT` entry when its pass could not cover it.
REDEMPTION_TYPES = (ActivityType.REDEEM, ActivityType.DEBT)


def list_entries(
    user_id: UUID,
    *,
    types: Sequence[str] = (),
    grade: str = "",
    month: date | None = None,
    ref_id: UUID | None = None,
) -> QuerySet[ActivityEntry]:
    """Return the user's entries, annotated with `is_reversed` and `send_status`."""
    entries = ActivityEntry.objects.filter(user_id=user_id)
    if types:
        entries = entries.filter(type__in=types)
    if grade:
        entries = entries.filter(grade=grade)
    if month:
        end = get_month_start(add_months(month, 1))
        entries = entries.filter(at__gte=get_month_start(month), at__lt=end)
    if ref_id:
        entries = entries.filter(ref_id=ref_id)
    reversals = ActivityEntry.objects.filter(ref_id=OuterRef("ref_id"), type=ActivityType.REVERSAL)
    return entries.select_related("counterparty").annotate(
        is_reversed=Q(type__in=REDEMPTION_TYPES) & Exists(reversals),
        send_status=_build_send_status(),
    )


def get_entry(user_id: UUID, entry_id: int) -> ActivityEntry:
    entry = list_entries(user_id).filter(id=entry_id).first()
    if entry is None:
        raise NotFoundError("activity_not_found", "We couldn’t find that receipt.")
    return entry


def _build_send_status() -> Case:
    """A claim gives a send its counterparty; any other outcome adds a return with the reason."""
    returns = ActivityEntry.objects.filter(ref_id=OuterRef("ref_id"), type=ActivityType.RETURN)
    return_reason = Subquery(returns.values(reason=KT("details__reason"))[:1])
    return Case(
        When(type=ActivityType.SEND, counterparty__isnull=False, then=Value("claimed")),
        When(
            type=ActivityType.SEND,
            then=Coalesce(return_reason, Value("pending"), output_field=TextField()),
        ),
        output_field=TextField(),
    )

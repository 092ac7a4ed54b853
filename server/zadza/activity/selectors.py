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
# The entries that pay or forgive a debt. The reversal of its fill undoes them.
SETTLEMENT_TYPES = (ActivityType.DEBT_RECOVERY, ActivityType.DEBT_WRITE_OFF)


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
    return entries.select_related("counterparty").annotate(
        is_reversed=_build_reversed_filter(), send_status=_build_send_status()
    )


def get_entry(user_id: UUID, entry_id: int) -> ActivityEntry:
    entry = list_entries(user_id).filter(id=entry_id).first()
    if entry is None:
        raise NotFoundError("activity_not_found", "We couldn’t find that receipt.")
    return entry


def build_station_name(*, current_name_field: str) -> Coalesce:
    """Return the name on a fill's receipt. The outer query's primary key is the redemption's id."""
    receipts = ActivityEntry.objects.filter(ref_id=OuterRef("pk"), type__in=REDEMPTION_TYPES)
    recorded_name = Subquery(receipts.values(name=KT("details__stationName"))[:1])
    return Coalesce(recorded_name, current_name_field, output_field=TextField())


def _build_reversed_filter() -> Q:
    """Match a reversed fill, the settlements of its debt, and a purchase that was charged back."""
    related_entries = ActivityEntry.objects.filter(ref_id=OuterRef("ref_id"))
    has_reversal = Exists(related_entries.filter(type=ActivityType.REVERSAL))
    has_chargeback = Exists(related_entries.filter(type=ActivityType.CHARGEBACK))
    is_reversed_fill = Q(type__in=[*REDEMPTION_TYPES, *SETTLEMENT_TYPES]) & has_reversal
    return is_reversed_fill | (Q(type=ActivityType.PURCHASE) & has_chargeback)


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

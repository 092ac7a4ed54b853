from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.activity.models import RefundReason
from zadza.common.errors import ConflictError
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.passes.balances import close_to_credit, create_pass
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.debts import has_debt, require_no_debt
from zadza.passes.guards import lock_owned_pass, require_movable
from zadza.passes.models import FuelPass, PassStatus

BUYER_REFUND_PERIOD = timedelta(hours=24)


def sell_pass(
    *, owner_id: UUID, grade: str, litres: Decimal, cost: Decimal, purchase_id: UUID
) -> FuelPass:
    """Create the pass of a paid purchase. The caller holds the owner's lock."""
    now = timezone.now()
    fuel_pass = create_pass(
        owner_id=owner_id,
        grade=grade,
        litres=litres,
        cost=cost,
        expires_at=_calculate_expiry(timezone.localdate(now)),
        refundable_until=now + BUYER_REFUND_PERIOD,
        kind=EntryKind.SALE,
        reference_id=purchase_id,
    )
    recover_debts(owner_id)
    fuel_pass.refresh_from_db()
    return fuel_pass


@transaction.atomic
def refund_pass(*, owner_id: UUID, pass_id: UUID, by_operator: bool = False) -> FuelPass:
    """Void a pass and credit its cost. An operator can also refund a used or older pass."""
    fuel_pass = lock_owned_pass(owner_id, pass_id)
    if by_operator and (obstacle := _find_refund_obstacle(fuel_pass)):
        raise ConflictError("pass_not_refundable", obstacle)
    require_movable(fuel_pass)
    require_no_debt(owner_id)
    if not by_operator and not fuel_pass.is_refundable:
        raise ConflictError(
            "pass_not_refundable",
            "A pass can be refunded for 24 hours after buying, unless it was used, split, "
            "merged or sent.",
        )
    reason = RefundReason.OPERATOR if by_operator else RefundReason.BUYER
    close_to_credit(fuel_pass, PassStatus.VOID, kind=EntryKind.REFUND, reason=reason)
    publish_event(owner_id, EventType.PASSES)
    return fuel_pass


def _find_refund_obstacle(fuel_pass: FuelPass) -> str | None:
    """Return what the owner must do before a refund, in an operator's words."""
    if fuel_pass.is_assigned:
        return "A driver has this pass. The owner must take it back in the app first."
    if has_debt(fuel_pass.owner_id):
        return "The owner owes litres. They must pay them first, unless Finance writes them off."
    return None


def _calculate_expiry(sale_date: date) -> datetime:
    """Return the last second of the same day in Harare, twelve months later."""
    is_leap_day = (sale_date.month, sale_date.day) == (2, 29)
    expiry_date = sale_date.replace(
        year=sale_date.year + 1, day=28 if is_leap_day else sale_date.day
    )
    return timezone.make_aware(datetime.combine(expiry_date, time(23, 59, 59)))

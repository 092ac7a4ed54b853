"""What a restricted session may do. An account's restricted sessions share one allowance."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import F

from zadza.accounts.models import Restriction
from zadza.common.errors import ForbiddenError
from zadza.common.quantities import ZERO

RESTRICTION_DURATION = timedelta(hours=24)
ALLOWANCE_LITRES = Decimal("60.0")


def find_restriction(session_id: UUID) -> Restriction | None:
    return Restriction.objects.filter_active().filter(session_id=session_id).first()


def require_unrestricted_session(session_id: UUID) -> None:
    if restriction := find_restriction(session_id):
        raise ForbiddenError(
            "session_restricted",
            "This phone can’t do that in its first 24 hours. Approve it on your other phone.",
            details={"restrictedUntil": restriction.ends_at},
        )


def get_remaining_allowance(session_id: UUID) -> Decimal | None:
    """Return the litres that the session can still use or send, or None if it has no limit."""
    restriction = find_restriction(session_id)
    if restriction is None:
        return None
    restrictions = Restriction.objects.filter_active().filter(user_id=restriction.user_id)
    used_litres = sum(restrictions.values_list("used_litres", flat=True), ZERO)
    return max(ALLOWANCE_LITRES - used_litres, ZERO)


@transaction.atomic
def consume_allowance(session_id: UUID, litres: Decimal) -> None:
    """Count `litres` that the session uses or sends, or raise if they exceed its allowance.

    Call it in the transaction that moves the litres, after every other lock is taken.
    """
    restriction = find_restriction(session_id)
    if restriction is None:
        return
    _lock_restrictions(restriction.user_id)
    remaining_litres = get_remaining_allowance(session_id)
    if remaining_litres is not None and litres > remaining_litres:
        raise ForbiddenError(
            "restricted_allowance_exceeded",
            "A newly signed-in phone can use or send only 60 L in its first 24 hours.",
            details={
                "remainingLitres": f"{remaining_litres:.1f}",
                "restrictedUntil": restriction.ends_at,
            },
        )
    adjust_allowance_usage(session_id, litres)


def adjust_allowance_usage(session_id: UUID, litres: Decimal) -> None:
    """Add `litres` without a check: positive for a synced fill, negative for a reversed one."""
    Restriction.objects.filter(session_id=session_id).update(used_litres=F("used_litres") + litres)


def _lock_restrictions(user_id: UUID) -> None:
    list(Restriction.objects.filter(user_id=user_id).order_by("id").select_for_update())

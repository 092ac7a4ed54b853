"""What a restricted session may do. An account's restricted sessions share one allowance."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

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
    return calculate_allowance(restriction, at=timezone.now()) if restriction else None


def calculate_allowance(restriction: Restriction, *, at: datetime) -> Decimal:
    """Return the litres left for a use at the time `at`, which precedes `restriction.ends_at`."""
    overlapping_restrictions = Restriction.objects.filter(
        user_id=restriction.user_id, ends_at__gt=at, created_at__lt=restriction.ends_at
    )
    used_litres = sum(overlapping_restrictions.values_list("used_litres", flat=True), ZERO)
    return max(ALLOWANCE_LITRES - used_litres, ZERO)


@transaction.atomic
def consume_allowance(session_id: UUID, litres: Decimal) -> None:
    """Count `litres` that the session uses or sends, or raise if they exceed its allowance.

    Call it in the transaction that moves the litres, after every other lock is taken.
    """
    now = timezone.now()
    restriction = find_restriction(session_id)
    if restriction is None:
        return
    _lock_restrictions(restriction.user_id)
    remaining_litres = calculate_allowance(restriction, at=now)
    if litres > remaining_litres:
        raise ForbiddenError(
            "restricted_allowance_exceeded",
            "A newly signed-in phone can use or send only 60 L in its first 24 hours.",
            details={
                "remainingLitres": f"{remaining_litres:.1f}",
                "restrictedUntil": restriction.ends_at,
            },
        )
    adjust_allowance_usage(session_id, litres, used_at=now)


def adjust_allowance_usage(session_id: UUID | None, litres: Decimal, *, used_at: datetime) -> None:
    """Add `litres` without a check, if the session was restricted at `used_at`.

    A negative value undoes a use, whose own time is `used_at`.
    """
    if session_id:
        restrictions = Restriction.objects.filter(session_id=session_id, ends_at__gt=used_at)
        restrictions.update(used_litres=F("used_litres") + litres)


def _lock_restrictions(user_id: UUID) -> None:
    list(Restriction.objects.filter(user_id=user_id).order_by("id").select_for_update())

"""Decides whether a connected station can accept a code. These functions read no table."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from zadza.common.errors import ConflictError, DomainError, ForbiddenError
from zadza.common.quantities import format_litres
from zadza.passes.guards import build_in_use_error, build_status_error
from zadza.passes.live_code_format import MAX_DISPLAY_DURATION
from zadza.passes.models import FuelPass, PassStatus, Reservation
from zadza.redemptions.code_facts import CodeFacts
from zadza.redemptions.station_attendants import StationAttendant


def find_online_refusal(
    facts: CodeFacts,
    attendant: StationAttendant,
    *,
    litres: Decimal,
    filled_at: datetime | None,
    now: datetime,
) -> DomainError | None:
    """A code that a look-up accepted stays valid for a fill within its reservation.

    `filled_at` is None for a look-up, which always verifies the code anew.
    """
    is_reserved = filled_at is not None and facts.is_reserved_at(filled_at)
    return (
        _find_ownership_refusal(facts, attendant)
        or _find_status_refusal(facts.fuel_pass, now, is_reserved=is_reserved)
        or _find_reuse_refusal(facts)
        or (None if is_reserved else _find_code_refusal(facts, filled_at or now, now))
        or _find_reservation_refusal(facts, attendant, now)
        or find_balance_refusal(facts.fuel_pass, litres)
        or facts.limits.find_refusal(litres)
    )


def find_balance_refusal(fuel_pass: FuelPass, litres: Decimal) -> DomainError | None:
    if litres <= fuel_pass.remaining_litres:
        return None
    return ConflictError(
        "insufficient_litres",
        f"This pass has only {format_litres(fuel_pass.remaining_litres)} left.",
        details={"remainingLitres": str(fuel_pass.remaining_litres)},
    )


def find_other_reservation(
    fuel_pass: FuelPass, attendant_id: UUID, now: datetime
) -> Reservation | None:
    """Return the reservation with which another attendant holds the pass."""
    reservation = fuel_pass.reservation
    if reservation and reservation.attendant_id != attendant_id and now < reservation.expires_at:
        return reservation
    return None


def _find_ownership_refusal(facts: CodeFacts, attendant: StationAttendant) -> DomainError | None:
    fuel_pass = facts.fuel_pass
    if fuel_pass.owner_id != facts.owner.id or fuel_pass.status == PassStatus.PENDING_TRANSFER:
        return ConflictError("pass_sent", "This pass was sent to someone else.")
    if facts.owner.id == attendant.user_id:
        return ForbiddenError("own_pass", "You can’t record a fill on your own pass.")
    return None


def _find_status_refusal(
    fuel_pass: FuelPass, now: datetime, *, is_reserved: bool
) -> DomainError | None:
    if fuel_pass.status != PassStatus.ACTIVE:
        return build_status_error(fuel_pass.status)
    if fuel_pass.expires_at <= now and not is_reserved:
        return build_status_error(PassStatus.EXPIRED)
    return None


def _find_reuse_refusal(facts: CodeFacts) -> DomainError | None:
    if facts.is_spent or _is_superseded_by_fill(facts):
        return ConflictError("pass_code_used", "This code has paid for a fill. Ask for a new one.")
    return None


def _is_superseded_by_fill(facts: CodeFacts) -> bool:
    """An online fill uses up the owner's earlier codes, except one that a look-up has accepted.

    These are the short codes until its minute, and the QR codes that had left the screen.
    """
    code = facts.code
    if facts.reservation:
        return False
    if code.minute is not None:
        return code.minute <= facts.fuel_pass.last_code_minute
    if code.shown_at is None or facts.last_online_fill_at is None:
        return False
    return code.shown_at + MAX_DISPLAY_DURATION < facts.last_online_fill_at


def _find_code_refusal(facts: CodeFacts, filled_at: datetime, now: datetime) -> DomainError | None:
    code = facts.code
    if code.code_version != facts.fuel_pass.code_version:
        return ConflictError("pass_code_replaced", "This code was replaced or taken back.")
    if facts.owner.is_suspended:
        return ConflictError("owner_suspended", "The customer’s account is on hold.")
    if facts.signed_out_at:
        return ConflictError("pass_code_signed_out", "The phone with this code is signed out.")
    if code.is_stale_at(now) or _is_expired_version_1_token(facts, filled_at):
        return ConflictError(
            "pass_code_stale",
            "This is a screenshot, or the phone’s clock is wrong. "
            "Ask the customer to open the pass in Zadza and check their phone’s time.",
        )
    return None


def _is_expired_version_1_token(facts: CodeFacts, time: datetime) -> bool:
    """Only a driver's voucher outlives its expiry time."""
    claims = facts.code.claims
    if claims is None or claims.device_key or facts.fuel_pass.is_assigned:
        return False
    return claims.expires_at < time


def _find_reservation_refusal(
    facts: CodeFacts, attendant: StationAttendant, now: datetime
) -> DomainError | None:
    """At the same station, a newer code takes the reservation over. A driver's has no age."""
    reservation = find_other_reservation(facts.fuel_pass, attendant.user_id, now)
    if reservation is None:
        return None
    code = facts.code
    is_newer_code = (
        code.shown_at is None
        or reservation.shown_at is None
        or (code.key != reservation.code_key and code.shown_at >= reservation.shown_at)
    )
    if reservation.station_id == attendant.station.id and is_newer_code:
        return None
    return build_in_use_error(reservation)

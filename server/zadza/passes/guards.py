"""Locks a user's passes and checks that they can be used."""

from collections.abc import Collection
from uuid import UUID

from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.common.errors import ConflictError, NotFoundError
from zadza.passes.models import FuelPass, PassStatus, Reservation

_REFUSAL_MESSAGES: dict[str, str] = {
    PassStatus.PENDING_TRANSFER: "This pass has been sent and is waiting to be claimed.",
    PassStatus.CONSUMED: "This pass has no litres left.",
    PassStatus.MERGED: "This pass was merged into another one.",
    PassStatus.SPLIT: "This pass was split into smaller ones.",
    PassStatus.EXPIRED: "This pass has expired.",
    PassStatus.VOID: "This pass was refunded or cancelled.",
}


def build_not_found_error() -> NotFoundError:
    return NotFoundError("pass_not_found", "We couldn’t find that pass.")


def lock_owned_passes(owner_id: UUID, pass_ids: Collection[UUID]) -> list[FuelPass]:
    lock_users(owner_id)
    passes = FuelPass.objects.filter(owner_id=owner_id, id__in=pass_ids).lock_rows()
    if len(passes) != len(set(pass_ids)):
        raise build_not_found_error()
    return passes


def lock_owned_pass(owner_id: UUID, pass_id: UUID) -> FuelPass:
    return lock_owned_passes(owner_id, [pass_id])[0]


def build_status_error(status: str) -> ConflictError:
    return ConflictError(f"pass_{status}", _REFUSAL_MESSAGES[status])


def require_usable(fuel_pass: FuelPass) -> None:
    """Raise `pass_<status>` unless the pass is active and has not expired."""
    if not fuel_pass.is_usable:
        raise build_status_error(fuel_pass.current_status)


def build_in_use_error(reservation: Reservation) -> ConflictError:
    station_name = reservation.station.name
    local_time = timezone.localtime(reservation.expires_at)
    return ConflictError(
        "pass_in_use",
        f"This pass is in use at {station_name}, until {local_time:%H:%M} at the latest.",
        details={"stationName": station_name, "until": reservation.expires_at},
    )


def require_unreserved(fuel_pass: FuelPass) -> None:
    if reservation := fuel_pass.current_reservation:
        raise build_in_use_error(reservation)


def require_movable(fuel_pass: FuelPass) -> None:
    """Raise unless the pass can be split, merged, sent or refunded."""
    require_usable(fuel_pass)
    require_unreserved(fuel_pass)
    if fuel_pass.is_assigned:
        raise ConflictError("pass_assigned", "Take this pass back from its driver first.")

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.utils import timezone

from zadza.common.quantities import ZERO
from zadza.passes.reservations import RESERVATION_LIFETIME
from zadza.redemptions.attendant_changes import CHANGE_PERIOD
from zadza.redemptions.models import ConflictReason, Redemption, RedemptionMode, RedemptionStatus


@dataclass(frozen=True)
class SyncItem:
    """A fill as a device reports it. It is sent again, under the same id, after each change."""

    id: UUID
    pass_code: str
    litres: Decimal
    redeemed_at: datetime
    mode: str = RedemptionMode.OFFLINE
    station_id: UUID | None = None
    attendant_id: UUID | None = None
    odometer_km: int | None = None
    scanned_at: datetime | None = None
    corrected_at: datetime | None = None
    reversed_at: datetime | None = None

    @property
    def scan_time(self) -> datetime:
        """`scanned_at`, limited to the time that a fill can take."""
        earliest_time = self.redeemed_at - RESERVATION_LIFETIME
        return min(max(self.scanned_at or self.redeemed_at, earliest_time), self.redeemed_at)

    @property
    def is_reversed(self) -> bool:
        return self.reversed_at is not None and self.reversed_at - self.redeemed_at <= CHANGE_PERIOD


@dataclass(frozen=True)
class ReceivedItem:
    """`payload` is the JSON value that was sent. Either `item` or `error` is set."""

    payload: Any
    item: SyncItem | None = None
    error: str = ""


@dataclass(frozen=True)
class SyncResult:
    id: str
    status: str
    synced_at: datetime
    conflict_reason: str
    resolution: str = ""
    reference: str = ""
    fuel_pass_id: UUID | None = None
    owner_hash: str | None = None
    litres: Decimal | None = None
    remaining_litres: Decimal | None = None
    price_per_litre: Decimal | None = None
    payable_litres: Decimal = ZERO
    held_litres: Decimal = ZERO
    change_refusal: str = ""


def build_result(redemption: Redemption, change_refusal: str) -> SyncResult:
    return SyncResult(
        id=str(redemption.id),
        status=redemption.status,
        synced_at=redemption.synced_at,
        conflict_reason=redemption.conflict_reason,
        resolution=redemption.resolution,
        reference=redemption.reference,
        fuel_pass_id=redemption.fuel_pass_id,
        owner_hash=redemption.owner_hash,
        litres=redemption.litres,
        remaining_litres=redemption.remaining_litres,
        price_per_litre=redemption.price_per_litre,
        payable_litres=redemption.payable_litres,
        held_litres=redemption.held_litres,
        change_refusal=change_refusal,
    )


def build_invalid_result(payload: Any) -> SyncResult:
    sent_id = payload.get("id", "") if isinstance(payload, dict) else ""
    return SyncResult(
        id=str(sent_id).encode(errors="replace").decode(),
        status=RedemptionStatus.REJECTED_CONFLICT,
        synced_at=timezone.now(),
        conflict_reason=ConflictReason.INVALID_ITEM,
    )

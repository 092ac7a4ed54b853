"""Classifies a queued fill. `classify_item` is pure: it reads no table and no clock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from zadza.passes.live_code_format import CLOCK_TOLERANCE
from zadza.passes.models import RevocationReason
from zadza.passes.token_format import TokenClaims
from zadza.redemptions.code_facts import CodeFacts
from zadza.redemptions.models import ConflictReason, RedemptionMode
from zadza.redemptions.online_rules import find_online_refusal, find_other_reservation
from zadza.redemptions.station_attendants import StationAttendant
from zadza.redemptions.sync_items import SyncItem

REASONS_BY_REFUSAL_CODE = {
    "own_pass": ConflictReason.OWN_PASS,
    "pass_code_used": ConflictReason.CODE_USED,
    "pass_code_stale": ConflictReason.CODE_STALE,
    "pass_code_signed_out": ConflictReason.DEVICE_SIGNED_OUT,
    "pass_code_replaced": ConflictReason.CODE_REPLACED,
    "owner_suspended": ConflictReason.OWNER_SUSPENDED,
    "pass_in_use": ConflictReason.PASS_IN_USE,
    "over_owner_cap": ConflictReason.OVER_LIMIT,
    "driver_fill_limit": ConflictReason.OVER_LIMIT,
    "driver_daily_limit": ConflictReason.OVER_LIMIT,
    "restricted_allowance_exceeded": ConflictReason.OVER_LIMIT,
}
# These replace a code that someone else may hold, so its later use is not the owner's.
REASONS_BY_REVOCATION: dict[str, ConflictReason] = {
    RevocationReason.OWNER_REQUEST: ConflictReason.CODE_REPLACED,
    RevocationReason.SUSPENSION: ConflictReason.OWNER_SUSPENDED,
}


@dataclass(frozen=True)
class ItemFacts:
    attendant: StationAttendant
    uploader_id: UUID
    # None if the code is not genuine.
    code_facts: CodeFacts | None
    # What the token's caps leave for this attendant. It is None for an online fill.
    offline_cap: Decimal | None
    # The litres that the pass has for the code's owner, or had when it expired.
    pass_litres: Decimal
    earliest_fill_time: datetime | None
    now: datetime


class OfflineFill(NamedTuple):
    """A fill that counts against the caps of the tokens that were issued before it synced."""

    fuel_pass_id: UUID | None
    grade: str
    litres: Decimal
    synced_at: datetime


def classify_item(item: SyncItem, facts: ItemFacts) -> ConflictReason | None:
    """Return the first reason that applies, or None if the pass pays for the fill."""
    code_facts = facts.code_facts
    is_online = item.mode == RedemptionMode.ONLINE
    is_reserved = code_facts is not None and code_facts.is_reserved_at(item.redeemed_at)
    # The device's time is trusted only if a reservation or an offline token bounds it.
    trusted_time = item.redeemed_at if is_reserved or not is_online else facts.now
    if reason := _find_attendant_fault(facts.attendant, trusted_time):
        return reason
    if code_facts is None:
        return ConflictReason.INVALID_TOKEN
    if code_facts.owner.id in (facts.attendant.user_id, facts.uploader_id):
        return ConflictReason.OWN_PASS
    if facts.earliest_fill_time and item.redeemed_at < facts.earliest_fill_time:
        return ConflictReason.LATE_REPORT
    if is_online and is_reserved:
        return _classify_authorized_item(item, code_facts, facts)
    if is_online:
        return _classify_online_item(item, code_facts, facts)
    return _find_offline_code_fault(item, code_facts, facts.now) or _find_offline_litres_fault(
        item, code_facts, facts
    )


def calculate_offline_cap(claims: TokenClaims, earlier_fills: Sequence[OfflineFill]) -> Decimal:
    """`earlier_fills` are one attendant's offline fills for the token's owner."""
    owner_cap, pass_cap = claims.owner_cap, claims.pass_cap
    for fill in earlier_fills:
        if fill.grade == claims.grade and fill.synced_at >= claims.issued_at:
            owner_cap -= fill.litres
            if fill.fuel_pass_id == claims.pass_id:
                pass_cap -= fill.litres
    return min(owner_cap, pass_cap)


def _find_attendant_fault(attendant: StationAttendant, time: datetime) -> ConflictReason | None:
    if attendant.ended_at and attendant.ended_at <= time:
        return ConflictReason.ATTENDANT_REMOVED
    if attendant.station.deactivated_at and attendant.station.deactivated_at <= time:
        return ConflictReason.STATION_INACTIVE
    return None


def _classify_authorized_item(
    item: SyncItem, code_facts: CodeFacts, facts: ItemFacts
) -> ConflictReason | None:
    """Its fuel was dispensed on a look-up's answer, so a later reservation only defers it."""
    if code_facts.is_spent:
        return ConflictReason.CODE_USED
    if item.litres > facts.pass_litres:
        return ConflictReason.REFUSED_ONLINE
    if code_facts.limits.find_refusal(item.litres):
        return ConflictReason.OVER_LIMIT
    if find_other_reservation(code_facts.fuel_pass, facts.attendant.user_id, facts.now):
        return ConflictReason.PASS_IN_USE
    return None


def _classify_online_item(
    item: SyncItem, code_facts: CodeFacts, facts: ItemFacts
) -> ConflictReason | None:
    refusal = find_online_refusal(
        code_facts, facts.attendant, litres=item.litres, filled_at=item.redeemed_at, now=facts.now
    )
    if refusal is None:
        return None
    return REASONS_BY_REFUSAL_CODE.get(refusal.code, ConflictReason.REFUSED_ONLINE)


def _find_offline_code_fault(
    item: SyncItem, facts: CodeFacts, now: datetime
) -> ConflictReason | None:
    claims, scan_time = facts.code.claims, item.scan_time
    if claims is None:
        return ConflictReason.INVALID_TOKEN
    is_within_validity = claims.issued_at - CLOCK_TOLERANCE <= scan_time <= claims.expires_at
    if not is_within_validity or item.redeemed_at > now + CLOCK_TOLERANCE:
        return ConflictReason.OUTSIDE_VALIDITY
    for revocation in facts.revocations:
        if revocation.reason in REASONS_BY_REVOCATION and revocation.revoked_at < scan_time:
            return REASONS_BY_REVOCATION[revocation.reason]
    if facts.signed_out_at and facts.signed_out_at < scan_time:
        return ConflictReason.DEVICE_SIGNED_OUT
    if facts.is_spent:
        return ConflictReason.CODE_USED
    if facts.code.is_stale_at(scan_time):
        return ConflictReason.CODE_STALE
    return None


def _find_offline_litres_fault(
    item: SyncItem, code_facts: CodeFacts, facts: ItemFacts
) -> ConflictReason | None:
    if facts.offline_cap is not None and item.litres > facts.offline_cap:
        return ConflictReason.OVER_OFFLINE_CAP
    if code_facts.limits.find_refusal(item.litres):
        return ConflictReason.OVER_LIMIT
    if item.litres > facts.pass_litres:
        return ConflictReason.LITRES_UNAVAILABLE
    if find_other_reservation(code_facts.fuel_pass, facts.attendant.user_id, facts.now):
        return ConflictReason.PASS_IN_USE
    return None

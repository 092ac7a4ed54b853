"""Records the new fills of one sync, in order and in one transaction."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.errors import DomainError
from zadza.common.quantities import ZERO
from zadza.passes.expiry import sum_expired_balance
from zadza.passes.live_code_format import CODE_LIFETIME
from zadza.passes.models import TOKEN_LIFETIME, PassStatus
from zadza.redemptions.classification import (
    ItemFacts,
    OfflineFill,
    calculate_offline_cap,
    classify_item,
)
from zadza.redemptions.code_facts import CodeFacts, LockedCodes
from zadza.redemptions.code_reader import read_pass_code
from zadza.redemptions.models import (
    DEBT_REASONS,
    IS_DISPENSED,
    ConflictReason,
    Redemption,
    RedemptionMode,
)
from zadza.redemptions.pass_codes import PassCode, read_qr_code
from zadza.redemptions.recording import RedemptionWriter, build_redemption
from zadza.redemptions.selectors import list_used_ids
from zadza.redemptions.station_attendants import StationAttendant
from zadza.redemptions.sync_items import SyncItem
from zadza.stations.prices import PriceHistory


@dataclass(frozen=True)
class QueuedFill:
    item: SyncItem
    attendant: StationAttendant


def record_new_fills(
    fills: Sequence[QueuedFill], *, uploader_id: UUID, earliest_fill_time: datetime | None
) -> None:
    codes = [_read_code(fill) for fill in fills]
    with transaction.atomic():
        batch = _SyncBatch(fills, list(filter(None, codes)), uploader_id, earliest_fill_time)
        # A simultaneous repeat can have committed while this request waited for the locks.
        used_ids = list_used_ids([fill.item.id for fill in fills])
        for fill, code in zip(fills, codes, strict=True):
            if fill.item.id not in used_ids:
                batch.record_fill(fill, code)
        batch.writer.finish()


def _read_code(fill: QueuedFill) -> PassCode | None:
    item = fill.item
    try:
        if item.mode == RedemptionMode.OFFLINE:
            return read_qr_code(item.pass_code)
        return read_pass_code(item.pass_code, fill.attendant.user_id, queued_at=item.redeemed_at)
    except DomainError:
        return None


class _SyncBatch:
    def __init__(
        self,
        fills: Sequence[QueuedFill],
        codes: Sequence[PassCode],
        uploader_id: UUID,
        earliest_fill_time: datetime | None,
    ) -> None:
        attendant_ids = {fill.attendant.user_id for fill in fills}
        self.uploader_id = uploader_id
        self.earliest_fill_time = earliest_fill_time
        self.locked_codes = LockedCodes(codes, attendant_ids)
        self.now = timezone.now()
        self.prices = PriceHistory()
        self.writer = RedemptionWriter()
        issue_times = [code.claims.issued_at for code in codes if code.claims]
        self.offline_fills = _load_offline_fills(
            attendant_ids, self.locked_codes.users_by_id, since=min(issue_times, default=self.now)
        )

    def record_fill(self, fill: QueuedFill, code: PassCode | None) -> None:
        if code and not self.locked_codes.is_known(code):
            code = None
        item = replace(fill.item, redeemed_at=self._bound_fill_time(fill, code))
        facts = self._load_facts(item, fill.attendant, code)
        code_facts = facts.code_facts
        redemption = self._build_redemption(item, facts)
        reason = classify_item(item, facts)

        if fill.item.is_reversed:
            self.writer.add_reversed(redemption, code_facts)
        elif code_facts and reason is None:
            self.writer.accept(redemption, code_facts, odometer_km=item.odometer_km)
        elif code_facts and reason and _is_chargeable(item, reason, code_facts):
            self.writer.charge_debt(redemption, code_facts, reason, odometer_km=item.odometer_km)
        elif reason:
            self.writer.reject(redemption, code_facts, reason, odometer_km=item.odometer_km)

        self.locked_codes.mark_recorded(redemption)
        if item.mode == RedemptionMode.OFFLINE and redemption.charged_owner:
            self.offline_fills[redemption.attendant_id, redemption.owner_id].append(
                OfflineFill(redemption.fuel_pass_id, redemption.grade, item.litres, self.now)
            )

    def _load_facts(
        self, item: SyncItem, attendant: StationAttendant, code: PassCode | None
    ) -> ItemFacts:
        attendant_id = attendant.user_id
        code_facts = offline_cap = None
        if code:
            code_facts = self.locked_codes.load_facts(
                code, attendant_id, at=item.redeemed_at, is_dispensed=True
            )
            if code.claims and item.mode == RedemptionMode.OFFLINE:
                earlier_fills = self.offline_fills[attendant_id, code_facts.owner.id]
                offline_cap = calculate_offline_cap(code.claims, earlier_fills)
        return ItemFacts(
            attendant=attendant,
            uploader_id=self.uploader_id,
            code_facts=code_facts,
            offline_cap=offline_cap,
            pass_litres=_load_pass_litres(code_facts) if code_facts else ZERO,
            earliest_fill_time=self.earliest_fill_time,
            now=self.now,
        )

    def _build_redemption(self, item: SyncItem, facts: ItemFacts) -> Redemption:
        redemption = build_redemption(
            facts.attendant,
            facts.code_facts,
            id=item.id,
            litres=item.litres,
            mode=item.mode,
            redeemed_at=item.redeemed_at,
            now=self.now,
        )
        redemption.corrected_at = item.corrected_at
        redemption.offline_cap_litres = facts.offline_cap
        redemption.price_per_litre = self.prices.find_redemption_price(
            redemption.grade, redemption.redeemed_at
        )
        return redemption

    def _bound_fill_time(self, fill: QueuedFill, code: PassCode | None) -> datetime:
        """No token bounds an online fill's time, which selects its price and a driver's day."""
        if fill.item.mode == RedemptionMode.OFFLINE:
            return fill.item.redeemed_at
        earliest_time = self._get_earliest_online_time(code, fill.attendant)
        return min(max(fill.item.redeemed_at, earliest_time), self.now)

    def _get_earliest_online_time(
        self, code: PassCode | None, attendant: StationAttendant
    ) -> datetime:
        if code is None:
            return self.now - TOKEN_LIFETIME
        if reservation := self.locked_codes.find_reservation(code, attendant.user_id):
            return reservation.created_at
        # An owner's static code was queued before the upgrade, and so has no reservation.
        is_driver_code = self.locked_codes.passes_by_id[code.pass_id].is_assigned
        is_static_code = code.shown_at is None and not is_driver_code
        return self.now - (TOKEN_LIFETIME if is_static_code else CODE_LIFETIME)


def _load_offline_fills(
    attendant_ids: Collection[UUID], owner_ids: Collection[UUID], *, since: datetime
) -> dict[tuple[UUID, UUID | None], list[OfflineFill]]:
    """Return them by attendant id and owner id."""
    rows = Redemption.objects.filter(
        IS_DISPENSED,
        attendant_id__in=attendant_ids,
        owner_id__in=owner_ids,
        mode=RedemptionMode.OFFLINE,
        synced_at__gte=since,
    ).values_list("attendant_id", "owner_id", *OfflineFill._fields)
    fills = defaultdict(list)
    for attendant_id, owner_id, *values in rows:
        fills[attendant_id, owner_id].append(OfflineFill(*values))
    return fills


def _is_chargeable(item: SyncItem, reason: ConflictReason, facts: CodeFacts) -> bool:
    """A deleted account can never repay a debt, so its conflict stays open for an operator."""
    is_authorized = item.mode == RedemptionMode.OFFLINE or facts.is_reserved_at(item.redeemed_at)
    return is_authorized and reason in DEBT_REASONS and not facts.owner.is_deleted


def _load_pass_litres(facts: CodeFacts) -> Decimal:
    fuel_pass = facts.fuel_pass
    if fuel_pass.owner_id != facts.owner.id:
        return ZERO
    if fuel_pass.status == PassStatus.EXPIRED:
        litres, _ = sum_expired_balance(fuel_pass)
        return litres
    return fuel_pass.remaining_litres if fuel_pass.status == PassStatus.ACTIVE else ZERO

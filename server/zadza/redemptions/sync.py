"""Applies a device's queue in order. Every item gets a final result."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.errors import DomainError, ForbiddenError
from zadza.passes.expiry import expire_pass, reopen_expired_pass
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.offline_tokens import TOKEN_LIFETIME
from zadza.passes.token_format import TokenClaims
from zadza.redemptions.conflicts import charge_owner
from zadza.redemptions.models import ConflictReason, Redemption, RedemptionMode, RedemptionStatus
from zadza.redemptions.offline_rules import find_offline_fault
from zadza.redemptions.online import require_litres, require_redeemable
from zadza.redemptions.recording import RedemptionWriter
from zadza.redemptions.reversals import ATTENDANT_REVERSAL_PERIOD, reverse_redemption
from zadza.redemptions.sync_codes import ResolvedCode, resolve_code
from zadza.redemptions.sync_state import SyncState, lock_sync_state
from zadza.stations.models import AttendantAssignment
from zadza.stations.prices import PriceHistory
from zadza.transfers.debt_collection import collect_debts

MAX_BATCH_SIZE = 200


@dataclass(frozen=True)
class SyncItem:
    id: UUID
    pass_code: str
    litres: Decimal
    redeemed_at: datetime
    mode: str = RedemptionMode.OFFLINE
    station_id: UUID | None = None
    reversed_at: datetime | None = None

    @property
    def is_reversed(self) -> bool:
        if self.reversed_at is None:
            return False
        return self.reversed_at - self.redeemed_at <= ATTENDANT_REVERSAL_PERIOD


def sync_redemptions(*, attendant_id: UUID, items: Sequence[SyncItem]) -> dict[UUID, Redemption]:
    """Return each item's redemption by id. An id that another attendant used is left out."""
    assignments = list(
        AttendantAssignment.objects.filter(user_id=attendant_id)
        .select_related("station")
        .order_by("-created_at")
    )
    if not assignments:
        raise ForbiddenError("not_attendant", "This account isn’t linked to a station.")

    results: dict[UUID, Redemption] = {}
    for batch_items in _split_after_reversals(items):
        results |= _apply_items(attendant_id, assignments, batch_items)
        last_item = batch_items[-1]
        if last_item.id in results and _needs_late_reversal(last_item, results[last_item.id]):
            results[last_item.id] = reverse_redemption(last_item.id)
    return results


def _split_after_reversals(items: Sequence[SyncItem]) -> Iterator[list[SyncItem]]:
    """End a batch at each reversed item, because the next item can need its litres."""
    batch_items = []
    for item in items:
        batch_items.append(item)
        if item.is_reversed:
            yield batch_items
            batch_items = []
    if batch_items:
        yield batch_items


def _apply_items(
    attendant_id: UUID, assignments: list[AttendantAssignment], items: Sequence[SyncItem]
) -> dict[UUID, Redemption]:
    codes = [
        resolve_code(
            item.pass_code, attendant_id, include_replaced=item.mode == RedemptionMode.ONLINE
        )
        for item in items
    ]
    with transaction.atomic():
        batch = _SyncBatch(attendant_id, assignments, lock_sync_state(attendant_id, codes))
        results = Redemption.objects.in_bulk([item.id for item in items])
        for item, code in zip(items, codes, strict=True):
            if item.id not in results:
                results[item.id] = batch.apply_item(item, code)
        batch.save()
    return {id_: row for id_, row in results.items() if row.attendant_id == attendant_id}


def _needs_late_reversal(item: SyncItem, stored: Redemption) -> bool:
    """The device reversed a queued item that the server had recorded, unknown to the device."""
    is_recent = timezone.now() - stored.synced_at <= TOKEN_LIFETIME
    return item.is_reversed and is_recent and stored.status != RedemptionStatus.REVERSED


class _SyncBatch:
    def __init__(
        self, attendant_id: UUID, assignments: list[AttendantAssignment], state: SyncState
    ) -> None:
        self.attendant_id = attendant_id
        self.assignments = assignments
        self.state = state
        self.prices = PriceHistory()
        self.writer = RedemptionWriter()
        self.now = timezone.now()
        self.new_debts: set[tuple[UUID, str]] = set()

    def apply_item(self, item: SyncItem, code: ResolvedCode | None) -> Redemption:
        assignment = self._find_assignment(item)
        fuel_pass = self.state.find_pass(code)
        redemption = self._build_redemption(item, code, fuel_pass, assignment)
        if item.is_reversed:
            redemption.status = RedemptionStatus.REVERSED
            self.writer.redemptions.append(redemption)
        elif item.station_id not in (None, assignment.station_id):
            self._record_conflict(redemption, ConflictReason.ATTENDANT_REMOVED)
        elif item.mode == RedemptionMode.ONLINE:
            self._apply_online_rules(redemption, code, fuel_pass, assignment)
        elif code and code.claims and fuel_pass:
            self._apply_offline_rules(redemption, code.claims, fuel_pass, assignment)
        else:
            self._record_conflict(redemption, ConflictReason.INVALID_TOKEN)
        return redemption

    def save(self) -> None:
        self.writer.save()
        # Recovery reloads passes, so it waits until this batch has finished with its own copies.
        for owner_id in sorted({owner_id for owner_id, _ in self.new_debts}):
            collect_debts(owner_id)

    def _find_assignment(self, item: SyncItem) -> AttendantAssignment:
        matches = (row for row in self.assignments if row.station_id == item.station_id)
        return next(matches, self.assignments[0])

    def _build_redemption(
        self,
        item: SyncItem,
        code: ResolvedCode | None,
        fuel_pass: FuelPass | None,
        assignment: AttendantAssignment,
    ) -> Redemption:
        redemption = Redemption(
            id=item.id,
            station=assignment.station,
            attendant_id=self.attendant_id,
            litres=item.litres,
            mode=item.mode,
            redeemed_at=item.redeemed_at,
            synced_at=self.now,
            changed_at=self.now,
        )
        if item.mode == RedemptionMode.ONLINE:
            # No token bounds this time, and it selects the price that the station is paid.
            redemption.redeemed_at = min(max(item.redeemed_at, self.now - TOKEN_LIFETIME), self.now)
        if code and fuel_pass:
            redemption.fuel_pass = fuel_pass
            redemption.owner_id = self.state.get_code_owner_id(fuel_pass, code)
            redemption.grade = fuel_pass.grade
            redemption.price_per_litre = self.prices.find_redemption_price(
                fuel_pass.grade, redemption.redeemed_at
            )
        return redemption

    def _apply_online_rules(
        self,
        redemption: Redemption,
        code: ResolvedCode | None,
        fuel_pass: FuelPass | None,
        assignment: AttendantAssignment,
    ) -> None:
        if assignment.ended_at or not assignment.station.active:
            return self._record_conflict(redemption, ConflictReason.ATTENDANT_REMOVED)
        if code is None or fuel_pass is None:
            return self._record_conflict(redemption, ConflictReason.INVALID_TOKEN)
        try:
            require_redeemable(fuel_pass, code.code_version, self.attendant_id)
            require_litres(fuel_pass, redemption.litres)
        except DomainError:
            return self._record_conflict(redemption, ConflictReason.REFUSED_ONLINE)
        return self.writer.accept(redemption, fuel_pass)

    def _apply_offline_rules(
        self,
        redemption: Redemption,
        claims: TokenClaims,
        fuel_pass: FuelPass,
        assignment: AttendantAssignment,
    ) -> None:
        counted_redemptions = self.state.counted_by_owner[redemption.owner_id]
        fault = find_offline_fault(
            redemption,
            claims,
            assignment=assignment,
            revocations=self.state.revocations_by_pass[fuel_pass.id],
            counted_redemptions=counted_redemptions,
        )
        if fault:
            self._record_conflict(redemption, fault)
            return
        counted_redemptions.append(redemption)
        if self._debit_token_pass(redemption, fuel_pass):
            return
        self._record_conflict(redemption, ConflictReason.LITRES_UNAVAILABLE)
        # A deleted account can never repay a debt, so its conflict stays open for an operator.
        if redemption.owner_id and redemption.owner_id not in self.state.deleted_user_ids:
            charge_owner(redemption, redemption.owner_id)
            self.new_debts.add((redemption.owner_id, redemption.grade))

    def _debit_token_pass(self, redemption: Redemption, fuel_pass: FuelPass) -> bool:
        """Accept the redemption if the token's owner has, or had at expiry, the litres."""
        if fuel_pass.owner_id != redemption.owner_id:
            return False
        was_expired = fuel_pass.status == PassStatus.EXPIRED
        if was_expired:
            reopen_expired_pass(fuel_pass)
        is_active = fuel_pass.status == PassStatus.ACTIVE
        has_litres = is_active and fuel_pass.remaining_litres >= redemption.litres
        if has_litres:
            self.writer.accept(redemption, fuel_pass)
        if was_expired and fuel_pass.status == PassStatus.ACTIVE:
            expire_pass(fuel_pass)
        return has_litres

    def _record_conflict(self, redemption: Redemption, reason: ConflictReason) -> None:
        redemption.status = RedemptionStatus.REJECTED_CONFLICT
        redemption.conflict_reason = reason
        self.writer.redemptions.append(redemption)

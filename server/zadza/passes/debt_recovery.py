"""Pays an owner's debts from their passes and credit. Callers hold the owner's lock.

The functions load passes anew: refresh any instance that you already hold.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import ROUND_DOWN, ROUND_UP, Decimal
from uuid import UUID

from django.db.models import Q
from django.dispatch import Signal
from django.utils import timezone

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.quantities import ZERO, round_money
from zadza.credits.services import change_credit, lock_credit
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.balances import debit_pass
from zadza.passes.debt_history import (
    RecoverySource,
    calculate_peak_pass_litres,
    list_instalments,
    list_other_grade_pass_ids,
)
from zadza.passes.debts import (
    change_debt,
    list_collectable_debts,
    list_outstanding_debts,
    refund_overpayment,
)
from zadza.passes.expiry import expire_pass, reopen_expired_pass
from zadza.passes.models import Debt, FuelPass, PassStatus
from zadza.stations.prices import find_price, list_current_prices

LITRE_STEP = Decimal("0.1")

# Sent with `debt` and the `litres` that were recovered, inside the recovering transaction.
debt_reduced = Signal()
# Sent with an assigned `fuel_pass` and the `litres` that a debt took from it.
driver_pass_debited = Signal()


def recover_debts(owner_id: UUID) -> dict[UUID, Decimal]:
    """Pay debts from passes of their grade, then credit, then other grades at today's prices.

    Return the litres taken from each pass, by its id.
    """
    recovery = DebtRecovery(owner_id)
    recovery.take_same_grade()
    recovery.take_credit()
    recovery.take_other_grades()
    return recovery.litres_by_pass_id


def recover_corrected_debt(
    owner_id: UUID,
    reference_id: UUID,
    returned_passes: list[FuelPass],
    reserved_litres: dict[UUID, Decimal],
) -> None:
    """Pay a corrected fill's debt from `returned_passes` before any other pass but its own.

    Credit and other grades then repeat their instalments, each at its own prices, so usable
    passes leave them the litres that passes did not pay. The caller collects the rest.
    `reserved_litres` has each reserved pass's balance from before the correction, by its id.
    """
    recovery = DebtRecovery(owner_id, reserved_litres)
    debt = next(row for row in recovery.debts if row.reference_id == reference_id)
    recovery.debts = [debt]
    pass_ids = [row.id for row in returned_passes] + list_other_grade_pass_ids(reference_id)
    ranks = {pass_id: pass_ids.index(pass_id) for pass_id in pass_ids}
    recovery.passes.sort(key=lambda row: ranks.get(row.id, len(pass_ids)))
    instalments = list_instalments(reference_id)
    instalment_litres = sum((row.litres for row in instalments), ZERO)
    excess_litres = max(debt.litres - calculate_peak_pass_litres(reference_id), ZERO)
    recovery.take_same_grade(unpaid_litres=min(instalment_litres, excess_litres))
    for instalment in instalments:
        recovery.set_price_time(instalment.priced_at)
        unpaid_litres = max(debt.outstanding_litres - instalment.litres, ZERO)
        if instalment.source == RecoverySource.CREDIT:
            recovery.take_credit(unpaid_litres=unpaid_litres)
        else:
            recovery.take_other_grades(unpaid_litres=unpaid_litres)


def estimate_recovery(owner_id: UUID, grade: str, litres: Decimal) -> Decimal:
    """Return how many of `litres` of `grade` would go to the owner's debts if they got them."""
    debts = list(list_outstanding_debts(owner_id))
    prices = _load_prices() if debts else {}
    owed_litres = [
        _convert_litres(debt.outstanding_litres, prices[debt.grade], prices[grade], ROUND_UP)
        for debt in debts
    ]
    return min(litres, sum(owed_litres, ZERO))


class DebtRecovery:
    """One owner's debts, oldest first, and their passes, earliest expiry first.

    The pass of a debt's fill pays first, and a pass of its grade that expired after the fill still
    pays. While the fill's pass is reserved the debt is deferred, and only fuel that the owner has
    bought or claimed since can pay it. A reserved pass pays only if its id is in
    `reserved_litres`, and only from its balance above those litres.
    """

    def __init__(self, owner_id: UUID, reserved_litres: dict[UUID, Decimal] | None = None) -> None:
        self.owner_id = owner_id
        self.reserved_litres = reserved_litres or {}
        self.debts = list(list_outstanding_debts(owner_id).order_by("created_at"))
        self.collectable_debts = set(list_collectable_debts(owner_id)) if self.debts else set()
        self.passes = _lock_passes(owner_id, self.debts, self.reserved_litres) if self.debts else []
        self.priced_at = timezone.now()
        self.prices = _load_prices() if self.debts else {}
        self.litres_by_pass_id: dict[UUID, Decimal] = defaultdict(Decimal)

    def set_price_time(self, priced_at: datetime) -> None:
        self.priced_at = priced_at
        self.prices = {
            grade: find_price(grade, priced_at) or price for grade, price in self.prices.items()
        }

    def take_same_grade(self, *, unpaid_litres: Decimal = ZERO) -> None:
        """Leave `unpaid_litres` of each debt, unless its own pass or an expired one pays them."""
        pairs = [(debt, fuel_pass) for debt in self.debts for fuel_pass in self._list_passes(debt)]
        own_pairs = [
            (debt, fuel_pass) for debt, fuel_pass in pairs if debt.fuel_pass_id == fuel_pass.id
        ]
        for debt, fuel_pass in own_pairs + pairs:
            if not debt.outstanding_litres or fuel_pass.grade != debt.grade:
                continue
            was_expired = fuel_pass.status == PassStatus.EXPIRED
            if was_expired:
                reopen_expired_pass(fuel_pass)
            due_litres = debt.outstanding_litres
            if fuel_pass.is_usable and fuel_pass.id != debt.fuel_pass_id:
                due_litres = max(due_litres - unpaid_litres, ZERO)
            if litres := min(due_litres, self._get_available_litres(fuel_pass)):
                self._take_litres(debt, fuel_pass, litres=litres, settled_litres=litres)
            if was_expired and fuel_pass.status == PassStatus.ACTIVE:
                expire_pass(fuel_pass)

    def take_credit(self, *, unpaid_litres: Decimal = ZERO) -> None:
        """Leave at least `unpaid_litres` of each debt outstanding."""
        for debt in self.debts:
            price = self.prices[debt.grade]
            affordable_litres = lock_credit(self.owner_id).balance / price
            litres = min(
                debt.outstanding_litres - unpaid_litres,
                affordable_litres.quantize(LITRE_STEP, ROUND_DOWN),
            )
            if not litres or debt not in self.collectable_debts:
                continue
            amount = round_money(litres * price)
            kind = EntryKind.DEBT_PAYMENT
            _settle_litres(debt, litres, kind, priced_at=self.priced_at)
            _record_activity(debt, litres, RecoverySource.CREDIT, grade=debt.grade, amount=amount)
            change_credit(
                user_id=self.owner_id, amount=-amount, kind=kind, reference_id=debt.reference_id
            )

    def take_other_grades(self, *, unpaid_litres: Decimal = ZERO) -> None:
        """Leave at least `unpaid_litres` of each debt outstanding.

        Litres are taken in steps of 0.1, so their value above the debt goes to credit.
        """
        for debt in self.debts:
            for fuel_pass in self._list_passes(debt):
                if fuel_pass.grade == debt.grade:
                    continue
                debt_price, pass_price = self.prices[debt.grade], self.prices[fuel_pass.grade]
                available_litres = self._get_available_litres(fuel_pass)
                settled_litres = min(
                    debt.outstanding_litres - unpaid_litres,
                    _convert_litres(available_litres, pass_price, debt_price, ROUND_DOWN),
                )
                if settled_litres:
                    litres = _convert_litres(settled_litres, debt_price, pass_price, ROUND_UP)
                    self._take_litres(debt, fuel_pass, litres=litres, settled_litres=settled_litres)
                    overpayment = round_money(litres * pass_price - settled_litres * debt_price)
                    refund_overpayment(debt, overpayment, grade=fuel_pass.grade)

    def _get_available_litres(self, fuel_pass: FuelPass) -> Decimal:
        return max(fuel_pass.remaining_litres - self.reserved_litres.get(fuel_pass.id, ZERO), ZERO)

    def _list_passes(self, debt: Debt) -> list[FuelPass]:
        passes = [row for row in self.passes if row.is_usable or _has_expired_since_fill(row, debt)]
        if debt in self.collectable_debts:
            return passes
        acquisitions = LedgerEntry.objects.filter(
            pass_id__in=[fuel_pass.id for fuel_pass in passes],
            kind__in=[EntryKind.SALE, EntryKind.TRANSFER],
            created_at__gte=debt.created_at,
        )
        acquired_pass_ids = set(acquisitions.values_list("pass_id", flat=True))
        return [fuel_pass for fuel_pass in passes if fuel_pass.id in acquired_pass_ids]

    def _take_litres(
        self, debt: Debt, fuel_pass: FuelPass, *, litres: Decimal, settled_litres: Decimal
    ) -> None:
        is_same_grade = fuel_pass.grade == debt.grade
        kind = EntryKind.DEBT_RECOVERY if is_same_grade else EntryKind.DEBT_PAYMENT
        source = RecoverySource.PASS if is_same_grade else RecoverySource.OTHER_GRADE
        _settle_litres(
            debt, settled_litres, kind, priced_at=None if is_same_grade else self.priced_at
        )
        # Recorded before the debit, which can add the entry of a returned fraction.
        _record_activity(
            debt, settled_litres, source, grade=fuel_pass.grade, litres=litres, pass_id=fuel_pass.id
        )
        debit_pass(fuel_pass, litres, kind=kind, reference_id=debt.reference_id)
        self.litres_by_pass_id[fuel_pass.id] += litres
        if fuel_pass.is_assigned and fuel_pass.expires_at > timezone.now():
            driver_pass_debited.send(FuelPass, fuel_pass=fuel_pass, litres=litres)


def _has_expired_since_fill(fuel_pass: FuelPass, debt: Debt) -> bool:
    """Whether the pass has the debt's grade, and expired after the debt's fill."""
    if debt.filled_at is None or fuel_pass.grade != debt.grade:
        return False
    return debt.filled_at <= fuel_pass.expires_at <= timezone.now()


def _lock_passes(
    owner_id: UUID, debts: Sequence[Debt], allowed_pass_ids: Collection[UUID]
) -> list[FuelPass]:
    can_pay = Q(status=PassStatus.ACTIVE)
    if fill_times := [debt.filled_at for debt in debts if debt.filled_at]:
        can_pay |= Q(status=PassStatus.EXPIRED, expires_at__gte=min(fill_times))
    passes = FuelPass.objects.filter(can_pay, owner_id=owner_id).lock_rows()
    passes = [row for row in passes if not row.current_reservation or row.id in allowed_pass_ids]
    # The portions of one split share an expiry: the owner's own go before a driver's.
    return sorted(passes, key=lambda row: (row.expires_at, row.is_assigned, row.created_at))


def _load_prices() -> dict[str, Decimal]:
    return {price.grade: price.price_per_litre for price in list_current_prices()}


def _convert_litres(
    litres: Decimal, from_price: Decimal, to_price: Decimal, rounding: str
) -> Decimal:
    return (litres * from_price / to_price).quantize(LITRE_STEP, rounding)


def _settle_litres(
    debt: Debt, litres: Decimal, kind: EntryKind, *, priced_at: datetime | None
) -> None:
    change_debt(debt, -litres, kind=kind, priced_at=priced_at)
    debt_reduced.send(Debt, debt=debt, litres=litres)
    publish_event(debt.owner_id, EventType.PASSES)


def _record_activity(
    debt: Debt,
    settled_litres: Decimal,
    source: RecoverySource,
    *,
    grade: str,
    litres: Decimal | None = None,
    amount: Decimal | None = None,
    pass_id: UUID | None = None,
) -> None:
    ActivityEntry.objects.create(
        user_id=debt.owner_id,
        type=ActivityType.DEBT_RECOVERY,
        ref_id=debt.reference_id,
        grade=grade,
        litres=litres,
        amount=amount,
        details={
            "source": source,
            "owedGrade": debt.grade,
            "settledLitres": f"{settled_litres:.1f}",
            "outstandingLitres": f"{debt.outstanding_litres:.1f}",
            **({"passId": str(pass_id)} if pass_id else {}),
        },
    )

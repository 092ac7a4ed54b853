"""Writes new redemptions and all that follows from them, in the caller's transaction."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from zadza.activity.models import ActivityEntry
from zadza.fleets.driver_fills import find_code_holder, record_driver_fill
from zadza.passes.balances import Debit, save_debits
from zadza.passes.codes import advance_short_code
from zadza.passes.expiry import expire_pass, reopen_expired_pass
from zadza.passes.models import PassStatus
from zadza.passes.reservations import delete_reservation, set_reservation
from zadza.passes.short_code_format import get_minute
from zadza.redemptions.activity import build_fill_entry, update_entry_balance
from zadza.redemptions.charges import charge_owner, charge_pass, refresh_remaining_litres
from zadza.redemptions.code_facts import CodeFacts
from zadza.redemptions.holds import collect_and_pay
from zadza.redemptions.limits import adjust_session_usage
from zadza.redemptions.models import ConflictReason, Redemption, RedemptionMode, RedemptionStatus
from zadza.redemptions.notifications import notify_of_new_redemptions
from zadza.redemptions.station_attendants import StationAttendant


def build_redemption(
    attendant: StationAttendant,
    facts: CodeFacts | None,
    *,
    id: UUID,
    litres: Decimal,
    mode: str,
    redeemed_at: datetime,
    now: datetime,
) -> Redemption:
    """`facts` is None if the code was unreadable."""
    redemption = Redemption(
        id=id,
        station=attendant.station,
        attendant=attendant.user,
        litres=litres,
        mode=mode,
        redeemed_at=redeemed_at,
        synced_at=now,
        changed_at=now,
    )
    if facts:
        redemption.fuel_pass = facts.fuel_pass
        redemption.owner = facts.owner
        redemption.grade = facts.fuel_pass.grade
        redemption.code_key = facts.code.key
        redemption.limit_litres = facts.code.limit_litres
        redemption.session_id = facts.session_id
        if facts.fuel_pass.owner_id == facts.owner.id:
            redemption.pass_label = facts.fuel_pass.label
    return redemption


class RedemptionWriter:
    """Collects rows, so that a batch inserts each table's in one statement. End with `finish`."""

    def __init__(self) -> None:
        self._redemptions: list[Redemption] = []
        self._unsaved_redemptions: list[Redemption] = []
        self._debits: list[Debit] = []
        self._activity_entries: list[ActivityEntry] = []
        # Owners who have a new debt, or a released pass from which an earlier one can be paid.
        self._debtor_ids: set[UUID] = set()

    def accept(self, redemption: Redemption, facts: CodeFacts, *, odometer_km: int | None) -> None:
        """Debit the pass, which has the litres or had them when it expired."""
        fuel_pass = facts.fuel_pass
        was_expired = fuel_pass.status == PassStatus.EXPIRED
        if was_expired:
            reopen_expired_pass(fuel_pass)
        self._debits.append(charge_pass(redemption, fuel_pass))
        if was_expired and fuel_pass.status == PassStatus.ACTIVE:
            expire_pass(fuel_pass)
        advance_short_code(fuel_pass, spent_minute=_get_spent_minute(redemption, facts))
        self._add_charged(redemption, facts, odometer_km)

    def charge_debt(
        self,
        redemption: Redemption,
        facts: CodeFacts,
        reason: ConflictReason,
        *,
        odometer_km: int | None,
    ) -> None:
        redemption.conflict_reason = reason
        charge_owner(redemption, facts.owner.id, facts.fuel_pass)
        self._debtor_ids.add(facts.owner.id)
        if redemption.mode == RedemptionMode.ONLINE:
            advance_short_code(facts.fuel_pass, spent_minute=_get_spent_minute(redemption, facts))
        self._add_charged(redemption, facts, odometer_km)

    def reject(
        self,
        redemption: Redemption,
        facts: CodeFacts | None,
        reason: ConflictReason,
        *,
        odometer_km: int | None,
    ) -> None:
        """Leave the redemption for an operator, with nobody charged."""
        redemption.status = RedemptionStatus.REJECTED_CONFLICT
        redemption.conflict_reason = reason
        self._add(redemption, facts, odometer_km)

    def add_reversed(self, redemption: Redemption, facts: CodeFacts | None) -> None:
        redemption.status = RedemptionStatus.REVERSED
        self._add(redemption, facts, None)

    def finish(self) -> None:
        self._insert_rows()
        # Collection reloads passes, so it waits until the batch has finished with its own copies.
        charged_redemptions = [row for row in self._redemptions if row.resolution]
        debtor_ids = collect_and_pay(self._debtor_ids, charged_redemptions)
        self._refresh_balances(debtor_ids)
        notify_of_new_redemptions(self._redemptions)

    def _refresh_balances(self, debtor_ids: list[UUID]) -> None:
        """A debtor's pass can have paid a debt after its last redemption."""
        last_redemptions = {
            row.fuel_pass: row
            for row in self._redemptions
            if row.owner_id in debtor_ids and row.status == RedemptionStatus.ACCEPTED
        }
        for fuel_pass, redemption in last_redemptions.items():
            if fuel_pass:
                refresh_remaining_litres(redemption, fuel_pass)
                update_entry_balance(redemption)

    def _add_charged(
        self, redemption: Redemption, facts: CodeFacts, odometer_km: int | None
    ) -> None:
        if facts.limits.restriction:
            adjust_session_usage(redemption, redemption.litres)
        holder = find_code_holder(facts.fuel_pass)
        entry = build_fill_entry(redemption, person_name=holder.name if holder else "")
        self._activity_entries.append(entry)
        self._add(redemption, facts, odometer_km)

    def _add(
        self, redemption: Redemption, facts: CodeFacts | None, odometer_km: int | None
    ) -> None:
        self._redemptions.append(redemption)
        self._unsaved_redemptions.append(redemption)
        if facts is None:
            return
        is_reversed = redemption.status == RedemptionStatus.REVERSED
        redemption.is_code_spent = facts.code.is_single_use and not (facts.is_spent or is_reversed)
        if _end_reservation(redemption, facts):
            self._debtor_ids.add(facts.owner.id)
        if facts.is_driver_code:
            # The driver's next fill in this batch reads this one for the daily limit.
            self._insert_rows()
            record_driver_fill(
                redemption,
                terms=facts.limits.driver_terms,
                odometer_km=odometer_km,
                used_driver_code=True,
            )

    def _insert_rows(self) -> None:
        Redemption.objects.bulk_create(self._unsaved_redemptions)
        save_debits(self._debits)
        ActivityEntry.objects.bulk_create(self._activity_entries)
        self._unsaved_redemptions, self._debits, self._activity_entries = [], [], []


def _get_spent_minute(redemption: Redemption, facts: CodeFacts) -> int | None:
    """The attendant can read each short code that the owner's screen shows during the fill."""
    if redemption.mode == RedemptionMode.OFFLINE:
        return None
    return max(get_minute(redemption.redeemed_at), facts.code.minute or 0)


def _end_reservation(redemption: Redemption, facts: CodeFacts) -> bool:
    """Return whether one ended. An online fill with no look-up ends the one that holds its pass."""
    if facts.reservation:
        delete_reservation(facts.reservation, facts.fuel_pass)
        return True
    is_accepted = redemption.status == RedemptionStatus.ACCEPTED
    if facts.fuel_pass.reservation and is_accepted and redemption.mode == RedemptionMode.ONLINE:
        set_reservation(facts.fuel_pass, None)
        return True
    return False

"""Decides how much of a redemption its station is paid for. Callers hold the owner's lock.

Litres that an owner has paid for are always payable. The others are payable only within the
station's weekly allowance, or by an operator's decision.
"""

from collections.abc import Collection, Sequence
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, Sum
from django.dispatch import Signal, receiver
from django.utils import timezone

from zadza.common.errors import ConflictError
from zadza.common.quantities import ZERO
from zadza.common.times import get_day_start, get_week_start
from zadza.ledger.models import LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.passes.debt_recovery import debt_reduced
from zadza.passes.debts import has_debt
from zadza.passes.models import Debt
from zadza.passes.reservations import reservation_released
from zadza.passes.revocation_list import add_revoked_owner
from zadza.redemptions.locks import lock_redemption
from zadza.redemptions.models import HoldDecision, Redemption
from zadza.redemptions.station_outcomes import mail_outcome
from zadza.stations.models import Station
from zadza.transfers.debt_collection import collect_debts

# Sent with one station's `redemptions` that now wait for Finance, inside the recording transaction.
fills_held = Signal()


def collect_and_pay(owner_ids: Collection[UUID], redemptions: Sequence[Redemption]) -> list[UUID]:
    """Collect the owners' debts, and then set what is payable of their charged `redemptions`.

    Return the ids of the owners who had a debt.
    """
    debts = Debt.objects.filter(owner_id__in=owner_ids, outstanding_litres__gt=0)
    debtor_ids = sorted(set(debts.values_list("owner_id", flat=True)))
    for owner_id in debtor_ids:
        collect_debts(owner_id)
    for owner_id in {row.owner_id for row in redemptions if row.owner_id in debtor_ids}:
        if has_debt(owner_id):
            add_revoked_owner(owner_id)

    # The lock makes simultaneous syncs at one station share its allowance.
    stations = Station.objects.filter(id__in=[row.station_id for row in redemptions])
    locked_stations = list(stations.order_by("id").select_for_update(no_key=True))
    for redemption in redemptions:
        update_payout(redemption, extra_allowance=_calculate_unused_allowance(redemption))
    for station in locked_stations:
        station_redemptions = [row for row in redemptions if row.station_id == station.id]
        if held_redemptions := [row for row in station_redemptions if row.held_litres]:
            fills_held.send(Redemption, redemptions=held_redemptions)
    return debtor_ids


def update_payout(redemption: Redemption, *, extra_allowance: Decimal = ZERO) -> None:
    """Set and save the payout of a saved redemption whose litres are in the ledger."""
    is_approved = redemption.hold_decision == HoldDecision.PAID
    unrecovered_litres = ZERO if is_approved else _sum_unrecovered_litres(redemption)
    allowance_litres = min(unrecovered_litres, redemption.allowance_litres + extra_allowance)
    unpaid_litres = unrecovered_litres - allowance_litres
    redemption.allowance_litres = allowance_litres
    redemption.payable_litres = redemption.litres - unpaid_litres
    redemption.held_litres = ZERO if redemption.hold_decision else unpaid_litres
    redemption.changed_at = timezone.now()
    redemption.save()


def clear_payout(redemption: Redemption) -> None:
    redemption.payable_litres = redemption.allowance_litres = redemption.held_litres = ZERO


@transaction.atomic
def decide_hold(redemption_id: UUID, decision: HoldDecision) -> Redemption:
    """Apply Finance's decision. Declined litres are still paid if they are recovered later."""
    redemption = lock_redemption(redemption_id)
    if not redemption.held_litres:
        raise ConflictError("fill_not_held", "No litres of this fill are waiting for a decision.")
    redemption.hold_decision = decision
    update_payout(redemption)
    mail_outcome(redemption)
    publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
    return redemption


@receiver(debt_reduced)
def pay_recovered_litres(debt: Debt, **kwargs: Any) -> None:
    """A new debt has no payout yet: `collect_and_pay` sets it after its first recoveries."""
    redemption = Redemption.objects.filter(id=debt.reference_id).first()
    if redemption and (
        redemption.payable_litres or redemption.held_litres or redemption.is_decided
    ):
        previous_litres = redemption.payable_litres
        was_withheld = redemption.held_litres or redemption.hold_decision == HoldDecision.DECLINED
        update_payout(redemption)
        if was_withheld and previous_litres < redemption.payable_litres == redemption.litres:
            mail_outcome(redemption)
        publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)


@receiver(reservation_released)
def collect_deferred_debts(owner_id: UUID, **kwargs: Any) -> None:
    if has_debt(owner_id):
        collect_debts(owner_id)


def _sum_unrecovered_litres(redemption: Redemption) -> Decimal:
    entries = LedgerEntry.objects.filter(reference_id=redemption.id)
    total = Sum(F("owed_litres") + F("written_off_litres"), default=ZERO)
    return entries.aggregate(litres=total)["litres"]


def _calculate_unused_allowance(redemption: Redemption) -> Decimal:
    """The week is that of the sync, which a device cannot choose."""
    station = redemption.station
    week_start = get_day_start(get_week_start(redemption.synced_at))
    week_redemptions = station.redemptions.filter(
        allowance_litres__gt=0,
        synced_at__gte=week_start,
        synced_at__lt=week_start + timedelta(weeks=1),
    )
    used_litres = week_redemptions.aggregate(litres=Sum("allowance_litres", default=ZERO))["litres"]
    allowance = min(station.weekly_allowance_litres, station.max_unsynced_litres)
    return max(allowance - used_litres, ZERO)

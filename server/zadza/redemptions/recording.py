from dataclasses import dataclass, field

from django.db import transaction

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.fleets.driver_fills import record_driver_fill
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import debit_pass
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.redemptions.tasks import schedule_announcements


@dataclass
class RedemptionWriter:
    """Collects the rows of new redemptions, and inserts each table's rows in one statement."""

    redemptions: list[Redemption] = field(default_factory=list)
    ledger_entries: list[LedgerEntry] = field(default_factory=list)
    activity_entries: list[ActivityEntry] = field(default_factory=list)

    def accept(self, redemption: Redemption, fuel_pass: FuelPass) -> None:
        """Debit the locked pass, which has the litres."""
        entry = debit_pass(
            fuel_pass, redemption.litres, kind=EntryKind.REDEMPTION, reference_id=redemption.id
        )
        redemption.status = RedemptionStatus.ACCEPTED
        redemption.payable_litres = redemption.litres
        redemption.cost = -entry.cost
        redemption.remaining_litres = fuel_pass.remaining_litres
        self.redemptions.append(redemption)
        self.ledger_entries.append(entry)
        self.activity_entries.append(
            build_activity_entry(
                redemption,
                ActivityType.REDEEM,
                remainingLitres=f"{fuel_pass.remaining_litres:.1f}",
                mode=redemption.mode,
            )
        )

    def save(self) -> None:
        if not self.redemptions:
            return
        Redemption.objects.bulk_create(self.redemptions)
        for redemption in self.redemptions:
            record_driver_fill(redemption)
        LedgerEntry.objects.bulk_create(self.ledger_entries)
        ActivityEntry.objects.bulk_create(self.activity_entries)
        transaction.on_commit(schedule_announcements)


def build_activity_entry(
    redemption: Redemption, activity_type: ActivityType, **details: str
) -> ActivityEntry:
    is_reversal = activity_type == ActivityType.REVERSAL
    return ActivityEntry(
        user_id=redemption.owner_id,  # type: ignore[misc]
        type=activity_type,
        ref_id=redemption.id,
        grade=redemption.grade,
        litres=redemption.litres,
        details={
            "stationName": redemption.station.name,
            "passId": str(redemption.fuel_pass_id),
            **details,
        },
        at=redemption.changed_at if is_reversal else redemption.redeemed_at,
    )

"""A redemption's entries in its owner's Activity."""

from decimal import Decimal

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.redemptions.models import Redemption, RedemptionStatus


def build_fill_entry(redemption: Redemption, *, person_name: str = "") -> ActivityEntry:
    """Describe a redemption that a pass or a debt paid for. `person_name` is its code's holder."""
    details = {
        "passLabel": redemption.pass_label,
        "attendantName": redemption.attendant.display_name.partition(" ")[0],
        "pricePerLitre": f"{redemption.price_per_litre:.4f}",
        "pumpValue": f"{redemption.pump_value:.2f}",
        "mode": redemption.mode,
    }
    if person_name:
        details["personName"] = person_name
    if redemption.status != RedemptionStatus.ACCEPTED:
        details["reason"] = redemption.conflict_reason
        return _build_entry(redemption, ActivityType.DEBT, details)
    details["remainingLitres"] = f"{redemption.remaining_litres:.1f}"
    details["cost"] = f"{redemption.cost:.2f}"
    return _build_entry(redemption, ActivityType.REDEEM, details)


def rewrite_fill_entry(redemption: Redemption, *, previous_litres: Decimal) -> None:
    """Give a corrected redemption's entry its new figures, and keep its names."""
    fill_types = [ActivityType.REDEEM, ActivityType.DEBT]
    entry = ActivityEntry.objects.get(ref_id=redemption.id, type__in=fill_types)
    new_entry = build_fill_entry(redemption)
    name_keys = ["attendantName", "personName", "stationName"]
    names = {key: entry.details[key] for key in name_keys if key in entry.details}
    entry.type = new_entry.type
    entry.litres = new_entry.litres
    entry.details = new_entry.details | names | {"correctedFrom": f"{previous_litres:.1f}"}
    entry.save()


def update_entry_balance(redemption: Redemption) -> None:
    entry = ActivityEntry.objects.get(ref_id=redemption.id, type=ActivityType.REDEEM)
    entry.details["remainingLitres"] = f"{redemption.remaining_litres:.1f}"
    entry.save(update_fields=["details"])


def build_reversal_entry(redemption: Redemption) -> ActivityEntry:
    entry = _build_entry(redemption, ActivityType.REVERSAL, {})
    entry.at = redemption.changed_at
    return entry


def _build_entry(
    redemption: Redemption, activity_type: ActivityType, details: dict[str, str]
) -> ActivityEntry:
    return ActivityEntry(
        user=redemption.owner,
        type=activity_type,
        ref_id=redemption.id,
        grade=redemption.grade,
        litres=redemption.litres,
        details={
            "stationName": redemption.station.name,
            "passId": str(redemption.fuel_pass_id),
            **details,
        },
        at=redemption.redeemed_at,
    )

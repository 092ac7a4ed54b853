"""The English sentence of an entry, for the API and statements. The app writes its own."""

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.quantities import ZERO, format_litres, format_money

_TEMPLATES: dict[str, str] = {
    ActivityType.PURCHASE: "Bought {fuel} for {amount}",
    ActivityType.REDEEM: "Filled {fuel} at {station}",
    ActivityType.SEND: "Sent {fuel}",
    ActivityType.RECEIVE: "Received {fuel}",
    ActivityType.RETURN: "{fuel} came back unclaimed",
    ActivityType.SPLIT: "Split {fuel} into {portion_count} passes",
    ActivityType.MERGE: "Merged {portion_count} passes into {fuel}",
    ActivityType.REFUND: "Refunded {fuel} to Credit for {amount}",
    ActivityType.REVERSAL: "Fill of {fuel} at {station} was reversed",
    ActivityType.EXPIRY: "{fuel} expired",
    ActivityType.DEBT: "Filled {fuel} at {station} that the pass could not cover",
    ActivityType.DEBT_RECOVERY: "{fuel} was taken from a pass to settle litres owed",
    ActivityType.DEBT_WRITE_OFF: "{fuel} owed was written off",
    ActivityType.ASSIGN: "Assigned {fuel}",
    ActivityType.TAKE_BACK: "Took back {fuel}",
    ActivityType.DEPOSIT: "A bank transfer of {amount} was added to Credit",
    ActivityType.PAYOUT: "{amount} of Credit was set aside for a payout",
    ActivityType.CHARGEBACK: "A payment was charged back",
}
_COUNTERPARTY_TEMPLATES: dict[str, str] = {
    ActivityType.SEND: "Sent {fuel} to {name}",
    ActivityType.RECEIVE: "Received {fuel} from {name}",
}


def get_counterparty_name(entry: ActivityEntry) -> str | None:
    return (entry.counterparty.display_name or None) if entry.counterparty else None


def build_summary(entry: ActivityEntry) -> str:
    return _select_template(entry).format(
        fuel=f"{format_litres(entry.litres or ZERO)} {entry.get_grade_display()}",
        amount=format_money(entry.amount or ZERO),
        station=entry.details.get("stationName"),
        portion_count=len(entry.details.get("portions", [])),
        name=get_counterparty_name(entry),
    )


def _select_template(entry: ActivityEntry) -> str:
    if entry.details.get("reason") == RefundReason.LATE_PAYMENT:
        return "A payment of {amount} went to Credit"
    if get_counterparty_name(entry) and entry.type in _COUNTERPARTY_TEMPLATES:
        return _COUNTERPARTY_TEMPLATES[entry.type]
    return _TEMPLATES[entry.type]

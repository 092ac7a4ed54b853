"""The English sentence of an entry, for the API and statements. The app writes its own."""

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.quantities import ZERO, format_litres, format_money

_TEMPLATES: dict[str, str] = {
    ActivityType.PURCHASE: "Bought {fuel} for {amount}",
    ActivityType.REDEEM: "Filled {fuel} at {station}",
    ActivityType.SEND: "Sent {fuel}",
    ActivityType.RECEIVE: "Received {fuel}",
    ActivityType.RETURN: "{fuel} came back",
    ActivityType.ASSIGN: "Set aside {fuel}",
    ActivityType.TAKE_BACK: "Took back {fuel}",
    ActivityType.SPLIT: "Split {fuel} into {portion_count} passes",
    ActivityType.MERGE: "Merged {portion_count} passes into {fuel}",
    ActivityType.REFUND: "Refunded {fuel} to Credit for {amount}",
    ActivityType.REVERSAL: "Fill of {fuel} at {station} was reversed",
    ActivityType.EXPIRY: "{fuel} expired",
    ActivityType.DEBT: "Filled {fuel} at {station}, recorded as litres owed",
    ActivityType.DEBT_RECOVERY: "{fuel} was taken from a pass to settle litres owed",
    ActivityType.DEBT_WRITE_OFF: "{fuel} owed was written off",
    ActivityType.DEPOSIT: "A bank transfer of {amount} was added to Credit",
    ActivityType.PAYOUT: "{amount} of Credit was requested as a payout",
    ActivityType.CHARGEBACK: "{fuel} was taken back because its payment was charged back",
    ActivityType.RECALL: "{fuel} was returned to its owner, who had not sent it",
}
_PERSON_TEMPLATES: dict[str, str] = {
    ActivityType.REDEEM: "{name} filled {fuel} at {station}",
    ActivityType.SEND: "Sent {fuel} to {name}",
    ActivityType.RECEIVE: "Received {fuel} from {name}",
    ActivityType.ASSIGN: "Set aside {fuel} for {name}",
    ActivityType.TAKE_BACK: "Took back {fuel} from {name}",
}
_NEGATIVE_AMOUNT_TEMPLATES: dict[str, str] = {
    ActivityType.DEPOSIT: "A bank transfer of {amount} was reversed",
    ActivityType.PAYOUT: "A payout of {amount} was returned to Credit",
}


def get_counterparty_name(entry: ActivityEntry) -> str | None:
    """Prefer the name that the user had saved at the entry's time to the account's own."""
    account_name = entry.counterparty.display_name if entry.counterparty else None
    return entry.details.get("personName") or account_name or None


def build_summary(entry: ActivityEntry) -> str:
    return _select_template(entry).format(
        fuel=f"{format_litres(entry.litres or ZERO)} {entry.get_grade_display()}",
        amount=format_money(abs(entry.amount or ZERO)),
        station=entry.details.get("stationName"),
        portion_count=len(entry.details.get("portions", [])),
        name=get_counterparty_name(entry),
    )


def _select_template(entry: ActivityEntry) -> str:
    if entry.details.get("reason") == RefundReason.LATE_PAYMENT:
        return "A payment of {amount} went to Credit"
    if entry.details.get("reason") == RefundReason.DEBT_OVERPAYMENT:
        return "{amount} left over from settling litres owed went to Credit"
    if entry.details.get("reason") in ("credit", "credit_owed"):
        return "A payment that had gone to Credit was charged back"
    if entry.type == ActivityType.CHARGEBACK and not entry.litres:
        return "A payment was charged back"
    if entry.details.get("endReason") == "pass_expired":
        return "The transfer of {fuel} ended because its pass expired"
    if entry.details.get("source") == "credit":
        return "{amount} of Credit was taken to settle litres owed"
    if (entry.amount or ZERO) < 0:
        return _NEGATIVE_AMOUNT_TEMPLATES[entry.type]
    if get_counterparty_name(entry) and entry.type in _PERSON_TEMPLATES:
        return _PERSON_TEMPLATES[entry.type]
    return _TEMPLATES[entry.type]

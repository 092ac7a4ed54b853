"""Operators' names for stored values. A pass's status reads as it does in the app."""

from zadza.ledger.models import EntryKind
from zadza.passes.models import PassStatus

PASS_STATUS_LABELS: dict[str, str] = {
    PassStatus.ACTIVE: "Active",
    PassStatus.PENDING_TRANSFER: "Waiting to be claimed",
    PassStatus.CONSUMED: "Used up",
    PassStatus.MERGED: "Merged",
    PassStatus.SPLIT: "Split",
    PassStatus.EXPIRED: "Expired",
    PassStatus.VOID: "Closed",
}

ENTRY_KIND_LABELS: dict[str, str] = {
    EntryKind.SALE: "Purchase",
    EntryKind.REDEMPTION: "Fill",
    EntryKind.REVERSAL: "Fill reversed or corrected",
    EntryKind.SPLIT: "Split",
    EntryKind.MERGE: "Merge",
    EntryKind.TRANSFER: "Transfer",
    EntryKind.EXPIRY: "Expiry",
    EntryKind.REFUND: "Refund",
    EntryKind.FRACTION_RETURN: "Remainder credited",
    EntryKind.DEBT_RECOVERY: "Debt repaid",
    EntryKind.DEBT_PAYMENT: "Debt paid from credit or another grade",
    EntryKind.DEBT_WRITE_OFF: "Debt written off",
    EntryKind.CREDIT_RESERVATION: "Credit used",
    EntryKind.CREDIT_RELEASE: "Credit returned",
    EntryKind.LATE_PAYMENT: "Payment credited",
    EntryKind.BANK_DEPOSIT: "Bank deposit",
    EntryKind.CREDIT_FORFEIT: "Credit forfeited",
    EntryKind.CHARGEBACK: "Chargeback",
    EntryKind.TRANSFER_RETURN: "Stolen fuel returned",
    EntryKind.PAYOUT: "Payout",
    EntryKind.PAYOUT_RELEASE: "Payout returned",
}

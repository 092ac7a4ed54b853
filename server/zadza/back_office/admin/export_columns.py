"""The exported columns. A customer appears only by id, so that a file can be shared."""

from datetime import datetime
from operator import attrgetter

from zadza.back_office.admin.exports import Export
from zadza.back_office.labels import ENTRY_KIND_LABELS
from zadza.purchases.models import Purchase


def _get_chargeback_time(purchase: Purchase) -> datetime | None:
    return purchase.chargeback.created_at if hasattr(purchase, "chargeback") else None


PURCHASE_EXPORT = Export(
    "purchases",
    {
        "Reference": attrgetter("reference"),
        "Provider’s reference": attrgetter("provider_ref"),
        "Ordered": attrgetter("created_at"),
        "Status": lambda purchase: purchase.get_status_display(),
        "Method": lambda purchase: purchase.get_method_display() or "Credit",
        "Grade": lambda purchase: purchase.get_grade_display(),
        "Litres": attrgetter("litres"),
        "Price (USD)": attrgetter("price_per_litre"),
        "Amount (USD)": attrgetter("amount"),
        "From credit (USD)": attrgetter("credit_amount"),
        "Received": attrgetter("received_at"),
        "Received amount": attrgetter("received_amount"),
        "Received currency": attrgetter("received_currency"),
        "Fee (USD)": attrgetter("fee_amount"),
        "Added to credit (USD)": attrgetter("credited_amount"),
        "Charged back": _get_chargeback_time,
        "Purchase id": attrgetter("id"),
        "Pass id": attrgetter("fuel_pass_id"),
        "Customer id": attrgetter("user_id"),
    },
    related_fields=("chargeback",),
)

REDEMPTION_EXPORT = Export(
    "fills",
    {
        "Reference": attrgetter("reference"),
        "Station": attrgetter("station.name"),
        "Town": attrgetter("station.town"),
        "Dispensed": attrgetter("redeemed_at"),
        "Recorded": attrgetter("synced_at"),
        "Mode": lambda redemption: redemption.get_mode_display(),
        "Status": lambda redemption: redemption.get_status_display(),
        "Conflict": lambda redemption: redemption.get_conflict_reason_display(),
        "Resolution": lambda redemption: redemption.get_resolution_display(),
        "Grade": lambda redemption: redemption.get_grade_display(),
        "Litres": attrgetter("litres"),
        "Payable litres": attrgetter("payable_litres"),
        "Held litres": attrgetter("held_litres"),
        "Price (USD)": attrgetter("price_per_litre"),
        "Pump value (USD)": attrgetter("pump_value"),
        "Fill id": attrgetter("id"),
        "Pass id": attrgetter("fuel_pass_id"),
        "Customer id": attrgetter("owner_id"),
    },
    related_fields=("station",),
)

LEDGER_EXPORT = Export(
    "ledger",
    {
        "Entry number": attrgetter("id"),
        "Time": attrgetter("created_at"),
        "Entry": lambda entry: ENTRY_KIND_LABELS[entry.kind],
        "Grade": lambda entry: entry.get_grade_display(),
        "Litres": attrgetter("litres"),
        "Cost (USD)": attrgetter("cost"),
        "Owed litres": attrgetter("owed_litres"),
        "Written-off litres": attrgetter("written_off_litres"),
        "Credit (USD)": attrgetter("credit"),
        "Caused by id": attrgetter("reference_id"),
        "Pass id": attrgetter("pass_id"),
        "Customer id": attrgetter("user_id"),
    },
)

STATEMENT_EXPORT = Export(
    "statements",
    {
        "Station": attrgetter("station.name"),
        "Town": attrgetter("station.town"),
        "First day": attrgetter("week_start"),
        "Last day": attrgetter("last_day"),
        "Litres": attrgetter("litres"),
        "Pump value (USD)": attrgetter("amount"),
        "Commission (USD)": attrgetter("commission"),
        "Brought forward (USD)": attrgetter("brought_forward_amount"),
        "Amount (USD)": attrgetter("amount_due"),
        "Due": attrgetter("payout_due_on"),
        "Paid": attrgetter("paid_at"),
        "Payment reference": attrgetter("payment_reference"),
        "Payout details when marked paid": attrgetter("paid_to"),
        "Statement id": attrgetter("id"),
        "Carried to statement id": attrgetter("carried_to_id"),
    },
    related_fields=("station",),
)

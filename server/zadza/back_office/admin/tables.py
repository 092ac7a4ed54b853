"""The tables and cells that several pages show."""

from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet

from zadza.accounts.models import User
from zadza.back_office.labels import ENTRY_KIND_LABELS, PASS_STATUS_LABELS
from zadza.back_office.presentation import (
    EMPTY_VALUE,
    TABLE_ROW_LIMIT,
    Table,
    build_list_url,
    format_amount,
    format_time,
    format_volume,
    render_link,
    render_status,
)
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption, RedemptionStatus
from zadza.support.tracing import Origin, trace_litres

# A ledger entry's signed quantities: heading, field and formatter.
LEDGER_QUANTITIES: list[tuple[str, str, Any]] = [
    ("Litres", "litres", format_volume),
    ("Cost", "cost", format_amount),
    ("Credit", "credit", format_amount),
    ("Debt", "owed_litres", format_volume),
    ("Written off", "written_off_litres", format_volume),
]


def render_pass_status(fuel_pass: FuelPass) -> str:
    return render_status(PASS_STATUS_LABELS[fuel_pass.current_status])


def render_redemption_status(redemption: Redemption) -> str:
    if redemption.status != RedemptionStatus.REJECTED_CONFLICT:
        return render_status(redemption.get_status_display())
    if redemption.held_litres:
        return render_status("Held")
    return render_status(redemption.get_resolution_display() or "Open conflict")


def render_purchase_status(purchase: Purchase) -> str:
    if hasattr(purchase, "chargeback"):
        return render_status("Charged back")
    if purchase.needs_review:
        return render_status("Needs review")
    if purchase.credited_amount:
        return render_status("Credited")
    return render_status(purchase.get_status_display())


def format_order(purchase: Purchase) -> str:
    return f"{purchase.litres} L {purchase.get_grade_display()}"


def format_payment_method(purchase: Purchase) -> str:
    return purchase.get_method_display() or "Credit"


def format_ledger_quantities(entry: LedgerEntry) -> dict[str, str]:
    return {
        heading: format_value(value) if (value := getattr(entry, field)) else EMPTY_VALUE
        for heading, field, format_value in LEDGER_QUANTITIES
    }


def build_pass_table(
    title: str, passes: Iterable[FuelPass], empty_text: str = "", list_url: str = ""
) -> Table:
    rows = [
        [
            render_link(fuel_pass),
            render_link(fuel_pass.owner),
            format_volume(fuel_pass.remaining_litres),
            render_pass_status(fuel_pass),
            format_time(fuel_pass.created_at),
        ]
        for fuel_pass in passes
    ]
    return Table(title, ["Pass", "Owner", "Left", "Status", "Created"], rows, empty_text, list_url)


def build_redemption_table(
    redemptions: QuerySet[Redemption], list_url: str, *, title: str = "Fills"
) -> Table:
    newest_first = redemptions.select_related("station", "owner").order_by("-changed_at")
    rows = [
        [
            render_link(redemption),
            render_link(redemption.station),
            render_link(redemption.owner),
            redemption.get_mode_display(),
            render_redemption_status(redemption),
            format_time(redemption.redeemed_at),
        ]
        for redemption in newest_first[:TABLE_ROW_LIMIT]
    ]
    headers = ["Fill", "Station", "Owner", "Mode", "Status", "Dispensed"]
    return Table(title, headers, rows, "No fills yet.", list_url)


def build_purchase_table(buyer: User) -> Table:
    purchases = buyer.purchases.select_related("chargeback").order_by("-created_at")
    rows = [
        [
            render_link(purchase),
            format_order(purchase),
            format_amount(purchase.amount),
            format_payment_method(purchase),
            render_purchase_status(purchase),
            format_time(purchase.created_at),
        ]
        for purchase in purchases[:TABLE_ROW_LIMIT]
    ]
    headers = ["Reference", "Fuel", "Amount", "Method", "Status", "Ordered"]
    list_url = build_list_url(Purchase, user=buyer.id)
    return Table("Purchases", headers, rows, "No purchases yet.", list_url)


def build_holding_table(origin: Origin) -> Table:
    rows = [
        [
            render_link(holding.fuel_pass),
            render_link(holding.fuel_pass.owner),
            format_volume(holding.litres),
            render_pass_status(holding.fuel_pass),
        ]
        for holding in trace_litres(origin)
    ]
    headers = ["Pass", "Holder", "Litres", "Status"]
    return Table("Where its unused litres are", headers, rows, "None of its litres are left.")


def build_ledger_table(**filters: Any) -> Table:
    # Ordering by id would let PostgreSQL walk the whole primary key in search of a few rows.
    entries = LedgerEntry.objects.filter(**filters).order_by("-created_at", "-id")
    rows = [
        [
            render_link(entry, ENTRY_KIND_LABELS[entry.kind]),
            *format_ledger_quantities(entry).values(),
            format_time(entry.created_at),
        ]
        for entry in entries[:TABLE_ROW_LIMIT]
    ]
    headers = ["Entry", *(heading for heading, _, _ in LEDGER_QUANTITIES), "Time"]
    return Table("Ledger", headers, rows, "No entries.", build_list_url(LedgerEntry, **filters))

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.cases import build_subject_case_table
from zadza.back_office.admin.filters import build_record_filter
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.tables import build_holding_table, build_ledger_table
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    format_phone,
    format_time,
    format_volume,
    render_link,
    render_status,
)
from zadza.support.transfer_returns import (
    can_return_transfer,
    get_transfer_origin,
    return_stolen_transfer,
)
from zadza.transfers.models import Transfer, TransferChannel


def _format_fuel(transfer: Transfer) -> str:
    return f"{transfer.litres} L {transfer.fuel_pass.get_grade_display()}"


def _render_recipient(transfer: Transfer) -> str:
    if transfer.recipient:
        return render_link(transfer.recipient)
    if transfer.channel == TransferChannel.LINK:
        return "Whoever has the link"
    return format_phone(transfer.to_phone) if transfer.to_phone else "An erased number"


def _render_transfer_status(transfer: Transfer) -> str:
    is_returned = hasattr(transfer, "transfer_return")
    return render_status("Returned as stolen" if is_returned else transfer.current_status.label)


COLUMNS: dict[str, Any] = {
    "From": lambda transfer: render_link(transfer.sender),
    "To": _render_recipient,
    "Status": _render_transfer_status,
    "Sent": lambda transfer: format_time(transfer.created_at),
}


@admin.register(Transfer)
class TransferAdmin(ReadOnlyAdmin):
    """No page shows a claim token: whoever knows one can claim the fuel."""

    list_display = [
        build_column("Fuel", _format_fuel),
        *(build_column(title, get_value) for title, get_value in COLUMNS.items()),
    ]
    list_filter = [
        build_record_filter("from", "sender", Customer),
        build_record_filter("to", "recipient", Customer),
    ]
    list_prefetch_related = ["fuel_pass", "sender", "recipient", "transfer_return"]
    logged_facts = ["Status", "Returned"]
    ordering = ["-created_at"]
    actions_detail = ["return_stolen"]

    def list_facts(self, transfer: Transfer) -> Facts:
        facts = {
            **{title: get_value(transfer) for title, get_value in COLUMNS.items()},
            "Fuel": _format_fuel(transfer),
            "Pass": render_link(transfer.fuel_pass),
            "Closed": format_time(transfer.closed_at),
        }
        if hasattr(transfer, "transfer_return"):
            facts["Returned"] = format_volume(transfer.transfer_return.litres)
        return facts

    def list_tables(self, request: Any, transfer: Transfer) -> list[Table]:
        is_returnable = can_return_transfer(transfer)
        return [
            *([build_holding_table(get_transfer_origin(transfer))] if is_returnable else []),
            build_subject_case_table(transfer),
            build_ledger_table(reference_id=transfer.id),
        ]

    @Operation(
        title="Return stolen fuel",
        icon="assignment_return",
        permission="transfers.return_transfer",
        explanation="The unused litres go back to the sender, from whoever holds them now. Each "
        "holder gets an SMS. Make sure first that the sender controls their account again.",
        is_available=can_return_transfer,
    )
    def return_stolen(self, request: Any, transfer: Transfer, values: dict[str, Any]) -> str:
        litres = return_stolen_transfer(transfer.id).litres
        return f"{format_volume(litres)} went back to the sender."


def build_transfer_table(title: str, transfers: QuerySet[Transfer], list_url: str = "") -> Table:
    newest_first = transfers.select_related(*TransferAdmin.list_prefetch_related).order_by(
        "-created_at"
    )
    rows = [
        [
            render_link(transfer, _format_fuel(transfer)),
            *(get_value(transfer) for get_value in COLUMNS.values()),
        ]
        for transfer in newest_first[:TABLE_ROW_LIMIT]
    ]
    return Table(title, ["Fuel", *COLUMNS], rows, list_url=list_url)

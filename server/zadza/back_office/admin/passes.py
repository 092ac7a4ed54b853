from typing import Any

from django.contrib import admin

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_choice_filter, build_record_filter
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.tables import (
    build_ledger_table,
    build_pass_table,
    build_redemption_table,
    render_pass_status,
)
from zadza.back_office.labels import PASS_STATUS_LABELS
from zadza.back_office.lineage import list_ancestors, list_children
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    Table,
    build_list_url,
    format_amount,
    format_phone,
    format_time,
    format_volume,
    render_link,
)
from zadza.passes.models import FuelPass
from zadza.passes.sales import refund_pass
from zadza.redemptions.models import Redemption


@admin.register(FuelPass)
class PassAdmin(ReadOnlyAdmin):
    """No page shows a short code: whoever knows one can spend the pass."""

    list_display = [
        build_column("Pass", str),
        build_column("Owner", lambda fuel_pass: render_link(fuel_pass.owner)),
        build_column("Left", lambda fuel_pass: format_volume(fuel_pass.remaining_litres)),
        build_column("Status", render_pass_status),
        build_column("Created", lambda fuel_pass: format_time(fuel_pass.created_at)),
    ]
    list_filter = [
        build_record_filter("owner", "owner", Customer),
        build_choice_filter("status", "status", PASS_STATUS_LABELS),
        "grade",
    ]
    list_prefetch_related = ["owner"]
    ordering = ["-created_at"]
    logged_facts = ["Status", "Litres left"]
    actions_detail = ["refund_pass"]

    def list_facts(self, fuel_pass: FuelPass) -> Facts:
        return {
            "Status": render_pass_status(fuel_pass),
            "Owner": render_link(fuel_pass.owner),
            "Litres left": format_volume(fuel_pass.remaining_litres),
            "Cost of those litres": format_amount(fuel_pass.remaining_cost),
            "Purchase": render_link(getattr(fuel_pass, "purchase", None)),
            "Driver": f"{format_phone(fuel_pass.driver_phone)} {fuel_pass.driver_plate}",
            "Created": format_time(fuel_pass.created_at),
            "Expires": format_time(fuel_pass.expires_at),
        }

    def list_tables(self, request: Any, fuel_pass: FuelPass) -> list[Table]:
        redemption_list_url = build_list_url(Redemption, fuel_pass=fuel_pass.id)
        return [
            build_pass_table("Came from", list_ancestors(fuel_pass)),
            build_pass_table("Became", list_children(fuel_pass)),
            build_redemption_table(fuel_pass.redemptions.all(), redemption_list_url),
            build_ledger_table(pass_id=fuel_pass.id),
        ]

    @Operation(
        title="Refund pass",
        icon="undo",
        permission="passes.refund_fuelpass",
        explanation="The pass closes, and the cost of its remaining litres goes to the owner’s "
        "credit. This can’t be undone. An offline pump may still accept a code from before.",
        is_available=lambda fuel_pass: fuel_pass.is_usable,
        url_path="refund",
    )
    def refund_pass(self, request: Any, fuel_pass: FuelPass, values: dict[str, Any]) -> str:
        refund_pass(owner_id=fuel_pass.owner_id, pass_id=fuel_pass.id, by_operator=True)
        return "The pass is refunded to its owner’s credit."

from typing import Any

from django.contrib import admin
from django.db.models import Q

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.tables import build_ledger_table
from zadza.back_office.presentation import (
    Table,
    format_time,
    format_volume,
    render_link,
    render_status,
)
from zadza.back_office.search import find_record_by_id
from zadza.passes.debts import write_off_debt
from zadza.passes.models import Debt


def _render_debt_status(debt: Debt) -> str:
    return render_status("Owed" if debt.outstanding_litres else "Closed")


@admin.register(Debt)
class DebtAdmin(ReadOnlyAdmin):
    empty_title = "No debts"
    introduction = "A debt is a conflict charged to its owner, or what a chargeback left unpaid."
    list_display = [
        build_column("Debt", str),
        build_column("Owner", lambda debt: render_link(debt.owner)),
        build_column("Owed at first", lambda debt: format_volume(debt.litres)),
        build_column("Status", _render_debt_status),
        build_column("Since", lambda debt: format_time(debt.created_at)),
    ]
    list_filter = [
        build_state_filter(
            owed=("Owed", lambda: Q(outstanding_litres__gt=0)),
            closed=("Closed", lambda: Q(outstanding_litres=0)),
        )
    ]
    list_prefetch_related = ["owner"]
    ordering = ["-created_at"]
    logged_facts = ["Status", "Still owed"]
    actions_detail = ["write_off"]

    def list_facts(self, debt: Debt) -> Facts:
        return {
            "Status": _render_debt_status(debt),
            "Owner": render_link(debt.owner),
            "Still owed": format_volume(debt.outstanding_litres),
            "Caused by": render_link(find_record_by_id(debt.reference_id)),
        }

    def list_tables(self, request: Any, debt: Debt) -> list[Table]:
        return [build_ledger_table(reference_id=debt.reference_id)]

    @Operation(
        title="Write off debt",
        icon="money_off",
        permission="passes.write_off_debt",
        explanation="The owner no longer has to pay these litres. The station’s payment doesn’t "
        "change: litres that are held or declined stay unpaid.",
        is_available=lambda debt: debt.outstanding_litres > 0,
    )
    def write_off(self, request: Any, debt: Debt, values: dict[str, Any]) -> str:
        write_off_debt(debt.id)
        return "The debt is written off."

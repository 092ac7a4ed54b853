from typing import Any

from django.contrib import admin

from zadza.audits.models import LedgerAudit
from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.export_columns import LEDGER_EXPORT
from zadza.back_office.admin.exports import ExportableAdmin
from zadza.back_office.admin.filters import build_choice_filter, build_record_filter
from zadza.back_office.admin.tables import LEDGER_QUANTITIES, format_ledger_quantities
from zadza.back_office.labels import ENTRY_KIND_LABELS
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    EMPTY_VALUE,
    Table,
    format_time,
    render_link,
    render_status,
)
from zadza.back_office.search import find_record_by_id
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import BankDeposit, Purchase
from zadza.redemptions.models import Redemption
from zadza.support.models import Payout
from zadza.transfers.models import Transfer


def _build_quantity_column(heading: str) -> Any:
    return build_column(heading, lambda entry: format_ledger_quantities(entry)[heading])


def _render_audit_status(audit: LedgerAudit) -> str:
    return render_status("Differs" if audit.differences else "Balanced")


@admin.register(LedgerEntry)
class LedgerEntryAdmin(ExportableAdmin):
    date_field = "created_at"
    date_label = "date"
    export = LEDGER_EXPORT
    list_display = [
        build_column("Entry", lambda entry: ENTRY_KIND_LABELS[entry.kind]),
        build_column("Customer", lambda entry: render_link(entry.user)),
        build_column("Grade", lambda entry: entry.get_grade_display() or EMPTY_VALUE),
        *(_build_quantity_column(heading) for heading, _, _ in LEDGER_QUANTITIES),
        build_column("Time", lambda entry: format_time(entry.created_at)),
    ]
    list_filter = [
        build_record_filter("customer", "user", Customer),
        build_record_filter("pass", "pass_id", FuelPass),
        build_record_filter(
            "caused by", "reference_id", Purchase, Redemption, Transfer, Payout, BankDeposit
        ),
        build_choice_filter("entry", "kind", ENTRY_KIND_LABELS),
        "grade",
    ]
    list_prefetch_related = ["user"]
    ordering = ["-id"]

    def get_record_title(self, entry: LedgerEntry) -> str:
        return ENTRY_KIND_LABELS[entry.kind]

    def list_facts(self, entry: LedgerEntry) -> Facts:
        return {
            "Customer": render_link(entry.user),
            "Pass": render_link(FuelPass.objects.filter(id__in=[entry.pass_id]).first()),
            "Caused by": render_link(find_record_by_id(entry.reference_id)),
            "Grade": entry.get_grade_display() or EMPTY_VALUE,
            **format_ledger_quantities(entry),
            "Time": format_time(entry.created_at),
        }


@admin.register(LedgerAudit)
class LedgerAuditAdmin(ReadOnlyAdmin):
    introduction = "Each day at 02:00, every balance is compared with the ledger."
    list_display = [
        build_column("Time", lambda audit: format_time(audit.created_at)),
        build_column("Result", _render_audit_status),
    ]
    ordering = ["-created_at"]

    def get_record_title(self, audit: LedgerAudit) -> str:
        return format_time(audit.created_at)

    def list_facts(self, audit: LedgerAudit) -> Facts:
        return {"Result": _render_audit_status(audit), "Time": format_time(audit.created_at)}

    def list_tables(self, request: Any, audit: LedgerAudit) -> list[Table]:
        rows = [[difference] for difference in audit.differences]
        return [Table("Differences", ["Comparison"], rows, "Every balance matches the ledger.")]

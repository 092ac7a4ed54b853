import logging
from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Q
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from unfold.decorators import action
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.back_office.admin.base import Facts, build_column
from zadza.back_office.admin.export_columns import STATEMENT_EXPORT
from zadza.back_office.admin.exports import ExportableAdmin
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation, OperationForm
from zadza.back_office.admin.statement_lines import build_line_table
from zadza.back_office.metrics import IS_UNPAID
from zadza.back_office.models import StationTerms
from zadza.back_office.presentation import (
    EMPTY_VALUE,
    Table,
    format_amount,
    format_time,
    format_volume,
    render_link,
    render_status,
)
from zadza.common.choices import Grade
from zadza.common.errors import UnavailableError
from zadza.common.service_calls import limit_concurrent_calls
from zadza.common.spreadsheets import CSV_CONTENT_TYPE
from zadza.common.task_queue import enqueue_after_commit
from zadza.settlements.delivery import request_redelivery
from zadza.settlements.files import get_file_name, load_statement_csv
from zadza.settlements.models import StationStatement
from zadza.settlements.payments import mark_statement_paid
from zadza.settlements.selectors import (
    list_carried_statements,
    matches_ledger,
    sum_lines_by_grade,
)
from zadza.settlements.tasks import deliver_statements

logger = logging.getLogger(__name__)


class PaymentForm(OperationForm):
    reference = forms.CharField(
        label="Payment reference",
        max_length=64,
        help_text="The bank’s or wallet’s reference for the transfer.",
        widget=UnfoldAdminTextInputWidget,
    )


def _format_week(statement: StationStatement) -> str:
    return f"{statement.week_start:%-d %b} to {statement.last_day:%-d %b %Y}"


def _format_due_date(statement: StationStatement) -> str:
    return f"{statement.payout_due_on:%-d %b %Y}" if statement.payout_due_on else EMPTY_VALUE


def _format_mailing(statement: StationStatement) -> str:
    return format_time(statement.mailed_at) if statement.mailed_at else "Waiting to be sent"


def _render_payment_status(statement: StationStatement) -> str:
    if statement.carried_to_id:
        return render_status("Carried forward")
    if statement.paid_at:
        return render_status("Paid")
    if statement.amount_due < 0:
        return render_status("Station owes")
    if statement.amount_due == 0:
        return render_status("Nothing to pay")
    is_overdue = statement.due_on and statement.due_on < timezone.localdate()
    return render_status("Overdue" if is_overdue else "Unpaid")


@admin.register(StationStatement)
class StatementAdmin(ExportableAdmin):
    date_field = "week_start"
    date_label = "week of"
    export = STATEMENT_EXPORT
    introduction = "Each Monday at 01:00, the week’s fills become one statement for each station."
    list_display = [
        build_column("Week", _format_week),
        build_column("Station", lambda statement: render_link(statement.station)),
        build_column("Litres", lambda statement: format_volume(statement.litres)),
        build_column("Amount", lambda statement: format_amount(statement.amount_due)),
        build_column("Due", _format_due_date),
        build_column("Mailed", _format_mailing),
        build_column("Status", _render_payment_status),
    ]
    list_filter = [
        build_state_filter(
            unpaid=("Unpaid", lambda: IS_UNPAID),
            carried=("Carried forward", lambda: ~Q(carried_to=None)),
            paid=("Paid", lambda: Q(paid_at__isnull=False, carried_to=None)),
            unmailed=("Waiting to be sent", lambda: Q(mailed_at=None)),
        )
    ]
    list_prefetch_related = ["station"]
    ordering = ["-week_start", "station__name"]
    search_fields = ["station__name", "payment_reference"]
    search_help_text = "Station or payment reference"
    actions_detail = ["download_csv", "mail_statement", "mark_paid"]

    def list_facts(self, statement: StationStatement) -> Facts:
        facts: Facts = {
            "Status": _render_payment_status(statement),
            "Station": render_link(statement.station),
            "Week": _format_week(statement),
            "Amount": format_amount(statement.amount_due),
            "Due": _format_due_date(statement),
            "Litres": format_volume(statement.litres),
            "Commission deducted": format_amount(statement.commission),
            "Ledger": "Matches" if matches_ledger(statement) else "Differs",
            "Mailed": _format_mailing(statement),
        }
        if statement.carried_to:
            facts["Deducted in"] = render_link(
                statement.carried_to, _format_week(statement.carried_to)
            )
        if statement.paid_at:
            facts["Paid"] = f"{format_time(statement.paid_at)} by {statement.paid_by}"
            facts["Payment reference"] = statement.payment_reference
            facts["Payout details when marked paid"] = statement.paid_to or EMPTY_VALUE
        elif statement.is_awaiting_payment and statement.amount_due > 0:
            terms = StationTerms(id=statement.station_id)
            facts["Pay to"] = render_link(terms, statement.station.payout_details or "Add details")
        return facts

    def list_tables(self, request: Any, statement: StationStatement) -> list[Table]:
        return [_build_grade_table(statement), build_line_table(statement)]

    @action(description="Download CSV", icon="download", url_path="download")
    def download_csv(self, request: HttpRequest, object_id: str) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        statement = self.get_object_or_404(request, object_id)
        disposition = content_disposition_header(True, get_file_name(statement))
        headers = {"Content-Type": CSV_CONTENT_TYPE, "Content-Disposition": disposition}
        with limit_concurrent_calls("storage"):
            return HttpResponse(_load_file(statement), headers=headers)

    @Operation(
        title="Mail statement",
        icon="mail",
        permission="settlements.settle_stationstatement",
        explanation="The statement goes to the station’s current contact address.",
        form_class=OperationForm,
    )
    def mail_statement(
        self, request: Any, statement: StationStatement, values: dict[str, Any]
    ) -> str:
        request_redelivery(statement)
        enqueue_after_commit(deliver_statements)
        return f"The statement will be mailed to {statement.station.contact_email}."

    @Operation(
        title="Mark as paid",
        icon="paid",
        permission="settlements.settle_stationstatement",
        explanation="Record a transfer that you have already made. This moves no money, and can’t "
        "be undone. The next statement deducts a negative amount, so mark one as paid only if the "
        "station has repaid it.",
        form_class=PaymentForm,
        is_available=lambda statement: statement.is_awaiting_payment,
    )
    def mark_paid(self, request: Any, statement: StationStatement, values: dict[str, Any]) -> str:
        mark_statement_paid(
            statement.id, reference=values["reference"], operator_id=request.user.pk
        )
        return "The statement is marked as paid."


def _load_file(statement: StationStatement) -> bytes:
    try:
        return load_statement_csv(statement)
    except Exception as error:
        # Storage backends share no error type.
        logger.exception("The file of statement %s was not loaded", statement.id)
        raise UnavailableError(
            "statement_file_unavailable", "The statement’s file isn’t available. Try again later."
        ) from error


def _build_grade_table(statement: StationStatement) -> Table:
    rows = [
        [
            Grade(row["grade"]).label,
            row["redemption_count"],
            row["change_count"],
            format_volume(row["total_litres"]),
            format_amount(row["total_amount"]),
            format_amount(row["total_commission"]),
            format_amount(row["total_amount"] - row["total_commission"]),
        ]
        for row in sum_lines_by_grade(statement)
    ]
    for carried_statement in list_carried_statements(statement):
        label = f"Brought forward from {_format_week(carried_statement)}"
        amount = format_amount(carried_statement.amount_due)
        rows.append([render_link(carried_statement, label), *[EMPTY_VALUE] * 5, amount])
    headers = ["Grade", "Fills", "Changes", "Litres", "Pump value", "Commission", "Amount"]
    return Table("Totals", headers, rows)

from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import date
from decimal import Decimal
from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpResponse
from django.shortcuts import render
from django.utils.http import content_disposition_header

from zadza.activity.months import add_months, get_current_month
from zadza.audits.models import LedgerAudit
from zadza.back_office.access.roles import VIEW_FINANCES
from zadza.back_office.labels import ENTRY_KIND_LABELS
from zadza.back_office.presentation import (
    EMPTY_VALUE,
    Table,
    format_amount,
    format_time,
    format_volume,
    render_link,
)
from zadza.back_office.reports.month_end import (
    ZERO_AMOUNT,
    MonthEndReport,
    Totals,
    build_month_end_report,
    sum_open_payouts,
    sum_reserved_credit,
)
from zadza.common.choices import Grade
from zadza.common.spreadsheets import CSV_CONTENT_TYPE, build_csv

FIRST_MONTH = date(2000, 1, 1)


def render_month_end(request: Any) -> HttpResponse:
    if not request.user.has_perm(VIEW_FINANCES):
        raise PermissionDenied
    current_month = get_current_month()
    month = _parse_month(request.GET["month"]) if "month" in request.GET else current_month
    report = build_month_end_report(month)
    if "csv" in request.GET:
        return _build_csv_response(report)
    context = {
        **admin.site.each_context(request),
        "title": "Month end",
        "month": month,
        "is_current_month": month == current_month,
        "previous_month": add_months(month, -1),
        "next_month": add_months(month, 1),
        "facts": _list_facts(report),
        "tables": _list_tables(report),
    }
    return render(request, "back_office/month_end.html", context)


def _parse_month(text: str) -> date:
    with suppress(ValueError):
        month = date.fromisoformat(f"{text}-01")
        if FIRST_MONTH <= month <= get_current_month():
            return month
    raise Http404


def _list_facts(report: MonthEndReport) -> dict[str, object]:
    audit = LedgerAudit.objects.order_by("created_at").last()
    audit_result = audit and (
        f"{'Differs' if audit.differences else 'Balanced'}, {format_time(audit.created_at)}"
    )
    return {
        "Opening liability": format_amount(report.opening.cost + report.opening.credit),
        "Closing liability": format_amount(report.closing.cost + report.closing.credit),
        **{label: format_amount(amount) for label, amount in _list_additions(report)},
        "Last ledger audit": render_link(audit, audit_result),
    }


def _list_additions(report: MonthEndReport) -> list[tuple[str, Decimal]]:
    """Return the credit that is still owed, although it has left the closing balance."""
    amounts = {
        "Payouts not yet paid, in addition": sum_open_payouts(report.end_time),
        "Credit in pending orders, in addition": sum_reserved_credit(report.end_time),
    }
    return [(label, amount) for label, amount in amounts.items() if amount]


def _list_rows(
    report: MonthEndReport, get_values: Callable[[Totals], Sequence[Decimal]]
) -> list[tuple[str, Sequence[Decimal]]]:
    """Return the opening balance, each movement that changed it, and the closing balance."""
    movements = [
        (ENTRY_KIND_LABELS[kind], get_values(totals)) for kind, totals in report.movements.items()
    ]
    return [
        ("Opening", get_values(report.opening)),
        *((label, values) for label, values in movements if any(values)),
        ("Closing", get_values(report.closing)),
    ]


def _list_tables(report: MonthEndReport) -> list[Table]:
    def build_table(title: str, headers: list[str], get_values: Any, format_value: Any) -> Table:
        rows = [
            [label, *(format_value(value) if value else EMPTY_VALUE for value in values)]
            for label, values in _list_rows(report, get_values)
        ]
        return Table(title, ["Movement", *headers], rows)

    grades = [grade.label for grade in Grade]
    return [
        build_table(
            "Dollars owed to customers",
            ["Fuel at cost", "Credit", "Total"],
            lambda totals: [totals.cost, totals.credit, totals.cost + totals.credit],
            format_amount,
        ),
        build_table(
            "Litres on passes", grades, lambda totals: [*totals.litres.values()], format_volume
        ),
        build_table(
            "Litres that customers owe",
            grades,
            lambda totals: [*totals.owed_litres.values()],
            format_volume,
        ),
    ]


def _build_csv_response(report: MonthEndReport) -> HttpResponse:
    header = [
        "Movement",
        "Fuel at cost (USD)",
        "Credit (USD)",
        *(f"{grade.label} on passes (L)" for grade in Grade),
        *(f"{grade.label} owed (L)" for grade in Grade),
    ]
    rows = _list_rows(
        report, lambda row: [row.cost, row.credit, *row.litres.values(), *row.owed_litres.values()]
    )
    rows += [(label, [ZERO_AMOUNT, amount]) for label, amount in _list_additions(report)]
    disposition = content_disposition_header(True, f"zadza-month-end-{report.month:%Y-%m}.csv")
    return HttpResponse(
        build_csv(header, ([label, *values] for label, values in rows)),
        headers={"Content-Type": CSV_CONTENT_TYPE, "Content-Disposition": disposition},
    )

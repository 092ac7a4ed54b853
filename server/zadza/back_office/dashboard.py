import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Count, Min, Q, Sum
from django.utils import timezone
from django.utils.timesince import timesince

from zadza.audits.models import LedgerAudit
from zadza.back_office import metrics
from zadza.back_office.access.roles import VIEW_FINANCES
from zadza.back_office.presentation import (
    Table,
    build_list_url,
    format_amount,
    format_time,
    format_volume,
)
from zadza.back_office.reports.margin import calculate_margin
from zadza.back_office.reports.sales_alerts import describe_unusual_sales
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.purchases.models import Purchase
from zadza.redemptions.models import IS_OPEN_CONFLICT, Redemption
from zadza.settlements.models import AMOUNT_DUE, IS_AWAITING_PAYMENT, StationStatement
from zadza.support.models import IS_UNANSWERED, Case, Payout

GRADE_COLORS = {Grade.DIESEL: "#E5A712", Grade.BLEND: "#1F9D78", Grade.UNLEADED: "#4C7DE0"}
COST_COLOR, VALUE_COLOR = "#8794A0", "#3DB85A"
LABEL_STYLE = {"font": {"family": "'Plus Jakarta Sans', sans-serif"}}


@dataclass(frozen=True)
class Indicator:
    title: str
    value: object
    detail: str
    url: str
    needs_attention: bool


def add_dashboard_context(request: Any, context: dict[str, Any]) -> dict[str, Any]:
    indicators = [_build_case_indicator(), _build_conflict_indicator(), _build_payment_indicator()]
    if not request.user.has_perm(VIEW_FINANCES):
        return {**context, "indicators": indicators}
    daily_sales = metrics.sum_daily_sales()
    return {
        **context,
        "indicators": [
            *indicators,
            _build_payout_indicator(),
            _build_statement_indicator(),
            _build_audit_indicator(),
        ],
        "sales_alert": describe_unusual_sales(daily_sales),
        "sales": _build_sales(daily_sales),
        "margin": _build_margin(),
        "liabilities": _build_liabilities(),
    }


def _build_case_indicator() -> Indicator:
    totals = Case.objects.filter(IS_UNANSWERED).aggregate(count=Count("*"), time=Min("created_at"))
    count = totals["count"]
    detail = (
        f"Oldest: {timesince(totals['time'], timezone.now(), depth=1)}"
        if count
        else "Nobody is waiting"
    )
    url = build_list_url(Case, state="unanswered")
    return Indicator("Unanswered cases", count, detail, url, count > 0)


def _build_payout_indicator() -> Indicator:
    totals = Payout.objects.filter(metrics.build_due_payout_filter()).aggregate(
        count=Count("*"), amount=Sum("amount", default=ZERO)
    )
    count = totals["count"]
    detail = f"{format_amount(totals['amount'])} to send" if count else "Nothing to send"
    return Indicator("Payouts due", count, detail, build_list_url(Payout, state="due"), count > 0)


def _build_conflict_indicator() -> Indicator:
    totals = Redemption.objects.filter(IS_OPEN_CONFLICT).aggregate(
        count=Count("*"), litres=Sum("litres", default=ZERO)
    )
    count = totals["count"]
    detail = f"{format_volume(totals['litres'])} to decide" if count else "Nothing to decide"
    url = build_list_url(Redemption, state="open_conflict")
    return Indicator("Open conflicts", count, detail, url, count > 0)


def _build_payment_indicator() -> Indicator:
    count = Purchase.objects.filter(metrics.build_stuck_purchase_filter()).count()
    detail = "Overdue or in review" if count else "None overdue or in review"
    url = build_list_url(Purchase, state="stuck")
    return Indicator("Stuck payments", count, detail, url, count > 0)


def _build_statement_indicator() -> Indicator:
    statements = StationStatement.objects.filter(IS_AWAITING_PAYMENT).annotate(balance=AMOUNT_DUE)
    totals = statements.aggregate(
        count=Count("*"),
        overdue_count=Count("id", filter=Q(balance__gt=0, due_on__lt=timezone.localdate())),
        payable=Sum("balance", filter=Q(balance__gt=0), default=ZERO),
        receivable=Sum("balance", filter=Q(balance__lt=0), default=ZERO),
    )
    detail = f"{format_amount(totals['payable'])} to pay"
    if totals["receivable"]:
        detail += f", {format_amount(-totals['receivable'])} owed to Zadza"
    if totals["overdue_count"]:
        detail += f", {totals['overdue_count']} overdue"
    url = build_list_url(StationStatement, state="unpaid")
    return Indicator("Unpaid statements", totals["count"], detail, url, totals["overdue_count"] > 0)


def _build_audit_indicator() -> Indicator:
    title, url = "Last ledger audit", build_list_url(LedgerAudit)
    audit = LedgerAudit.objects.order_by("created_at").last()
    if audit is None:
        return Indicator(title, "Not run yet", "It runs at 02:00", url, needs_attention=False)
    is_overdue = (timezone.now() - audit.created_at).days >= 2
    value = "Differs" if audit.differences else "Overdue" if is_overdue else "Balanced"
    return Indicator(title, value, format_time(audit.created_at), url, value != "Balanced")


def _build_sales(sales: metrics.DailySales) -> dict[str, str]:
    daily_totals = [sum(amounts.values(), ZERO) for amounts in sales.values()]
    datasets = [
        _build_dataset(grade.label, color, (amounts[grade] for amounts in sales.values()))
        for grade, color in GRADE_COLORS.items()
    ]
    return {
        "today": format_amount(daily_totals[-1]),
        "week": format_amount(sum(daily_totals[-7:], ZERO)),
        "month": format_amount(sum(daily_totals, ZERO)),
        **_build_chart([f"{day:%-d %b}" for day in sales], datasets, is_stacked=True),
    }


def _build_margin() -> dict[str, str]:
    margin = calculate_margin(metrics.get_period_start())
    amounts = {
        "Sales": margin.sales,
        "Commission": margin.commission,
        "Price changes": margin.price_gain,
        "Conflicts": margin.conflict_gain,
        "Payment fees": -margin.fees,
        "Margin": margin.total,
    }
    return {label: format_amount(amount) for label, amount in amounts.items()}


def _build_liabilities() -> dict[str, Any]:
    liabilities = metrics.list_liabilities()
    datasets = [
        _build_dataset("At cost", COST_COLOR, (row.cost for row in liabilities)),
        _build_dataset("At today’s price", VALUE_COLOR, (row.value or ZERO for row in liabilities)),
    ]
    rows = [
        [row.grade.label, format_volume(row.litres), *map(format_amount, [row.cost, row.value])]
        for row in liabilities
    ]
    return {
        "table": Table("Fuel on passes", ["Grade", "Litres", "At cost", "At today’s price"], rows),
        **_build_chart([row.grade.label for row in liabilities], datasets, is_stacked=False),
    }


def _build_dataset(label: str, color: str, amounts: Iterable[Decimal]) -> dict[str, Any]:
    values = [float(amount) for amount in amounts]
    return {"label": label, "backgroundColor": color, "borderRadius": 4, "data": values}


def _build_chart(
    labels: Sequence[str], datasets: Sequence[dict[str, Any]], *, is_stacked: bool
) -> dict[str, str]:
    """Return the `data` and `options` of a Chart.js bar chart of dollars."""
    ticks = {**LABEL_STYLE, "maxTicksLimit": 6, "maxRotation": 0, "autoSkipPadding": 16}
    dollars = {"style": "currency", "currency": "USD", "minimumFractionDigits": 0}
    legend_labels = {**LABEL_STYLE, "usePointStyle": True, "boxHeight": 7}
    options = {
        "animation": False,
        "locale": "en-US",
        "maintainAspectRatio": False,
        "maxBarThickness": 40,
        "plugins": {"legend": {"align": "end", "labels": legend_labels}},
        "scales": {
            "x": {"stacked": is_stacked, "ticks": ticks, "grid": {"display": False}},
            "y": {"stacked": is_stacked, "ticks": {**ticks, "format": dollars}},
        },
    }
    data = {"labels": labels, "datasets": datasets}
    return {"data": json.dumps(data), "options": json.dumps(options)}

import json
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any

from zadza.back_office import metrics
from zadza.back_office.access.roles import VIEW_FINANCES
from zadza.back_office.indicators import list_finance_indicators, list_shared_indicators
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_volume,
)
from zadza.back_office.reports.margin import calculate_margin
from zadza.back_office.reports.sales_alerts import describe_unusual_sales
from zadza.back_office.reports.unrecovered_litres import build_unrecovered_table
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO

GRADE_COLORS = {Grade.DIESEL: "#E5A712", Grade.BLEND: "#1F9D78", Grade.UNLEADED: "#4C7DE0"}
COST_COLOR, VALUE_COLOR = "#8794A0", "#3DB85A"
LABEL_STYLE = {"font": {"family": "'Plus Jakarta Sans', sans-serif"}}


def add_dashboard_context(request: Any, context: dict[str, Any]) -> dict[str, Any]:
    indicators = list_shared_indicators()
    if not request.user.has_perm(VIEW_FINANCES):
        return {**context, "indicators": indicators}
    daily_sales = metrics.sum_daily_sales()
    return {
        **context,
        "indicators": [*indicators, *list_finance_indicators()],
        "unrecovered_table": build_unrecovered_table(),
        "sales_alert": describe_unusual_sales(daily_sales),
        "sales": _build_sales(daily_sales),
        "margin": _build_margin(),
        "liabilities": _build_liabilities(),
    }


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
        "Chargebacks": margin.chargeback_gain,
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

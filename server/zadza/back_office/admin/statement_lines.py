from collections.abc import Callable

from django.contrib import admin

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_record_filter
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    build_list_url,
    format_amount,
    format_price,
    format_time,
    format_volume,
    render_link,
)
from zadza.settlements.models import StatementLine, StationStatement

COLUMNS: dict[str, Callable[[StatementLine], object]] = {
    "Dispensed": lambda line: format_time(line.redemption.redeemed_at),
    "Fill": lambda line: render_link(line.redemption, line.redemption.reference),
    "Type": lambda line: line.get_kind_display(),
    "Grade": lambda line: line.redemption.get_grade_display(),
    "Litres": lambda line: format_volume(line.litres),
    "Price": lambda line: format_price(line.redemption.price_per_litre),
    "Pump value": lambda line: format_amount(line.amount),
    "Commission": lambda line: format_amount(line.commission),
}


@admin.register(StatementLine)
class StatementLineAdmin(ReadOnlyAdmin):
    list_title = "Statement lines"
    list_display = [build_column(title, get_value) for title, get_value in COLUMNS.items()]
    list_filter = [build_record_filter("statement", "statement", StationStatement)]
    list_prefetch_related = ["redemption"]
    ordering = ["-id"]

    def list_facts(self, line: StatementLine) -> Facts:
        facts = {title: get_value(line) for title, get_value in COLUMNS.items()}
        return {"Statement": render_link(line.statement), **facts}


def build_line_table(statement: StationStatement) -> Table:
    lines = statement.lines.select_related("redemption").order_by("-id")[:TABLE_ROW_LIMIT]
    rows = [[get_value(line) for get_value in COLUMNS.values()] for line in lines]
    list_url = build_list_url(StatementLine, statement=statement.id)
    return Table("Lines", list(COLUMNS), rows, list_url=list_url)

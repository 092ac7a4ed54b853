from collections.abc import Iterator
from contextlib import suppress

from django.core.files.base import ContentFile
from django.utils.text import slugify

from zadza.common.choices import Grade
from zadza.common.spreadsheets import build_csv
from zadza.settlements.models import StationStatement
from zadza.settlements.selectors import list_carried_statements

HEADER = [
    "Fill",
    "Dispensed at",
    "Type",
    "Grade",
    "Litres",
    "Price (USD)",
    "Amount (USD)",
    "Commission deducted (USD)",
    "Reference",
]


def get_file_name(statement: StationStatement) -> str:
    return f"zadza-{slugify(statement.station.name)}-{statement.week_start}.csv"


def load_statement_csv(statement: StationStatement) -> bytes:
    """Return the statement's stored file, and store it first if storage does not have it."""
    if statement.file:
        with suppress(FileNotFoundError), statement.file.open("rb") as file:
            return file.read()
    content = build_csv(HEADER, _list_rows(statement))
    statement.file.save(f"{statement.id}.csv", ContentFile(content), save=False)
    statement.save(update_fields=["file"])
    return content


def _list_rows(statement: StationStatement) -> Iterator[list[object]]:
    lines = statement.lines.select_related("redemption")
    for line in lines.order_by("redeemed_at", "id").iterator():
        redemption = line.redemption
        yield [
            str(redemption.id),
            redemption.redeemed_at,
            line.get_kind_display(),
            Grade(redemption.grade).label,
            line.litres,
            redemption.price_per_litre,
            line.net_amount,
            line.commission,
            redemption.reference,
        ]
    for carried_statement in list_carried_statements(statement):
        label = f"Brought forward from the week of {carried_statement.week_start}"
        yield [None, None, label, None, None, None, carried_statement.amount_due, None, None]
    totals = [statement.litres, None, statement.amount_due, statement.commission]
    yield [None, None, "Total", None, *totals, None]

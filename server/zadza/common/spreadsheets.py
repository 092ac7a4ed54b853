"""CSV files that are safe to open in a spreadsheet program."""

import csv
from collections.abc import Iterable, Sequence
from datetime import datetime
from io import StringIO

from django.utils import timezone

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"

# Some locales also read the full-width forms as operators.
_FORMULA_PREFIXES = tuple("=+-@\uff1d\uff0b\uff0d\uff20")


def build_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy encoding.

    A `str` cell stays text, so pass numbers as `Decimal` or `int`. A `datetime` is written in
    Africa/Harare, and `None` as an empty cell.
    """
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(map(_format_cell, header))
    writer.writerows(map(_format_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return f"{timezone.localtime(value):%Y-%m-%d %H:%M:%S}"
    if isinstance(value, str) and value.lstrip().startswith(_FORMULA_PREFIXES):
        return f"'{value}"
    return value

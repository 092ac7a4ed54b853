"""CSV files that are safe to open in a spreadsheet program."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from io import StringIO
from itertools import islice

from django.utils import timezone

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"
ROWS_PER_CHUNK = 500

# Some locales also read the full-width forms as operators.
_FORMULA_PREFIXES = tuple("=+-@\uff1d\uff0b\uff0d\uff20")
_MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
# Text that a spreadsheet converts to a number, date, time or truth value.
_VALUE_PATTERN = re.compile(
    rf"""[$(]?[0-9.,][0-9 .,:/-]*(?:e[+-]?[0-9]+|[%)]|[ap]m)?
    | [0-9]+[ /-]?{_MONTH}[0-9 /-]* | {_MONTH}[ /-]?[0-9][0-9 ,/-]*
    | true | false""",
    re.IGNORECASE | re.VERBOSE,
)


def build_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    return b"".join(stream_csv(header, rows))


def stream_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> Iterator[bytes]:
    """Yield UTF-8 with a byte order mark, without which Excel assumes a legacy encoding.

    A `str` cell stays text, so pass numbers as `Decimal` or `int`, and days as `date`. A
    `datetime` is written in Africa/Harare, and `None` as an empty cell.
    """
    yield _format_rows([header]).encode("utf-8-sig")
    remaining_rows = iter(rows)
    while chunk := _format_rows(islice(remaining_rows, ROWS_PER_CHUNK)):
        yield chunk.encode()


def _format_rows(rows: Iterable[Sequence[object]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(map(_format_cell, row) for row in rows)
    return output.getvalue()


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return f"{timezone.localtime(value):%Y-%m-%d %H:%M:%S}"
    if isinstance(value, str) and _needs_text_marker(value.strip()):
        return f"'{value}"
    return value


def _needs_text_marker(text: str) -> bool:
    return text.startswith(_FORMULA_PREFIXES) or bool(_VALUE_PATTERN.fullmatch(text))

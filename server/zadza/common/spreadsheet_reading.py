"""Reads the cells of a spreadsheet as text."""

import csv
import re
import unicodedata
from collections.abc import Iterable
from datetime import datetime, time, timedelta
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from zadza.common.errors import DomainError

# The encodings of Excel's "CSV UTF-8", "Unicode text" and "CSV" formats.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"
MAX_UNPACKED_BYTES = 20 * 1024 * 1024
MAX_WORKBOOK_COLUMNS = 100
# Most of a formatted sheet's rows are empty.
MAX_WORKBOOK_ROWS = 10_000
# A cell of 24:00 is read as a duration or as Excel's first date, depending on its format.
END_OF_DAY_VALUES = [timedelta(days=1), datetime.fromisoformat("1900-01-01")]


class SheetRow(NamedTuple):
    line_number: int
    cells: list[str]


def decode_file(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\0" in str(match):
        raise _build_unreadable_error()
    return str(match)


def split_cells(text: str, delimiter: str) -> list[SheetRow]:
    """Return each row of CSV `text` that has any text, with trimmed cells."""
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        return _list_rows_with_text((reader.line_num, row) for row in reader)
    except csv.Error:
        raise _build_unreadable_error() from None


def read_workbook(content: bytes) -> list[list[SheetRow]]:
    """For each sheet of an .xlsx file, return the rows that have any text, with trimmed cells."""
    try:
        if sum(file.file_size for file in ZipFile(BytesIO(content)).filelist) > MAX_UNPACKED_BYTES:
            raise _build_too_large_error()
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
        return [_read_sheet(sheet) for sheet in workbook.worksheets]
    except (BadZipFile, LookupError, OSError, SyntaxError, ValueError):
        raise _build_unreadable_error() from None


def _read_sheet(sheet: Any) -> list[SheetRow]:
    # The stored dimensions can be wrong, and would then hide rows.
    sheet.reset_dimensions()
    rows = sheet.iter_rows(max_col=MAX_WORKBOOK_COLUMNS, values_only=True)
    texts = [[_format_value(value) for value in row] for row in islice(rows, MAX_WORKBOOK_ROWS)]
    if any(map(any, islice(rows, MAX_WORKBOOK_ROWS))):
        raise _build_too_large_error()
    return _list_rows_with_text(enumerate(texts, start=1))


def _format_value(value: object) -> str:
    if value in END_OF_DAY_VALUES:
        return "24:00"
    if isinstance(value, time):
        return f"{value:%H:%M}"
    return "" if value is None else str(value)


def _list_rows_with_text(rows: Iterable[tuple[int, list[str]]]) -> list[SheetRow]:
    trimmed_rows = (SheetRow(number, list(map(_trim_cell, cells))) for number, cells in rows)
    return [row for row in trimmed_rows if any(row.cells)]


def _trim_cell(cell: str) -> str:
    """Also removes `="…"` and a leading `'`, which make a spreadsheet keep a number as text."""
    text = unicodedata.normalize("NFC", cell).strip().removeprefix("\ufeff")
    return re.sub(r"""^="(.*)"$|^'""", r"\1", text)


def _build_unreadable_error() -> DomainError:
    return DomainError("import_unreadable", "We can’t read that file. Save it as CSV first.")


def _build_too_large_error() -> DomainError:
    return DomainError("import_unreadable", "That workbook is too large. Save it as CSV.")

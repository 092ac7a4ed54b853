"""Finds the headings of a spreadsheet of stations, and names each row's cells."""

import re
from itertools import dropwhile
from typing import NamedTuple

from zadza.common.errors import DomainError
from zadza.common.spreadsheet_reading import (
    DELIMITERS,
    SheetRow,
    decode_file,
    read_workbook,
    split_cells,
)
from zadza.common.typed_text import normalize_typed_text

MAX_ROW_COUNT = 500

# Each column's spellings, in lower case without spaces and punctuation.
HEADING_PATTERNS = {
    "name": "(station|site)?name|station|site",
    "brand": "brand",
    "town": "town|city|(towncity|citytown)",
    "address": "(street|physical)?address",
    "phone": "(tele)?phone(number|no)?|tel|mobile|cell",
    "position": "position|location|coordinates|gps",
    "latitude": "lat(itude)?",
    "longitude": "lng|lon|long(itude)?",
    "opens_at": "opens?(at)?|opening(time)?",
    "closes_at": "closes?(at)?|closing(time)?",
    "grades": "grades(instock)?|instock|fuels?",
    "contact_email": "(contact)?email(address)?",
    "max_unsynced_litres": "offlinelimit(litres|l)?",
    "active": "active|status",
}


class StationRow(NamedTuple):
    line_number: int
    # The cells that have text, by column name.
    cells: dict[str, str]


class StationSheet(NamedTuple):
    rows: list[StationRow]
    ignored_headings: list[str]


def parse_sheet(file_name: str, content: bytes) -> StationSheet:
    """Read an .xlsx or CSV file. Any title above its headings is skipped."""
    if file_name.lower().endswith(".xlsx"):
        tables = read_workbook(content)
    else:
        text = decode_file(content)
        tables = [split_cells(text, delimiter) for delimiter in DELIMITERS]
    station_tables = [rows for table in tables if (rows := list(dropwhile(_is_title, table)))]
    if not station_tables:
        raise _build_error(
            "We found no row of headings with Name and Town. Start from the template."
        )
    if len(station_tables) > 1:
        raise _build_error("Several sheets list stations. Put them all on one sheet.")
    heading_row, *rows = station_tables[0]
    return _name_cells(heading_row.cells, rows)


def _is_title(row: SheetRow) -> bool:
    return not {"name", "town"} <= set(map(_match_heading, row.cells))


def _match_heading(heading: str) -> str | None:
    letters = re.sub(r"[\W_]", "", normalize_typed_text(heading)).lower()
    names = (name for name, pattern in HEADING_PATTERNS.items() if re.fullmatch(pattern, letters))
    return next(names, None)


def _name_cells(headings: list[str], table: list[SheetRow]) -> StationSheet:
    columns = list(map(_match_heading, headings))
    for index, name in enumerate(columns):
        if name and (first_index := columns.index(name)) < index:
            first_heading, heading = headings[first_index], headings[index]
            raise _build_error(f"“{first_heading}” and “{heading}” are one column. Remove one.")
    rows = []
    for line_number, cells in table:
        if any(cells[len(headings) :]):
            raise _build_error(f"Row {line_number} has more cells than there are headings.")
        named_cells = {
            name: " ".join(cell.split())
            for name, cell in zip(columns, cells, strict=False)
            if name and cell
        }
        if named_cells and cells != headings:
            rows.append(StationRow(line_number, named_cells))
    if not rows:
        raise _build_error("There is no station under the headings.")
    if len(rows) > MAX_ROW_COUNT:
        raise _build_error(f"That is {len(rows):,} stations. Import {MAX_ROW_COUNT} at a time.")
    ignored = [text for text, name in zip(headings, columns, strict=True) if text and not name]
    return StationSheet(rows, ignored)


def _build_error(message: str) -> DomainError:
    return DomainError("invalid_station_file", message)

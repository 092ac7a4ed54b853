"""Reads people from a CSV file or from rows pasted out of a spreadsheet. It touches no database."""

import csv
import re
from dataclasses import dataclass
from io import StringIO

from charset_normalizer import from_bytes

from zadza.common.errors import DomainError

# The encodings of Excel's "CSV UTF-8", "Unicode text" and "CSV" formats.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"
# A heading belongs to the first field whose pattern it contains.
HEADING_PATTERNS = {
    "plate": r"plate|\breg\b|registration",
    "phone": r"phone|mobile|cell|\btel\b|whatsapp|^contact( n.*)?$",
    "number": r"^(number|no)$",
    "surname": r"surname|(last|family) ?name",
    "name": r"^(drivers? ?(s )?|full ?|first ?|employee )?names?$|^drivers?$",
    "fill_limit_litres": r"fill.*limit|limit.*fill|per fill",
    "daily_limit_litres": r"(daily|day).*limit|limit.*(daily|day)|per day",
    "language": r"language",
}
_PHONE_PATTERN = re.compile(r"(\d\D{0,2}){9,}|\dE\+\d")


@dataclass(frozen=True)
class ParsedRow:
    line_number: int
    cells: dict[str, str]


def decode_file(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\0" in str(match):
        raise DomainError("import_unreadable", "That isn’t a CSV file. Save it as CSV first.")
    return str(match)


def parse_rows(text: str) -> list[ParsedRow]:
    """Return each person's cells by field name.

    Headings say which column is which, and any title above them is skipped. Without headings,
    the columns are the name and the number in either order, then the plate.
    """
    tables = [_split_cells(text, delimiter) for delimiter in DELIMITERS]
    table = max(tables, key=_count_recognized_rows)
    for index, (_, cells) in enumerate(table):
        if fields := _match_headings(cells):
            rows = [row for row in table[index + 1 :] if row[1] != cells]
            return _name_cells(rows, fields)
    return _name_cells(table, _guess_fields(table))


def _split_cells(text: str, delimiter: str) -> list[tuple[int, list[str]]]:
    """Return the line number and trimmed cells of each row that has any text."""
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        rows = [(reader.line_num, [_trim_cell(cell) for cell in row]) for row in reader]
    except csv.Error:
        raise DomainError(
            "import_unreadable", "That isn’t a CSV file. Save it as CSV first."
        ) from None
    return [(line_number, cells) for line_number, cells in rows if any(cells)]


def _trim_cell(cell: str) -> str:
    """Also removes `="…"` and a leading `'`, which make a spreadsheet keep a number as text."""
    return re.sub(r"""^="(.*)"$|^'""", r"\1", cell.strip().removeprefix("\ufeff"))


def _count_recognized_rows(table: list[tuple[int, list[str]]]) -> int:
    rows = [cells for _, cells in table if sum(map(bool, cells)) > 1]
    return sum(any(map(_is_phone, cells)) or bool(_match_headings(cells)) for cells in rows)


def _is_phone(cell: str) -> bool:
    return bool(_PHONE_PATTERN.search(cell)) and not re.search(r"[^\W\d]{2}", cell)


def _match_headings(cells: list[str]) -> dict[str, int] | None:
    """Return each field's column index, if `cells` has headings for a name and a number."""
    fields: dict[str, int] = {}
    for index, cell in enumerate(cells):
        heading = re.sub(r"[\W_]+", " ", cell).strip().lower()
        matches = (
            name for name, pattern in HEADING_PATTERNS.items() if re.search(pattern, heading)
        )
        if name := next(matches, None):
            fields.setdefault(name, index)
    # "Number" is the phone's only if no other column is: it can also count the rows.
    if "number" in fields:
        fields.setdefault("phone", fields.pop("number"))
    is_heading_row = {"name", "phone"} <= fields.keys() and not any(map(_is_phone, cells))
    return fields if is_heading_row else None


def _guess_fields(table: list[tuple[int, list[str]]]) -> dict[str, int]:
    for _, cells in table:
        match [_is_phone(cell) for cell in cells]:
            case [False, True] | [False, True, _]:
                return {"name": 0, "phone": 1, "plate": 2}
            case [True, False] | [True, False, _]:
                return {"phone": 0, "name": 1, "plate": 2}
    raise DomainError(
        "import_columns_unknown",
        "We couldn’t tell which column is which. Add the headings Name, Phone and Plate.",
    )


def _name_cells(table: list[tuple[int, list[str]]], fields: dict[str, int]) -> list[ParsedRow]:
    rows = []
    for line_number, cells in table:
        named_cells = {name: cells[index] for name, index in fields.items() if index < len(cells)}
        if surname := named_cells.pop("surname", ""):
            named_cells["name"] = f"{named_cells.get('name', '')} {surname}"
        # A spreadsheet that took the number for a quantity writes 771234567.00.
        named_cells["phone"] = re.sub(r"(?<=\d{9})[.,]0+$", "", named_cells.get("phone", ""))
        rows.append(ParsedRow(line_number, named_cells))
    return rows

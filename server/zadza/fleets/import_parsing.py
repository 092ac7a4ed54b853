"""Reads people from a CSV file or from rows pasted out of a spreadsheet. It touches no database."""

import re
from dataclasses import dataclass

from zadza.common.errors import DomainError
from zadza.common.spreadsheet_reading import DELIMITERS, SheetRow, split_cells

_LIMIT = r"(?=.*(limit|\bmax|\bcap\b|allowance|quota))"
_OTHER_UNIT = r"\b(week|month|usd|zig|zwg|dollar|km|fills)"
# A heading belongs to the first field whose pattern it contains.
HEADING_PATTERNS = {
    "unknown_limit": rf"^{_LIMIT}(.*{_OTHER_UNIT}|(?!.*(daily|day|fill)))",
    "ignored": rf"\b(kin|emergency|alt|alternat\w+|spouse|date|expiry)\b|{_OTHER_UNIT}",
    "plate": r"plate|\breg\b|registration|vehicle n(o|umber)",
    "phone": r"phone|mobile|\bcell|\btel\b|whatsapp|^contact( n.*)?$",
    "number": r"^(number|no)$",
    "surname": r"surname|(last|family) ?name",
    "name": r"^(drivers? ?(s )?|full ?|first ?|employee )?names?$|^drivers?$",
    "daily_limit_litres": rf"^{_LIMIT}.*(daily|day)|per day",
    "fill_limit_litres": rf"^{_LIMIT}.*fill|per fill",
    "language": r"language",
}
_PHONE_PATTERN = re.compile(r"(\d\D{0,2}){9,}|\dE\+\d")
_DECIMALS_PATTERN = re.compile(r"\d{1,3} ?[lL]?")


@dataclass(frozen=True)
class ParsedRow:
    line_number: int
    cells: dict[str, str]
    has_split_limit: bool


def parse_rows(text: str) -> list[ParsedRow]:
    """Return each person's cells by field name.

    Headings say which column is which, and any title above them is skipped. Without headings,
    the columns are the name and the number in either order, then the plate.
    """
    tables = [split_cells(text, delimiter) for delimiter in DELIMITERS]
    table = max(tables, key=_count_recognized_rows)
    for index, (_, cells) in enumerate(table):
        if fields := _match_headings(cells):
            _require_known_limits(fields, cells)
            rows = [row for row in table[index + 1 :] if row[1] != cells]
            return _name_cells(rows, fields, heading_count=len(cells))
    return _name_cells(table, _guess_fields(table), heading_count=0)


def _count_recognized_rows(table: list[SheetRow]) -> int:
    rows = [cells for _, cells in table if sum(map(bool, cells)) > 1]
    return sum(any(map(_is_phone, cells)) or bool(_match_headings(cells)) for cells in rows)


def _is_phone(cell: str) -> bool:
    return bool(_PHONE_PATTERN.search(cell)) and not re.search(r"[^\W\d]{2}", cell)


def _match_headings(cells: list[str]) -> dict[str, int] | None:
    """Return each field's column index, if `cells` has headings for a name and a number."""
    fields: dict[str, int] = {}
    for index, cell in enumerate(cells):
        heading = re.sub(r"[\W_]+", " ", cell.replace("$", " usd ")).strip().lower()
        matches = (
            name for name, pattern in HEADING_PATTERNS.items() if re.search(pattern, heading)
        )
        if (name := next(matches, "ignored")) != "ignored":
            fields.setdefault(name, index)
    # "Number" is the phone's only if no other column is: it can also count the rows.
    if "number" in fields:
        fields.setdefault("phone", fields.pop("number"))
    is_heading_row = {"name", "phone"} <= fields.keys() and not any(map(_is_phone, cells))
    return fields if is_heading_row else None


def _require_known_limits(fields: dict[str, int], headings: list[str]) -> None:
    """Ignoring such a column would leave drivers without the limit that their owner set."""
    if "unknown_limit" in fields:
        heading = headings[fields["unknown_limit"]]
        raise DomainError(
            "import_limit_unknown",
            f"A limit is litres for one fill or one day. Change “{heading}” to Fill limit "
            "or Daily limit, or remove that column.",
        )


def _guess_fields(table: list[SheetRow]) -> dict[str, int]:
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


def _has_split_limit(cells: list[str], fields: dict[str, int], heading_count: int) -> bool:
    """An unquoted `12,5` in comma-separated text becomes two cells, so its row has one too many."""
    limit_indexes = [index for name, index in fields.items() if name.endswith("_limit_litres")]
    return len(cells) > heading_count and any(
        cells[index].isdecimal() and _DECIMALS_PATTERN.fullmatch(cells[index + 1])
        for index in limit_indexes
    )


def _name_cells(
    table: list[SheetRow], fields: dict[str, int], *, heading_count: int
) -> list[ParsedRow]:
    rows = []
    for line_number, cells in table:
        named_cells = {name: cells[index] for name, index in fields.items() if index < len(cells)}
        name, surname = named_cells.get("name", ""), named_cells.pop("surname", "")
        if surname and f" {surname} ".lower() not in f" {name} ".lower():
            named_cells["name"] = f"{name} {surname}"
        # A spreadsheet that took the number for a quantity writes 771234567.00.
        named_cells["phone"] = re.sub(r"(?<=\d{9})[.,]0+$", "", named_cells.get("phone", ""))
        has_split_limit = _has_split_limit(cells, fields, heading_count)
        rows.append(ParsedRow(line_number, named_cells, has_split_limit))
    return rows

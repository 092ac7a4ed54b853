"""A month's entries as CSV. For each grade, litres in less litres out is litres held less owed.

The columns Paid, Pump value and Cost add up to the month's figures in `totals.py`.
"""

from collections.abc import Iterator
from decimal import Decimal
from itertools import chain

from zadza.activity.models import ActivityEntry, ActivityType, Statement
from zadza.activity.selectors import REDEMPTION_TYPES, SETTLEMENT_TYPES, list_entries
from zadza.activity.statement_footer import build_footer
from zadza.activity.summaries import build_summary, get_counterparty_name
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.common.spreadsheets import build_csv

Row = dict[str, object]

HEADER = (
    "Time (Harare)",
    "Type",
    "Description",
    "Station or person",
    "Grade",
    "Litres in",
    "Litres out",
    "Paid (USD)",
    "To Credit (USD)",
    "Reference",
    "From Credit (USD)",
    "Pump value (USD)",
    "Cost (USD)",
    "Pass label",
    "Receipt number",
)

_INCOMING_TYPES = (
    ActivityType.PURCHASE,
    ActivityType.RECEIVE,
    ActivityType.RETURN,
    ActivityType.REVERSAL,
    ActivityType.DEBT_WRITE_OFF,
)
# A debt's litres leave once, with the fill, and not again when the same grade repays them.
_OUTGOING_TYPES = (
    *REDEMPTION_TYPES,
    ActivityType.SEND,
    ActivityType.REFUND,
    ActivityType.EXPIRY,
    ActivityType.CHARGEBACK,
    ActivityType.RECALL,
)
_CREDIT_SIGNS: dict[str, int] = {
    ActivityType.REFUND: 1,
    ActivityType.DEPOSIT: 1,
    ActivityType.PAYOUT: -1,
    ActivityType.DEBT_RECOVERY: -1,
}
_OPPOSITE_COLUMNS = {
    "Litres in": "Litres out",
    "Litres out": "Litres in",
    "From Credit (USD)": "To Credit (USD)",
}


def build_statement_csv(statement: Statement) -> bytes:
    entries = list_entries(statement.user_id, month=statement.month).order_by("at", "id")
    rows = chain.from_iterable(map(_build_rows, entries.iterator()))
    table = ([row.get(column) for column in HEADER] for row in rows)
    footer = build_footer(statement.user, statement.month, series="S")
    return build_csv(HEADER, chain(table, footer))


def _build_rows(entry: ActivityEntry) -> Iterator[Row]:
    """Yield the entry's row, and more for a debt that was settled by other means."""
    details = entry.details
    is_exchange = details.get("source") in ("credit", "other_grade")
    credit_change = _calculate_credit_change(entry)
    shared_cells: Row = {
        "Time (Harare)": entry.at,
        "Type": "Fill" if entry.type == ActivityType.REDEEM else entry.get_type_display(),
        "Reference": entry.reference,
        "Receipt number": entry.receipt_number,
    }
    yield shared_cells | {
        "Description": build_summary(entry),
        "Station or person": details.get("stationName") or get_counterparty_name(entry),
        "Grade": entry.get_grade_display(),
        "Litres in": entry.litres if entry.type in _INCOMING_TYPES else None,
        "Litres out": entry.litres if entry.type in _OUTGOING_TYPES or is_exchange else None,
        "To Credit (USD)": credit_change if credit_change > 0 else None,
        "From Credit (USD)": -credit_change if credit_change < 0 else None,
        "Pass label": details.get("passLabel"),
        **_build_total_cells(entry),
    }
    if is_exchange:
        yield shared_cells | {
            "Description": "Litres owed were settled",
            "Grade": Grade(details["owedGrade"]).label,
            "Litres in": _read_decimal(entry, "settledLitres"),
        }
    if entry.type == ActivityType.REVERSAL:
        yield from (shared_cells | row for row in _build_undone_rows(entry))


def _build_total_cells(entry: ActivityEntry) -> Row:
    """Return what the entry adds to the month's totals. A reversed one says why it adds nothing."""
    is_reversed = entry.is_reversed  # type: ignore[attr-defined]
    if is_reversed and entry.type not in SETTLEMENT_TYPES:
        return {"Description": f"{build_summary(entry)} (later reversed)"}
    if entry.type == ActivityType.PURCHASE:
        return {"Paid (USD)": entry.amount}
    if "cost" in entry.details:
        return {
            "Pump value (USD)": _read_decimal(entry, "pumpValue"),
            "Cost (USD)": _read_decimal(entry, "cost"),
        }
    return {}


def _build_undone_rows(reversal: ActivityEntry) -> Iterator[Row]:
    """Yield the opposite of each row that settled the reversed fill's debt."""
    settlements = list_entries(reversal.user_id, types=SETTLEMENT_TYPES, ref_id=reversal.ref_id)
    for row in chain.from_iterable(map(_build_rows, settlements.order_by("id"))):
        cells = {opposite: row.get(column) for column, opposite in _OPPOSITE_COLUMNS.items()}
        if any(cells.values()):
            yield cells | {"Description": f"Undone: {row['Description']}", "Grade": row["Grade"]}


def _calculate_credit_change(entry: ActivityEntry) -> Decimal:
    if entry.type == ActivityType.PURCHASE:
        return -(_read_decimal(entry, "creditAmount") or ZERO)
    if entry.type == ActivityType.CHARGEBACK:
        return (_read_decimal(entry, "returnedCredit") or ZERO) - (entry.amount or ZERO)
    return _CREDIT_SIGNS.get(entry.type, 0) * (entry.amount or ZERO)


def _read_decimal(entry: ActivityEntry, key: str) -> Decimal | None:
    text = entry.details.get(key)
    return None if text is None else Decimal(text)

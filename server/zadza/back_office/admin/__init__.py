from zadza.back_office.admin import (
    customers,
    debts,
    ledger,
    operator_log,
    operators,
    passes,
    pauses,
    prices,
    purchases,
    redemptions,
    statements,
    stations,
)

__all__ = [
    "customers",
    "debts",
    "ledger",
    "operator_log",
    "operators",
    "passes",
    "pauses",
    "prices",
    "purchases",
    "redemptions",
    "statements",
    "stations",
]

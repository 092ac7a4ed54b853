from zadza.back_office.admin import (
    customers,
    debts,
    fills,
    ledger,
    operator_log,
    operators,
    passes,
    pauses,
    prices,
    purchases,
    statements,
    stations,
)

__all__ = [
    "customers",
    "debts",
    "fills",
    "ledger",
    "operator_log",
    "operators",
    "passes",
    "pauses",
    "prices",
    "purchases",
    "statements",
    "stations",
]

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.errors import ConflictError
from zadza.settlements.models import StationStatement
from zadza.settlements.selectors import matches_ledger


@transaction.atomic
def mark_statement_paid(
    statement_id: UUID, *, reference: str, operator_id: int
) -> StationStatement:
    """Record one payment for the statement and for every earlier one that it deducts."""
    statement = StationStatement.objects.select_for_update(no_key=True).get(id=statement_id)
    if statement.paid_at:
        raise ConflictError(
            "statement_paid",
            f"This statement is already paid, with reference {statement.payment_reference}.",
        )
    if statement.carried_to:
        raise ConflictError(
            "statement_carried",
            f"This statement was carried forward. It is paid with {statement.carried_to}.",
        )
    _record_payment(statement, reference, operator_id)
    return statement


def _record_payment(statement: StationStatement, reference: str, operator_id: int) -> None:
    if not matches_ledger(statement):
        raise ConflictError(
            "statement_differs", f"{statement} differs from the ledger. Check the ledger audit."
        )
    statement.paid_at = timezone.now()
    statement.paid_by_id = operator_id
    statement.payment_reference = reference
    statement.paid_to = statement.station.payout_details if statement.amount_due > 0 else ""
    statement.save(update_fields=["paid_at", "paid_by", "payment_reference", "paid_to"])
    for carried_statement in statement.carried_statements.all():
        _record_payment(carried_statement, reference, operator_id)

"""What Finance needs to judge a fill whose litres were not recovered."""

from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import F, Q, Sum

from zadza.accounts.models import User
from zadza.back_office.admin.tables import build_redemption_table
from zadza.back_office.admin.transfers import build_transfer_table
from zadza.back_office.presentation import (
    Table,
    build_list_url,
    format_amount,
    format_phone,
    format_time,
    format_volume,
    render_link,
)
from zadza.common.quantities import ZERO
from zadza.passes.models import Debt
from zadza.purchases.models import BankDeposit, Purchase, PurchaseStatus
from zadza.redemptions.models import Redemption
from zadza.transfers.models import Transfer, TransferStatus

LINK_PERIOD = timedelta(days=30)
MAX_LINKED_ACCOUNT_COUNT = 50


def list_review_tables(redemption: Redemption) -> list[Table]:
    transfers = Transfer.objects.filter(
        status=TransferStatus.CLAIMED, created_at__gte=redemption.synced_at - LINK_PERIOD
    )
    account_ids = _find_linked_account_ids(redemption, transfers)
    conflicts = Redemption.objects.filter(attendant=redemption.attendant).exclude(
        conflict_reason=""
    )
    conflict_url = build_list_url(Redemption, attendant=redemption.attendant_id, state="conflict")
    return [
        _build_account_table(account_ids, redemption),
        build_transfer_table(
            "Transfers between them",
            transfers.filter(sender__in=account_ids, recipient__in=account_ids),
        ),
        build_redemption_table(conflicts, conflict_url, title="This attendant’s conflicts"),
    ]


def _find_linked_account_ids(redemption: Redemption, transfers: Any) -> set[UUID]:
    """Return the owner, the attendant, and the nearest accounts that `transfers` link to either."""
    account_ids = set(filter(None, [redemption.owner_id, redemption.attendant_id]))
    new_ids = set(account_ids)
    while new_ids and len(account_ids) < MAX_LINKED_ACCOUNT_COUNT:
        pairs = transfers.filter(Q(sender__in=new_ids) | Q(recipient__in=new_ids)).values_list(
            "sender", "recipient"
        )
        new_ids = {id_ for pair in pairs.distinct()[:MAX_LINKED_ACCOUNT_COUNT] for id_ in pair}
        new_ids -= account_ids
        account_ids |= new_ids
    return account_ids


def _sum_payments(account_ids: set[UUID]) -> dict[UUID, Decimal]:
    """Return the money that each account has brought in. Spending its credit brings in none."""
    purchases = Purchase.objects.filter(user__in=account_ids, chargeback=None)
    deposits = BankDeposit.objects.filter(user__in=account_ids, reversed_at=None)
    payments: list[tuple[Any, Any]] = [
        (purchases.filter(status=PurchaseStatus.PAID), F("amount") - F("credit_amount")),
        (purchases, "credited_amount"),
        (deposits, "amount"),
    ]
    totals = dict.fromkeys(account_ids, ZERO)
    for records, amount in payments:
        for user_id, total in records.values_list("user").annotate(total=Sum(amount, default=ZERO)):
            totals[user_id] += total
    return totals


def _build_account_table(account_ids: set[UUID], redemption: Redemption) -> Table:
    paid_amounts = _sum_payments(account_ids)
    debts = Debt.objects.filter(owner__in=account_ids)
    owed_litres = dict(debts.values_list("owner").annotate(Sum("outstanding_litres")))
    roles = {redemption.owner_id: "Owner", redemption.attendant_id: "Attendant"}
    rows = [
        [
            render_link(account),
            roles.get(account.id, "Linked by a transfer"),
            format_phone(account.phone),
            format_amount(paid_amounts[account.id]),
            format_volume(owed_litres.get(account.id, ZERO)),
            format_time(account.created_at),
        ]
        for account in sorted(
            User.objects.filter(id__in=account_ids),
            key=lambda account: (account.id not in roles, account.created_at),
        )
    ]
    return Table(
        "Linked accounts", ["Account", "Role", "Phone", "Ever paid", "Owes", "Joined"], rows
    )

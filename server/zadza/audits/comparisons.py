"""Compares the ledger with the tables that it describes.

Each comparison is one SQL statement, so it sees one snapshot while the service keeps running.
"""

from collections.abc import Iterator
from typing import Any

from django.db.models import (
    Case,
    Count,
    DecimalField,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Sum,
    Value,
    When,
    Window,
)
from django.db.models.functions import Coalesce

from zadza.accounts.models import User
from zadza.common.quantities import ZERO
from zadza.credits.models import Credit
from zadza.ledger.dispensing import DISPENSED_LITRES, DISPENSING_KINDS
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import OPEN_STATUSES, Debt, FuelPass
from zadza.purchases.models import BankDeposit, Purchase, PurchaseStatus
from zadza.redemptions.models import IS_DISPENSED, HoldDecision, Redemption
from zadza.support.models import Payout, PayoutStatus
from zadza.support.tracing import REFUND_KINDS

MAX_DIFFERENCES_PER_COMPARISON = 20

RESERVATION_KINDS = [EntryKind.CREDIT_RESERVATION, EntryKind.CREDIT_RELEASE]
# Credit or litres of another grade that settled a debt.
IS_DEBT_PAYMENT = Q(kind=EntryKind.DEBT_PAYMENT)
IS_CHARGEBACK = Q(kind=EntryKind.CHARGEBACK)


def find_differences() -> list[str]:
    return [
        *_compare_balances(),
        *_compare_sources(),
        *_compare_payable_litres(),
        *_compare_support_records(),
        *_check_litre_totals(),
        *_check_cost_totals(),
    ]


def _compare_balances() -> Iterator[str]:
    passes = FuelPass.objects.all()
    open_litres = _select_when(Q(status__in=OPEN_STATUSES), "remaining_litres")
    yield from _compare_rows(
        "pass litres", passes, F("remaining_litres"), _sum_entries("litres", "pass_id")
    )
    yield from _compare_rows(
        "pass cost", passes, F("remaining_cost"), _sum_entries("cost", "pass_id")
    )
    yield from _compare_rows("closed pass litres", passes, F("remaining_litres"), open_litres)
    yield from _compare_rows(
        "credit",
        User.objects.all(),
        Coalesce("credit__balance", ZERO),
        _sum_entries("credit", "user_id"),
    )
    yield from _compare_rows(
        "deleted account credit", Credit.objects.filter(user__phone=None), F("balance"), Value(ZERO)
    )
    yield from _compare_rows(
        "debt",
        Debt.objects.all(),
        F("outstanding_litres"),
        _sum_entries("owed_litres", "reference_id", outer_field="reference_id"),
    )


def _compare_sources() -> Iterator[str]:
    purchases = Purchase.objects.all()
    is_paid = Q(status=PurchaseStatus.PAID)
    holds_credit = is_paid | Q(status=PurchaseStatus.PENDING)
    is_sale = Q(kind=EntryKind.SALE)
    for name, purchase_field, condition, ledger_value, entry_filter in [
        ("purchase litres", "litres", is_paid, F("litres"), is_sale),
        ("purchase amount", "amount", is_paid, F("cost"), is_sale),
        (
            "purchase credit",
            "credit_amount",
            holds_credit,
            -F("credit"),
            Q(kind__in=RESERVATION_KINDS),
        ),
    ]:
        actual = _select_when(condition, purchase_field)
        yield from _compare_rows(
            name, purchases, actual, _sum_entries(ledger_value, "reference_id", entry_filter)
        )
    yield from _compare_rows(
        "bank deposit",
        BankDeposit.objects.all(),
        _select_when(Q(reversed_at=None), "amount"),
        _sum_entries("credit", "reference_id", Q(kind=EntryKind.BANK_DEPOSIT)),
    )
    late_credit = _sum_entries("credit", "reference_id", Q(kind=EntryKind.LATE_PAYMENT))
    yield from _compare_rows("purchase late payment", purchases, F("credited_amount"), late_credit)
    yield from _compare_rows(
        "redemption litres",
        Redemption.objects.all(),
        _select_when(IS_DISPENSED, "litres"),
        _sum_entries(DISPENSED_LITRES, "reference_id", Q(kind__in=DISPENSING_KINDS)),
    )


def _compare_support_records() -> Iterator[str]:
    yield from _compare_rows(
        "chargeback litres",
        Purchase.objects.filter(chargeback__isnull=False),
        F("chargeback__voided_litres") + F("chargeback__owed_litres"),
        _sum_entries(F("owed_litres") - F("litres"), "reference_id", IS_CHARGEBACK),
    )
    is_returned = Q(status__in=[PayoutStatus.CANCELLED, PayoutStatus.DECLINED])
    is_payout = Q(kind__in=[EntryKind.PAYOUT, EntryKind.PAYOUT_RELEASE])
    yield from _compare_rows(
        "payout",
        Payout.objects.all(),
        _select_when(~is_returned, "amount"),
        _sum_entries(-F("credit"), "reference_id", is_payout),
    )


def _compare_payable_litres() -> Iterator[str]:
    """Beyond its allowance and Finance's approvals, a station is paid only for recovered litres."""
    unrecovered_litres = _sum_entries(F("owed_litres") + F("written_off_litres"), "reference_id")
    expected_litres = Case(
        When(~IS_DISPENSED, then=ZERO),
        When(hold_decision=HoldDecision.PAID, then="litres"),
        default=F("litres") - unrecovered_litres,
        output_field=DecimalField(),
    )
    paid_litres = F("payable_litres") - F("allowance_litres")
    yield from _compare_rows(
        "payable litres", Redemption.objects.all(), paid_litres, expected_litres
    )


def _check_litre_totals() -> Iterator[str]:
    for row in (
        LedgerEntry.objects.exclude(grade="")
        .values("grade")
        .annotate(
            sold=Sum("litres", filter=Q(kind=EntryKind.SALE), default=ZERO),
            owed=Sum("owed_litres"),
            written_off=Sum("written_off_litres"),
            settled=Sum(-F("owed_litres"), filter=IS_DEBT_PAYMENT, default=ZERO),
            exchanged=Sum(-F("litres"), filter=IS_DEBT_PAYMENT, default=ZERO),
            charged_back=Sum(F("owed_litres") - F("litres"), filter=IS_CHARGEBACK, default=ZERO),
            held=Sum("litres"),
            dispensed=Sum(DISPENSED_LITRES, filter=Q(kind__in=DISPENSING_KINDS), default=ZERO),
            expired=Sum(-F("litres"), filter=Q(kind=EntryKind.EXPIRY), default=ZERO),
            refunded=Sum(-F("litres"), filter=Q(kind__in=REFUND_KINDS), default=ZERO),
        )
    ):
        inflow = (
            row["sold"] - row["charged_back"] + row["owed"] + row["written_off"] + row["settled"]
        )
        outflow = (
            row["held"] + row["dispensed"] + row["expired"] + row["refunded"] + row["exchanged"]
        )
        if inflow != outflow:
            yield (
                f"{row['grade']}: sold - charged back + owed + written off + settled is "
                f"{inflow} L, but held + dispensed + expired + refunded + exchanged is {outflow} L"
            )


def _check_cost_totals() -> Iterator[str]:
    """Moving litres between passes, or cost into credit, neither creates nor destroys money."""
    neutral_kinds = [
        EntryKind.SPLIT,
        EntryKind.MERGE,
        EntryKind.TRANSFER,
        EntryKind.TRANSFER_RETURN,
        *REFUND_KINDS,
    ]
    totals = LedgerEntry.objects.filter(kind__in=neutral_kinds).values_list("kind")
    for kind, total in totals.annotate(total=Sum(F("cost") + F("credit"))):
        if total:
            yield f"{kind}: cost and credit sum to {total}, not 0"


def _compare_rows(name: str, rows: QuerySet[Any], actual: Any, expected: Any) -> Iterator[str]:
    differing_rows = rows.annotate(actual=actual, expected=expected).exclude(actual=F("expected"))
    values = differing_rows.values("pk", "actual", "expected", total_count=Window(Count("*")))
    listed_rows = list(values[:MAX_DIFFERENCES_PER_COMPARISON])
    if listed_rows and (total_count := listed_rows[0]["total_count"]) > len(listed_rows):
        yield f"{name}: {total_count} rows differ, of which {len(listed_rows)} are listed"
    for row in listed_rows:
        yield f"{name} of {row['pk']}: is {row['actual']}, expected {row['expected']}"


def _sum_entries(
    value: Any, key: str, condition: Q | None = None, *, outer_field: str = "pk"
) -> Coalesce:
    """Sum `value` over the ledger entries whose `key` equals the outer row's `outer_field`."""
    entries = LedgerEntry.objects.filter(condition or Q(), **{key: OuterRef(outer_field)})
    return Coalesce(Subquery(entries.values(key).annotate(total=Sum(value)).values("total")), ZERO)


def _select_when(condition: Q, field_name: str) -> Case:
    return Case(When(condition, then=field_name), default=ZERO, output_field=DecimalField())

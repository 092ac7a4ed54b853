"""The dashboard's counts of work that waits for an operator."""

from dataclasses import dataclass

from django.db.models import Count, Min, Q, Sum
from django.utils import timezone
from django.utils.timesince import timesince

from zadza.audits.models import LedgerAudit
from zadza.back_office import metrics
from zadza.back_office.presentation import (
    build_list_url,
    format_amount,
    format_time,
    format_volume,
)
from zadza.common.quantities import ZERO
from zadza.purchases.models import Purchase
from zadza.redemptions.models import (
    IS_AWAITING_REVIEW,
    IS_HELD,
    IS_OPEN_CONFLICT,
    Redemption,
    SyncRecord,
)
from zadza.settlements.models import AMOUNT_DUE, StationStatement
from zadza.support.models import IS_UNANSWERED, Case, Payout


@dataclass(frozen=True)
class Indicator:
    title: str
    value: object
    detail: str
    url: str
    needs_attention: bool


def list_shared_indicators() -> list[Indicator]:
    return [_build_case_indicator(), _build_conflict_indicator(), _build_payment_indicator()]


def list_finance_indicators() -> list[Indicator]:
    return [
        _build_hold_indicator(),
        _build_invalid_fill_indicator(),
        _build_payout_indicator(),
        _build_statement_indicator(),
        _build_audit_indicator(),
    ]


def _build_hold_indicator() -> Indicator:
    totals = Redemption.objects.filter(IS_HELD).aggregate(
        count=Count("*"), litres=Sum("held_litres", default=ZERO)
    )
    count = totals["count"]
    detail = f"{format_volume(totals['litres'])} not yet paid" if count else "Nothing is held"
    return Indicator(
        "Held fills", count, detail, build_list_url(Redemption, state="held"), count > 0
    )


def _build_invalid_fill_indicator() -> Indicator:
    count = SyncRecord.objects.filter(IS_AWAITING_REVIEW).count()
    detail = "Synced but not recorded" if count else "Nothing to review"
    url = build_list_url(SyncRecord, state="unreviewed")
    return Indicator("Invalid fills", count, detail, url, count > 0)


def _build_case_indicator() -> Indicator:
    totals = Case.objects.filter(IS_UNANSWERED).aggregate(count=Count("*"), time=Min("created_at"))
    count = totals["count"]
    detail = (
        f"Oldest: {timesince(totals['time'], timezone.now(), depth=1)}"
        if count
        else "Nobody is waiting"
    )
    url = build_list_url(Case, state="unanswered")
    return Indicator("Unanswered cases", count, detail, url, count > 0)


def _build_payout_indicator() -> Indicator:
    totals = Payout.objects.filter(metrics.build_due_payout_filter()).aggregate(
        count=Count("*"), amount=Sum("amount", default=ZERO)
    )
    count = totals["count"]
    detail = f"{format_amount(totals['amount'])} to send" if count else "Nothing to send"
    return Indicator("Payouts due", count, detail, build_list_url(Payout, state="due"), count > 0)


def _build_conflict_indicator() -> Indicator:
    totals = Redemption.objects.filter(IS_OPEN_CONFLICT).aggregate(
        count=Count("*"), litres=Sum("litres", default=ZERO)
    )
    count = totals["count"]
    detail = f"{format_volume(totals['litres'])} to decide" if count else "Nothing to decide"
    url = build_list_url(Redemption, state="open_conflict")
    return Indicator("Open conflicts", count, detail, url, count > 0)


def _build_payment_indicator() -> Indicator:
    count = Purchase.objects.filter(metrics.build_stuck_purchase_filter()).count()
    detail = "Overdue or in review" if count else "None overdue or in review"
    url = build_list_url(Purchase, state="stuck")
    return Indicator("Stuck payments", count, detail, url, count > 0)


def _build_statement_indicator() -> Indicator:
    statements = StationStatement.objects.filter(metrics.IS_UNPAID).annotate(balance=AMOUNT_DUE)
    totals = statements.aggregate(
        count=Count("*"),
        overdue_count=Count("id", filter=Q(balance__gt=0, due_on__lt=timezone.localdate())),
        payable=Sum("balance", filter=Q(balance__gt=0), default=ZERO),
        receivable=Sum("balance", filter=Q(balance__lt=0), default=ZERO),
    )
    detail = f"{format_amount(totals['payable'])} to pay"
    if totals["receivable"]:
        detail += f", {format_amount(-totals['receivable'])} owed to Zadza"
    if totals["overdue_count"]:
        detail += f", {totals['overdue_count']} overdue"
    url = build_list_url(StationStatement, state="unpaid")
    return Indicator("Unpaid statements", totals["count"], detail, url, totals["overdue_count"] > 0)


def _build_audit_indicator() -> Indicator:
    title, url = "Last ledger audit", build_list_url(LedgerAudit)
    audit = LedgerAudit.objects.order_by("created_at").last()
    if audit is None:
        return Indicator(title, "Not run yet", "It runs at 02:00", url, needs_attention=False)
    is_overdue = (timezone.now() - audit.created_at).days >= 2
    value = "Differs" if audit.differences else "Overdue" if is_overdue else "Balanced"
    return Indicator(title, value, format_time(audit.created_at), url, value != "Balanced")

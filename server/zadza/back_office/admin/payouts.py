from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Q
from django.utils import timezone
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_record_filter, build_state_filter
from zadza.back_office.admin.operations import Operation, OperationForm
from zadza.back_office.admin.tables import build_ledger_table, build_purchase_table
from zadza.back_office.metrics import build_due_payout_filter
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_phone,
    format_time,
    render_link,
    render_message,
    render_status,
)
from zadza.support.models import OPEN_PAYOUT_STATUSES, Payout, PayoutStatus
from zadza.support.payouts import (
    approve_payout,
    decline_payout,
    find_approval_obstacle,
    mark_payout_paid,
)

PAY_PAYOUTS = "support.change_payout"


class PayoutReferenceForm(OperationForm):
    reference = forms.CharField(
        label="Payment reference",
        max_length=64,
        help_text="The wallet’s reference for the transfer. The customer gets it by SMS.",
        widget=UnfoldAdminTextInputWidget,
    )


def _render_payout_status(payout: Payout) -> str:
    if payout.status == PayoutStatus.WAITING and payout.payable_from <= timezone.now():
        return render_status("Needs review")
    return render_status(payout.get_status_display())


@admin.register(Payout)
class PayoutAdmin(ReadOnlyAdmin):
    introduction = "Approve a payout, send the money from Zadza’s wallet, then mark it as paid."
    list_display = [
        build_column("Amount", lambda payout: format_amount(payout.amount)),
        build_column("Customer", lambda payout: render_link(payout.user)),
        build_column("Wallet", lambda payout: payout.get_method_display()),
        build_column("Status", _render_payout_status),
        build_column("Payable from", lambda payout: format_time(payout.payable_from)),
    ]
    list_filter = [
        build_record_filter("customer", "user", Customer),
        build_state_filter(
            due=("To approve or send", build_due_payout_filter),
            open=("Not paid yet", lambda: Q(status__in=OPEN_PAYOUT_STATUSES)),
            paid=("Paid", lambda: Q(status=PayoutStatus.PAID)),
        ),
    ]
    list_prefetch_related = ["user"]
    ordering = ["-created_at"]
    actions_detail = ["approve_payout", "mark_paid", "decline_payout"]

    def list_facts(self, payout: Payout) -> Facts:
        facts: Facts = {
            "Status": _render_payout_status(payout),
            "Customer": render_link(payout.user),
            "Amount": format_amount(payout.amount),
            "Wallet": payout.get_method_display(),
            "Requested": format_time(payout.created_at),
            "Payable from": format_time(payout.payable_from),
        }
        if payout.status in (PayoutStatus.APPROVED, PayoutStatus.PAID):
            facts["Wallet number"] = format_phone(payout.wallet_phone)
        if payout.status == PayoutStatus.PAID:
            facts["Payment reference"] = payout.payment_reference
        if payout.status == PayoutStatus.WAITING and (obstacle := find_approval_obstacle(payout)):
            facts["Not payable"] = render_message(obstacle)
        return facts

    def list_tables(self, request: Any, payout: Payout) -> list[Table]:
        return [build_purchase_table(payout.user), build_ledger_table(reference_id=payout.id)]

    @Operation(
        title="Approve payout",
        icon="check_circle",
        permission=PAY_PAYOUTS,
        explanation="The customer can no longer cancel, and you see the number to pay. Check their "
        "purchases first: a card payment can still be charged back.",
        is_available=lambda payout: payout.status == PayoutStatus.WAITING,
        url_path="approve",
    )
    def approve_payout(self, request: Any, payout: Payout, values: dict[str, Any]) -> str:
        approve_payout(payout.id)
        return "The payout is approved. Send the money, then mark it as paid."

    @Operation(
        title="Mark as paid",
        icon="paid",
        permission=PAY_PAYOUTS,
        explanation="Record a transfer that you have already made. This can’t be undone.",
        form_class=PayoutReferenceForm,
        is_available=lambda payout: payout.status == PayoutStatus.APPROVED,
    )
    def mark_paid(self, request: Any, payout: Payout, values: dict[str, Any]) -> str:
        mark_payout_paid(payout.id, reference=values["reference"])
        return "The payout is marked as paid."

    @Operation(
        title="Decline payout",
        icon="block",
        permission=PAY_PAYOUTS,
        explanation="The amount goes back to the customer’s credit, and they get an SMS. Decline "
        "an approved payout only if no money was sent.",
        is_available=lambda payout: payout.status in OPEN_PAYOUT_STATUSES,
        url_path="decline",
    )
    def decline_payout(self, request: Any, payout: Payout, values: dict[str, Any]) -> str:
        decline_payout(payout.id)
        return "The payout is declined."

from functools import partial
from typing import Any

from django.contrib import admin
from django.db import transaction
from django.db.models import Q

from zadza.back_office.admin.base import Facts, build_column
from zadza.back_office.admin.cases import build_subject_case_table
from zadza.back_office.admin.export_columns import PURCHASE_EXPORT
from zadza.back_office.admin.exports import ExportableAdmin
from zadza.back_office.admin.fields import DollarsField
from zadza.back_office.admin.filters import build_record_filter, build_state_filter
from zadza.back_office.admin.operations import Operation, OperationForm, ReasonForm
from zadza.back_office.admin.tables import (
    build_holding_table,
    build_ledger_table,
    format_order,
    format_payment_method,
    render_purchase_status,
)
from zadza.back_office.metrics import build_stuck_purchase_filter
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    EMPTY_VALUE,
    Table,
    format_amount,
    format_phone,
    format_price,
    format_time,
    format_volume,
    render_link,
)
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.providers.registry import list_configured_methods
from zadza.purchases.reconciliation.checks import query_payment_status
from zadza.purchases.reconciliation.failure_reasons import find_failure_reason
from zadza.purchases.reconciliation.unmatched_payments import approve_review, resolve_review
from zadza.support.chargebacks import can_charge_back, get_purchase_origin, record_chargeback
from zadza.support.models import Chargeback

IS_CHARGED_BACK = Q(chargeback__isnull=False)
# `status` lets the query use the index `unsuccessful_purchases`.
IS_CREDITED = Q(credited_amount__gt=0, status__in=[PurchaseStatus.FAILED, PurchaseStatus.EXPIRED])


class ReviewForm(ReasonForm):
    credit_amount = DollarsField(
        label="Credit in US dollars",
        max_digits=7,
        decimal_places=2,
        help_text="Enter 0 if the money went back to the buyer through the provider.",
    )
    field_order = ["credit_amount", "reason"]


def _build_status_filter(status: PurchaseStatus) -> Q:
    """Match the purchases that `render_purchase_status` labels with their stored `status`."""
    return Q(status=status, needs_review=False, credited_amount=0) & ~IS_CHARGED_BACK


def _can_query_provider(purchase: Purchase) -> bool:
    is_unsettled = purchase.is_chargeable and not purchase.is_payment_received
    return is_unsettled and purchase.method in list_configured_methods()


def _list_failure_facts(purchase: Purchase) -> Facts:
    """A decline that a payment followed is not that payment's failure."""
    facts: Facts = {}
    is_paid_after_decline = purchase.is_payment_received and purchase.provider_reason
    failure_reason = find_failure_reason(purchase)
    if failure_reason and (purchase.is_rejected or not is_paid_after_decline):
        facts["Failure"] = failure_reason.english
    if purchase.provider_reason:
        label = "Earlier decline" if is_paid_after_decline else "Provider’s reason"
        facts[label] = purchase.provider_reason
    return facts


def _list_chargeback_facts(chargeback: Chargeback) -> Facts:
    rows = [
        ("Litres voided", chargeback.voided_litres, format_volume),
        ("Litres made a debt", chargeback.owed_litres, format_volume),
        ("Taken from credit", chargeback.debited_amount, format_amount),
    ]
    return {label: format_value(value) for label, value, format_value in rows if value}


@admin.register(Purchase)
class PurchaseAdmin(ExportableAdmin):
    date_field = "created_at"
    date_label = "ordered"
    export = PURCHASE_EXPORT
    list_display = [
        build_column("Reference", lambda purchase: purchase.reference),
        build_column("Buyer", lambda purchase: render_link(purchase.user)),
        build_column("Fuel", format_order),
        build_column("Amount", lambda purchase: format_amount(purchase.amount)),
        build_column("Method", format_payment_method),
        build_column("Status", render_purchase_status),
        build_column("Ordered", lambda purchase: format_time(purchase.created_at)),
    ]
    list_filter = [
        build_record_filter("buyer", "user", Customer),
        build_state_filter(
            stuck=("Stuck", build_stuck_purchase_filter),
            **{
                status: (status.label, partial(_build_status_filter, status))
                for status in PurchaseStatus
            },
            credited=("Credited", lambda: IS_CREDITED & ~IS_CHARGED_BACK),
            charged_back=("Charged back", lambda: IS_CHARGED_BACK),
        ),
        "method",
    ]
    list_prefetch_related = ["user", "chargeback"]
    logged_facts = ["Status", "Litres voided", "Litres made a debt", "Taken from credit"]
    ordering = ["-created_at"]
    actions_detail = ["check_payment", "issue_pass", "close_review", "charge_back"]

    def list_facts(self, purchase: Purchase) -> Facts:
        facts: Facts = {
            "Status": render_purchase_status(purchase),
            "Buyer": render_link(purchase.user),
            "Fuel": f"{format_order(purchase)} at {format_price(purchase.price_per_litre)}",
            "Amount": format_amount(purchase.amount),
            "Method": format_payment_method(purchase),
            "Wallet": format_phone(purchase.wallet_phone),
            "Credit part": format_amount(purchase.credit_amount),
            "Provider’s reference": purchase.provider_ref or EMPTY_VALUE,
            "Provider last asked": format_time(purchase.queried_at),
            "Pass": render_link(purchase.fuel_pass),
            "Ordered": format_time(purchase.created_at),
        }
        facts |= _list_failure_facts(purchase)
        if purchase.fee_amount:
            facts["Provider’s fee"] = format_amount(purchase.fee_amount)
        if purchase.received_amount is not None:
            facts["Provider collected"] = f"{purchase.received_currency} {purchase.received_amount}"
        if purchase.credited_amount:
            facts["Added to credit"] = format_amount(purchase.credited_amount)
        if hasattr(purchase, "chargeback"):
            facts |= _list_chargeback_facts(purchase.chargeback)
        return facts

    def list_tables(self, request: Any, purchase: Purchase) -> list[Table]:
        has_holdings = purchase.fuel_pass_id and can_charge_back(purchase)
        return [
            *([build_holding_table(get_purchase_origin(purchase))] if has_holdings else []),
            build_subject_case_table(purchase),
            build_ledger_table(reference_id=purchase.id),
        ]

    @Operation(
        title="Check with provider",
        icon="sync",
        permission="purchases.view_purchase",
        explanation="Zadza asks the provider about this payment as soon as the provider allows. "
        "Nobody is charged twice.",
        form_class=OperationForm,
        is_available=_can_query_provider,
    )
    def check_payment(self, request: Any, purchase: Purchase, values: dict[str, Any]) -> str:
        # No network call may happen inside the operation's transaction.
        transaction.on_commit(lambda: query_payment_status(purchase))
        return "The query was requested. “Provider last asked” shows when it was sent."

    @Operation(
        title="Issue pass",
        icon="verified",
        permission="purchases.review_purchase",
        explanation="The provider flagged this payment, or didn’t say how much it collected. "
        "First check in its portal that the full amount arrived and is genuine.",
        is_available=lambda purchase: purchase.needs_review and purchase.is_pending,
    )
    def issue_pass(self, request: Any, purchase: Purchase, values: dict[str, Any]) -> str:
        purchase = approve_review(purchase)
        if purchase.delivery_batch_id:
            return f"The fuel was sent to {purchase.recipient_name}, at the order’s price."
        return "The pass was issued to the buyer, at the order’s price."

    @Operation(
        title="Close review",
        icon="task_alt",
        permission="purchases.review_purchase",
        explanation="The provider collected money that bought no pass and that couldn’t be "
        "credited automatically. Credit its value in dollars, or return it through the provider. "
        "An order that is still pending fails.",
        form_class=ReviewForm,
        is_available=lambda purchase: purchase.needs_review,
    )
    def close_review(self, request: Any, purchase: Purchase, values: dict[str, Any]) -> str:
        resolve_review(purchase, credit_amount=values["credit_amount"])
        return "The review is closed."

    @Operation(
        title="Record chargeback",
        icon="credit_card_off",
        permission="purchases.charge_back_purchase",
        explanation="Use this when the provider has taken the payment back. Its unused litres are "
        "voided, whoever holds them, any part that became credit is taken from the buyer’s "
        "credit, and the buyer owes the rest. This can’t be undone.",
        is_available=can_charge_back,
    )
    def charge_back(self, request: Any, purchase: Purchase, values: dict[str, Any]) -> str:
        record_chargeback(purchase.id)
        return "The chargeback is recorded."

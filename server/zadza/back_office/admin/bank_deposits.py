from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from unfold.widgets import UnfoldAdminDateWidget, UnfoldAdminTextInputWidget

from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.admin.fields import DollarsField
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.tables import build_ledger_table
from zadza.back_office.presentation import (
    Table,
    build_record_url,
    format_amount,
    format_time,
    render_link,
    render_status,
)
from zadza.common.errors import DomainError
from zadza.purchases.deposits.services import (
    confirm_deposit,
    find_depositor,
    normalize_bank_reference,
    require_new_deposit,
    reverse_deposit,
)
from zadza.purchases.models import BankDeposit

MIN_BANK_REFERENCE_LENGTH = 4


class DepositForm(forms.ModelForm):
    customer_reference = forms.CharField(
        label="Customer’s reference",
        help_text="The 8 characters that the customer quoted, such as 7K4M-Q2XH.",
        widget=UnfoldAdminTextInputWidget,
    )
    amount = DollarsField(
        label="Amount received (USD)", min_value=Decimal("0.01"), max_digits=9, decimal_places=2
    )
    bank_reference = forms.CharField(
        label="Bank’s transaction number",
        help_text="From the bank statement. Each can be confirmed only once.",
        max_length=64,
        widget=UnfoldAdminTextInputWidget,
    )
    received_on = forms.DateField(help_text="Day first.", widget=UnfoldAdminDateWidget)

    class Meta:
        model = BankDeposit
        fields = ["customer_reference", "amount", "bank_reference", "received_on"]

    def clean_customer_reference(self) -> str:
        user = find_depositor(self.cleaned_data["customer_reference"])
        if user is None:
            raise forms.ValidationError("No customer has this reference.")
        self.instance.user = user
        return self.cleaned_data["customer_reference"]

    def clean_bank_reference(self) -> str:
        bank_reference = normalize_bank_reference(self.cleaned_data["bank_reference"])
        if len(bank_reference) < MIN_BANK_REFERENCE_LENGTH:
            raise forms.ValidationError("Enter the whole number from the bank statement.")
        return bank_reference

    def clean_received_on(self) -> date:
        if self.cleaned_data["received_on"] > timezone.localdate():
            raise forms.ValidationError("Confirm a deposit only after it has arrived.")
        return self.cleaned_data["received_on"]

    def clean(self) -> dict[str, Any]:
        """The user's lock, taken here, lasts until the form's transaction has saved the deposit."""
        if not self.errors:
            try:
                require_new_deposit(
                    user_id=self.instance.user_id,
                    bank_reference=self.cleaned_data["bank_reference"],
                )
            except DomainError as error:
                raise forms.ValidationError(error.message) from None
        return self.cleaned_data


def _format_day(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def _render_deposit_status(deposit: BankDeposit) -> str:
    return render_status("Reversed" if deposit.reversed_at else "Credited")


@admin.register(BankDeposit)
class BankDepositAdmin(BaseAdmin):
    add_label = "Confirm a deposit"
    empty_title = "No deposits yet"
    introduction = "Bank transfers that Finance has found on the bank statement and credited."
    form = DepositForm
    list_display = [
        build_column("Transaction", lambda deposit: deposit.bank_reference),
        build_column("Customer", lambda deposit: render_link(deposit.user)),
        build_column("Amount", lambda deposit: format_amount(deposit.amount)),
        build_column("Received", lambda deposit: _format_day(deposit.received_on)),
        build_column("Status", _render_deposit_status),
    ]
    list_prefetch_related = ["user"]
    search_fields = ["bank_reference"]
    ordering = ["-created_at"]
    actions_detail = ["reverse_deposit"]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return ["amount"] if obj else DepositForm.Meta.fields

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        """`bank_reference` is stored without the punctuation that a bank statement prints."""
        bank_reference = normalize_bank_reference(search_term)
        return super().get_search_results(request, queryset, bank_reference or search_term)

    def list_facts(self, deposit: BankDeposit) -> Facts:
        return {
            "Status": _render_deposit_status(deposit),
            "Customer": render_link(deposit.user),
            "Amount": format_amount(deposit.amount),
            "Bank’s transaction number": deposit.bank_reference,
            "Received": _format_day(deposit.received_on),
            "Confirmed": format_time(deposit.created_at),
        }

    def list_tables(self, request: Any, deposit: BankDeposit) -> list[Table]:
        return [build_ledger_table(reference_id=deposit.id)]

    def save_model(self, request: HttpRequest, deposit: Any, form: Any, change: bool) -> None:
        confirm_deposit(deposit)

    def response_add(self, request: HttpRequest, deposit: Any) -> HttpResponse:
        messages.success(
            request,
            f"{format_amount(deposit.amount)}, received on {_format_day(deposit.received_on)}, "
            f"was added to the credit of {deposit.user}.",
        )
        return redirect(build_record_url(deposit))

    @Operation(
        title="Reverse deposit",
        icon="undo",
        permission="purchases.add_bankdeposit",
        explanation="For a deposit that was confirmed by mistake. The amount leaves the "
        "customer’s credit, they get an SMS, and the transaction can be confirmed again.",
        is_available=lambda deposit: deposit.reversed_at is None,
        url_path="reverse",
    )
    def reverse_deposit(self, request: Any, deposit: BankDeposit, values: dict[str, Any]) -> str:
        reverse_deposit(deposit)
        return "The deposit is reversed."

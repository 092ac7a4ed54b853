from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Q
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.accounts.locks import lock_users
from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation, ReasonForm
from zadza.back_office.log import describe_values
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    format_phone,
    format_time,
    render_link,
    render_status,
)
from zadza.common.errors import ConflictError
from zadza.common.phones import parse_phone
from zadza.profiles.models import ChangeStatus, ScheduledChange
from zadza.profiles.scheduled_changes import schedule_number_change, stop_change


class MobileNumberField(forms.CharField):
    widget = UnfoldAdminTextInputWidget

    def clean(self, value: Any) -> str:
        try:
            return parse_phone(super().clean(value))
        except ValueError as error:
            raise forms.ValidationError(str(error)) from None


class NumberChangeForm(ReasonForm):
    new_phone = MobileNumberField(label="New number")
    repeated_phone = MobileNumberField(
        label="Repeat the number", help_text="Whoever holds this number gets the account."
    )
    field_order = ["new_phone", "repeated_phone", "reason"]

    def clean_repeated_phone(self) -> str:
        phone = self.cleaned_data["repeated_phone"]
        if phone != self.cleaned_data.get("new_phone", phone):
            raise forms.ValidationError("The two numbers differ.")
        return phone

    def describe_values(self) -> str:
        """The log outlives an account, so it holds no number."""
        return describe_values({"Reason": self.cleaned_data["reason"]})


class NumberChangeMixin:
    """Adds `change_number` to the customer's page."""

    @Operation(
        title="Change number",
        icon="sim_card",
        permission="profiles.add_scheduledchange",
        explanation="For a lost SIM. First confirm who is asking, for example by their recent "
        "payments. The change waits 48 hours, in which the old number and every signed-in phone "
        "are told and can stop it.",
        form_class=NumberChangeForm,
        is_available=lambda customer: not customer.is_deleted,
    )
    def change_number(self, request: Any, customer: Customer, values: dict[str, Any]) -> str:
        change = schedule_number_change(customer.id, values["new_phone"])
        return f"The number is due to change on {format_time(change.due_at)}."


def _render_change_status(change: ScheduledChange) -> str:
    return render_status(change.get_status_display())


def build_change_table(customer: Customer) -> Table:
    rows = [
        [render_link(change), _render_change_status(change), format_time(change.due_at)]
        for change in customer.scheduled_changes.order_by("-created_at")[:TABLE_ROW_LIMIT]
    ]
    return Table("Account changes", ["Change", "Status", "Due"], rows)


@admin.register(ScheduledChange)
class ScheduledChangeAdmin(ReadOnlyAdmin):
    empty_title = "No account changes"
    introduction = (
        "Number changes that support started on a customer’s page, and deletions from the web "
        "page. Each waits 48 hours for an objection."
    )
    list_display = [
        build_column("Change", str),
        build_column("Customer", lambda change: render_link(change.user)),
        build_column("Status", _render_change_status),
        build_column("Due", lambda change: format_time(change.due_at)),
    ]
    list_filter = [
        build_state_filter(
            pending=("Pending", lambda: Q(status=ChangeStatus.PENDING)),
            objected=("Objected", lambda: Q(status=ChangeStatus.OBJECTED)),
        )
    ]
    list_prefetch_related = ["user"]
    ordering = ["-created_at"]
    actions_detail = ["cancel_change"]

    def list_facts(self, change: ScheduledChange) -> Facts:
        return {
            "Status": _render_change_status(change),
            "Customer": render_link(change.user),
            "Old number": format_phone(change.old_phone),
            "New number": format_phone(change.new_phone),
            "Asked for": format_time(change.created_at),
            "Due": format_time(change.due_at),
        }

    @Operation(
        title="Cancel change",
        icon="cancel",
        permission="profiles.add_scheduledchange",
        explanation="This change won’t be made. Use this when the customer objects by phone.",
        is_available=lambda change: change.status == ChangeStatus.PENDING,
        url_path="cancel",
    )
    def cancel_change(self, request: Any, change: ScheduledChange, values: dict[str, Any]) -> str:
        lock_users(change.user_id)
        change.refresh_from_db()
        if change.status != ChangeStatus.PENDING:
            raise ConflictError(
                "change_ended", "Nothing was done: this change is no longer pending."
            )
        stop_change(change, ChangeStatus.CANCELLED)
        return "The change is cancelled."

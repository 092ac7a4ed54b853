from typing import Any

from django.contrib import admin
from django.db.models import Q

from zadza.accounts.sessions import set_suspension
from zadza.back_office.admin.account_changes import NumberChangeMixin
from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.customer_tables import list_customer_tables
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_phone,
    format_time,
    render_link,
    render_status,
)
from zadza.common.quantities import ZERO
from zadza.credits.models import Credit
from zadza.passes.codes import replace_all_codes
from zadza.stations.attendants import remove_attendant


def _format_name(customer: Customer) -> str:
    return str(customer) if customer.is_deleted else customer.display_name or "No name"


def _render_account_status(customer: Customer) -> str:
    if customer.is_deleted:
        return render_status("Deleted")
    if customer.frozen_at:
        return render_status("Frozen by the customer")
    return render_status("Suspended" if customer.is_suspended else "Active")


@admin.register(Customer)
class CustomerAdmin(NumberChangeMixin, ReadOnlyAdmin):
    list_display = [
        build_column("Customer", _format_name),
        build_column("Phone", lambda customer: format_phone(customer.phone)),
        build_column("Attendant at", lambda customer: render_link(customer.station)),
        build_column("Status", _render_account_status),
        build_column("Joined", lambda customer: format_time(customer.created_at)),
    ]
    list_filter = [
        build_state_filter(
            suspended=("Suspended", lambda: Q(is_suspended=True)),
            attendant=("Attendant", lambda: Q(station__isnull=False)),
        )
    ]
    list_prefetch_related = ["station"]
    ordering = ["-created_at"]
    logged_facts = ["Status", "Attendant at"]
    actions_detail = [
        "change_number",
        "remove_from_station",
        "suspend_account",
        "reinstate_account",
    ]

    def get_log_name(self, customer: Customer) -> str:
        """The log outlives an account, so it holds no name or number."""
        return f"Customer {customer.id}"

    def list_facts(self, customer: Customer) -> Facts:
        credit = Credit.objects.filter(user_id=customer.id).first()
        return {
            "Status": _render_account_status(customer),
            "Name": _format_name(customer),
            "Phone": format_phone(customer.phone),
            "Credit": format_amount(credit.balance if credit else ZERO),
            "Attendant at": render_link(customer.station),
            "Language": customer.get_language_display(),
            "Signed-in devices": customer.sessions.count(),
            "Joined": format_time(customer.created_at),
        }

    def list_tables(self, request: Any, customer: Customer) -> list[Table]:
        return list_customer_tables(customer)

    @Operation(
        title="Suspend account",
        icon="block",
        permission="back_office.suspend_customer",
        explanation="The customer is signed out everywhere and can’t sign in. Every pass keeps its "
        "litres and gets a new code, so pumps refuse saved and shared codes once they connect.",
        is_available=lambda customer: not (customer.is_deleted or customer.is_suspended),
        url_path="suspend",
    )
    def suspend_account(self, request: Any, customer: Customer, values: dict[str, Any]) -> str:
        set_suspension(customer.id, is_suspended=True)
        replace_all_codes(customer.id)
        return "The account is suspended."

    @Operation(
        title="Reinstate account",
        icon="check_circle",
        permission="back_office.suspend_customer",
        explanation="Whoever gets the number’s next SMS code can then sign in and use the passes. "
        "After a freeze, first confirm who is asking, and that they hold the SIM. Passkeys and "
        "linked accounts are blocked until the customer adds them again.",
        is_available=lambda customer: customer.is_suspended,
        url_path="reinstate",
    )
    def reinstate_account(self, request: Any, customer: Customer, values: dict[str, Any]) -> str:
        set_suspension(customer.id, is_suspended=False)
        return "The account is active again."

    @Operation(
        title="Remove from station",
        icon="person_remove",
        permission="stations.manage_attendants",
        explanation="The attendant’s phone stops taking fills once it connects. Earlier fills "
        "still sync, and any that it records offline from now on become conflicts.",
        is_available=lambda customer: customer.station_id is not None,
    )
    def remove_from_station(self, request: Any, customer: Customer, values: dict[str, Any]) -> str:
        remove_attendant(customer.id)
        return "The attendant is removed from the station."

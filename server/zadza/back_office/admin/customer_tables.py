"""The tables of a customer's page."""

from dataclasses import replace

from django.utils import timezone

from zadza.back_office.admin.account_changes import build_change_table
from zadza.back_office.admin.cases import build_case_table
from zadza.back_office.admin.tables import (
    build_ledger_table,
    build_pass_table,
    build_purchase_table,
    build_redemption_table,
)
from zadza.back_office.admin.transfers import build_transfer_table
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    build_list_url,
    format_time,
    format_volume,
    render_link,
    render_status,
)
from zadza.passes.debts import list_outstanding_debts
from zadza.passes.models import FuelPass
from zadza.redemptions.models import Redemption
from zadza.support.models import Case, Payout
from zadza.transfers.models import Transfer


def list_customer_tables(customer: Customer) -> list[Table]:
    cases = customer.cases.select_related("owner").order_by("-created_at")[:TABLE_ROW_LIMIT]
    passes = customer.passes.order_by("-created_at")[:TABLE_ROW_LIMIT]
    pass_list_url = build_list_url(FuelPass, owner=customer.id)
    return [
        build_case_table(cases, build_list_url(Case, user=customer.id)),
        build_change_table(customer),
        _build_debt_table(customer),
        build_pass_table(
            "Passes", passes, "The customer holds no pass.", pass_list_url
        ).omit_column("Owner"),
        *_list_fill_tables(customer),
        build_purchase_table(customer),
        *_list_transfer_tables(customer),
        _build_payout_table(customer),
        _build_device_table(customer),
        build_ledger_table(user=customer.id),
    ]


def _list_fill_tables(customer: Customer) -> list[Table]:
    redemptions = Redemption.objects.filter(owner=customer)
    fill_table = build_redemption_table(redemptions, build_list_url(Redemption, owner=customer.id))
    conflict_table = build_redemption_table(
        redemptions.exclude(conflict_reason=""),
        build_list_url(Redemption, owner=customer.id, state="conflict"),
    )
    return [
        replace(conflict_table, title="Conflicts", empty_text="").omit_column("Owner"),
        fill_table.omit_column("Owner"),
    ]


def _list_transfer_tables(customer: Customer) -> list[Table]:
    return [
        build_transfer_table(
            title,
            Transfer.objects.filter(**{party: customer}),
            build_list_url(Transfer, **{party: customer.id}),
        )
        for title, party in [("Fuel sent", "sender"), ("Fuel received", "recipient")]
    ]


def _build_debt_table(customer: Customer) -> Table:
    rows = [
        [render_link(debt), format_volume(debt.litres), format_time(debt.created_at)]
        for debt in list_outstanding_debts(customer.id)[:TABLE_ROW_LIMIT]
    ]
    return Table("Debts", ["Debt", "Owed at first", "Since"], rows)


def _build_payout_table(customer: Customer) -> Table:
    rows = [
        [
            render_link(payout),
            render_status(payout.get_status_display()),
            format_time(payout.created_at),
        ]
        for payout in customer.payouts.order_by("-created_at")[:TABLE_ROW_LIMIT]
    ]
    list_url = build_list_url(Payout, user=customer.id)
    return Table("Payouts", ["Payout", "Status", "Requested"], rows, list_url=list_url)


def _build_device_table(customer: Customer) -> Table:
    rows = [
        [
            session.device_name or "Unnamed phone",
            session.get_sign_in_method_display(),
            format_time(session.created_at),
            # `renewed_at` is the first request of the latest day of use, so its time is omitted.
            f"{timezone.localdate(session.renewed_at):%-d %b %Y}",
        ]
        for session in customer.sessions.order_by("-created_at")[:TABLE_ROW_LIMIT]
    ]
    return Table(
        "Devices", ["Device", "Method", "Signed in", "Last used"], rows, "No phone is signed in."
    )

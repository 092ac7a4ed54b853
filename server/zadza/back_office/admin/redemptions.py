from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Q
from unfold.widgets import UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column, build_state_filter
from zadza.back_office.admin.operations import Operation, ReasonForm
from zadza.back_office.admin.tables import build_ledger_table, render_redemption_status
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_price,
    format_time,
    format_volume,
    render_link,
)
from zadza.common.choices import Grade
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import (
    IS_OPEN_CONFLICT,
    IS_PAYABLE,
    Redemption,
    RedemptionStatus,
    Resolution,
)
from zadza.redemptions.reversals import reverse_redemption


class ResolutionForm(ReasonForm):
    resolution = forms.ChoiceField(
        label="Decision",
        choices=[
            (Resolution.CHARGED, "Charge the owner and pay the station"),
            (Resolution.WRITTEN_OFF, "Write it off and pay the station"),
            (Resolution.DECLINED, "Decline to pay the station"),
        ],
        widget=UnfoldAdminRadioSelectWidget,
    )
    grade = forms.ChoiceField(
        label="Grade dispensed",
        choices=[("", "Choose a grade"), *Grade.choices],
        required=False,
        help_text="The code was unreadable, so paying the station needs the grade.",
        widget=UnfoldAdminSelectWidget,
    )
    field_order = ["resolution", "grade", "reason"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.record.grade:
            del self.fields["grade"]


@admin.register(Redemption)
class RedemptionAdmin(ReadOnlyAdmin):
    list_display = [
        build_column("Fill", str),
        build_column("Station", lambda redemption: render_link(redemption.station)),
        build_column("Owner", lambda redemption: render_link(redemption.owner)),
        "mode",
        build_column("Status", render_redemption_status),
        build_column("Dispensed", lambda redemption: format_time(redemption.redeemed_at)),
    ]
    list_filter = [
        build_state_filter(
            open_conflict=("Open conflict", lambda: IS_OPEN_CONFLICT),
            payable=("Payable to the station", lambda: IS_PAYABLE),
            reversed=("Reversed", lambda: Q(status=RedemptionStatus.REVERSED)),
        ),
        "mode",
        "grade",
    ]
    list_prefetch_related = ["station", "owner"]
    ordering = ["-synced_at"]
    actions_detail = ["resolve", "reverse"]

    def list_facts(self, redemption: Redemption) -> Facts:
        facts: Facts = {
            "Status": render_redemption_status(redemption),
            "Station": render_link(redemption.station),
            "Attendant": render_link(redemption.attendant),
            "Owner": render_link(redemption.owner),
            "Pass": render_link(redemption.fuel_pass),
            "Price per litre": format_price(redemption.price_per_litre),
            f"Dispensed {redemption.mode}": format_time(redemption.redeemed_at),
            "Recorded": format_time(redemption.synced_at),
        }
        if redemption.conflict_reason:
            facts["Conflict"] = redemption.get_conflict_reason_display()
        return facts

    def list_tables(self, request: Any, redemption: Redemption) -> list[Table]:
        rows = [
            [render_link(line.statement), format_volume(line.litres), format_amount(line.amount)]
            for line in redemption.statement_lines.select_related("statement__station").order_by(
                "id"
            )
            if request.user.has_perm("settlements.view_statement")
        ]
        return [
            Table("Statements", ["Statement", "Litres", "Amount"], rows),
            build_ledger_table(reference_id=redemption.id),
        ]

    @Operation(
        title="Resolve conflict",
        icon="gavel",
        permission="redemptions.resolve_redemption",
        explanation="Charging takes the litres from the owner’s passes, now or when they next get "
        "fuel. A station that is paid has the fill in its next statement.",
        form_class=ResolutionForm,
        is_available=lambda redemption: redemption.is_open_conflict,
    )
    def resolve(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        resolve_conflict(
            redemption.id, Resolution(values["resolution"]), grade=values.get("grade", "")
        )
        return "The conflict is resolved."

    @Operation(
        title="Reverse fill",
        icon="undo",
        permission="redemptions.reverse_redemption",
        explanation="The owner gets back any litres that they were charged, and the station isn’t "
        "paid. If a statement already lists the fill, the next one deducts it.",
        is_available=lambda redemption: redemption.status != RedemptionStatus.REVERSED,
    )
    def reverse(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        reverse_redemption(redemption.id)
        return "The fill is reversed."

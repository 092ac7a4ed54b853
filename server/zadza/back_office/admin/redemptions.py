from typing import Any, cast

from django import forms
from django.contrib import admin
from django.db.models import Q
from unfold.widgets import UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from zadza.back_office.admin.base import Facts, build_column
from zadza.back_office.admin.cases import build_subject_case_table
from zadza.back_office.admin.export_columns import REDEMPTION_EXPORT
from zadza.back_office.admin.exports import ExportableAdmin
from zadza.back_office.admin.filters import build_record_filter, build_state_filter
from zadza.back_office.admin.operations import Operation, ReasonForm
from zadza.back_office.admin.tables import build_ledger_table, render_redemption_status
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_price,
    format_time,
    format_volume,
    render_link,
)
from zadza.common.choices import Grade
from zadza.passes.models import CodeRevocation, FuelPass, RevocationReason
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import (
    IS_OPEN_CONFLICT,
    IS_PAYABLE,
    ConflictReason,
    Redemption,
    RedemptionStatus,
    Resolution,
)
from zadza.redemptions.reversals import reverse_redemption
from zadza.stations.models import Station

CHARGE_CHOICE = (Resolution.CHARGED, "Charge the owner and pay the station")
UNCHARGED_CHOICES = [
    (Resolution.WRITTEN_OFF, "Write it off and pay the station"),
    (Resolution.DECLINED, "Decline to pay the station"),
]
REVERSAL_EXPLANATION = (
    "The owner gets back any litres that they were charged, and the station isn’t paid. If a "
    "statement already lists the fill, the next one deducts it."
)
REVOCATION_LABELS: dict[str, str] = {
    RevocationReason.CLOSED: "The pass was closed",
    RevocationReason.DRIVER_CHANGE: "Its driver changed",
    RevocationReason.OWNER_REQUEST: "The owner asked for a new code",
    RevocationReason.SUSPENSION: "Zadza suspended the owner",
    RevocationReason.TRANSFER: "The owner sent the pass",
}


class ResolutionForm(ReasonForm):
    resolution = forms.ChoiceField(
        label="Decision",
        choices=[CHARGE_CHOICE, *UNCHARGED_CHOICES],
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
        if self.record.owner is None or self.record.owner.is_deleted:
            cast(forms.ChoiceField, self.fields["resolution"]).choices = UNCHARGED_CHOICES


@admin.register(Redemption)
class RedemptionAdmin(ExportableAdmin):
    date_field = "synced_at"
    date_label = "recorded"
    export = REDEMPTION_EXPORT
    list_display = [
        build_column("Fill", str),
        build_column("Station", lambda redemption: render_link(redemption.station)),
        build_column("Owner", lambda redemption: render_link(redemption.owner)),
        build_column("Mode", lambda redemption: redemption.get_mode_display()),
        build_column("Status", render_redemption_status),
        build_column("Dispensed", lambda redemption: format_time(redemption.redeemed_at)),
    ]
    list_filter = [
        build_record_filter("station", "station", Station),
        build_record_filter("owner", "owner", Customer),
        build_record_filter("attendant", "attendant", Customer),
        build_record_filter("pass", "fuel_pass", FuelPass),
        build_state_filter(
            open_conflict=("Open conflict", lambda: IS_OPEN_CONFLICT),
            conflict=("Any conflict", lambda: ~Q(conflict_reason="")),
            payable=("Payable to the station", lambda: IS_PAYABLE),
            reversed=("Reversed", lambda: Q(status=RedemptionStatus.REVERSED)),
        ),
        "mode",
        "grade",
    ]
    list_prefetch_related = ["station", "owner"]
    ordering = ["-synced_at"]
    actions_detail = ["resolve", "reverse", "reverse_conflict"]

    def list_facts(self, redemption: Redemption) -> Facts:
        facts: Facts = {"Status": render_redemption_status(redemption)}
        if redemption.conflict_reason:
            facts["Conflict"] = redemption.get_conflict_reason_display()
        if redemption.conflict_reason in (
            ConflictReason.REFUSED_ONLINE,
            ConflictReason.CODE_REPLACED,
        ):
            facts |= _list_revocation_facts(redemption)
        return {
            **facts,
            "Fuel": str(redemption),
            "Station": render_link(redemption.station),
            "Attendant": render_link(redemption.attendant),
            "Owner": render_link(redemption.owner),
            "Pass": render_link(redemption.fuel_pass),
            "Price per litre": format_price(redemption.price_per_litre),
            f"Dispensed {redemption.mode}": format_time(redemption.redeemed_at),
            "Recorded": format_time(redemption.synced_at),
        }

    def list_tables(self, request: Any, redemption: Redemption) -> list[Table]:
        can_view_statements = request.user.has_perm("settlements.view_stationstatement")
        return [
            *([_build_statement_table(redemption)] if can_view_statements else []),
            build_subject_case_table(redemption),
            build_ledger_table(reference_id=redemption.id),
        ]

    @Operation(
        title="Resolve conflict",
        icon="gavel",
        permission="redemptions.resolve_redemption",
        explanation="Charging takes the litres from the owner’s passes, now or when they next get "
        "fuel. If you pay the station, the fill goes on its next statement.",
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
        explanation=REVERSAL_EXPLANATION,
        is_available=lambda redemption: redemption.status == RedemptionStatus.ACCEPTED,
    )
    def reverse(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        reverse_redemption(redemption.id)
        return "The fill is reversed."

    @Operation(
        title="Reverse conflict",
        icon="undo",
        permission="redemptions.resolve_redemption",
        explanation=REVERSAL_EXPLANATION,
        is_available=lambda redemption: redemption.status == RedemptionStatus.REJECTED_CONFLICT,
    )
    def reverse_conflict(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        reverse_redemption(redemption.id)
        return "The fill is reversed."


def _list_revocation_facts(redemption: Redemption) -> Facts:
    """The time tells a code that was replaced during the fill from one that was already stolen."""
    revocations = CodeRevocation.objects.filter(
        fuel_pass=redemption.fuel_pass, owner=redemption.owner, revoked_at__lte=redemption.synced_at
    )
    revocation = revocations.order_by("revoked_at").last()
    if revocation is None:
        return {}
    label = REVOCATION_LABELS[revocation.reason]
    return {"Last code change": f"{label}, {format_time(revocation.revoked_at)}"}


def _build_statement_table(redemption: Redemption) -> Table:
    rows = [
        [render_link(line.statement), format_volume(line.litres), format_amount(line.net_amount)]
        for line in redemption.statement_lines.select_related("statement__station").order_by("id")
    ]
    return Table("Statements", ["Statement", "Litres", "Amount"], rows)

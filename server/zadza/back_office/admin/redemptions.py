from typing import Any

from django.contrib import admin
from django.db.models import Q

from zadza.back_office.admin.base import Facts, build_column
from zadza.back_office.admin.cases import build_subject_case_table
from zadza.back_office.admin.export_columns import REDEMPTION_EXPORT
from zadza.back_office.admin.exports import ExportableAdmin
from zadza.back_office.admin.filters import build_record_filter, build_state_filter
from zadza.back_office.admin.held_fills import list_review_tables
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.redemption_forms import (
    CorrectionForm,
    HoldDecisionForm,
    ResolutionForm,
)
from zadza.back_office.admin.tables import build_ledger_table, render_redemption_status
from zadza.back_office.metrics import build_unrecovered_fill_filter
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    Table,
    format_amount,
    format_price,
    format_time,
    format_volume,
    render_link,
)
from zadza.passes.models import CodeRevocation, FuelPass, RevocationReason
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.holds import decide_hold
from zadza.redemptions.models import (
    IS_HELD,
    IS_OPEN_CONFLICT,
    IS_PAYABLE,
    ConflictReason,
    HoldDecision,
    Redemption,
    RedemptionStatus,
    Resolution,
)
from zadza.redemptions.reversals import reverse_redemption
from zadza.redemptions.station_outcomes import mail_outcome
from zadza.stations.models import Station

RESOLVE_REDEMPTION = "redemptions.resolve_redemption"
REVOCATION_LABELS: dict[str, str] = {
    RevocationReason.CLOSED: "The pass was closed",
    RevocationReason.DRIVER_CHANGE: "Its driver changed",
    RevocationReason.OWNER_REQUEST: "The owner asked for a new code",
    RevocationReason.SUSPENSION: "The owner’s account was suspended or frozen",
    RevocationReason.TRANSFER: "The owner sent the pass",
}


def _get_change_permission(redemption: Redemption) -> str:
    """Changing a conflict would end or overturn a decision, so it needs the same role."""
    return RESOLVE_REDEMPTION if redemption.conflict_reason else "redemptions.reverse_redemption"


def _is_standing(redemption: Redemption) -> bool:
    return redemption.status != RedemptionStatus.REVERSED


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
            held=("Held", lambda: IS_HELD),
            unrecovered=("Owner still owes", build_unrecovered_fill_filter),
            conflict=("Any conflict", lambda: ~Q(conflict_reason="")),
            payable=("Payable to the station", lambda: IS_PAYABLE),
            reversed=("Reversed", lambda: Q(status=RedemptionStatus.REVERSED)),
        ),
        "mode",
        "grade",
    ]
    list_prefetch_related = ["station", "owner"]
    ordering = ["-synced_at"]
    logged_facts = ["Status", "Fuel", "Payable to the station"]
    actions_detail = ["resolve_conflict", "decide_hold", "correct_redemption", "reverse_redemption"]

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
            "Payable to the station": format_volume(redemption.payable_litres),
            **({"Held": format_volume(redemption.held_litres)} if redemption.held_litres else {}),
            "Reference": redemption.reference,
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
        needs_decision = redemption.is_open_conflict or redemption.held_litres
        return [
            *(list_review_tables(redemption) if needs_decision else []),
            *([_build_statement_table(redemption)] if can_view_statements else []),
            build_subject_case_table(redemption),
            build_ledger_table(reference_id=redemption.id),
        ]

    @Operation(
        title="Resolve conflict",
        icon="gavel",
        permission=RESOLVE_REDEMPTION,
        explanation="Charging takes the litres from what the owner has, now or when they next get "
        "any. If you pay the station, the fill goes on its statement for this week.",
        form_class=ResolutionForm,
        is_available=lambda redemption: redemption.is_open_conflict,
        url_path="resolve",
    )
    def resolve_conflict(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        resolve_conflict(
            redemption.id, Resolution(values["resolution"]), grade=values.get("grade", "")
        )
        return "The conflict is resolved."

    @Operation(
        title="Decide on held litres",
        icon="gavel",
        permission=RESOLVE_REDEMPTION,
        explanation="These litres were not recovered from the owner, and were over the station’s "
        "weekly allowance. Without a decision, only recovered ones are paid. The station is told.",
        form_class=HoldDecisionForm,
        is_available=lambda redemption: redemption.held_litres > 0,
        url_path="decide",
    )
    def decide_hold(self, request: Any, redemption: Redemption, values: dict[str, Any]) -> str:
        redemption = decide_hold(redemption.id, HoldDecision(values["decision"]))
        litres = format_volume(redemption.payable_litres)
        return f"{litres} of this fill are payable to the station."

    @Operation(
        title="Correct litres",
        icon="edit",
        permission=_get_change_permission,
        explanation="The new litres replace the old ones in any charge to the owner and payment to "
        "the station. Litres that the pass can’t cover become a debt, and can be held until they "
        "are recovered. An open conflict stays open.",
        form_class=CorrectionForm,
        is_available=_is_standing,
        url_path="correct",
    )
    def correct_redemption(
        self, request: Any, redemption: Redemption, values: dict[str, Any]
    ) -> str:
        redemption = correct_redemption(redemption.id, values["litres"])
        mail_outcome(redemption)
        return f"The fill is now {format_volume(redemption.litres)}."

    @Operation(
        title="Reverse fill",
        icon="undo",
        permission=_get_change_permission,
        explanation="The owner gets back what they were charged, unless their account is deleted. "
        "The station isn’t paid: if an earlier statement lists the fill, this week’s deducts it.",
        is_available=_is_standing,
        url_path="reverse",
    )
    def reverse_redemption(
        self, request: Any, redemption: Redemption, values: dict[str, Any]
    ) -> str:
        mail_outcome(reverse_redemption(redemption.id))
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

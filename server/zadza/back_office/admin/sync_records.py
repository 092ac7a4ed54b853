import json
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation
from zadza.back_office.admin.redemption_forms import DispensedLitresForm
from zadza.back_office.presentation import format_time, render_link, render_message, render_status
from zadza.redemptions.models import IS_AWAITING_REVIEW, SyncRecord
from zadza.redemptions.sync_records import dismiss_record, find_record_attendant, record_as_conflict


def _format_fields(text: str) -> str:
    """Write a JSON object as one line for each field. Any other text stays as it is."""
    if not text.startswith("{"):
        return text
    lines = (
        f"{name}: {' '.join(map(str, value)) if isinstance(value, list) else value}"
        for name, value in json.loads(text).items()
    )
    return "\n".join(lines).encode(errors="replace").decode()


def _render_review_status(record: SyncRecord) -> str:
    return render_status("Reviewed" if record.reviewed_at else "Needs review")


@admin.register(SyncRecord)
class SyncRecordAdmin(ReadOnlyAdmin):
    empty_title = "No phone has sent an invalid fill"
    introduction = "An attendant’s phone sent these, and none could be recorded as a fill."
    list_display = [
        build_column("Received", lambda record: format_time(record.received_at)),
        build_column("Station", lambda record: render_link(record.station)),
        build_column("Synced by", lambda record: render_link(record.uploaded_by)),
        build_column("Problem", lambda record: _format_fields(record.error)),
        build_column("Status", _render_review_status),
    ]
    list_filter = [build_state_filter(unreviewed=("Needs review", lambda: IS_AWAITING_REVIEW))]
    list_prefetch_related = ["station", "uploaded_by"]
    ordering = ["-received_at"]
    actions_detail = ["record_conflict", "dismiss_record"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[SyncRecord]:
        return super().get_queryset(request).exclude(error="")

    def get_record_title(self, record: SyncRecord) -> str:
        return f"Invalid fill at {record.station}"

    def list_facts(self, record: SyncRecord) -> Facts:
        return {
            "Status": _render_review_status(record),
            "Station": render_link(record.station),
            "Attendant": render_link(find_record_attendant(record)),
            "Synced by": render_link(record.uploaded_by),
            "Received": format_time(record.received_at),
            "Problem": render_message(_format_fields(record.error)),
            "Sent, without the pass’s code": render_message(_format_fields(record.masked_payload)),
        }

    @Operation(
        title="Record as a conflict",
        icon="local_gas_station",
        permission="redemptions.resolve_redemption",
        explanation="Use this if the station shows that fuel was dispensed. It becomes an open "
        "conflict with no owner, where you decide whether the station is paid.",
        form_class=DispensedLitresForm,
        is_available=lambda record: record.reviewed_at is None,
    )
    def record_conflict(self, request: Any, record: SyncRecord, values: dict[str, Any]) -> str:
        redemption = record_as_conflict(record.id, values["litres"])
        return format_html("Now {}.", render_link(redemption, "resolve the conflict"))

    @Operation(
        title="Dismiss",
        icon="task_alt",
        permission="redemptions.resolve_redemption",
        explanation="Use this if no fuel was dispensed, or another fill records it. Nobody is "
        "charged or paid, and the station is told.",
        is_available=lambda record: record.reviewed_at is None,
        url_path="dismiss",
    )
    def dismiss_record(self, request: Any, record: SyncRecord, values: dict[str, Any]) -> str:
        dismiss_record(record.id)
        return "The record is dismissed."

from functools import partial
from typing import Any

from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils.html import format_html

from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.admin.filters import build_state_filter
from zadza.back_office.admin.operations import Operation, OperationForm
from zadza.back_office.admin.station_form import StationForm
from zadza.back_office.admin.station_import.views import import_stations
from zadza.back_office.admin.station_managers import (
    MANAGE_ATTENDANTS,
    StationManagerOperations,
    build_manager_table,
)
from zadza.back_office.admin.tables import build_redemption_table
from zadza.back_office.presentation import (
    Table,
    build_list_url,
    build_record_url,
    format_phone,
    format_time,
    format_volume,
    render_anchor,
    render_link,
    render_status,
)
from zadza.common.choices import Grade
from zadza.common.crockford import format_code
from zadza.redemptions.models import Redemption
from zadza.stations.attendants import create_invite, list_open_invites
from zadza.stations.manager_events import notify_managers
from zadza.stations.managers import cancel_open_invites
from zadza.stations.models import Station
from zadza.stations.positions import Position


def _format_hours(station: Station) -> str:
    if station.opens_at is None:
        return "24 hours"
    return f"{station.opens_at:%H:%M} to {station.closes_at:%H:%M}"


def _format_grades(station: Station) -> str:
    return ", ".join(grade.label for grade in Grade if grade in station.grades) or "None"


def _render_station_status(station: Station) -> str:
    return render_status("Active" if station.active else "Inactive")


@admin.register(Station)
class StationAdmin(StationManagerOperations, BaseAdmin):
    add_label = "Add station"
    can_import = True
    form = StationForm
    fieldsets = [
        (
            "Station",
            {"fields": ["name", "brand", "town", "address", "phone", "position", "active"]},
        ),
        ("Forecourt", {"fields": [("opens_at", "closes_at"), "grades"]}),
        ("Settlement", {"fields": ["contact_email", "max_unsynced_litres"]}),
    ]
    list_display = [
        build_column("Name", lambda station: station.name),
        build_column("Town", lambda station: station.town),
        build_column("Hours", _format_hours),
        build_column("In stock", _format_grades),
        build_column("Attendants", lambda station: station.attendant_count),
        build_column("Status", _render_station_status),
    ]
    list_filter = [
        build_state_filter(
            active=("Active", lambda: Q(active=True)),
            inactive=("Inactive", lambda: Q(active=False)),
        ),
        "town",
    ]
    ordering = ["name"]
    search_fields = ["name", "town"]
    search_help_text = "Name or town"
    actions_detail = [
        "invite_attendant",
        "cancel_invites",
        "add_station_manager",
        "remove_station_manager",
    ]

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(partial(import_stations, self))
        return [path("import/", view, name="stations_station_import"), *super().get_urls()]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Station]:
        return super().get_queryset(request).annotate(attendant_count=Count("attendants"))

    def save_model(self, request: Any, station: Station, form: Any, change: bool) -> None:
        super().save_model(request, station, form, change)
        notify_managers(station.id)

    def list_facts(self, station: Station) -> Facts:
        return {
            "Status": _render_station_status(station),
            "Address": f"{station.address}, {station.town}",
            "Phone": format_phone(station.phone) if station.phone else "None",
            "Position": Position(station.lat, station.lng),
            "Hours": _format_hours(station),
            "In stock": _format_grades(station),
            "Contact email": station.contact_email,
            "Offline limit": format_volume(station.max_unsynced_litres),
        }

    def list_tables(self, request: Any, station: Station) -> list[Table]:
        can_manage = request.user.has_perm(MANAGE_ATTENDANTS)
        return [
            build_manager_table(station),
            _build_attendant_table(station, can_manage=can_manage),
            *([_build_invite_table(station)] if can_manage else []),
            build_redemption_table(
                station.redemptions.all(), build_list_url(Redemption, station=station.id)
            ).omit_column("Station"),
        ]

    @Operation(
        title="Create invite code",
        icon="person_add",
        permission=MANAGE_ATTENDANTS,
        explanation="The code links one attendant to this station, and lasts 7 days. They enter it "
        "in the app under Profile, Attendant mode.",
        form_class=OperationForm,
        is_available=lambda station: station.active,
    )
    def invite_attendant(self, request: Any, station: Station, values: dict[str, Any]) -> str:
        return f"The invite code is {format_code(create_invite(station).code)}."

    @Operation(
        title="Cancel invite codes",
        icon="cancel",
        permission=MANAGE_ATTENDANTS,
        explanation="Every unused invite code of this station stops working.",
        is_available=lambda station: list_open_invites(station.id).exists(),
    )
    def cancel_invites(self, request: Any, station: Station, values: dict[str, Any]) -> str:
        cancel_open_invites(station.id)
        return "The unused invite codes are cancelled."


def _build_attendant_table(station: Station, *, can_manage: bool) -> Table:
    rows = [
        [
            render_link(assignment.user),
            format_phone(assignment.user.phone),
            format_time(assignment.created_at),
            render_anchor(build_record_url(assignment.user, "remove_from_station"), "Remove"),
        ]
        for assignment in station.assignments.filter(ended_at=None).select_related("user")
    ]
    headers = ["Attendant", "Phone", "Since", "Action"]
    table = Table("Attendants", headers, rows, "No attendants yet. An invite code links one.")
    return table if can_manage else table.omit_column("Action")


def _build_invite_table(station: Station) -> Table:
    rows = [
        [
            format_html('<code class="invite-code">{}</code>', format_code(invite.code)),
            format_time(invite.expires_at),
        ]
        for invite in list_open_invites(station.id).order_by("-created_at")
    ]
    return Table("Unused invite codes", ["Code", "Expires"], rows)

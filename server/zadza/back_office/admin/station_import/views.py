"""Upload, preview, and then save every row or none."""

import hashlib
from collections import Counter
from collections.abc import Sequence
from typing import Any

from django import forms
from django.contrib import messages
from django.core import signing
from django.core.exceptions import PermissionDenied
from django.db import connection, transaction
from django.http import HttpResponse
from django.shortcuts import redirect, render
from unfold.widgets import UnfoldAdminFileFieldWidget

from zadza.back_office.admin.station_import.parsing import StationRow, StationSheet, parse_sheet
from zadza.back_office.admin.station_import.planning import PlannedRow, plan_import
from zadza.back_office.presentation import Table, build_list_url, render_status
from zadza.common.errors import DomainError
from zadza.common.spreadsheets import CSV_CONTENT_TYPE, build_csv
from zadza.stations.manager_events import notify_managers
from zadza.stations.models import Station

MAX_FILE_BYTES = 1024 * 1024
SIGNING_SALT = "station-import"
TEMPLATE_HEADINGS = [
    "Name",
    "Town",
    "Brand",
    "Address",
    "Phone",
    "Position",
    "Opens",
    "Closes",
    "Grades",
    "Contact email",
    "Offline limit",
    "Active",
]


class UploadForm(forms.Form):
    file = forms.FileField(
        label="Spreadsheet",
        help_text="An Excel (.xlsx) or CSV file of up to 500 stations.",
        widget=UnfoldAdminFileFieldWidget({"accept": ".xlsx,.csv,.tsv,.txt"}),
    )

    def clean_file(self) -> StationSheet:
        file = self.cleaned_data["file"]
        if file.size > MAX_FILE_BYTES:
            raise forms.ValidationError("That file is over 1 MB. Keep only the stations in it.")
        try:
            return parse_sheet(file.name, file.read())
        except DomainError as error:
            raise forms.ValidationError(error.message) from None


def import_stations(model_admin: Any, request: Any) -> HttpResponse:
    if not request.user.has_perms(["stations.add_station", "stations.change_station"]):
        raise PermissionDenied
    if "template" in request.GET:
        headers = {"Content-Disposition": 'attachment; filename="zadza-stations.csv"'}
        return HttpResponse(build_csv(TEMPLATE_HEADINGS, []), CSV_CONTENT_TYPE, headers=headers)
    if "previewed_rows" in request.POST:
        return _save_previewed_rows(model_admin, request)
    form = UploadForm(request.POST, request.FILES) if request.method == "POST" else UploadForm()
    if form.is_valid():
        return _render_preview(model_admin, request, form.cleaned_data["file"])
    return _render_page(model_admin, request, "upload", form=form)


@transaction.atomic
def _save_previewed_rows(model_admin: Any, request: Any) -> HttpResponse:
    try:
        rows, previewed_digest = signing.loads(request.POST["previewed_rows"], salt=SIGNING_SALT)
    except signing.BadSignature:
        raise PermissionDenied from None
    sheet = StationSheet([StationRow(*row) for row in rows], ignored_headings=[])
    with connection.cursor() as cursor:
        # Only other changes to stations wait: this mode lets a fill reference its station.
        cursor.execute(f"LOCK TABLE {Station._meta.db_table} IN SHARE ROW EXCLUSIVE MODE")
    plan = plan_import(sheet.rows)
    if _hash_plan(plan) != previewed_digest or any(row.errors for row in plan):
        messages.warning(request, "Nothing was imported: a station changed. Check the rows again.")
        return _render_preview(model_admin, request, sheet)
    for row in plan:
        if row.description:
            write_log = model_admin.log_addition if row.is_new else model_admin.log_change
            station = row.form.save()
            write_log(request, station, f"Imported. {row.description}")
            notify_managers(station.id)
    counts = _count_results(plan)
    messages.success(request, f"Stations added: {counts['New']}. Changed: {counts['Changed']}.")
    return redirect(build_list_url(Station))


def _render_preview(model_admin: Any, request: Any, sheet: StationSheet) -> HttpResponse:
    plan = plan_import(sheet.rows)
    table_rows = [
        [
            f"Row {row.line_number}",
            row.title,
            render_status(_get_result(row)),
            " ".join(row.errors) or row.description,
        ]
        for row in sorted(plan, key=lambda row: (not row.errors, not row.description))
    ]
    return _render_page(
        model_admin,
        request,
        "preview",
        form=UploadForm(),
        counts=_count_results(plan),
        ignored_headings=sheet.ignored_headings,
        table=Table("Rows", ["Row", "Station", "Result", "Details"], table_rows),
        previewed_rows=signing.dumps(
            [sheet.rows, _hash_plan(plan)], salt=SIGNING_SALT, compress=True
        ),
    )


def _render_page(model_admin: Any, request: Any, name: str, **values: Any) -> HttpResponse:
    context = {
        **model_admin.admin_site.each_context(request),
        "opts": model_admin.opts,
        "title": "Import stations",
        "cancel_url": build_list_url(Station),
        **values,
    }
    return render(request, f"back_office/station_import/{name}.html", context)


def _get_result(row: PlannedRow) -> str:
    if row.errors:
        return "Error"
    if row.is_new:
        return "New"
    return "Changed" if row.description else "Unchanged"


def _count_results(plan: Sequence[PlannedRow]) -> Counter[str]:
    return Counter(map(_get_result, plan))


def _hash_plan(plan: Sequence[PlannedRow]) -> str:
    return hashlib.sha256(repr([row.description for row in plan]).encode()).hexdigest()

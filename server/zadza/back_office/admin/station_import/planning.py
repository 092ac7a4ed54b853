"""Validates each row with the station form, and says what saving it would do."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from django import forms

from zadza.back_office.admin.form_values import format_labelled_values, get_initial_values
from zadza.back_office.admin.station_form import StationForm
from zadza.back_office.admin.station_import.parsing import StationRow
from zadza.back_office.log import describe_changes, describe_values
from zadza.common.typed_text import normalize_typed_text
from zadza.stations.models import Station

ACTIVE_VALUES = {
    **dict.fromkeys(["yes", "y", "true", "1", "active"], True),
    **dict.fromkeys(["no", "n", "false", "0", "inactive"], False),
}


class ImportedStationForm(StationForm):
    # A checkbox would read any text, "No" included, as yes.
    active = forms.TypedChoiceField(
        choices=[(text, "Yes" if value else "No") for text, value in ACTIVE_VALUES.items()],
        coerce=ACTIVE_VALUES.__getitem__,
        initial=True,
        error_messages={"invalid_choice": "Enter Yes or No."},
    )

    class Meta:
        model = Station
        fields = [
            "name",
            "town",
            "brand",
            "address",
            "phone",
            "position",
            "opens_at",
            "closes_at",
            "grades",
            "contact_email",
            "max_unsynced_litres",
            "active",
        ]


@dataclass(frozen=True)
class PlannedRow:
    line_number: int
    title: str
    form: StationForm
    is_new: bool
    # The values of a new station or the changes to an existing one, as the log records them.
    description: str
    errors: list[str]


def plan_import(rows: Iterable[StationRow]) -> list[PlannedRow]:
    """A row updates the station that has its name and town. An empty cell changes nothing."""
    stations: dict[tuple[str, ...], list[Station]] = {}
    for station in Station.objects.all():
        stations.setdefault(_build_key(station.name, station.town), []).append(station)
    line_numbers: dict[tuple[str, ...], int] = {}
    planned_rows = []
    for row in rows:
        key = _build_key(row.cells.get("name", ""), row.cells.get("town", ""))
        matches = stations.get(key, [])
        planned_row = _plan_row(row, matches[0] if matches else None)
        if len(matches) > 1:
            planned_row.errors.append("Several stations have this name and town. Rename one first.")
        if all(key) and line_numbers.setdefault(key, row.line_number) != row.line_number:
            planned_row.errors.append(f"Row {line_numbers[key]} has the same name and town.")
        planned_rows.append(planned_row)
    return planned_rows


def _build_key(*texts: str) -> tuple[str, ...]:
    return tuple(re.sub(r"[\W_]", "", normalize_typed_text(text)).casefold() for text in texts)


def _plan_row(row: StationRow, station: Station | None) -> PlannedRow:
    unbound_form = ImportedStationForm(instance=station)
    old_values = get_initial_values(unbound_form)
    old_values["active"] = "yes" if old_values["active"] else "no"
    old_texts = format_labelled_values(unbound_form, old_values)

    values = {**old_values, **_convert_cells(row.cells)}
    if station:
        values.update(name=station.name, town=station.town)
    form = ImportedStationForm(values, instance=station)
    errors = [
        f"{form[name].label}: {messages[0]}" if name in form.fields else str(messages[0])
        for name, messages in form.errors.items()
    ]
    new_texts = format_labelled_values(form, {**form.cleaned_data, "active": values["active"]})
    return PlannedRow(
        line_number=row.line_number,
        title=", ".join(filter(None, [values["name"], values["town"]])),
        form=form,
        is_new=station is None,
        description=describe_changes(old_texts, new_texts)
        if station
        else describe_values(new_texts),
        errors=errors,
    )


def _convert_cells(cells: dict[str, str]) -> dict[str, Any]:
    """Return the form's values for the cells that differ from them in shape."""
    values: dict[str, Any] = dict(cells)
    if "latitude" in cells or "longitude" in cells:
        values["position"] = f"{cells.get('latitude', '')}; {cells.get('longitude', '')}"
    if "grades" in cells:
        words = re.findall(r"\w+", cells["grades"].lower())
        values["grades"] = list(dict.fromkeys(w for w in words if w not in {"and", "none"}))
    if "active" in cells:
        values["active"] = cells["active"].lower()
    return values

from typing import Any

from django import forms
from django.utils import timezone
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from zadza.back_office.admin.fields import (
    LitresField,
    PositionField,
    StationPhoneField,
    TimeOfDayField,
)
from zadza.common.choices import Grade
from zadza.stations.models import Station
from zadza.stations.positions import Position


class StationForm(forms.ModelForm):
    position = PositionField(help_text="Paste it from a maps app, such as -17.8292, 31.0522.")
    phone = StationPhoneField(required=False, help_text="Shown to customers.")
    opens_at = TimeOfDayField(required=False, help_text="Leave empty for 24 hours.")
    closes_at = TimeOfDayField(required=False, help_text="Leave empty for 24 hours.")
    grades = forms.MultipleChoiceField(
        label="Grades in stock",
        choices=Grade.choices,
        initial=Grade.values,
        required=False,
        error_messages={"invalid_choice": "“%(value)s” is not Diesel, Blend, Unleaded or None."},
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )
    max_unsynced_litres = LitresField(
        label="Offline limit (litres)",
        initial=Station._meta.get_field("max_unsynced_litres").default,
        help_text="The most that one phone may dispense before it syncs. 0 forbids offline fills.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if not self.instance._state.adding:
            self.initial["position"] = Position(self.instance.lat, self.instance.lng)

    def clean(self) -> dict[str, Any]:
        super().clean()
        values = self.cleaned_data
        if self.errors:
            return values
        self.instance.lat, self.instance.lng = values["position"]
        if values["opens_at"] == values["closes_at"]:
            values["opens_at"] = values["closes_at"] = None
        if set(values["grades"]) != set(self.instance.grades or []):
            self.instance.grades_updated_at = timezone.now()
        return values

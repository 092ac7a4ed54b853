from typing import Any, cast

from django import forms
from unfold.widgets import UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from zadza.back_office.admin.fields import LitresField
from zadza.back_office.admin.operations import ReasonForm
from zadza.common.choices import Grade
from zadza.common.quantities import MIN_LITRES
from zadza.redemptions.models import HoldDecision, Resolution

# A larger fill is a misplaced decimal point.
MAX_FILL_LITRES = 1000

CHARGE_CHOICE = (Resolution.CHARGED, "Charge the owner and pay the station")
UNCHARGED_CHOICES = [
    (Resolution.WRITTEN_OFF, "Write it off and pay the station"),
    (Resolution.DECLINED, "Decline to pay the station"),
]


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


class HoldDecisionForm(ReasonForm):
    decision = forms.ChoiceField(
        choices=[
            (HoldDecision.PAID, "Pay the station in full"),
            (HoldDecision.DECLINED, "Pay only what is recovered from the owner"),
        ],
        widget=UnfoldAdminRadioSelectWidget,
    )
    field_order = ["decision", "reason"]


class DispensedLitresForm(ReasonForm):
    litres = LitresField(label="Litres dispensed", min_value=MIN_LITRES, max_value=MAX_FILL_LITRES)
    field_order = ["litres", "reason"]


class CorrectionForm(DispensedLitresForm):
    def clean_litres(self) -> Any:
        if self.cleaned_data["litres"] == self.record.litres:
            raise forms.ValidationError("The fill already has those litres.")
        return self.cleaned_data["litres"]

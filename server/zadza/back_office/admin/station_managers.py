from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from zadza.accounts.models import User
from zadza.back_office.admin.operations import Operation, ReasonForm
from zadza.back_office.log import describe_values
from zadza.back_office.presentation import Table, format_phone, format_time, render_link
from zadza.common.phones import parse_phone
from zadza.stations.managers import add_manager, remove_manager
from zadza.stations.models import Station

MANAGE_ATTENDANTS = "stations.manage_attendants"


class ManagerForm(ReasonForm):
    def describe_values(self) -> str:
        """The log outlives an account's deletion, so it names the manager by id."""
        values = self.cleaned_data
        return describe_values({"Account": str(values["manager"].id), "Reason": values["reason"]})


class AddManagerForm(ManagerForm):
    manager = forms.CharField(
        label="Manager’s mobile number", max_length=40, widget=UnfoldAdminTextInputWidget
    )
    field_order = ["manager"]

    def clean_manager(self) -> User:
        try:
            return User.objects.get(phone=parse_phone(self.cleaned_data["manager"]))
        except ValueError as error:
            raise forms.ValidationError(str(error)) from None
        except User.DoesNotExist:
            message = "No account has that number. Ask them to sign in to the app first."
            raise forms.ValidationError(message) from None


class ManagerChoiceField(forms.ModelChoiceField):
    default_error_messages = {"invalid_choice": "That person no longer manages this station."}

    def label_from_instance(self, user: Any) -> str:
        return f"{user.display_name} {format_phone(user.phone)}".strip()


class RemoveManagerForm(ManagerForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        managers = User.objects.filter(manager_assignments__station=self.record)
        self.fields["manager"] = ManagerChoiceField(
            managers, empty_label="Choose one", widget=UnfoldAdminSelectWidget
        )
        self.order_fields(["manager"])


class StationManagerOperations:
    """The operations of StationAdmin that name and remove a station's managers."""

    @Operation(
        title="Add manager",
        icon="manage_accounts",
        permission=MANAGE_ATTENDANTS,
        explanation="In the app, a manager sees this station’s sales and statements, and changes "
        "its attendants, stock and hours.",
        form_class=AddManagerForm,
    )
    def add_station_manager(self, request: Any, station: Station, values: dict[str, Any]) -> str:
        add_manager(station_id=station.id, user_id=values["manager"].id)
        return f"{format_phone(values['manager'].phone)} now manages this station."

    @Operation(
        title="Remove manager",
        icon="person_remove",
        permission=MANAGE_ATTENDANTS,
        explanation="They lose access at once, and the station’s unused invite codes stop working.",
        form_class=RemoveManagerForm,
        is_available=lambda station: station.manager_assignments.exists(),
    )
    def remove_station_manager(self, request: Any, station: Station, values: dict[str, Any]) -> str:
        remove_manager(station_id=station.id, user_id=values["manager"].id)
        return f"{format_phone(values['manager'].phone)} no longer manages this station."


def build_manager_table(station: Station) -> Table:
    rows = [
        [
            render_link(assignment.user),
            format_phone(assignment.user.phone),
            format_time(assignment.created_at),
        ]
        for assignment in station.manager_assignments.select_related("user").order_by("created_at")
    ]
    return Table("Managers", ["Manager", "Phone", "Since"], rows, "No manager yet.")

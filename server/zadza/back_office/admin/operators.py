from typing import Any

from django import forms
from django.contrib import admin, messages
from django.utils.html import format_html
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from zadza.back_office.access.operators import assign_roles, list_roles, start_setup
from zadza.back_office.access.roles import ADMINISTRATOR, FINANCE, SUPPORT
from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.admin.operations import Operation
from zadza.back_office.models import Operator
from zadza.back_office.presentation import EMPTY_VALUE, format_time, render_status
from zadza.common.errors import ConflictError


class OperatorForm(forms.ModelForm):
    roles = forms.MultipleChoiceField(
        choices=[(role, role) for role in (SUPPORT, FINANCE, ADMINISTRATOR)],
        help_text="Support helps customers and stations. Finance sets prices and decides about "
        "money. An administrator does both, and manages operators.",
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )

    class Meta:
        help_texts = {
            "username": "Letters, digits and @ . + - _ with no spaces.",
            "is_active": "Turn this off when the operator leaves. They stay in the log.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.pk:
            self.initial["roles"] = list_roles(self.instance)

    def clean_username(self) -> str:
        return self.cleaned_data["username"].lower()


def _render_operator_status(operator: Operator) -> str:
    if not operator.is_active:
        return render_status("Inactive")
    return render_status("Active" if operator.has_usable_password() else "Setup pending")


def _start_setup_with_message(operator: Operator) -> str:
    return format_html(
        "Send this link to {}. It works once, for 24 hours, and isn’t shown again: "
        '<code class="setup-link">{}</code>',
        operator.username,
        start_setup(operator),
    )


@admin.register(Operator)
class OperatorAdmin(BaseAdmin):
    add_label = "Add operator"
    form = OperatorForm
    list_display = [
        build_column("Username", lambda operator: operator.username),
        build_column("Name", lambda operator: operator.get_full_name() or EMPTY_VALUE),
        build_column("Roles", lambda operator: ", ".join(list_roles(operator))),
        build_column("Status", _render_operator_status),
        build_column("Last sign-in", lambda operator: format_time(operator.last_login)),
    ]
    list_prefetch_related = ["groups"]
    ordering = ["username"]
    actions_detail = ["reset_sign_in"]

    def get_fields(self, request: Any, obj: Operator | None = None) -> list[str]:
        """A new operator is always active, because an inactive one's setup link is refused."""
        fields = ["username", "first_name", "last_name", "roles"]
        return [*fields, "is_active"] if obj else fields

    def get_form(self, request: Any, obj: Operator | None = None, **kwargs: Any) -> Any:
        """An administrator cannot lock themselves out, so one always remains."""
        form_class = super().get_form(request, obj, **kwargs)
        if obj is None or obj.pk != request.user.pk:
            return form_class

        class OwnAccountForm(form_class):  # type: ignore[misc,valid-type]
            def clean(self) -> dict[str, Any]:
                values = super().clean()
                if not values.get("is_active") or ADMINISTRATOR not in values.get("roles", []):
                    raise forms.ValidationError("Another administrator must remove your access.")
                return values

        return OwnAccountForm

    def save_model(self, request: Any, operator: Operator, form: Any, change: bool) -> None:
        super().save_model(request, operator, form, change)
        assign_roles(operator, form.cleaned_data["roles"])
        if not change:
            messages.success(request, _start_setup_with_message(operator))

    def list_facts(self, operator: Operator) -> Facts:
        return {"Status": _render_operator_status(operator), "Username": operator.username}

    @Operation(
        title="Reset sign-in",
        icon="lock_reset",
        permission="back_office.change_operator",
        explanation="The operator is signed out, and their password and authenticator stop "
        "working. You get a link at which they set up new ones.",
        is_available=lambda operator: operator.is_active,
    )
    def reset_sign_in(self, request: Any, operator: Operator, values: dict[str, Any]) -> str:
        if operator.pk == request.user.pk:
            raise ConflictError("own_account", "Another administrator must reset your sign-in.")
        return _start_setup_with_message(operator)

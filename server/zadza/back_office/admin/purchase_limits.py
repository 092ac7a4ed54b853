from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import F
from django.http import HttpRequest, HttpResponse
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.accounts.models import User
from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.admin.fields import LitresField
from zadza.back_office.presentation import render_link
from zadza.common.phones import parse_phone
from zadza.purchases.models import PurchaseLimit
from zadza.purchases.ordering.limits import LIMIT_FIELDS, get_default_limit

MAX_LIMIT_LITRES = 1_000_000
LIMIT_LABELS = {
    "max_held_litres": "Held of one grade",
    "max_daily_litres": "Bought in a day",
    "max_pre_rise_litres": "Bought before a rise",
}


def _format_limit(litres: int) -> str:
    return f"{litres:,} L"


def _build_limit_field(name: str, help_text: str) -> LitresField:
    return LitresField(label=LIMIT_LABELS[name], help_text=help_text, max_value=MAX_LIMIT_LITRES)


class LimitForm(forms.ModelForm):
    max_held_litres = _build_limit_field(
        "max_held_litres", "Litres. Pending orders, pending sends and driver passes count."
    )
    max_daily_litres = _build_limit_field("max_daily_litres", "Litres of all grades together.")
    max_pre_rise_litres = _build_limit_field(
        "max_pre_rise_litres", "Litres of a grade in the 48 hours before its price rises."
    )

    class Meta:
        model = PurchaseLimit
        fields = LIMIT_FIELDS

    def clean(self) -> dict[str, Any]:
        is_default = self.instance.pk is not None and self.instance.user_id is None
        default_limit = get_default_limit()
        for name in set(LIMIT_FIELDS) & set(self.cleaned_data):
            litres, default_litres = self.cleaned_data[name], getattr(default_limit, name)
            if litres % 1:
                self.add_error(name, "Enter whole litres.")
            elif not is_default and litres < default_litres:
                self.add_error(name, f"Everyone already has {_format_limit(default_litres)}.")
        return self.cleaned_data


class CustomerLimitForm(LimitForm):
    phone = forms.CharField(label="Customer’s number", widget=UnfoldAdminTextInputWidget)

    def clean_phone(self) -> None:
        """Assign the customer and return no value, which keeps the number out of the log."""
        try:
            phone = parse_phone(self.cleaned_data["phone"])
        except ValueError as error:
            raise forms.ValidationError(str(error)) from None
        user = User.objects.filter(phone=phone).first()
        if user is None:
            raise forms.ValidationError("No customer has this number.")
        if PurchaseLimit.objects.filter(user=user).exists():
            raise forms.ValidationError("This customer has raised limits. Open them in the list.")
        self.instance.user = user


def _render_subject(limit: PurchaseLimit) -> str:
    return render_link(limit.user) if limit.user else "Everyone"


def _build_limit_column(name: str) -> Any:
    return build_column(LIMIT_LABELS[name], lambda limit: _format_limit(getattr(limit, name)))


@admin.register(PurchaseLimit)
class PurchaseLimitAdmin(BaseAdmin):
    add_label = "Raise a customer’s limits"
    delete_label = "End raised limits"
    delete_explanation = "This customer returns to everyone’s limits. They keep their fuel."
    introduction = (
        "The most that one customer can buy. A customer in this list gets the higher of their own "
        "limit and everyone’s. Buy never says which limit applies."
    )
    list_display = [
        build_column("Applies to", lambda limit: str(limit.user or "Everyone")),
        *map(_build_limit_column, LIMIT_FIELDS),
    ]
    list_prefetch_related = ["user"]
    logged_facts = list(LIMIT_LABELS.values())
    ordering: Any = [F("user").asc(nulls_first=True)]

    def changelist_view(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        PurchaseLimit.objects.get_or_create(user=None)
        return super().changelist_view(request, **kwargs)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return LIMIT_FIELDS if obj else ["phone", *LIMIT_FIELDS]

    def get_form(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        return super().get_form(
            request, obj, form=LimitForm if obj else CustomerLimitForm, **kwargs
        )

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        default_limit = get_default_limit()
        return {name: getattr(default_limit, name) for name in LIMIT_FIELDS}

    def get_log_name(self, limit: PurchaseLimit) -> str:
        subject = f"customer {limit.user_id}" if limit.user_id else "everyone"
        return f"Buying limits for {subject}"

    def list_facts(self, limit: PurchaseLimit) -> Facts:
        values = {
            label: _format_limit(getattr(limit, name)) for name, label in LIMIT_LABELS.items()
        }
        return {"Applies to": _render_subject(limit), **values}

    def has_delete_permission(self, request: Any, obj: PurchaseLimit | None = None) -> bool:
        is_default = obj is not None and obj.user_id is None
        return request.user.has_perm("purchases.delete_purchaselimit") and not is_default

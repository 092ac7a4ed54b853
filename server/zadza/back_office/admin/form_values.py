"""A form's values as text, for the operator log and for comparison."""

from collections.abc import Mapping
from datetime import datetime, time
from decimal import Decimal
from typing import Any

from django import forms
from django.db.models import Model, QuerySet

from zadza.back_office.presentation import format_time


def get_initial_values(form: forms.BaseForm) -> dict[str, Any]:
    """Return each field's stored value, with the type that it has in `cleaned_data`."""
    return {
        field.name: field.field.to_python(field.initial)
        if type(field.field) is forms.ModelChoiceField
        else field.initial
        for field in form
    }


def format_labelled_values(form: forms.BaseForm, values: Mapping[str, Any]) -> dict[str, str]:
    return {str(field.label): format_value(field.field, values.get(field.name)) for field in form}


def format_value(field: forms.Field, value: Any) -> str:
    """Equal values give equal text, whether they were stored or submitted."""
    if isinstance(field, forms.BooleanField):
        return "Yes" if value else "No"
    match value:
        case None | "":
            return ""
        case list() | QuerySet():
            return ", ".join(sorted(format_value(field, item) for item in value))
        case datetime():
            return format_time(value)
        case time():
            return f"{value:%H:%M}"
        case Decimal():
            return f"{value.normalize():f}"
        case Model():
            return str(value)
    return str(dict(getattr(field, "choices", [])).get(value, value))

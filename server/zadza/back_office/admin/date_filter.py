"""A list filter on `?first_day=` and `?last_day=`, which are days in Africa/Harare."""

from datetime import date, timedelta
from typing import Any

from django import forms
from django.contrib.admin import ListFilter
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.activity.months import add_months
from zadza.back_office.admin.fields import INVALID_DATE_MESSAGE
from zadza.common.times import get_day_start


class DayField(forms.DateField):
    default_error_messages = {"invalid": INVALID_DATE_MESSAGE}
    default_validators = [
        MinValueValidator(date(2000, 1, 1), "Enter a year from 2000 to 2999."),
        MaxValueValidator(date(2999, 12, 31), "Enter a year from 2000 to 2999."),
    ]
    widget = UnfoldAdminTextInputWidget({"placeholder": "dd/mm/yyyy"})


class DateRangeForm(forms.Form):
    first_day = DayField(label="From", required=False)
    last_day = DayField(label="To", required=False)

    def clean(self) -> dict[str, Any]:
        first_day, last_day = self.get_days()
        if first_day and last_day and last_day < first_day:
            self.add_error("last_day", "This is before the first day.")
        return self.cleaned_data

    def get_days(self) -> tuple[date | None, date | None]:
        return self.cleaned_data.get("first_day"), self.cleaned_data.get("last_day")


class DateFilter(ListFilter):
    """Filters on the admin's `date_field`. Both days are included."""

    def __init__(self, request: HttpRequest, params: Any, model: Any, model_admin: Any) -> None:
        self.title = model_admin.date_label
        self.field_name = model_admin.date_field
        super().__init__(request, params, model, model_admin)
        names = self.expected_parameters()
        self.form = DateRangeForm({name: params.pop(name, [""])[-1] for name in names})
        self.form.full_clean()

    def expected_parameters(self) -> list[Any]:
        return list(DateRangeForm.base_fields)

    def has_output(self) -> bool:
        return True

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.form.errors:
            return queryset.none()
        first_day, last_day = self.form.get_days()
        if first_day:
            queryset = queryset.filter(**{f"{self.field_name}__gte": get_day_start(first_day)})
        if last_day:
            end_time = get_day_start(last_day + timedelta(days=1))
            queryset = queryset.filter(**{f"{self.field_name}__lt": end_time})
        return queryset

    def choices(self, changelist: Any) -> Any:
        today = timezone.localdate()
        month = today.replace(day=1)
        ranges = {
            "All": (None, None),
            "Today": (today, today),
            "This month": (month, today),
            "Last month": (add_months(month, -1), month - timedelta(days=1)),
        }
        for label, days in ranges.items():
            texts = (day and f"{day:%d/%m/%Y}" for day in days)
            parameters = dict(zip(self.expected_parameters(), texts, strict=True))
            yield {
                "display": label,
                "query_string": changelist.get_query_string(parameters),
                "selected": not self.form.errors and days == self.form.get_days(),
            }

    def describe_range(self) -> str:
        """Return the range in words, or an empty string if there is none."""
        if self.form.errors:
            return "Check the dates"
        match [day and f"{day:%-d %b %Y}" for day in self.form.get_days()]:
            case [None, None]:
                return ""
            case [None, last_text]:
                return f"Until {last_text}"
            case [first_text, None]:
                return f"From {first_text}"
            case texts:
                return " to ".join(map(str, dict.fromkeys(texts)))

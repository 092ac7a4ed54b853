"""Factories of `list_filter` entries."""

from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from django.contrib.admin import SimpleListFilter
from django.contrib.admin.options import IncorrectLookupParameters
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from zadza.back_office.presentation import format_record_name


def build_state_filter(**states: tuple[str, Callable[[], Q]]) -> type[SimpleListFilter]:
    """Return a filter on `?state=`. Each state is a label and a function that builds its query."""

    class StateFilter(SimpleListFilter):
        title = "status"
        parameter_name = "state"

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            return [(name, label) for name, (label, _) in states.items()]

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            state = states.get(self.value() or "")
            return queryset.filter(state[1]()) if state else queryset

    return StateFilter


def build_choice_filter(
    filter_title: str, field_name: str, labels: Mapping[str, str]
) -> type[SimpleListFilter]:
    """Return a filter on a field's values, with `labels` in place of the model's."""

    class ChoiceFilter(SimpleListFilter):
        title = filter_title
        parameter_name = field_name

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            return list(labels.items())

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            value = self.value()
            return queryset.filter(**{field_name: value}) if value else queryset

    return ChoiceFilter


def build_record_filter(filter_title: str, field_name: str, *models: Any) -> type[SimpleListFilter]:
    """Return a filter on the id of a record of `models`. It shows only when a link has set it."""

    class RecordFilter(SimpleListFilter):
        title = filter_title
        parameter_name = field_name

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            record_id = self.value()
            return [(record_id, _find_record_name(record_id, models))] if record_id else []

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            return queryset.filter(**{field_name: self.value()})

    return RecordFilter


def _find_record_name(record_id: str, models: tuple[Any, ...]) -> str:
    try:
        UUID(record_id)
    except ValueError as error:
        raise IncorrectLookupParameters(error) from error
    names = (
        format_record_name(record)
        for model in models
        for record in model.objects.filter(id=record_id)
    )
    return next(names, "Unknown")

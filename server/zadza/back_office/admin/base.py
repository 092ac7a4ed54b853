import json
from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.contrib.admin.models import CHANGE, LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from unfold.admin import ModelAdmin

from zadza.back_office.presentation import EMPTY_VALUE, Table

Facts = dict[str, object]


class BaseAdmin(ModelAdmin):
    """Nothing is deleted, or changed in bulk, unless a subclass allows it."""

    actions = None
    change_form_outer_after_template = "back_office/parts/tables.html"
    empty_value_display = EMPTY_VALUE
    list_per_page = 50
    # Loaded after the page's rows are chosen, which keeps a join out of a large table's sort.
    list_prefetch_related: list[str] = []
    show_facets = admin.ShowFacets.NEVER
    warn_unsaved_form = True

    def list_facts(self, record: Any) -> Facts:
        """Return the labelled values that summarize the record."""
        return {}

    def list_tables(self, request: Any, record: Any) -> list[Table]:
        """Return the tables of related records for the record's page."""
        return []

    def get_log_name(self, record: Any) -> str:
        return str(record)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related(*self.list_prefetch_related)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_actions_detail(self, request: HttpRequest, object_id: str) -> list[Any]:
        record = self.get_object(request, object_id)
        return [
            action
            for action in super().get_actions_detail(request, object_id)
            if record and _is_offered(action, request, record)
        ]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if not kwargs["add"]:
            record = kwargs["obj"]
            context.update(facts=self.list_facts(record), tables=self.list_tables(request, record))
        context.update(show_save_and_add_another=False, show_save_and_continue=False)
        return super().render_change_form(request, context, *args, **kwargs)

    def log_change(self, request: Any, obj: Any, message: Any) -> LogEntry:
        return LogEntry.objects.create(
            user=request.user,
            content_type=ContentType.objects.get_for_model(obj, for_concrete_model=False),
            object_id=str(obj.pk),
            object_repr=self.get_log_name(obj)[:200],
            action_flag=CHANGE,
            change_message=message if isinstance(message, str) else json.dumps(message),
        )


class ReadOnlyAdmin(BaseAdmin):
    """The record changes only through operations, which call the services."""

    change_form_template = "back_office/record.html"
    fields = readonly_fields = ["id"]
    sortable_by = ()

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


def build_state_filter(**states: tuple[str, Callable[[], Q]]) -> type[admin.SimpleListFilter]:
    """Return a filter on `?state=`. Each state is a label and a function that builds its query."""

    class StateFilter(admin.SimpleListFilter):
        title = "status"
        parameter_name = "state"

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            return [(name, label) for name, (label, _) in states.items()]

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            state = states.get(self.value() or "")
            return queryset.filter(state[1]()) if state else queryset

    return StateFilter


def build_column(title: str, get_value: Callable[[Any], object], ordering: str = "") -> Any:
    """Return a `list_display` entry."""

    def display_value(record: Any) -> object:
        return get_value(record)

    display_value.__name__ = title.lower().replace(" ", "_")
    return admin.display(display_value, description=title, ordering=ordering or None)


def _is_offered(action: Any, request: HttpRequest, record: Any) -> bool:
    operation = getattr(action.method, "operation", None)
    return operation is None or operation.is_offered(request, record)

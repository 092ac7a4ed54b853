from collections.abc import Callable, Iterable
from html import unescape
from typing import Any

from django.contrib import admin
from django.contrib.admin.models import ADDITION, DELETION, LogEntry
from django.db import transaction
from django.db.models import Field, QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.html import format_html, strip_tags
from unfold.admin import ModelAdmin

from zadza.back_office.admin.concurrent_edits import ConcurrentEditForm
from zadza.back_office.admin.form_values import format_labelled_values
from zadza.back_office.admin.history import build_history_table
from zadza.back_office.admin.pagination import CappedPaginator
from zadza.back_office.log import describe_changes, describe_values, write_log_entry
from zadza.back_office.presentation import EMPTY_VALUE, Table, build_list_url, format_record_name
from zadza.back_office.search import build_text_filter
from zadza.common.errors import NotFoundError

Facts = dict[str, object]

DELETED_RECORD_TEXT = "The record no longer exists. Another operator may have removed it."


class BaseAdmin(ModelAdmin):
    """Nothing is deleted, or changed in bulk, unless a subclass allows it."""

    actions = None
    change_form_template = "back_office/form.html"
    change_list_template = "back_office/list.html"
    delete_confirmation_template = "back_office/deletion.html"
    empty_value_display = EMPTY_VALUE
    list_max_show_all = 0
    list_per_page = 50
    paginator = CappedPaginator
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False
    sortable_by: Any = ()
    warn_unsaved_form = True

    # Loaded after the page's rows are chosen, which keeps a join out of a large table's sort.
    list_prefetch_related: list[str] = []
    # The facts whose old and new values an operation logs. None may name a customer.
    logged_facts = ["Status"]
    # The texts of the list, the form and the confirmation of a deletion.
    add_label = delete_explanation = delete_label = empty_title = introduction = ""
    # The heading of a list that is not in the sidebar.
    list_title = ""

    def list_facts(self, record: Any) -> Facts:
        """Return the labelled values that summarize the record."""
        return {}

    def list_tables(self, request: Any, record: Any) -> list[Table]:
        """Return the tables of related records for the record's page."""
        return []

    def get_record_title(self, record: Any) -> str:
        return format_record_name(record)

    def get_log_name(self, record: Any) -> str:
        return self.get_record_title(record)

    def format_logged_facts(self, record: Any) -> dict[str, str]:
        facts = self.list_facts(record)
        return {
            label: unescape(strip_tags(format_html("{}", facts.get(label, ""))))
            for label in self.logged_facts
        }

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related(*self.list_prefetch_related)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        return queryset.filter(build_text_filter(search_term, self.search_fields)), False

    def get_form(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        form_class = super().get_form(request, obj, **kwargs)
        return type(form_class.__name__, (ConcurrentEditForm, form_class), {})

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_actions_detail(self, request: HttpRequest, object_id: str) -> list[Any]:
        record = self.get_object(request, object_id)
        return [
            action
            for action in super().get_actions_detail(request, object_id)
            if record and _is_offered(action, request, record)
        ]

    def get_object_or_404(self, request: HttpRequest, object_id: str) -> Any:
        record = self.get_object(request, object_id)
        if record is None:
            raise Http404
        return record

    def formfield_for_choice_field(
        self, db_field: Field, request: HttpRequest, **kwargs: Any
    ) -> Any:
        """Preselect nothing, so that Save cannot act on the first grade or method by mistake."""
        choices = db_field.get_choices(blank_choice=[("", "Choose one")])
        return super().formfield_for_choice_field(db_field, request, choices=choices, **kwargs)

    @transaction.atomic
    def change_view(self, request: HttpRequest, object_id: str, **kwargs: Any) -> HttpResponse:
        record = self.get_object_or_404(request, object_id)
        if request.method == "POST":
            self.model.objects.select_for_update(no_key=True).get(pk=record.pk)
        return super().change_view(request, object_id, **kwargs)

    def delete_view(self, request: HttpRequest, object_id: str, **kwargs: Any) -> HttpResponse:
        if self.get_object(request, object_id) is None:
            raise NotFoundError("record_deleted", DELETED_RECORD_TEXT)
        return super().delete_view(request, object_id, **kwargs)

    def history_view(self, request: HttpRequest, object_id: str) -> HttpResponse:
        """A record's own page shows its history."""
        raise Http404

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        record = kwargs["obj"]
        if kwargs["add"]:
            context.update(title=self.add_label)
        else:
            context.update(
                subtitle=self.get_record_title(record),
                facts=self.list_facts(record),
                tables=[*self.list_tables(request, record), build_history_table(record)],
            )
        response = super().render_change_form(request, context, *args, **kwargs)
        if not kwargs["add"] and not self.has_change_permission(request, record):
            response.template_name = "back_office/record.html"
        return response

    def render_delete_form(self, request: HttpRequest, context: dict[str, Any]) -> HttpResponse:
        record = context["object"]
        context.update(
            title=self.delete_label,
            subtitle=self.get_record_title(record),
            explanation=self.delete_explanation,
            facts=self.list_facts(record),
            cancel_url=build_list_url(self.model),
        )
        return super().render_delete_form(request, context)

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> str:
        new_values = format_labelled_values(form, form.cleaned_data)
        if add:
            return describe_values(new_values)
        old_values = format_labelled_values(form, form.stored_values)
        return describe_changes(old_values, new_values) or "Saved with no change."

    def log_addition(self, request: Any, obj: Any, message: str) -> LogEntry:
        return write_log_entry(
            operator_id=request.user.pk,
            record=obj,
            record_name=self.get_log_name(obj),
            message=message,
            action_flag=ADDITION,
        )

    def log_change(self, request: Any, obj: Any, message: str) -> LogEntry:
        return write_log_entry(
            operator_id=request.user.pk,
            record=obj,
            record_name=self.get_log_name(obj),
            message=message,
        )

    def log_deletions(self, request: Any, queryset: Iterable[Any]) -> None:
        for record in queryset:
            write_log_entry(
                operator_id=request.user.pk,
                record=record,
                record_name=self.get_log_name(record),
                message=describe_values(self.format_logged_facts(record)),
                action_flag=DELETION,
            )


class ReadOnlyAdmin(BaseAdmin):
    """The record changes only through operations, which call the services."""

    fields = readonly_fields = ["id"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


def build_column(title: str, get_value: Callable[[Any], object]) -> Any:
    """Return a `list_display` entry. A bare field name would get a lowercase label on a phone."""

    def display_value(record: Any) -> object:
        return get_value(record)

    display_value.__name__ = title.lower().replace(" ", "_")
    return admin.display(display_value, description=title)


def _is_offered(action: Any, request: HttpRequest, record: Any) -> bool:
    operation = getattr(action.method, "operation", None)
    return operation is None or operation.is_offered(request, record)

from typing import Any

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.core.exceptions import ObjectDoesNotExist

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.history import describe_action
from zadza.back_office.models import Customer
from zadza.back_office.presentation import format_time, remove_forbidden_link, render_link


class OperatorFilter(admin.RelatedFieldListFilter):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.title = "operator"


def _render_record(entry: LogEntry) -> str:
    try:
        record = entry.get_edited_object()
    except ObjectDoesNotExist:
        return entry.object_repr
    # The log holds only a customer's id, so the name comes from the account.
    return render_link(record, record if isinstance(record, Customer) else entry.object_repr)


@admin.register(LogEntry)
class OperatorLogAdmin(ReadOnlyAdmin):
    empty_title = "No operator has changed anything yet"
    list_filter = [("user", OperatorFilter)]
    list_prefetch_related = ["user", "content_type"]
    ordering = ["-id"]

    def get_list_display(self, request: Any) -> list[Any]:
        return [
            build_column("Time", lambda entry: format_time(entry.action_time)),
            build_column("Operator", lambda entry: entry.user.username),
            build_column(
                "Record", lambda entry: remove_forbidden_link(_render_record(entry), request.user)
            ),
            build_column("Action", describe_action),
        ]

    def get_record_title(self, entry: LogEntry) -> str:
        return format_time(entry.action_time)

    def list_facts(self, entry: LogEntry) -> Facts:
        return {
            "Time": format_time(entry.action_time),
            "Operator": entry.user.username,
            "Record": _render_record(entry),
            "Action": describe_action(entry),
        }

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.utils.html import format_html

from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.presentation import format_time


def _render_record(entry: LogEntry) -> str:
    url = None if entry.is_deletion() else entry.get_admin_url()
    if url is None:
        return entry.object_repr
    return format_html('<a class="record-link" href="{}">{}</a>', url, entry.object_repr)


def _describe_action(entry: LogEntry) -> str:
    return "Deleted." if entry.is_deletion() else entry.get_change_message()


@admin.register(LogEntry)
class OperatorLogAdmin(ReadOnlyAdmin):
    list_display = [
        build_column("Time", lambda entry: format_time(entry.action_time)),
        build_column("Operator", lambda entry: entry.user.username),
        build_column("Record", _render_record),
        build_column("Action", _describe_action),
    ]
    list_filter = ["user"]
    list_prefetch_related = ["user", "content_type"]
    ordering = ["-id"]

    def list_facts(self, entry: LogEntry) -> Facts:
        return {
            "Time": format_time(entry.action_time),
            "Operator": entry.user.username,
            "Record": _render_record(entry),
            "Action": _describe_action(entry),
        }

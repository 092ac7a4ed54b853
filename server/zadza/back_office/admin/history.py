"""One record's entries in the operator log."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model

from zadza.back_office.presentation import TABLE_ROW_LIMIT, Table, format_time


def describe_action(entry: LogEntry) -> str:
    """Name an addition or deletion as its button does, like an operation."""
    if entry.is_change():
        return entry.get_change_message()
    content_type: Any = entry.content_type
    model_admin: Any = admin.site.get_model_admin(content_type.model_class())
    label = model_admin.add_label if entry.is_addition() else model_admin.delete_label
    return f"{label}. {entry.get_change_message()}".strip()


def build_history_table(record: Model) -> Table:
    content_type = ContentType.objects.get_for_model(record, for_concrete_model=False)
    entries = content_type.logentry_set.filter(object_id=str(record.pk))
    rows = [
        [format_time(entry.action_time), entry.user.username, describe_action(entry)]
        for entry in entries.select_related("user").order_by("-action_time")[:TABLE_ROW_LIMIT]
    ]
    return Table("History", ["Time", "Operator", "Action"], rows)

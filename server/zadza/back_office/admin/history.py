"""One record's entries in the operator log."""

from django.contrib.admin.models import LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model

from zadza.back_office.presentation import TABLE_ROW_LIMIT, Table, format_time


def describe_action(entry: LogEntry) -> str:
    return "Deleted." if entry.is_deletion() else entry.get_change_message()


def build_history_table(record: Model) -> Table:
    content_type = ContentType.objects.get_for_model(record, for_concrete_model=False)
    entries = LogEntry.objects.filter(content_type=content_type, object_id=str(record.pk))
    rows = [
        [format_time(entry.action_time), entry.user.username, describe_action(entry)]
        for entry in entries.select_related("user").order_by("-action_time")[:TABLE_ROW_LIMIT]
    ]
    return Table("History", ["Time", "Operator", "Action"], rows)

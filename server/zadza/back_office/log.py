"""Writes the operator log."""

from collections.abc import Mapping
from typing import Any

from django.contrib.admin.models import CHANGE, LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model

from zadza.back_office.models import Operator


def write_log_entry(
    *, operator_id: int, record: Model, record_name: str, message: str, action_flag: int = CHANGE
) -> LogEntry:
    return LogEntry.objects.create(
        user_id=operator_id,
        content_type=ContentType.objects.get_for_model(record, for_concrete_model=False),
        object_id=str(record.pk),
        object_repr=record_name[:200],
        action_flag=action_flag,
        change_message=message,
    )


def log_sign_in_change(operator: Any, message: str) -> None:
    """Log a change to an operator's sign-in that no other operator made."""
    write_log_entry(
        operator_id=operator.pk,
        record=Operator(pk=operator.pk),
        record_name=operator.username,
        message=message,
    )


def describe_values(values: Mapping[str, str]) -> str:
    """Return `Label: value.` for each value that is not empty."""
    return " ".join(f"{label}: {text.rstrip('.')}." for label, text in values.items() if text)


def describe_changes(old_values: Mapping[str, str], new_values: Mapping[str, str]) -> str:
    """Return `Label: old → new.` for each value that differs."""
    return describe_values(
        {
            label: f"{old_values.get(label) or 'empty'} → {text or 'empty'}"
            for label, text in new_values.items()
            if text != old_values.get(label, "")
        }
    )

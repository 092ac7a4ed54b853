"""The values and tables that the back office's pages are made of."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from typing import Any

import phonenumbers
from django.db.models import Model
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html
from django.utils.safestring import SafeString

from zadza.accounts.models import User
from zadza.back_office.models import Customer
from zadza.common.quantities import format_money

EMPTY_VALUE = "–"
# A table on a record's page shows at most this many rows.
TABLE_ROW_LIMIT = 25

_STATUS_VARIANTS = {
    "success": {
        "Accepted",
        "Active",
        "Answered",
        "Balanced",
        "Claimed",
        "In effect",
        "New",
        "Paid",
    },
    "warning": {
        "Approved",
        "Changed",
        "Open",
        "Owed",
        "Pending",
        "Scheduled",
        "Setup pending",
        "Unpaid",
        "Waiting to be claimed",
    },
    "danger": {
        "Charged back",
        "Differs",
        "Error",
        "Failed",
        "Held",
        "Needs review",
        "Open conflict",
        "Overdue",
        "Suspended",
    },
}


@dataclass(frozen=True)
class Table:
    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[object]]
    empty_text: str = ""
    list_url: str = ""

    @property
    def labelled_rows(self) -> list[list[tuple[str, object]]]:
        return [list(zip(self.headers, row, strict=True)) for row in self.rows]

    def omit_column(self, header: str) -> "Table":
        headers = [name for name in self.headers if name != header]
        rows = [[cell for name, cell in row if name != header] for row in self.labelled_rows]
        return replace(self, headers=headers, rows=rows)


class RecordLink(SafeString):
    """The anchor of `record`. `remove_forbidden_link` reduces it to `text`."""

    record: Model
    text: object


def _get_options(model: type[Model]) -> Any:
    return (Customer if model is User else model)._meta


def _get_url_prefix(model: type[Model]) -> str:
    options = _get_options(model)
    return f"admin:{options.app_label}_{options.model_name}"


def can_view_record(operator: Any, record: Model) -> bool:
    options = _get_options(type(record))
    return operator.has_perm(f"{options.app_label}.view_{options.model_name}")


def build_list_url(model: type[Model], **filters: Any) -> str:
    return reverse(f"{_get_url_prefix(model)}_changelist", query=filters)


def build_record_url(record: Model, view_name: str = "change") -> str:
    return reverse(f"{_get_url_prefix(type(record))}_{view_name}", args=[record.pk])


def render_anchor(url: str, text: object) -> SafeString:
    return format_html('<a class="record-link" href="{}">{}</a>', url, text)


def render_link(record: Model | None, text: object = None) -> str:
    if record is None:
        return EMPTY_VALUE
    text = text or format_record_name(record)
    link = RecordLink(render_anchor(build_record_url(record), text))
    link.record, link.text = record, text
    return link


def remove_forbidden_link(value: object, operator: Any) -> object:
    """Return only the text of a link to a record that `operator` cannot open."""
    if isinstance(value, RecordLink) and not can_view_record(operator, value.record):
        return value.text
    return value


def render_status(label: object) -> SafeString:
    variant = next((name for name, labels in _STATUS_VARIANTS.items() if label in labels), "")
    return format_html('<span class="status status-{}">{}</span>', variant or "neutral", label)


def render_message(text: str) -> SafeString:
    return format_html('<span class="message">{}</span>', text)


def format_record_name(record: Model) -> str:
    if isinstance(record, User) and record.phone and not record.display_name:
        return format_phone(record.phone)
    return str(record)


def format_phone(phone: str | None) -> str:
    if not phone:
        return EMPTY_VALUE
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_time(moment: datetime | None) -> str:
    return f"{timezone.localtime(moment):%-d %b %Y, %H:%M}" if moment else EMPTY_VALUE


def format_volume(litres: Decimal | int | None) -> str:
    return EMPTY_VALUE if litres is None else f"{litres:,.1f} L".replace("-", "−")


def format_amount(amount: Decimal | None) -> str:
    if amount is None:
        return EMPTY_VALUE
    return f"{'−' if amount < 0 else ''}{format_money(abs(amount))}"


def format_price(price: Decimal | None) -> str:
    """Show four decimal places only when the price uses them."""
    return EMPTY_VALUE if price is None else f"${price:.4f}".removesuffix("00")

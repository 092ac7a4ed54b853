"""Streams a list's filtered rows as CSV, in constant memory."""

from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from typing import Any

from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, StreamingHttpResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.http import content_disposition_header

from zadza.back_office.access.roles import VIEW_FINANCES
from zadza.back_office.admin.base import ReadOnlyAdmin
from zadza.back_office.admin.date_filter import DateFilter
from zadza.back_office.log import write_log_entry
from zadza.back_office.models import Operator
from zadza.common.spreadsheets import CSV_CONTENT_TYPE, ROWS_PER_CHUNK, stream_csv


@dataclass(frozen=True)
class Export:
    name: str
    # Maps each heading to a function of the record.
    columns: Mapping[str, Callable[[Any], object]]
    # The relations that `columns` read.
    related_fields: tuple[str, ...] = ()


class ExportableAdmin(ReadOnlyAdmin):
    """A list with a date filter and an export."""

    date_field: str
    date_label: str
    export: Export

    def get_list_filter(self, request: HttpRequest) -> Any:
        return [*super().get_list_filter(request), DateFilter]

    def get_urls(self) -> list[URLPattern]:
        name = f"{self.opts.app_label}_{self.opts.model_name}_export"
        view = self.admin_site.admin_view(self.export_view)
        return [path("export/", view, name=name), *super().get_urls()]

    def export_view(self, request: Any) -> StreamingHttpResponse:
        if not request.user.has_perm(VIEW_FINANCES):
            raise PermissionDenied
        try:
            changelist = self.get_changelist_instance(request)
        except IncorrectLookupParameters:
            raise Http404 from None
        date_filter = changelist.filter_specs[-1]
        if date_filter.form.errors:
            raise Http404
        write_log_entry(
            operator_id=request.user.pk,
            record=Operator(pk=request.user.pk),
            record_name=request.user.username,
            message=f"Exported {self.export.name}: {date_filter.describe_range() or 'all dates'}.",
        )
        file_name = f"zadza-{self.export.name}-{timezone.localdate()}.csv"
        return StreamingHttpResponse(
            self._stream_file(changelist.queryset),
            content_type=CSV_CONTENT_TYPE,
            headers={"Content-Disposition": content_disposition_header(True, file_name)},
        )

    def _stream_file(self, records: QuerySet[Any]) -> Iterator[bytes]:
        columns = self.export.columns
        records = records.prefetch_related(None).order_by(self.date_field, "pk")
        if self.export.related_fields:
            records = records.select_related(*self.export.related_fields)
        # Outside a transaction, PostgreSQL computes the whole result before the first row.
        with transaction.atomic():
            rows = (
                [get_value(record) for get_value in columns.values()]
                for record in records.iterator(ROWS_PER_CHUNK)
            )
            yield from stream_csv(list(columns), rows)

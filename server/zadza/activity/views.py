from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.activity.models import ActivityEntry, Statement
from zadza.activity.selectors import get_entry, list_entries
from zadza.activity.serializers import (
    ActivityEntrySerializer,
    ActivityQuerySerializer,
    ActivityStatementSerializer,
    MonthTotalsPageSerializer,
    SellerSerializer,
    TotalsQuerySerializer,
)
from zadza.activity.statements import get_owned_statement, read_statement_file
from zadza.activity.tasks import write_statement
from zadza.activity.totals import calculate_totals
from zadza.common.durable_tasks import enqueue_durable_task
from zadza.common.pagination import Page
from zadza.common.rate_limits import RateLimit
from zadza.common.spreadsheets import CSV_CONTENT_TYPE
from zadza.common.views import ListApiView

STATEMENT_LIMIT = RateLimit("statements", max_count=30, window_seconds=3600)


@extend_schema(parameters=[ActivityQuerySerializer])
class ActivityListView(UserApiView, ListApiView):
    serializer_class = ActivityEntrySerializer
    ordering = "-at"
    page_size = 30

    def get_queryset(self) -> QuerySet[ActivityEntry]:
        return list_entries(self.user.id, **self.validate_query(ActivityQuerySerializer))


class ActivityDetailView(UserApiView):
    @extend_schema(responses=ActivityEntrySerializer)
    def get(self, request: Request, entry_id: int) -> Response:
        return Response(ActivityEntrySerializer(get_entry(self.user.id, entry_id)).data)


class TotalsView(UserApiView):
    @extend_schema(parameters=[TotalsQuerySerializer], responses=MonthTotalsPageSerializer)
    def get(self, request: Request) -> Response:
        totals = calculate_totals(self.user.id, **self.validate_query(TotalsQuerySerializer))
        return Response(MonthTotalsPageSerializer(Page(totals)).data)


class SellerView(UserApiView):
    @extend_schema(responses=SellerSerializer)
    def get(self, request: Request) -> Response:
        return Response(SellerSerializer(settings.SELLER).data)


class StatementRequestView(UserApiView):
    @extend_schema(
        request=ActivityStatementSerializer, responses={202: ActivityStatementSerializer}
    )
    def post(self, request: Request) -> Response:
        data = self.validate_body(ActivityStatementSerializer)
        STATEMENT_LIMIT.consume(self.user.id)
        statement = Statement.objects.create(user=self.user, **data)
        enqueue_durable_task(write_statement, str(statement.id))
        return Response(ActivityStatementSerializer(statement).data, status=202)


class StatementDetailView(UserApiView):
    @extend_schema(responses=ActivityStatementSerializer)
    def get(self, request: Request, statement_id: UUID) -> Response:
        statement = get_owned_statement(self.user.id, statement_id)
        return Response(ActivityStatementSerializer(statement).data)


class StatementFileView(UserApiView):
    @extend_schema(responses={(200, "text/csv"): str})
    def get(self, request: Request, statement_id: UUID) -> HttpResponse:
        statement = get_owned_statement(self.user.id, statement_id)
        response = HttpResponse(read_statement_file(statement), content_type=CSV_CONTENT_TYPE)
        file_name = f"zadza-statement-{statement.month:%Y-%m}.csv"
        response["Content-Disposition"] = str(content_disposition_header(True, file_name))
        return response

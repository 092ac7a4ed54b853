from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.managers.base_views import ManagerApiView
from zadza.managers.held_fills import filter_statement_fills, list_held_fills
from zadza.managers.statement_serializers import (
    HeldFillQuerySerializer,
    HeldFillSerializer,
    LineCaseSerializer,
    StatementLineSerializer,
    StationStatementDetailSerializer,
    StationStatementSerializer,
)
from zadza.redemptions.models import Redemption
from zadza.settlements.models import StatementLine, StationStatement
from zadza.support.cases import open_statement_case
from zadza.support.models import Case
from zadza.support.serializers import CaseSerializer


class StatementListView(ManagerApiView, ListApiView):
    serializer_class = StationStatementSerializer
    ordering = "-week_start"

    def get_queryset(self) -> QuerySet[StationStatement]:
        return self.station.statements.all()


class StatementDetailView(ManagerApiView):
    @extend_schema(responses=StationStatementDetailSerializer)
    def get(self, request: Request, station_id: UUID, statement_id: UUID) -> Response:
        statement = get_object_or_404(self.station.statements, id=statement_id)
        return Response(StationStatementDetailSerializer(statement).data)


class LineListView(ManagerApiView, ListApiView):
    serializer_class = StatementLineSerializer
    ordering = "redeemed_at"

    def get_queryset(self) -> QuerySet[StatementLine]:
        statement = get_object_or_404(self.station.statements, id=self.kwargs["statement_id"])
        own_cases = Case.objects.filter(user=self.user, statement_line=OuterRef("pk"))
        return statement.lines.select_related("redemption__attendant").annotate(
            case_id=Subquery(own_cases.order_by("-created_at").values("id")[:1])
        )


@extend_schema(parameters=[HeldFillQuerySerializer])
class HeldFillListView(ManagerApiView, ListApiView):
    """The station's conflicts, each with what Zadza has decided so far."""

    serializer_class = HeldFillSerializer
    ordering = "-synced_at"

    def get_queryset(self) -> QuerySet[Redemption]:
        statement_id = self.validate_query(HeldFillQuerySerializer).get("statement_id")
        redemptions = list_held_fills(self.station)
        if statement_id is None:
            return redemptions
        statement = get_object_or_404(self.station.statements, id=statement_id)
        return filter_statement_fills(redemptions, statement)


class LineCaseView(ManagerApiView):
    @extend_schema(request=LineCaseSerializer, responses={201: CaseSerializer})
    @idempotent
    def post(self, request: Request, station_id: UUID, line_id: int) -> Response:
        """Query a statement line, which opens a support case."""
        line = get_object_or_404(StatementLine, id=line_id, statement__station=self.station)
        values = self.validate_body(LineCaseSerializer)
        case = open_statement_case(user_id=self.user.id, line=line, **values)
        return Response(CaseSerializer(case).data, status=201)

from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.restrictions import find_restriction, require_unrestricted_session
from zadza.common.idempotency import idempotent
from zadza.common.rate_limits import RateLimit
from zadza.common.spreadsheets import CSV_CONTENT_TYPE
from zadza.common.views import ListApiView
from zadza.fleets.assignments import resend_code, revoke_assignment
from zadza.fleets.driver_serializers import (
    DriverDetailSerializer,
    DriverRedemptionSerializer,
    DriverSerializer,
    DriverStatementQuerySerializer,
    TakeBackSerializer,
)
from zadza.fleets.drivers import (
    attach_totals,
    calculate_usual_rate,
    get_driver,
    list_active_assignments,
    list_drivers,
    list_fills,
    load_consumption,
)
from zadza.fleets.models import DriverFill, Recipient
from zadza.fleets.statements import build_statement

STATEMENT_LIMIT = RateLimit("driver_statements", max_count=30, window_seconds=3600)


class DriverListView(UserApiView, ListApiView):
    serializer_class = DriverSerializer
    page_size = 500

    def get_queryset(self) -> QuerySet[Recipient]:
        return list_drivers(self.user.id)

    def list(self, request: Request) -> Response:
        drivers = self.load_page()
        attach_totals(drivers)
        return self.get_paginated_response(DriverSerializer(drivers, many=True).data)


class DriverDetailView(UserApiView):
    @extend_schema(responses=DriverDetailSerializer)
    def get(self, request: Request, recipient_id: UUID) -> Response:
        driver = get_driver(self.user.id, recipient_id)
        attach_totals([driver])
        detail = {
            "driver": driver,
            "passes": list_active_assignments(driver),
            "usual_litres_per_100_km": calculate_usual_rate(load_consumption(driver.id).values()),
        }
        context = {"is_restricted": find_restriction(self.session.id) is not None}
        return Response(DriverDetailSerializer(detail, context=context).data)


class DriverRedemptionListView(UserApiView, ListApiView):
    serializer_class = DriverRedemptionSerializer
    ordering = "-redeemed_at"

    def get_queryset(self) -> QuerySet[DriverFill]:
        driver = get_driver(self.user.id, self.kwargs["recipient_id"])
        return list_fills(self.user.id).filter(recipient=driver)

    def list(self, request: Request, recipient_id: UUID) -> Response:
        fills = self.load_page()
        consumption = load_consumption(recipient_id)
        rows = [{"fill": fill, "consumption": consumption.get(fill.pk)} for fill in fills]
        return self.get_paginated_response(DriverRedemptionSerializer(rows, many=True).data)


class DriverStatementView(UserApiView):
    @extend_schema(parameters=[DriverStatementQuerySerializer], responses={(200, "text/csv"): str})
    def get(self, request: Request) -> HttpResponse:
        month = self.validate_query(DriverStatementQuerySerializer)["month"]
        STATEMENT_LIMIT.consume(self.user.id)
        return HttpResponse(
            build_statement(self.user, month),
            content_type=CSV_CONTENT_TYPE,
            headers={
                "Content-Disposition": f'attachment; filename="zadza-drivers-{month:%Y-%m}.csv"'
            },
        )


class RevokeAssignmentView(UserApiView):
    @extend_schema(request=None, responses=TakeBackSerializer)
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        assignment = revoke_assignment(owner_id=self.user.id, pass_id=pass_id)
        return Response(TakeBackSerializer(assignment).data)


class ResendCodeView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        require_unrestricted_session(self.session.id)
        resend_code(owner_id=self.user.id, pass_id=pass_id)
        return Response(status=204)

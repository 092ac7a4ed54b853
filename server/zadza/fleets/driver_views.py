from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.rate_limits import RateLimit
from zadza.common.spreadsheets import CSV_CONTENT_TYPE
from zadza.common.views import ListApiView
from zadza.fleets.assignments import resend_code, revoke_assignment
from zadza.fleets.drivers import (
    build_statement,
    get_driver,
    list_active_assignments,
    list_driver_redemptions,
    list_drivers,
)
from zadza.fleets.models import Recipient
from zadza.fleets.serializers import (
    DriverDetailSerializer,
    DriverRedemptionSerializer,
    DriverSerializer,
    DriverStatementQuerySerializer,
)
from zadza.redemptions.models import Redemption

STATEMENT_LIMIT = RateLimit("driver_statements", max_count=30, window_seconds=3600)


class DriverListView(UserApiView, ListApiView):
    serializer_class = DriverSerializer
    page_size = 500

    def get_queryset(self) -> QuerySet[Recipient]:
        return list_drivers(self.user.id)


class DriverDetailView(UserApiView):
    @extend_schema(responses=DriverDetailSerializer)
    def get(self, request: Request, recipient_id: UUID) -> Response:
        driver = get_driver(self.user.id, recipient_id)
        detail = {"driver": driver, "passes": list_active_assignments(driver)}
        return Response(DriverDetailSerializer(detail).data)


class DriverRedemptionListView(UserApiView, ListApiView):
    serializer_class = DriverRedemptionSerializer
    ordering = "-redeemed_at"

    def get_queryset(self) -> QuerySet[Redemption]:
        return list_driver_redemptions(get_driver(self.user.id, self.kwargs["recipient_id"]))


class DriverStatementView(UserApiView):
    @extend_schema(parameters=[DriverStatementQuerySerializer], responses={(200, "text/csv"): str})
    def get(self, request: Request) -> HttpResponse:
        month = self.validate_query(DriverStatementQuerySerializer)["month"]
        STATEMENT_LIMIT.consume(self.user.id)
        return HttpResponse(
            build_statement(self.user.id, month),
            content_type=CSV_CONTENT_TYPE,
            headers={
                "Content-Disposition": f'attachment; filename="zadza-drivers-{month:%Y-%m}.csv"'
            },
        )


class RevokeAssignmentView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pass_id: UUID) -> Response:
        revoke_assignment(owner_id=self.user.id, pass_id=pass_id)
        return Response(status=204)


class ResendCodeView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, pass_id: UUID) -> Response:
        resend_code(owner_id=self.user.id, pass_id=pass_id)
        return Response(status=204)

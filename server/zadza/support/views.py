from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.permissions import IsUnrestrictedOrReadOnly
from zadza.common.errors import NotFoundError
from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.support.cases import open_receipt_case
from zadza.support.models import Case, Payout
from zadza.support.payouts import cancel_payout, request_payout
from zadza.support.serializers import (
    CaseQuerySerializer,
    CaseSerializer,
    PayoutSerializer,
    ProblemReportSerializer,
)


@extend_schema_view(get=extend_schema(parameters=[CaseQuerySerializer]))
class CaseListView(UserApiView, ListApiView):
    serializer_class = CaseSerializer

    def get_queryset(self) -> QuerySet[Case]:
        return self.user.cases.filter(**self.validate_query(CaseQuerySerializer))

    @extend_schema(request=ProblemReportSerializer, responses={201: CaseSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        """Report a problem with a receipt."""
        case = open_receipt_case(
            user_id=self.user.id, **self.validate_body(ProblemReportSerializer)
        )
        return Response(CaseSerializer(case).data, status=status.HTTP_201_CREATED)


class CaseView(UserApiView):
    @extend_schema(responses=CaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        case = self.user.cases.filter(id=case_id).first()
        if case is None:
            raise NotFoundError("case_not_found", "We couldn’t find that report.")
        return Response(CaseSerializer(case).data)


class PayoutListView(UserApiView, ListApiView):
    permission_classes = [IsAuthenticated, IsUnrestrictedOrReadOnly]
    serializer_class = PayoutSerializer

    def get_queryset(self) -> QuerySet[Payout]:
        return self.user.payouts.all()

    @extend_schema(responses={201: PayoutSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        """Ask for credit to be paid to the wallet of the account's own number."""
        payout = request_payout(user_id=self.user.id, **self.validate_body(PayoutSerializer))
        return Response(PayoutSerializer(payout).data, status=status.HTTP_201_CREATED)


class PayoutCancellationView(UserApiView):
    @extend_schema(request=None, responses=PayoutSerializer)
    @idempotent
    def post(self, request: Request, payout_id: UUID) -> Response:
        payout = cancel_payout(user_id=self.user.id, payout_id=payout_id)
        return Response(PayoutSerializer(payout).data)

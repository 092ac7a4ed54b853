from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.pagination import Page
from zadza.common.rate_limits import RateLimit
from zadza.common.views import ListApiView
from zadza.purchases.models import Purchase
from zadza.purchases.ordering.orders import Order, create_purchase
from zadza.purchases.ordering.otp import submit_otp
from zadza.purchases.ordering.retries import cancel_purchase, retry_purchase
from zadza.purchases.ordering.serializers import (
    OfferedMethodPageSerializer,
    OrderSerializer,
    OtpSerializer,
    PurchaseSerializer,
    RetrySerializer,
)
from zadza.purchases.reconciliation.checks import run_overdue_check
from zadza.purchases.selectors import (
    get_owned_purchase,
    list_offered_methods,
    list_pending_purchases,
)

# A payment can put a prompt or an SMS on any phone that the buyer names.
PAYMENT_LIMIT = RateLimit(
    "payments",
    max_count=30,
    window_seconds=3600,
    code="payment_limit",
    message="You’ve started many payments in the last hour. Try again later.",
)


class PurchaseCreateView(UserApiView):
    @extend_schema(request=OrderSerializer, responses={201: PurchaseSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        order = Order(**self.validate_body(OrderSerializer))
        if order.method:
            PAYMENT_LIMIT.consume(self.user.id)
        purchase = create_purchase(user_id=self.user.id, order=order)
        return Response(PurchaseSerializer(purchase).data, status=201)


class PendingPurchaseListView(UserApiView, ListApiView):
    serializer_class = PurchaseSerializer

    def get_queryset(self) -> QuerySet[Purchase]:
        return list_pending_purchases(self.user.id)


class OfferedMethodListView(UserApiView):
    @extend_schema(operation_id="purchases_methods_list", responses=OfferedMethodPageSerializer)
    def get(self, request: Request) -> Response:
        return Response(OfferedMethodPageSerializer(Page(list_offered_methods())).data)


class PurchaseDetailView(UserApiView):
    @extend_schema(responses=PurchaseSerializer)
    def get(self, request: Request, purchase_id: UUID) -> Response:
        purchase = run_overdue_check(get_owned_purchase(self.user.id, purchase_id))
        return Response(PurchaseSerializer(purchase).data)


# The views below call the provider, so they cannot run in the transaction of `idempotent`.
# Each of their operations has one effect per purchase, however often it is requested.


class OtpView(UserApiView):
    @extend_schema(request=OtpSerializer, responses=PurchaseSerializer)
    def post(self, request: Request, purchase_id: UUID) -> Response:
        otp = self.validate_body(OtpSerializer)["code"]
        purchase = submit_otp(get_owned_purchase(self.user.id, purchase_id), otp)
        return Response(PurchaseSerializer(purchase).data)


class CancelView(UserApiView):
    @extend_schema(request=None, responses=PurchaseSerializer)
    def post(self, request: Request, purchase_id: UUID) -> Response:
        purchase = cancel_purchase(get_owned_purchase(self.user.id, purchase_id))
        return Response(PurchaseSerializer(purchase).data)


class RetryView(UserApiView):
    @extend_schema(request=RetrySerializer, responses={201: PurchaseSerializer})
    def post(self, request: Request, purchase_id: UUID) -> Response:
        data = self.validate_body(RetrySerializer)
        PAYMENT_LIMIT.consume(self.user.id)
        purchase = retry_purchase(get_owned_purchase(self.user.id, purchase_id), **data)
        return Response(PurchaseSerializer(purchase).data, status=201)

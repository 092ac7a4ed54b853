from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import check_action_deadline, idempotent
from zadza.common.pagination import Page
from zadza.common.rate_limits import RateLimit
from zadza.common.views import ListApiView
from zadza.purchases.models import Purchase
from zadza.purchases.ordering.buyer_defaults import get_buyer_defaults
from zadza.purchases.ordering.orders import Order, create_bulk_order, create_purchase
from zadza.purchases.ordering.otp import submit_otp
from zadza.purchases.ordering.retries import cancel_purchase, find_retry, retry_purchase
from zadza.purchases.ordering.serializers import (
    BulkOrderResultSerializer,
    BulkOrderSerializer,
    BuyerDefaultsSerializer,
    ConfirmationSerializer,
    OfferedMethodPageSerializer,
    OrderSerializer,
    OtpSerializer,
    PurchaseSerializer,
)
from zadza.purchases.reconciliation.checks import query_payment_status, run_overdue_check
from zadza.purchases.selectors import (
    get_owned_purchase,
    list_offered_methods,
    list_pending_purchases,
)

# Keeps one buyer from using up a provider's query budget.
CHECK_LIMIT = RateLimit("payment_checks", max_count=6, window_seconds=60)


class PurchaseCreateView(UserApiView):
    @extend_schema(request=OrderSerializer, responses={201: PurchaseSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        order = Order(session_id=self.session.id, **self.validate_body(OrderSerializer))
        purchase = create_purchase(user_id=self.user.id, order=order)
        return Response(PurchaseSerializer(purchase).data, status=201)


class PendingPurchaseListView(UserApiView, ListApiView):
    serializer_class = PurchaseSerializer

    def get_queryset(self) -> QuerySet[Purchase]:
        return list_pending_purchases(self.user.id)


class BulkOrderView(UserApiView):
    @extend_schema(request=BulkOrderSerializer, responses={201: BulkOrderResultSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        """Buy any number of litres with credit, as purchases of at most 1,000 L each."""
        order = Order(**self.validate_body(BulkOrderSerializer))
        purchases = create_bulk_order(user_id=self.user.id, order=order)
        return Response(BulkOrderResultSerializer({"purchases": purchases}).data, status=201)


class BuyerDefaultsView(UserApiView):
    @extend_schema(responses=BuyerDefaultsSerializer)
    def get(self, request: Request) -> Response:
        return Response(BuyerDefaultsSerializer(get_buyer_defaults(self.user.id)).data)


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


class CheckView(UserApiView):
    @extend_schema(request=None, responses=PurchaseSerializer)
    def post(self, request: Request, purchase_id: UUID) -> Response:
        """The buyer says that they have paid: query the provider ahead of other purchases."""
        purchase = get_owned_purchase(self.user.id, purchase_id)
        CHECK_LIMIT.consume(self.user.id)
        return Response(PurchaseSerializer(query_payment_status(purchase)).data)


class CancelView(UserApiView):
    @extend_schema(request=None, responses=PurchaseSerializer)
    def post(self, request: Request, purchase_id: UUID) -> Response:
        purchase = get_owned_purchase(self.user.id, purchase_id)
        if purchase.is_pending:
            check_action_deadline(request)
            purchase = cancel_purchase(purchase)
        return Response(PurchaseSerializer(purchase).data)


class RetryView(UserApiView):
    @extend_schema(request=ConfirmationSerializer, responses={201: PurchaseSerializer})
    def post(self, request: Request, purchase_id: UUID) -> Response:
        data = self.validate_body(ConfirmationSerializer)
        purchase = get_owned_purchase(self.user.id, purchase_id)
        retry = find_retry(purchase)
        if retry is None:
            check_action_deadline(request)
            retry = retry_purchase(purchase, session_id=self.session.id, **data)
        return Response(PurchaseSerializer(retry).data, status=201)

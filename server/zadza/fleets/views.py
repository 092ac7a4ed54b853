from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.views import ListApiView
from zadza.fleets.batches import preview_batch, send_batch
from zadza.fleets.models import Batch, Recipient
from zadza.fleets.recipient_serializers import RecipientSerializer
from zadza.fleets.recipients import create_recipient, remove_recipient, update_recipient
from zadza.fleets.selectors import get_batch, list_outcomes, list_recipients, summarize_fleet
from zadza.fleets.serializers import (
    BatchDetailSerializer,
    BatchPlanSerializer,
    BatchPreviewSerializer,
    BatchSerializer,
    FleetSerializer,
    SendBatchSerializer,
)


class FleetView(UserApiView):
    @extend_schema(responses=FleetSerializer)
    def get(self, request: Request) -> Response:
        return Response(FleetSerializer(summarize_fleet(self.user.id)).data)


class RecipientListView(UserApiView, ListApiView):
    serializer_class = RecipientSerializer
    page_size = 500

    def get_queryset(self) -> QuerySet[Recipient]:
        return list_recipients(self.user.id)

    @extend_schema(request=RecipientSerializer, responses={201: RecipientSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        data = self.validate_body(RecipientSerializer)
        recipient = create_recipient(owner_id=self.user.id, **data)
        return Response(RecipientSerializer(recipient).data, status=201)


class RecipientDetailView(UserApiView):
    @extend_schema(request=RecipientSerializer, responses=RecipientSerializer)
    @idempotent
    def put(self, request: Request, recipient_id: UUID) -> Response:
        return self._update_recipient(recipient_id, is_partial=False)

    @extend_schema(request=RecipientSerializer, responses=RecipientSerializer)
    @idempotent
    def patch(self, request: Request, recipient_id: UUID) -> Response:
        """Change only the given fields."""
        return self._update_recipient(recipient_id, is_partial=True)

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, recipient_id: UUID) -> Response:
        remove_recipient(owner_id=self.user.id, recipient_id=recipient_id)
        return Response(status=204)

    def _update_recipient(self, recipient_id: UUID, *, is_partial: bool) -> Response:
        serializer = RecipientSerializer(data=self.request.data, partial=is_partial)
        serializer.is_valid(raise_exception=True)
        recipient = update_recipient(
            owner_id=self.user.id,
            recipient_id=recipient_id,
            session_id=self.session.id,
            **serializer.validated_data,
        )
        return Response(RecipientSerializer(recipient).data)


class BatchListView(UserApiView, ListApiView):
    serializer_class = BatchSerializer

    def get_queryset(self) -> QuerySet[Batch]:
        return self.user.batches.all()

    @extend_schema(request=SendBatchSerializer, responses={201: BatchSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        data = self.validate_body(SendBatchSerializer)
        batch = send_batch(owner_id=self.user.id, session_id=self.session.id, **data)
        return Response(BatchSerializer(batch).data, status=201)


class BatchPreviewView(UserApiView):
    """The expiry that each recipient's pass would have. It changes nothing."""

    @extend_schema(request=BatchPlanSerializer, responses=BatchPreviewSerializer)
    def post(self, request: Request) -> Response:
        preview = preview_batch(owner_id=self.user.id, **self.validate_body(BatchPlanSerializer))
        return Response(BatchPreviewSerializer(preview).data)


class BatchDetailView(UserApiView):
    @extend_schema(responses=BatchDetailSerializer)
    def get(self, request: Request, batch_id: UUID) -> Response:
        batch = get_batch(self.user.id, batch_id)
        detail = {"batch": batch, "outcomes": list_outcomes(batch)}
        return Response(BatchDetailSerializer(detail).data)

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import User
from zadza.accounts.restrictions import require_unrestricted_session
from zadza.common.idempotency import idempotent
from zadza.common.views import BaseApiView, ListApiView
from zadza.transfers.closing import (
    cancel_transfer,
    claim_transfer,
    decline_transfer,
    expire_if_overdue,
)
from zadza.transfers.models import Transfer
from zadza.transfers.presentation import present_transfers
from zadza.transfers.selectors import (
    exclude_withheld_links,
    get_newest_transfer,
    get_transfer,
    list_incoming_transfers,
    list_outcomes,
    list_outgoing_transfers,
)
from zadza.transfers.sending import send_fuel
from zadza.transfers.serializers import (
    SendSerializer,
    TransferSerializer,
)

OUTCOME_PERIOD = timedelta(days=3)

document_action = extend_schema(request=None, responses=TransferSerializer)


def serialize_transfer(transfer: Transfer, viewer: User | None) -> dict[str, Any]:
    return TransferSerializer(present_transfers([transfer], viewer)[0]).data


class SendView(UserApiView):
    @extend_schema(request=SendSerializer, responses={201: TransferSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        data = self.validate_body(SendSerializer)
        transfer = send_fuel(sender_id=self.user.id, session_id=self.session.id, **data)
        return Response(serialize_transfer(transfer, self.user), status=201)


class TransferListView(UserApiView, ListApiView):
    serializer_class = TransferSerializer

    def list(self, request: Request) -> Response:
        transfers = present_transfers(self.load_page(), self.user)
        return self.get_paginated_response(TransferSerializer(transfers, many=True).data)


class IncomingListView(TransferListView):
    """Pending transfers to the user's number."""

    def get_queryset(self) -> QuerySet[Transfer]:
        return list_incoming_transfers(self.user)


class OutgoingListView(TransferListView):
    """Pending transfers from the user."""

    def get_queryset(self) -> QuerySet[Transfer]:
        return exclude_withheld_links(list_outgoing_transfers(self.user.id), self.session.id)


class OutcomeListView(TransferListView):
    """Transfers from the user that were claimed, declined or expired in the last 3 days."""

    ordering = "-closed_at"

    def get_queryset(self) -> QuerySet[Transfer]:
        return list_outcomes(self.user.id, period=OUTCOME_PERIOD)


class PassTransferView(UserApiView):
    """The user's newest transfer of a pass, whoever owns the pass now."""

    @extend_schema(responses=TransferSerializer)
    def get(self, request: Request, pass_id: UUID) -> Response:
        transfer = expire_if_overdue(get_newest_transfer(self.user.id, pass_id))
        if not exclude_withheld_links(Transfer.objects.filter(id=transfer.id), self.session.id):
            require_unrestricted_session(self.session.id)
        return Response(serialize_transfer(transfer, self.user))


class TransferDetailView(BaseApiView):
    """What a claim link offers. A session is optional, and decides `viewerRole`."""

    permission_classes = [AllowAny]

    @extend_schema(responses=TransferSerializer)
    def get(self, request: Request, token: str) -> Response:
        viewer = request.user if isinstance(request.user, User) else None
        transfer = get_transfer(token)
        if viewer == transfer.sender:
            transfer = expire_if_overdue(transfer)
        body = serialize_transfer(transfer, viewer)
        return Response(body, headers={"Cache-Control": "no-store"})


class ClaimView(UserApiView):
    @document_action
    @idempotent
    def post(self, request: Request, token: str) -> Response:
        transfer = claim_transfer(user_id=self.user.id, claim_token=token)
        return Response(serialize_transfer(transfer, self.user))


class DeclineView(UserApiView):
    @document_action
    @idempotent
    def post(self, request: Request, token: str) -> Response:
        transfer = decline_transfer(user_id=self.user.id, claim_token=token)
        return Response(serialize_transfer(transfer, self.user))


class CancelView(UserApiView):
    @document_action
    @idempotent
    def post(self, request: Request, token: str) -> Response:
        transfer = cancel_transfer(sender_id=self.user.id, claim_token=token)
        return Response(serialize_transfer(transfer, self.user))

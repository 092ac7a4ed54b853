from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.devices import (
    approve_session,
    list_sign_in_alerts,
    report_lost_phone,
    revoke_sessions,
)
from zadza.accounts.models import Session
from zadza.accounts.passkeys import require_own_passkey
from zadza.accounts.permissions import UNRESTRICTED_PERMISSIONS
from zadza.accounts.serializers import SessionSerializer
from zadza.accounts.sessions import list_live_sessions
from zadza.common.idempotency import idempotent
from zadza.common.serializers import ApiSerializer
from zadza.common.views import ListApiView

MAX_LOST_SESSION_COUNT = 100


class PasskeyAssertionSerializer(ApiSerializer):
    credential = serializers.DictField(help_text="A WebAuthn AuthenticationResponseJSON.")


class LostPhoneSerializer(ApiSerializer):
    session_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_LOST_SESSION_COUNT
    )


class SessionsView(UserApiView, ListApiView):
    serializer_class = SessionSerializer

    def get_queryset(self) -> QuerySet[Session]:
        return list_live_sessions(self.user).select_related("restriction")


class SessionView(UserApiView):
    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, session_id: UUID) -> Response:
        """Sign a device out, or close the alert of one that has already signed out."""
        _require_known_session(self.session, session_id)
        revoke_sessions(self.session, [session_id])
        return Response(status=204)


class SessionApprovalView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, session_id: UUID) -> Response:
        """Confirm another device's sign-in, which lifts its restriction."""
        if session_id == self.session.id:
            raise NotFound
        _require_known_session(self.session, session_id)
        approve_session(self.user.id, session_id)
        return Response(status=204)


class PasskeyApprovalView(UserApiView):
    @extend_schema(request=PasskeyAssertionSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request) -> Response:
        """Lift this session's restriction. The options come from `/auth/passkeys/options`."""
        require_own_passkey(self.user, **self.validate_body(PasskeyAssertionSerializer))
        approve_session(self.user.id, self.session.id)
        return Response(status=204)


class LostPhoneView(UserApiView):
    @extend_schema(request=LostPhoneSerializer, responses={204: None})
    @idempotent
    def post(self, request: Request) -> Response:
        """Sign out `sessionIds`, and block the account's passkeys and linked identities."""
        report_lost_phone(self.session, **self.validate_body(LostPhoneSerializer))
        return Response(status=204)


def _require_known_session(actor: Session, session_id: UUID) -> None:
    if not actor.user.sessions.filter(id=session_id).exists():
        get_object_or_404(list_sign_in_alerts(actor), id=session_id)

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import Session
from zadza.common.serializers import ApiSerializer, TimestampField
from zadza.common.views import ListApiView


class SessionSerializer(ApiSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField(allow_blank=True)
    is_current = serializers.SerializerMethodField()
    created_at = TimestampField()
    renewed_at = TimestampField(help_text="At most one day before the session's latest use.")

    def get_is_current(self, session: Session) -> bool:
        return session == self.context["request"].auth


class SessionsView(UserApiView, ListApiView):
    serializer_class = SessionSerializer

    def get_queryset(self) -> QuerySet[Session]:
        return self.user.sessions.all()


class SessionView(UserApiView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        get_object_or_404(self.user.sessions.all(), id=session_id).delete()
        return Response(status=204)

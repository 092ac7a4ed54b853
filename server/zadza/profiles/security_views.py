from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import CodePurpose, User
from zadza.accounts.one_time_codes import send_code
from zadza.accounts.permissions import UNRESTRICTED_PERMISSIONS
from zadza.accounts.serializers import CodeSentSerializer, UserSerializer
from zadza.common.errors import DomainError
from zadza.common.idempotency import check_action_deadline, get_idempotency_key, idempotent
from zadza.common.rate_limits import get_client_address
from zadza.common.views import PublicApiView
from zadza.profiles.freezing import freeze_account, freeze_with_revoked_token
from zadza.profiles.models import ChangeStatus
from zadza.profiles.number_changes import change_own_number
from zadza.profiles.scheduled_changes import stop_change
from zadza.profiles.security_serializers import (
    NumberChangeSerializer,
    NumberCodeSerializer,
    RevokedTokenSerializer,
)


class FreezeView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request) -> Response:
        """End every session and refuse sign-in until support reopens the account."""
        freeze_account(self.user.id)
        return Response(status=204)


class RevokedTokenFreezeView(PublicApiView):
    @extend_schema(request=RevokedTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Freeze with a token whose 401 has the reason `revoked_by_new_phone`."""
        # No `Action-Deadline` check: a late freeze still protects the fuel.
        freeze_with_revoked_token(**self.validate_body(RevokedTokenSerializer))
        return Response(status=204)


class NumberCodeView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=NumberCodeSerializer, responses=CodeSentSerializer)
    def post(self, request: Request) -> Response:
        """Send one of the codes that `POST /me/number` needs."""
        phone = self.validate_body(NumberCodeSerializer)["phone"]
        purpose = CodePurpose.OLD_NUMBER if phone == self.user.phone else CodePurpose.NEW_NUMBER
        sms_code = send_code(
            purpose, phone, language=self.user.language, client_address=get_client_address(request)
        )
        return Response(CodeSentSerializer(sms_code).data)


class NumberView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=NumberChangeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(NumberChangeSerializer)
        # A repeat finds the number changed. `@idempotent` would roll back the wrong attempts.
        if data["phone"] != self.user.phone:
            check_action_deadline(request)
            try:
                change_own_number(self.user, idempotency_key=get_idempotency_key(request), **data)
            except DomainError:
                # An earlier attempt of this request may have just used the codes.
                if not User.objects.filter(id=self.user.id, phone=data["phone"]).exists():
                    raise
            self.user.refresh_from_db()
        return Response(UserSerializer(self.user).data)


class ObjectionView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    @idempotent
    def post(self, request: Request, change_id: UUID) -> Response:
        change = get_object_or_404(self.user.scheduled_changes.all(), id=change_id)
        stop_change(change, ChangeStatus.OBJECTED)
        return Response(status=204)

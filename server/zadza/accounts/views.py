from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import User
from zadza.accounts.one_time_codes import RESEND_INTERVAL, send_one_time_code, verify_one_time_code
from zadza.accounts.serializers import (
    CodeSentSerializer,
    SendCodeSerializer,
    SignInSerializer,
    VerifyCodeSerializer,
)
from zadza.accounts.sessions import end_sessions, start_session
from zadza.common.rate_limits import consume_address_limit
from zadza.common.views import PublicApiView


class SendCodeView(PublicApiView):
    @extend_schema(request=SendCodeSerializer, responses=CodeSentSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(SendCodeSerializer)
        consume_address_limit("one_time_codes", request)
        send_one_time_code(**data)
        return Response(CodeSentSerializer({"resend_after_seconds": RESEND_INTERVAL.seconds}).data)


class VerifyCodeView(PublicApiView):
    @extend_schema(request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(VerifyCodeSerializer)
        verify_one_time_code(phone=data["phone"], code=data["code"])
        user, _ = User.objects.get_or_create(phone=data["phone"])
        token = start_session(user, device_name=data["device_name"])
        return Response(SignInSerializer({"token": token, "user": user}).data)


class SignOutView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sessions(self.user.sessions.filter(id=self.session.id))
        return Response(status=204)

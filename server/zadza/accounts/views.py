from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import CodePurpose, SessionEndReason, SmsCode
from zadza.accounts.one_time_codes import get_delivery_status, send_code
from zadza.accounts.serializers import (
    CodeDeliverySerializer,
    CodeSentSerializer,
    SendCodeSerializer,
    SignInSerializer,
    VerifyCodeSerializer,
    build_sign_in_result,
)
from zadza.accounts.sessions import end_sessions
from zadza.accounts.sign_in import sign_in_with_code
from zadza.common.idempotency import get_idempotency_key
from zadza.common.rate_limits import get_client_address
from zadza.common.views import PublicApiView


class SendCodeView(PublicApiView):
    @extend_schema(request=SendCodeSerializer, responses=CodeSentSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(SendCodeSerializer)
        sms_code = send_code(
            CodePurpose.SIGN_IN, client_address=get_client_address(request), **data
        )
        return Response(CodeSentSerializer(sms_code).data)


class CodeDeliveryView(PublicApiView):
    @extend_schema(responses=CodeDeliverySerializer)
    def get(self, request: Request, code_id: UUID) -> Response:
        """Whether the SMS gateway has accepted a code's message."""
        sms_code = get_object_or_404(SmsCode.objects.select_related("message"), id=code_id)
        return Response(CodeDeliverySerializer({"status": get_delivery_status(sms_code)}).data)


class VerifyCodeView(PublicApiView):
    @extend_schema(request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        """Repeating the request with the same `installationId` returns the same session."""
        data = self.validate_body(VerifyCodeSerializer)
        session = sign_in_with_code(idempotency_key=get_idempotency_key(request), **data)
        return Response(SignInSerializer(build_sign_in_result(session)).data)


class SignOutView(UserApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sessions(self.user.id, SessionEndReason.SIGNED_OUT, id=self.session.id)
        return Response(status=204)

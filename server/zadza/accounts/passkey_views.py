from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts import passkeys
from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import Passkey, SignInMethod
from zadza.accounts.permissions import UNRESTRICTED_PERMISSIONS
from zadza.accounts.serializers import DeviceSerializer, SignInSerializer, build_sign_in_result
from zadza.accounts.sign_in import sign_in
from zadza.accounts.sign_in_results import SignInResult, sign_in_once
from zadza.common.idempotency import idempotent
from zadza.common.pagination import Page, build_page_serializer
from zadza.common.serializers import ApiModelSerializer, ApiSerializer, SingleLineField
from zadza.common.views import PublicApiView


class PasskeySerializer(ApiModelSerializer):
    class Meta:
        model = Passkey
        fields = read_only_fields = ["id", "label", "is_blocked", "created_at", "last_used_at"]


class PasskeyOptionsSerializer(ApiSerializer):
    options = serializers.DictField(help_text="WebAuthn options in their JSON form.")


class PasskeyLabelSerializer(ApiSerializer):
    label = SingleLineField(max_length=60)  # type: ignore[assignment]


class NewPasskeySerializer(PasskeyLabelSerializer):
    credential = serializers.DictField(help_text="A WebAuthn RegistrationResponseJSON.")


class PasskeySignInSerializer(DeviceSerializer):
    credential = serializers.DictField(help_text="A WebAuthn AuthenticationResponseJSON.")


PasskeyPageSerializer = build_page_serializer(PasskeySerializer)


class AuthenticationOptionsView(PublicApiView):
    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        return Response({"options": passkeys.create_authentication_options()})


class PasskeySignInView(PublicApiView):
    @extend_schema(request=PasskeySignInSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        """Repeating the request with the same `Idempotency-Key` returns the same session."""
        session = sign_in_once(request, self._sign_in_with_passkey).session
        assert session, "a passkey sign-in must have a session"
        return Response(SignInSerializer(build_sign_in_result(session)).data)

    def _sign_in_with_passkey(self) -> SignInResult:
        data = self.validate_body(PasskeySignInSerializer)
        user = passkeys.authenticate_passkey(data["credential"])
        return SignInResult(session=sign_in(user.id, SignInMethod.PASSKEY, data["device"]))


class RegistrationOptionsView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        return Response({"options": passkeys.create_registration_options(self.user)})


class PasskeysView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(responses=PasskeyPageSerializer)
    def get(self, request: Request) -> Response:
        page = Page(list(self.user.passkeys.order_by("-created_at")))
        return Response(PasskeyPageSerializer(page).data)

    @extend_schema(request=NewPasskeySerializer, responses={201: PasskeySerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        passkey = passkeys.register_passkey(self.user, **self.validate_body(NewPasskeySerializer))
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=PasskeyLabelSerializer, responses=PasskeySerializer)
    @idempotent
    def patch(self, request: Request, passkey_id: UUID) -> Response:
        passkey = get_object_or_404(self.user.passkeys.all(), id=passkey_id)
        passkey.label = self.validate_body(PasskeyLabelSerializer)["label"]
        passkey.save(update_fields=["label"])
        return Response(PasskeySerializer(passkey).data)

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, passkey_id: UUID) -> Response:
        get_object_or_404(self.user.passkeys.all(), id=passkey_id).delete()
        return Response(status=204)

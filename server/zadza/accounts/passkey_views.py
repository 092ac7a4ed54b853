from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts import passkeys
from zadza.accounts.base_views import UserApiView
from zadza.accounts.serializers import DeviceNameSerializer, SignInSerializer
from zadza.accounts.sessions import start_session
from zadza.common.pagination import Page, build_page_serializer
from zadza.common.serializers import ApiSerializer, SingleLineField, TimestampField
from zadza.common.views import PublicApiView


class PasskeySerializer(ApiSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    created_at = TimestampField()
    last_used_at = TimestampField(allow_null=True)


class PasskeyOptionsSerializer(ApiSerializer):
    options = serializers.DictField(help_text="WebAuthn options in their JSON form.")


class PasskeyLabelSerializer(ApiSerializer):
    label = SingleLineField(max_length=60)  # type: ignore[assignment]


class NewPasskeySerializer(PasskeyLabelSerializer):
    credential = serializers.DictField(help_text="A WebAuthn RegistrationResponseJSON.")


class PasskeySignInSerializer(DeviceNameSerializer):
    credential = serializers.DictField(help_text="A WebAuthn AuthenticationResponseJSON.")


PasskeyPageSerializer = build_page_serializer(PasskeySerializer)


class AuthenticationOptionsView(PublicApiView):
    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        return Response({"options": passkeys.create_authentication_options()})


class PasskeySignInView(PublicApiView):
    @extend_schema(request=PasskeySignInSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(PasskeySignInSerializer)
        user = passkeys.authenticate_passkey(data["credential"])
        token = start_session(user, device_name=data["device_name"])
        return Response(SignInSerializer({"token": token, "user": user}).data)


class RegistrationOptionsView(UserApiView):
    @extend_schema(request=None, responses=PasskeyOptionsSerializer)
    def post(self, request: Request) -> Response:
        return Response({"options": passkeys.create_registration_options(self.user)})


class PasskeysView(UserApiView):
    @extend_schema(responses=PasskeyPageSerializer)
    def get(self, request: Request) -> Response:
        page = Page(list(self.user.passkeys.order_by("-created_at")))
        return Response(PasskeyPageSerializer(page).data)

    @extend_schema(request=NewPasskeySerializer, responses={201: PasskeySerializer})
    def post(self, request: Request) -> Response:
        passkey = passkeys.register_passkey(self.user, **self.validate_body(NewPasskeySerializer))
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyView(UserApiView):
    @extend_schema(request=PasskeyLabelSerializer, responses=PasskeySerializer)
    def patch(self, request: Request, passkey_id: UUID) -> Response:
        passkey = get_object_or_404(self.user.passkeys.all(), id=passkey_id)
        passkey.label = self.validate_body(PasskeyLabelSerializer)["label"]
        passkey.save(update_fields=["label"])
        return Response(PasskeySerializer(passkey).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, passkey_id: UUID) -> Response:
        get_object_or_404(self.user.passkeys.all(), id=passkey_id).delete()
        return Response(status=204)

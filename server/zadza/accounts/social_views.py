from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts import identities
from zadza.accounts.base_views import UserApiView
from zadza.accounts.challenges import issue_challenge
from zadza.accounts.models import ChallengePurpose, Provider
from zadza.accounts.permissions import UNRESTRICTED_PERMISSIONS
from zadza.accounts.serializers import (
    DeviceSerializer,
    SignInSerializer,
    UserSerializer,
    build_sign_in_result,
)
from zadza.accounts.sign_in import sign_in
from zadza.accounts.sign_in_results import SignInResult, sign_in_once
from zadza.accounts.social_providers import verify_credential
from zadza.common.idempotency import check_action_deadline, get_idempotency_key, idempotent
from zadza.common.serializers import ApiSerializer
from zadza.common.views import PublicApiView

MAX_TOKEN_LENGTH = 8192


class ProvidersSerializer(ApiSerializer):
    providers = serializers.ListField(child=serializers.ChoiceField(Provider.choices))


class NonceSerializer(ApiSerializer):
    nonce = serializers.CharField()


class SocialCredentialSerializer(ApiSerializer):
    provider = serializers.ChoiceField(Provider.choices)
    id_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH, required=False)
    access_token = serializers.CharField(
        max_length=MAX_TOKEN_LENGTH, required=False, help_text="Facebook on Android only."
    )
    authorization_code = serializers.CharField(
        max_length=MAX_TOKEN_LENGTH, required=False, help_text="Apple only."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        has_facebook_token = attrs["provider"] == Provider.FACEBOOK and "access_token" in attrs
        if "id_token" not in attrs and not has_facebook_token:
            raise serializers.ValidationError({"idToken": "This field is required."})
        return attrs


class SocialSignInSerializer(SocialCredentialSerializer, DeviceSerializer):
    pass


class SocialSignInResultSerializer(ApiSerializer):
    session = SignInSerializer(allow_null=True, help_text="Null if the identity is not linked.")
    identity_ticket = serializers.CharField(
        allow_null=True, help_text="Links the identity after a sign-in by code."
    )


class IdentityTicketSerializer(ApiSerializer):
    identity_ticket = serializers.CharField(max_length=64)


class ProvidersView(PublicApiView):
    @extend_schema(responses=ProvidersSerializer)
    def get(self, request: Request) -> Response:
        return Response({"providers": list(settings.SIGN_IN_PROVIDERS)})


class NonceView(PublicApiView):
    @extend_schema(request=None, responses=NonceSerializer)
    def post(self, request: Request) -> Response:
        return Response({"nonce": issue_challenge(ChallengePurpose.NONCE)})


class SocialSignInView(PublicApiView):
    @extend_schema(request=SocialSignInSerializer, responses=SocialSignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Repeating the request with the same `Idempotency-Key` returns the same result."""
        result = sign_in_once(request, self._sign_in_with_identity)
        body = {
            "session": result.session and build_sign_in_result(result.session),
            "identity_ticket": result.identity_ticket,
        }
        return Response(SocialSignInResultSerializer(body).data)

    def _sign_in_with_identity(self) -> SignInResult:
        data = self.validate_body(SocialSignInSerializer)
        device = data.pop("device")
        identity = verify_credential(**data)
        if user := identities.find_linked_user(identity):
            return SignInResult(session=sign_in(user.id, identity.provider, device))
        return SignInResult(identity_ticket=identities.issue_identity_ticket(identity))


class IdentitiesView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=SocialCredentialSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        # `@idempotent` would hold a transaction open during the call to the provider.
        key = get_idempotency_key(request)
        if not (key and self.user.identities.filter(idempotency_key=key).exists()):
            check_action_deadline(request)
            identity = verify_credential(**self.validate_body(SocialCredentialSerializer))
            identities.link_identity(self.user, identity, idempotency_key=key)
        return Response(UserSerializer(self.user).data)


class IdentityTicketView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(request=IdentityTicketSerializer, responses=UserSerializer)
    @idempotent
    def post(self, request: Request) -> Response:
        ticket = self.validate_body(IdentityTicketSerializer)["identity_ticket"]
        identities.link_identity(self.user, identities.redeem_identity_ticket(ticket))
        return Response(UserSerializer(self.user).data)


class IdentityView(UserApiView):
    permission_classes = UNRESTRICTED_PERMISSIONS

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, provider: str) -> Response:
        identities.unlink_identities(self.user.identities.filter(provider=provider))
        return Response(status=204)

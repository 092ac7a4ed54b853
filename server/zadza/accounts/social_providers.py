"""Verifies Google, Apple and Facebook credentials with social-auth's backends."""

import logging
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from requests import Response
from social_core.backends.apple import AppleIdAuth
from social_core.backends.facebook import FacebookOAuth2
from social_core.backends.facebook_limited import FacebookLimitedLogin
from social_core.backends.google_onetap import GoogleOneTap
from social_core.exceptions import AuthProviderError, SocialAuthBaseException
from social_django.strategy import DjangoStrategy

from zadza.accounts.challenges import consume_challenge
from zadza.accounts.models import ChallengePurpose, Provider
from zadza.common.errors import DomainError, UnavailableError
from zadza.common.service_calls import ServiceBusyError, limit_concurrent_calls

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: str
    subject: str
    refresh_token: str = ""


class CredentialRejectedError(DomainError):
    def __init__(self) -> None:
        super().__init__("credential_rejected", "We couldn’t confirm that account. Try again.")


class ProviderStrategy(DjangoStrategy):
    """Gives a backend its provider's settings. No pipeline runs, so it needs no storage."""

    def __init__(self, provider: Provider) -> None:
        self.provider_settings = settings.SIGN_IN_PROVIDERS[provider]
        super().__init__(storage=None)

    def get_setting(self, name: str) -> Any:
        return self.provider_settings[name]


class GoogleBackend(GoogleOneTap):
    def request(self, url: str, **kwargs: Any) -> Response:
        """Fetch the signing keys, this backend's only request, from `JWKS_URI`."""
        return super().request(self.setting("JWKS_URI"), **kwargs)

    def decode_id_token(self, id_token: str) -> dict[str, Any]:
        self.data = {self.CREDENTIAL_KEY: id_token}
        return self.get_decoded_info()


class AppleBackend(AppleIdAuth):
    def __init__(self, strategy: ProviderStrategy) -> None:
        super().__init__(strategy)
        self.JWK_URL = self.setting("JWKS_URI")

    def post_form(self, path: str, **fields: str) -> Response:
        client_id, client_secret = self.get_key_and_secret()
        data = {"client_id": client_id, "client_secret": client_secret, **fields}
        return self.request(f"{self.setting('API_URL')}{path}", method="POST", data=data)


class FacebookBackend(FacebookLimitedLogin):
    # Limited Login has no access token to compare with the `at_hash` claim.
    VALIDATE_AT_HASH = False
    ID_TOKEN_ISSUER = "https://www.facebook.com"

    def decode_id_token(self, id_token: str) -> dict[str, Any]:
        return self.validate_and_return_id_token(id_token, "")


ID_TOKEN_BACKENDS: dict[Provider, Any] = {
    Provider.APPLE: AppleBackend,
    Provider.FACEBOOK: FacebookBackend,
    Provider.GOOGLE: GoogleBackend,
}


def verify_credential(
    *, provider: str, id_token: str = "", access_token: str = "", authorization_code: str = ""
) -> VerifiedIdentity:
    """Verify `id_token`, or Facebook's `access_token`. It calls the provider: hold no lock."""
    if provider not in settings.SIGN_IN_PROVIDERS:
        raise DomainError("provider_not_offered", "That way of signing in isn’t available.")
    try:
        with limit_concurrent_calls(provider):
            if provider == Provider.FACEBOOK and not id_token:
                subject = _introspect_facebook_token(access_token)
            else:
                subject = _verify_id_token(Provider(provider), id_token)
    except (AuthProviderError, ServiceBusyError) as error:
        logger.warning("Sign-in provider %s failed with %s", provider, error.code)
        raise UnavailableError(
            "provider_unavailable", "We couldn’t reach that service. Sign in with a code instead."
        ) from None
    except (SocialAuthBaseException, GoogleAuthError):
        raise CredentialRejectedError from None
    if provider == Provider.APPLE and authorization_code:
        return VerifiedIdentity(provider, subject, _exchange_apple_code(authorization_code))
    return VerifiedIdentity(provider, subject)


def revoke_apple_token(refresh_token: str) -> None:
    backend = AppleBackend(ProviderStrategy(Provider.APPLE))
    backend.post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")


def _verify_id_token(provider: Provider, id_token: str) -> str:
    """The backend checks the signature, issuer, audience and expiry, but not the nonce."""
    claims = ID_TOKEN_BACKENDS[provider](ProviderStrategy(provider)).decode_id_token(id_token)
    consume_challenge(ChallengePurpose.NONCE, str(claims.get("nonce")))
    return claims["sub"]


def _introspect_facebook_token(access_token: str) -> str:
    backend: Any = FacebookOAuth2(ProviderStrategy(Provider.FACEBOOK))
    app_id, app_secret = backend.get_key_and_secret()
    token = backend.get_json(
        f"{backend.setting('API_URL')}/debug_token",
        headers={"Authorization": f"Bearer {app_id}|{app_secret}"},
        params={"input_token": access_token},
    )["data"]
    if not (token.get("is_valid") and token["type"] == "USER" and token["app_id"] == app_id):
        raise CredentialRejectedError
    return token["user_id"]


def _exchange_apple_code(code: str) -> str:
    """Return the refresh token, or "": only revocation needs it, so sign-in must not fail."""
    backend = AppleBackend(ProviderStrategy(Provider.APPLE))
    try:
        with limit_concurrent_calls(Provider.APPLE):
            response = backend.post_form("/auth/token", grant_type="authorization_code", code=code)
    except (SocialAuthBaseException, ServiceBusyError) as error:
        logger.warning("Apple's authorization code exchange failed with %s", error.code)
        return ""
    return response.json()["refresh_token"]

"""A local identity provider that stands in for Google, Apple and Facebook, with its own keys."""

import secrets
import time
from functools import cache
from http import HTTPStatus
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.fake_services.http import Request, Response, Route, build_json
from dev.fake_services.identity_credentials import APPLE_CLIENT_KEY, CLIENT_IDS, FACEBOOK_APP_SECRET

ISSUERS = {
    "apple": "https://appleid.apple.com",
    "facebook": "https://www.facebook.com",
    "google": "https://accounts.google.com",
}
KEY_ID = secrets.token_hex(8)
TOKEN_LIFETIME_SECONDS = 600


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_claims(provider: str, subject: str, nonce: str) -> dict[str, Any]:
    now = int(time.time())
    return {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider],
        "sub": subject,
        "nonce": nonce,
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
        "email": "tariro@mail.example",
        "email_verified": True,
    }


def sign_id_token(claims: dict[str, Any], key: rsa.RSAPrivateKey | None = None) -> str:
    signing_key = jwt.Key.load(key or get_signing_key(), "RS256")
    return jwt.encode(claims, signing_key, "RS256", headers={"kid": KEY_ID})


class FakeIdentityProvider:
    def __init__(self) -> None:
        self.authorization_codes: set[str] = set()
        self.refresh_tokens: set[str] = set()
        self.access_tokens: dict[str, dict[str, Any]] = {}
        self.routes = [
            Route("GET", "/identity/keys", self.list_keys),
            Route("GET", "/identity/credentials", self.complete_native_sign_in),
            Route("POST", "/identity/auth/token", self.exchange_apple_code),
            Route("POST", "/identity/auth/revoke", self.revoke_apple_token),
            Route("GET", "/identity/debug_token", self.introspect_facebook_token),
        ]

    def issue_credential(self, provider: str, subject: str, nonce: str) -> dict[str, str]:
        """Return what the provider's native SDK gives the app."""
        credential = {"idToken": sign_id_token(build_claims(provider, subject, nonce))}
        if provider == "apple":
            credential["authorizationCode"] = secrets.token_hex()
            self.authorization_codes.add(credential["authorizationCode"])
        return credential

    def issue_access_token(self, subject: str, **overrides: Any) -> str:
        """Return a token like the one that Facebook's SDK gives on Android."""
        token = secrets.token_hex()
        self.access_tokens[token] = {
            "is_valid": True,
            "type": "USER",
            "app_id": CLIENT_IDS["facebook"],
            "user_id": subject,
            **overrides,
        }
        return token

    def list_keys(self, request: Request) -> Response:
        key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
        return build_json({"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]})

    def complete_native_sign_in(self, request: Request) -> Response:
        return build_json(self.issue_credential(**request.query))

    def exchange_apple_code(self, request: Request) -> Response:
        form = parse_apple_form(request)
        if form["code"] not in self.authorization_codes:
            return build_json({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
        self.authorization_codes.remove(form["code"])
        refresh_token = secrets.token_hex()
        self.refresh_tokens.add(refresh_token)
        return build_json({"refresh_token": refresh_token, "token_type": "Bearer"})

    def revoke_apple_token(self, request: Request) -> Response:
        self.refresh_tokens.discard(parse_apple_form(request)["token"])
        return Response("")

    def introspect_facebook_token(self, request: Request) -> Response:
        app_token = f"{CLIENT_IDS['facebook']}|{FACEBOOK_APP_SECRET}"
        if request.headers["Authorization"] != f"Bearer {app_token}":
            return build_json({"error": {"code": 190}}, HTTPStatus.BAD_REQUEST)
        invalid_token = {"is_valid": False, "error": {"code": 190}}
        token = self.access_tokens.get(request.query["input_token"], invalid_token)
        return build_json({"data": token})


def parse_apple_form(request: Request) -> dict[str, str]:
    """Return the form, after verifying its `client_secret` as Apple does."""
    form = request.parse_form()
    jwt.decode(
        form["client_secret"],
        jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
        ["ES256"],
        audience=ISSUERS["apple"],
        subject=form["client_id"],
    )
    return form

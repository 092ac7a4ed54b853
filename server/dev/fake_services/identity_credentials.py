"""The clients that the fake identity provider knows, and the settings that point at it."""

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

CLIENT_IDS = {
    "apple": "zw.co.zadza",
    "facebook": "100000000000001",
    "google": "fake-web-client.apps.googleusercontent.com",
}
FACEBOOK_APP_SECRET = "fake-facebook-app-secret"
# Derived from a constant, so that the API and the fake services agree without a key file.
APPLE_CLIENT_KEY = ec.derive_private_key(263, ec.SECP256R1())


def build_sign_in_providers(services_url: str) -> dict[str, dict[str, str]]:
    """Return a SIGN_IN_PROVIDERS value for the fake services at `services_url`."""
    urls = {"API_URL": f"{services_url}/identity", "JWKS_URI": f"{services_url}/identity/keys"}
    apple_key = APPLE_CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return {
        "google": {**urls, "KEY": CLIENT_IDS["google"]},
        "apple": {
            **urls,
            "CLIENT": CLIENT_IDS["apple"],
            "TEAM": "FAKETEAM01",
            "KEY": "FAKEKEY001",
            "SECRET": apple_key.decode(),
        },
        "facebook": {**urls, "KEY": CLIENT_IDS["facebook"], "SECRET": FACEBOOK_APP_SECRET},
    }

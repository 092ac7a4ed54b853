"""One-time codes, passkeys and providers. A provider is offered only if its id is set."""

from base64 import urlsafe_b64encode
from decimal import Decimal
from urllib.parse import urlsplit

from config.settings.environment import PUBLIC_URL, env
from config.settings.phone_app import ANDROID_CERTIFICATE_FINGERPRINTS, APPLE_TEAM_ID, IOS_BUNDLE_ID

# ISO 3166 codes: Zimbabwe, its neighbours, and the countries from which relatives pay.
CODE_COUNTRIES = env.list(
    "CODE_COUNTRIES",
    default=["ZW", "ZA", "BW", "ZM", "MZ", "MW", "NA", "GB", "IE", "US", "CA", "AU", "NZ", "AE"],
)
# A mobile network puts many subscribers behind one address.
CODES_PER_ADDRESS_PER_HOUR = env.int("CODES_PER_ADDRESS_PER_HOUR", default=1000)
# In dollars. Foreign numbers have their own cap, so that abuse of them stops no local sign-in.
CODE_BUDGETS = {
    "local": {
        "price": Decimal(env.str("LOCAL_CODE_PRICE", default="0.03")),
        "daily_cap": Decimal(env.str("LOCAL_CODE_DAILY_CAP", default="300")),
    },
    "foreign": {
        "price": Decimal(env.str("FOREIGN_CODE_PRICE", default="0.15")),
        "daily_cap": Decimal(env.str("FOREIGN_CODE_DAILY_CAP", default="20")),
    },
}

# Each provider's keys are the setting names of its social-auth backend, and its addresses.
SIGN_IN_PROVIDERS: dict[str, dict[str, str]] = {}

if env.str("GOOGLE_WEB_CLIENT_ID", default=""):
    SIGN_IN_PROVIDERS["google"] = {
        "KEY": env.str("GOOGLE_WEB_CLIENT_ID"),
        "JWKS_URI": "https://www.googleapis.com/oauth2/v3/certs",
    }

if env.str("APPLE_SIGN_IN_KEY_ID", default=""):
    SIGN_IN_PROVIDERS["apple"] = {
        "CLIENT": IOS_BUNDLE_ID,
        "TEAM": APPLE_TEAM_ID or env.str("APPLE_TEAM_ID"),
        "KEY": env.str("APPLE_SIGN_IN_KEY_ID"),
        "SECRET": env.str("APPLE_SIGN_IN_PRIVATE_KEY", multiline=True),
        "API_URL": "https://appleid.apple.com",
        "JWKS_URI": "https://appleid.apple.com/auth/keys",
    }

if env.str("FACEBOOK_APP_ID", default=""):
    SIGN_IN_PROVIDERS["facebook"] = {
        "KEY": env.str("FACEBOOK_APP_ID"),
        "SECRET": env.str("FACEBOOK_APP_SECRET"),
        "API_URL": "https://graph.facebook.com",
        "JWKS_URI": "https://limited.facebook.com/.well-known/oauth/openid/jwks/",
    }


def build_android_origin(certificate_fingerprint: str) -> str:
    digest = bytes.fromhex(certificate_fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{urlsafe_b64encode(digest).decode().rstrip('=')}"


# Passkeys are bound to this host: changing it invalidates all of them.
PASSKEY_RP_ID = str(urlsplit(PUBLIC_URL).hostname)
PASSKEY_ORIGINS = [
    f"https://{PASSKEY_RP_ID}",
    *map(build_android_origin, ANDROID_CERTIFICATE_FINGERPRINTS),
]

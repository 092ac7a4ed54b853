"""The phone app's identity, for claim links and passkeys. It must match `app.config.js`."""

from config.settings.environment import env

APP_SCHEME = "zadza"

ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", "zw.co.zadza")
# The SHA-256 digest of each signing certificate, as colon-separated hexadecimal.
ANDROID_CERTIFICATE_FINGERPRINTS = [
    fingerprint.strip().upper()
    for fingerprint in env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
]
PLAY_STORE_URL = env.str(
    "PLAY_STORE_URL", f"https://play.google.com/store/apps/details?id={ANDROID_PACKAGE_NAME}"
)

IOS_BUNDLE_ID = env.str("IOS_BUNDLE_ID", "zw.co.zadza")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", "")
APP_STORE_URL = env.str("APP_STORE_URL", "")

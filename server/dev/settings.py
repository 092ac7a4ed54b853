"""Development settings: the production settings with local addresses and fakes."""

import os

API_PORT = os.environ.get("API_PORT", "8000")

for name, value in {
    "DATABASE_URL": "postgres:///zadza",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "SECRET_KEY": "development-only-secret-key-that-protects-nothing",
    "OFFLINE_SIGNING_SECRET": "development-only-signing-secret",
    "TRUSTED_PROXY_COUNT": "0",
    "SMTP_HOST": "",
    "S3_ENDPOINT_URL": "",
    "S3_BUCKET": "",
    "S3_ACCESS_KEY_ID": "",
    "S3_SECRET_ACCESS_KEY": "",
    "KANNEL_URL": "",
    "KANNEL_USERNAME": "",
    "KANNEL_PASSWORD": "",
    "DEFAULT_FROM_EMAIL": "Zadza <hello@zadza.example>",
    "DATABASE_CONNECTION_MAX_AGE": "0",
}.items():
    os.environ.setdefault(name, value)

from config.settings import *
from dev.fake_services.address import FAKE_SERVICES_URL
from dev.fake_services.credentials import build_payment_providers
from dev.fake_services.identity_credentials import build_sign_in_providers

DEBUG = True
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
LOGGING = {}

SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False

MEDIA_ROOT = BASE_DIR / "var" / "media"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
WHITENOISE_AUTOREFRESH = WHITENOISE_USE_FINDERS = True

# The browser preview is served from another port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["action-deadline", "authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["Renewed-Token", "Retry-After", "Server-Time"]

ADDRESS_RATE_LIMITS = {}
# uvicorn, which serves the API here, has a thread for every request.
MAX_WEB_CALLS = MAX_WEB_CALLS_PER_SERVICE = 100
SMS_SENDER = "dev.sms.FakeSmsSender"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

# The fakes have no rate limit, so a payment made by hand shows up at once.
PAYMENT_PROVIDERS = {
    method: {**options, "query_interval_seconds": 1}
    for method, options in build_payment_providers(FAKE_SERVICES_URL).items()
}
DEPOSIT_ACCOUNT = {
    "bank_name": "Example Bank",
    "account_name": "Zadza (Private) Limited",
    "account_number": "0012345678901",
    "branch": "Samora Machel Avenue",
    "swift_code": "EXMPZWHA",
}

SIGN_IN_PROVIDERS = build_sign_in_providers(FAKE_SERVICES_URL)
# Browsers allow WebAuthn without TLS only on localhost. A phone needs an HTTPS PUBLIC_URL.
if not PUBLIC_URL.startswith("https://"):
    PASSKEY_RP_ID = "localhost"
    PASSKEY_ORIGINS = [f"http://localhost:{os.environ.get('PREVIEW_PORT', '8082')}"]

SELLER = {
    "name": "Zadza Fuel (Pvt) Ltd",
    "address": "12 Samora Machel Avenue, Harare",
    "tax_number": "2000000001",
}

SUPPORT_CONTACTS = {
    "phone": "+263770000000",
    "email": "help@zadza.example",
    "privacy_policy_url": "https://zadza.example/privacy",
    "terms_url": "https://zadza.example/terms",
}

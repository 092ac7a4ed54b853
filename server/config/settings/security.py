from urllib.parse import urlsplit

from config.settings.environment import PUBLIC_URL, env

SECRET_KEY = env.str("SECRET_KEY")
OFFLINE_SIGNING_SECRET = env.str("OFFLINE_SIGNING_SECRET")

DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

# It has no default: too low puts every client behind one address, too high lets one choose its own.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT")
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

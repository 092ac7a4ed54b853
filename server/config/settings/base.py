from config.settings.environment import BASE_DIR, env

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "django_celery_beat",
    "drf_spectacular",
    "zadza.common",
    "zadza.accounts",
    "zadza.notifications",
    "zadza.activity",
    "zadza.ledger",
    "zadza.stations",
    "zadza.credits",
    "zadza.passes",
    "zadza.purchases",
    "zadza.redemptions",
    "zadza.transfers",
    "zadza.audits",
    "zadza.fleets",
    "zadza.profiles",
    "zadza.settlements",
    "zadza.back_office",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "zadza.common.middleware.add_server_time",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {"context_processors": ["django.template.context_processors.request"]},
    }
]

DATABASES = {
    "default": {
        **env.db("DATABASE_URL"),
        "CONN_MAX_AGE": env.int("DATABASE_CONNECTION_MAX_AGE", 600),
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Lets several deployments, or a test run, share one Redis server.
REDIS_KEY_PREFIX = f"{DATABASES['default']['NAME']}:"

TIME_ZONE = "Africa/Harare"
USE_TZ = True
USE_I18N = False

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "var" / "static"
MEDIA_ROOT = BASE_DIR / "var" / "media"

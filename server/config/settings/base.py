INSTALLED_APPS = [
    # An earlier app's templates override a later one's.
    "zadza.back_office",
    "unfold.apps.BasicAppConfig",
    "zadza.back_office.apps.BackOfficeAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "anymail",
    "axes",
    "django_celery_beat",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "drf_spectacular",
    "zadza.common",
    "zadza.accounts",
    "zadza.notifications",
    "zadza.activity",
    "zadza.ledger",
    "zadza.stations",
    "zadza.shifts",
    "zadza.credits",
    "zadza.passes",
    "zadza.purchases",
    "zadza.redemptions",
    "zadza.transfers",
    "zadza.audits",
    "zadza.fleets",
    "zadza.profiles",
    "zadza.settlements",
    "zadza.support",
]

MIDDLEWARE = [
    "config.request_logging.log_request",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "zadza.common.middleware.add_server_time",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

TIME_ZONE = "Africa/Harare"
USE_TZ = True
USE_I18N = False

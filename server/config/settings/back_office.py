from datetime import timedelta

from django.templatetags.static import static

BACK_OFFICE_PATH = "/admin/"
FORMAT_MODULE_PATH = "zadza.back_office.formats"

SESSION_COOKIE_AGE = 12 * 3600
SESSION_COOKIE_PATH = CSRF_COOKIE_PATH = BACK_OFFICE_PATH
CSRF_FAILURE_VIEW = "zadza.back_office.access.views.render_csrf_failure"
MESSAGE_STORAGE = "django.contrib.messages.storage.session.SessionStorage"
LOGIN_REDIRECT_URL = BACK_OFFICE_PATH
LOGOUT_REDIRECT_URL = "admin:login"

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "zadza.back_office.access.backend.OperatorBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
]
# The lifetime of an operator's setup link, in seconds.
PASSWORD_RESET_TIMEOUT = 24 * 3600
OTP_TOTP_ISSUER = "Zadza"

AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_RESET_ON_SUCCESS = True
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_CLIENT_IP_CALLABLE = "zadza.common.rate_limits.get_client_address"
AXES_LOCKOUT_CALLABLE = "zadza.back_office.access.views.render_lockout"
AXES_SENSITIVE_PARAMETERS = ["username", "ip_address", "otp_token"]
AXES_ENABLE_ADMIN = False
AXES_VERBOSE = False

UNFOLD = {
    "SITE_TITLE": "Zadza back office",
    "SITE_HEADER": "Zadza",
    "SITE_SUBHEADER": "Back office",
    "SITE_URL": None,
    "SHOW_HISTORY": False,
    "SITE_ICON": lambda request: static("common/mark.svg"),
    "SITE_FAVICONS": [
        {
            "rel": "icon",
            "type": "image/svg+xml",
            "href": lambda request: static("common/mark.svg"),
        }
    ],
    "STYLES": [
        lambda request: static("common/fonts.css"),
        lambda request: static("back_office/styles.css"),
        lambda request: static("back_office/forms.css"),
        lambda request: static("back_office/lists.css"),
        lambda request: static("back_office/navigation.css"),
    ],
    "BORDER_RADIUS": "12px",
    "LOGIN": {"form": "zadza.back_office.access.forms.LoginForm"},
    "DASHBOARD_CALLBACK": "zadza.back_office.dashboard.add_dashboard_context",
    "SIDEBAR": {"navigation": "zadza.back_office.navigation.build_navigation"},
    "COLORS": {
        "base": {
            "50": "#F7F9F8",
            "100": "#F2F4F3",
            "200": "#E1E6E4",
            "300": "#D3DAD7",
            "400": "#AEB9C2",
            "500": "#56626C",
            "600": "#424E59",
            "700": "#364352",
            "800": "#2A3541",
            "900": "#141B22",
            "950": "#0D1217",
        },
        "primary": {
            "50": "#F1FBF2",
            "100": "#E1F7E4",
            "200": "#C3F0C8",
            "300": "#A1E8A9",
            "400": "#8FE499",
            "500": "#7FE08A",
            "600": "#11692F",
            "700": "#0E5827",
            "800": "#1C4529",
            "900": "#1C3526",
            "950": "#102117",
        },
    },
}

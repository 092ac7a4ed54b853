from config.settings.environment import env
from config.settings.security import TRUSTED_PROXY_COUNT

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
MAX_JSON_DEPTH = 10

# Limits that depend on the client's address, as (request count, window in seconds). They are
# generous because a mobile network puts many subscribers behind one address.
ADDRESS_RATE_LIMITS = {
    "anonymous_requests": (3000, 60),
}
USER_REQUESTS_PER_MINUTE = env.int("USER_REQUESTS_PER_MINUTE", 600)

# gunicorn.conf.py reads the same variable. Half of the threads never wait on an outside service.
WEB_THREADS = env.int("WEB_THREADS", 8)
MAX_WEB_CALLS = max(WEB_THREADS // 2, 1)
MAX_WEB_CALLS_PER_SERVICE = max(WEB_THREADS // 4, 1)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["zadza.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["zadza.common.rate_limits.RequestThrottle"],
    "DEFAULT_PARSER_CLASSES": ["zadza.common.parsers.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "zadza.common.negotiation.JsonNegotiation",
    "DEFAULT_SCHEMA_CLASS": "zadza.common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "zadza.common.error_handlers.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Zadza API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Enumerations stay inline, so two fields named `status` need no global names.
    "POSTPROCESSING_HOOKS": [],
    "GET_LIB_DOC_EXCLUDES": "zadza.common.schema.list_base_classes",
    "PREPROCESSING_HOOKS": ["zadza.common.schema.select_production_endpoints"],
}

import os

from config.settings.environment import env

# `wsgi.py` and `asgi.py` set it. A request must give its thread back soon, while a job or a
# migration only must not hang.
_IS_WEB_PROCESS = "IS_WEB_PROCESS" in os.environ
_TIMEOUTS = {
    "lock_timeout": "2s" if _IS_WEB_PROCESS else "1min",
    "statement_timeout": "15s" if _IS_WEB_PROCESS else "1h",
    "idle_in_transaction_session_timeout": "30s" if _IS_WEB_PROCESS else "10min",
}

_database = env.db("DATABASE_URL")
_options = _database.get("OPTIONS", {})
# A later value wins, so the operator's own options can override a timeout.
_server_options = [
    *(f"-c {name}={value}" for name, value in _TIMEOUTS.items()),
    _options.get("options", os.environ.get("PGOPTIONS", "")),
]

DATABASES = {
    "default": {
        **_database,
        "CONN_MAX_AGE": env.int("DATABASE_CONNECTION_MAX_AGE", 600),
        # Replaces a persistent connection that a restart of PostgreSQL has closed.
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {"connect_timeout": 5, **_options, "options": " ".join(_server_options)},
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Lets several deployments, or a test run, share one Redis server.
REDIS_KEY_PREFIX = f"{_database['NAME']}:"

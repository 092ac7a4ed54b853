"""Mail goes through any provider that Anymail supports, or else through an SMTP gateway."""

import os

from config.settings.environment import env

EMAIL_TIMEOUT = 30

if env.str("MAIL_PROVIDER", ""):
    EMAIL_BACKEND = f"anymail.backends.{env.str('MAIL_PROVIDER')}.EmailBackend"
    ANYMAIL = {
        name.removeprefix("ANYMAIL_"): value
        for name, value in os.environ.items()
        if name.startswith("ANYMAIL_")
    }
else:
    EMAIL_HOST = env.str("SMTP_HOST")
    EMAIL_PORT = env.int("SMTP_PORT", 587)
    EMAIL_HOST_USER = env.str("SMTP_USERNAME", "")
    EMAIL_HOST_PASSWORD = env.str("SMTP_PASSWORD", "")
    EMAIL_USE_SSL = EMAIL_PORT == 465
    EMAIL_USE_TLS = not EMAIL_USE_SSL

from dev.settings import *

ROOT_URLCONF = "config.urls"
SMS_SENDER = "tests.sms.RecordingSmsSender"
# The `provider_server` fixture configures them.
PAYMENT_PROVIDERS = {}
# The `identity_provider` fixture configures them.
SIGN_IN_PROVIDERS = {}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CELERY_TASK_ALWAYS_EAGER = True

STORAGES = {**STORAGES, "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
